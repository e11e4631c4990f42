import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createErrorBody,
  dietitian,
  enterCode,
  getCurrentRoute,
  getRequestBodies,
  renderScreen,
  requireVerification,
  server,
} from '../support';
import { pressControl } from '../support/controls';
import { serveProfile } from '../support/profile';

async function renderProfile(changes = {}, params?) {
  serveProfile(changes);
  const result = await renderScreen('ProfileEdit', { user: dietitian, params });
  await screen.findByLabelText('Full name');
  return result;
}

const fillField = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

test.each([
  ['1.250,50', 125_050],
  ['1,250.50', 125_050],
  ['₺1.250,50', 125_050],
  ['1250 TL', 125_000],
  ['0', 0],
  ['', null],
])('saves the typed price "%s" as %s', async (text, expectedPrice) => {
  await renderProfile();
  await fillField('Online price', text);

  await pressControl('button', 'Save');

  await screen.findByText('Your profile is saved.');
  expect(getRequestBodies('put', '/profile')).toMatchObject([{ priceOnline: expectedPrice }]);
});

test.each([
  ['1.25.0', 'Enter an amount such as 1,250.50.'],
  ['100.000,01', 'The price can be ₺100,000 at most.'],
])('refuses the price "%s" without a request', async (text, expectedMessage) => {
  await renderProfile();
  await fillField('Online price', text);

  await pressControl('button', 'Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(server.history.put).toEqual([]);
});

test('shows an invalid price of a mode that was switched off', async () => {
  await renderProfile();
  await fillField('Online price', 'abc');
  await pressControl('switch', 'Online');

  await pressControl('button', 'Save');

  expect(await screen.findByText('Enter an amount such as 1,250.50.')).toBeOnTheScreen();
});

test('clears the district when the city changes', async () => {
  await renderProfile();

  await pressControl('button', 'City, İzmir');
  await pressControl('radio', 'Ankara');

  expect(await screen.findByLabelText('District: missing')).toBeOnTheScreen();
});

test('lists the cities that start with the search text first', async () => {
  await renderProfile();
  await pressControl('button', 'City, İzmir');

  await fillField('Search', 'is');

  expect(screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel)).toEqual([
    'Isparta',
    'İstanbul',
    'Bitlis',
    'Manisa',
  ]);
});

test('adds the requirements of a mode to the checklist before it is saved', async () => {
  await renderProfile();

  await pressControl('switch', 'In person');

  expect(await screen.findByLabelText('Clinic address: missing')).toBeOnTheScreen();
});

test('names a missing field instead of publishing', async () => {
  await renderProfile({ licenseNo: null });

  await pressControl('switch', 'Publish');

  expect(await screen.findByText('To publish, complete: License number')).toBeOnTheScreen();
  expect([...server.history.put, ...server.history.post]).toEqual([]);
});

test('saves edits before publishing', async () => {
  await renderProfile({ licenseNo: null });
  await fillField('License number', '777');

  await pressControl('switch', 'Publish');

  await screen.findByText('Your profile is live');
  expect(server.history.put.map((request) => request.url)).toEqual(['/profile', '/profile/published']);
});

test('publishes after the code is entered', async () => {
  requireVerification('onPut', '/profile/published');
  await renderProfile();

  await pressControl('switch', 'Publish');
  await enterCode();

  expect(await screen.findByRole('switch', { name: 'Publish', checked: true })).toBeOnTheScreen();
});

test('keeps the edits and stays unpublished when saving fails', async () => {
  server.onPut('/profile').replyOnce(500, createErrorBody('internal_error'));
  await renderProfile();
  await fillField('Bio', 'Yeni metin');

  await pressControl('switch', 'Publish');

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Yeni metin');
  expect(getRequestBodies('put', '/profile/published')).toEqual([]);
});

test('asks before leaving with unsaved edits', async () => {
  await renderProfile();
  await fillField('Bio', 'Yeni metin');

  await pressControl('button', 'Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('disables publishing while offline', async () => {
  const { device } = await renderProfile();

  act(() => device.setConnected(false));

  expect(screen.getByRole('switch', { name: 'Publish' })).toBeDisabled();
});

test('continues to the working hours during onboarding', async () => {
  server.onGet('/working-hours').reply(() => new Promise(() => undefined));
  await renderProfile({}, { isOnboarding: true });

  await pressControl('button', 'Continue');

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'WorkingHours', params: { isOnboarding: true } }));
});
