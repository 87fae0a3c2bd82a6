import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'tests' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
    { name: 'speed', testMatch: 'speed.ts' },
  ],
  timeout: 180_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    actionTimeout: 60_000,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
});
