import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';

import { colors } from '../../../styles/theme';
import type { DateTimePickerProps } from '../DeviceServices';

// The picker works in the phone's time zone. Parsing and formatting in that
// same zone returns the digits that the user saw, wherever the phone is.

/** A date without a daylight-saving transition, on which every time exists. */
const TIME_MODE_DATE = '2001-01-01';

export function DateTimePicker({
  isVisible,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const isDateMode = mode === 'date';

  return (
    <ModalDateTimePicker
      isVisible={isVisible}
      mode={mode}
      date={parseISO(
        isDateMode ? `${value}T12:00` : `${TIME_MODE_DATE}T${value}`,
      )}
      minimumDate={minimumDate ? parseISO(`${minimumDate}T00:00`) : undefined}
      maximumDate={maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined}
      display={Platform.OS === 'ios' && isDateMode ? 'inline' : undefined}
      accentColor={colors.primary}
      buttonTextColorIOS={colors.primary}
      onConfirm={date =>
        onConfirm(format(date, isDateMode ? 'yyyy-MM-dd' : 'HH:mm'))
      }
      onCancel={onCancel}
    />
  );
}
