import type { Page } from '@playwright/test';

import { createConfirmedAppointment, createPublishedDietitian, TEST_CODE } from '../support';
import { expect, test } from '../support/screenshots';

const ROWS = {
  edit: /fotoğrafı düzenle|Edit name and photo/,
  phone: /Numarayı değiştir|Change number/,
  support: /Destek ve yasal|Support & Legal/,
  deletion: /Hesabı sil|Delete account/,
};
const NEW_TICKET = /Yeni talep|New ticket/;

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();

async function openAccount(page: Page, ...buttonNames: (string | RegExp)[]) {
  await page.getByRole('tab', { name: /Hesap|Account/ }).click();
  for (const name of buttonNames) {
    await pressButton(page, name);
  }
}

test('client screens', async ({ page, demoClient, captureVariants }) => {
  await captureVariants('account-client', demoClient, () => openAccount(page));
  await captureVariants('edit', demoClient, () => openAccount(page, ROWS.edit));
  await captureVariants('phone', demoClient, () => openAccount(page, ROWS.phone));
  await captureVariants('delete-client', demoClient, () => openAccount(page, ROWS.deletion));
});

test('dietitian screens', async ({ page, demoDietitian, captureVariants }) => {
  await captureVariants('account-dietitian', demoDietitian, () => openAccount(page));
  await captureVariants('delete-dietitian', demoDietitian, () => openAccount(page, ROWS.deletion));
});

test('support screens', async ({ page, demoClient, captureVariants }) => {
  await captureVariants('support', demoClient, () => openAccount(page, ROWS.support));
  await captureVariants('ticket', demoClient, () => openAccount(page, ROWS.support, /kameram açılmadı/));
  await captureVariants('new-ticket', demoClient, () => openAccount(page, ROWS.support, NEW_TICKET));
});

test('new user with a long name', async ({ page, api, openApp, capture }) => {
  await openApp(page, { user: await api.signUpClient('Ayşegül Nurdan Karaosmanoğlu Büyükçekmeceli'), locale: 'tr' });
  await openAccount(page);
  await capture('account-long-name');
  await pressButton(page, ROWS.support);
  await capture('support-empty');
});

test('ticket from an appointment', async ({ page, api, openApp, capture }) => {
  const client = await api.signUpClient('Nehir Aksu');
  const dietitian = await createPublishedDietitian(api, { fullName: 'Selin Arslan' });
  await createConfirmedAppointment(api, { client, dietitian, start: '2027-03-02T15:00:00+03:00' });
  await openApp(page, { user: client, locale: 'tr' });
  await page.getByRole('tab', { name: 'Randevular' }).click();
  await pressButton(page, /Selin Arslan/);
  await pressButton(page, /destekle iletişime geç/);
  await expect(page.getByRole('textbox', { name: 'Konu' })).toBeVisible();
  await capture('new-ticket-appointment');
  await pressButton(page, 'Gönder');
  await expect(page.getByText('İlgili randevu')).toBeVisible();
  await capture('ticket-appointment');
});

test.describe('states', () => {
  test.beforeEach(({ page, openApp, demoClient }) => openApp(page, { user: demoClient, locale: 'tr' }));

  test('account sheets', async ({ page, capture }) => {
    await openAccount(page, /^Dil/);
    await capture('language');
    await page.getByRole('radio', { name: 'Türkçe' }).click();
    await pressButton(page, 'Çıkış yap');
    await capture('sign-out');
  });

  test('account offline', async ({ page, capture, forceOffline }) => {
    await openAccount(page);
    await forceOffline();
    await capture('account-offline');
  });

  test('name without text', async ({ page, capture, forceOffline }) => {
    await openAccount(page, ROWS.edit);
    await page.getByRole('textbox', { name: 'Ad soyad' }).fill('');
    await pressButton(page, 'Kaydet');
    await capture('edit-invalid');
    await forceOffline();
    await capture('edit-offline');
  });

  for (const row of ['phone', 'deletion', 'support'] as const) {
    test(`${row} offline`, async ({ page, capture, forceOffline }) => {
      await openAccount(page, ROWS[row]);
      await page.waitForLoadState('networkidle');
      await forceOffline();
      await capture(`${row}-offline`);
    });
  }

  for (const state of ['loading', 'error']) {
    test(`ticket ${state}`, async ({ page, capture, forceLoading, forceError }) => {
      await (state === 'loading' ? forceLoading : forceError)(/^\/tickets\/.+/);
      await openAccount(page, /^Bildirimler/, /Destek/);
      await capture(`ticket-${state}`);
    });
  }

  test('phone change', async ({ page, capture }) => {
    await openAccount(page, ROWS.phone);
    await page.getByRole('textbox', { name: 'Yeni cep telefonu' }).fill('5550000001');
    await pressButton(page, 'Devam et');
    await capture('phone-invalid');
    await page.getByRole('textbox', { name: 'Yeni cep telefonu' }).fill('5339998877');
    await pressButton(page, 'Devam et');
    await page.getByRole('textbox', { name: 'Doğrulama kodu' }).fill(TEST_CODE);
    await expect(page.getByRole('dialog').getByText('533 999 88 77')).toBeVisible();
    await capture('phone-second-code');
  });

  test('deletion', async ({ page, capture, forceError }) => {
    await openAccount(page, ROWS.deletion, 'Hesabımı sil');
    await capture('delete-confirmation');
    await forceError(/^\/users\/me$/);
    await pressButton(page, 'Kalıcı olarak sil');
    await capture('delete-error');
  });

  test('tickets loading', async ({ page, capture, forceLoading }) => {
    await forceLoading(/^\/tickets$/);
    await openAccount(page, ROWS.support);
    await capture('support-loading');
  });

  test('tickets error', async ({ page, capture, forceError }) => {
    await forceError(/^\/tickets$/);
    await openAccount(page, ROWS.support);
    await capture('support-error');
  });

  test('open ticket', async ({ page, capture }) => {
    await openAccount(page, ROWS.support, /Seans makbuzu/);
    await capture('ticket-open');
  });

  test('new ticket', async ({ page, capture, forceOffline }) => {
    await openAccount(page, ROWS.support, NEW_TICKET, 'Gönder');
    await capture('new-ticket-invalid');
    await forceOffline();
    await capture('new-ticket-offline');
  });
});
