import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { client, createErrorBody, getCurrentRoute, getRequestBodies, renderScreen, server } from '../support';
import { pressButton } from '../support/controls';
import { deferReply, leaveAndDiscard } from '../support/deferredReply';

async function saveName(fullName: string) {
  await renderScreen('EditAccount');
  fireEvent.changeText(screen.getByLabelText('Full name'), fullName);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('a saved name shows on Account', async () => {
  server.onPatch('/users/me', { fullName: 'Deniz Kaya' }).reply(200, { ...client, fullName: 'Deniz Kaya' });

  await saveName(' Deniz Kaya ');

  expect(await screen.findByRole('button', { name: /^Deniz Kaya/ })).toBeOnTheScreen();
});

test('an unchanged name returns without a request', async () => {
  await saveName(client.fullName);

  expect([getCurrentRoute().name, getRequestBodies('patch', '/users/me')]).toEqual(['Account', []]);
});

test('a blank name is refused', async () => {
  await saveName(' ');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter your full name.');
});

test('a failed save keeps the typed name', async () => {
  server.onPatch('/users/me').reply(500, createErrorBody('internal_error'));

  await saveName('Deniz Kaya');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Deniz Kaya');
});

test('a response that arrives after leaving does not close the open screen', async () => {
  const sendReply = deferReply(server.onPatch('/users/me'));
  await saveName('Deniz Kaya');
  await leaveAndDiscard();
  await pressButton(/Support & Legal/);

  await sendReply(200, { ...client, fullName: 'Deniz Kaya' });

  await screen.findByText('Your name is updated.');
  expect(getCurrentRoute().name).toBe('Support');
});
