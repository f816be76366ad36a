import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Chip } from '../../../components/common/Chip';
import { Notice } from '../../../components/common/Notice';
import type {
  PayoutAccountState,
  PayoutAccountView,
} from '../../../services/api';
import type { Tone } from '../../../styles/theme';
import { DetailList } from '../components/DetailList';
import { DestinationHeading } from './DestinationHeading';

const STATE_TONES: Record<PayoutAccountState, Tone> = {
  pending: 'warning',
  verified: 'success',
  rejected: 'error',
};

export function BankAccountDetails({
  account,
}: {
  account: PayoutAccountView | null;
}) {
  const { t } = useTranslation();
  if (account === null) {
    return (
      <>
        <DestinationHeading
          icon="bank-outline"
          title={t('billing.payout.none')}
        />
        <AppText variant="secondary" color="textSecondary">
          {t('billing.payout.noneMessage')}
        </AppText>
      </>
    );
  }
  const { holder, accountLast4, ifsc, state } = account;
  return (
    <>
      <DestinationHeading
        icon="bank-outline"
        title={t('billing.payout.maskedNumber', { last4: accountLast4 })}
      >
        <Chip
          label={t(`billing.payout.states.${state}`)}
          tone={STATE_TONES[state]}
        />
      </DestinationHeading>
      <DetailList
        details={[
          { label: t('billing.payout.holder'), value: holder },
          { label: t('billing.payout.ifsc'), value: ifsc },
        ]}
      />
      <Notice
        tone={STATE_TONES[state]}
        message={t(`billing.payout.stateMessages.${state}`)}
      />
    </>
  );
}
