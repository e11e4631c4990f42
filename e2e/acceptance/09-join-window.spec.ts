import { createConfirmedAppointment, createPublishedDietitian, expect, test } from '../support';

test('Join window', async ({ page, api, openApp }) => {
  const client = await api.signUpClient();
  const dietitian = await createPublishedDietitian(api);
  await createConfirmedAppointment(api, { client, dietitian, start: '2027-03-02T10:00:00+03:00' });
  await api.setClock('2027-03-02T09:40:00+03:00');
  await page.clock.install();
  await openApp(page, { user: client });
  await page.getByRole('tab', { name: 'Appointments' }).click();
  await page.getByRole('button', { name: /Elif Aydın/ }).click();
  await expect(page.getByRole('heading', { name: 'Appointment', exact: true })).toBeVisible();
  const joinButton = page.getByRole('button', { name: 'Join call' }).last();
  await expect(page.getByText('You can join in 10 min').last()).toBeVisible();
  await expect(joinButton).toBeDisabled();

  await api.setClock('2027-03-02T09:51:00+03:00');
  await page.clock.fastForward('11:00');

  await expect(joinButton).toBeEnabled();
  await joinButton.click();
  await expect(page.frameLocator('iframe[title="Video room"]').getByRole('heading')).toHaveText('Elif Aydın');
  await expect(page.getByRole('button', { name: 'Leave call' })).toBeVisible();
});
