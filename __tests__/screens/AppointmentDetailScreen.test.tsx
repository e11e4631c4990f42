import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { navigationRef } from '../../src/navigation';
import {
  client,
  createErrorBody,
  dietitian,
  enterCode,
  getCurrentRoute,
  getRequestBodies,
  renderScreen,
  requireVerification,
  server,
  setServerTime,
} from '../support';
import {
  APPOINTMENT_ID,
  APPOINTMENT_URL,
  createActionWindow,
  createAppointment,
  createConfirmedSession,
  RECORD_ID,
} from '../support/appointments';
import { pressButton } from '../support/controls';

const CANCEL_URL = `${APPOINTMENT_URL}/cancel`;

const getButton = (name) => screen.getByRole('button', { name });

async function renderDetail(appointment, { user = client, params = {} } = {}) {
  server.onGet(APPOINTMENT_URL).reply(200, appointment);
  const result = await renderScreen('AppointmentDetail', {
    user,
    params: { appointmentId: APPOINTMENT_ID, ...params },
  });
  await screen.findByText('10:00 – 11:00');
  return result;
}

describe('for a client', () => {
  test('a new request is acknowledged', async () => {
    await renderDetail(createAppointment({ status: 'pending' }), { params: { justBooked: true } });

    expect(screen.getByText('Request sent')).toBeOnTheScreen();
  });

  test('the address opens in the maps app as one encoded query', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await renderDetail(createAppointment({ clinicAddress: 'A&B #1' }));

    await pressButton('Open in Maps');

    expect(openUrl.mock.lastCall[0].split('?q=')[1]).toBe(encodeURIComponent('A&B #1, Karşıyaka, İzmir'));
  });

  test('cancel is disabled when its deadline passes on the open screen', async () => {
    await renderDetail(createAppointment());
    expect(getButton('Cancel appointment')).toBeEnabled();

    act(() => setServerTime('2027-03-02T22:00:01+03:00'));

    expect(getButton('Cancel appointment')).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Reschedule' })).not.toBeOnTheScreen();
  });

  test('after the deadline, support opens with the appointment', async () => {
    setServerTime('2027-03-03T04:00:00+03:00');
    await renderDetail(createAppointment());

    await pressButton('Contact support');

    expect(getCurrentRoute()).toEqual({ name: 'NewTicket', params: { appointmentId: APPOINTMENT_ID } });
  });

  test('cancel is disabled offline', async () => {
    const { device } = await renderDetail(createAppointment());

    act(() => device.setConnected(false));

    expect(getButton('Cancel appointment')).toBeDisabled();
    expect(screen.getByText('This needs an internet connection.')).toBeOnTheScreen();
  });

  test('cancelling finishes by itself after the code', async () => {
    await renderDetail(createAppointment());
    const cancelled = createAppointment({ status: 'cancelled_by_client', actionWindows: [] });
    requireVerification('onPost', CANCEL_URL);
    server.onPost(CANCEL_URL).reply(200, cancelled);
    await pressButton('Cancel appointment');
    await pressButton('Yes, cancel it');
    server.onGet(APPOINTMENT_URL).reply(200, cancelled);

    await enterCode();

    expect(await screen.findByText('Appointment cancelled')).toBeOnTheScreen();
    expect(screen.getByText('You cancelled this appointment')).toBeOnTheScreen();
  });

  test('the cancel sheet closes when a cancellation succeeded but its response was lost', async () => {
    await renderDetail(createAppointment());
    server.onPost(CANCEL_URL).timeout();
    await pressButton('Cancel appointment');
    server.onGet(APPOINTMENT_URL).reply(200, createAppointment({ status: 'cancelled_by_client', actionWindows: [] }));

    await pressButton('Yes, cancel it');

    expect(await screen.findByText('You cancelled this appointment')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Cancel this booking?')).not.toBeOnTheScreen());
  });

  test('an open cancel sheet does not carry over to another appointment', async () => {
    await renderDetail(createAppointment());
    server.onGet('/appointments/other').reply(200, createAppointment({ id: 'other', note: 'Another visit' }));
    await pressButton('Cancel appointment');

    act(() => navigationRef.navigate('AppointmentDetail', { appointmentId: 'other' }));

    await screen.findByText('Another visit');
    expect(screen.queryByText('Cancel this booking?')).not.toBeOnTheScreen();
  });

  test.each(['declined', 'cancelled_by_client', 'cancelled_by_dietitian'])('%s shows no fee', async (status) => {
    await renderDetail(createAppointment({ status, actionWindows: [] }));

    expect(screen.queryByText('₺800')).not.toBeOnTheScreen();
  });

  test('Book again keeps the dietitian and the mode', async () => {
    await renderDetail(createAppointment({ status: 'declined', actionWindows: [createActionWindow('book_again')] }));

    await pressButton('Book again');

    expect(getCurrentRoute()).toEqual({ name: 'Booking', params: { dietitianId: dietitian.id, mode: 'in_person' } });
  });
});

describe('for a dietitian', () => {
  const renderSession = () => renderDetail(createConfirmedSession(), { user: dietitian });

  test('the outcome buttons appear at the start', async () => {
    await renderSession();
    expect(screen.queryByRole('button', { name: 'Complete' })).not.toBeOnTheScreen();

    act(() => setServerTime('2027-03-03T10:00:00+03:00'));

    expect(getButton('Complete')).toBeEnabled();
    expect(getButton('No-show')).toBeEnabled();
  });

  test('cancelling needs a reason', async () => {
    await renderSession();
    await pressButton('Cancel appointment');

    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Write a short reason for your client.')).toBeOnTheScreen();
    expect(getRequestBodies('post', CANCEL_URL)).toEqual([]);
  });

  test('a failed cancellation keeps the reason', async () => {
    server.onPost(CANCEL_URL).reply(500, createErrorBody('internal_error'));
    await renderSession();
    await pressButton('Cancel appointment');
    await userEvent.paste(screen.getByLabelText('Reason'), 'Hastayım');

    await pressButton('Yes, cancel it');

    expect(await screen.findByRole('alert')).toHaveTextContent(/went wrong on our side/);
    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Hastayım');
  });

  test.each([
    [/Open client record/, { name: 'ClientRecord', params: { recordId: RECORD_ID } }],
    ['Book a follow-up', { name: 'FollowUp', params: { recordId: RECORD_ID, mode: 'in_person' } }],
  ])('%s opens its screen', async (name, expectedRoute) => {
    await renderSession();

    await pressButton(name);

    expect(getCurrentRoute()).toEqual(expectedRoute);
  });
});
