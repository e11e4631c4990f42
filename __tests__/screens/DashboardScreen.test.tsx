import { act, screen } from '@testing-library/react-native';

import { dietitian, getCurrentRoute, renderScreen, server, setServerTime } from '../support';
import { APPOINTMENT_URL, createConfirmedSession } from '../support/appointments';
import { pressButton } from '../support/controls';
import { serveProfile } from '../support/profile';

const EMPTY_DASHBOARD = {
  today: [],
  nextAppointment: null,
  awaitingOutcome: [],
  awaitingOutcomeCount: 0,
  pendingCount: 2,
  monthIncome: 2_480_000,
};

/** Wednesday 3 March, 10:00 to 11:00. */
const session = createConfirmedSession();
const AWAITING_SESSION = { awaitingOutcome: [session], awaitingOutcomeCount: 5 };

async function renderDashboard(changes = {}, profileChanges = {}) {
  serveProfile({ published: true, ...profileChanges });
  server.onGet('/dashboard').reply(200, { ...EMPTY_DASHBOARD, ...changes });
  const result = await renderScreen('Dashboard', { user: dietitian });
  await screen.findByText('Pending requests');
  return result;
}

test.each([
  ['Pending requests, 2', 'Requests'],
  ['March income, ₺24,800', 'Finance'],
  [/No appointments today/, 'Calendar'],
])('%s opens %s', async (buttonName, expectedRoute) => {
  await renderDashboard();

  await pressButton(buttonName);

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

test.each([
  [{ published: false }, 'Get ready to publish', 'Publish'],
  [{ hasWorkingHours: false }, 'Add working hours', 'WorkingHours'],
])('a profile with %j offers "%s"', async (profileChanges, buttonName, expectedRoute) => {
  await renderDashboard({}, profileChanges);

  await pressButton(buttonName);

  expect(getCurrentRoute().name).toBe(expectedRoute);
});

describe('the next appointment', () => {
  test.each([
    ['09:51', 'Next · in 9 min'],
    ['10:00', 'In progress'],
  ])('at %s is marked "%s"', async (time, expectedLabel) => {
    setServerTime(`2027-03-03T${time}:00+03:00`);

    await renderDashboard({ nextAppointment: session });

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  test('disappears at its end, before any refetch', async () => {
    await renderDashboard({ nextAppointment: session });

    await act(async () => setServerTime(session.end));

    expect(screen.queryByRole('button', { name: /^Next appointment/ })).toBeNull();
  });
});

describe('appointments that await an outcome', () => {
  beforeEach(() => setServerTime('2027-03-04T08:00:00+03:00'));

  test('precede the list of today', async () => {
    await renderDashboard(AWAITING_SESSION);

    const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
    expect(headings).toEqual(['Good morning, Elif', 'Awaiting an outcome', 'Today']);
  });

  test.each([
    ['Complete', 'Mark completed', 'complete', /Session completed/],
    ['No-show', 'Mark no-show', 'no-show', 'Marked as a no-show'],
  ])('take "%s" on their row', async (buttonName, confirmLabel, path, expectedMessage) => {
    server.onPost(`${APPOINTMENT_URL}/${path}`).reply(200, session);
    await renderDashboard(AWAITING_SESSION);

    await pressButton(`${buttonName}: Deniz Yılmaz, Yesterday 10:00`);
    await pressButton(confirmLabel);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('take no outcome while offline', async () => {
    const { device } = await renderDashboard(AWAITING_SESSION);

    await act(async () => device.setConnected(false));

    expect(screen.getByRole('button', { name: /^Complete:/ })).toBeDisabled();
  });
});

describe('a copy from an earlier day', () => {
  async function renderOutdatedDashboard(changes) {
    setServerTime('2027-02-28T20:00:00+03:00');
    const { device } = await renderDashboard(changes);
    await act(async () => device.setConnected(false));
    await act(async () => setServerTime('2027-03-01T08:00:00+03:00'));
  }

  test('names that day over its appointments', async () => {
    await renderOutdatedDashboard({ today: [session] });

    expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
  });

  test('names the month of its income', async () => {
    await renderOutdatedDashboard({});

    expect(screen.getByText('February income')).toBeOnTheScreen();
  });

  test('does not claim that today is free', async () => {
    await renderOutdatedDashboard({});

    expect(screen.queryByText('No appointments today')).toBeNull();
  });
});
