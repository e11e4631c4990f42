import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { STRIP_INSET } from '../../src/components/SlotPicker/styles';
import { spacing } from '../../src/theme';
import { createErrorBody, getCurrentRoute, getRequestBodies, renderScreen, server } from '../support';
import { createAppointment } from '../support/appointments';
import { deferReply } from '../support/deferredReply';
import { createPublicDietitian, createSlots, toSlotStart } from '../support/dietitians';

const START = toSlotStart('2027-03-02', '10:00');
const SLOTS = createSlots({
  '2027-03-01': ['15:00'],
  '2027-03-02': ['10:00', '12:00', '18:00'],
  '2027-03-08': [],
  '2027-03-09': ['16:00'],
});
const SLOTS_WITHOUT_START = createSlots({ '2027-03-02': ['12:00'] });

const createBooking = ({ data }) => [201, createAppointment({ id: JSON.parse(data).id, status: 'pending' })];
const getBookingId = () => getRequestBodies('post', '/appointments')[0].id;
const replyWithSlots = (slots) => server.onGet('/dietitians/dietitian-1/slots').reply(200, slots);
const getSubmitButton = () => screen.getByRole('button', { name: 'Request booking' });
const getNoteField = () => screen.getByLabelText('Note (optional)');
const getSlotTimes = (container: Pick<typeof screen, 'queryAllByRole'> = screen) =>
  container.queryAllByRole('radio', { name: /^\d\d:\d\d$/ }).map((slot) => slot.props.accessibilityLabel);

async function renderBooking(params = {}, slots = SLOTS) {
  server.onGet('/dietitians/dietitian-1').reply(200, createPublicDietitian());
  replyWithSlots(slots);
  const result = await renderScreen('Booking', { params: { dietitianId: 'dietitian-1', start: START, ...params } });
  await screen.findByText('Dyt. Elif Aydın');
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  return result;
}

test('the request carries the slot, mode and note', async () => {
  server.onPost('/appointments').reply(createBooking);
  await renderBooking();
  await userEvent.press(screen.getByRole('radio', { name: 'In person · ₺800' }));
  await act(async () => fireEvent.changeText(getNoteField(), ' Tahlillerim hazır. '));

  await userEvent.press(getSubmitButton());

  await waitFor(() =>
    expect(getRequestBodies('post', '/appointments')).toEqual([
      {
        id: expect.any(String),
        dietitianId: 'dietitian-1',
        start: START,
        mode: 'in_person',
        note: 'Tahlillerim hazır.',
      },
    ]),
  );
});

test('a booking with a note opens its detail screen without asking to discard', async () => {
  server.onPost('/appointments').reply(createBooking);
  await renderBooking();
  await act(async () => fireEvent.changeText(getNoteField(), 'Tahlillerim hazır.'));

  await userEvent.press(getSubmitButton());

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'AppointmentDetail',
      params: { appointmentId: getBookingId(), justBooked: true },
    }),
  );
});

