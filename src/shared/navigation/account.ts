export type AccountParamList = {
  SignIn: undefined;
  SignUp: undefined;
  Enrolment: undefined;
  Code: undefined;
  Settings: undefined;
  Staff: undefined;
};
