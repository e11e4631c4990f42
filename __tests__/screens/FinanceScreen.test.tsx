import { screen, userEvent, within } from '@testing-library/react-native';

import { createErrorBody, createFakeDevice, createPage, dietitian, renderScreen, server } from '../support';

const ENTRY_URL = /^\/ledger-entries\/.+/;

const sessionEntry = {
  id: 'entry-1',
  type: 'income',
  amount: 80_000,
  date: '2027-03-01',
  category: 'session',
  memo: null,
  appointmentId: 'appointment-1',
  client: { id: 'client-1', fullName: 'Deniz Yılmaz', photoUrl: null, isDeleted: false },
};

const buildTotals = (month, income = 0) => ({ month, income, expense: 0, net: income });

function serveEntries(entries) {
  server.onGet('/ledger-entries').reply(({ params }) => {
    const items = entries.filter(({ date }) => date.startsWith(params.month));
    return [200, { ...createPage(items), totals: buildTotals(params.month, 80_000) }];
  });
}

function serveReport(month, changes = {}) {
  const months = [buildTotals('2027-02', 50_000), buildTotals('2027-03', 80_000)];
  const report = { ...buildTotals(month), months, statusCounts: [], noShowRate: null, hasStoredPdf: false };
  server.onGet(`/reports/${month}`).reply(200, { ...report, ...changes });
}

async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function submitRent(amount) {
  await renderScreen('Finance', { user: dietitian });
  await pressControl('Add entry');
  await userEvent.paste(screen.getByLabelText('Amount'), amount);
  await pressControl('Rent', 'radio');
  await pressControl('Save');
}

describe('accounting', () => {
  it('saves a typed amount in kuruş, dated today', async () => {
    serveEntries([]);
    server.onPut(ENTRY_URL).reply(204);

    await submitRent('₺1.250,50');

    await screen.findByText('Saved');
    expect(server.history.put.map(({ data }) => JSON.parse(data))).toEqual([
      { type: 'expense', amount: 125_050, category: 'rent', date: '2027-03-01', memo: '' },
    ]);
  });

  it.each([
    ['1.25.0', /1,250\.50/],
    ['10.000.000,01', 'The amount can be at most ₺10,000,000.'],
  ])('names what is wrong with the amount %s', async (amount, expectedMessage) => {
    serveEntries([]);

    await submitRent(amount);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('retries a failed save with the same id and values', async () => {
    serveEntries([]);
    server.onPut(ENTRY_URL).replyOnce(500, createErrorBody('internal_error')).onPut(ENTRY_URL).reply(204);
    await submitRent('900');
    await screen.findByRole('alert');

    await pressControl('Save');

    await screen.findByText('Saved');
    const [firstRequest, secondRequest] = server.history.put.map(({ url, data }) => ({ url, data }));
    expect(secondRequest).toEqual(firstRequest);
  });

  it('deletes an entry after a confirmation', async () => {
    serveEntries([sessionEntry]);
    server.onDelete(ENTRY_URL).reply(204);
    await renderScreen('Finance', { user: dietitian });
    await pressControl(/^Deniz Yılmaz/);
    await pressControl('Delete');

    await userEvent.press(within(screen.getByLabelText('Delete this entry?')).getByRole('button', { name: 'Delete' }));

    await screen.findByText('Entry deleted');
    expect(server.history.delete.map(({ url }) => url)).toEqual(['/ledger-entries/entry-1']);
  });

  it('names the entry of a deleted client "Deleted user"', async () => {
    serveEntries([{ ...sessionEntry, client: { ...sessionEntry.client, fullName: '', isDeleted: true } }]);

    await renderScreen('Finance', { user: dietitian });

    expect(await screen.findByRole('button', { name: 'Deleted user, Session, Income, ₺800' })).toBeOnTheScreen();
  });

  it('lists the previous month on request', async () => {
    serveEntries([{ ...sessionEntry, date: '2027-02-26' }]);
    await renderScreen('Finance', { user: dietitian });
    await screen.findByText('No entries this month');

    await pressControl('Previous month');

    expect(await screen.findByRole('button', { name: /^Deniz Yılmaz/ })).toBeOnTheScreen();
  });

  it('disables adding while offline', async () => {
    await renderScreen('Finance', { user: dietitian, device: createFakeDevice({ isConnected: false }) });

    expect(await screen.findByRole('button', { name: 'Add entry' })).toBeDisabled();
  });
});

describe('reports', () => {
  beforeEach(async () => {
    serveEntries([]);
    serveReport('2027-03');
    serveReport('2027-02', { noShowRate: 0.25, statusCounts: [{ status: 'no_show', count: 1 }] });
    await renderScreen('Finance', { user: dietitian });
    await pressControl('Reports', 'tab');
  });

  it('shows a dash as the no-show rate of a month without outcomes', async () => {
    expect(await screen.findByLabelText('No-show rate, –')).toBeOnTheScreen();
  });

  it('shows the month that is tapped in the chart', async () => {
    await pressControl(/^February 2027/, 'radio');

    expect(await screen.findByLabelText('No-show rate, 25%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net, ₺500')).toBeOnTheScreen();
  });
});
