import { useState } from 'react';

import type { DateTimePickerProps } from '../../../src/services/device/DeviceServices';

function showModal(dialog: HTMLDialogElement | null) {
  dialog?.showModal();
}

function PickerDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [inputValue, setInputValue] = useState(value);
  const title = `Select ${mode}`;

  return (
    <dialog
      ref={showModal}
      className="picker"
      aria-label={title}
      onClose={onCancel}
    >
      <form
        onSubmit={event => {
          event.preventDefault();
          onConfirm(inputValue);
        }}
      >
        <h2>{title}</h2>
        <input
          required
          type={mode}
          aria-label={`Picker ${mode}`}
          min={minimumDate}
          max={maximumDate}
          value={inputValue}
          onChange={event => setInputValue(event.target.value)}
        />
        <footer>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </footer>
      </form>
    </dialog>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  return props.isVisible ? <PickerDialog {...props} /> : null;
}
