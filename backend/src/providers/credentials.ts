import { ProviderError } from './providerError.ts';

/** Needed only for the official adapters that an installation uses. */
export interface ProviderEnvironment {
  FOREUP_EMAIL?: string;
  FOREUP_PASSWORD?: string;
  GOLFMANAGER_USER?: string;
  GOLFMANAGER_PASSWORD?: string;
}

export function requireCredential(
  environment: ProviderEnvironment,
  name: keyof ProviderEnvironment,
): string {
  const value = environment[name];
  if (!value) throw new ProviderError('invalidConfig', `${name} is not set in the environment.`);
  return value;
}
