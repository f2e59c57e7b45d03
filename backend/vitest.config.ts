import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    setupFiles: ['test/support/setup.ts'],
    testTimeout: 30_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: { name: 'default', include: ['test/**/*.test.ts'], exclude: ['test/realData/**'] },
      },
      {
        extends: true,
        test: { name: 'real-data', include: ['test/realData/**/*.test.ts'], hookTimeout: 600_000 },
      },
    ],
  },
});
