import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/common/Avatar';
import { Chip } from '../../../components/common/Chip';
import { EmptyState } from '../../../components/common/EmptyState';
import { FloatingButton } from '../../../components/common/FloatingButton';
import { ListRow } from '../../../components/common/ListRow';
import { QueryView } from '../../../components/common/QueryView';
import { Screen } from '../../../components/common/Screen';
import { ScreenHeader } from '../../../components/common/ScreenHeader';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { type DoctorView, useListDoctorsQuery } from '../../../services/api';
import type { ScreenProps } from '../../../shared/navigation';
import { formatPaise } from '../../../shared/utils/money';
import { joinDetails } from '../../../shared/utils/text';
import { CardList } from '../../../components/common/CardList';

function sortActiveFirst(doctors: DoctorView[]): DoctorView[] {
  return [
    ...doctors.filter(doctor => doctor.active),
    ...doctors.filter(doctor => !doctor.active),
  ];
}

export function DoctorsScreen({ navigation }: ScreenProps<'Doctors'>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const doctorsQuery = useListDoctorsQuery();

  function renderDoctor({ id, name, specialty, feePaise, active }: DoctorView) {
    return (
      <ListRow
        leading={<Avatar name={name} tone={active ? 'primary' : 'neutral'} />}
        title={name}
        subtitle={joinDetails(specialty, active && formatPaise(feePaise))}
        trailing={
          active ? undefined : (
            <Chip label={t('practice.doctors.inactive')} tone="neutral" />
          )
        }
        onPress={() => navigation.navigate('DoctorForm', { doctorId: id })}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('practice.doctors.title')} />}>
      <QueryView query={doctorsQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              illustration="people"
              title={t('practice.doctors.empty.title')}
              message={t('practice.doctors.empty.message')}
            />
          ) : (
            <CardList
              items={sortActiveFirst(items)}
              renderRow={renderDoctor}
              onRefresh={doctorsQuery.refetch}
            />
          )
        }
      </QueryView>
      <FloatingButton
        label={t('practice.doctors.add')}
        isDisabled={isOffline}
        onPress={() => navigation.navigate('DoctorForm')}
      />
    </Screen>
  );
}
