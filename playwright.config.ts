import { defineConfig } from '@playwright/test';
import { PHONES } from './e2e/support/preview';
import { findChromium } from './scripts/findChromium';

const PREVIEW_PORT = 8090;
const runningPreviewUrl = process.env.PREVIEW_URL;
const previewUrl = runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    viewport: PHONES.regular.viewport,
    timezoneId: 'Europe/Istanbul',
    // A closing sheet stays in the page while it slides out, and its text would match locators.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run dev:preview -- --port ${PREVIEW_PORT}`,
        url: `${previewUrl}/main.js`,
        timeout: 300_000,
      },
});
