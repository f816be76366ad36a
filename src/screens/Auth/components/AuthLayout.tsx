import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '../../../assets/Logo';
import { AppText } from '../../../components/common/AppText';
import { Icon, type IconName } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { colors, radii, sizes, spacing } from '../../../styles/theme';

// Keeps the submit button, which follows the last field, above the keyboard.
const KEYBOARD_OFFSET = 130;

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** Defaults to the logo. */
  icon?: IconName;
  onBack?(): void;
}

export function AuthLayout({
  title,
  subtitle,
  icon,
  onBack,
  children,
}: AuthLayoutProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.column, styles.header]}>
          <View style={styles.backButton}>
            {onBack && (
              <IconButton
                icon="arrow-left"
                color="textOnPrimary"
                label={t('common.back')}
                onPress={onBack}
              />
            )}
          </View>
          <View style={styles.badge}>
            {icon ? (
              <Icon name={icon} size={30} color="textOnPrimary" />
            ) : (
              <Logo size={36} color={colors.textOnPrimary} />
            )}
          </View>
          <AppText role="heading" variant="heading" color="textOnPrimary">
            {title}
          </AppText>
          <AppText color="textOnPrimarySecondary">{subtitle}</AppText>
        </View>
        <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
          <View style={[styles.column, styles.form]}>{children}</View>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.primary },
  scrollContent: { flexGrow: 1 },
  column: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  header: { padding: spacing.xl, paddingTop: spacing.md, gap: spacing.xs },
  backButton: { minHeight: sizes.touchTarget, marginLeft: -10 },
  badge: {
    width: 56,
    height: 56,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primaryDark,
  },
  panel: {
    flexGrow: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  form: { padding: spacing.xl, gap: spacing.lg },
});
