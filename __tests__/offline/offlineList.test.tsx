import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { api, queryRoots, usePagedQuery } from '../../src/api';
import { useSession } from '../../src/auth';
import { Button, EmptyState, PagedList, Screen, Text } from '../../src/components';
import {
  client,
  createErrorBody,
  createFakeDevice,
  createPage,
  dietitian,
  renderWithProviders,
  server,
} from '../support';

const ROWS = [{ id: 'Row 1' }, { id: 'Row 2' }, { id: 'Row 3' }];

function AppointmentList() {
  const query = usePagedQuery({
    queryKey: queryRoots.appointments,
    fetchPage: (cursor) => api.get('/appointments', { query: { cursor } }),
  });
  return (
    <Screen isScrollable={false} footer={<Button label="Refetch" onPress={query.refetch} />}>
      <PagedList
        query={query}
        renderItem={({ item }) => <Text>{item.id}</Text>}
        emptyState={<EmptyState icon="calendar" title="Empty" />}
      />
    </Screen>
  );
}

function AccountView() {
  const { session, signOut } = useSession();
  return (
    session && (
      <>
        <AppointmentList />
        <Button label="Sign out" onPress={signOut} />
      </>
    )
  );
}

const getCacheText = (device) => device.storedItems.get(`kivam.account.${client.id}.queryCache`);
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

async function renderLoadedList() {
  server.onGet('/appointments').reply(200, createPage(ROWS));
  const { device } = await renderWithProviders(<AccountView />);
  await screen.findByText('Row 3');
  return device;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows cached rows and the banner after a failed refetch and an offline restart', async () => {
  const device = await renderLoadedList();
  server.onGet('/appointments').reply(500, createErrorBody('internal_error'));
  await pressButton('Refetch');
  await advanceTime(2000);
  screen.unmount();
  device.setConnected(false);

  await renderWithProviders(<AccountView />, { device });

  expect(await screen.findAllByText(/^Row/)).toHaveLength(3);
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test("shows none of an account's rows to the next one when sign-out was interrupted", async () => {
  const device = await renderLoadedList();
  await advanceTime(2000);
  device.keyValueStorage.getAllKeys.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Sign out');
  screen.unmount();
  device.setConnected(false);

  await renderWithProviders(<AccountView />, { device, user: dietitian });

  expect(getCacheText(device)).toContain('Row 1');
  expect(screen.queryByText(/^Row/)).toBeNull();
});

test('discards a cache write that was waiting at sign-out', async () => {
  const device = await renderLoadedList();

  await pressButton('Sign out');
  await advanceTime(2000);

  expect(getCacheText(device)).toBeUndefined();
});

test('explains that nothing is cached when offline', async () => {
  await renderWithProviders(<AccountView />, { device: createFakeDevice({ isConnected: false }) });

  expect(screen.getByText(/not saved on your phone yet/)).toBeOnTheScreen();
});

test('loads again on Retry after an error', async () => {
  server.onGet('/appointments').replyOnce(500, createErrorBody('internal_error'));
  server.onGet('/appointments').replyOnce(200, createPage([]));
  await renderWithProviders(<AccountView />);

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Empty')).toBeOnTheScreen();
});

test('removes cached rows once the server answers not_found', async () => {
  await renderLoadedList();
  server.onGet('/appointments').reply(404, createErrorBody('not_found'));

  await pressButton('Refetch');

  await waitFor(() => expect(screen.queryByText('Row 1')).toBeNull());
});

test('appends the next page at the end of the list', async () => {
  server
    .onGet('/appointments')
    .reply(({ params }) => [200, params.cursor ? createPage([{ id: 'Row 4' }]) : createPage(ROWS, 'next')]);
  await renderWithProviders(<AccountView />);
  await screen.findByText('Row 3');

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  await waitFor(() => expect(screen.getAllByText(/^Row/)).toHaveLength(4));
});

describe('with an unreachable server', () => {
  beforeEach(async () => {
    await renderLoadedList();
    server.onGet('/appointments').networkError();
    server.onGet('/health').networkError();
    await pressButton('Refetch');
  });

  test('shows the banner over the rows', async () => {
    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getAllByText(/^Row/)).toHaveLength(3);
  });

  test('refetches and hides the banner once the server answers', async () => {
    await screen.findByText('Offline');
    server.onGet('/health').reply(200);
    server.onGet('/appointments').reply(200, createPage([{ id: 'New row' }]));

    await advanceTime(3000);

    expect(await screen.findByText('New row')).toBeOnTheScreen();
    expect(screen.queryByText('Offline')).toBeNull();
  });
});
