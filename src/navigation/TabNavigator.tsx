import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { useCurrentUser } from '../auth';
import { CapsuleTabBar } from './CapsuleTabBar';
import { TAB_NAMES_BY_ROLE } from './tabs';
import { TabStack } from './TabStack';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const tabNames = TAB_NAMES_BY_ROLE[useCurrentUser().role];
  const renderTabBar = (props: BottomTabBarProps) => <CapsuleTabBar {...props} tabNames={tabNames} />;
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabNames.map((name) => (
        <Tab.Screen key={name} name={`${name}Tab`}>
          {() => <TabStack name={name} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
