import { DateTime } from 'luxon';
import type pg from 'pg';
import { pino } from 'pino';
import { z } from 'zod';
import {
  findIntegrations,
  recordIntegrationError,
  recordIntegrationSuccess,
  type Integration,
} from '../db/integrations.ts';
import { ProviderError } from '../providers/providerError.ts';
import type { AdapterRegistry, FetchedTeeTime } from '../providers/types.ts';
import { printTable } from './printTable.ts';

const checkTimeoutMs = 15_000;

function fetchUncached(
  adapters: AdapterRegistry,
  integration: Integration,
  date: string,
): Promise<FetchedTeeTime[]> {
  const adapter = adapters.get(integration.adapter);
  if (!adapter) throw new Error(`Unknown adapter "${integration.adapter}".`);
  return adapter.fetchTeeTimes({
    ...integration,
    date,
    signal: AbortSignal.timeout(checkTimeoutMs),
    logger: pino({ base: null, timestamp: false }, process.stderr),
    throttle: (call) => call(),
  });
}

function printTeeTimes(teeTimes: FetchedTeeTime[]): void {
  printTable(
    teeTimes.map((teeTime) => ({
      Time: DateTime.fromISO(teeTime.startsAt, { setZone: true }).toFormat('HH:mm'),
      Holes: teeTime.holes,
      Side: teeTime.sideName,
      [`Price (${teeTime.currency})`]: teeTime.pricePerPlayer?.toFixed(2) ?? null,
      Spots: teeTime.spotsOpen,
      Players: teeTime.allowedPlayerCounts.join(','),
    })),
  );
  const bookingUrl = teeTimes[0]?.bookingUrl;
  if (bookingUrl) console.log(`First booking link: ${bookingUrl}`);
}

/** Fetches one date from the provider, prints it and records the outcome. Defaults to today. */
export async function checkIntegration(
  pool: pg.Pool,
  adapters: AdapterRegistry,
  courseId: string,
  requestedDate: string | undefined,
): Promise<void> {
  const [integration] = await findIntegrations(pool, [courseId]);
  if (!integration) throw new Error(`No integration exists for course "${courseId}".`);
  const date = requestedDate ?? DateTime.now().setZone(integration.timezone).toFormat('yyyy-MM-dd');
  if (!z.iso.date().safeParse(date).success) {
    throw new Error(`Invalid --date "${date}". Expected YYYY-MM-DD.`);
  }

  try {
    const teeTimes = await fetchUncached(adapters, integration, date);
    await recordIntegrationSuccess(pool, courseId);
    console.log(`Tee times on ${date} (${integration.timezone}): ${teeTimes.length}`);
    if (teeTimes.length > 0) printTeeTimes(teeTimes);
  } catch (error) {
    if (!(error instanceof ProviderError)) throw error;
    await recordIntegrationError(pool, courseId, error.message);
    throw new Error(`${integration.adapter} failed (${error.kind}): ${error.message}`);
  }
}
