import { expect, test } from '../support';

const WRONG_CODE = '000000';

test('Wrong code', async ({ page, openApp }) => {
  await openApp(page);
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('0532 123 45 67');
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Verification code' });

  for (const attemptsLeft of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await codeField.fill(WRONG_CODE);
    await expect(page.getByRole('alert')).toHaveText(`Wrong code. ${attemptsLeft} left.`);
  }
  await codeField.fill(WRONG_CODE);

  await expect(page.getByRole('alert')).toHaveText('Too many wrong attempts. Request a new code.');
  await expect(codeField).not.toBeEditable();
  await expect(page.getByRole('button', { name: /^Send a new code/ })).toBeVisible();
});