test('the new booking shows without waiting for another request', async () => {
  server.onPost('/appointments').reply(createBooking);
  deferReply(server.onGet(/^\/appointments\//));
  await renderBooking();

  await userEvent.press(getSubmitButton());

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

test('a response that arrives after leaving does not replace the open screen', async () => {
  const sendReply = deferReply(server.onPost('/appointments'));
  await renderBooking();
  await userEvent.press(getSubmitButton());
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));

  await sendReply(201, createAppointment());

  await screen.findByText('Request sent');
  expect(getCurrentRoute().name).toBe('Account');
});

test('slots are grouped by time of day', async () => {
  await renderBooking();

  const groups = ['Morning', 'Afternoon', 'Evening'].map((name) => getSlotTimes(within(screen.getByLabelText(name))));

  expect(groups).toEqual([['10:00'], ['12:00'], ['18:00']]);
});

test('the next week opens on its first free day', async () => {
  await renderBooking();

  await userEvent.press(screen.getByRole('button', { name: 'Next week' }));

  expect(getSlotTimes()).toEqual(['16:00']);
});

test('swiping the strip opens the first free day of the next week', async () => {
  await renderBooking();
  const strip = screen.UNSAFE_getAllByType(ScrollView).find((scrollView) => scrollView.props.horizontal);
  const pageWidth = Dimensions.get('window').width - 2 * (spacing.screen + STRIP_INSET);
  fireEvent(strip, 'layout', { nativeEvent: { layout: { width: pageWidth, height: 64 } } });
  const scrollToPage = (pageIndex) =>
    act(async () => strip.props.onScroll({ nativeEvent: { contentOffset: { x: pageIndex * pageWidth, y: 0 } } }));
  // The calendar holds 50 weeks on each side of the first one.
  await scrollToPage(50);

  fireEvent(strip, 'scrollBeginDrag');
  await scrollToPage(51);

  expect(getSlotTimes()).toEqual(['16:00']);
});

test.each([
  [START, 'Cancellation deadline: Today 22:00'],
  [toSlotStart('2027-03-01', '15:00'), 'This time is past its cancellation deadline.'],
])('the slot at %s states its cancellation deadline', async (start, expectedText) => {
  await renderBooking({ start });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('nothing can be requested before a slot is chosen', async () => {
  await renderBooking({ start: undefined });

  expect(getSubmitButton()).toBeDisabled();
});

test('a slot that was taken since Search loaded is not selected', async () => {
  await renderBooking({}, SLOTS_WITHOUT_START);

  expect(await screen.findByRole('alert')).toHaveTextContent(/no longer open/);
  expect(getSubmitButton()).toBeDisabled();
});

test('a lost slot shows the error, refreshes the slots and keeps the note', async () => {
  server.onPost('/appointments').reply(409, createErrorBody('slot_taken'));
  await renderBooking();
  await act(async () => fireEvent.changeText(getNoteField(), 'Tahlillerim hazır.'));
  replyWithSlots(SLOTS_WITHOUT_START);

  await userEvent.press(getSubmitButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Slot taken/);
  await waitFor(() => expect(getSlotTimes()).toEqual(['12:00']));
  expect(getNoteField()).toHaveDisplayValue('Tahlillerim hazır.');
});

test('a retry after a timeout repeats the request, although its slot is no longer listed', async () => {
  server.onPost('/appointments').timeout();
  await renderBooking();
  replyWithSlots(SLOTS_WITHOUT_START);
  await userEvent.press(getSubmitButton());
  await screen.findByRole('alert');
  await waitFor(() => expect(getSlotTimes()).toEqual(['12:00']));

  await userEvent.press(getSubmitButton());

  await waitFor(() => expect(getRequestBodies('post', '/appointments')).toHaveLength(2));
  const [firstBody, secondBody] = getRequestBodies('post', '/appointments');
  expect(secondBody).toEqual(firstBody);
});

test('another slot after a lost response opens the booking that the first request made', async () => {
  server.onPost('/appointments').timeoutOnce();
  server.onPost('/appointments').reply(409, createErrorBody('id_conflict'));
  await renderBooking();
  await userEvent.press(getSubmitButton());
  await screen.findByRole('alert');
  await userEvent.press(screen.getByRole('radio', { name: '12:00' }));

  await userEvent.press(getSubmitButton());

  await screen.findByText(/first request had already arrived/);
  expect(getCurrentRoute()).toMatchObject({ name: 'AppointmentDetail', params: { appointmentId: getBookingId() } });
});

test('a note over 500 characters is refused under its field', async () => {
  await renderBooking();
  await act(async () => fireEvent.changeText(getNoteField(), 'a'.repeat(501)));

  await userEvent.press(getSubmitButton());

  expect(await screen.findByText('Use at most 500 characters.')).toBeOnTheScreen();
});

test('booking is disabled while offline', async () => {
  const { device } = await renderBooking();

  await act(async () => device.setConnected(false));

  expect(getSubmitButton()).toBeDisabled();
});

test('a fully booked dietitian shows the empty state', async () => {
  await renderBooking({ start: undefined }, createSlots({ '2027-03-01': [] }));

  expect(screen.getByText('No free times left')).toBeOnTheScreen();
});
