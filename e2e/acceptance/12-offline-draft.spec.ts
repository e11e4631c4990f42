import { createPendingAppointment, createPublishedDietitian, expect, test } from '../support';

const NOTE_TEXT = 'Akşam atıştırmaları azaldı.';

test('Offline draft', async ({ page, context, api, openApp }) => {
  const dietitian = await createPublishedDietitian(api);
  await createPendingAppointment(api, { client: await api.signUpClient('Deniz Yılmaz'), dietitian });
  const [record] = (await api.request('GET', '/records', { user: dietitian })).items;
  await openApp(page, { user: dietitian });
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: /Deniz Yılmaz.*No visit yet/ }).click();
  await page.getByRole('tab', { name: 'Notes' }).click();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE_TEXT);
  await page.getByRole('button', { name: 'Save' }).click();

  const noteCard = page.getByRole('button', { name: NOTE_TEXT });
  await expect(noteCard).toContainText('Waiting to send');
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();

  await context.setOffline(false);

  await expect(noteCard).not.toContainText('Waiting to send');
  const notes = await api.request('GET', `/records/${record.id}/notes`, { user: dietitian });
  expect(notes.items).toMatchObject([{ body: NOTE_TEXT }]);
});
