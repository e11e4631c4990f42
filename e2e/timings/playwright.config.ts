import { defineConfig } from '@playwright/test';
import screenshotConfig from '../../playwright.screenshots.config';
import type { DevServerOptions } from '../support/devServer';

const PREVIEW_PORT = 8091;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

export default defineConfig<object, DevServerOptions>({
  ...screenshotConfig,
  testDir: '.',
  testMatch: '*.timing.ts',
  workers: 1,
  timeout: 900_000,
  use: { ...screenshotConfig.use, baseURL: previewUrl, deviceScaleFactor: 1 },
  // `npm run benchmark -- --keep` leaves these databases.
  projects: ['usual', 'large'].map((name) => ({ name, use: { templateDatabase: `kivam_benchmark_${name}` } })),
  webServer: {
    command: `webpack serve --config e2e/timings/webpack.config.js --port ${PREVIEW_PORT}`,
    cwd: '../..',
    url: `${previewUrl}/main.js`,
    timeout: 600_000,
  },
});
