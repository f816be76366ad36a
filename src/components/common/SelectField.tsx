import { useState } from 'react';

import { RowCard } from './Card';
import type { FieldProps } from './Field';
import { ListRow } from './ListRow';
import type { SingleChoiceProps } from './options';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

export function SelectField<Value extends string | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & SingleChoiceProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        icon="chevron-down"
        valueText={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={fieldProps.label} onClose={() => setIsOpen(false)}>
          <RowCard role="radiogroup">
            {options.map(option => (
              <ListRow
                key={String(option.value)}
                title={option.label}
                isSelected={option.value === value}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </RowCard>
        </Sheet>
      )}
    </>
  );
}
