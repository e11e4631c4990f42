import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createConfirmedAppointment, createPendingAppointment, createPublishedDietitian } from '../support/factories';
import { emulateLargeText } from '../support/largeText';
import { emulatePhone, PHONES } from '../support/preview';
import { createProgram } from '../support/programs';
import { test } from '../support/screenshots';

const CLIENT_NAME = 'Muhammed Abdülkerim Küçükkaraosmanoğlu';
const LAYOUTS = {
  'large-text': { phone: PHONES.regular, hasLargeText: true },
  'large-text-small': { phone: PHONES.small, hasLargeText: true },
  wide: { phone: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } }, hasLargeText: false },
};

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const pressTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

/** Long names and large amounts, with one appointment that has ended, one that is next, and one request. */
async function createPractice(api) {
  await api.setClock('2027-03-01T07:00:00+03:00');
  const dietitian = await createPublishedDietitian(api, { fullName: 'Şehrinaz Gülbahar Kahramanoğulları' });
  const client = await api.signUpClient(CLIENT_NAME);
  for (const start of ['2027-03-01T10:00:00+03:00', '2027-03-02T10:00:00+03:00']) {
    await createConfirmedAppointment(api, { client, dietitian, start });
  }
  await api.setClock('2027-03-02T09:51:00+03:00');
  await createPendingAppointment(api, { client, dietitian, start: '2027-03-02T15:00:00+03:00' });
  const { recordId } = await createProgram(api, dietitian, {
    title: 'İnsülin direnci için bahar programı',
    status: 'draft',
  });
  const requests = [
    ['PUT', `/records/${recordId}`, { birthYear: 1971, heightCm: 188, goal: 'Kan şekerini dengelemek' }],
    [
      'POST',
      `/records/${recordId}/measurements`,
      { id: randomUUID(), date: '2026-11-02', weightKg: 131.5, waistCm: 128 },
    ],
    [
      'POST',
      `/records/${recordId}/measurements`,
      { id: randomUUID(), date: '2027-03-01', weightKg: 118.25, waistCm: 116.5 },
    ],
    [
      'PUT',
      `/ledger-entries/${randomUUID()}`,
      { type: 'income', category: 'consulting', date: '2027-03-01', amount: 125_000_050 },
    ],
  ];
  for (const [method, path, body] of requests) {
    await api.request(method, path, { user: dietitian, body });
  }
  return dietitian;
}

// Chromium scales text only in mobile emulation.
test.use({ isMobile: true, isSeeded: false });

for (const [name, { phone, hasLargeText }] of Object.entries(LAYOUTS)) {
  test(name, async ({ page, api, openApp, capture }) => {
    await openApp(page, { user: await createPractice(api), locale: 'tr' });
    await emulatePhone(page, phone);
    if (hasLargeText) {
      await emulateLargeText(page);
    }
    await page.getByRole('heading', { name: 'Bugün' }).waitFor();
    await capture(`dashboard-${name}`);
    await pressTab(page, 'Takvim');
    await capture(`calendar-${name}`);
    await pressTab(page, 'Finans');
    await capture(`accounting-${name}`);
    await pressTab(page, 'Rapor');
    await capture(`report-${name}`);
    await pressTab(page, 'Hesap');
    await pressButton(page, 'Çalışma saatleri');
    await capture(`hours-${name}`);
    await pressButton(page, 'Geri');
    await pressButton(page, 'Profilim');
    await capture(`profile-${name}`);
    await pressButton(page, 'Geri');
    await pressTab(page, 'Danışanlar');
    await capture(`clients-${name}`);
    await pressButton(page, CLIENT_NAME);
    await capture(`record-${name}`);
    await page.getByRole('button', { name: /131,5 kg/ }).scrollIntoViewIfNeeded();
    await capture(`measurements-${name}`);
    await pressTab(page, 'Program');
    await pressButton(page, 'İnsülin direnci');
    await capture(`editor-${name}`);
  });
}
