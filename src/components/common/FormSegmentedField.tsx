import { type FieldValues, useController } from 'react-hook-form';

import { Field } from './Field';
import type { FormFieldProps } from './FormTextField';
import type { Option } from './options';
import { SegmentedControl } from './SegmentedControl';

interface FormSegmentedFieldProps {
  label: string;
  hint?: string;
  options: Option<string>[];
}

export function FormSegmentedField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: FormFieldProps<Input, Output> & FormSegmentedFieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
