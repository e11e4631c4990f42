import type { Notifications } from '../../src/device/types';
import { pressListeners, previewState } from './previewState';

function removeNotification(id: string): void {
  previewState.displayedNotifications = previewState.displayedNotifications.filter((item) => item.id !== id);
  previewState.scheduledNotifications = previewState.scheduledNotifications.filter((item) => item.id !== id);
}

export const notifications: Notifications = {
  getPermission: async () => previewState.notificationPermission,
  async requestPermission() {
    if (previewState.notificationPermission === 'undetermined') {
      previewState.notificationPermission = 'granted';
    }
    return previewState.notificationPermission;
  },
  async displayNotification(notification) {
    removeNotification(notification.id);
    previewState.displayedNotifications.push(notification);
  },
  async scheduleNotification(notification, triggerAt) {
    removeNotification(notification.id);
    previewState.scheduledNotifications.push({ ...notification, triggerAt: triggerAt.toISOString() });
  },
  getScheduledIds: async () => previewState.scheduledNotifications.map(({ id }) => id),
  cancelNotification: async (id) => removeNotification(id),
  async cancelAllNotifications() {
    previewState.displayedNotifications = [];
    previewState.scheduledNotifications = [];
  },
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
