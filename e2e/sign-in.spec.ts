import type { Page } from '@playwright/test';

import { expect, test, TEST_CODE } from './support';
import { emulatePhone, PHONES } from './support/preview';

async function verifyPhone(page: Page, phone: string) {
  await page.getByRole('textbox', { name: 'Mobile number' }).pressSequentially(phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Verification code' }).pressSequentially(TEST_CODE);
}

test('a returning user stays signed in after a restart', async ({ page, api, openApp }) => {
  const { phone } = await api.signUpClient('Deniz Yılmaz');
  await api.setClock('2027-03-01T08:00:00+03:00');
  await openApp(page);
  await verifyPhone(page, phone);
  await page.getByRole('tab', { name: 'Search' }).waitFor();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
});

test('the first invalid sign-up field scrolls into view', async ({ page, openApp }) => {
  await openApp(page);
  await emulatePhone(page, PHONES.small);
  await verifyPhone(page, '0532 123 45 67');
  await page.getByRole('radio', { name: 'I am a client' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Deniz Yılmaz');

  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByText('Accept the terms of use to continue.')).toBeInViewport({ ratio: 1 });
});
