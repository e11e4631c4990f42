import type { Page } from '@playwright/test';

import {
  createConfirmedAppointment,
  createPendingAppointment,
  createPublishedDietitian,
  expect,
  test as base,
} from './support';
import type { Session } from './support/api';

const test = base.extend<{ client: Session; dietitian: Session }>({
  client: async ({ api }, use) => use(await api.signUpClient()),
  dietitian: async ({ api }, use) => use(await createPublishedDietitian(api)),
});

const getDisplayedNotifications = (page: Page) => page.evaluate(() => window.preview.displayedNotifications);
const getScheduledTitles = (page: Page) =>
  page.evaluate(() => window.preview.scheduledNotifications.map(({ title }) => title));
// A covered screen stays in the DOM, before the one that covers it.
const getTopmostText = (page: Page, text: string) => page.getByText(text, { exact: true }).last();

async function openAppointment(page: Page) {
  await page.getByRole('tab', { name: 'Appointments' }).click();
  await page.getByRole('button', { name: /Elif Aydın/ }).click();
  await expect(page.getByRole('heading', { name: 'Appointment', exact: true })).toBeVisible();
}

test('a confirmation on one phone appears on the open screen of the other', async ({
  page,
  api,
  openApp,
  openSecondApp,
  client,
  dietitian,
}) => {
  await openApp(page, { user: client });
  const dietitianPage = await openSecondApp({ user: dietitian });
  await createPendingAppointment(api, { client, dietitian });
  await openAppointment(page);
  await dietitianPage.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await dietitianPage.getByRole('button', { name: /New appointment request/ }).click();

  await dietitianPage.getByRole('button', { name: /^Confirm/ }).click();

  await expect(getTopmostText(page, 'Confirmed')).toBeVisible();
});

test('a change made while offline appears after reconnecting', async ({
  page,
  context,
  api,
  openApp,
  client,
  dietitian,
}) => {
  const { id } = await createPendingAppointment(api, { client, dietitian });
  await openApp(page, { user: client });
  await openAppointment(page);
  await expect(getTopmostText(page, 'Pending')).toBeVisible();
  await context.setOffline(true);
  await expect(getTopmostText(page, 'Offline')).toBeVisible();
  await api.request('POST', `/appointments/${id}/confirm`, { user: dietitian });

  await context.setOffline(false);

  await expect(getTopmostText(page, 'Confirmed')).toBeVisible();
});

test('a press on a displayed notification opens its appointment', async ({ page, api, openApp, client, dietitian }) => {
  await openApp(page, { user: client });
  await createConfirmedAppointment(api, { client, dietitian });
  await expect.poll(() => getDisplayedNotifications(page)).toHaveLength(1);

  await page.evaluate(() => window.preview.pressNotification(window.preview.displayedNotifications[0].data));

  await expect(getTopmostText(page, 'Confirmed')).toBeVisible();
});

test('only the party whose app is closed gets an SMS', async ({ page, api, openApp, client, dietitian }) => {
  await openApp(page, { user: client });
  const acknowledgement = page.waitForResponse((response) => response.url().endsWith('/acknowledge'));
  await createConfirmedAppointment(api, { client, dietitian });
  await createPendingAppointment(api, { client, dietitian, start: '2027-03-03T10:00:00+03:00' });
  await acknowledgement;

  await api.setClock('2027-03-01T07:05:00+03:00');
  await api.runJobs();

  const getRecipients = async () =>
    (await api.getMessages()).sms.filter(({ text }) => text.startsWith('Kıvam:')).map(({ phone }) => phone);
  await expect.poll(getRecipients).toEqual([dietitian.phone]);
});

test('a cancellation removes the local reminders', async ({ page, api, openApp, client, dietitian }) => {
  const { id } = await createConfirmedAppointment(api, { client, dietitian });
  await openApp(page, { user: client });
  await expect.poll(() => getScheduledTitles(page)).toEqual(['Appointment reminder', 'Your appointment starts soon']);
  await api.verifyAction(dietitian, 'cancel_appointment');

  await api.request('POST', `/appointments/${id}/cancel`, { user: dietitian, body: { reason: 'Hastayım' } });

  await expect.poll(() => getScheduledTitles(page)).toEqual([]);
});

test('Join call enables itself when the video server recovers', async ({ page, api, openApp, client, dietitian }) => {
  await api.request('PUT', '/dev/video-provider', { body: { isAvailable: false } });
  await createConfirmedAppointment(api, { client, dietitian });
  await api.setClock('2027-03-02T09:52:00+03:00');
  await openApp(page, { user: dietitian });
  await expect(getTopmostText(page, 'Room being prepared')).toBeVisible();

  await api.request('PUT', '/dev/video-provider', { body: { isAvailable: true } });
  await api.setClock('2027-03-02T09:55:00+03:00');
  await api.runJobs();

  await expect(page.getByRole('button', { name: 'Join call' })).toBeEnabled();
});

test('a revoked session returns to Welcome', async ({ page, api, openApp, client }) => {
  const socketPromise = page.waitForEvent('websocket', (socket) =>
    socket.url().endsWith(`${new URL(api.baseUrl).port}/ws`),
  );
  await openApp(page, { user: client });
  await socketPromise;

  await api.request('POST', '/auth/sign-out', { user: client });

  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
