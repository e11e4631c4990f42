import { createPublishedDietitian, expect, test } from '../support';
import { locateSlots } from '../support/booking';

test('Double booking', async ({ page, api, openApp, openSecondApp }) => {
  await createPublishedDietitian(api, { workingHours: { ranges: [{ weekday: 2, start: '09:00', end: '12:00' }] } });
  await openApp(page, { user: await api.signUpClient('Deniz Yılmaz') });
  const secondPage = await openSecondApp({ user: await api.signUpClient('Ali Demir') });
  for (const clientPage of [page, secondPage]) {
    await clientPage.getByRole('button', { name: 'Book Elif Aydın: Tomorrow 10:00' }).click();
    await expect(clientPage.getByRole('radio', { name: '10:00' })).toBeChecked();
  }

  await page.getByRole('button', { name: 'Request booking' }).click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await secondPage.getByRole('button', { name: 'Request booking' }).click();

  await expect(secondPage.getByRole('alert')).toContainText('Slot taken');
  await expect(locateSlots(secondPage)).toHaveText(['09:00', '11:00']);
});
