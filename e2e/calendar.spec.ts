import type { Page } from '@playwright/test';
import {
  createConfirmedAppointment,
  createPendingAppointment,
  createPublishedDietitian,
  expect,
  test,
} from './support';

const LONG_PRESS_MS = 700;

async function openCalendar(page: Page, openApp, dietitian) {
  await openApp(page, { user: dietitian });
  await page.getByRole('tab', { name: 'Calendar' }).click();
  await page.getByTestId('hour-2027-03-01T09:00:00+03:00').waitFor();
}

async function expectWeek(page: Page, title: string, monday: string) {
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await expect(page.getByTestId(`header-day-${monday}`)).toBeInViewport({ ratio: 0.9 });
}

async function swipeHorizontally(page: Page, y: number, fromX: number, toX: number) {
  await page.mouse.move(fromX, y);
  await page.mouse.down();
  await page.mouse.move(toX, y, { steps: 8 });
  await page.mouse.up();
}

test('a tapped request is confirmed from its sheet', async ({ page, api, openApp }) => {
  const dietitian = await createPublishedDietitian(api);
  await createPendingAppointment(api, { client: await api.signUpClient('Deniz Yılmaz'), dietitian });
  await openCalendar(page, openApp, dietitian);

  await page.getByRole('button', { name: /10:00, Online, Pending/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Confirm/ })
    .click();

  await expect(page.getByRole('button', { name: /10:00, Online, Confirmed/ })).toBeVisible();
});

test('a long press blocks that hour for clients', async ({ page, api, openApp }) => {
  const dietitian = await createPublishedDietitian(api);
  await openCalendar(page, openApp, dietitian);

  await page.getByTestId('hour-2027-03-02T09:00:00+03:00').click({ delay: LONG_PRESS_MS });
  await page.getByRole('button', { name: 'Add block' }).click();

  await expect(page.getByRole('button', { name: 'Blocked, Tuesday 2 March, 09:00 – 10:00' })).toBeVisible();
  const { days } = await api.request('GET', `/dietitians/${dietitian.id}/slots`, { user: await api.signUpClient() });
  expect(new Date(days[1].slots[0])).toEqual(new Date('2027-03-02T10:00:00+03:00'));
});

test('a block lists the appointment that it overlaps', async ({ page, api, openApp }) => {
  const dietitian = await createPublishedDietitian(api);
  const client = await api.signUpClient('Deniz Yılmaz');
  await createConfirmedAppointment(api, { client, dietitian, start: '2027-03-01T15:00:00+03:00' });
  await openCalendar(page, openApp, dietitian);

  await page.getByRole('button', { name: 'Block time' }).click();
  await page.getByRole('switch', { name: 'All day' }).click();
  await page.getByRole('button', { name: 'Add block' }).click();

  await expect(page.getByRole('dialog', { name: 'Block added' }).getByText('Deniz Yılmaz')).toBeVisible();
});

test('swiping the grid opens the next week', async ({ page, api, openApp }) => {
  await openCalendar(page, openApp, await createPublishedDietitian(api));

  await swipeHorizontally(page, 400, 320, 120);

  await expectWeek(page, '8 – 14 March', '2027-03-08');
});

test('swiping the week header opens the previous week', async ({ page, api, openApp }) => {
  await openCalendar(page, openApp, await createPublishedDietitian(api));

  await swipeHorizontally(page, 135, 120, 320);

  await expectWeek(page, '22 – 28 February', '2027-02-22');
});

test('the header follows the arrows into another month, and back to this week', async ({ page, api, openApp }) => {
  await openCalendar(page, openApp, await createPublishedDietitian(api));

  for (let pressCount = 0; pressCount < 6; pressCount += 1) {
    await page.getByRole('button', { name: 'Next week' }).click();
  }
  await expectWeek(page, '12 – 18 April', '2027-04-12');

  await page.getByRole('button', { name: 'This week' }).click();
  await expectWeek(page, '1 – 7 March', '2027-03-01');
});
