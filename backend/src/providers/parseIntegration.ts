import { z } from 'zod';
import type { IntegrationSettings } from '../db/integrations.ts';
import { findCountryCurrency, isKnownCurrency } from './currency.ts';
import { describeIssues } from './describeIssues.ts';
import type { AdapterRegistry } from './types.ts';

/** An integration as an operator types it, in command options or in a CSV row. */
export interface IntegrationInput {
  courseId: string;
  adapter: string;
  /** JSON text. */
  config: string;
  currency?: string;
  bookingWindowDays?: string;
}

const bookingWindowSchema = z.coerce.number().int().min(0).max(365);

function parseConfig(text: string, configSchema: z.ZodType): unknown {
  let config: unknown;
  try {
    config = JSON.parse(text);
  } catch {
    throw new Error('config is not valid JSON. Expected an object, such as {"tenant":"myclub"}.');
  }
  const { error } = configSchema.safeParse(config);
  if (error) throw new Error(`Invalid config: ${describeIssues(error)}`);
  return config;
}

function parseCurrency(text: string | undefined, countryCode: string): string {
  const currency = text ? text.toUpperCase() : findCountryCurrency(countryCode);
  if (!currency) throw new Error(`Set the currency: country "${countryCode}" has no default.`);
  if (!isKnownCurrency(currency)) {
    throw new Error(`Invalid currency "${text}". Expected an ISO 4217 code, such as EUR.`);
  }
  return currency;
}

function parseBookingWindowDays(text: string | undefined): number | null {
  if (!text) return null;
  const { data: days } = bookingWindowSchema.safeParse(text);
  if (days === undefined) {
    throw new Error(`Invalid booking window "${text}". Expected a number of days from 0 to 365.`);
  }
  return days;
}

/** Validates `input` and applies defaults. Throws an error that names the invalid field. */
export function parseIntegration(
  input: IntegrationInput,
  adapters: AdapterRegistry,
  countryCodesByCourseId: ReadonlyMap<string, string>,
): IntegrationSettings {
  const countryCode = countryCodesByCourseId.get(input.courseId);
  if (countryCode === undefined) {
    throw new Error(`No course has the id "${input.courseId}". Look it up with find-course.`);
  }
  const adapter = adapters.get(input.adapter.toLowerCase());
  if (!adapter) {
    const names = [...adapters.keys()].join(', ');
    throw new Error(`Unknown adapter "${input.adapter}". Expected one of: ${names}.`);
  }
  return {
    courseId: input.courseId,
    adapter: adapter.name,
    config: parseConfig(input.config, adapter.configSchema),
    currency: parseCurrency(input.currency, countryCode),
    bookingWindowDays: parseBookingWindowDays(input.bookingWindowDays),
  };
}
