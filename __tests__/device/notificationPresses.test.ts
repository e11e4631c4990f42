import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { registerNotificationHandlers, subscribeToPresses } from '../../src/device/native/notificationPresses';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const notification = { data: { appointmentId: '7' } };
const listener = jest.fn();
let unsubscribe;

async function registerListener() {
  unsubscribe = subscribeToPresses(listener);
  await new Promise(setImmediate);
}

const emitEvent = (registerHandler, type) => registerHandler.mock.lastCall[0]({ type, detail: { notification } });

beforeEach(() => {
  notifee.getInitialNotification.mockReset().mockResolvedValue(null);
  registerNotificationHandlers();
});

afterEach(() => unsubscribe());

test.each(['onForegroundEvent', 'onBackgroundEvent'])('a press from %s reaches the listener', async (methodName) => {
  await registerListener();

  await emitEvent(notifee[methodName], EventType.PRESS);

  expect(listener.mock.calls).toEqual([[notification.data]]);
});

test('a dismissal is ignored', async () => {
  await registerListener();

  await emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('a launch press that arrives as an event and as the initial notification is reported once', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  await registerListener();
  unsubscribe();
  await registerListener();

  expect(listener.mock.calls).toEqual([[notification.data]]);
});

test('the initial notification is reported on Android only', async () => {
  notifee.getInitialNotification.mockResolvedValue({ notification });

  await registerListener();

  expect(listener.mock.calls).toEqual(Platform.select({ android: [[notification.data]], ios: [] }));
});
