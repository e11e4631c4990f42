import notifee, { AlarmType, AuthorizationStatus, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { keyValueStorage } from '../../src/device/native/keyValueStorage';
import { notifications } from '../../src/device/native/notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));

const notification = { id: 'h1', title: 'Title', body: 'Body', data: { appointmentId: '7' } };

afterEach(async () => {
  const keys = await keyValueStorage.getAllKeys();
  await Promise.all(keys.map((key) => keyValueStorage.removeItem(key)));
});

test.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
  ['DENIED', Platform.select({ ios: 'denied', android: 'undetermined' })],
])('status %s before any request is reported as %s', async (statusName, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus[statusName] });

  expect(await notifications.getPermission()).toBe(expected);
});

test('a refused request is reported as denied', async () => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });

  expect(await notifications.requestPermission()).toBe('denied');
});

test('a displayed notification uses the created channel and opens the app when pressed', async () => {
  await notifications.displayNotification(notification);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    ...notification,
    android: { channelId: notifee.createChannel.mock.lastCall[0].id, pressAction: { id: 'default' } },
  });
});

test('a scheduled notification uses an inexact alarm', async () => {
  const triggerAt = new Date('2027-03-01T09:00:00+03:00');

  await notifications.scheduleNotification(notification, triggerAt);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(expect.objectContaining(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: triggerAt.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});
