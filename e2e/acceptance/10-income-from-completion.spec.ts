import { createConfirmedAppointment, createPublishedDietitian, expect, test } from '../support';

test('Income from completion', async ({ page, api, openApp }) => {
  const dietitian = await createPublishedDietitian(api);
  const client = await api.signUpClient('Deniz Yılmaz');
  await createConfirmedAppointment(api, { client, dietitian, mode: 'in_person', start: '2027-03-02T10:00:00+03:00' });
  await api.setClock('2027-03-02T11:05:00+03:00');
  await openApp(page, { user: dietitian });
  await page.getByRole('tab', { name: 'Finance' }).click();
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByLabel('Net, ₺0')).toBeVisible();

  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await page
    .getByRole('button', { name: /^Deniz Yılmaz/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Complete', exact: true }).click();
  await page.getByRole('button', { name: 'Mark completed' }).click();

  await page.getByRole('tab', { name: 'Finance' }).click();
  await expect(page.getByLabel('Net, ₺800')).toBeVisible();
  await page.getByRole('tab', { name: 'Accounting' }).click();
  await expect(page.getByRole('button', { name: 'Deniz Yılmaz, Session, Income, ₺800' })).toBeVisible();
});
