import type { Page } from '@playwright/test';

import { expect, test } from '../support/screenshots';

const JOIN_PATH_PATTERN = /\/join$/;

async function openInbox(page: Page) {
  await page.getByRole('button', { name: /^(Bildirimler|Notifications)/ }).click();
}

async function openAppointments(page: Page) {
  await page.getByRole('tab', { name: /Randevular|Appointments/ }).click();
}

async function joinCall(page: Page) {
  await page.getByRole('button', { name: /Görüşmeye katıl|Join call/ }).click();
}

test('client inbox', async ({ page, captureVariants, demoClient }) => {
  await captureVariants('inbox-client', demoClient, async () => {
    await openAppointments(page);
    await openInbox(page);
    await expect(page.getByRole('button', { name: /^(Okunmadı|Unread)/ }).first()).toBeVisible();
  });
});

test('dietitian inbox without the permission', async ({ page, openApp, capture, demoDietitian }) => {
  await openApp(page, { user: demoDietitian, locale: 'tr', preview: { notificationPermission: 'undetermined' } });
  await openInbox(page);
  await expect(page.getByRole('button', { name: /^Okunmadı/ }).first()).toBeVisible();
  await capture('inbox-dietitian-permission');
});

test('empty inbox', async ({ page, api, openApp, capture }) => {
  await openApp(page, { user: await api.signUpClient('Nehir Aksu'), locale: 'tr' });
  await openAppointments(page);
  await openInbox(page);
  await capture('inbox-empty');
});

test('call', async ({ page, captureVariants, demoDietitian }) => {
  await captureVariants('call', demoDietitian, async () => {
    await joinCall(page);
    await expect(page.getByRole('button', { name: /Görüşmeden ayrıl|Leave call/ })).toBeVisible();
  });
});

test('call without the permissions', async ({ page, captureVariants, demoDietitian }) => {
  await captureVariants('call-denied', demoDietitian, async () => {
    await page.evaluate(() => Object.assign(window.preview, { areCallPermissionsGranted: false }));
    await joinCall(page);
  });
});

test.describe('states', () => {
  test.beforeEach(({ page, openApp, demoDietitian }) => openApp(page, { user: demoDietitian, locale: 'tr' }));

  test('inbox loading', async ({ page, capture, forceLoading }) => {
    await forceLoading(/^\/notifications$/);
    await openInbox(page);
    await capture('inbox-loading');
  });

  test('inbox error', async ({ page, capture, forceError }) => {
    await forceError(/^\/notifications$/);
    await openInbox(page);
    await capture('inbox-error');
  });

  test('inbox offline', async ({ page, capture, forceOffline }) => {
    await openInbox(page);
    await expect(page.getByRole('button', { name: /^Okunmadı/ }).first()).toBeVisible();
    await forceOffline();
    await capture('inbox-offline');
  });

  test('call connecting', async ({ page, capture, forceLoading }) => {
    await forceLoading(JOIN_PATH_PATTERN);
    await joinCall(page);
    await capture('call-connecting');
  });

  test('call error', async ({ page, capture, forceError }) => {
    await forceError(JOIN_PATH_PATTERN);
    await joinCall(page);
    await capture('call-error');
  });

  for (const [name, code] of [
    ['call-preparing', 'room_not_ready'],
    ['call-not-open', 'join_window_closed'],
  ]) {
    test(name, async ({ page, capture }) => {
      await page.route(JOIN_PATH_PATTERN, (route) => route.fulfill({ status: 409, json: { code, message: code } }));
      await joinCall(page);
      await capture(name);
    });
  }

  test('leaving the call', async ({ page, capture }) => {
    await joinCall(page);
    await page.getByRole('button', { name: 'Görüşmeden ayrıl' }).click();
    await capture('call-leave');
  });

  test('join button before the window', async ({ page, api, capture }) => {
    await api.setClock('2027-03-02T09:46:00+03:00');
    await page.reload();
    await expect(page.getByText(/sonra katılabilirsiniz/)).toBeVisible();
    await capture('join-countdown');
  });
});
