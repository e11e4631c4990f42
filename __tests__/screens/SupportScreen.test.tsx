import { act, screen, userEvent } from '@testing-library/react-native';

import { createErrorBody, createPage, getCurrentRoute, renderScreen, server } from '../support';
import { pressButton } from '../support/controls';
import { answeredTicket, openTicket } from '../support/tickets';

test('a ticket shows its status and reply', async () => {
  server.onGet('/tickets').reply(200, createPage([answeredTicket]));

  await renderScreen('Support');

  expect(await screen.findByRole('button', { name: /^Camera, Answered/ })).toHaveTextContent(
    /Kıvam Support: Allow the camera in Settings\./,
  );
});

test('an empty list invites a question', async () => {
  server.onGet('/tickets').reply(200, createPage([]));

  await renderScreen('Support');

  expect(await screen.findByRole('heading', { name: 'No tickets yet' })).toBeOnTheScreen();
});

test.each([
  ['Terms of use', 'terms'],
  ['KVKK notice', 'privacy_notice'],
  ['Medical disclaimer', 'disclaimer'],
])('%s opens even when the tickets fail to load', async (name, document) => {
  server.onGet('/tickets').reply(500, createErrorBody('internal_error'));
  await renderScreen('Support');
  await screen.findByRole('button', { name: 'Retry' });

  await userEvent.press(screen.getByRole('button', { name: new RegExp(name) }));

  expect(getCurrentRoute()).toEqual({ name: 'LegalDocument', params: { document } });
});

test('a listed ticket opens offline', async () => {
  server.onGet('/tickets').reply(200, createPage([answeredTicket]));
  const { device } = await renderScreen('Support');
  const ticketCard = await screen.findByRole('button', { name: /^Camera/ });
  await act(async () => device.setConnected(false));

  await userEvent.press(ticketCard);

  expect(await screen.findByText(answeredTicket.message)).toBeOnTheScreen();
});

test('a ticket that was opened before its reply shows the reply offline', async () => {
  server.onGet('/tickets').reply(200, createPage([openTicket]));
  server.onGet(`/tickets/${openTicket.id}`).reply(200, openTicket);
  const { device } = await renderScreen('Support');
  await pressButton(/^Camera/);
  await screen.findByText(/Our reply will appear here/);
  await pressButton('Back');
  server.onGet('/tickets').reply(200, createPage([answeredTicket]));
  await act(async () => device.setConnected(false));
  await act(async () => device.setConnected(true));
  await screen.findByRole('button', { name: /^Camera, Answered/ });
  await act(async () => device.setConnected(false));

  await pressButton(/^Camera/);

  expect(await screen.findByText(answeredTicket.reply)).toBeOnTheScreen();
});
