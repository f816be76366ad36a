import { useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type {
  CameraViewProps,
  LocalImage,
} from '../../../src/services/device/DeviceServices';
import { createLocalImage } from './images';

const pictureUrl = new URL('./sample-report.svg?no-inline', import.meta.url)
  .href;

async function capturePhoto(): Promise<LocalImage> {
  const picture = document.createElement('img');
  picture.src = pictureUrl;
  await picture.decode();
  const canvas = new OffscreenCanvas(picture.width, picture.height);
  canvas.getContext('2d')!.drawImage(picture, 0, 0);
  return createLocalImage(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

/** Shows a sample report, and captures it as a 1200 × 1600 JPEG. */
export function CameraView({ ref, isTorchOn, style }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ capturePhoto }));
  return (
    <View testID="camera" style={[style, !isTorchOn && styles.unlit]}>
      <Image source={{ uri: pictureUrl }} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({ unlit: { filter: 'brightness(0.85)' } });
