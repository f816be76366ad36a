import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/common/AppText';
import { RowCard } from '../../components/common/Card';
import { QueryView } from '../../components/common/QueryView';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollScreen } from '../../components/common/ScrollScreen';
import { ListSkeleton } from '../../components/common/Skeleton';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useListDevicesQuery } from '../../services/api';
import { DeviceRow } from './components/DeviceRow';

export function DevicesScreen() {
  const { t } = useTranslation();
  const devicesQuery = useListDevicesQuery();
  const pullToRefresh = usePullToRefresh(devicesQuery.refetch);
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('account.devices.title')} />}
      pullToRefresh={pullToRefresh}
    >
      <QueryView query={devicesQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {({ items }) => (
          <>
            <RowCard>
              {items.map(session => (
                <DeviceRow key={session.id} session={session} />
              ))}
            </RowCard>
            <AppText variant="secondary" color="textSecondary">
              {t('account.devices.footnote')}
            </AppText>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
