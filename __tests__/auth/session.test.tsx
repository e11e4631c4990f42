import { act, screen, userEvent } from '@testing-library/react-native';

import { api } from '../../src/api';
import { useSession } from '../../src/auth';
import { writeSession } from '../../src/auth/sessionStorage';
import { Button } from '../../src/components';
import {
  client,
  createErrorBody,
  createFakeDevice,
  getCurrentRoute,
  renderApp,
  renderScreen,
  renderWithProviders,
  server,
} from '../support';

const DRAFT_KEY = `kivam.account.${client.id}.draft`;
const CACHE_KEY = `kivam.account.${client.id}.queryCache`;

function SignOutButton() {
  return <Button label="Sign out" onPress={useSession().signOut} />;
}

async function signOutWithDraft() {
  const { device } = await renderWithProviders(<SignOutButton />);
  device.storedItems.set(DRAFT_KEY, 'text');
  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  return device;
}

async function requestWithRejectedToken(token?: string) {
  server.onGet('/users/me').reply(401, createErrorBody('unauthenticated'));
  await act(() => api.get('/users/me', { token }).catch(() => undefined));
}

test('opens Welcome after a reinstall that left a token in the Keychain', async () => {
  const device = createFakeDevice();
  await device.tokenStorage.writeToken('old-token');

  await renderApp({ user: null, device });

  expect(getCurrentRoute().name).toBe('Welcome');
  expect(await device.tokenStorage.readToken()).toBeNull();
});

test('opens Welcome when the Keychain cannot be read', async () => {
  const device = createFakeDevice();
  device.tokenStorage.readToken.mockRejectedValue(new Error('keystore is locked'));

  await renderApp({ user: null, device });

  expect(getCurrentRoute().name).toBe('Welcome');
});

test('restores a stored session without a network', async () => {
  const device = createFakeDevice({ isConnected: false });
  await writeSession(device, { token: 'stored-token', user: client });

  await renderApp({ user: null, device });

  expect(screen.getByRole('tab', { name: 'Search', selected: true })).toBeOnTheScreen();
});

test('sign-out revokes the session on the server', async () => {
  await signOutWithDraft();

  expect(server.history.post).toMatchObject([
    { url: '/auth/sign-out', headers: { Authorization: 'Bearer session-token' } },
  ]);
});

test("sign-out erases the account's data from the phone even when the request fails", async () => {
  server.onPost('/auth/sign-out').networkError();

  const device = await signOutWithDraft();

  expect([...device.storedItems.keys()].filter((key) => !key.includes('anonymous'))).toEqual([]);
  expect(await device.tokenStorage.readToken()).toBeNull();
  expect(device.notifications.cancelAllNotifications).toHaveBeenCalled();
  expect(device.files.deleteSavedFiles).toHaveBeenCalled();
});

test('an expired session returns to Welcome with the reason', async () => {
  await renderScreen('Account');

  await requestWithRejectedToken();

  expect(await screen.findByText('Your session has ended. Please sign in again.')).toBeOnTheScreen();
});

test("an expired session keeps the account's drafts", async () => {
  const { device } = await renderScreen('Account');
  device.storedItems.set(DRAFT_KEY, 'text');

  await requestWithRejectedToken();

  expect(device.storedItems.get(DRAFT_KEY)).toBe('text');
});

test("an expired session erases the account's query cache", async () => {
  const { device } = await renderScreen('Account');
  device.storedItems.set(CACHE_KEY, 'rows');

  await requestWithRejectedToken();

  expect(device.storedItems.get(CACHE_KEY)).toBeUndefined();
});

test('a 401 for an earlier token leaves the current session open', async () => {
  await renderScreen('Account');

  await requestWithRejectedToken('earlier-token');

  expect(getCurrentRoute().name).toBe('Account');
});
