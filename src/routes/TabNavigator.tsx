import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';

import { useCurrentMember } from '../contexts/CurrentMemberContext';
import { AccountsScreen } from '../screens/Accounts/AccountsScreen';
import { FlowScreen } from '../screens/Flow/FlowScreen';
import { PatientsScreen } from '../screens/Patients/PatientsScreen';
import { PracticeScreen } from '../screens/Practice/PracticeScreen';
import { TodayScreen } from '../screens/Today/TodayScreen';
import type { Permission } from '../services/api';
import type { TabParamList } from '../shared/navigation';
import { TabBar } from './TabBar';

interface TabDefinition {
  name: keyof TabParamList;
  component: ComponentType;
  permission: Permission;
}

const TABS: TabDefinition[] = [
  { name: 'Today', component: TodayScreen, permission: 'run_consultations' },
  { name: 'Flow', component: FlowScreen, permission: 'run_consultations' },
  { name: 'Patients', component: PatientsScreen, permission: 'view_patients' },
  { name: 'Practice', component: PracticeScreen, permission: 'print_qr_codes' },
  { name: 'Accounts', component: AccountsScreen, permission: 'view_accounts' },
];

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const { permissions } = useCurrentMember();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TABS.filter(tab => permissions.includes(tab.permission)).map(tab => (
        <Tab.Screen key={tab.name} name={tab.name} component={tab.component} />
      ))}
    </Tab.Navigator>
  );
}
