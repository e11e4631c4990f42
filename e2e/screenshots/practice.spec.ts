import type { Page } from '@playwright/test';
import { TEST_CODE } from '../support';
import { fillProfile, signUpAsDietitian } from '../support/onboarding';
import { expect, pickDateTime, test } from '../support/screenshots';

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();

async function openCalendar(page: Page) {
  await page.getByRole('tab', { name: /Takvim|Calendar/ }).click();
  await expect(page.getByTestId('current-time')).toBeVisible();
}

async function openFromAccount(page: Page, name: RegExp) {
  await page.getByRole('tab', { name: /Hesap|Account/ }).click();
  await pressButton(page, name);
}

const PROFILE_ROW = /Profilim|My profile/;
const HOURS_ROW = /Çalışma saatleri|Working hours/;

test('calendar', async ({ page, demoDietitian, captureVariants }) => {
  await captureVariants('calendar', demoDietitian, () => openCalendar(page));
});

test('calendar across two months', async ({ page, demoDietitian, captureVariants }) => {
  await captureVariants('calendar-two-months', demoDietitian, async () => {
    await openCalendar(page);
    for (let weekCount = 0; weekCount < 4; weekCount += 1) {
      await pressButton(page, /Sonraki hafta|Next week/);
    }
  });
});

test('calendar without hours', async ({ page, api, openApp, capture }) => {
  await openApp(page, { user: await api.signUpDietitian('Selin Karaca'), locale: 'tr' });
  await openCalendar(page);
  await capture('calendar-empty');
  await pressButton(page, 'Çalışma saatiniz yok');
  await capture('hours-empty');
});

test('calendar sheets', async ({ page, demoDietitian, openApp, capture }) => {
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await openCalendar(page);
  await pressButton(page, 'Takvim rehberi');
  await capture('calendar-legend');
  await pressButton(page, /^Kapat$/);
  await pressButton(page, /^3 Mart Çarşamba, \d+ randevu/);
  await capture('calendar-day');
  await page.getByRole('dialog').getByRole('button', { name: 'Saat kapat' }).click();
  await page.getByRole('textbox').fill('Kongre');
  await capture('block-form');
  await page.getByRole('switch', { name: 'Tüm gün' }).click();
  await pressButton(page, 'Randevuya kapat');
  await capture('block-conflicts');
  await pressButton(page, /^Tamam$/);
  await capture('calendar-with-block');
  await pressButton(page, /^3 Mart Çarşamba, \d+ randevu/);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Kongre/ })
    .click();
  await capture('block');
  await pressButton(page, 'Randevuya yeniden aç');
});

test('calendar states', async ({ page, demoDietitian, openApp, capture, forceLoading, forceError, forceOffline }) => {
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await openCalendar(page);
  await forceLoading(/^\/calendar$/);
  await pressButton(page, 'Sonraki hafta');
  await capture('calendar-loading');
  await forceError(/^\/calendar$/);
  await pressButton(page, 'Sonraki hafta');
  await capture('calendar-error');
  await forceOffline();
  await pressButton(page, 'Bu hafta');
  await capture('calendar-offline');
});

test('profile', async ({ page, demoDietitian, captureVariants }) => {
  await captureVariants('profile', demoDietitian, () => openFromAccount(page, PROFILE_ROW));
});

test('profile parts', async ({ page, demoDietitian, openApp, capture }) => {
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await openFromAccount(page, PROFILE_ROW);
  await pressButton(page, 'Danışan gözüyle gör');
  await capture('profile-preview');
  await page.getByRole('button', { name: 'Geri' }).last().click();
  await pressButton(page, /^İl, /);
  await page.getByRole('dialog').locator('input').fill('is');
  await capture('profile-city');
  await pressButton(page, /^Kapat$/);
  await page.getByRole('textbox', { name: 'Yüz yüze ücret' }).fill('1.25.0');
  await pressButton(page, 'Kaydet');
  await capture('profile-invalid');
});

test('working hours', async ({ page, demoDietitian, captureVariants }) => {
  await captureVariants('hours', demoDietitian, () => openFromAccount(page, HOURS_ROW));
});

test('working hours parts', async ({ page, demoDietitian, openApp, capture }) => {
  await openApp(page, { user: demoDietitian, locale: 'tr' });
  await openFromAccount(page, HOURS_ROW);
  await pressButton(page, 'Bitiş, 12:00');
  await pickDateTime(page, '14:00');
  await capture('hours-overlap');
  await pressButton(page, 'Günlere kopyala');
  await pressButton(page, 'Hafta içi');
  await capture('hours-copy');
});

for (const [name, row, path] of [
  ['profile', PROFILE_ROW, /^\/profile$/],
  ['hours', HOURS_ROW, /^\/working-hours$/],
] as const) {
  test(`${name} states`, async ({ page, demoDietitian, openApp, capture, forceLoading, forceError }) => {
    for (const [state, forceState] of Object.entries({ loading: forceLoading, error: forceError })) {
      await forceState(path);
      await openApp(page, { user: demoDietitian, locale: 'tr' });
      await openFromAccount(page, row);
      await capture(`${name}-${state}`);
    }
  });

  test(`${name} offline`, async ({ page, demoDietitian, openApp, capture, forceOffline }) => {
    await openApp(page, { user: demoDietitian, locale: 'tr' });
    await openFromAccount(page, row);
    await expect(page.getByRole('button', { name: 'Kaydet' })).toBeVisible();
    await forceOffline();
    await capture(`${name}-offline`);
  });
}

test('publish', async ({ page, api, captureVariants }) => {
  await captureVariants('publish', await api.signUpDietitian('Selin Karaca'), (selectText) =>
    pressButton(page, selectText('Profilimi yayına hazırla', 'Get ready to publish')),
  );
});

test('onboarding', async ({ page, openApp, capture }) => {
  await openApp(page);
  await signUpAsDietitian(page);
  await capture('onboarding-profile');
  await page.getByRole('switch', { name: 'Publish' }).click();
  await capture('onboarding-missing-fields');
  await pressButton(page, 'Continue');
  await capture('onboarding-hours');
  await page.getByRole('button', { name: 'Continue' }).last().click();
  await capture('onboarding-incomplete');
  await page.getByRole('button', { name: 'Preview as a client' }).last().click();
  await capture('profile-preview-empty');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await pressButton(page, 'Complete profile');
  await fillProfile(page);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Your week')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).last().click();
  await capture('onboarding-ready');
  await pressButton(page, 'Publish profile');
  await page.getByRole('textbox', { name: 'Verification code' }).fill(TEST_CODE);
  await capture('onboarding-published');
});
