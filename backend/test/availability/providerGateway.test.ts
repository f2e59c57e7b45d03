import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ProviderGateway } from '../../src/availability/providerGateway.ts';
import { defaultAvailabilitySettings } from '../../src/availability/settings.ts';
import { ProviderError } from '../../src/providers/providerError.ts';

const { fetchTimeoutMs, circuitOpenMs } = defaultAvailabilitySettings;
const hang = () => new Promise(() => {});
const succeed = async () => 'ok';
const failWith = (kind, retryAfterMs) => () =>
  Promise.reject(new ProviderError(kind, 'Failed.', retryAfterMs));

function createGateway(limits = {}, settings = {}) {
  return new ProviderGateway(
    { concurrency: 1, callsPerMinute: 1000, ...limits },
    { ...defaultAvailabilitySettings, ...settings },
  );
}

/** Resolves to the call's result, or to the kind of its error. */
function runCall(gateway, call, courseId = 'c1') {
  return gateway.runFetch(courseId, ({ throttle }) => throttle(call)).catch((error) => error.kind);
}

async function failCourses(gateway, kind, courseIds = ['a', 'b', 'c', 'd', 'e']) {
  for (const courseId of courseIds) await runCall(gateway, failWith(kind), courseId);
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('queue', () => {
  it.each([
    [1, 8],
    [3, 2],
    [20, 1],
  ])('with %i replicas runs %i of 8 permitted tasks at once', (replicaCount, expectedCount) => {
    const gateway = createGateway({ concurrency: 8 }, { replicaCount });
    const task = vi.fn(hang);

    for (let index = 0; index < 10; index++) gateway.enqueueAwaited(task);

    expect(task).toHaveBeenCalledTimes(expectedCount);
  });

  it('starts the next task when an unfinished one releases its slot', async () => {
    const gateway = createGateway();
    const nextTask = vi.fn(hang);

    gateway.enqueueAwaited((releaseSlot) => {
      releaseSlot();
      return hang();
    });
    gateway.enqueueAwaited(nextTask);
    gateway.enqueueAwaited(nextTask);
    await vi.advanceTimersByTimeAsync(0);

    expect(nextTask).toHaveBeenCalledOnce();
  });

  it('runs awaited and promoted tasks before prefetches', async () => {
    const gateway = createGateway();
    const order = [];
    const results = ['running', 'prefetch', 'promoted'].map((id) =>
      gateway.enqueuePrefetch(id, async () => order.push(id)),
    );

    results.push(gateway.enqueueAwaited(async () => order.push('awaited')));
    gateway.promotePrefetch('running');
    gateway.promotePrefetch('promoted');
    await Promise.all(results);

    expect(order).toEqual(['running', 'awaited', 'promoted', 'prefetch']);
  });

  it('drops a prefetch but accepts an awaited task when full of prefetches', async () => {
    const gateway = createGateway({}, { maxQueueSize: 1 });

    const results = await Promise.all([
      ...['running', 'queued', 'dropped'].map((id) => gateway.enqueuePrefetch(id, succeed)),
      gateway.enqueueAwaited(succeed),
    ]);

    expect(results).toEqual(['ok', 'ok', undefined, 'ok']);
  });

  it('refuses an awaited task when full of awaited tasks', async () => {
    const gateway = createGateway({}, { maxQueueSize: 1 });
    gateway.enqueueAwaited(hang);
    gateway.enqueueAwaited(hang);

    await expect(gateway.enqueueAwaited(succeed)).rejects.toThrow('queue is full');
  });
});

describe('rate limit', () => {
  it('delays a call until the minute has room', async () => {
    const gateway = createGateway({ callsPerMinute: 1 });
    await runCall(gateway, succeed);
    await vi.advanceTimersByTimeAsync(58_000);
    const call = vi.fn(succeed);

    const result = runCall(gateway, call);
    await vi.advanceTimersByTimeAsync(1999);
    expect(call).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);

    expect(await result).toBe('ok');
  });

  it('reports a fetch that it delayed too long as rate limited', async () => {
    const gateway = createGateway({ callsPerMinute: 1 });
    await runCall(gateway, succeed);

    const result = runCall(gateway, succeed);
    await vi.advanceTimersByTimeAsync(fetchTimeoutMs);

    expect(await result).toBe('rateLimited');
  });

  it('drops prefetches while calls are delayed', async () => {
    const gateway = createGateway({ callsPerMinute: 1 });
    await runCall(gateway, succeed);
    runCall(gateway, succeed);

    expect(await gateway.enqueuePrefetch('c2', succeed)).toBeUndefined();
  });

  it.each([
    [30_000, 30_000],
    [undefined, 60_000],
  ])('after Retry-After of %s ms makes no call for %i ms', async (retryAfterMs, pauseMs) => {
    const gateway = createGateway();
    await runCall(gateway, failWith('rateLimited', retryAfterMs));
    const call = vi.fn(succeed);

    expect(await runCall(gateway, call)).toBe('rateLimited');
    await vi.advanceTimersByTimeAsync(pauseMs - 1);
    const delayedResult = runCall(gateway, call);
    expect(call).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);

    expect(await delayedResult).toBe('ok');
  });
});

describe('timeout', () => {
  it('ends a fetch that ignores its signal', async () => {
    const result = createGateway()
      .runFetch('c1', hang)
      .catch((error) => error.kind);

    await vi.advanceTimersByTimeAsync(fetchTimeoutMs);

    expect(await result).toBe('timeout');
  });
});

describe('circuit breaker', () => {
  it.each([
    ['unavailable', 'unavailable'],
    ['timeout', 'unavailable'],
    ['rejected', 'ok'],
    ['invalidReply', 'ok'],
    ['invalidConfig', 'ok'],
  ])('after five courses fail as %s, the next fetch is %s', async (kind, expectedResult) => {
    const gateway = createGateway();

    await failCourses(gateway, kind);

    expect(await runCall(gateway, succeed)).toBe(expectedResult);
  });

  it('stays closed however often one course fails', async () => {
    const gateway = createGateway();

    await failCourses(gateway, 'unavailable', Array(20).fill('misconfigured'));

    expect(await runCall(gateway, succeed)).toBe('ok');
  });

  it('stays closed when a success separates the failures', async () => {
    const gateway = createGateway();

    await failCourses(gateway, 'unavailable', ['a', 'b', 'c']);
    await runCall(gateway, succeed);
    await failCourses(gateway, 'unavailable', ['d', 'e', 'f']);

    expect(await runCall(gateway, succeed)).toBe('ok');
  });

  it('closes when the provider recovers', async () => {
    const gateway = createGateway();
    await failCourses(gateway, 'unavailable');

    await vi.advanceTimersByTimeAsync(circuitOpenMs);

    expect([await runCall(gateway, succeed), await runCall(gateway, succeed)]).toEqual([
      'ok',
      'ok',
    ]);
  });
});
