import { useNavigation } from '@react-navigation/native';

import type { IconName } from '../../../components/common/Icon';
import type { SetupItem } from '../../../services/api';

export const SETUP_ITEMS: { item: SetupItem; icon: IconName }[] = [
  { item: 'name', icon: 'hospital-building' },
  { item: 'address', icon: 'map-marker-outline' },
  { item: 'registrationNo', icon: 'certificate-outline' },
  { item: 'doctor', icon: 'stethoscope' },
];

/** The returned function opens the form that completes `item`. */
export function useOpenSetupItem() {
  const navigation = useNavigation();
  return function openSetupItem(item: SetupItem) {
    if (item === 'doctor') {
      navigation.navigate('DoctorForm');
    } else {
      navigation.navigate('ClinicProfile', { focusedField: item });
    }
  };
}
