import { AcceptInvitationScreen } from '../screens/Auth/AcceptInvitationScreen';
import { CodeScreen } from '../screens/Auth/CodeScreen';
import { EnrolmentScreen } from '../screens/Auth/EnrolmentScreen';
import { ForgotPasswordScreen } from '../screens/Auth/ForgotPasswordScreen';
import { InvitationCodeScreen } from '../screens/Auth/InvitationCodeScreen';
import { RecoveryCodeScreen } from '../screens/Auth/RecoveryCodeScreen';
import { ResetPasswordScreen } from '../screens/Auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { SignUpScreen } from '../screens/Auth/SignUpScreen';
import { InviteStaffScreen } from '../screens/Practice/Staff/InviteStaffScreen';
import { StaffScreen } from '../screens/Practice/Staff/StaffScreen';
import { ChangePasswordScreen } from '../screens/Settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/Settings/DeleteAccountScreen';
import { DevicesScreen } from '../screens/Settings/DevicesScreen';
import { EditNameScreen } from '../screens/Settings/EditNameScreen';
import { RecoveryCodesScreen } from '../screens/Settings/RecoveryCodesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { Stack } from './Stack';

export const authScreensByStage = {
  signedOut: (
    <Stack.Group>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="InvitationCode" component={InvitationCodeScreen} />
      <Stack.Screen
        name="AcceptInvitation"
        component={AcceptInvitationScreen}
      />
    </Stack.Group>
  ),
  enrolment: <Stack.Screen name="Enrolment" component={EnrolmentScreen} />,
  code: (
    <Stack.Group>
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
    </Stack.Group>
  ),
};

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="EditName" component={EditNameScreen} />
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="RecoveryCodes" component={RecoveryCodesScreen} />
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Staff" component={StaffScreen} />
    <Stack.Screen name="InviteStaff" component={InviteStaffScreen} />
  </Stack.Group>
);
