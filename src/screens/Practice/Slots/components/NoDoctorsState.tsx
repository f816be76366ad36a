import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../../components/common/EmptyState';

export function NoDoctorsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="people"
      title={t('practice.slots.noDoctors.title')}
      message={t('practice.slots.noDoctors.message')}
      action={{
        label: t('practice.doctors.add'),
        onPress: () => navigation.navigate('DoctorForm'),
      }}
    />
  );
}
