import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { createApi, type Api } from './api';
import { collectConsoleErrors } from './consoleErrors';
import { startDevServer, type DevServer, type DevServerOptions } from './devServer';
import { openPreview, type OpenAppOptions } from './preview';

const SERVER_START_TIMEOUT_MS = 180_000;

interface TestFixtures {
  api: Api;
  consoleErrors: string[];
  openApp(page: Page, options?: OpenAppOptions): Promise<void>;
  /** Opens the app in a new browser context, which shares no storage or network state with `page`. */
  openSecondApp(options?: OpenAppOptions): Promise<Page>;
}

interface WorkerFixtures extends DevServerOptions {
  server: DevServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [false, { scope: 'worker', option: true }],
  startTime: ['2027-03-01T07:00:00+03:00', { scope: 'worker', option: true }],
  templateDatabase: [undefined, { scope: 'worker', option: true }],

  // Each worker has its own server, because tests move its clock.
  server: [
    async ({ isSeeded, startTime, templateDatabase }, use) => {
      const server = await startDevServer({ isSeeded, startTime, templateDatabase });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  api: async ({ server, isSeeded, startTime }, use, testInfo) => {
    const api = createApi(server.url);
    if (!isSeeded) {
      await api.request('POST', '/dev/reset');
    }
    await api.setClock(startTime);
    await use(api);
    await testInfo.attach('server-log', { body: server.drainOutput(), contentType: 'application/x-ndjson' });
  },

  consoleErrors: async ({ page }, use) => {
    const errors: string[] = [];
    collectConsoleErrors(page, errors);
    await use(errors);
    expect(errors, 'console errors and warnings').toEqual([]);
  },

  openApp: async ({ api, consoleErrors: _consoleErrors }, use) => {
    await use((page, options = {}) => openPreview(page, api.baseUrl, options));
  },

  openSecondApp: async ({ browser, openApp, consoleErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      collectConsoleErrors(page, consoleErrors);
      await openApp(page, options);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
