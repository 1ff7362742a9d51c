import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE } from './test/browser/chromium';

export default defineConfig({
  globalSetup: './test/browser/build.ts',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000, toPass: { timeout: 30_000, intervals: [100] } },
  reporter: 'list',
  use: {
    ...PHONE,
    hasTouch: true,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: getLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', outputDir: 'test-results/e2e' },
    { name: 'recorded', testDir: 'test/recorded', outputDir: 'test-results/recorded' },
  ],
});
