import { defineConfig } from '@playwright/test';
import baseConfig from './playwright.config';

export default defineConfig<object, { isSeeded: boolean; startTime: string }>({
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testIgnore: [],
  timeout: 240_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2, isSeeded: true, startTime: '2027-03-02T09:51:00+03:00' },
});
