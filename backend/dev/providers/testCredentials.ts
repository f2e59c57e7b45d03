import type { ProviderEnvironment } from '../../src/providers/credentials.ts';

/** The only credentials that the fake providers accept. */
export const testCredentials = {
  FOREUP_EMAIL: 'developer@teeward.example',
  FOREUP_PASSWORD: 'foreup-test-password',
  GOLFMANAGER_USER: 'teeward-developer',
  GOLFMANAGER_PASSWORD: 'golfmanager-test-password',
} satisfies ProviderEnvironment;
