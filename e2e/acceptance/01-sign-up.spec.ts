import { expect, test, TEST_CODE } from '../support';

test('Sign-up', async ({ page, openApp }) => {
  await openApp(page);

  await page.getByRole('textbox', { name: 'Mobile number' }).fill('0532 123 45 67');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Verification code' }).fill(TEST_CODE);
  await page.getByRole('radio', { name: 'I am a client' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Deniz Yılmaz');
  await page.getByRole('checkbox', { name: 'I accept the terms of use' }).click();
  await page.getByRole('checkbox', { name: 'I have read the KVKK notice' }).click();
  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Appointments' }).click();
  await expect(page.getByText('No appointments yet')).toBeVisible();
});
