import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const realDataTests = 'test/realData/**/*.test.ts';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('../mobile', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
    maxWorkers: 2,
    projects: [
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['**/*.test.ts'],
          exclude: [realDataTests, '**/node_modules/**'],
          globalSetup: 'test/support/globalSetup.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'real-data',
          include: [realDataTests],
          hookTimeout: 900_000,
          globalSetup: 'test/support/globalSetup.ts',
        },
      },
    ],
  },
});
