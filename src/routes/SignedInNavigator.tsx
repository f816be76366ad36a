import { OverlayProvider } from '../components/common/OverlayProvider';
import { CurrentMemberContext } from '../contexts/CurrentMemberContext';
import { useDayPrefetch } from '../hooks/useDayPrefetch';
import { useFeed } from '../hooks/useFeed';
import { useNewBookingAlert } from '../hooks/useNewBookingAlert';
import { MemberLoadingScreen } from '../screens/Auth/MemberLoadingScreen';
import { useGetCurrentMemberQuery } from '../services/api';
import { accountScreens } from './accountScreens';
import { billingScreens } from './billingScreens';
import { practiceScreens } from './practiceScreens';
import { queueScreens } from './queueScreens';
import { recordsScreens } from './recordsScreens';
import { Stack, stackOptions } from './Stack';
import { TabNavigator } from './TabNavigator';

function FeedSubscriber() {
  useFeed(useNewBookingAlert());
  useDayPrefetch();
  return null;
}

export function SignedInNavigator() {
  const memberQuery = useGetCurrentMemberQuery();
  if (memberQuery.data === undefined) {
    return <MemberLoadingScreen query={memberQuery} />;
  }
  // Only the member who registered the clinic starts without a name.
  const { name, role } = memberQuery.data;
  const isNewOwner = role === 'admin' && name === '';
  return (
    <CurrentMemberContext value={memberQuery.data}>
      <OverlayProvider>
        <FeedSubscriber />
        <Stack.Navigator
          initialRouteName={isNewOwner ? 'ClinicSetup' : 'Tabs'}
          screenOptions={stackOptions}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* A change of role closes the screens that the previous role opened. */}
          <Stack.Group navigationKey={role}>
            {accountScreens}
            {billingScreens}
            {practiceScreens}
            {queueScreens}
            {recordsScreens}
          </Stack.Group>
        </Stack.Navigator>
      </OverlayProvider>
    </CurrentMemberContext>
  );
}
