import {
  acquireLease,
  renewLease,
  storeFailure,
  storeTeeTimes,
  type Lease,
} from '../db/availability.ts';
import {
  recordIntegrationError,
  recordIntegrationSuccess,
  type Integration,
} from '../db/integrations.ts';
import { ProviderError } from '../providers/providerError.ts';
import type { FetchedTeeTime } from '../providers/types.ts';
import type { AvailabilityContext } from './context.ts';
import { getCacheSeconds } from './dates.ts';
import type { Provider } from './providerDirectory.ts';

const renewalsPerLeaseDuration = 3;

export interface RefreshTarget {
  integration: Integration;
  date: string;
  minFetchedAt?: Date;
}

export interface LeasedFetch {
  lease: Lease;
  outcome: FetchedTeeTime[] | ProviderError;
}

async function fetchOutcome(
  context: AvailabilityContext,
  { adapter, gateway }: Provider,
  { integration, date }: RefreshTarget,
  onLastReply: () => void,
): Promise<LeasedFetch['outcome']> {
  const { courseId, timezone, currency, config } = integration;
  const logger = context.logger.child({ courseId, date, adapter: integration.adapter });
  try {
    return await gateway.runFetch(courseId, (controls) =>
      adapter.fetchTeeTimes({
        courseId,
        timezone,
        currency,
        config,
        date,
        logger,
        onLastReply,
        ...controls,
      }),
    );
  } catch (error) {
    if (error instanceof ProviderError) {
      logger.warn({ kind: error.kind, reason: error.message }, 'Provider fetch failed');
      return error;
    }
    logger.error({ err: error }, 'Adapter threw an unexpected error');
    return new ProviderError('invalidReply', 'Unexpected adapter error; see the server log.');
  }
}

/** Resolves to undefined, without a fetch, if the lease is not granted. */
export async function fetchUnderLease(
  context: AvailabilityContext,
  provider: Provider,
  target: RefreshTarget,
  onLastReply: () => void,
): Promise<LeasedFetch | undefined> {
  const { db, clock, logger } = context;
  const { leaseDurationMs } = context.settings;
  const freshness = { now: clock(), minFetchedAt: target.minFetchedAt };
  const lease = await acquireLease(db, target.integration, target.date, freshness, leaseDurationMs);
  if (!lease) return undefined;

  const renewalTimer = setInterval(() => {
    renewLease(db, lease, leaseDurationMs).catch((error: unknown) =>
      logger.warn({ err: error, courseId: lease.courseId }, 'Lease renewal failed'),
    );
  }, leaseDurationMs / renewalsPerLeaseDuration);
  try {
    return { lease, outcome: await fetchOutcome(context, provider, target, onLastReply) };
  } finally {
    clearInterval(renewalTimer);
  }
}

/**
 * Caches the outcome, then returns the tee times as JSON text or throws the provider's error.
 * Resolves to undefined if the lease was lost, as the outcome may then be from a replaced config.
 */
export async function storeOutcome(
  { db, clock, logger, settings }: AvailabilityContext,
  { adapter }: Provider,
  { integration, date }: RefreshTarget,
  { lease, outcome }: LeasedFetch,
): Promise<string | undefined> {
  const { courseId, timezone } = integration;
  const now = clock();
  // The status is for operators; failing to record it must not change the reply.
  const logStatusError = (error: unknown): void =>
    logger.warn({ err: error, courseId }, 'Recording the integration status failed');

  if (outcome instanceof ProviderError) {
    const expiresAt = new Date(now.getTime() + settings.failureCacheMs);
    if (!(await storeFailure(db, lease, outcome.kind, expiresAt))) return undefined;
    await recordIntegrationError(db, courseId, outcome.message).catch(logStatusError);
    throw outcome;
  }

  const fetchedAt = now.toISOString();
  const teeTimesJson = JSON.stringify(outcome.map((teeTime) => ({ fetchedAt, ...teeTime })));
  const cacheSeconds = Math.max(
    getCacheSeconds(date, now, timezone),
    adapter.limits.minCacheSeconds ?? 0,
  );
  const expiresAt = new Date(now.getTime() + cacheSeconds * 1000);
  if (!(await storeTeeTimes(db, lease, { teeTimesJson, fetchedAt: now }, expiresAt))) {
    return undefined;
  }
  await recordIntegrationSuccess(db, courseId).catch(logStatusError);
  return teeTimesJson;
}
