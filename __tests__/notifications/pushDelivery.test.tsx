import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeDevice, FakeSocket, getCurrentRoute, getRequestBodies, renderApp, server } from '../support';
import { createNotification } from '../support/notifications';

const notification = createNotification();

const getAcknowledgements = () => getRequestBodies('post', '/notifications/acknowledge');

function createDeviceWithPermission(permission) {
  const device = createFakeDevice();
  device.notifications.getPermission.mockResolvedValue(permission);
  return device;
}

describe('an undelivered notification', () => {
  beforeEach(() => {
    server.onGet('/notifications/status').reply(200, { unreadCount: 1, undelivered: [notification] });
    server.onPost('/notifications/acknowledge').reply(204);
  });

  afterEach(() => act(async () => focusManager.setFocused(undefined)));

  test('is displayed by the system and acknowledged', async () => {
    const { device } = await renderApp();

    await waitFor(() => expect(getAcknowledgements()).toEqual([{ ids: ['notification-1'] }]));
    expect(device.notifications.displayNotification).toHaveBeenCalledWith({
      id: 'notification-1',
      title: notification.title,
      body: notification.body,
      data: { id: 'notification-1', appointmentId: 'appointment-1' },
    });
  });

  test('is acknowledged again, but not displayed again, after a failed acknowledgement', async () => {
    server.onPost('/notifications/acknowledge').reply(503);
    const { device } = await renderApp();
    await waitFor(() => expect(getAcknowledgements()).toHaveLength(1));

    await act(async () => FakeSocket.getLatest().acceptConnection());

    await waitFor(() => expect(getAcknowledgements()).toHaveLength(2));
    expect(device.notifications.displayNotification).toHaveBeenCalledTimes(1);
  });

  test('replaces the local reminder with its id', async () => {
    const device = createFakeDevice();
    device.scheduledNotifications.set('notification-1', {});

    await renderApp({ device });

    await waitFor(() => expect(getAcknowledgements()).toHaveLength(1));
    expect(device.scheduledNotifications.size).toBe(0);
  });

  test('opens from a snackbar when notifications are denied', async () => {
    await renderApp({ device: createDeviceWithPermission('denied') });

    await userEvent.press(await screen.findByRole('button', { name: 'Open' }));

    expect(getCurrentRoute()).toEqual({ name: 'AppointmentDetail', params: { appointmentId: 'appointment-1' } });
  });

  test('is left to the SMS fallback when it is denied and the app is in the background', async () => {
    const device = createDeviceWithPermission('denied');
    focusManager.setFocused(false);

    await renderApp({ device });

    await waitFor(() => expect(device.notifications.getPermission).toHaveBeenCalled());
    await act(async () => {});
    expect(getAcknowledgements()).toEqual([]);
  });
});

test('does not ask for the permission at launch', async () => {
  server.onGet('/reminders').reply(200, []);

  const { device } = await renderApp({ device: createDeviceWithPermission('undetermined') });

  await waitFor(() => expect(getRequestBodies('put', '/reminders/local')).toHaveLength(1));
  expect(device.notifications.requestPermission).not.toHaveBeenCalled();
});

test.each([
  [{ appointmentId: 'appointment-1' }, 'AppointmentDetail'],
  [{ programId: 'program-1' }, 'Program'],
  [{ ticketId: 'ticket-1' }, 'Ticket'],
])('a press on %j opens %s', async (params, name) => {
  const { device } = await renderApp();

  await act(async () => device.pressNotification({ id: 'notification-1', ...params }));

  expect(getCurrentRoute()).toEqual({ name, params });
});

test('the press that launched the app opens its appointment', async () => {
  const device = createFakeDevice();
  device.notifications.subscribeToPresses = (listener) => {
    void Promise.resolve({ id: 'notification-1', appointmentId: 'appointment-1' }).then(listener);
    return () => true;
  };

  await renderApp({ device });

  expect(getCurrentRoute()).toEqual({ name: 'AppointmentDetail', params: { appointmentId: 'appointment-1' } });
});
