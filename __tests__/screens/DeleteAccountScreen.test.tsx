import { screen, waitFor } from '@testing-library/react-native';

import { createAccountStorage } from '../../src/offline/accountStorage';
import {
  client,
  createErrorBody,
  createFakeDevice,
  dietitian,
  enterCode,
  renderScreen,
  requireVerification,
  server,
} from '../support';
import { pressButton } from '../support/controls';

/** Returns a function that lists the phone's stored keys of the account. */
async function confirmDeletion() {
  const device = createFakeDevice();
  await createAccountStorage(device.keyValueStorage, client.id).setItem('cachedList', '[]');
  await renderScreen('DeleteAccount', { device });
  await pressButton('Delete my account');
  await pressButton('Delete permanently');
  return () => [...device.storedItems.keys()].filter((key) => key.includes(client.id));
}

test.each([
  [client, 'The comments in your reviews', 'The stars you gave, without your name'],
  [dietitian, 'Your income and expense entries, and stored PDFs', /Your clients’ past appointments/],
])('the screen says what goes and what stays for $role', async (user, erasedItem, keptItem) => {
  await renderScreen('DeleteAccount', { user });

  expect(screen.getByText(erasedItem)).toBeOnTheScreen();
  expect(screen.getByText(keptItem)).toBeOnTheScreen();
});

test('the export is offered', async () => {
  server.onGet('/users/me/export').reply(200, new ArrayBuffer(2));
  const { device } = await renderScreen('DeleteAccount');

  await pressButton('Export my data');

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalledTimes(1));
});

test('a cancelled confirmation sends no request', async () => {
  await renderScreen('DeleteAccount');
  await pressButton('Delete my account');

  await pressButton('Cancel');

  expect(server.history.delete).toEqual([]);
});

test('a verified deletion erases the account from the phone', async () => {
  requireVerification('onDelete', '/users/me');
  server.onDelete('/users/me').reply(204);
  const getAccountKeys = await confirmDeletion();

  await enterCode();

  await screen.findByText('Your account is deleted.');
  expect(getAccountKeys()).toEqual([]);
});

test('a retry after a lost response erases the account from the phone', async () => {
  server.onDelete('/users/me').reply(401, createErrorBody('unauthenticated'));

  const getAccountKeys = await confirmDeletion();

  await waitFor(() => expect(getAccountKeys()).toEqual([]));
});

test('a failed deletion shows the error and erases nothing', async () => {
  server.onDelete('/users/me').reply(500, createErrorBody('internal_error'));

  const getAccountKeys = await confirmDeletion();

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(getAccountKeys()).toContain(`kivam.account.${client.id}.cachedList`);
});
