import { expect, test } from '../support/screenshots';

const ELIF_CARD = { name: /^Elif Aydın/ };
const ELIF_SLOT = { name: /^(Book Elif Aydın|Elif Aydın ile randevu al)/ };

async function searchByName(page, name) {
  await page.getByRole('searchbox').fill(name);
  await expect(page.getByText(/^1 (diyetisyen|dietitian)$/)).toBeVisible();
}

async function openBooking(page) {
  await searchByName(page, 'elif');
  await page.getByRole('button', ELIF_SLOT).last().click();
  await expect(page.getByRole('radio', { name: /^\d\d:\d\d$/, checked: true })).toBeVisible();
}

test('search', async ({ page, captureVariants, demoClient }) => {
  await captureVariants('search', demoClient, () => page.getByRole('button', { name: /: / }).first().waitFor());
});

test('filters', async ({ page, captureVariants, demoClient }) => {
  await captureVariants('filters', demoClient, async (selectText) => {
    await page.getByRole('button', { name: selectText('Filtreler', 'Filters') }).click();
    await page.getByRole('radio', { name: selectText('Diyabet', 'Diabetes') }).click();
  });
});

test('search states', async ({ page, openApp, capture, demoClient, forceOffline }) => {
  await openApp(page, { user: demoClient, locale: 'tr' });
  await page.getByRole('button', { name: 'Şehir', exact: true }).click();
  await capture('city-sheet');
  await page.getByRole('radio', { name: 'İzmir' }).click();
  await capture('search-filtered');
  await page.getByRole('searchbox').fill('zzz');
  await expect(page.getByText('Eşleşen diyetisyen yok')).toBeVisible();
  await capture('search-empty');
  await page.getByRole('button', { name: 'Filtreleri temizle' }).click();
  await searchByName(page, 'karaosman');
  await forceOffline();
  await capture('search-offline');
});

test('profile', async ({ page, captureVariants, demoClient }) => {
  await captureVariants('profile', demoClient, async (selectText) => {
    await searchByName(page, 'elif');
    await page.getByRole('button', ELIF_CARD).first().click();
    await expect(page.getByText(selectText('Hakkında', 'About'))).toBeVisible();
  });
});

test('reviews', async ({ page, openApp, capture, demoClient, forceOffline }) => {
  await openApp(page, { user: demoClient, locale: 'tr' });
  await searchByName(page, 'elif');
  await page.getByRole('button', ELIF_CARD).first().click();
  await page.getByText('Hakkında').hover();
  await page.mouse.wheel(0, 560);
  await capture('profile-reviews');
  await forceOffline();
  await capture('profile-offline');
});

test('booking', async ({ page, captureVariants, demoClient }) => {
  await captureVariants('booking', demoClient, () => openBooking(page));
});

test('booking states', async ({ page, openApp, capture, demoClient, forceOffline }) => {
  await page.route('**/appointments', (route) =>
    route.fulfill({ status: 409, json: { code: 'slot_taken', message: 'Forced by a screenshot spec' } }),
  );
  await openApp(page, { user: demoClient, locale: 'tr' });
  await openBooking(page);
  await page.getByRole('textbox', { name: 'Not (isteğe bağlı)' }).fill('Tahlil sonuçlarımı getireceğim.');
  await page.getByRole('button', { name: 'Randevu iste' }).click();
  await capture('booking-slot-taken');
  await page.getByRole('radio', { name: /^7 Mart Pazar/ }).click();
  await capture('booking-full-day');
  await page.getByRole('button', { name: /^Uygun güne git/ }).click();
  await page
    .getByRole('radio', { name: /^\d\d:\d\d$/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Not (isteğe bağlı)' }).fill('Tahlillerim hazır. '.repeat(27));
  await page.getByRole('button', { name: 'Randevu iste' }).click();
  await capture('booking-invalid');
  await forceOffline();
  await capture('booking-offline');
});

for (const state of ['loading', 'error']) {
  test(`search ${state}`, async ({ page, openApp, capture, demoClient, forceLoading, forceError }) => {
    await (state === 'loading' ? forceLoading : forceError)(/^\/dietitians$/);
    await openApp(page, { user: demoClient, locale: 'tr' });
    await expect(page.getByRole('searchbox')).toBeVisible();
    await capture(`search-${state}`);
  });

  test(`profile and booking ${state}`, async ({ page, openApp, capture, demoClient, forceLoading, forceError }) => {
    await (state === 'loading' ? forceLoading : forceError)(/^\/dietitians\//);
    await openApp(page, { user: demoClient, locale: 'tr' });
    await searchByName(page, 'elif');
    await page.getByRole('button', ELIF_CARD).first().click();
    await capture(`profile-${state}`);
    await page.getByRole('button', { name: 'Geri' }).click();
    await page.getByRole('button', ELIF_SLOT).first().click();
    await capture(`booking-${state}`);
  });
}
