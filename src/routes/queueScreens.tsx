import { BookingConfirmationScreen } from '../screens/Today/Booking/BookingConfirmationScreen';
import { BookingScreen } from '../screens/Today/Booking/BookingScreen';
import { RescheduleScreen } from '../screens/Today/Booking/RescheduleScreen';
import { Stack, taskScreenOptions } from './Stack';

export const queueScreens = (
  <Stack.Group screenOptions={taskScreenOptions}>
    <Stack.Screen name="Booking" component={BookingScreen} />
    <Stack.Screen
      name="BookingConfirmation"
      component={BookingConfirmationScreen}
    />
    <Stack.Screen name="Reschedule" component={RescheduleScreen} />
  </Stack.Group>
);
