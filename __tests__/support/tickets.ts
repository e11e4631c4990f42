import type { Ticket } from '../../src/api/tickets';

export const openTicket: Ticket = {
  id: 'e0000000-0000-4000-8000-000000000001',
  subject: 'Camera',
  message: 'My camera stays off.',
  appointmentId: null,
  status: 'open',
  reply: null,
  repliedAt: null,
  createdAt: '2027-02-26T09:00:00+03:00',
};

export const answeredTicket: Ticket = {
  ...openTicket,
  status: 'answered',
  reply: 'Allow the camera in Settings.',
  repliedAt: '2027-02-26T11:30:00+03:00',
};
