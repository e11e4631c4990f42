import { createConfirmedAppointment, createPublishedDietitian, expect, test } from '../support';
import { locateSlots, openBooking } from '../support/booking';

test('Slots', async ({ page, api, openApp }) => {
  const dietitian = await createPublishedDietitian(api, {
    workingHours: { slotMinutes: 60, bufferMinutes: 0, ranges: [{ weekday: 1, start: '09:00', end: '12:00' }] },
  });
  const otherClient = await api.signUpClient('Ali Demir');
  await createConfirmedAppointment(api, { client: otherClient, dietitian, start: '2027-03-08T10:00:00+03:00' });
  await openApp(page, { user: await api.signUpClient() });
  await openBooking(page);

  await page.getByRole('button', { name: 'Next week' }).click();
  await page.getByRole('radio', { name: /^Monday 8 March/ }).click();

  await expect(locateSlots(page)).toHaveText(['09:00', '11:00']);
});
