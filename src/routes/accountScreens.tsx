import { CodeScreen } from '../screens/Auth/CodeScreen';
import { EnrolmentScreen } from '../screens/Auth/EnrolmentScreen';
import { SignInScreen } from '../screens/Auth/SignInScreen';
import { SignUpScreen } from '../screens/Auth/SignUpScreen';
import { Stack } from './Stack';

export const authScreensByStage = {
  signedOut: (
    <Stack.Group>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
    </Stack.Group>
  ),
  enrolment: <Stack.Screen name="Enrolment" component={EnrolmentScreen} />,
  code: <Stack.Screen name="Code" component={CodeScreen} />,
};

export const accountScreens = null;
