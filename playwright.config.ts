import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/support/seeded-template.ts',
  workers: Math.min(availableParallelism(), 3),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Denver',
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
});
