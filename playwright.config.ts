import { defineConfig } from '@playwright/test';

import { findChromium, PHONE } from './test/browser/chromium';

export default defineConfig({
  globalSetup: './test/browser/build.ts',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: { executablePath: findChromium() } },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'recorded', testDir: 'test/recorded' },
  ],
});
