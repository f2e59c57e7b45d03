import type { TeeTime } from '@/api/generated';
import { msPerMinute } from './dates';

/** Data older than this is refetched by the next search. */
export const freshDurationMs = 2 * msPerMinute;

/** Data older than this is hidden, not shown as current, while its refetch is in progress. */
export const displayDurationMs = 15 * msPerMinute;

/** Data older than this is not shown, even while disconnected. */
export const offlineDurationMs = 24 * 60 * msPerMinute;

/** One course's tee times for one date. */
export interface TeeSheet {
  teeTimes: TeeTime[];
  /** When the server read the provider. */
  fetchedAtMs: number;
  /** When the reply reached the app, by the phone's clock. */
  receivedAtMs: number;
}

export interface AvailabilityEntry {
  sheet: TeeSheet | null;
  /** Several screens can be loading the same entry. */
  pendingRequestCount: number;
  hasFailed: boolean;
}

export type Availability = { status: 'loaded'; sheet: TeeSheet } | { status: 'loading' | 'failed' };

export interface AvailabilityContext {
  nowMs: number;
  /** True while the phone is offline or the server is unreachable, when a stale sheet is shown. */
  isDisconnected: boolean;
}

export function isFresh(entry: AvailabilityEntry | undefined, nowMs: number): boolean {
  if (!entry?.sheet || entry.hasFailed) return false;
  // The age is negative after the phone's clock has been set back.
  const ageMs = nowMs - entry.sheet.receivedAtMs;
  return ageMs >= 0 && ageMs < freshDurationMs;
}

export function getAvailability(
  entry: AvailabilityEntry | undefined,
  { nowMs, isDisconnected }: AvailabilityContext,
): Availability {
  const sheet = entry?.sheet;
  if (isDisconnected) {
    const isUsable = sheet && nowMs - sheet.fetchedAtMs < offlineDurationMs;
    return isUsable ? { status: 'loaded', sheet } : { status: 'failed' };
  }

  const isPending = Boolean(entry?.pendingRequestCount);
  if (entry?.hasFailed) return { status: isPending ? 'loading' : 'failed' };
  if (!sheet) return { status: 'loading' };
  if (isPending && nowMs - sheet.receivedAtMs > displayDurationMs) return { status: 'loading' };
  return { status: 'loaded', sheet };
}
