import { expect, test } from '../support/screenshots';

const DASHBOARD_PATH = /^\/dashboard$/;

test('filled', async ({ page, demoDietitian, captureVariants }) => {
  await captureVariants('dashboard', demoDietitian, (selectText) =>
    expect(page.getByRole('button', { name: selectText('Görüşmeye katıl', 'Join call') })).toBeEnabled({
      timeout: 30_000,
    }),
  );
});

test('awaiting an outcome', async ({ page, demoDietitian, openApp, capture }) => {
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await page
    .getByRole('button', { name: /^Tamamla/ })
    .first()
    .click();
  await capture('awaiting-outcome');
});

test('empty', async ({ page, api, openApp, capture }) => {
  await openApp(page, { user: await api.signUpDietitian('Selin Karaca'), locale: 'tr' });
  await expect(page.getByText('Bugün randevunuz yok')).toBeVisible();
  await capture('empty');
});

test('loading', async ({ page, demoDietitian, openApp, capture, forceLoading }) => {
  await forceLoading(DASHBOARD_PATH);
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await capture('loading');
});

test('error', async ({ page, demoDietitian, openApp, capture, forceError }) => {
  await forceError(DASHBOARD_PATH);
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await expect(page.getByRole('button', { name: 'Tekrar dene' })).toBeVisible();
  await capture('error');
});

test('offline', async ({ page, demoDietitian, openApp, capture, forceOffline }) => {
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await expect(page.getByRole('heading', { name: 'Bugün' })).toBeVisible();
  await forceOffline();
  await capture('offline');
});
