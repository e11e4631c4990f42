import { screen, userEvent } from '@testing-library/react-native';

import { createErrorBody, createFakeDevice, getCurrentRoute, getRequestBodies, renderApp, server } from '../support';

async function submitPhone(phone) {
  await userEvent.paste(screen.getByLabelText('Mobile number'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

test.each(['0532 123 45 67', '+90 0532 123 45 67', '0090 532 123 45 67'])(
  'requests a code for pasted %s',
  async (phone) => {
    server.onPost('/auth/code').reply(204, undefined, { 'retry-after': '60' });
    await renderApp({ user: null });

    await submitPhone(phone);

    expect(await screen.findByText('Enter the code')).toBeOnTheScreen();
    expect(getRequestBodies('post', '/auth/code')).toEqual([
      { phone: '+905321234567', action: 'sign_in', locale: 'en' },
    ]);
  },
);

test.each(['0 (532) 123-45-67', '905321234567', '+90 0532 123 45 67', '0090 532 123 45 67'])(
  'masks typed %s',
  async (phone) => {
    await renderApp({ user: null });

    await userEvent.type(screen.getByLabelText('Mobile number'), phone);

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('532 123 45 67');
  },
);

test('refuses a landline number without a request', async () => {
  await renderApp({ user: null });

  await submitPhone('0232 123 45 67');

  expect(await screen.findByRole('alert')).toHaveTextContent('This is not a mobile number. It must start with 5.');
  expect(server.history.post).toEqual([]);
});

test('offers Retry and keeps the number after a timeout', async () => {
  server.onPost('/auth/code').timeout();
  await renderApp({ user: null });

  await submitPhone('5321234567');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('532 123 45 67');
});

test('states the wait of a rate limit', async () => {
  server.onPost('/auth/code').reply(429, createErrorBody('rate_limited'), { 'retry-after': '900' });
  await renderApp({ user: null });

  await submitPhone('5321234567');

  expect(await screen.findByRole('alert')).toHaveTextContent('Too many requests. Try again in 15 min.');
});

test('continues to code entry when a code was sent moments ago', async () => {
  server.onPost('/auth/code').reply(429, createErrorBody('code_resend_too_soon'), { 'retry-after': '40' });
  await renderApp({ user: null });

  await submitPhone('5321234567');

  expect(await screen.findByText('Enter the code')).toBeOnTheScreen();
});

test('disables sign-in while offline', async () => {
  await renderApp({ user: null, device: createFakeDevice({ isConnected: false }) });

  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  expect(screen.getByText('This needs an internet connection.')).toBeOnTheScreen();
});

test('opens the KVKK notice before sign-in', async () => {
  await renderApp({ user: null });

  await userEvent.press(screen.getByRole('link', { name: 'KVKK notice' }));

  expect(getCurrentRoute()).toEqual({ name: 'LegalDocument', params: { document: 'privacy_notice' } });
});

test('uses Turkish on a phone that is not set to English', async () => {
  await renderApp({ user: null, device: createFakeDevice({ languageTag: 'de-DE' }) });

  expect(screen.getByRole('button', { name: 'Kod gönder' })).toBeOnTheScreen();
});

test('shows the support contact before sign-in', async () => {
  server
    .onGet('/support-contact')
    .reply(200, { email: 'help@example.com', controllerName: 'Kıvam', controllerAddress: 'İzmir' });
  await renderApp({ user: null });

  await userEvent.press(screen.getByRole('link', { name: 'Support' }));

  expect(await screen.findByText('help@example.com')).toBeOnTheScreen();
});
