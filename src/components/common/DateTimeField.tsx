import { useState } from 'react';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { formatDate, formatTimeOfDay } from '../../shared/utils/dates';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:MM`, in IST. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onChange(value: string): void;
}

export function DateTimeField({
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps) {
  const { DateTimePicker } = useDeviceServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        valueText={mode === 'date' ? formatDate(value) : formatTimeOfDay(value)}
        onPress={() => setIsOpen(true)}
      />
      <DateTimePicker
        {...{ mode, value, minimumDate, maximumDate }}
        isVisible={isOpen}
        onCancel={() => setIsOpen(false)}
        onConfirm={pickedValue => {
          setIsOpen(false);
          onChange(pickedValue);
        }}
      />
    </>
  );
}
