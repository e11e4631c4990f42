import { createConfirmedAppointment, createPublishedDietitian, expect, test } from '../support';

test('late cancel: 6 hours before the start, the button is disabled and points to support', async ({
  page,
  api,
  openApp,
}) => {
  const client = await api.signUpClient();
  const dietitian = await createPublishedDietitian(api);
  await createConfirmedAppointment(api, { client, dietitian, start: '2027-03-01T13:00:00+03:00' });
  await openApp(page, { user: client });

  await page.getByRole('tab', { name: 'Appointments' }).click();
  await page.getByRole('button', { name: /Elif Aydın.*Confirmed/ }).click();

  await expect(page.getByRole('button', { name: 'Cancel appointment' })).toBeDisabled();
  await page.getByRole('button', { name: 'Contact support' }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Subject' })).not.toBeEmpty();
});
