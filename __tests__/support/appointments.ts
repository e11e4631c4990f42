import type { Appointment } from '../../src/api/appointments';
import { client, dietitian } from './users';

export const APPOINTMENT_ID = 'a0000000-0000-4000-8000-000000000001';
export const APPOINTMENT_URL = `/appointments/${APPOINTMENT_ID}`;
export const RECORD_ID = 'e0000000-0000-4000-8000-000000000001';
export const CANCEL_DEADLINE = '2027-03-02T22:00:00+03:00';

const toPerson = ({ id, fullName }) => ({ id, fullName, photoUrl: null, isDeleted: false });

export function createActionWindow(action, bounds = {}) {
  return { action, opensAt: null, closesAt: null, ...bounds };
}

/** Confirmed and in person on Wednesday at 10:00, as the client sees it. */
export function createAppointment(fields = {}): Appointment {
  return {
    id: APPOINTMENT_ID,
    start: '2027-03-03T10:00:00+03:00',
    end: '2027-03-03T11:00:00+03:00',
    mode: 'in_person',
    status: 'confirmed',
    price: 80_000,
    note: null,
    cancelReason: null,
    client: toPerson(client),
    dietitian: toPerson(dietitian),
    city: 'İzmir',
    district: 'Karşıyaka',
    clinicAddress: 'Gazi Bul. No: 12',
    recordId: null,
    responseDeadline: '2027-03-02T07:00:00+03:00',
    cancelDeadline: CANCEL_DEADLINE,
    joinOpensAt: null,
    joinClosesAt: null,
    isRoomReady: false,
    review: null,
    allowedActions: ['reschedule', 'cancel'],
    actionWindows: ['reschedule', 'cancel'].map((action) => createActionWindow(action, { closesAt: CANCEL_DEADLINE })),
    ...fields,
  };
}

/** A pending request, as the dietitian sees it. */
export function createRequest(fields = {}): Appointment {
  return createAppointment({
    status: 'pending',
    recordId: RECORD_ID,
    allowedActions: ['confirm', 'decline', 'cancel'],
    actionWindows: [
      createActionWindow('confirm', { closesAt: '2027-03-02T07:00:00+03:00' }),
      createActionWindow('decline'),
      createActionWindow('cancel'),
    ],
    ...fields,
  });
}

/** A confirmed appointment, as the dietitian sees it. */
export function createConfirmedSession(fields = {}): Appointment {
  const opensAt = '2027-03-03T10:00:00+03:00';
  return createAppointment({
    recordId: RECORD_ID,
    allowedActions: ['cancel', 'follow_up'],
    actionWindows: [
      createActionWindow('complete', { opensAt }),
      createActionWindow('no_show', { opensAt }),
      createActionWindow('cancel'),
      createActionWindow('follow_up'),
    ],
    ...fields,
  });
}

export function createWednesdaySlots(times: string[]) {
  const slots = times.map((time) => `2027-03-03T${time}:00+03:00`);
  return { days: [{ date: '2027-03-03', slots }], slotMinutes: 60, cancelNoticeMinutes: 720 };
}
