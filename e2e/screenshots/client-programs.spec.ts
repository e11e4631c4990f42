import type { Page } from '@playwright/test';
import { expect, test } from '../support/screenshots';

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const openPrograms = (page: Page) => page.getByRole('tab', { name: /Program/ }).click();
const waitForPdf = (page: Page) =>
  expect(page.getByRole('img', { name: 'PDF page 1', exact: true })).toBeVisible({ timeout: 30_000 });

test('program list', async ({ page, demoClient, captureVariants }) => {
  await captureVariants('list', demoClient, async (selectText) => {
    await openPrograms(page);
    await expect(page.getByText(selectText('Bugünün öğünleri', 'Today’s meals'))).toBeVisible();
  });
});

test('program', async ({ page, demoClient, captureVariants }) => {
  await captureVariants('program', demoClient, async () => {
    await openPrograms(page);
    await pressButton(page, /Akdeniz dengesi/);
  });
});

test('client states', async ({ page, api, demoClient, openApp, capture, forceLoading, forceError }) => {
  await openApp(page, { user: await api.signUpClient('Ece Demir'), locale: 'tr' });
  await openPrograms(page);
  await capture('list-empty');
  for (const [state, forceState] of Object.entries({ loading: forceLoading, error: forceError })) {
    await forceState(/^\/programs\/.+/);
    await openApp(page, { user: demoClient, locale: 'tr' });
    await openPrograms(page);
    await pressButton(page, /Akdeniz dengesi/);
    await capture(`program-${state}`);
  }
  for (const [state, forceState] of Object.entries({ loading: forceLoading, error: forceError })) {
    await forceState(/^\/programs$/);
    await openApp(page, { user: demoClient, locale: 'tr' });
    await openPrograms(page);
    await capture(`list-${state}`);
  }
});

test('program offline and its PDF', async ({ page, demoClient, openApp, capture, forceOffline }) => {
  await openApp(page, { user: demoClient, locale: 'tr' });
  await openPrograms(page);
  await expect(page.getByText('Bugünün öğünleri')).toBeVisible();
  await forceOffline();
  await capture('list-offline');
  await pressButton(page, /Akdeniz dengesi/);
  await page.getByRole('radio', { name: /^6\. gün/ }).click();
  await capture('program-offline');
  await pressButton(page, 'PDF olarak dışa aktar');
  await waitForPdf(page);
  await capture('program-pdf');
});
