import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/common/Button';
import {
  type DoctorView,
  useReactivateDoctorMutation,
} from '../../../../services/api';
import { useRequestToast } from '../../useRequestToast';

export function ActivationButtons({ doctor }: { doctor: DoctorView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reportRequest = useRequestToast();
  const [reactivateDoctor, { isLoading }] = useReactivateDoctorMutation();
  const { id: doctorId, name } = doctor;
  const openDeactivation = () =>
    navigation.navigate('DoctorDeactivation', { doctorId });

  if (doctor.active) {
    return (
      <Button
        variant="dangerText"
        label={t('practice.doctors.deactivate')}
        onPress={openDeactivation}
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        label={t('practice.doctors.reactivate')}
        isBusy={isLoading}
        onPress={() =>
          reportRequest(
            reactivateDoctor({ doctorId }),
            t('practice.doctors.reactivated', { name }),
          )
        }
      />
      <Button
        variant="text"
        label={t('practice.doctors.bookings')}
        onPress={openDeactivation}
      />
    </>
  );
}
