import type { Page } from '@playwright/test';
import { TEST_CODE } from './api';

/** Creates an account, starting from Welcome. */
export async function signUp(page: Page, role: 'client' | 'dietitian', fullName: string) {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('0544 111 22 33');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Verification code' }).fill(TEST_CODE);
  await page.getByRole('radio', { name: `I am a ${role}` }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill(fullName);
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click();
  await page.getByRole('checkbox', { name: 'I have read the KVKK notice' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();
}
