import type { support as turkish } from '../tr/support';

export const support: typeof turkish = {
  title: 'Support & Legal',
  summary: 'Tickets, terms and KVKK',
  tickets: 'My tickets',
  newTicket: 'New ticket',
  empty: { title: 'No tickets yet', message: 'Write to us if you have a question or a problem.' },
  status: { open: 'Awaiting reply', answered: 'Answered', closed: 'Closed' },
  you: 'You',
  team: 'Kıvam Support',
  form: {
    subject: 'Subject',
    subjectPlaceholder: 'What is it about?',
    message: 'Message',
    messagePlaceholder: 'Tell us what happened and how we can help',
    messageHint: 'Leave out health information. In an emergency, call 112.',
    submit: 'Send',
    sent: 'We received your ticket.',
    cancellationSubject: 'Cancellation request',
    cancellationMessage: 'I would like to cancel my appointment on {{time}}.',
    cancellationHint: 'Support will ask your dietitian to cancel. Your appointment stands until they do.',
  },
  ticket: {
    title: 'Support ticket',
    appointment: 'Related appointment',
    waiting: 'Our reply will appear here. We will notify you when it does.',
    followUp: 'If you have another question, you can create a new ticket.',
  },
};
