import { createPublishedDietitian, expect, test } from './support';
import { locateDietitianCards } from './support/booking';
import { signUp } from './support/signUp';

const CLINIC_ADDRESS = 'Alsancak Mah. Kıbrıs Şehitleri Cad. No: 48';

test('a new client filters, books, and sees the confirmed booking with its address', async ({
  page,
  api,
  openApp,
  openSecondApp,
}) => {
  const dietitian = await createPublishedDietitian(api, { profile: { clinicAddress: CLINIC_ADDRESS } });
  await createPublishedDietitian(api, { fullName: 'Mert Kaya', profile: { modes: ['online'] } });
  await openApp(page);
  await signUp(page, 'client', 'Deniz Yılmaz');

  await page.getByRole('button', { name: 'Session', exact: true }).click();
  await page.getByRole('radio', { name: 'In person' }).click();
  await expect(locateDietitianCards(page)).toHaveText([/Elif Aydın/]);
  await page.getByRole('button', { name: 'Book Elif Aydın: Today 11:00' }).click();
  await page.getByRole('button', { name: 'Request booking' }).click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await expect(page.getByText(CLINIC_ADDRESS)).toBeHidden();

  const dietitianPage = await openSecondApp({ user: dietitian });
  await dietitianPage.getByRole('button', { name: 'Pending requests, 1' }).click();
  await dietitianPage.getByRole('button', { name: 'Confirm', exact: true }).click();

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  await expect(page.getByText(CLINIC_ADDRESS)).toBeVisible();
});
