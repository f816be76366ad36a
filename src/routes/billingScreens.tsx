import { CollectionPickerScreen } from '../screens/Accounts/Collection/CollectionPickerScreen';
import { CollectPaymentScreen } from '../screens/Accounts/Collection/CollectPaymentScreen';
import { CounterSummaryScreen } from '../screens/Accounts/CounterSummaryScreen';
import { LedgerScreen } from '../screens/Accounts/Ledger/LedgerScreen';
import { OutstandingScreen } from '../screens/Accounts/OutstandingScreen';
import { PayoutAccountFormScreen } from '../screens/Accounts/Payout/PayoutAccountFormScreen';
import { PayoutSettingsScreen } from '../screens/Accounts/Payout/PayoutSettingsScreen';
import { UpiIdFormScreen } from '../screens/Accounts/Payout/UpiIdFormScreen';
import { ReceiptScreen } from '../screens/Accounts/Receipt/ReceiptScreen';
import { RefundScreen } from '../screens/Accounts/Receipt/RefundScreen';
import { Stack, taskScreenOptions } from './Stack';

export const billingScreens = (
  <>
    <Stack.Screen name="CollectionPicker" component={CollectionPickerScreen} />
    <Stack.Screen name="CounterSummary" component={CounterSummaryScreen} />
    <Stack.Screen name="Ledger" component={LedgerScreen} />
    <Stack.Screen name="Outstanding" component={OutstandingScreen} />
    <Stack.Screen name="PayoutSettings" component={PayoutSettingsScreen} />
    <Stack.Group screenOptions={taskScreenOptions}>
      <Stack.Screen name="CollectPayment" component={CollectPaymentScreen} />
      <Stack.Screen name="Receipt" component={ReceiptScreen} />
      <Stack.Screen name="Refund" component={RefundScreen} />
      <Stack.Screen
        name="PayoutAccountForm"
        component={PayoutAccountFormScreen}
      />
      <Stack.Screen name="UpiIdForm" component={UpiIdFormScreen} />
    </Stack.Group>
  </>
);
