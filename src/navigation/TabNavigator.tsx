import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { useCurrentUser } from '../auth';
import { CapsuleTabBar } from './CapsuleTabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const renderTabBar = (props: BottomTabBarProps) => <CapsuleTabBar {...props} />;

export function TabNavigator() {
  const { role } = useCurrentUser();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {role === 'client' ? (
        <Tab.Group>
          <Tab.Screen name="Search" getComponent={() => require('../screens/SearchScreen').default} />
          <Tab.Screen name="Appointments" getComponent={() => require('../screens/AppointmentsScreen').default} />
          <Tab.Screen name="Programs" getComponent={() => require('../screens/ProgramsScreen').default} />
        </Tab.Group>
      ) : (
        <Tab.Group>
          <Tab.Screen name="Dashboard" getComponent={() => require('../screens/DashboardScreen').default} />
          <Tab.Screen name="Calendar" getComponent={() => require('../screens/CalendarScreen').default} />
          <Tab.Screen name="Clients" getComponent={() => require('../screens/ClientsScreen').default} />
          <Tab.Screen name="Finance" getComponent={() => require('../screens/FinanceScreen').default} />
        </Tab.Group>
      )}
      <Tab.Screen name="Account" getComponent={() => require('../screens/AccountScreen').default} />
    </Tab.Navigator>
  );
}
