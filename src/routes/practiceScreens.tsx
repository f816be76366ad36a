import { DepartmentsScreen } from '../screens/Practice/Departments/DepartmentsScreen';
import { DoctorDeactivationScreen } from '../screens/Practice/Doctors/DoctorDeactivationScreen';
import { DoctorFormScreen } from '../screens/Practice/Doctors/DoctorFormScreen';
import { DoctorsScreen } from '../screens/Practice/Doctors/DoctorsScreen';
import { ClinicPhotosScreen } from '../screens/Practice/Photos/ClinicPhotosScreen';
import { ClinicProfileScreen } from '../screens/Practice/Profile/ClinicProfileScreen';
import { GstRateScreen } from '../screens/Practice/Profile/GstRateScreen';
import { QrCodesScreen } from '../screens/Practice/QrCodes/QrCodesScreen';
import { ClinicSetupScreen } from '../screens/Practice/Setup/ClinicSetupScreen';
import { BulkSlotsPreviewScreen } from '../screens/Practice/Slots/BulkSlotsPreviewScreen';
import { BulkSlotsScreen } from '../screens/Practice/Slots/BulkSlotsScreen';
import { SlotsScreen } from '../screens/Practice/Slots/SlotsScreen';
import { Stack } from './Stack';

export const practiceScreens = (
  <Stack.Group>
    <Stack.Screen name="ClinicSetup" component={ClinicSetupScreen} />
    <Stack.Screen name="ClinicProfile" component={ClinicProfileScreen} />
    <Stack.Screen name="ClinicPhotos" component={ClinicPhotosScreen} />
    <Stack.Screen name="GstRate" component={GstRateScreen} />
    <Stack.Screen name="Doctors" component={DoctorsScreen} />
    <Stack.Screen name="DoctorForm" component={DoctorFormScreen} />
    <Stack.Screen
      name="DoctorDeactivation"
      component={DoctorDeactivationScreen}
    />
    <Stack.Screen name="Departments" component={DepartmentsScreen} />
    <Stack.Screen name="Slots" component={SlotsScreen} />
    <Stack.Screen name="BulkSlots" component={BulkSlotsScreen} />
    <Stack.Screen name="BulkSlotsPreview" component={BulkSlotsPreviewScreen} />
    <Stack.Screen name="QrCodes" component={QrCodesScreen} />
  </Stack.Group>
);
