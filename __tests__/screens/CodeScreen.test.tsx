import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  client,
  createErrorBody,
  enterCode,
  getCurrentRoute,
  getRequestBodies,
  renderScreen,
  server,
  setServerTime,
  TEST_NOW,
} from '../support';

function renderCodeScreen(resendWaitMs = 0) {
  return renderScreen('Code', {
    user: null,
    params: { phone: client.phone, resendAt: Date.parse(TEST_NOW) + resendWaitMs },
  });
}

test('signs a known number in', async () => {
  server.onPost('/auth/verify').reply(200, { token: 'new-token', user: client });
  const { device } = await renderCodeScreen();

  await enterCode();

  expect(await screen.findByRole('tab', { name: 'Search', selected: true })).toBeOnTheScreen();
  expect(await device.tokenStorage.readToken()).toBe('new-token');
});

test('leads a new number to sign-up without storing its token', async () => {
  server.onPost('/auth/verify').reply(200, { token: 'sign-up-token', user: null });
  const { device } = await renderCodeScreen();

  await enterCode();

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'SignUp', params: { signUpToken: 'sign-up-token' } }));
  expect(await device.tokenStorage.readToken()).toBeNull();
});

test('accepts a code pasted with spaces', async () => {
  await renderCodeScreen();

  await enterCode(' 123 456');

  expect(await screen.findByDisplayValue('123456')).toBeOnTheScreen();
});

test('clears a wrong code and shows the attempts left', async () => {
  server.onPost('/auth/verify').reply(422, createErrorBody('code_incorrect', { attemptsLeft: 1 }));
  await renderCodeScreen();

  await enterCode();

  expect(await screen.findByRole('alert')).toHaveTextContent('Wrong code. 1 attempt left.');
  expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('');
});

test.each([
  ['the last attempt', 422, createErrorBody('code_incorrect', { attemptsLeft: 0 })],
  ['a locked code', 429, createErrorBody('code_attempts_exceeded')],
  ['an expired code', 422, createErrorBody('code_expired')],
])('blocks entry and asks for a new code after %s', async (_, status, body) => {
  server.onPost('/auth/verify').reply(status, body);
  await renderCodeScreen();

  await enterCode();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Request a new code/);
  expect(screen.getByLabelText('Verification code')).toBeDisabled();
});

test('allows entry again after a new code is sent', async () => {
  server.onPost('/auth/verify').reply(429, createErrorBody('code_attempts_exceeded'));
  server.onPost('/auth/code').reply(204, undefined, { 'retry-after': '60' });
  await renderCodeScreen();
  await enterCode();
  await screen.findByRole('alert');

  await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  await waitFor(() => expect(screen.getByLabelText('Verification code')).toBeEnabled());
  expect(screen.queryByRole('alert')).toBeNull();
});

test('sends the same code on Retry after a timeout', async () => {
  server.onPost('/auth/verify').timeout();
  await renderCodeScreen();
  await enterCode('654321');

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(getRequestBodies('post', '/auth/verify').map(({ code }) => code)).toEqual(['654321', '654321']);
});

test('disables resending during the wait', async () => {
  await renderCodeScreen(60_000);

  expect(screen.getByRole('button', { name: /^Send a new code \(\d:\d\d\)$/ })).toBeDisabled();
});

test('enables resending when the wait ends', async () => {
  await renderCodeScreen(60_000);

  act(() => setServerTime('2027-03-01T07:01:01+03:00'));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
