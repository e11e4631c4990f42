import { act, screen } from '@testing-library/react-native';

import {
  createErrorBody,
  createPage,
  dietitian,
  getRequestBodies,
  renderScreen,
  server,
  setServerTime,
} from '../support';
import { APPOINTMENT_URL, createConfirmedSession, createRequest } from '../support/appointments';
import { pressButton } from '../support/controls';

/** The list holds one request at first, and none on a refetch. */
async function renderRequests() {
  server.onGet('/appointments').replyOnce(200, createPage([createRequest()]));
  server.onGet('/appointments').reply(200, createPage([]));
  await renderScreen('Requests', { user: dietitian });
  await screen.findByText('10:00', { exact: false });
}

test('a request shows its time left', async () => {
  setServerTime('2027-03-02T04:45:00+03:00');

  await renderRequests();

  expect(screen.getByText('2 h 15 min left to answer')).toBeOnTheScreen();
});

test('one tap confirms a request and removes it', async () => {
  server.onPost(`${APPOINTMENT_URL}/confirm`).reply(200, createConfirmedSession());
  await renderRequests();

  await pressButton('Confirm');

  expect(await screen.findByText('Appointment confirmed')).toBeOnTheScreen();
  expect(await screen.findByText('No pending requests')).toBeOnTheScreen();
});

test('a confirmation names the start that is on screen', async () => {
  server.onPost(`${APPOINTMENT_URL}/confirm`).reply(200, createConfirmedSession());
  await renderRequests();

  await pressButton('Confirm');

  await screen.findByText('Appointment confirmed');
  expect(getRequestBodies('post', `${APPOINTMENT_URL}/confirm`)).toEqual([{ start: createRequest().start }]);
});

test.each([
  ['Decline request', 1],
  ['Cancel', 0],
])('answering the decline prompt with "%s" sends %i requests', async (answer, expectedCount) => {
  server.onPost(`${APPOINTMENT_URL}/decline`).reply(200, createRequest({ status: 'declined' }));
  await renderRequests();
  await pressButton('Decline');

  await pressButton(answer);

  expect(getRequestBodies('post', `${APPOINTMENT_URL}/decline`)).toHaveLength(expectedCount);
});

test('a request that has changed explains the refusal and refreshes the list', async () => {
  server.onPost(`${APPOINTMENT_URL}/confirm`).reply(409, createErrorBody('invalid_transition'));
  await renderRequests();

  await pressButton('Confirm');

  expect(await screen.findByText(/The appointment has changed/)).toBeOnTheScreen();
  expect(await screen.findByText('No pending requests')).toBeOnTheScreen();
});

test('Confirm disappears at the response deadline', async () => {
  await renderRequests();

  act(() => setServerTime('2027-03-02T07:00:01+03:00'));

  expect(screen.queryByRole('button', { name: 'Confirm' })).not.toBeOnTheScreen();
  expect(screen.getByText('The time to answer has run out')).toBeOnTheScreen();
});
