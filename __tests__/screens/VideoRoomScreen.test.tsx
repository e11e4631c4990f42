import { act, screen } from '@testing-library/react-native';

import { JOIN_SCRIPT } from '../../src/screens/VideoRoomScreen/joinScript';
import { LOAD_TIMEOUT_MS, PREPARING_RETRY_DELAY_MS } from '../../src/screens/VideoRoomScreen/useCall';
import { createErrorBody, createFakeDevice, getCurrentRoute, getRequestBodies, renderScreen, server } from '../support';
import { pressButton } from '../support/controls';

const JOIN_PATH = '/appointments/appointment-1/join';
const ROOM_URL = 'https://video.test/group/room/?token=guest';

function renderRoom(device = createFakeDevice()) {
  return renderScreen('VideoRoom', { device, params: { appointmentId: 'appointment-1' } });
}

function renderDeniedRoom() {
  const device = createFakeDevice();
  device.permissions.requestCallPermissions.mockResolvedValueOnce(false);
  return renderRoom(device);
}

async function emitCallEvent(name) {
  const callView = await screen.findByTestId('call-view');
  await act(async () => callView.props[name]());
}

beforeEach(() => {
  jest.useFakeTimers();
  server.onPost(JOIN_PATH).reply(200, { url: ROOM_URL });
});

afterEach(() => jest.useRealTimers());

test('opens the room with the join script', async () => {
  await renderRoom();

  expect((await screen.findByTestId('call-view')).props).toMatchObject({ url: ROOM_URL, injectedScript: JOIN_SCRIPT });
});

test('requests no URL while the permissions are denied', async () => {
  await renderDeniedRoom();

  expect(await screen.findByText('Camera and microphone needed')).toBeOnTheScreen();
  expect(getRequestBodies('post', JOIN_PATH)).toEqual([]);
});

test('opens Settings from the denied state', async () => {
  const { device } = await renderDeniedRoom();

  await pressButton('Open Settings');

  expect(device.permissions.openSettings).toHaveBeenCalledTimes(1);
});

test('joins on Retry once the permissions are granted', async () => {
  await renderDeniedRoom();

  await pressButton('Retry');

  expect(await screen.findByTestId('call-view')).toHaveProp('url', ROOM_URL);
});

test('keeps checking until the room is ready', async () => {
  server.onPost(JOIN_PATH).reply(409, createErrorBody('room_not_ready'));
  await renderRoom();
  await screen.findByText('Room being prepared');
  await act(() => jest.advanceTimersByTimeAsync(PREPARING_RETRY_DELAY_MS));
  server.onPost(JOIN_PATH).reply(200, { url: ROOM_URL });

  await act(() => jest.advanceTimersByTimeAsync(PREPARING_RETRY_DELAY_MS));

  expect(await screen.findByTestId('call-view')).toHaveProp('url', ROOM_URL);
});

test('explains a closed join window', async () => {
  server.onPost(JOIN_PATH).reply(409, createErrorBody('join_window_closed'));

  await renderRoom();

  expect(await screen.findByText('The call is not open right now')).toBeOnTheScreen();
});

test('fetches a fresh URL on Retry after a load failure', async () => {
  await renderRoom();
  await emitCallEvent('onError');
  server.onPost(JOIN_PATH).reply(200, { url: `${ROOM_URL}2` });

  await pressButton('Retry');

  expect(await screen.findByTestId('call-view')).toHaveProp('url', `${ROOM_URL}2`);
});

test('fails when the page does not load in time', async () => {
  await renderRoom();
  await screen.findByTestId('call-view');

  await act(() => jest.advanceTimersByTimeAsync(LOAD_TIMEOUT_MS));

  expect(screen.getByText('Could not connect to the call')).toBeOnTheScreen();
});

test.each([
  ['Leave call', 'Leave', 'Account'],
  ['Leave call', 'Stay', 'VideoRoom'],
  ['Back', 'Stay', 'VideoRoom'],
])('"%s" and then "%s" ends on %s', async (control, answer, expectedRoute) => {
  await renderRoom();
  await emitCallEvent('onLoad');

  await pressButton(control);
  await pressButton(answer);

  expect(getCurrentRoute().name).toBe(expectedRoute);
});
