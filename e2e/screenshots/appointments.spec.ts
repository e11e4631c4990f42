import { expect, test } from '../support/screenshots';

const APPOINTMENTS_PATH = /^\/appointments/;

const pressButton = (page, name) => page.getByRole('button', { name }).first().click();
const goBack = (page) => page.getByRole('button', { name: 'Geri', exact: true }).last().click();
const openList = (page) => page.getByRole('tab', { name: /Randevular|Appointments/ }).click();
const openRequests = (page) => pressButton(page, /Bekleyen istek|Pending requests/);

async function openPastList(page) {
  await openList(page);
  await page.getByRole('tab', { name: /Geçmiş|Past/ }).click();
}

async function openVisit(page) {
  await openList(page);
  await pressButton(page, /Yüz yüze, Onaylandı|In person, Confirmed/);
}

async function openCompletedVisit(page) {
  await openPastList(page);
  await pressButton(page, /Yüz yüze, Tamamlandı|In person, Completed/);
}

async function openTodaySheet(page) {
  await pressButton(page, /Deniz Yılmaz.*(Onaylandı|Confirmed)/);
}

const CLIENT_VIEWS = {
  upcoming: openList,
  past: openPastList,
  'detail-online': async (page) => {
    await openList(page);
    await pressButton(page, /Online, (Onaylandı|Confirmed)/);
  },
  'detail-in-person': openVisit,
  'detail-pending': async (page) => {
    await openList(page);
    await pressButton(page, /, (Bekliyor|Pending)$/);
  },
  'detail-completed': openCompletedVisit,
  'detail-reviewed': async (page) => {
    await openPastList(page);
    await pressButton(page, /Online, (Tamamlandı|Completed)/);
  },
  'detail-cancelled': async (page) => {
    await openPastList(page);
    await pressButton(page, /İptal edildi|Cancelled/);
  },
  cancel: async (page) => {
    await openVisit(page);
    await pressButton(page, /Randevuyu iptal et|Cancel appointment/);
  },
  reschedule: async (page) => {
    await openVisit(page);
    await pressButton(page, /Saati değiştir|Reschedule/);
    await page.getByRole('radio', { name: /:00/ }).last().click();
  },
  rate: async (page) => {
    await openCompletedVisit(page);
    await pressButton(page, /Değerlendir$|Rate$/);
    await page.getByRole('slider').locator('[tabindex]').nth(3).click();
  },
};

const DIETITIAN_VIEWS = {
  requests: openRequests,
  decline: async (page) => {
    await openRequests(page);
    await pressButton(page, /Reddet|Decline/);
  },
  'dietitian-detail': async (page) => {
    await openRequests(page);
    await pressButton(page, /₺/);
  },
  actions: openTodaySheet,
  'actions-outcome': (page) => pressButton(page, /09:00.*(Onaylandı|Confirmed)/),
  'follow-up': async (page) => {
    await openTodaySheet(page);
    await pressButton(page, /Kontrol randevusu ver|Book a follow-up/);
    await page.getByRole('radio', { name: /:00/ }).last().click();
  },
};

for (const [name, navigate] of Object.entries(CLIENT_VIEWS)) {
  test(name, ({ page, demoClient, captureVariants }) => captureVariants(name, demoClient, () => navigate(page)));
}

for (const [name, navigate] of Object.entries(DIETITIAN_VIEWS)) {
  test(name, ({ page, demoDietitian, captureVariants }) => captureVariants(name, demoDietitian, () => navigate(page)));
}

test('empty list, then a new booking', async ({ page, api, openApp, capture }) => {
  await openApp(page, { user: await api.signUpClient('Nehir Aksu'), locale: 'tr' });
  await openList(page);
  await expect(page.getByText('Henüz randevunuz yok')).toBeVisible();
  await capture('empty');

  await pressButton(page, 'Diyetisyen bul');
  await pressButton(page, /Yarın \d\d:\d\d/);
  await pressButton(page, 'Randevu iste');
  await expect(page.getByText('İsteğiniz gönderildi')).toBeVisible();
  await capture('detail-just-booked');
});

test('loading', async ({ page, demoClient, openApp, capture, forceLoading }) => {
  await forceLoading(APPOINTMENTS_PATH);
  await openApp(page, { user: demoClient, locale: 'tr' });
  await openList(page);
  await capture('loading');
});

test('error', async ({ page, demoClient, openApp, capture, forceError }) => {
  await forceError(APPOINTMENTS_PATH);
  await openApp(page, { user: demoClient, locale: 'tr' });
  await openList(page);
  await capture('error');
});

test('offline', async ({ page, demoClient, openApp, capture, forceOffline }) => {
  await openApp(page, { user: demoClient, locale: 'tr' });
  await openVisit(page);
  await pressButton(page, 'Saati değiştir');
  await page.getByRole('radio', { name: /:00/ }).last().click();
  await forceOffline();
  await capture('reschedule-offline');
  await goBack(page);
  await capture('detail-offline');
  await goBack(page);
  await capture('offline');
});

test('cancellation code', async ({ page, demoClient, openApp, capture }) => {
  await openApp(page, { user: demoClient, locale: 'tr' });
  await CLIENT_VIEWS.cancel(page);
  await pressButton(page, 'Evet, iptal et');
  await expect(page.getByText(/numarasına gönderdiğimiz/)).toBeVisible();
  await capture('cancel-code');
});

test('review without stars', async ({ page, demoClient, openApp, capture }) => {
  await openApp(page, { user: demoClient, locale: 'tr' });
  await openCompletedVisit(page);
  await pressButton(page, /Değerlendir$/);
  await pressButton(page, 'Değerlendirmeyi gönder');
  await capture('rate-invalid');
});

for (const state of ['loading', 'error']) {
  test(`detail and reschedule ${state}`, async ({ page, demoClient, openApp, capture, forceLoading, forceError }) => {
    await (state === 'loading' ? forceLoading : forceError)(/^\/appointments\/.+|\/slots$/);
    await openApp(page, { user: demoClient, locale: 'tr' });
    await pressButton(page, /^Bildirimler/);
    await pressButton(page, /onaylandı/i);
    await capture(`detail-${state}`);
    await goBack(page);
    await goBack(page);
    await openVisit(page);
    await pressButton(page, 'Saati değiştir');
    await capture(`reschedule-${state}`);
  });
}
