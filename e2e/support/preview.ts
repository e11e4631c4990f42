import type { Page } from '@playwright/test';
import type { PreviewState } from '../../dev/device/previewState';
import { TOKEN_KEY } from '../../dev/device/storage';
import type { Session } from './api';

export const PHONES = {
  regular: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export type Locale = 'tr' | 'en';

export interface OpenAppOptions {
  user?: Session;
  locale?: Locale;
  /** Initial values of `window.preview`, such as a denied permission. */
  preview?: Partial<PreviewState>;
}

export async function emulatePhone(page: Page, { viewport, insets }: typeof PHONES.regular) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
}

export async function openPreview(page: Page, apiUrl: string, { user, locale = 'en', preview = {} }: OpenAppOptions) {
  const storageItems = {
    'kivam.language': locale,
    ...(user && { [TOKEN_KEY]: user.token, 'kivam.user': JSON.stringify(user.user) }),
  };
  // Storage is written once, from an empty page on the preview's origin, so that a reload keeps the app's own changes.
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto('/blank');
  await page.evaluate((items) => {
    localStorage.clear();
    Object.assign(localStorage, items);
  }, storageItems);
  await page.addInitScript((state) => Object.assign(window, { preview: state }), preview);
  await emulatePhone(page, PHONES.regular);
  await page.goto(`/?apiUrl=${apiUrl}`);
}

/** Sets the open date or time picker to `value` ("2027-03-01" or "09:30") and confirms it. */
export async function pickDateTime(page: Page, value: string) {
  const picker = page.getByTestId('date-time-picker');
  await picker.locator('input').fill(value);
  await picker.locator('[type=submit]').click();
}
