import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '../../../../components/common/DateTimeField';
import { FieldRow } from '../../components/FieldRow';
import type { BulkSlotControl } from '../bulkSlotForm';

const FIELD_NAMES = {
  date: ['startDate', 'endDate'],
  time: ['startTime', 'endTime'],
} as const;

interface RangeFieldsProps {
  control: BulkSlotControl;
  mode: 'date' | 'time';
  minimumDate?: string;
}

export function RangeFields({ control, ...pickerProps }: RangeFieldsProps) {
  const { t } = useTranslation();
  const [startName, endName] = FIELD_NAMES[pickerProps.mode];
  // The end field holds the range's error, so a new start revalidates it.
  const start = useController({
    control,
    name: startName,
    rules: { deps: endName },
  });
  const end = useController({ control, name: endName });
  return (
    <FieldRow>
      {[start, end].map(({ field, fieldState }) => (
        <DateTimeField
          {...pickerProps}
          key={field.name}
          label={t(`practice.bulk.${field.name}`)}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      ))}
    </FieldRow>
  );
}
