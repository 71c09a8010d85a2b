import { defineConfig } from 'vitest/config';

// With TEST_DATABASE_URL, the tests that need a database run again on that PostgreSQL server.
const folders = process.env.TEST_DATABASE_URL ? '{api,db}' : '{unit,api,db}';

export default defineConfig({
  resolve: {
    alias: { '@react-native-async-storage/async-storage': '/__tests__/support/phoneStorage.ts' },
  },
  test: {
    include: [`__tests__/${folders}/**/*.test.ts`],
    globalSetup: '__tests__/support/prepareDatabase.ts',
    // Files share a process, so that PGlite is compiled once for each worker.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
