import { config } from 'dotenv';

/** Adds the variables of `dev.env` that are not already set to `process.env`. */
export function loadDevEnvironment(): void {
  config({ path: new URL('dev.env', import.meta.url), quiet: true });
}
