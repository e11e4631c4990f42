import type { Page } from '@playwright/test';

import { createConfirmedAppointment, createPendingAppointment, createPublishedDietitian } from '../support';
import { emulateLargeText } from '../support/largeText';
import { emulatePhone, PHONES } from '../support/preview';
import { createProgram } from '../support/programs';
import { expect, test } from '../support/screenshots';

const LARGE_PHONE = { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } };
const LAYOUTS = [
  { name: 'large-text-small', phone: PHONES.small, hasLargeText: true },
  { name: 'large-phone', phone: LARGE_PHONE, hasLargeText: false },
];

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

// An unseeded server keeps these users out of the other screenshots.
test.use({ isMobile: true, isSeeded: false });

for (const { name, phone, hasLargeText } of LAYOUTS) {
  test(`long names, ${name}`, async ({ page, api, openApp, capture }) => {
    const captureScreen = (screenName: string) => capture(`${name}-${screenName}`);
    const client = await api.signUpClient('Muhammed Abdülkadir Hacıosmanoğulları');
    const dietitian = await createPublishedDietitian(api, {
      fullName: 'Ayşegül Nurdan Karaosmanoğlu Büyükçekmeceli',
      profile: { city: 'Kahramanmaraş', district: 'Dulkadiroğlu', priceOnline: 1_250_050, priceInPerson: 1_500_000 },
    });
    const session = await createConfirmedAppointment(api, { client, dietitian, start: '2027-03-02T15:00:00+03:00' });
    await createPendingAppointment(api, { client, dietitian, start: '2027-03-05T10:00:00+03:00', mode: 'in_person' });
    await createProgram(api, dietitian, { title: 'İnsülin direnci için Akdeniz tipi beslenme' });
    await openApp(page, { user: client, locale: 'tr' });
    await emulatePhone(page, phone);
    if (hasLargeText) {
      await emulateLargeText(page);
    }

    await expect(page.getByText('1 diyetisyen', { exact: true })).toBeVisible();
    await captureScreen('search');
    await page.getByText('Büyükçekmeceli').click();
    await captureScreen('profile');
    await pressButton(page, /^Randevu al$/);
    await page
      .getByRole('radio', { name: /^\d\d:\d\d$/ })
      .first()
      .click();
    await captureScreen('booking');
    await pressButton(page, 'Geri');
    await pressButton(page, 'Geri');

    await openTab(page, 'Randevular');
    await captureScreen('appointments');
    await pressButton(page, /Online, Onaylandı$/);
    await captureScreen('detail');
    await pressButton(page, 'Geri');
    await pressButton(page, /^Bildirimler/);
    await captureScreen('inbox');
    await pressButton(page, 'Geri');

    await openTab(page, 'Programlar');
    await captureScreen('programs');
    await pressButton(page, /İnsülin direnci/);
    await captureScreen('program');
    await pressButton(page, 'Geri');

    await openTab(page, 'Hesap');
    await captureScreen('account');
    await pressButton(page, /Destek ve yasal/);
    await captureScreen('support');
    await pressButton(page, 'Geri');

    await api.setClock('2027-03-06T09:00:00+03:00');
    await api.request('POST', `/appointments/${session.id}/complete`, { user: dietitian });
    await openTab(page, 'Randevular');
    await expect(page.getByText('Son görüşmeniz')).toBeVisible();
    await captureScreen('last-session');
  });

  test(`welcome, ${name}`, async ({ page, openApp, capture }) => {
    await openApp(page, { locale: 'tr' });
    await emulatePhone(page, phone);
    if (hasLargeText) {
      await emulateLargeText(page);
    }
    await capture(`${name}-welcome`);
  });
}
