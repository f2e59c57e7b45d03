import { readFileSync } from 'node:fs';
import { parse } from 'dotenv';

/** Adds the variables of `dev.env` that are unset or empty to `process.env`. */
export function loadDevEnvironment(): void {
  const variables = parse(readFileSync(new URL('dev.env', import.meta.url)));
  for (const [name, value] of Object.entries(variables)) process.env[name] ||= value;
}
