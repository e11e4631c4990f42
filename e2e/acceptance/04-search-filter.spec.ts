import { createPublishedDietitian, expect, test } from '../support';
import { locateDietitianCards } from '../support/booking';

test('Search filter', async ({ page, api, openApp }) => {
  await createPublishedDietitian(api, { fullName: 'Elif Aydın', profile: { city: 'İzmir', district: 'Konak' } });
  await createPublishedDietitian(api, { fullName: 'Mert Kaya', profile: { city: 'Ankara', district: 'Çankaya' } });
  await openApp(page, { user: await api.signUpClient() });
  await expect(locateDietitianCards(page)).toHaveCount(2);

  await page.getByRole('button', { name: 'City' }).click();
  await page.getByRole('radio', { name: 'İzmir' }).click();

  await expect(locateDietitianCards(page)).toHaveText([/Elif Aydın/]);
});
