import type { Page } from '@playwright/test';
import { createConfirmedAppointment, createPublishedDietitian, expect, test } from './support';
import { createProgram } from './support/programs';

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const getFirstPdfPage = (page: Page) => page.getByRole('img', { name: 'PDF page 1', exact: true });

async function createPractice(api) {
  const dietitian = await createPublishedDietitian(api);
  const client = await api.signUpClient('Deniz Yılmaz');
  await createConfirmedAppointment(api, { client, dietitian });
  return { dietitian, client };
}

async function openRecordPrograms(page: Page) {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await pressButton(page, /Deniz Yılmaz.*visit/);
  await page.getByRole('tab', { name: 'Programs' }).click();
}

test('a 14-day program takes one typed day and four taps, and reaches the client live', async ({
  page,
  api,
  openApp,
  openSecondApp,
}) => {
  const { dietitian, client } = await createPractice(api);
  const clientPage = await openSecondApp({ user: client });
  await clientPage.getByRole('tab', { name: 'Programs' }).click();
  await openApp(page, { user: dietitian });
  await openRecordPrograms(page);
  await pressButton(page, 'New program');

  await pressButton(page, 'Start with 5 meals');
  for (const name of ['Breakfast', 'Morning snack', 'Lunch', 'Afternoon snack', 'Dinner']) {
    await page.getByRole('textbox', { name: `${name} items` }).fill(`Food for ${name}`);
  }
  await pressButton(page, 'Copy day');
  await pressButton(page, 'Copy to empty days (13)');
  await pressButton(page, 'Assign');

  await pressButton(clientPage, /Day 1 of 14/);
  await clientPage.getByRole('radio', { name: 'Day 14, Sunday 14 March, 5 meals' }).click();
  await expect(clientPage.getByText('Food for Dinner').last()).toBeVisible();
});

test('a client who opened only the list reads and exports the program offline', async ({
  page,
  context,
  api,
  openApp,
}) => {
  const { dietitian, client } = await createPractice(api);
  const program = await createProgram(api, dietitian, { dayCount: 2 });
  await openApp(page, { user: client });
  const prefetch = page.waitForEvent(
    'requestfinished',
    (request) => request.method() === 'GET' && request.url().endsWith(program.id),
  );
  await page.getByRole('tab', { name: 'Programs' }).click();
  await prefetch;
  await context.setOffline(true);

  await pressButton(page, /Bahar dengesi/);
  await expect(page.getByText('1 elma, 2 tam ceviz')).toBeVisible();
  await pressButton(page, 'Export as PDF');
  await expect(getFirstPdfPage(page)).toBeVisible();
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share');

  expect((await download).suggestedFilename()).toBe('Bahar dengesi.pdf');
});

test('a 90-day program is edited, exported, and reopened from its stored PDF', async ({ page, api, openApp }) => {
  const { dietitian } = await createPractice(api);
  const program = await createProgram(api, dietitian, { dayCount: 90 });
  await openApp(page, { user: dietitian });
  await openRecordPrograms(page);
  await pressButton(page, /Bahar dengesi/);

  await page.getByRole('textbox', { name: 'Kuşluk items' }).fill('1 armut');
  await pressButton(page, 'Save changes');
  await expect(page.getByText('Program updated.')).toBeVisible();
  await pressButton(page, 'Export as PDF');
  await expect(getFirstPdfPage(page)).toBeVisible({ timeout: 30_000 });
  await page.getByRole('button', { name: 'Back' }).last().click();
  await pressButton(page, 'More actions');
  await pressButton(page, /Open the last exported PDF/);

  await expect(getFirstPdfPage(page)).toBeVisible({ timeout: 30_000 });
  const { days } = await api.request('GET', `/programs/${program.id}`, { user: dietitian });
  expect(days.slice(1, 4).map((day) => day.meals[1].items)).toEqual([
    '1 elma, 2 tam ceviz',
    '1 armut',
    '1 elma, 2 tam ceviz',
  ]);
});

test('an edit that conflicts with another device is saved once the dietitian chooses it', async ({
  page,
  api,
  openApp,
}) => {
  const { dietitian } = await createPractice(api);
  const program = await createProgram(api, dietitian);
  await openApp(page, { user: dietitian });
  await openRecordPrograms(page);
  await pressButton(page, /Bahar dengesi/);
  await page.getByRole('textbox', { name: 'Kuşluk items' }).fill('1 armut');
  await api.request('POST', `/programs/${program.id}/archive`, { user: dietitian });

  await pressButton(page, 'Assign again');
  await pressButton(page, 'Assign my version');

  await expect(page.getByText('Program assigned.')).toBeVisible();
  const { days } = await api.request('GET', `/programs/${program.id}`, { user: dietitian });
  expect(days[2].meals[1].items).toBe('1 armut');
});

test('an exported report is stored and reopens', async ({ page, api, openApp }) => {
  const { dietitian } = await createPractice(api);
  await openApp(page, { user: dietitian });
  await page.getByRole('tab', { name: 'Finance' }).click();
  await page.getByRole('tab', { name: /Report/ }).click();

  await pressButton(page, 'Export as PDF');
  await expect(getFirstPdfPage(page)).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /last exported PDF/);

  await expect(getFirstPdfPage(page)).toBeVisible();
});
