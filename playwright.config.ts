import { defineConfig } from '@playwright/test';

import { lightestChromiumPath } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    // The global set-up picks a free port before the workers read this file.
    baseURL: process.env.E2E_APP_URL,
    launchOptions: { executablePath: lightestChromiumPath() },
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', grepInvert: /@wide-only/, use: { viewport: { width: 420, height: 900 } } },
    { name: 'wide', grep: /@wide/, use: { viewport: { width: 1280, height: 900 } } },
  ],
});
