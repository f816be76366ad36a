import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { useCurrentMember } from '../../../contexts/CurrentMemberContext';
import { useDeviceServices } from '../../../contexts/DeviceServicesContext';
import { useToast } from '../../../contexts/ToastContext';
import { usePdfSharing } from '../../../hooks/usePdfSharing';
import { layout } from '../../../styles/layout';
import { buildRecoveryCodesHtml } from '../recoveryCodesDocument';

interface RecoveryCodeListProps {
  header: ReactNode;
  codes: string[];
  onDone(): void;
}

export function RecoveryCodeList({
  header,
  codes,
  onDone,
}: RecoveryCodeListProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { email } = useCurrentMember();
  const { clipboard } = useDeviceServices();
  const { sharePdf, isSharing } = usePdfSharing(
    t('account.recoveryCodes.shareFailed'),
  );

  function copyCodes() {
    clipboard.copyText(codes.join('\n'));
    showToast({ message: t('account.recoveryCodes.copied') });
  }

  function shareCodes() {
    sharePdf('baari-recovery-codes', () =>
      buildRecoveryCodesHtml(email, codes),
    );
  }

  return (
    <ScrollScreen
      header={header}
      footer={
        <>
          <View style={layout.row}>
            <Button
              label={t('account.recoveryCodes.share')}
              icon="printer-outline"
              variant="secondary"
              isCompact
              isBusy={isSharing}
              onPress={shareCodes}
              style={layout.fill}
            />
            <Button
              label={t('account.recoveryCodes.copy')}
              icon="content-copy"
              variant="secondary"
              isCompact
              onPress={copyCodes}
              style={layout.fill}
            />
          </View>
          <Button label={t('account.recoveryCodes.done')} onPress={onDone} />
        </>
      }
    >
      <Notice tone="warning" message={t('account.recoveryCodes.keepSafe')} />
      <Card style={styles.codes}>
        {codes.map(code => (
          <AppText
            key={code}
            selectable
            variant="title"
            isTabular
            isCentered
            style={styles.code}
          >
            {code}
          </AppText>
        ))}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  codes: { gap: 6 },
  code: { letterSpacing: 1.5 },
});
