import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHasPermission } from '../../contexts/CurrentMemberContext';
import { useListDoctorsQuery } from '../../services/api';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';

/** For a screen without a doctor to select: the list is loading, has failed, or has no active one. */
export function NoDoctorsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const doctorsQuery = useListDoctorsQuery();
  const canAddDoctor = useHasPermission('manage_practice');
  const addAction = {
    label: t('practice.doctors.add'),
    onPress: () => navigation.navigate('DoctorForm'),
  };
  return (
    <QueryView query={doctorsQuery}>
      {({ items }) => (
        <EmptyState
          illustration="people"
          title={t(
            items.length === 0
              ? 'practice.doctors.empty.title'
              : 'practice.noDoctors.inactiveTitle',
          )}
          message={t(
            canAddDoctor
              ? 'practice.noDoctors.addOne'
              : 'practice.noDoctors.askAdmin',
          )}
          action={canAddDoctor ? addAction : undefined}
        />
      )}
    </QueryView>
  );
}
