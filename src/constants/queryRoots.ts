/** The first element of every query key. One resource invalidates another through these, without importing it. */
export const queryRoots = {
  appointments: ['appointments'],
  calendar: ['calendar'],
  catalog: ['catalog'],
  dashboard: ['dashboard'],
  dietitians: ['dietitians'],
  ledger: ['ledger'],
  legal: ['legal'],
  notifications: ['notifications'],
  profile: ['profile'],
  programs: ['programs'],
  records: ['records'],
  reminders: ['reminders'],
  reports: ['reports'],
  slots: ['slots'],
  tickets: ['tickets'],
  workingHours: ['workingHours'],
} as const;

export type QueryRoot = keyof typeof queryRoots;
