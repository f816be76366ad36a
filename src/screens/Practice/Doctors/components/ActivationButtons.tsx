import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/common/Button';
import { useRequestAction } from '../../../../hooks/useRequestAction';
import {
  type DoctorView,
  useReactivateDoctorMutation,
} from '../../../../services/api';

export function ActivationButtons({ doctor }: { doctor: DoctorView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRequestAction();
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
          runAction({
            sendRequest: () => reactivateDoctor({ doctorId }).unwrap(),
            successMessage: t('practice.doctors.reactivated', { name }),
          })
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
