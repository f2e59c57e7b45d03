import PQueue from 'p-queue';
import { ProviderError } from '../providers/providerError.ts';

const defaultRetryAfterMs = 60_000;
const maxRetryAfterMs = 3_600_000;
/** During a longer pause a call fails at once, since it could not finish before its timeout. */
const maxPauseWaitMs = 3000;

/** Holds one provider's HTTP calls to its rate limit and to its `Retry-After`. */
export class CallLimiter {
  private readonly queue: PQueue;
  private resumeAtMs = 0;
  private resumeTimer: NodeJS.Timeout | undefined;

  constructor(callsPerMinute: number) {
    this.queue = Number.isFinite(callsPerMinute)
      ? new PQueue({ intervalCap: callsPerMinute, interval: 60_000, strict: true })
      : new PQueue();
  }

  get isDelayingCalls(): boolean {
    return this.queue.size > 0;
  }

  async run<Result>(call: () => Promise<Result>, signal: AbortSignal): Promise<Result> {
    const pauseMs = this.resumeAtMs - Date.now();
    if (pauseMs > maxPauseWaitMs) {
      const message = `The provider answered 429; calls resume in ${Math.ceil(pauseMs / 1000)} s.`;
      throw new ProviderError('rateLimited', message);
    }
    try {
      return await this.queue.add(call, { signal });
    } catch (error) {
      if (signal.aborted) throw new ProviderError('timeout', 'The call was aborted.');
      if (error instanceof ProviderError && error.kind === 'rateLimited') {
        this.pause(error.retryAfterMs);
      }
      throw error;
    }
  }

  private pause(retryAfterMs = defaultRetryAfterMs): void {
    const pauseMs = Math.min(retryAfterMs, maxRetryAfterMs);
    if (Date.now() + pauseMs <= this.resumeAtMs) return;
    this.resumeAtMs = Date.now() + pauseMs;
    this.queue.pause();
    clearTimeout(this.resumeTimer);
    this.resumeTimer = setTimeout(() => this.queue.start(), pauseMs).unref();
  }
}
