import type { notifications as turkish } from '../tr/notifications';

export const notifications: typeof turkish = {
  title: 'Notifications',
  titleWithUnread: 'Notifications, {{unreadCount}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  open: 'Open',
  empty: {
    title: 'No notifications yet',
    client: 'Confirmations, reminders and your new programs appear here.',
    dietitian: 'Requests, cancellations and reminders appear here.',
    findDietitian: 'Find a dietitian',
    openCalendar: 'Open calendar',
  },
  permission: {
    title: 'Notifications are off',
    message: 'Allow notifications to get appointment reminders on this phone.',
    allow: 'Turn on notifications',
    openSettings: 'Open Settings',
  },
};
