import type { Page } from '@playwright/test';
import type { Api, Session } from '../support/api';
import { test } from '../support/screenshots';
import { measureTap } from './measureTap';

const RUN_COUNT = 3;
const CACHE_WRITE_DELAY_MS = 1500;

/** A tap on a control. It is timed when it names the screen that it opens. */
type Step = [role: 'tab' | 'button', name: string | RegExp, screenName?: string, readySelector?: string];

const BACK: Step = ['button', 'Back'];

const CLIENT_STEPS: Step[] = [
  ['button', /₺/, 'Dietitian Profile'],
  ['button', 'Book', 'Booking'],
  BACK,
  BACK,
  ['tab', 'Appointments', 'Appointments'],
  ['tab', 'Past'],
  ['button', /Completed$/, 'Appointment Detail'],
  BACK,
  ['tab', 'Programs', 'Programs'],
  ['button', /Timed program/, 'Program, 90 days'],
  ['button', 'Export as PDF', 'PDF of 90 days, built and first page drawn', '[aria-label="PDF page 1"]'],
  BACK,
  BACK,
  ['tab', 'Account', 'Account'],
  ['button', /^Notifications/, 'Inbox'],
  BACK,
  ['button', /^Support/, 'Support'],
];

const DIETITIAN_STEPS: Step[] = [
  ['button', /^Pending requests/, 'Requests'],
  BACK,
  ['tab', 'Calendar', 'Calendar'],
  ['tab', 'Finance', 'Accounting'],
  ['tab', 'Reports', 'Reports'],
  ['tab', 'Clients', 'Clients'],
  ['button', /Last visit/, 'Client Record'],
  ['tab', 'Notes', 'Notes'],
  ['tab', 'Programs'],
  ['button', /Timed program/, 'Program Editor, 90 days'],
  BACK,
  BACK,
  ['tab', 'Account'],
  ['button', /^My profile/, 'Profile Edit'],
  BACK,
  ['button', /^Working hours/, 'Working Hours'],
];

/** Assigns a program of 90 days with 6 meals each to the dietitian's first client, and returns that client's phone. */
async function assignLongProgram(api: Api, dietitian: Session) {
  const [{ id: recordId }] = (await api.request('GET', '/records', { user: dietitian })).items;
  const meals = ['08:00', '10:30', '13:00', '16:00', '19:00', '21:30'].map((time) => ({
    name: 'Öğün',
    time,
    items: '2 dilim tam buğday ekmeği, 1 haşlanmış yumurta, 30 g beyaz peynir, domates ve salatalık',
  }));
  const days = Array.from({ length: 90 }, (_, dayIndex) => ({ dayIndex, meals }));
  const body = {
    recordId,
    title: 'Timed program',
    startDate: '2027-03-02',
    endDate: '2027-05-30',
    status: 'assigned',
    days,
  };
  await api.request('PUT', `/programs/${recordId}`, { user: dietitian, body });
  return (await api.request('GET', `/records/${recordId}`, { user: dietitian })).phone;
}

/** Returns the time from the page's navigation start until its first screen has content. */
async function measureLaunch(page: Page) {
  const handle = await page.waitForFunction(
    () =>
      document.querySelector('[role=tablist]') && !document.querySelector('[role=progressbar]') && performance.now(),
  );
  return Number(await handle.jsonValue());
}

async function measureSteps(page: Page, launchName: string, steps: Step[]) {
  const durations: Record<string, number> = { [launchName]: await measureLaunch(page) };
  for (const [role, name, screenName, readySelector] of steps) {
    const durationMs = await measureTap(page.getByRole(role, { name, exact: true }).first(), readySelector);
    if (screenName) {
      durations[screenName] = durationMs;
    }
  }
  return durations;
}

function getMedian(runs: Record<string, number>[], screenName: string) {
  const durations = runs.map((run) => run[screenName]).sort((first, second) => first - second);
  return Math.round(durations[Math.floor(durations.length / 2)]);
}

for (const role of ['client', 'dietitian']) {
  test(`${role} screens`, async ({ page, api, openApp, demoDietitian, forceLoading }) => {
    const clientPhone = await assignLongProgram(api, demoDietitian);
    const user = role === 'client' ? await api.signIn(clientPhone) : demoDietitian;
    const measureRun = () =>
      role === 'client'
        ? measureSteps(page, 'Launch to Search', CLIENT_STEPS)
        : measureSteps(page, 'Launch to Dashboard', DIETITIAN_STEPS);
    const firstVisits = [];
    const cachedVisits = [];

    for (let run = 0; run < RUN_COUNT; run += 1) {
      await openApp(page, { user });
      firstVisits.push(await measureRun());
    }
    await page.waitForTimeout(CACHE_WRITE_DELAY_MS);
    // A screen can now paint only from the persisted cache. The account's response is let through for its clock.
    await forceLoading(/^(?!\/users\/me$)/);
    for (let run = 0; run < RUN_COUNT; run += 1) {
      await page.reload();
      cachedVisits.push(await measureRun());
    }

    for (const name of Object.keys(firstVisits[0])) {
      console.log(`| ${name} | ${getMedian(firstVisits, name)} | ${getMedian(cachedVisits, name)} |`);
    }
  });
}
