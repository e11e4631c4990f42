import type { Page } from '@playwright/test';
import { createConfirmedAppointment, createPublishedDietitian, expect, test } from './support';
import { createProgram } from './support/programs';

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();

async function openEditor(page: Page, buttonName: string) {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await pressButton(page, /Deniz Yılmaz.*visit/);
  await page.getByRole('tab', { name: 'Programs' }).click();
  await pressButton(page, buttonName);
}

const isTextStored = (page: Page, text: string) =>
  page.evaluate((expectedText) => JSON.stringify(localStorage).includes(expectedText), text);

async function typeItems(page: Page, mealName: string) {
  await page.getByRole('textbox', { name: `${mealName} items` }).fill('1 armut');
  await expect.poll(() => isTextStored(page, '1 armut')).toBe(true);
}

let dietitian;

test.beforeEach(async ({ page, api, openApp }) => {
  dietitian = await createPublishedDietitian(api);
  await createConfirmedAppointment(api, { client: await api.signUpClient('Deniz Yılmaz'), dietitian });
  await openApp(page, { user: dietitian });
});

test('a new program that was never saved survives a restart', async ({ page }) => {
  await openEditor(page, 'New program');
  await pressButton(page, 'Start with 5 meals');
  await typeItems(page, 'Lunch');

  await page.reload();
  await openEditor(page, 'New program');

  await expect(page.getByText('Your unsaved changes were restored.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Lunch items' })).toHaveValue('1 armut');
});

test('restored edits do not overwrite a newer version without a question', async ({ page, api }) => {
  const program = await createProgram(api, dietitian);
  await openEditor(page, 'Bahar dengesi');
  await typeItems(page, 'Kuşluk');
  await page.reload();
  await api.request('POST', `/programs/${program.id}/archive`, { user: dietitian });
  await openEditor(page, 'Bahar dengesi');

  await pressButton(page, 'Assign again');

  await expect(page.getByRole('button', { name: 'Assign my version' })).toBeVisible();
});

test('discarded edits are removed from the phone', async ({ page }) => {
  await openEditor(page, 'New program');
  await pressButton(page, 'Start with 5 meals');
  await typeItems(page, 'Lunch');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect.poll(() => isTextStored(page, '1 armut')).toBe(false);
});

test('a saved program leaves no backup for the next new one', async ({ page }) => {
  await openEditor(page, 'New program');
  await pressButton(page, 'Start with 5 meals');
  await typeItems(page, 'Lunch');
  await pressButton(page, 'Save draft');
  await expect(page.getByText('Draft saved')).toBeVisible();

  await expect.poll(() => isTextStored(page, 'backup')).toBe(false);
});
