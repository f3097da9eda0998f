import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker holds a server and its connections; PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    globalSetup: ['test/support/console-build.ts'],
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          // The .tsx files in test/phone need React Native, so jest-expo runs them.
          include: ['test/**/*.test.ts'],
          exclude: ['test/browser/**', 'test/s3/**'],
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          globalSetup: ['test/support/browser-export.ts'],
          testTimeout: 180_000,
          expect: { poll: { timeout: 30_000 } },
        },
      },
    ],
  },
});
