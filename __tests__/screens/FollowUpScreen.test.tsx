import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createErrorBody, dietitian, getCurrentRoute, getRequestBodies, renderScreen, server } from '../support';
import { createConfirmedSession, createWednesdaySlots, RECORD_ID } from '../support/appointments';

const BOOKING_URL = `/records/${RECORD_ID}/appointments`;

function renderFollowUp(modes = ['online', 'in_person']) {
  const profile = { id: dietitian.id, modes, priceOnline: 60_000, priceInPerson: 80_000 };
  server.onGet(`/records/${RECORD_ID}`).reply(200, { id: RECORD_ID, client: createConfirmedSession().client });
  server.onGet(`/dietitians/${dietitian.id}`).reply(200, profile);
  server.onGet(`/dietitians/${dietitian.id}/slots`).reply(200, createWednesdaySlots(['14:00']));
  return renderScreen('FollowUp', { user: dietitian, params: { recordId: RECORD_ID, mode: 'in_person' } });
}

async function bookSlot() {
  await userEvent.press(await screen.findByRole('radio', { name: '14:00' }));
  await userEvent.press(screen.getByRole('button', { name: 'Book follow-up' }));
}

const echoAppointment = ({ data }) => [201, createConfirmedSession({ id: JSON.parse(data).id })];

test('a follow-up is booked in the given mode and opened', async () => {
  server.onPost(BOOKING_URL).reply(echoAppointment);
  await renderFollowUp();

  await bookSlot();

  await screen.findByText('Follow-up booked');
  const [body] = getRequestBodies('post', BOOKING_URL);
  expect(body).toEqual({ id: expect.any(String), start: '2027-03-03T14:00:00+03:00', mode: 'in_person' });
  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'AppointmentDetail', params: { appointmentId: body.id } }),
  );
});

test('a retry reuses the id', async () => {
  server.onPost(BOOKING_URL).replyOnce(500, createErrorBody('internal_error'));
  server.onPost(BOOKING_URL).reply(echoAppointment);
  await renderFollowUp();
  await bookSlot();
  await screen.findByRole('alert');

  await userEvent.press(screen.getByRole('button', { name: 'Book follow-up' }));

  await screen.findByText('Follow-up booked');
  const [firstBody, secondBody] = getRequestBodies('post', BOOKING_URL);
  expect(secondBody).toEqual(firstBody);
});

test('an earlier attempt that was booked with other values is opened', async () => {
  server.onPost(BOOKING_URL).reply(409, createErrorBody('id_conflict'));
  await renderFollowUp();

  await bookSlot();

  await screen.findByText(/Your first choice had already been booked/);
  await waitFor(() => expect(getCurrentRoute().name).toBe('AppointmentDetail'));
});

test('a profile without a mode leads to its editor', async () => {
  await renderFollowUp([]);

  await userEvent.press(await screen.findByRole('button', { name: 'Edit profile' }));

  expect(getCurrentRoute().name).toBe('ProfileEdit');
});
