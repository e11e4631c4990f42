import type { Page } from '@playwright/test';

import { TEST_CODE } from '../support';
import { expect, test } from '../support/screenshots';

type SelectText = (turkish: string, english: string) => string;

const selectTurkish: SelectText = (turkish) => turkish;

let phoneCount = 0;

/** Uses a new number each time, so that no resend wait carries over. */
async function requestCode(page: Page, selectText = selectTurkish) {
  phoneCount += 1;
  await page
    .getByRole('textbox', { name: selectText('Cep telefonu', 'Mobile number') })
    .fill(`${5321234500 + phoneCount}`);
  await page.getByRole('button', { name: selectText('Kod gönder', 'Send code') }).click();
  return page.getByRole('textbox', { name: selectText('Doğrulama kodu', 'Verification code') });
}

test('welcome', async ({ page, captureVariants }) => {
  await captureVariants('welcome', undefined, () => page.getByRole('textbox').fill('5550000001'));
});

test('code', async ({ page, captureVariants }) => {
  await captureVariants('code', undefined, async (selectText) => (await requestCode(page, selectText)).fill('1234'));
});

test('sign-up', async ({ page, captureVariants }) => {
  await captureVariants('sign-up', undefined, async (selectText) => {
    await (await requestCode(page, selectText)).fill(TEST_CODE);
    await page.getByRole('radio').first().click();
    await page.getByRole('textbox', { name: selectText('Ad soyad', 'Full name') }).fill('Deniz Yılmaz');
    await page.getByRole('checkbox').first().click();
  });
});

test('legal document', async ({ page, captureVariants }) => {
  await captureVariants('legal', undefined, async () => {
    await page.getByRole('link', { name: /KVKK/ }).click();
    await expect(page.getByText(/Son güncelleme|Last updated/)).toBeVisible();
  });
});

test.describe('states', () => {
  test.beforeEach(({ page, openApp }) => openApp(page, { locale: 'tr' }));

  test('welcome with an invalid number', async ({ page, capture }) => {
    await page.getByRole('textbox').fill('0232 123 45 67');
    await page.getByRole('button', { name: 'Kod gönder' }).click();
    await capture('welcome-invalid');
  });

  test('welcome while sending', async ({ page, capture, forceLoading }) => {
    await forceLoading(/^\/auth\/code$/);
    await requestCode(page);
    await capture('welcome-submitting');
  });

  test('welcome after an error', async ({ page, capture, forceError }) => {
    await forceError(/^\/auth\/code$/);
    await requestCode(page);
    await capture('welcome-error');
  });

  test('welcome offline', async ({ page, capture, forceOffline }) => {
    await expect(page.getByRole('textbox')).toBeVisible();
    await forceOffline();
    await capture('welcome-offline');
  });

  test('support contact', async ({ page, capture }) => {
    await page.getByRole('link', { name: 'Destek' }).click();
    await capture('support-contact');
  });

  test('wrong code', async ({ page, capture }) => {
    await (await requestCode(page)).fill('000000');
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('code-invalid');
  });

  test('code offline', async ({ page, capture, forceOffline }) => {
    await (await requestCode(page)).fill('12');
    await forceOffline();
    await capture('code-offline');
  });

  test('code after an error', async ({ page, capture, forceError }) => {
    await forceError(/^\/auth\/verify$/);
    await (await requestCode(page)).fill(TEST_CODE);
    await capture('code-error');
  });

  test('sign-up after an error, then offline', async ({ page, capture, forceError, forceOffline }) => {
    await forceError(/^\/users$/);
    await (await requestCode(page)).fill(TEST_CODE);
    await page.getByRole('radio').first().click();
    await page.getByRole('textbox', { name: 'Ad soyad' }).fill('Deniz Yılmaz');
    await page.getByRole('checkbox').first().click();
    await page.getByRole('checkbox').last().click();
    await page.getByRole('button', { name: 'Hesap oluştur' }).click();
    await capture('sign-up-error');
    await forceOffline();
    await capture('sign-up-offline');
    await page.getByRole('button', { name: /^Oku: KVKK/ }).click();
    await capture('legal-offline');
  });

  test('sign-up with missing fields', async ({ page, capture }) => {
    await (await requestCode(page)).fill(TEST_CODE);
    await page.getByRole('button', { name: 'Hesap oluştur' }).click();
    await capture('sign-up-invalid');
  });

  test('leaving sign-up', async ({ page, capture }) => {
    await (await requestCode(page)).fill(TEST_CODE);
    await page.getByRole('radio').last().click();
    await page.getByRole('button', { name: 'Geri' }).last().click();
    await capture('sign-up-discard');
  });

  test('legal document loading', async ({ page, capture, forceLoading }) => {
    await forceLoading(/^\/legal\//);
    await page.getByRole('link', { name: /KVKK/ }).click();
    await capture('legal-loading');
  });

  test('legal document error', async ({ page, capture, forceError }) => {
    await forceError(/^\/legal\//);
    await page.getByRole('link', { name: /KVKK/ }).click();
    await capture('legal-error');
  });
});
