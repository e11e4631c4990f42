import type { Page } from '@playwright/test';
import { expect, test } from '../support/screenshots';

const FINANCE_PATHS = /^\/(ledger-entries|reports\/.+)$/;

const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

async function captureBothViews(page: Page, capture: (name: string) => Promise<void>, state: string) {
  await openTab(page, 'Finans');
  await openTab(page, 'Gelir ve gider');
  await capture(`accounting-${state}`);
  await openTab(page, 'Rapor');
  await capture(`report-${state}`);
}

test('accounting', async ({ page, demoDietitian, captureVariants }) => {
  await captureVariants('accounting', demoDietitian, async (selectText) => {
    await openTab(page, selectText('Finans', 'Finance'));
    await page.getByRole('button', { name: selectText('Önceki ay', 'Previous month') }).click();
    await expect(page.getByLabel(/^Net/)).toBeVisible();
  });
});

test('report', async ({ page, demoDietitian, captureVariants }) => {
  await captureVariants('report', demoDietitian, async (selectText) => {
    await openTab(page, selectText('Finans', 'Finance'));
    await openTab(page, selectText('Rapor', 'Reports'));
    await page.getByRole('radio', { name: selectText('Şubat', 'February') }).click();
  });
});

test('entry', async ({ page, demoDietitian, captureVariants }) => {
  await captureVariants('entry', demoDietitian, async (selectText) => {
    await openTab(page, selectText('Finans', 'Finance'));
    await page.getByRole('button', { name: /^(Kira|Rent)/ }).click();
  });
});

test('invalid entry', async ({ page, demoDietitian, openApp, capture }) => {
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await openTab(page, 'Finans');
  await page.getByRole('button', { name: 'Kayıt ekle' }).click();
  await page.getByRole('textbox', { name: 'Tutar' }).fill('1.25.0');
  await page.getByRole('button', { name: 'Kaydet' }).click();
  await capture('entry-invalid');
});

test('empty', async ({ page, api, openApp, capture }) => {
  await openApp(page, { user: await api.signUpDietitian('Selin Karaca'), locale: 'tr' });
  await captureBothViews(page, capture, 'empty');
});

test('loading', async ({ page, demoDietitian, openApp, capture, forceLoading }) => {
  await forceLoading(FINANCE_PATHS);
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await captureBothViews(page, capture, 'loading');
});

test('error', async ({ page, demoDietitian, openApp, capture, forceError }) => {
  await forceError(FINANCE_PATHS);
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await captureBothViews(page, capture, 'error');
});

test('offline', async ({ page, demoDietitian, openApp, capture, forceOffline }) => {
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await openTab(page, 'Finans');
  await openTab(page, 'Rapor');
  await expect(page.getByLabel(/^Net/)).toBeVisible();
  await forceOffline();
  await captureBothViews(page, capture, 'offline');
});
