import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { useSession } from '../../src/auth';
import { Button } from '../../src/components';
import { LiveUpdates } from '../../src/realtime/LiveUpdates';
import { createFakeDevice, FakeSocket, getRequestBodies, renderWithProviders, server } from '../support';

const HOUR_MS = 3_600_000;
const content = { appointmentId: 'appointment-1', title: 'Appointment reminder', body: 'Tap to see the status.' };
const reminders = [
  { ...content, id: 'h24', sendAt: '2027-03-01T10:00:00+03:00' },
  { ...content, id: 'h1', sendAt: '2027-03-02T09:00:00+03:00' },
];

function SignedInApp() {
  const { session, signOut } = useSession();
  return (
    session && (
      <>
        <LiveUpdates />
        <Button label="Sign out" onPress={signOut} />
      </>
    )
  );
}

async function waitForReport(reportCount) {
  await waitFor(() => expect(getRequestBodies('put', '/reminders/local')).toHaveLength(reportCount));
  return getRequestBodies('put', '/reminders/local')[reportCount - 1].ids;
}

let device;

beforeEach(() => {
  device = createFakeDevice();
  server.onGet('/reminders').reply(200, reminders);
  server.onPut('/reminders/local').reply(204);
});

test('schedules and reports the upcoming reminders', async () => {
  await renderWithProviders(<SignedInApp />, { device });

  expect(await waitForReport(1)).toEqual(['h24', 'h1']);
  expect(device.scheduledNotifications.get('h1')).toEqual({
    id: 'h1',
    title: content.title,
    body: content.body,
    data: { id: 'h1', appointmentId: 'appointment-1' },
    triggerAt: expect.any(Date),
  });
});

test('corrects the trigger for a phone clock that differs from the server', async () => {
  await renderWithProviders(<SignedInApp />, { device });
  await waitForReport(1);

  expect((device.scheduledNotifications.get('h24').triggerAt - Date.now()) / HOUR_MS).toBeCloseTo(3, 1);
});

test('removes the reminders of a cancelled appointment on the next sync', async () => {
  await renderWithProviders(<SignedInApp />, { device });
  await waitForReport(1);
  server.onGet('/reminders').reply(200, []);

  await act(async () => FakeSocket.getLatest().receiveMessage({ type: 'resource_changed', resource: 'appointment' }));

  expect(await waitForReport(2)).toEqual([]);
  expect(device.scheduledNotifications.size).toBe(0);
});

test('reports none without the permission, so that they go by SMS', async () => {
  device.notifications.getPermission.mockResolvedValue('denied');

  await renderWithProviders(<SignedInApp />, { device });

  expect(await waitForReport(1)).toEqual([]);
});

test('does not report a reminder that the phone refused', async () => {
  device.notifications.scheduleNotification.mockRejectedValueOnce(new Error('timestamp must be in the future'));

  await renderWithProviders(<SignedInApp />, { device });

  expect(await waitForReport(1)).toEqual(['h1']);
});

test('stops scheduling when the user signs out during a sync', async () => {
  let finishScheduling;
  device.notifications.scheduleNotification.mockReturnValueOnce(new Promise((resolve) => (finishScheduling = resolve)));
  await renderWithProviders(<SignedInApp />, { device });
  await waitFor(() => expect(device.notifications.scheduleNotification).toHaveBeenCalled());

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await act(async () => finishScheduling());

  expect(device.scheduledNotifications.size).toBe(0);
});
