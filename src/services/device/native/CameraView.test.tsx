import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
  type CameraDevice,
} from 'react-native-vision-camera';

import type { CameraHandle } from '../DeviceServices';
import { CameraView } from './CameraView';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: async () => ({ size: 2_000_000 }),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(() => ({
    capturePhotoToFile: async () => ({ filePath: '/tmp/photo.jpg' }),
  })),
}));

function renderCamera({ hasTorch = true } = {}) {
  jest.mocked(useCameraDevice).mockReturnValue({ hasTorch } as CameraDevice);
  const ref = createRef<CameraHandle>();
  render(<CameraView ref={ref} isActive isTorchOn onError={jest.fn()} />);
  return ref;
}

function getCameraProps() {
  return jest.mocked(Camera).mock.lastCall?.[0];
}

it('returns a captured photo as a file URI with its size', async () => {
  const ref = renderCamera();

  await expect(ref.current?.capturePhoto()).resolves.toEqual({
    uri: 'file:///tmp/photo.jpg',
    mimeType: 'image/jpeg',
    sizeBytes: 2_000_000,
  });
});

it('captures JPEG', () => {
  renderCamera();

  expect(usePhotoOutput).toHaveBeenCalledWith({ containerFormat: 'jpeg' });
});

it('sets no torch mode before the camera starts', () => {
  renderCamera();

  expect(getCameraProps()).toMatchObject({ torchMode: undefined });
});

it('turns the torch on after the camera starts', () => {
  renderCamera();

  act(() => getCameraProps()?.onStarted?.());

  expect(getCameraProps()).toMatchObject({ torchMode: 'on' });
});

it('sets no torch mode on a camera without a torch', () => {
  renderCamera({ hasTorch: false });

  act(() => getCameraProps()?.onStarted?.());

  expect(getCameraProps()).toMatchObject({ torchMode: undefined });
});
