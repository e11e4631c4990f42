import { screen, userEvent } from '@testing-library/react-native';

import { getCurrentRoute, renderScreen, server } from '../support';
import { answeredTicket, openTicket } from '../support/tickets';

function renderTicket(ticket) {
  server.onGet(`/tickets/${ticket.id}`).reply(200, ticket);
  return renderScreen('Ticket', { params: { ticketId: ticket.id } });
}

test('an open ticket says that a reply will follow', async () => {
  await renderTicket(openTicket);

  expect(await screen.findByText(/Our reply will appear here/)).toBeOnTheScreen();
});

test('an answered ticket shows the reply', async () => {
  await renderTicket(answeredTicket);

  expect(await screen.findByText('Allow the camera in Settings.')).toBeOnTheScreen();
});

test('a linked ticket opens its appointment', async () => {
  await renderTicket({ ...openTicket, appointmentId: 'appointment-id' });

  await userEvent.press(await screen.findByRole('button', { name: /Related appointment/ }));

  expect(getCurrentRoute()).toEqual({ name: 'AppointmentDetail', params: { appointmentId: 'appointment-id' } });
});
