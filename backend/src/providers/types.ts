import type { Logger } from 'pino';
import type { z } from 'zod';
import type { TeeTime } from '../contract/teeTime.ts';

export interface TeeTimeRequest {
  courseId: string;
  /** IANA time zone of the course. */
  timezone: string;
  currency: string;
  /** Course-local date, YYYY-MM-DD. */
  date: string;
  /** The integration's stored config. The adapter validates it. */
  config: unknown;
  signal: AbortSignal;
  logger: Logger;
  /** Runs one HTTP call within the provider's rate limit. A fetch may make several calls. */
  throttle: <Result>(call: () => Promise<Result>) => Promise<Result>;
  /** Reports that the fetch makes no more calls, so the provider's next fetch can start. */
  onLastReply?: () => void;
}

export interface ProviderLimits {
  /** Adapter fetches in progress at once, per process. */
  concurrency: number;
  /** HTTP calls per minute, per process. */
  callsPerMinute: number;
  /** Extends the cache lifetime for a provider whose rate limit requires it. */
  minCacheSeconds?: number;
}

/** The availability cache adds `fetchedAt`. */
export type FetchedTeeTime = Omit<TeeTime, 'fetchedAt'>;

export interface Adapter {
  name: string;
  configSchema: z.ZodType;
  limits: ProviderLimits;
  /** Identifies the upstream service. Integrations with one key share a queue and a circuit breaker. */
  getProviderKey: (config: unknown) => string;
  /** Resolves to the date's tee times in start order, or rejects with a `ProviderError`. */
  fetchTeeTimes: (request: TeeTimeRequest) => Promise<FetchedTeeTime[]>;
}

export type AdapterRegistry = ReadonlyMap<string, Adapter>;
