import type { Page } from '@playwright/test';
import { createConfirmedAppointment, createPublishedDietitian, expect, pickDateTime, test as base } from './support';

const NOTE_ID = '0b0f6c0e-5f0c-4d55-9b7c-0a8d3f0c1a11';

const test = base.extend({
  practice: async ({ api }, use) => {
    const dietitian = await createPublishedDietitian(api);
    await createConfirmedAppointment(api, { client: await api.signUpClient('Deniz Yılmaz'), dietitian });
    const [record] = (await api.request('GET', '/records', { user: dietitian })).items;
    const notesPath = `/records/${record.id}/notes`;
    await use({
      dietitian,
      putNote: (body) => api.request('PUT', `${notesPath}/${NOTE_ID}`, { user: dietitian, body }),
      getNoteBodies: async () => (await api.request('GET', notesPath, { user: dietitian })).items.map((n) => n.body),
    });
  },
});

async function openRecord(page: Page, tabName = 'Progress') {
  await page.getByRole('tab', { name: 'Clients' }).click();
  await page.getByRole('button', { name: /Deniz Yılmaz.*No visit yet/ }).click();
  await page.getByRole('tab', { name: tabName }).click();
}

async function saveNote(page: Page, buttonName: string, text: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

async function saveSheet(page: Page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('height and measurements give the BMI and the change', async ({ page, openApp, practice }) => {
  await openApp(page, { user: practice.dietitian });
  await openRecord(page);

  await page.getByRole('button', { name: 'Edit details' }).click();
  await page.getByRole('textbox', { name: 'Height' }).fill('168');
  await saveSheet(page);
  await page.getByRole('button', { name: 'Add measurement' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).pressSequentially('78,4');
  await saveSheet(page);
  await page.getByRole('button', { name: 'Add measurement' }).click();
  await page.getByRole('textbox', { name: 'Weight' }).pressSequentially('84.2');
  await page.getByRole('button', { name: /^Date/ }).click();
  await pickDateTime(page, '2026-12-07');
  await saveSheet(page);

  await expect(page.getByText('27.8')).toBeVisible();
  await expect(page.getByText('−5.8 kg · 12 weeks')).toBeVisible();
});

test('a save that the server applied before the app was killed leaves one note', async ({
  page,
  openApp,
  practice,
}) => {
  await openApp(page, { user: practice.dietitian });
  await openRecord(page, 'Notes');
  await page.route('**/notes/*', (route) => route.fetch(), { times: 1 });
  await saveNote(page, 'Add note', 'First visit');
  await expect.poll(practice.getNoteBodies).toEqual(['First visit']);

  const retryResponse = page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.url().includes('/notes/'),
  );
  await page.reload();
  await retryResponse;
  await openRecord(page, 'Notes');

  await expect(page.getByRole('button', { name: 'First visit' })).not.toContainText('Waiting to send');
  expect(await practice.getNoteBodies()).toEqual(['First visit']);
});

test('an offline edit of a note that changed elsewhere is kept as a new note', async ({
  page,
  context,
  openApp,
  practice,
}) => {
  const note = await practice.putNote({ body: 'Original' });
  await openApp(page, { user: practice.dietitian });
  await openRecord(page, 'Notes');
  await expect(page.getByText('Original')).toBeVisible();
  await context.setOffline(true);
  await saveNote(page, 'Original', 'Edited on this phone');
  await practice.putNote({ body: 'Edited elsewhere', baseUpdatedAt: note.updatedAt });
  await context.setOffline(false);

  await page.getByRole('button', { name: 'changed on another device' }).click();
  await page.getByRole('button', { name: 'Keep as a new note' }).click();

  await expect
    .poll(async () => (await practice.getNoteBodies()).sort())
    .toEqual(['Edited elsewhere', 'Edited on this phone']);
});
