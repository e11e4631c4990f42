import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  client,
  createErrorBody,
  dietitian,
  getCurrentRoute,
  getRequestBodies,
  renderScreen,
  server,
} from '../support';
import { pressButton } from '../support/controls';

async function submitForm(roleName = 'I am a client') {
  await userEvent.press(screen.getByRole('radio', { name: roleName }));
  await userEvent.paste(screen.getByLabelText('Full name'), ' Deniz Yılmaz ');
  await userEvent.press(screen.getByRole('checkbox', { name: 'I accept the terms of use' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'I have read the KVKK notice' }));
  await pressButton('Create account');
}

beforeEach(() => renderScreen('SignUp', { user: null, params: { signUpToken: 'sign-up-token' } }));

test('creates a client with the sign-up token and opens Search', async () => {
  server.onPost('/users').reply(201, { token: 'session-token', user: client });

  await submitForm();

  expect(await screen.findByRole('tab', { name: 'Search', selected: true })).toBeOnTheScreen();
  expect(server.history.post[0].headers.Authorization).toBe('Bearer sign-up-token');
  expect(getRequestBodies('post', '/users')).toEqual([
    { role: 'client', fullName: 'Deniz Yılmaz', termsAccepted: true, noticeAcknowledged: true, locale: 'en' },
  ]);
});

test('leads a new dietitian to profile setup', async () => {
  server.onPost('/users').reply(201, { token: 'session-token', user: dietitian });

  await submitForm('I am a dietitian');

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'ProfileEdit', params: { isOnboarding: true } }));
});

test('names each missing field without a request', async () => {
  await pressButton('Create account');

  expect((await screen.findAllByRole('alert')).map((alert) => alert.props.children)).toEqual([
    'Choose the one that fits you.',
    'Enter your full name.',
    'Accept the terms of use to continue.',
    'Confirm that you have read the notice to continue.',
  ]);
  expect(server.history.post).toEqual([]);
});

test('shows the medical disclaimer', () => {
  expect(screen.getByText(/does not give medical advice/)).toBeOnTheScreen();
});

test('shows a field error from the server', async () => {
  server
    .onPost('/users')
    .reply(422, createErrorBody('validation_failed', { fields: { fullName: 'contains a control character' } }));

  await submitForm();

  expect(await screen.findByRole('alert')).toHaveTextContent('This value was not accepted. Please check it.');
});

test('keeps the input after a failed request', async () => {
  server.onPost('/users').reply(500, createErrorBody('internal_error'));

  await submitForm();

  expect(await screen.findByRole('alert')).toHaveTextContent(/went wrong on our side/);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue(' Deniz Yılmaz ');
});

test('sends one request for a double press', async () => {
  server.onPost('/users').reply(() => new Promise(() => {}));
  await submitForm();

  await pressButton('Create account');

  expect(server.history.post).toHaveLength(1);
});

test('returns to Welcome when the sign-up token has expired', async () => {
  server.onPost('/users').reply(401, createErrorBody('unauthenticated'));

  await submitForm();

  expect(await screen.findByText(/verification has expired/)).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Welcome');
});

test.each([
  ['Discard', 'Welcome'],
  ['Keep editing', 'SignUp'],
])('going back with edits and choosing %s shows %s', async (answer, expectedRouteName) => {
  await userEvent.paste(screen.getByLabelText('Full name'), 'Deniz');
  await pressButton('Back');

  await pressButton(answer);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});
