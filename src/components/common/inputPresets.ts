/** Keyboard and autofill props for the common kinds of text field. */
import type { TextFieldProps } from './TextField';

type Preset = Partial<TextFieldProps>;

export const emailInput = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
} satisfies Preset;

export const currentPasswordInput = {
  isPassword: true,
  autoComplete: 'current-password',
} satisfies Preset;

export const newPasswordInput = {
  isPassword: true,
  autoComplete: 'new-password',
} satisfies Preset;

/** Autofill is off, since it would offer the staff member's own number. */
export const patientPhoneInput = {
  prefix: '+91',
  inputMode: 'tel',
  autoComplete: 'off',
  isClearable: true,
} satisfies Preset;

export const rupeesInput = {
  prefix: '₹',
  inputMode: 'decimal',
} satisfies Preset;

/** Makes the return key call `focusNextField` and keep the keyboard open. */
export function buildNextKeyProps(focusNextField: () => void): Preset {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  };
}

export const ownNameInput = {
  autoComplete: 'name',
  autoCapitalize: 'words',
} satisfies Preset;

export const singleUseCodeInput = {
  placeholder: 'XXXX-XXXX-XXXX-XXXX',
  autoComplete: 'off',
  autoCapitalize: 'characters',
  isClearable: true,
} satisfies Preset;
