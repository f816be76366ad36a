import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../../components/common/EmptyState';
import { QueryView } from '../../../../components/common/QueryView';
import { useListDoctorsQuery } from '../../../../services/api';

/** For a selection without a doctor: the list is loading, has failed, or is empty. */
export function NoDoctorsState() {
  const { t } = useTranslation();
  return (
    <QueryView query={useListDoctorsQuery()}>
      {() => (
        <EmptyState
          illustration="people"
          title={t('booking.noDoctors.title')}
          message={t('booking.noDoctors.message')}
        />
      )}
    </QueryView>
  );
}
