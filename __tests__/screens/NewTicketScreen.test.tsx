import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorBody, dietitian, getCurrentRoute, getRequestBodies, renderScreen, server } from '../support';
import { pressButton } from '../support/controls';
import { deferReply, leaveAndDiscard } from '../support/deferredReply';
import { openTicket } from '../support/tickets';

async function fillForm(subject = 'Camera', message = 'My camera stays off.') {
  await renderScreen('NewTicket');
  fireEvent.changeText(screen.getByLabelText('Subject'), subject);
  fireEvent.changeText(screen.getByLabelText('Message'), message);
}

test('a sent ticket opens', async () => {
  server.onPost('/tickets', { subject: 'Camera', message: 'My camera stays off.' }).reply(201, openTicket);
  await fillForm(' Camera ');

  await pressButton('Send');

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'Ticket', params: { ticketId: openTicket.id } }));
});

test.each([
  ['blank', ' ', 'Fill in this field.'],
  ['too long', 'a'.repeat(5001), 'Use at most 5000 characters.'],
])('a message that is %s is refused', async (_, message, expectedError) => {
  await fillForm('Camera', message);

  await pressButton('Send');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedError);
});

test('a failed request keeps the message', async () => {
  server.onPost('/tickets').reply(500, createErrorBody('internal_error'));
  await fillForm();

  await pressButton('Send');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('My camera stays off.');
});

test('leaving with typed text asks first', async () => {
  await fillForm();

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('a response that arrives after leaving does not replace the open screen', async () => {
  const sendReply = deferReply(server.onPost('/tickets'));
  await fillForm();
  await pressButton('Send');
  await leaveAndDiscard();

  await sendReply(201, openTicket);

  await screen.findByText('We received your ticket.');
  expect(getCurrentRoute().name).toBe('Account');
});

test('a ticket from an appointment is prefilled and linked', async () => {
  const appointment = { id: 'appointment-id', start: '2027-03-01T13:00:00+03:00', mode: 'online', dietitian };
  server.onGet('/appointments/appointment-id').reply(200, appointment);
  server.onPost('/tickets').reply(201, openTicket);
  await renderScreen('NewTicket', { params: { appointmentId: appointment.id } });

  await pressButton('Send');

  expect(getRequestBodies('post', '/tickets')).toEqual([
    {
      appointmentId: appointment.id,
      subject: 'Cancellation request',
      message: expect.stringMatching(/^I would like to cancel my appointment on .*March.*13:00\.$/),
    },
  ]);
});
