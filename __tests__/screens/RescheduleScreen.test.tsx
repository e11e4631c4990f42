import { screen, userEvent } from '@testing-library/react-native';

import { createErrorBody, dietitian, getCurrentRoute, getRequestBodies, renderScreen, server } from '../support';
import { APPOINTMENT_ID, APPOINTMENT_URL, createAppointment, createWednesdaySlots } from '../support/appointments';
import { createSlots } from '../support/dietitians';

const RESCHEDULE_URL = `${APPOINTMENT_URL}/reschedule`;
const SLOTS_URL = `/dietitians/${dietitian.id}/slots`;

async function selectSlot(time) {
  server.onGet(APPOINTMENT_URL).reply(200, createAppointment());
  server.onGet(SLOTS_URL).reply(200, createWednesdaySlots(['10:00', '14:00']));
  await renderScreen('Reschedule', { params: { appointmentId: APPOINTMENT_ID } });
  await userEvent.press(await screen.findByRole('radio', { name: time }));
}

const submitSlot = () => userEvent.press(screen.getByRole('button', { name: 'Request new time' }));

test('the strip opens on the day of the appointment', async () => {
  server.onGet(APPOINTMENT_URL).reply(200, createAppointment());
  server.onGet(SLOTS_URL).reply(200, createSlots({ '2027-03-01': ['15:00'], '2027-03-03': ['10:00'] }));

  await renderScreen('Reschedule', { params: { appointmentId: APPOINTMENT_ID } });

  expect(await screen.findByRole('radio', { name: '10:00' })).toBeOnTheScreen();
});

test('the chosen time is requested and the screen closes', async () => {
  server.onPost(RESCHEDULE_URL).reply(200, createAppointment({ status: 'pending' }));
  await selectSlot('14:00');

  await submitSlot();

  await screen.findByText('Your request for the new time was sent');
  expect(getRequestBodies('post', RESCHEDULE_URL)).toEqual([{ start: '2027-03-03T14:00:00+03:00' }]);
  expect(getCurrentRoute().name).toBe('Account');
});

test('the cancellation deadline of the new time is stated', async () => {
  await selectSlot('14:00');

  expect(screen.getByText(/Wed 02:00/)).toBeOnTheScreen();
});

test('the current time cannot be requested', async () => {
  await selectSlot('10:00');

  expect(screen.getByRole('button', { name: 'This is your current time' })).toBeDisabled();
});

test('a lost slot is explained, deselected and removed', async () => {
  server.onPost(RESCHEDULE_URL).reply(409, createErrorBody('slot_taken'));
  await selectSlot('14:00');
  server.onGet(SLOTS_URL).reply(200, createWednesdaySlots(['10:00', '15:00']));

  await submitSlot();

  await screen.findByRole('radio', { name: '15:00' });
  expect(await screen.findByRole('alert')).toHaveTextContent(/Slot taken/);
  expect(screen.getByRole('button', { name: 'Request new time' })).toBeDisabled();
});
