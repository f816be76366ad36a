import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/common/Avatar';
import { RowCard } from '../../../components/common/Card';
import { Chip } from '../../../components/common/Chip';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { useGetRecoveryCodeStatusQuery } from '../../../services/api';

export function SecuritySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: codeStatus } = useGetRecoveryCodeStatusQuery();
  return (
    <Section title={t('account.settings.security')}>
      <RowCard>
        <ListRow
          title={t('account.settings.twoFactor')}
          subtitle={t('account.settings.twoFactorDetail')}
          leading={<Avatar icon="shield-check-outline" tone="success" />}
          trailing={
            <Chip tone="success" label={t('account.settings.alwaysOn')} />
          }
        />
        <ListRow
          title={t('account.changePassword.title')}
          leading={<Avatar icon="lock-outline" />}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          title={t('account.recoveryCodes.title')}
          subtitle={
            codeStatus &&
            t('account.recoveryCodes.remaining', {
              count: codeStatus.remainingCount,
            })
          }
          leading={<Avatar icon="lifebuoy" />}
          onPress={() => navigation.navigate('RecoveryCodes')}
        />
        <ListRow
          title={t('account.devices.title')}
          leading={<Avatar icon="cellphone-link" />}
          onPress={() => navigation.navigate('Devices')}
        />
      </RowCard>
    </Section>
  );
}
