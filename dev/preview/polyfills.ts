import { Platform, TextInput } from 'react-native';

// From React Native 0.87, gifted-charts draws CSS gradients and skips its
// native gradient module.
Object.assign(Platform, {
  constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } },
});

// BottomSheetTextInput calls this on blur; react-native-web has the older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});
