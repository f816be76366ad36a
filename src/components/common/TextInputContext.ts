import { type ComponentType, createContext, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type InputComponent = ComponentType<
  TextInputProps & { ref?: Ref<TextInput> }
>;

/** A sheet provides its own input component, which lifts it above the keyboard. */
export const TextInputContext = createContext<InputComponent>(TextInput);
