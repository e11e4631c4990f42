import { act, waitFor } from '@testing-library/react-native';

import { LanguageSync } from '../../src/i18n/LanguageSync';
import { client, createFakeDevice, getRequestBodies, renderWithProviders, server } from '../support';

const getAccountUpdates = () => getRequestBodies('patch', '/users/me');

beforeEach(() => server.onPatch('/users/me').reply(200, { ...client, locale: 'tr' }));

test("stores the app's language when the account has another one", async () => {
  await renderWithProviders(<LanguageSync />, { device: createFakeDevice({ languageTag: 'tr-TR' }) });

  await waitFor(() => expect(getAccountUpdates()).toEqual([{ locale: 'tr' }]));
});

test("sends nothing when the account has the app's language", async () => {
  await renderWithProviders(<LanguageSync />);

  expect(getAccountUpdates()).toEqual([]);
});

test('stores a language that was selected offline once the connection returns', async () => {
  const device = createFakeDevice({ languageTag: 'tr-TR', isConnected: false });
  await renderWithProviders(<LanguageSync />, { device });
  expect(getAccountUpdates()).toEqual([]);

  await act(async () => device.setConnected(true));

  await waitFor(() => expect(getAccountUpdates()).toEqual([{ locale: 'tr' }]));
});
