import { createPublishedDietitian, expect, test } from './support';
import { locateDietitianCards, locateSlots, openBooking } from './support/booking';

const MONDAYS_AND_THURSDAYS = {
  ranges: [
    { weekday: 1, start: '09:00', end: '11:00' },
    { weekday: 4, start: '14:00', end: '16:00' },
  ],
};

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test.beforeEach(async ({ page, api, openApp }) => {
    await api.setClock('2027-03-01T06:00:00+03:00');
    await createPublishedDietitian(api, { workingHours: MONDAYS_AND_THURSDAYS });
    await openApp(page, { user: await api.signUpClient() });
    await openBooking(page);
  });

  test('1 March shows the slots of Monday in Istanbul time', async ({ page }) => {
    await page.getByRole('radio', { name: /^Thursday 4 March/ }).click();

    await page.getByRole('radio', { name: /^Monday 1 March/ }).click();

    await expect(locateSlots(page)).toHaveText(['09:00', '10:00']);
  });

  test('the selected slot also shows the local time', async ({ page }) => {
    await page.getByRole('radio', { name: '09:00' }).click();

    await expect(page.getByText('28 Feb 22:00 in your phone’s time zone')).toBeVisible();
  });
});

test.describe('the date strip', () => {
  test.beforeEach(async ({ page, api, openApp }) => {
    await createPublishedDietitian(api, { workingHours: MONDAYS_AND_THURSDAYS });
    await openApp(page, { user: await api.signUpClient() });
  });

  test('leads from a full day to the next free one', async ({ page }) => {
    await openBooking(page);
    await page.getByRole('radio', { name: 'Friday 5 March, 0 free times' }).click();

    await page.getByRole('button', { name: 'Go to Monday 8 March' }).click();

    await expect(page.getByRole('radio', { name: /^Monday 8 March/, checked: true })).toBeInViewport();
  });

  test('opens on the week of the slot chosen in Search', async ({ page, api }) => {
    await api.setClock('2027-03-05T12:00:00+03:00');
    await page.reload();

    await page.getByRole('button', { name: 'Book Elif Aydın: Thu 14:00' }).click();

    await expect(page.getByRole('radio', { name: /^Thursday 11 March/, checked: true })).toBeInViewport();
  });
});

test('scrolling to the end of the results loads the next page', async ({ page, api, openApp }) => {
  await Promise.all(
    Array.from({ length: 21 }, (_, index) =>
      createPublishedDietitian(api, { fullName: `Dietitian ${index}`, profile: { priceOnline: 1000 * (index + 1) } }),
    ),
  );
  await openApp(page, { user: await api.signUpClient() });
  await page.getByRole('button', { name: 'By rating' }).click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expect(locateDietitianCards(page).first()).toContainText('Dietitian 0');

  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Dietitian 20')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
