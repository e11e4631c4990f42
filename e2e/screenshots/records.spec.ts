import type { Page } from '@playwright/test';
import { createPendingAppointment, createPublishedDietitian } from '../support/factories';
import { expect, test } from '../support/screenshots';

const NOTE_TEXT = 'Uyku düzeni iyileşmiş. Hafta sonu kahvaltıları için iki yeni seçenek ekleyeceğiz.';

const pressTab = (page: Page, name: string | RegExp) => page.getByRole('tab', { name }).click();
const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const openClients = (page: Page) => pressTab(page, /Danışanlar|Clients/);

async function selectClient(page: Page, name = 'Deniz Yılmaz') {
  await openClients(page);
  await page.getByRole('searchbox').fill(name);
  await pressButton(page, new RegExp(`${name}.*(Son görüşme|Last visit|görüşülmedi|No visit)`));
}

async function openRecord(page: Page, tabName: string, clientName?: string) {
  await selectClient(page, clientName);
  // A click during the slide-in would scroll the page to the tab.
  await expect(page.getByRole('button', { name: /Bilgileri düzenle|Edit details/ })).toBeInViewport({ ratio: 1 });
  await pressTab(page, tabName);
}

async function typeNote(page: Page, buttonName: string) {
  await pressButton(page, buttonName);
  await page.getByRole('textbox').fill(NOTE_TEXT);
}

test('clients', async ({ page, captureVariants, demoDietitian }) => {
  await captureVariants('clients', demoDietitian, async (selectText) => {
    await openClients(page);
    await expect(page.getByText(selectText('Son görüşme', 'Last visit')).first()).toBeVisible();
  });
});

for (const [name, turkish, english] of [
  ['measurements', 'Ölçüm', 'Progress'],
  ['notes', 'Notlar', 'Notes'],
  ['programs', 'Program', 'Programs'],
  ['appointments', 'Randevu', 'Visits'],
]) {
  test(`record ${name}`, async ({ page, captureVariants, demoDietitian }) => {
    await captureVariants(`record-${name}`, demoDietitian, (selectText) =>
      openRecord(page, selectText(turkish, english)),
    );
  });
}

test('note editor', async ({ page, captureVariants, demoDietitian }) => {
  await captureVariants('note-editor', demoDietitian, async (selectText) => {
    await openRecord(page, selectText('Notlar', 'Notes'));
    await pressButton(page, 'Akşam atıştırmaları');
  });
});

test.describe('states', () => {
  test.beforeEach(({ page, openApp, demoDietitian }) => openApp(page, { user: demoDietitian, locale: 'tr' }));

  test('no match', async ({ page, capture }) => {
    await openClients(page);
    await page.getByRole('searchbox').fill('xyz');
    await expect(page.getByText('Eşleşen danışan yok')).toBeVisible();
    await capture('clients-no-match');
  });

  test('loading', async ({ page, capture, forceLoading }) => {
    await forceLoading(/^\/records\/.+/);
    await selectClient(page);
    await capture('record-loading');
  });

  test('failed record', async ({ page, capture, forceError }) => {
    await forceError(/^\/records\/.+/);
    await selectClient(page);
    await capture('record-error');
  });

  test('sheets', async ({ page, capture }) => {
    await openRecord(page, 'Ölçüm');
    await page.getByRole('radio', { name: 'Bel' }).click();
    await pressButton(page, /79,6 kg/);
    await capture('measurement-edit');
    await pressButton(page, 'Kapat');
    await capture('record-waist');
    await pressButton(page, 'Bilgileri düzenle');
    await capture('details-edit');
    await pressButton(page, 'Kapat');
    await pressButton(page, 'Ölçüm ekle');
    await page.getByRole('textbox', { name: 'Kilo' }).fill('784');
    await pressButton(page, 'Kaydet');
    await capture('measurement-invalid');
  });

  test('queued note', async ({ page, capture, forceOffline }) => {
    await openRecord(page, 'Notlar');
    await expect(page.getByText('Akşam atıştırmaları')).toBeVisible();
    await forceOffline();
    await typeNote(page, 'Not ekle');
    await capture('note-editor-offline');
    await pressButton(page, 'Kaydet');
    await capture('notes-queued');
    await pressButton(page, 'Geri');
    await page.getByRole('searchbox').fill('');
    await capture('clients-offline');
    await pressButton(page, '1 not henüz gönderilmedi');
    await capture('unsent-notes');
  });

  test('refused note', async ({ page, capture }) => {
    const json = { code: 'note_conflict', message: '', fields: { baseUpdatedAt: 'note_changed' } };
    await page.route('**/notes/*', (route) => route.fulfill({ status: 409, json }));
    await openRecord(page, 'Notlar');
    await typeNote(page, 'Akşam atıştırmaları');
    await pressButton(page, 'Kaydet');
    await capture('notes-refused');
    await pressButton(page, 'Kaydedilemedi');
    await capture('note-editor-refused');
  });
});

test('loading list', async ({ page, openApp, capture, forceLoading, demoDietitian }) => {
  await forceLoading(/^\/records$/);
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await openClients(page);
  await capture('clients-loading');
});

test('error', async ({ page, openApp, capture, forceError, demoDietitian }) => {
  await forceError(/^\/records$/);
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await openClients(page);
  await capture('clients-error');
});

test('empty', async ({ page, api, openApp, capture }) => {
  const dietitian = await createPublishedDietitian(api, { fullName: 'Seda Korkmaz' });
  await openApp(page, { user: dietitian, locale: 'tr' });
  await openClients(page);
  await capture('clients-empty');
  const client = await api.signUpClient('Muhammed Abdülkerim Küçükkaraosmanoğlu');
  await createPendingAppointment(api, { client, dietitian, start: '2027-03-04T10:00:00+03:00' });
  await openRecord(page, 'Ölçüm', 'Muhammed');
  await capture('record-empty');
  await pressTab(page, 'Notlar');
  await capture('notes-empty');
  await pressTab(page, 'Program');
  await capture('programs-empty');
  await pressTab(page, 'Randevu');
  await capture('appointments-unconfirmed');
});
