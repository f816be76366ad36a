import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStatusAction } from '../../../components/appointments/useStatusAction';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import type { StatusAction } from '../../../hooks/useAppointmentActions';
import type { AppointmentView } from '../../../services/api';
import { colors, radii, spacing } from '../../../styles/theme';

const ACTIVATION_DISTANCE = 12;
const COMMIT_DISTANCE = 64;

interface SwipeToAdvanceProps extends PropsWithChildren {
  action: StatusAction;
  appointment: AppointmentView;
}

/** Runs `action` when its child is dragged towards the next column. */
export function SwipeToAdvance({
  action,
  appointment,
  children,
}: SwipeToAdvanceProps) {
  const control = useStatusAction(action, appointment);
  const offset = useSharedValue(0);
  const columnDistance = useSharedValue(COMMIT_DISTANCE);

  // A successful action unmounts the card; after any other outcome it slides back.
  async function runAction() {
    await control?.run();
    offset.value = withTiming(0);
  }

  const pan = usePanGesture({
    enabled: control !== null && !control.isBusy,
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.value = clamp(translationX, 0, columnDistance.value);
    },
    onDeactivate: ({ translationX, canceled }) => {
      'worklet';
      const isCommitted = !canceled && translationX >= COMMIT_DISTANCE;
      offset.value = withTiming(isCommitted ? columnDistance.value : 0);
      if (isCommitted) {
        scheduleOnRN(runAction);
      }
    },
  });
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));
  const hintStyle = useAnimatedStyle(() => ({
    opacity: Math.min(offset.value / COMMIT_DISTANCE, 1),
  }));

  return (
    <View
      style={styles.grow}
      onLayout={({ nativeEvent }) => {
        columnDistance.value = nativeEvent.layout.width + spacing.sm;
      }}
    >
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.hint, hintStyle]}
      >
        <Icon name="arrow-right" color="textOnPrimary" />
        <AppText weight="semiBold" color="textOnPrimary">
          {control?.label}
        </AppText>
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.grow, cardStyle]}>
          {children}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  hint: {
    padding: spacing.md,
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
});
