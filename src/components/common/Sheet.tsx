import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useId,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '../../hooks/useBackHandler';
import { colors, radii, sizes, spacing } from '../../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { getTalkBackImportance, useSheetRegistration } from './SheetHost';
import { type InputComponent, TextInputContext } from './TextInputContext';

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose(): void;
}

function renderBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
    />
  );
}

/**
 * Open while mounted. Its children render in a portal, one render after their
 * owner, so a text input's state belongs in a component inside the sheet.
 */
export function Sheet({
  title,
  subtitle,
  leading,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const isCovered = useSheetRegistration(sheetId);
  useBackHandler(onClose);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <View
        // The portal host lists its nodes by index, which would give one sheet another's state.
        key={sheetId}
        aria-modal
        role="dialog"
        aria-label={title}
        importantForAccessibility={getTalkBackImportance(isCovered)}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          // An edge-to-edge window is not resized, so the sheet must lift itself.
          android_keyboardInputMode="adjustPan"
          keyboardBlurBehavior="restore"
          topInset={insets.top + spacing.lg}
          backdropComponent={renderBackdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              <View style={styles.header}>
                {leading}
                <View style={styles.titles}>
                  <AppText role="heading" variant="subheading">
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText variant="secondary" color="textSecondary">
                      {subtitle}
                    </AppText>
                  ) : null}
                </View>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
              <TextInputContext value={BottomSheetTextInput as InputComponent}>
                {children}
              </TextInputContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: radii.sheet, backgroundColor: colors.surface },
  handle: { width: 40, backgroundColor: colors.divider },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    gap: spacing.md,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
