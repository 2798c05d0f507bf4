import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/screens/**'],
    globalSetup: ['test/support/global-setup.ts', 'test/support/template-database.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Importing the server takes longer than most files' tests, so each worker imports it once.
    isolate: false,
    restoreMocks: true,
    // A file may run three servers of 16 connections each, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    expect: { requireAssertions: true, poll: { timeout: 10_000 } },
  },
});
