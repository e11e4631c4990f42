import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPage, dietitian, getCurrentRoute, renderScreen, server } from '../support';
import { record } from '../support/records';

const deniz = {
  id: record.id,
  client: record.client,
  lastAppointmentStart: '2026-12-29T07:00:00Z',
  nextAppointmentStart: '2027-03-02T07:00:00Z',
};
const ipek = {
  id: 'record-2',
  client: { ...record.client, fullName: 'İpek Işık' },
  lastAppointmentStart: null,
  nextAppointmentStart: null,
};

async function renderClients() {
  server.onGet('/records').reply(({ params }) => [200, createPage(params.nameQuery ? [] : [deniz, ipek])]);
  const result = await renderScreen('Clients', { user: dietitian });
  await screen.findByText('Deniz Yılmaz');
  return result;
}

test('shows the last and next appointment of a client', async () => {
  await renderClients();

  expect(screen.getByRole('button', { name: /Deniz Yılmaz/ })).toHaveTextContent(
    /Last visit: 29 Dec 2026.*Next: Tomorrow 10:00/,
  );
});

test('opens the record of a client', async () => {
  await renderClients();

  await userEvent.press(screen.getByRole('button', { name: /İpek Işık/ }));

  expect(getCurrentRoute()).toEqual({ name: 'ClientRecord', params: { recordId: ipek.id } });
});

test('searches on the server', async () => {
  await renderClients();

  await userEvent.paste(screen.getByLabelText('Search clients'), 'can ');

  expect(await screen.findByText('No clients match')).toBeOnTheScreen();
  expect(server.history.get.at(-1).params).toEqual({ nameQuery: 'can', limit: 100 });
});

test('searches the cached list while offline', async () => {
  const { device } = await renderClients();
  await act(async () => device.setConnected(false));

  await userEvent.paste(screen.getByLabelText('Search clients'), 'isik');

  await waitFor(() => expect(screen.queryAllByText('Deniz Yılmaz')).toHaveLength(0));
  expect(screen.getByText('İpek Işık')).toBeOnTheScreen();
});

test('finds a client of a later page offline, without the list having been scrolled', async () => {
  const firstPage = Array.from({ length: 100 }, (_, index) => ({ ...deniz, id: `record-a${index}` }));
  server
    .onGet('/records')
    .reply(({ params }) => [200, params.cursor ? createPage([ipek]) : createPage(firstPage, 'next')]);
  const { device } = await renderScreen('Clients', { user: dietitian });
  await waitFor(() => expect(server.history.get.map(({ params }) => params?.cursor)).toContain('next'));
  await act(async () => device.setConnected(false));

  await userEvent.paste(screen.getByLabelText('Search clients'), 'isik');

  expect(await screen.findByText('İpek Işık')).toBeOnTheScreen();
});

test('says that an offline search covers only the loaded clients', async () => {
  server.onGet('/records').reply(({ params }) => (params.cursor ? [500] : [200, createPage([deniz], 'next')]));
  const { device } = await renderScreen('Clients', { user: dietitian });
  await screen.findByText('Deniz Yılmaz');
  await act(async () => device.setConnected(false));

  await userEvent.paste(screen.getByLabelText('Search clients'), 'isik');

  expect(await screen.findByText(/only the clients loaded on this phone/)).toBeOnTheScreen();
});
