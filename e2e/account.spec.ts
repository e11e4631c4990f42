import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

import { createConfirmedAppointment, createPublishedDietitian, expect, test, TEST_CODE } from './support';

async function openAccountRow(page: Page, name: string | RegExp) {
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name }).click();
}

async function enterCodeSentTo(page: Page, formattedPhone: string) {
  await expect(page.getByRole('dialog').getByText(`that we sent to ${formattedPhone}`)).toBeVisible();
  await page.getByRole('textbox', { name: 'Verification code' }).fill(TEST_CODE);
}

test('a phone change verifies both numbers and signs the other phone out', async ({
  page,
  api,
  openApp,
  openSecondApp,
}) => {
  const client = await api.signUpClient('Deniz Yılmaz', '+905321234567');
  await api.setClock('2027-03-01T07:05:00+03:00');
  const otherPhone = await openSecondApp({ user: await api.signIn(client.phone) });
  await openApp(page, { user: client });

  await openAccountRow(page, 'Change number');
  await page.getByRole('textbox', { name: 'New mobile number' }).fill('0533 999 88 77');
  await page.getByRole('button', { name: 'Continue' }).click();
  await enterCodeSentTo(page, '+90 532 123 45 67');
  await enterCodeSentTo(page, '+90 533 999 88 77');

  await expect(page.getByRole('button', { name: /^Deniz Yılmaz, \+90 533 999 88 77/ })).toBeVisible();
  await expect(otherPhone.getByRole('textbox', { name: 'Mobile number' })).toBeVisible();
});

test('the export is shared as a JSON file', async ({ page, api, openApp }) => {
  const client = await api.signUpClient('Işıl Şen');
  await openApp(page, { user: client });
  const downloadPromise = page.waitForEvent('download');

  await openAccountRow(page, /Export my data/);

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe('kivam-my-data-2027-03-01.json');
  expect(JSON.parse(await readFile(await download.path(), 'utf8')).account.fullName).toBe('Işıl Şen');
});

test('a deletion cancels the booking and erases the account from the phone', async ({ page, api, openApp }) => {
  const client = await api.signUpClient('Deniz Yılmaz', '+905321234567');
  const dietitian = await createPublishedDietitian(api);
  const appointment = await createConfirmedAppointment(api, { client, dietitian });
  await openApp(page, { user: client });

  await openAccountRow(page, 'Delete account');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
  await enterCodeSentTo(page, '+90 532 123 45 67');

  await expect(page.getByText('Your account is deleted.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Mobile number' })).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(client.id);
  expect(await api.request('GET', `/appointments/${appointment.id}`, { user: dietitian })).toMatchObject({
    status: 'cancelled_by_client',
    client: { fullName: '', isDeleted: true },
  });
});
