import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { useDeviceServices } from '../../../contexts/DeviceServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import type { Enrolment } from '../../../services/api';
import { layout } from '../../../styles/layout';
import { colors, spacing } from '../../../styles/theme';

interface AuthenticatorKeyProps {
  enrolment: Enrolment;
}

export function AuthenticatorKey({ enrolment }: AuthenticatorKeyProps) {
  const { t } = useTranslation();
  const { clipboard } = useDeviceServices();
  const showToast = useToast();

  function copyKey() {
    clipboard.copyText(enrolment.secret);
    showToast({ message: t('auth.enrolment.keyCopied') });
  }

  async function openAuthenticator() {
    try {
      await Linking.openURL(enrolment.otpauthUrl);
    } catch {
      showToast({
        kind: 'error',
        message: t('auth.enrolment.noAuthenticator'),
      });
    }
  }

  return (
    <>
      <View style={styles.key}>
        <View accessible role="img" aria-label={t('auth.enrolment.qrCode')}>
          <QRCode value={enrolment.otpauthUrl} size={132} color={colors.text} />
        </View>
        <View style={styles.keyText}>
          <AppText variant="secondary" color="textSecondary">
            {t('auth.enrolment.scanHint')}
          </AppText>
          <AppText selectable weight="semiBold" testID="setup-key">
            {enrolment.secret.replace(/(.{4})(?=.)/g, '$1 ')}
          </AppText>
        </View>
      </View>
      <View style={layout.row}>
        <Button
          label={t('auth.enrolment.openAuthenticator')}
          variant="secondary"
          isCompact
          onPress={openAuthenticator}
          style={layout.fill}
        />
        <Button
          label={t('auth.enrolment.copyKey')}
          variant="secondary"
          isCompact
          onPress={copyKey}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  key: {
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  keyText: { flex: 1, gap: spacing.sm },
});
