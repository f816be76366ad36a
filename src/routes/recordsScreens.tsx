import { AddRecallScreen } from '../screens/Patients/AddRecallScreen';
import { AttachReportScreen } from '../screens/Patients/AttachReport/AttachReportScreen';
import { EditPatientScreen } from '../screens/Patients/EditPatientScreen';
import { PatientRecordScreen } from '../screens/Patients/Record/PatientRecordScreen';
import { AuditLogScreen } from '../screens/Practice/AuditLog/AuditLogScreen';
import { Stack, taskScreenOptions } from './Stack';

export const recordsScreens = (
  <Stack.Group>
    <Stack.Screen name="PatientRecord" component={PatientRecordScreen} />
    <Stack.Screen name="AuditLog" component={AuditLogScreen} />
    <Stack.Group screenOptions={taskScreenOptions}>
      <Stack.Screen name="EditPatient" component={EditPatientScreen} />
      <Stack.Screen name="AttachReport" component={AttachReportScreen} />
      <Stack.Screen name="AddRecall" component={AddRecallScreen} />
    </Stack.Group>
  </Stack.Group>
);
