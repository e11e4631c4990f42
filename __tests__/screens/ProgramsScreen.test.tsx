import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { i18n } from '../../src/i18n';
import { createErrorBody, createPage, getCurrentRoute, renderScreen, server, setServerTime } from '../support';
import { pressButton } from '../support/controls';
import { PROGRAM_URL } from '../support/programEditor';
import { BREAKFAST, createProgram, LUNCH } from '../support/programs';

const DISCLAIMER = i18n.t('common.medicalDisclaimer', { lng: 'en' });
const DINNER = { name: 'Dinner', time: '19:00', items: 'Green beans' };

const activeProgram = createProgram({
  status: 'assigned',
  startDate: '2027-02-28',
  mealsByDay: [[DINNER], [BREAKFAST, LUNCH], []],
});
const upcomingProgram = createProgram({
  id: 'program-2',
  title: 'April plan',
  status: 'assigned',
  startDate: '2027-04-01',
});

function servePrograms(programs) {
  server.onGet('/programs').reply(200, createPage(programs));
  programs.forEach((program) => server.onGet(`/programs/${program.id}`).reply(200, program));
}

async function openProgram() {
  servePrograms([activeProgram]);
  const result = await renderScreen('Program', { params: { programId: activeProgram.id } });
  await screen.findByText('Spring plan');
  return result;
}

describe('Programs', () => {
  test("lists the running program first, with today's meals and the disclaimer", async () => {
    servePrograms([upcomingProgram, activeProgram]);

    await renderScreen('Programs');

    await screen.findByText('Lentil soup');
    expect(screen.getAllByText(/ plan$/).map(({ props }) => props.children)).toEqual(['Spring plan', 'April plan']);
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('leads to Search when there is no program', async () => {
    servePrograms([]);
    await renderScreen('Programs');

    await pressButton('Find a dietitian');

    expect(getCurrentRoute().name).toBe('Search');
  });

  test('opens a program offline after a restart, although only the list was opened', async () => {
    servePrograms([upcomingProgram]);
    const { device } = await renderScreen('Programs');
    // The cache is written at most once a second.
    await waitFor(() => expect([...device.storedItems.values()].join()).toContain('"detail","program-2"'), {
      timeout: 10_000,
    });
    screen.unmount();
    device.setConnected(false);
    await renderScreen('Programs', { device });

    await pressButton(/April plan/);

    expect(await screen.findByText('Lentil soup')).toBeOnTheScreen();
  });
});

describe('Program', () => {
  test("opens on today's meals, with the disclaimer", async () => {
    await openProgram();

    expect(screen.getByRole('radio', { name: /^Day 2,/ })).toBeChecked();
    expect(screen.getByText('Lentil soup')).toBeOnTheScreen();
    expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();
  });

  test('marks the next meal', async () => {
    setServerTime('2027-03-01T09:00:00+03:00');

    await openProgram();

    expect(screen.getByText(/^Next/)).toHaveTextContent('Next · 13:00');
  });

  test.each([
    [/^Day 1,/, 'Green beans'],
    [/^Day 3,/, 'No meals on this day'],
  ])('%s shows "%s"', async (name, expectedText) => {
    await openProgram();

    await userEvent.press(screen.getByRole('radio', { name }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says so when the dietitian has withdrawn it', async () => {
    server.onGet(PROGRAM_URL).reply(404, createErrorBody('not_found'));

    await renderScreen('Program', { params: { programId: activeProgram.id } });

    expect(await screen.findByText('This program is not available')).toBeOnTheScreen();
  });

  test("a client's export is not uploaded", async () => {
    const { device } = await openProgram();

    await pressButton('Export as PDF');

    await screen.findByTestId('pdf-view');
    expect(device.files.createUploadBody).not.toHaveBeenCalled();
  });

  test('an export that cannot be written shows an error', async () => {
    const { device } = await openProgram();
    device.files.saveFile.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export as PDF');

    expect(await screen.findByText('The PDF could not be created. Please try again.')).toBeOnTheScreen();
  });
});
