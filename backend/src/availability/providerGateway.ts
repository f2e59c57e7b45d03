import PQueue, { type QueueAddOptions } from 'p-queue';
import { ProviderError } from '../providers/providerError.ts';
import type { ProviderLimits, TeeTimeRequest } from '../providers/types.ts';
import { withTimeout } from '../withTimeout.ts';
import { CallLimiter } from './callLimiter.ts';
import { ProviderCircuit } from './providerCircuit.ts';
import type { AvailabilitySettings } from './settings.ts';

const prefetchPriority = 0;
const awaitedPriority = 1;

type FetchControls = Pick<TeeTimeRequest, 'signal' | 'throttle'>;

/** A task may call `releaseSlot` to let the next one start before it has finished. */
type Task<Result> = (releaseSlot: () => void) => Promise<Result>;

/** The queue, rate limit, timeout and circuit breaker of one provider in this process. */
export class ProviderGateway {
  private readonly queue: PQueue;
  private readonly queuedPrefetchIds = new Set<string>();
  private readonly callLimiter: CallLimiter;
  private readonly circuit: ProviderCircuit;

  constructor(
    limits: ProviderLimits,
    private readonly settings: AvailabilitySettings,
  ) {
    const getShare = (limit: number): number =>
      Math.max(1, Math.floor(limit / settings.replicaCount));
    this.queue = new PQueue({ concurrency: getShare(limits.concurrency) });
    this.callLimiter = new CallLimiter(getShare(limits.callsPerMinute));
    this.circuit = new ProviderCircuit(settings);
  }

  /** Resolves to undefined if the task is dropped for a full queue or an exhausted rate limit. */
  async enqueuePrefetch<Result>(id: string, task: Task<Result>): Promise<Result | undefined> {
    if (this.queue.size >= this.settings.maxQueueSize) return undefined;
    this.queuedPrefetchIds.add(id);
    return this.enqueue(
      async (releaseSlot) => {
        const isStillPrefetch = this.queuedPrefetchIds.delete(id);
        return isStillPrefetch && this.callLimiter.isDelayingCalls ? undefined : task(releaseSlot);
      },
      { id, priority: prefetchPriority },
    );
  }

  /** Queues a task that a request is waiting for, ahead of all prefetches. */
  async enqueueAwaited<Result>(task: Task<Result>): Promise<Result> {
    if (this.queue.size - this.queuedPrefetchIds.size >= this.settings.maxQueueSize) {
      throw new ProviderError('rateLimited', "The provider's queue is full.");
    }
    return this.enqueue(task, { priority: awaitedPriority });
  }

  /** Does nothing unless `id` is a prefetch that has not started. */
  promotePrefetch(id: string): void {
    if (this.queuedPrefetchIds.delete(id)) this.queue.setPriority(id, awaitedPriority);
  }

  /** Runs one adapter fetch under the circuit breaker, the timeout and the rate limit. */
  runFetch<Result>(
    courseId: string,
    fetch: (controls: FetchControls) => Promise<Result>,
  ): Promise<Result> {
    const { fetchTimeoutMs } = this.settings;
    let wasDelayed = false;

    // A timeout that our own rate limit caused is not an outage, and must not open the circuit.
    const createTimeoutError = (): ProviderError =>
      wasDelayed
        ? new ProviderError('rateLimited', "The provider's rate limit is exhausted.")
        : new ProviderError('timeout', `The provider did not answer within ${fetchTimeoutMs} ms.`);

    return this.circuit.run(courseId, () =>
      withTimeout(fetchTimeoutMs, createTimeoutError, (signal) => {
        const throttle: FetchControls['throttle'] = (call) => {
          const result = this.callLimiter.run(call, signal);
          wasDelayed ||= this.callLimiter.isDelayingCalls;
          return result;
        };
        return fetch({ signal, throttle });
      }),
    );
  }

  private enqueue<Result>(task: Task<Result>, options: QueueAddOptions): Promise<Result> {
    return new Promise((resolve, reject) => {
      const holdSlot = (): Promise<void> =>
        new Promise((releaseSlot) => task(releaseSlot).then(resolve, reject).finally(releaseSlot));
      void this.queue.add(holdSlot, options);
    });
  }
}
