import { act, screen, userEvent } from '@testing-library/react-native';

import { createPage, getCurrentRoute, renderScreen, server, setServerTime } from '../support';
import { APPOINTMENT_ID, APPOINTMENT_URL, createActionWindow, createAppointment } from '../support/appointments';
import { pressButton } from '../support/controls';

const completedAppointment = createAppointment({
  id: 'completed',
  start: '2027-02-10T09:00:00+03:00',
  status: 'completed',
  actionWindows: [createActionWindow('review')],
});

function serveLists({ upcoming = [], past = [] }) {
  server.onGet('/appointments').reply(({ params }) => [200, createPage(params.period === 'past' ? past : upcoming)]);
}

function renderLists(lists) {
  serveLists(lists);
  return renderScreen('Appointments');
}

test('a new client is led to Search', async () => {
  await renderLists({});
  await screen.findByText('No appointments yet');

  await userEvent.press(screen.getByRole('button', { name: 'Find a dietitian' }));

  expect(getCurrentRoute().name).toBe('Search');
});

test('a client with only past appointments is told that none is upcoming', async () => {
  await renderLists({ past: [completedAppointment] });

  expect(await screen.findByText('No upcoming appointments')).toBeOnTheScreen();
});

test('with nothing upcoming, the last session opens from Upcoming', async () => {
  await renderLists({ past: [completedAppointment] });

  await pressButton(/Completed$/);

  expect(getCurrentRoute()).toEqual({ name: 'AppointmentDetail', params: { appointmentId: 'completed' } });
});

test('an upcoming appointment opens its detail', async () => {
  await renderLists({ upcoming: [createAppointment()] });

  const name = 'Dyt. Elif Aydın, Wednesday 3 March, 10:00, In person, Confirmed';
  await userEvent.press(await screen.findByRole('button', { name }));

  expect(getCurrentRoute()).toEqual({ name: 'AppointmentDetail', params: { appointmentId: APPOINTMENT_ID } });
});

test('a listed appointment opens offline', async () => {
  const { device } = await renderLists({ upcoming: [createAppointment()] });
  const card = await screen.findByRole('button', { name: /Elif Aydın/ });
  act(() => device.setConnected(false));

  await userEvent.press(card);

  expect(await screen.findByText('Gazi Bul. No: 12, Karşıyaka, İzmir')).toBeOnTheScreen();
});

test('a detail that was opened before a confirmation shows the confirmed copy offline', async () => {
  const request = createAppointment({ status: 'pending', clinicAddress: null });
  server.onGet(APPOINTMENT_URL).reply(200, request);
  const { device } = await renderLists({ upcoming: [request] });
  await pressButton(/Pending$/);
  await screen.findByText(/clinic address appears/);
  serveLists({ upcoming: [createAppointment()] });
  await pressButton('Back');
  await screen.findByRole('button', { name: /Confirmed$/ });
  act(() => device.setConnected(false));

  await pressButton(/Confirmed$/);

  expect(await screen.findByText('Gazi Bul. No: 12, Karşıyaka, İzmir')).toBeOnTheScreen();
});

test('a call that starts at midnight can be joined from the list the evening before', async () => {
  setServerTime('2027-03-02T23:55:00+03:00');
  const call = createAppointment({
    mode: 'online',
    start: '2027-03-03T00:00:00+03:00',
    joinOpensAt: '2027-03-02T23:50:00+03:00',
    joinClosesAt: '2027-03-03T01:30:00+03:00',
    isRoomReady: true,
  });

  await renderLists({ upcoming: [call] });

  expect(await screen.findByRole('button', { name: 'Join call' })).toBeEnabled();
});

test('Past marks a completed appointment without a review', async () => {
  await renderLists({ past: [completedAppointment] });

  await userEvent.press(screen.getByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('Not rated yet')).toBeOnTheScreen();
});

test('a deleted dietitian is shown as "Deleted user"', async () => {
  const dietitian = { id: 'deleted', fullName: '', photoUrl: null, isDeleted: true };
  await renderLists({ past: [{ ...completedAppointment, dietitian }] });

  await userEvent.press(screen.getByRole('tab', { name: 'Past' }));

  expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
});
