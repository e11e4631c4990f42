import type { dashboard as turkish } from '../tr/dashboard';

export const dashboard: typeof turkish = {
  greeting: {
    morning: 'Good morning, {{name}}',
    afternoon: 'Good afternoon, {{name}}',
    evening: 'Good evening, {{name}}',
  },
  setup: {
    Publish: {
      title: 'Clients can’t see you yet',
      message: 'Complete and publish your profile to start receiving bookings.',
      action: 'Get ready to publish',
    },
    WorkingHours: {
      title: 'You have no bookable hours',
      message: 'Your profile is published. Add your working hours to receive bookings.',
      action: 'Add working hours',
    },
  },
  next: {
    startsIn: 'Next · in {{duration}}',
    inProgress: 'In progress',
    open: 'Next appointment: {{name}}, {{time}}',
  },
  pendingRequests: 'Pending requests',
  monthIncome: '{{month}} income',
  awaitingOutcome: 'Awaiting an outcome',
  emptyToday: { title: 'No appointments today', action: 'Open calendar' },
};
