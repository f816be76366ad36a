import { useImperativeHandle, useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import type {
  CameraViewProps,
  DateTimePickerProps,
  DeviceServices,
  Keychain,
  LocalImage,
  SecretName,
} from '../../src/services/device/DeviceServices';

export const capturedPhoto: LocalImage = {
  uri: 'file:///cache/photo.jpg',
  mimeType: 'image/jpeg',
  sizeBytes: 2_000_000,
};

function createMemoryKeychain(): Keychain {
  const secrets = new Map<SecretName, string>();
  return {
    async getSecret(name) {
      return secrets.get(name) ?? null;
    },
    async setSecret(name, value) {
      secrets.set(name, value);
    },
    async deleteSecret(name) {
      secrets.delete(name);
    },
  };
}

/** Captures `capturedPhoto`. The button "Fail camera" calls `onError`. */
function FakeCameraView({ ref, isTorchOn, onError }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => capturedPhoto }));
  return (
    <View testID="camera" aria-label={isTorchOn ? 'Torch on' : 'Torch off'}>
      <Button
        title="Fail camera"
        onPress={() => onError(new Error('Camera is unavailable'))}
      />
    </View>
  );
}

function PickerDialog({
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [inputValue, setInputValue] = useState(value);
  return (
    <View>
      <TextInput
        accessibilityLabel={`Picker ${mode}`}
        value={inputValue}
        onChangeText={setInputValue}
      />
      <Button title="OK" onPress={() => onConfirm(inputValue)} />
      <Button title="Cancel" onPress={onCancel} />
    </View>
  );
}

/** Shows an input labelled "Picker date" or "Picker time", OK and Cancel. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return props.isVisible ? <PickerDialog {...props} /> : null;
}

/** Each key of `overrides` replaces that whole service. */
export function createFakeDeviceServices(
  overrides: Partial<DeviceServices> = {},
): DeviceServices {
  return {
    config: {
      apiUrl: 'http://127.0.0.1:8000',
      feedUrl: 'http://127.0.0.1:8000',
    },
    keychain: createMemoryKeychain(),
    deviceInfo: {
      getDeviceName: jest.fn(() => 'Google Pixel 8, Android 15'),
      getAppVersion: jest.fn(() => '1.0.0 (1)'),
    },
    images: {
      pickImages: jest.fn(async () => []),
      resizeImage: jest.fn(async image => ({
        ...image,
        uri: `${image.uri}.resized`,
      })),
      appendImage: jest.fn(async (formData, fieldName, image) =>
        formData.append(fieldName, image.uri),
      ),
      deleteImage: jest.fn(async () => {}),
    },
    documents: {
      sharePdf: jest.fn(async () => {}),
      shareCsv: jest.fn(async () => {}),
    },
    notifications: {
      showNotification: jest.fn(async () => {}),
      cancelAllNotifications: jest.fn(async () => {}),
    },
    permissions: {
      checkPermission: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      openSettings: jest.fn(async () => {}),
    },
    display: {
      setKeepAwake: jest.fn(),
      hideSplashScreen: jest.fn(async () => {}),
    },
    clipboard: { copyText: jest.fn() },
    crashReporter: { captureError: jest.fn() },
    CameraView: FakeCameraView,
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}
