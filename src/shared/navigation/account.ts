import type { InvitationPreview } from '../../services/api';

export type AccountParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email?: string };
  InvitationCode: undefined;
  AcceptInvitation: { code: string; invitation: InvitationPreview };
  Enrolment: undefined;
  Code: undefined;
  RecoveryCode: undefined;
  Settings: undefined;
  EditName: undefined;
  ChangePassword: undefined;
  RecoveryCodes: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  Staff: undefined;
  InviteStaff: undefined;
};
