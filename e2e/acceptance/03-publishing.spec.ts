import { expect, test } from '../support';
import { fillProfile, signUpAsDietitian } from '../support/onboarding';

test('Publishing: a missing license number blocks it and is named', async ({ page, openApp }) => {
  await openApp(page);
  await signUpAsDietitian(page);
  await fillProfile(page, { licenseNo: '' });

  await page.getByRole('switch', { name: 'Publish' }).click();

  await expect(page.getByText('To publish, complete: License number', { exact: true })).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('switch', { name: 'Publish' })).not.toBeChecked();
  await expect(page.getByRole('dialog')).toBeHidden();
});
