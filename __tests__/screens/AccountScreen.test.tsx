import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { errors } from '../../src/i18n/en/errors';
import { createAccountStorage } from '../../src/offline/accountStorage';
import { createNoteDraft } from '../../src/offline/noteDraft';
import { createNoteDraftStore } from '../../src/offline/noteDraftStore';
import { createFakeDevice, dietitian, getCurrentRoute, renderScreen, server } from '../support';
import { serveProfile } from '../support/profile';

const pressLastButton = async (name: string | RegExp) =>
  userEvent.press((await screen.findAllByRole('button', { name })).at(-1));

test.each([
  [/Edit name and photo/, 'EditAccount'],
  [/Notifications/, 'Inbox'],
  [/Change number/, 'ChangePhone'],
  [/Support & Legal/, 'Support'],
  [/Delete account/, 'DeleteAccount'],
  [/My profile/, 'ProfileEdit'],
  [/Working hours/, 'WorkingHours'],
])('%s opens %s', async (name, expectedRoute) => {
  serveProfile();
  await renderScreen('Account', { user: dietitian });

  await pressLastButton(name);

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test('a client has no practice rows', async () => {
  await renderScreen('Account');

  expect(screen.queryByRole('heading', { name: 'My practice' })).toBeNull();
});

test('a dietitian sees that the profile is not published', async () => {
  serveProfile({ published: false });

  await renderScreen('Account', { user: dietitian });

  expect(await screen.findByText('Not published')).toBeVisible();
});

test('the export is shared as a JSON file', async () => {
  server.onGet('/users/me/export').reply(200, new Uint8Array([123, 125]).buffer);
  const { device } = await renderScreen('Account');

  await pressLastButton(/Export my data/);

  await waitFor(() =>
    expect(device.files.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'kivam-my-data-2027-03-01.json', type: 'application/json' }),
    ),
  );
});

test('a failed export shows the error and shares nothing', async () => {
  server.onGet('/users/me/export').timeout();
  const { device } = await renderScreen('Account');

  await pressLastButton(/Export my data/);

  expect(await screen.findByText(errors.timeout)).toBeOnTheScreen();
  expect(device.files.shareFile).not.toHaveBeenCalled();
});

test('the export is disabled offline', async () => {
  const { device } = await renderScreen('Account');

  await act(async () => device.setConnected(false));

  expect(screen.getByRole('button', { name: /Export my data/ })).toBeDisabled();
});

test('a confirmed sign-out opens Welcome', async () => {
  await renderScreen('Account');
  await pressLastButton(/Sign out/);

  await pressLastButton('Sign out');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

test('a cancelled sign-out keeps the session', async () => {
  const { device } = await renderScreen('Account');
  await pressLastButton(/Sign out/);

  await pressLastButton('Cancel');

  expect(device.storedItems.has('kivam.user')).toBe(true);
});

test('sign-out warns about unsent note drafts', async () => {
  const device = createFakeDevice();
  const store = createNoteDraftStore(createAccountStorage(device.keyValueStorage, dietitian.id));
  await store.saveDraft({ ...createNoteDraft('record-id'), body: 'Skips breakfast' });
  await renderScreen('Account', { user: dietitian, device });

  await pressLastButton(/Sign out/);

  expect(screen.getByText('1 note draft exists only on this phone. Signing out deletes it.')).toBeOnTheScreen();
});
