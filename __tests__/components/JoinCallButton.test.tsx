import { useQuery } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { api, queryRoots } from '../../src/api';
import { JoinCallButton, ROOM_POLL_INTERVAL_MS } from '../../src/components/JoinCallButton';
import { createFakeDevice, renderWithProviders, server, setServerTime } from '../support';

const appointment = {
  id: 'appointment-1',
  joinOpensAt: '2027-03-01T09:50:00+03:00',
  joinClosesAt: '2027-03-01T11:30:00+03:00',
  isRoomReady: true,
};

function FetchedJoinCallButton() {
  const { data } = useQuery({
    queryKey: [...queryRoots.appointments, appointment.id],
    queryFn: () => api.get('/appointments/{appointment_id}', { path: { appointment_id: appointment.id } }),
  });
  return data ? <JoinCallButton appointment={data} /> : null;
}

function renderAt(time, element = <JoinCallButton appointment={appointment} />, device = createFakeDevice()) {
  setServerTime(`2027-03-01T${time}+03:00`);
  return renderWithProviders(element, { device });
}

const getButton = () => screen.getByRole('button', { name: 'Join call' });
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['07:35:00', 'You can join in 2 h 15 min'],
  ['09:40:00', 'You can join in 10 min'],
  ['09:49:15', 'You can join in 0:45'],
  ['11:30:00', 'The time to join this call has passed'],
])('is disabled at %s with "%s"', async (time, expectedReason) => {
  await renderAt(time);

  expect(getButton()).toBeDisabled();
  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

test('enables itself when the window opens', async () => {
  await renderAt('09:49:55');

  await advanceTime(5000);

  expect(getButton()).toBeEnabled();
});

test('disables itself when the window closes', async () => {
  await renderAt('11:29:55');

  await advanceTime(5000);

  expect(getButton()).toBeDisabled();
});

test('is disabled offline', async () => {
  await renderAt('09:55:00', undefined, createFakeDevice({ isConnected: false }));

  expect(getButton()).toBeDisabled();
  expect(screen.getByText('This needs an internet connection.')).toBeOnTheScreen();
});

test('draws nothing for an appointment without a call', async () => {
  await renderAt(
    '09:55:00',
    <JoinCallButton appointment={{ ...appointment, joinOpensAt: null, joinClosesAt: null }} />,
  );

  expect(screen.queryByRole('button')).toBeNull();
});

test('polls until the room is ready', async () => {
  server.onGet('/appointments/appointment-1').reply(200, { ...appointment, isRoomReady: false });
  await renderAt('09:55:00', <FetchedJoinCallButton />);
  await screen.findByText('Room being prepared');
  server.onGet('/appointments/appointment-1').reply(200, appointment);

  await advanceTime(ROOM_POLL_INTERVAL_MS + 1000);

  expect(getButton()).toBeEnabled();
});
