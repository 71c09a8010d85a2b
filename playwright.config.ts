import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: '__tests__/acceptance',
  globalSetup: './__tests__/support/prepareDatabase.ts',
  // A project gets servers of its own, which keeps the demo's films out of the other tests' searches.
  projects: [
    { name: 'every screen', testMatch: 'accessibility.spec.ts' },
    { name: 'flows', testIgnore: 'accessibility.spec.ts' },
  ],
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
