import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Sheet } from '../../../../components/common/Sheet';
import { useDeviceServices } from '../../../../contexts/DeviceServicesContext';
import { useToast } from '../../../../contexts/ToastContext';
import { colors, radii, spacing } from '../../../../styles/theme';

export interface ResetCode {
  name: string;
  code: string;
}

interface ResetCodeSheetProps extends ResetCode {
  onClose(): void;
}

export function ResetCodeSheet({ name, code, onClose }: ResetCodeSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { clipboard } = useDeviceServices();

  function copyCode() {
    clipboard.copyText(code);
    showToast({ message: t('account.staff.reset.copied') });
  }

  return (
    <Sheet
      title={t('account.staff.reset.codeTitle', { name })}
      onClose={onClose}
    >
      <View style={styles.code}>
        <AppText selectable variant="subheading" color="primaryDark" isCentered>
          {code}
        </AppText>
      </View>
      <AppText color="textSecondary">
        {t('account.staff.reset.instructions')}
      </AppText>
      <Button
        label={t('account.staff.reset.copy')}
        icon="content-copy"
        variant="secondary"
        onPress={copyCode}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
});
