import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './account';
import type { BillingParamList } from './billing';
import type { PracticeParamList } from './practice';
import type { QueueParamList } from './queue';
import type { RecordsParamList } from './records';

export type TabParamList = {
  Today: undefined;
  Flow: undefined;
  Patients: undefined;
  Practice: undefined;
  Accounts: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AccountParamList &
  BillingParamList &
  PracticeParamList &
  QueueParamList &
  RecordsParamList;

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
