import { config as loadEnvFile } from 'dotenv';
import { z } from 'zod';

export type Environment = Record<string, string | undefined>;

const databaseUrlHint =
  'set it to a PostgreSQL address such as postgres://user:password@localhost:5432/teeward';

const databaseSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: databaseUrlHint }),
});

const commaSeparatedSchema = z.string().transform((text) => text.split(/\s*,\s*/));

const serverSchema = databaseSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('0.0.0.0'),
  VALHALLA_URL: z.url({ protocol: /^https?$/, error: 'expected an http(s) URL' }).optional(),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(5000),
  TRUST_PROXY: z.coerce.number('expected the number of reverse proxies').int().min(0).default(0),
  CORS_ORIGINS: commaSeparatedSchema.default([]),
  REPLICA_COUNT: z.coerce.number().int().min(1).default(1),
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = z.infer<typeof serverSchema>;

/** An empty variable counts as unset. The error names each bad variable, never its value. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} is ${name in variables ? 'invalid' : 'not set'}: ${message}.`;
  });
  throw new Error(messages.join(' '));
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(serverSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

/** Adds the variables of `.env` in the working directory that are not already set. */
export function loadEnvironment(): Environment {
  loadEnvFile({ quiet: true });
  return process.env;
}
