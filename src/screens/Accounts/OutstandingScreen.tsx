import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useToday } from '../../hooks/useServerClock';
import { useListOutstandingPagesInfiniteQuery } from '../../services/api/cache/billing';
import type { ScreenProps } from '../../shared/navigation';
import { BillingAppointmentRow } from './components/BillingAppointmentRow';
import { PagedCardList } from './components/PagedCardList';
import { formatPeriod } from './periods';

export function OutstandingScreen({
  navigation,
  route,
}: ScreenProps<'Outstanding'>) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useListOutstandingPagesInfiniteQuery(route.params);
  const { kind } = route.params;
  const isRefundDue = kind === 'refund_due';

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`billing.outstanding.${kind}.title`)}
          subtitle={
            isRefundDue
              ? t('billing.outstanding.allDates')
              : formatPeriod(route.params, today)
          }
        />
      }
    >
      <PagedCardList
        query={query}
        emptyState={
          <EmptyState
            illustration="receipt"
            title={t(`billing.outstanding.${kind}.emptyTitle`)}
            message={t(`billing.outstanding.${kind}.emptyMessage`)}
          />
        }
        renderRow={appointment => (
          <BillingAppointmentRow
            appointment={appointment}
            onPress={() =>
              navigation.navigate(isRefundDue ? 'Receipt' : 'CollectPayment', {
                appointmentId: appointment.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
