import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  client,
  createErrorBody,
  createFakeDevice,
  createPage,
  dietitian,
  getCurrentRoute,
  getRequestBodies,
  renderScreen,
  server,
} from '../support';
import { createNotification } from '../support/notifications';

function setInbox(notifications) {
  const unreadCount = notifications.filter(({ isRead }) => !isRead).length;
  server.onGet('/notifications').reply(200, createPage(notifications));
  server.onGet('/notifications/status').reply(200, { unreadCount, undelivered: [] });
}

async function renderWithPermission(permission) {
  const device = createFakeDevice();
  device.notifications.getPermission.mockResolvedValue(permission);
  setInbox([]);
  return renderScreen('Inbox', { device });
}

beforeEach(() => {
  jest.useFakeTimers();
  server.onPost('/notifications/read').reply(204);
});

afterEach(() => jest.useRealTimers());

test('has one heading for each day', async () => {
  setInbox([
    createNotification(),
    createNotification({ id: '2', createdAt: '2027-02-28T21:30:00Z' }),
    createNotification({ id: '3', createdAt: '2027-02-28T20:30:00Z' }),
  ]);

  await renderScreen('Inbox');

  const headings = await screen.findAllByRole('heading', { name: /Today|Yesterday/ });
  expect(headings).toEqual([screen.getByText(/^Today/), screen.getByText(/^Yesterday/)]);
});

test('a press marks the notification as read and opens its appointment', async () => {
  setInbox([createNotification()]);
  await renderScreen('Inbox');

  await userEvent.press(await screen.findByRole('button', { name: /^Unread, Appointment confirmed/ }));

  expect(getCurrentRoute()).toEqual({ name: 'AppointmentDetail', params: { appointmentId: 'appointment-1' } });
  expect(getRequestBodies('post', '/notifications/read')).toEqual([{ id: 'notification-1' }]);
});

test('marks all as read', async () => {
  setInbox([createNotification()]);
  await renderScreen('Inbox');
  const button = await screen.findByRole('button', { name: 'Mark all as read' });
  setInbox([createNotification({ isRead: true })]);

  await userEvent.press(button);

  expect(await screen.findByRole('button', { name: /^Appointment confirmed/ })).toBeOnTheScreen();
  expect(getRequestBodies('post', '/notifications/read')).toEqual([{}]);
});

test.each([
  ['Find a dietitian', 'Search', client],
  ['Open calendar', 'Calendar', dietitian],
])('the empty state offers "%s"', async (label, expectedTab, user) => {
  setInbox([]);
  await renderScreen('Inbox', { user });

  await userEvent.press(await screen.findByRole('button', { name: label }));

  expect(getCurrentRoute().name).toBe(expectedTab);
});

test('retries after a failed load', async () => {
  server.onGet('/notifications').reply(500, createErrorBody('internal_error'));
  await renderScreen('Inbox');
  const button = await screen.findByRole('button', { name: 'Retry' });
  setInbox([createNotification()]);

  await userEvent.press(button);

  expect(await screen.findByText('Appointment confirmed')).toBeOnTheScreen();
});

test('hides the permission card once the prompt is granted', async () => {
  const { device } = await renderWithPermission('undetermined');
  device.notifications.requestPermission.mockImplementation(async () => {
    device.notifications.getPermission.mockResolvedValue('granted');
    return 'granted';
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));

  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
});

test('opens Settings when notifications are denied', async () => {
  const { device } = await renderWithPermission('denied');

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(device.permissions.openSettings).toHaveBeenCalledTimes(1);
});
