import { act, screen, userEvent } from '@testing-library/react-native';

import { createPage, getCurrentRoute, renderScreen, server } from '../support';
import { APPOINTMENT_ID, createActionWindow, createAppointment } from '../support/appointments';

const completedAppointment = createAppointment({
  id: 'completed',
  start: '2027-02-10T09:00:00+03:00',
  status: 'completed',
  actionWindows: [createActionWindow('review')],
});

function renderLists({ upcoming = [], past = [] }) {
  server.onGet('/appointments').reply(({ params }) => [200, createPage(params.period === 'past' ? past : upcoming)]);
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

test('an upcoming appointment opens its detail', async () => {
  await renderLists({ upcoming: [createAppointment()] });

  const name = 'Dt. Elif Aydın, Wednesday 3 March, 10:00, In person, Confirmed';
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
