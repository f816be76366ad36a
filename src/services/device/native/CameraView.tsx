import { stat } from '@dr.pogodin/react-native-fs';
import { useImperativeHandle, useState } from 'react';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import type { CameraViewProps } from '../DeviceServices';

export function CameraView({
  ref,
  isActive,
  isTorchOn,
  onError,
  style,
}: CameraViewProps) {
  // The default container is HEIC on an iPhone.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      const { size } = await stat(filePath);
      return {
        uri: `file://${filePath}`,
        mimeType: 'image/jpeg',
        sizeBytes: size,
      };
    },
  }));

  // Any torchMode, including 'off', fails on a stopped or torchless camera.
  const canSetTorch = isRunning && device?.hasTorch;
  const torchMode = isTorchOn ? 'on' : 'off';

  return (
    <Camera
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
      style={style}
    />
  );
}
