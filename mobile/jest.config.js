// Without this, Expo replaces the global fetch with a native module that does nothing under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Dependencies that ship ES modules or JSX, in addition to those that jest-expo transforms. */
const untranspiledPackages = ['@reduxjs/toolkit', 'immer', 'p-queue', 'p-timeout', 'react-redux'];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${untranspiledPackages.join('|')}|`),
    ),
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  // Each screen test file loads React Native again, and a worker would grow to 2 GB.
  workerIdleMemoryLimit: '512MB',
};
