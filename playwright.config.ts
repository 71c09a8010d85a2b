import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: '__tests__/acceptance',
  globalSetup: './__tests__/support/prepareDatabase.ts',
  workers: '50%',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    actionTimeout: 15_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
