import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { getRequestBodies, renderScreen, server, setServerTime } from '../support';
import { APPOINTMENT_ID, APPOINTMENT_URL, createActionWindow, createAppointment } from '../support/appointments';
import { pressButton } from '../support/controls';

const REVIEW_URL = `${APPOINTMENT_URL}/review`;
const EDIT_DEADLINE = '2027-03-10T12:00:00+03:00';

const unrated = createAppointment({ status: 'completed', actionWindows: [createActionWindow('review')] });
const rated = createAppointment({
  status: 'completed',
  review: { stars: 4, comment: 'Çok ilgili.', editDeadline: EDIT_DEADLINE },
  actionWindows: [createActionWindow('review', { closesAt: EDIT_DEADLINE })],
});

function incrementStars() {
  const slider = screen.getByRole('adjustable', { name: 'Rating' });
  return act(async () => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }));
}

function renderDetail(appointment) {
  server.onGet(APPOINTMENT_URL).reply(200, appointment);
  server.onPut(REVIEW_URL).reply(200, rated);
  return renderScreen('AppointmentDetail', { params: { appointmentId: APPOINTMENT_ID } });
}

test('a review needs stars', async () => {
  await renderDetail(unrated);
  await pressButton('Rate');

  await pressButton('Send review');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose a rating.');
  expect(getRequestBodies('put', REVIEW_URL)).toEqual([]);
});

test('an edit starts from the saved review and stops at five stars', async () => {
  await renderDetail(rated);
  await pressButton('Edit review');
  await incrementStars();
  await incrementStars();

  await pressButton('Send review');

  await screen.findByText('Thank you, your review is saved');
  expect(getRequestBodies('put', REVIEW_URL)).toEqual([{ stars: 5, comment: 'Çok ilgili.' }]);
});

test('closing the sheet asks before it drops a typed comment', async () => {
  await renderDetail(unrated);
  await pressButton('Rate');
  await userEvent.paste(screen.getByLabelText('Comment (optional)'), 'Harika');

  await pressButton('Close');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a review is read-only after its edit deadline', async () => {
  setServerTime('2027-03-10T12:00:01+03:00');

  await renderDetail(rated);

  expect(await screen.findByText('Çok ilgili.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit review' })).not.toBeOnTheScreen();
});
