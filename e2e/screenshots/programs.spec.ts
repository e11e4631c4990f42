import type { Page } from '@playwright/test';
import { expect, pickDateTime, test } from '../support/screenshots';

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const openPrograms = (page: Page) => page.getByRole('tab', { name: /Program/ }).click();
const waitForPdf = (page: Page) =>
  expect(page.getByRole('img', { name: 'PDF page 1', exact: true })).toBeVisible({ timeout: 30_000 });

async function openRecordPrograms(page: Page) {
  await page.getByRole('tab', { name: /Danışanlar|Clients/ }).click();
  await page.getByRole('searchbox').fill('Deniz Yılmaz');
  await pressButton(page, /Deniz Yılmaz.*(Son görüşme|Last visit)/);
  await openPrograms(page);
}

async function openEditor(page: Page, name: RegExp) {
  await openRecordPrograms(page);
  await pressButton(page, name);
}

test('editor', async ({ page, demoDietitian, captureVariants }) => {
  await captureVariants('editor', demoDietitian, () => openEditor(page, /Koruma dönemi/));
});

test('new program', async ({ page, demoDietitian, openApp, capture, forceError }) => {
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await openRecordPrograms(page);
  await capture('record');
  await pressButton(page, 'Yeni program');
  await capture('editor-empty');
  await pressButton(page, '5 öğünle başla');
  await page
    .getByRole('textbox', { name: 'Kahvaltı içeriği' })
    .fill('1 haşlanmış yumurta, 30 g beyaz peynir, 1 dilim tam buğday ekmeği');
  await pressButton(page, /^Kuşluk, 10:30/);
  await capture('editor-meal');
  await pressButton(page, 'Günü kopyala');
  await page.getByRole('checkbox', { name: /^3\. gün/ }).click();
  await page.getByRole('checkbox', { name: /^12\. gün/ }).click();
  await capture('editor-copy');
  await pressButton(page, '2 güne kopyala');
  await capture('editor-copied');
  await pressButton(page, /Başlığı ve tarihleri düzenle/);
  await pressButton(page, /^Bitiş, /);
  await pickDateTime(page, '2027-05-31');
  await pressButton(page, 'Tamam');
  await capture('editor-dates-invalid');
  await page.getByRole('radio', { name: '7 gün' }).click();
  await pressButton(page, 'Tamam');
  await capture('editor-shorten');
  await pressButton(page, 'Kısalt');
  await forceError(/^\/programs\/.+/);
  await pressButton(page, 'Danışana ata');
  await capture('editor-save-failed');
});

test('editor menu', async ({ page, demoDietitian, openApp, capture, forceOffline }) => {
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await openEditor(page, /Akdeniz dengesi/);
  await capture('editor-assigned');
  await pressButton(page, 'Diğer işlemler');
  await capture('editor-menu');
  await pressButton(page, /Programı çoğalt/);
  await capture('editor-duplicate');
  await pressButton(page, 'Kapat');
  await forceOffline();
  await capture('editor-offline');
});

test('editor states', async ({ page, demoDietitian, openApp, capture, forceLoading, forceError }) => {
  for (const [state, forceState] of Object.entries({ loading: forceLoading, error: forceError })) {
    await forceState(/^\/programs\/.+/);
    await openApp(page, { user: demoDietitian, locale: 'tr' });
    await openEditor(page, /Koruma dönemi/);
    await capture(`editor-${state}`);
  }
});

test('draft offline', async ({ page, demoDietitian, openApp, capture, forceOffline }) => {
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await openEditor(page, /Koruma dönemi/);
  await page.getByRole('textbox').first().waitFor();
  await forceOffline();
  await capture('editor-draft-offline');
});

test('report PDF', async ({ page, demoDietitian, openApp, capture }) => {
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await page.getByRole('tab', { name: 'Finans' }).click();
  await page.getByRole('tab', { name: 'Rapor' }).click();
  await pressButton(page, 'Önceki ay');
  await pressButton(page, 'PDF olarak dışa aktar');
  await waitForPdf(page);
  await capture('report-pdf');
});
