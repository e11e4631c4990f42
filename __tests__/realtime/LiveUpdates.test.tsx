import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { InboxButton } from '../../src/components/InboxButton';
import { LiveUpdates } from '../../src/realtime/LiveUpdates';
import { createErrorBody, FakeSocket, renderApp, renderWithProviders, server } from '../support';

function setUnreadCount(unreadCount) {
  server.onGet('/notifications/status').reply(200, { unreadCount, undelivered: [] });
}

function renderInboxButton() {
  return renderWithProviders(
    <>
      <InboxButton />
      <LiveUpdates />
    </>,
  );
}

const findUnreadButton = (count) => screen.findByRole('button', { name: `Notifications, ${count} unread` });

const receiveChange = () =>
  act(async () => FakeSocket.getLatest().receiveMessage({ type: 'resource_changed', resource: 'notification' }));

describe('with a loaded screen', () => {
  let device;

  beforeEach(async () => {
    setUnreadCount(1);
    ({ device } = await renderInboxButton());
    await findUnreadButton(1);
    setUnreadCount(2);
  });

  test('refetches the resource of an event', async () => {
    await receiveChange();

    expect(await findUnreadButton(2)).toBeOnTheScreen();
  });

  test('refetches when a connection becomes ready', async () => {
    await act(async () => FakeSocket.getLatest().acceptConnection());

    expect(await findUnreadButton(2)).toBeOnTheScreen();
  });

  test('refetches on returning to the foreground', async () => {
    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));

    expect(await findUnreadButton(2)).toBeOnTheScreen();
  });

  test('pings on returning to the foreground', async () => {
    await act(async () => FakeSocket.getLatest().acceptConnection());

    await act(async () => focusManager.setFocused(false));
    await act(async () => focusManager.setFocused(true));

    await findUnreadButton(2);
    expect(FakeSocket.getLatest().sentMessages).toEqual([{ token: 'session-token' }, { type: 'ping' }]);
  });

  test('opens a new socket when the network returns', async () => {
    await act(async () => device.setConnected(false));
    await act(async () => device.setConnected(true));

    await findUnreadButton(2);
    expect(FakeSocket.instances.map(({ url, isClosed }) => [url, isClosed])).toEqual([
      ['wss://api.test/ws', true],
      ['wss://api.test/ws', false],
    ]);
  });
});

test('refetches after an event that arrives during the first fetch', async () => {
  let resolveFirstFetch;
  server.onGet('/notifications/status').reply(() => new Promise((resolve) => (resolveFirstFetch = resolve)));
  await renderInboxButton();
  setUnreadCount(2);

  await receiveChange();
  await act(async () => resolveFirstFetch([200, { unreadCount: 1, undelivered: [] }]));

  expect(await findUnreadButton(2)).toBeOnTheScreen();
});

test('returns to Welcome when the server revokes the session', async () => {
  await renderApp();
  server.onGet('/users/me').reply(401, createErrorBody('unauthenticated'));

  await act(async () => FakeSocket.getLatest().receiveClose(4401));

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
