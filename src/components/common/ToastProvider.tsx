import { type PropsWithChildren, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastContext, type ToastOptions } from '../../contexts/ToastContext';
import { colors, radii, shadows, sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4500;

const ICONS = {
  success: 'check-circle-outline',
  info: 'bell-outline',
  error: 'alert-circle-outline',
} as const;

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast === null) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.overlay, { top: insets.top + spacing.sm }]}>
          <Animated.View
            key={toast.message}
            entering={FadeInUp.duration(180)}
            style={[styles.toast, toast.kind === 'error' && styles.error]}
            pointerEvents={toast.action ? 'auto' : 'none'}
          >
            <Icon name={ICONS[toast.kind ?? 'success']} color="textOnPrimary" />
            <AppText role="status" color="textOnPrimary" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Touchable
                style={styles.action}
                onPress={() => {
                  setToast(null);
                  toast.action?.onPress();
                }}
              >
                <AppText weight="semiBold" color="primaryLight">
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.error },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
