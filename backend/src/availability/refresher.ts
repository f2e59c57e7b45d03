import { setTimeout as sleep } from 'node:timers/promises';
import { isLeased } from '../db/availability.ts';
import { ProviderError } from '../providers/providerError.ts';
import type { AvailabilityContext } from './context.ts';
import {
  fetchUnderLease,
  storeOutcome,
  type LeasedFetch,
  type RefreshTarget,
} from './leasedFetch.ts';
import type { Provider, ProviderDirectory } from './providerDirectory.ts';

/** Tee times as JSON text, or undefined when the caller must read the cache again. */
type RefreshResult = Promise<string | undefined>;

interface Refresh {
  provider: Provider;
  result: RefreshResult;
  lastRequestedAtMs: number;
  /** True once the provider has answered, when only converting and storing remain. */
  hasReply: boolean;
}

function getKey(courseId: string, date: string): string {
  return `${date}/${courseId}`;
}

/** Keeps at most one refresh and one lease poll per course and date in this process. */
export class Refresher {
  private readonly refreshes = new Map<string, Refresh>();
  private readonly leasePolls = new Map<string, Promise<void>>();
  private isClosed = false;

  constructor(
    private readonly context: AvailabilityContext,
    private readonly providers: ProviderDirectory,
  ) {}

  isRefreshing(courseId: string, date: string): boolean {
    return this.refreshes.has(getKey(courseId, date));
  }

  /** Starts a refresh that no request is waiting for. It may be dropped. */
  prefetch(target: RefreshTarget): void {
    const { courseId } = target.integration;
    const key = getKey(courseId, target.date);
    if (this.join(key)) return;

    this.start(key, target, 'prefetch').catch((error: unknown) => {
      if (error instanceof ProviderError) return; // Already logged and cached.
      this.context.logger.warn({ err: error, courseId }, 'Prefetch failed');
    });
  }

  /** Starts or joins the refresh, ahead of the prefetches. */
  async refresh(target: RefreshTarget): RefreshResult {
    if (this.isClosed) throw new ProviderError('unavailable', 'The server is shutting down.');
    const key = getKey(target.integration.courseId, target.date);
    const refresh = this.join(key);
    if (!refresh) return this.start(key, target, 'awaited');

    refresh.provider.gateway.promotePrefetch(key);
    return refresh.result;
  }

  /** Resolves when the provider replies that have already arrived for these courses are stored. */
  async waitForArrivedReplies(courseIds: string[], date: string): Promise<void> {
    const refreshes = courseIds.flatMap((id) => this.refreshes.get(getKey(id, date)) ?? []);
    await Promise.allSettled(
      refreshes.filter(({ hasReply }) => hasReply).map(({ result }) => result),
    );
  }

  /** Resolves when another replica's lease is released or has expired. */
  waitForLease(courseId: string, date: string): Promise<void> {
    const key = getKey(courseId, date);
    const poll =
      this.leasePolls.get(key) ??
      this.pollLease(courseId, date).finally(() => this.leasePolls.delete(key));
    this.leasePolls.set(key, poll);
    return poll;
  }

  /** Drops the queued refreshes and waits for the running ones, so that no lease is left held. */
  async close(): Promise<void> {
    this.isClosed = true;
    const results = [...this.refreshes.values()].map((refresh) => refresh.result);
    await Promise.allSettled([...results, ...this.leasePolls.values()]);
  }

  private join(key: string): Refresh | undefined {
    const refresh = this.refreshes.get(key);
    if (refresh) refresh.lastRequestedAtMs = performance.now();
    return refresh;
  }

  private start(key: string, target: RefreshTarget, mode: 'prefetch' | 'awaited'): RefreshResult {
    const provider = this.providers.getProvider(target.integration);
    // The lease is taken when the task leaves the queue, so an idle replica can get there first.
    const runFetch = async (releaseSlot: () => void): Promise<LeasedFetch | undefined> =>
      this.isAbandoned(key)
        ? undefined
        : fetchUnderLease(this.context, provider, target, () => {
            refresh.hasReply = true;
            releaseSlot();
          });
    const queuedFetch =
      mode === 'prefetch'
        ? provider.gateway.enqueuePrefetch(key, runFetch)
        : provider.gateway.enqueueAwaited(runFetch);

    const result = queuedFetch
      .then((fetch) => fetch && storeOutcome(this.context, provider, target, fetch))
      .finally(() => this.refreshes.delete(key));
    const refresh = { provider, result, lastRequestedAtMs: performance.now(), hasReply: false };
    this.refreshes.set(key, refresh);
    return result;
  }

  /** Under overload, skipping work that nobody still waits for lets newer requests succeed. */
  private isAbandoned(key: string): boolean {
    if (this.isClosed) return true;
    // A task that starts without queueing runs before its refresh is registered.
    const lastRequestedAtMs = this.refreshes.get(key)?.lastRequestedAtMs ?? performance.now();
    return performance.now() - lastRequestedAtMs > this.context.settings.requestTimeoutMs;
  }

  private async pollLease(courseId: string, date: string): Promise<void> {
    do {
      await sleep(this.context.settings.leasePollIntervalMs);
    } while (!this.isClosed && (await isLeased(this.context.db, courseId, date)));
  }
}
