import type { booking as turkish } from '../tr/booking';

export const booking: typeof turkish = {
  title: 'Book a session',
  duration: '{{count}} minutes',
  mode: 'Session type',
  note: 'Note (optional)',
  notePlaceholder: 'Anything your dietitian should know',
  terms: 'We will tell you when your dietitian confirms. You pay the dietitian directly.',
  chooseSlot: 'Choose a time to continue',
  cancelDeadline: 'Cancellation deadline: {{time}}',
  cancelDeadlinePassed: 'This time is past its cancellation deadline.',
  submit: 'Request booking',
  alreadyRequested: 'Your first request had already arrived. Your later changes were not saved.',
  slots: {
    previousWeek: 'Previous week',
    nextWeek: 'Next week',
    morning: 'Morning',
    afternoon: 'Afternoon',
    evening: 'Evening',
    count_one: '{{count}} free time',
    count_other: '{{count}} free times',
    noneOnDay: 'No free times on this day',
    goToDay: 'Go to {{day}}',
    none: 'No free times left',
    noneMessage: 'A new day opens for booking every day. Please check again later.',
    timeZone: 'Times are in Turkey time.',
  },
};
