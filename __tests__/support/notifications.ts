export function createNotification(fields = {}) {
  return {
    id: 'notification-1',
    kind: 'appointment_confirmed',
    title: 'Appointment confirmed',
    body: 'Elif Aydın confirmed your appointment on 3 March at 10:00.',
    appointmentId: 'appointment-1',
    programId: null,
    ticketId: null,
    createdAt: '2027-03-01T06:30:00+03:00',
    isRead: false,
    ...fields,
  };
}
