import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { colors } from '../../theme';
import type { LocalNotification, NotificationPermission, Notifications } from '../types';
import { keyValueStorage } from './keyValueStorage';
import { subscribeToPresses } from './notificationPresses';

const CHANNEL = { id: 'default', name: 'Kıvam', importance: AndroidImportance.HIGH };
const PERMISSION_REQUESTED_KEY = 'kivam.notificationPermissionRequested';

async function buildNotification(notification: LocalNotification): Promise<Notification> {
  await notifee.createChannel(CHANNEL);
  return {
    ...notification,
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: colors.primary,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

async function resolvePermission(status: AuthorizationStatus): Promise<NotificationPermission> {
  if (status === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (status !== AuthorizationStatus.DENIED) {
    return 'granted';
  }
  // Android reports DENIED before the first request too.
  const isUnrequested = Platform.OS === 'android' && !(await keyValueStorage.getItem(PERMISSION_REQUESTED_KEY));
  return isUnrequested ? 'undetermined' : 'denied';
}

export const notifications: Notifications = {
  async getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return resolvePermission(authorizationStatus);
  },
  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    await keyValueStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return resolvePermission(authorizationStatus);
  },
  async displayNotification(notification) {
    await notifee.displayNotification(await buildNotification(notification));
  },
  async scheduleNotification(notification, triggerAt) {
    await notifee.createTriggerNotification(await buildNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerAt.getTime(),
      // Android 14 denies exact alarms by default. This inexact type still fires in Doze mode.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  },
  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelNotification: (id) => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  subscribeToPresses,
};
