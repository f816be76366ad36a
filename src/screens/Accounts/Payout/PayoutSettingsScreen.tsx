import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { QueryView } from '../../../components/common/QueryView';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { ScrollScreen } from '../../../components/common/ScrollScreen';
import { Section } from '../../../components/common/Section';
import { ListSkeleton } from '../../../components/common/Skeleton';
import { useHasPermission } from '../../../contexts/CurrentMemberContext';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { usePullToRefresh } from '../../../hooks/usePullToRefresh';
import { useGetPayoutSettingsQuery } from '../../../services/api';
import type { ScreenProps } from '../../../shared/navigation';
import { BankAccountDetails } from './BankAccountDetails';
import { DestinationHeading } from './DestinationHeading';

export function PayoutSettingsScreen({
  navigation,
}: ScreenProps<'PayoutSettings'>) {
  const { t } = useTranslation();
  const canEdit = useHasPermission('manage_practice');
  const isOffline = useIsOffline();
  const query = useGetPayoutSettingsQuery();
  const pullToRefresh = usePullToRefresh(query.refetch);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('billing.payout.title')} />}
      pullToRefresh={pullToRefresh}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {({ account, upiId }) => (
          <>
            <Section title={t('billing.payout.bankSection')}>
              <Card>
                <BankAccountDetails account={account} />
                {canEdit && (
                  <Button
                    label={t(
                      account ? 'billing.payout.edit' : 'billing.payout.add',
                    )}
                    variant={account ? 'secondary' : 'primary'}
                    isDisabled={isOffline}
                    onPress={() =>
                      navigation.navigate('PayoutAccountForm', { account })
                    }
                  />
                )}
              </Card>
            </Section>
            <Section title={t('billing.upi.section')}>
              <Card>
                <DestinationHeading
                  icon="qrcode"
                  title={upiId ?? t('billing.upi.none')}
                />
                <AppText variant="secondary" color="textSecondary">
                  {t('billing.upi.message')}
                </AppText>
                {canEdit && (
                  <Button
                    label={t(upiId ? 'billing.upi.edit' : 'billing.upi.add')}
                    variant="secondary"
                    isDisabled={isOffline}
                    onPress={() => navigation.navigate('UpiIdForm', { upiId })}
                  />
                )}
              </Card>
            </Section>
            {!canEdit && (
              <AppText variant="secondary" color="textSecondary" isCentered>
                {t('billing.payout.adminOnly')}
              </AppText>
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
