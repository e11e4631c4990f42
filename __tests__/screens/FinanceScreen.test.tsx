import { act, screen, userEvent, within } from '@testing-library/react-native';

import {
  createErrorBody,
  createFakeDevice,
  createPage,
  dietitian,
  renderScreen,
  server,
  setServerTime,
} from '../support';
import { pressButton, pressControl } from '../support/controls';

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

async function submitRent(amount) {
  await renderScreen('Finance', { user: dietitian });
  await pressButton('Add entry');
  await userEvent.paste(screen.getByLabelText('Amount'), amount);
  await pressControl('radio', 'Rent');
  await pressButton('Save');
}

describe('accounting', () => {
  test('saves a typed amount in kuruş, dated today', async () => {
    serveEntries([]);
    server.onPut(ENTRY_URL).reply(204);

    await submitRent('₺1.250,50');

    await screen.findByText('Saved');
    expect(server.history.put.map(({ data }) => JSON.parse(data))).toEqual([
      { type: 'expense', amount: 125_050, category: 'rent', date: '2027-03-01', memo: '' },
    ]);
  });

  test.each([
    ['1.25.0', /1,250\.50/],
    ['10.000.000,01', 'The amount can be at most ₺10,000,000.'],
  ])('names what is wrong with the amount %s', async (amount, expectedMessage) => {
    serveEntries([]);

    await submitRent(amount);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('retries a failed save with the same id and values', async () => {
    serveEntries([]);
    server.onPut(ENTRY_URL).replyOnce(500, createErrorBody('internal_error')).onPut(ENTRY_URL).reply(204);
    await submitRent('900');
    await screen.findByRole('alert');

    await pressButton('Save');

    await screen.findByText('Saved');
    const [firstRequest, secondRequest] = server.history.put.map(({ url, data }) => ({ url, data }));
    expect(secondRequest).toEqual(firstRequest);
  });

  test.each([
    ['Other', ['Other']],
    ['Rent', []],
  ])('switching the type with the category %s leaves %j selected', async (category, expectedCategories) => {
    serveEntries([]);
    await renderScreen('Finance', { user: dietitian });
    await pressButton('Add entry');
    await pressControl('radio', category);

    await pressControl('radio', 'Income');

    const selectedLabels = screen.getAllByRole('radio', { checked: true }).map(({ props }) => props.accessibilityLabel);
    expect(selectedLabels).toEqual(['Income', ...expectedCategories]);
  });

  test('follows the current month when it changes', async () => {
    serveEntries([]);
    await renderScreen('Finance', { user: dietitian });
    await screen.findByText('No entries this month');

    await act(async () => setServerTime('2027-04-01T00:01:00+03:00'));

    expect(screen.getByRole('heading', { name: 'April 2027' })).toBeOnTheScreen();
  });

  test('deletes an entry after a confirmation', async () => {
    serveEntries([sessionEntry]);
    server.onDelete(ENTRY_URL).reply(204);
    await renderScreen('Finance', { user: dietitian });
    await pressButton(/^Deniz Yılmaz/);
    await pressButton('Delete');

    await userEvent.press(within(screen.getByLabelText('Delete this entry?')).getByRole('button', { name: 'Delete' }));

    await screen.findByText('Entry deleted');
    expect(server.history.delete.map(({ url }) => url)).toEqual(['/ledger-entries/entry-1']);
  });

  test('names the entry of a deleted client "Deleted user"', async () => {
    serveEntries([{ ...sessionEntry, client: { ...sessionEntry.client, fullName: '', isDeleted: true } }]);

    await renderScreen('Finance', { user: dietitian });

    expect(await screen.findByRole('button', { name: 'Deleted user, Session, Income, ₺800' })).toBeOnTheScreen();
  });

  test('lists the previous month on request', async () => {
    serveEntries([{ ...sessionEntry, date: '2027-02-26' }]);
    await renderScreen('Finance', { user: dietitian });
    await screen.findByText('No entries this month');

    await pressButton('Previous month');

    expect(await screen.findByRole('button', { name: /^Deniz Yılmaz/ })).toBeOnTheScreen();
  });

  test('disables adding while offline', async () => {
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
    await pressControl('tab', 'Reports');
  });

  test('shows a dash as the no-show rate of a month without outcomes', async () => {
    expect(await screen.findByLabelText('No-show rate, –')).toBeOnTheScreen();
  });

  test('does not export cached totals while they are being refetched', async () => {
    await screen.findByLabelText('Net, ₺800');
    await pressControl('tab', 'Accounting');
    server.onGet('/reports/2027-03').reply(() => new Promise(() => undefined));

    await pressControl('tab', 'Reports');

    expect(screen.getByRole('button', { name: 'Export as PDF' })).toBeDisabled();
  });

  test('shows the month that is tapped in the chart', async () => {
    await pressControl('radio', /^February 2027/);

    expect(await screen.findByLabelText('No-show rate, 25%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net, ₺500')).toBeOnTheScreen();
  });
});
