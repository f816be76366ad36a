import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { IconButton } from '../../../../components/common/IconButton';
import { layout } from '../../../../styles/layout';
import { colors, radii, spacing } from '../../../../styles/theme';

const MAX_SCALE = 8;
const ZOOM_STEP = 2;
/** Android throws on drawing a bitmap over 100 MB, at 4 bytes a pixel. */
const MAX_FULL_SIZE_PIXEL_COUNT = 20_000_000;

interface ZoomableImageProps {
  uri: string;
  label: string;
  pixelCount: number;
}

/** Pinch, double tap or the buttons zoom; a drag pans. */
export function ZoomableImage({ uri, label, pixelCount }: ZoomableImageProps) {
  const { t } = useTranslation();
  const frame = useSharedValue({ width: 0, height: 0 });
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Keeps the scaled content over the whole frame. */
  function setView(scale: number, x: number, y: number) {
    'worklet';
    const maxX = (frame.value.width * (scale - 1)) / 2;
    const maxY = (frame.value.height * (scale - 1)) / 2;
    view.value = { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** The frame's point (`focalX`, `focalY`) stays still; by default its centre. */
  function zoomBy(factor: number, focalX?: number, focalY?: number) {
    'worklet';
    const { scale, x, y } = view.value;
    const newScale = clamp(scale * factor, 1, MAX_SCALE);
    const ratio = newScale / scale;
    const originX = focalX === undefined ? 0 : focalX - frame.value.width / 2;
    const originY = focalY === undefined ? 0 : focalY - frame.value.height / 2;
    setView(
      newScale,
      originX + (x - originX) * ratio,
      originY + (y - originY) * ratio,
    );
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoomBy(scaleChange, focalX, focalY);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = view.value;
      setView(scale, x + changeX, y + changeY);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      zoomBy(view.value.scale > 1 ? 1 / MAX_SCALE : ZOOM_STEP, x, y);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = view.value;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={layout.fill}
          onLayout={({ nativeEvent }) => {
            const { width, height } = nativeEvent.layout;
            frame.value = { width, height };
          }}
        >
          <Animated.View style={[layout.fill, zoomStyle]}>
            <Image
              accessible
              role="img"
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              // `none` stops Android from downsampling, which would blur a zoomed image.
              resizeMethod={
                pixelCount > MAX_FULL_SIZE_PIXEL_COUNT ? 'resize' : 'none'
              }
              style={layout.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          icon="magnify-minus-outline"
          color="textOnPrimary"
          label={t('records.report.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="magnify-plus-outline"
          color="textOnPrimary"
          label={t('records.report.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  buttons: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryDark,
  },
});
