import type { Page } from '@playwright/test';
import { signUp } from './signUp';

/** Goes from Welcome to the first step of a new dietitian's setup. */
export async function signUpAsDietitian(page: Page) {
  await signUp(page, 'dietitian', 'İpek Işık');
  await page.getByRole('textbox', { name: 'Bio' }).waitFor();
}

export async function fillProfile(page: Page, { licenseNo = '48213' } = {}) {
  await page.getByRole('textbox', { name: 'Bio' }).fill('Sporcularla ve yoğun çalışanlarla çalışıyorum.');
  await page.getByRole('checkbox', { name: 'Sports nutrition' }).click();
  await page.getByRole('textbox', { name: 'License number' }).fill(licenseNo);
  await page.getByRole('button', { name: 'City', exact: true }).click();
  await page.getByRole('dialog').locator('input').fill('izmir');
  await page.getByRole('radio', { name: 'İzmir' }).click();
  await page.getByRole('button', { name: 'District', exact: true }).click();
  await page.getByRole('radio', { name: 'Bornova' }).click();
  await page.getByRole('switch', { name: 'Online' }).click();
  await page.getByRole('textbox', { name: 'Online price' }).fill('1.250,50');
}
