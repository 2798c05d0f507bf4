import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium';

export default defineConfig({
  globalSetup: './test/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Not the sites' zone, so that a time shown in the device's zone fails a test.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    // The scenes reach every screen and state. One project checks them with axe; the other also photographs them.
    { name: 'access', testDir: 'test/scenes', testMatch: '*.scenes.ts', grep: /@es/ },
    { name: 'screenshots', testDir: 'test/scenes', testMatch: '*.scenes.ts', timeout: 240_000 },
  ],
});
