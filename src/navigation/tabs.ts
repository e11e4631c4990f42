import type { ComponentType } from 'react';

import type { Schema } from '../api';
import type { IconName } from '../components';
import type { TabName } from './types';

interface TabDefinition {
  icon: IconName;
  getComponent(): ComponentType;
}

export const TABS: Record<TabName, TabDefinition> = {
  Search: { icon: 'magnify', getComponent: () => require('../screens/SearchScreen').default },
  Appointments: { icon: 'calendar-check', getComponent: () => require('../screens/AppointmentsScreen').default },
  Programs: { icon: 'food-apple', getComponent: () => require('../screens/ProgramsScreen').default },
  Dashboard: { icon: 'view-dashboard', getComponent: () => require('../screens/DashboardScreen').default },
  Calendar: { icon: 'calendar-week', getComponent: () => require('../screens/CalendarScreen').default },
  Clients: { icon: 'account-group', getComponent: () => require('../screens/ClientsScreen').default },
  Finance: { icon: 'wallet', getComponent: () => require('../screens/FinanceScreen').default },
  Account: { icon: 'account-circle', getComponent: () => require('../screens/AccountScreen').default },
};

export const TAB_NAMES_BY_ROLE: Record<Schema<'Role'>, TabName[]> = {
  client: ['Search', 'Appointments', 'Programs', 'Account'],
  dietitian: ['Dashboard', 'Calendar', 'Clients', 'Finance', 'Account'],
};
