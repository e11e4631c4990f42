import { openEventSocket, PING_INTERVAL_MS, RESPONSE_TIMEOUT_MS } from '../../src/realtime/eventSocket';
import { FakeSocket } from '../support/socket';

const listeners = { onReady: jest.fn(), onChange: jest.fn(), onUnauthenticated: jest.fn() };

function openConnectedSocket() {
  const eventSocket = openEventSocket({ url: 'wss://api.test/ws', token: 'session-token', ...listeners });
  FakeSocket.getLatest().acceptConnection();
  return eventSocket;
}

function measureReconnectDelay() {
  const closedAt = Date.now();
  FakeSocket.getLatest().receiveClose();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token as the first message and not in the URL', () => {
  openConnectedSocket();

  expect(FakeSocket.getLatest()).toMatchObject({
    url: 'wss://api.test/ws',
    sentMessages: [{ token: 'session-token' }],
  });
});

test('reports the resource of a change', () => {
  openConnectedSocket();

  FakeSocket.getLatest().receiveMessage({ type: 'resource_changed', resource: 'ticket' });

  expect(listeners.onChange.mock.calls).toEqual([['ticket']]);
});

test.each([
  [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
])('doubles the reconnect delay up to a limit, with jitter %d', (jitter, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  openConnectedSocket();

  expect(expectedDelays.map(measureReconnectDelay)).toEqual(expectedDelays);
});

test('resets the delay once a connection is ready', () => {
  openConnectedSocket();
  [1, 2, 3].forEach(measureReconnectDelay);

  FakeSocket.getLatest().acceptConnection();

  expect(measureReconnectDelay()).toBeLessThanOrEqual(1000);
});

test('replaces a connection that does not answer a ping', () => {
  openConnectedSocket();

  jest.advanceTimersByTime(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1000);

  expect(FakeSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('keeps a connection that answers a ping', () => {
  openConnectedSocket();
  jest.advanceTimersByTime(PING_INTERVAL_MS);

  FakeSocket.getLatest().receiveMessage({ type: 'pong' });
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS + 1000);

  expect(FakeSocket.instances.map(({ isClosed }) => isClosed)).toEqual([false]);
});

test('replaces a connection whose handshake never completes', () => {
  openEventSocket({ url: 'wss://api.test/ws', token: 'session-token', ...listeners });

  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS + 1000);

  expect(FakeSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('skips the backoff when the connection is checked', () => {
  const eventSocket = openConnectedSocket();
  FakeSocket.getLatest().receiveClose();

  eventSocket.checkConnection();

  expect(FakeSocket.instances).toHaveLength(2);
});

test('does not reconnect after it is closed', () => {
  openConnectedSocket().close();

  FakeSocket.getLatest().receiveClose();
  jest.runAllTimers();

  expect(FakeSocket.instances).toHaveLength(1);
});
