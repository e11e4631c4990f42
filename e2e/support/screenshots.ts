import path from 'node:path';
import type { Page } from '@playwright/test';
import { createApi, type Session } from './api';
import { test as base } from './fixtures';
import { emulatePhone, PHONES, type Locale } from './preview';

export { expect } from '@playwright/test';
export { pickDateTime } from './preview';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 700;

/** Brings the open app to a screen. `selectText` returns its argument for the current language. */
type Navigate = (selectText: (turkish: string, english: string) => string, locale: Locale) => Promise<unknown>;

interface TestFixtures {
  /** Writes `screenshots/<spec name>/<name>.png`. */
  capture(name: string, target?: Page): Promise<void>;
  /** Opens the app in each language, calls `navigate`, and captures the screen at both phone sizes. */
  captureVariants(name: string, user: Session | undefined, navigate: Navigate): Promise<void>;
  /** Leaves API requests whose path matches unanswered. */
  forceLoading(pathPattern: RegExp): Promise<void>;
  /** Answers API requests whose path matches with a 500. */
  forceError(pathPattern: RegExp): Promise<void>;
  forceOffline(): Promise<void>;
}

interface WorkerFixtures {
  demoClient: Session;
  demoDietitian: Session;
}

const matchApiPath = (baseUrl: string, pathPattern: RegExp) => (url: URL) =>
  url.origin === baseUrl && pathPattern.test(url.pathname);

export const test = base.extend<TestFixtures, WorkerFixtures>({
  demoClient: [
    async ({ server }, use) => use(await createApi(server.url).signIn('+905550000001')),
    { scope: 'worker' },
  ],
  demoDietitian: [
    async ({ server }, use) => use(await createApi(server.url).signIn('+905550000002')),
    { scope: 'worker' },
  ],

  capture: async ({ page }, use, testInfo) => {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file, '.spec.ts'));
    await use(async (name, target = page) => {
      // The app animates in JavaScript, which Playwright can neither detect nor skip.
      await target.waitForTimeout(ANIMATION_DURATION_MS);
      await target.screenshot({ path: path.join(directory, `${name}.png`) });
    });
  },

  captureVariants: async ({ page, openApp, capture }, use) => {
    await use(async (name, user, navigate) => {
      for (const locale of ['tr', 'en'] as const) {
        await openApp(page, { user, locale });
        await navigate((turkish, english) => (locale === 'tr' ? turkish : english), locale);
        await capture(`${name}-${locale}`);
        await emulatePhone(page, PHONES.small);
        await capture(`${name}-${locale}-small`);
      }
    });
  },

  forceLoading: async ({ page, api }, use) => {
    await use(async (pathPattern) => {
      await page.route(matchApiPath(api.baseUrl, pathPattern), () => undefined);
    });
  },

  forceError: async ({ page, api }, use) => {
    await use(async (pathPattern) => {
      await page.route(matchApiPath(api.baseUrl, pathPattern), (route) =>
        route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Forced by a screenshot spec' } }),
      );
    });
  },

  forceOffline: async ({ context }, use) => {
    await use(() => context.setOffline(true));
  },
});
