import { createConfirmedAppointment, createPublishedDietitian, expect, test } from '../support';

test('rating display: the third review replaces "New" with the mean', async ({ page, api, openApp }) => {
  const dietitian = await createPublishedDietitian(api);
  const visits = [];
  for (const hour of [10, 11, 12]) {
    const client = await api.signUpClient();
    const { id } = await createConfirmedAppointment(api, {
      client,
      dietitian,
      start: `2027-03-01T${hour}:00:00+03:00`,
    });
    visits.push({ client, path: `/appointments/${id}` });
  }
  await api.setClock('2027-03-01T15:00:00+03:00');
  for (const { path } of visits) {
    await api.request('POST', `${path}/complete`, { user: dietitian });
  }
  for (const { client, path } of visits.slice(0, 2)) {
    await api.request('PUT', `${path}/review`, { user: client, body: { stars: 5 } });
  }
  await openApp(page, { user: visits[2].client });
  await page.getByRole('tab', { name: 'Appointments' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await page.getByRole('button', { name: /Elif Aydın.*Completed/ }).click();
  const profileLink = page.getByRole('button', { name: /Dyt\. Elif Aydın Karşıyaka/ });
  const newBadge = page.getByText('New', { exact: true }).filter({ visible: true });
  await profileLink.click();
  await expect(newBadge.first()).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).last().click();

  await page.getByRole('button', { name: 'Rate', exact: true }).click();
  await page.getByRole('slider', { name: 'Rating' }).locator('[tabindex]').nth(3).click();
  await page.getByRole('button', { name: 'Send review' }).click();

  await expect(page.getByRole('img', { name: '4 stars' })).toBeVisible();
  await profileLink.click();
  await expect(page.getByRole('img', { name: /Rated 4\.7 out of 5/ }).first()).toBeVisible();
  await expect(newBadge).toHaveCount(0);
});
