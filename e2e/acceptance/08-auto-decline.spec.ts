import { createPendingAppointment, createPublishedDietitian, expect, test } from '../support';

test('Auto-decline', async ({ page, api, openApp }) => {
  const client = await api.signUpClient();
  const dietitian = await createPublishedDietitian(api);
  await createPendingAppointment(api, { client, dietitian, start: '2027-03-04T10:00:00+03:00' });
  await openApp(page, { user: client });
  await page.getByRole('tab', { name: 'Appointments' }).click();
  await expect(page.getByRole('button', { name: /Pending/ })).toBeVisible();

  await api.setClock('2027-03-02T07:01:00+03:00');
  await api.runJobs();

  await expect
    .poll(() => page.evaluate(() => window.preview.displayedNotifications.map(({ title }) => title)))
    .toEqual(['Request expired']);
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /Request expired/ }).click();
  await expect(page.getByText('Declined', { exact: true }).last()).toBeVisible();
});
