import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { ProviderGateway } from '../../src/availability/providerGateway.ts';
import { defaultAvailabilitySettings } from '../../src/availability/settings.ts';
import { ProviderError } from '../../src/providers/providerError.ts';

const { fetchTimeoutMs, circuitOpenMs } = defaultAvailabilitySettings;
const returnPendingPromise = () => new Promise(() => {});
const resolveOk = async () => 'ok';
const rejectWith = (kind, retryAfterMs) => () =>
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
  for (const courseId of courseIds) await runCall(gateway, rejectWith(kind), courseId);
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('queue', () => {
  test.each([
    [1, 8],
    [3, 2],
    [20, 1],
  ])('with %i replicas runs %i of 8 permitted tasks at once', (replicaCount, expectedCount) => {
    const gateway = createGateway({ concurrency: 8 }, { replicaCount });
    const task = vi.fn(returnPendingPromise);

    for (let index = 0; index < 10; index++) gateway.enqueueAwaited(task);

    expect(task).toHaveBeenCalledTimes(expectedCount);
  });

  test('starts the next task when an unfinished one releases its slot', async () => {
    const gateway = createGateway();
    const nextTask = vi.fn(returnPendingPromise);

    gateway.enqueueAwaited((releaseSlot) => {
      releaseSlot();
      return returnPendingPromise();
    });
    gateway.enqueueAwaited(nextTask);
    gateway.enqueueAwaited(nextTask);
    await vi.advanceTimersByTimeAsync(0);

    expect(nextTask).toHaveBeenCalledOnce();
  });

  test('runs awaited and promoted tasks before prefetches', async () => {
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

  test('drops a prefetch but accepts an awaited task when full of prefetches', async () => {
    const gateway = createGateway({}, { maxQueueSize: 1 });

    const results = await Promise.all([
      ...['running', 'queued', 'dropped'].map((id) => gateway.enqueuePrefetch(id, resolveOk)),
      gateway.enqueueAwaited(resolveOk),
    ]);

    expect(results).toEqual(['ok', 'ok', undefined, 'ok']);
  });

  test('refuses an awaited task when full of awaited tasks', async () => {
    const gateway = createGateway({}, { maxQueueSize: 1 });
    gateway.enqueueAwaited(returnPendingPromise);
    gateway.enqueueAwaited(returnPendingPromise);

    await expect(gateway.enqueueAwaited(resolveOk)).rejects.toThrow('queue is full');
  });
});

describe('rate limit', () => {
  test('delays a call until the per-minute limit allows it', async () => {
    const gateway = createGateway({ callsPerMinute: 1 });
    await runCall(gateway, resolveOk);
    await vi.advanceTimersByTimeAsync(58_000);
    const call = vi.fn(resolveOk);

    const result = runCall(gateway, call);
    await vi.advanceTimersByTimeAsync(1999);
    expect(call).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);

    expect(await result).toBe('ok');
  });

  test('reports a fetch that it delayed too long as rate limited', async () => {
    const gateway = createGateway({ callsPerMinute: 1 });
    await runCall(gateway, resolveOk);

    const result = runCall(gateway, resolveOk);
    await vi.advanceTimersByTimeAsync(fetchTimeoutMs);

    expect(await result).toBe('rateLimited');
  });

  test('drops prefetches while calls are delayed', async () => {
    const gateway = createGateway({ callsPerMinute: 1 });
    await runCall(gateway, resolveOk);
    runCall(gateway, resolveOk);

    expect(await gateway.enqueuePrefetch('c2', resolveOk)).toBeUndefined();
  });

  test.each([
    [30_000, 30_000],
    [undefined, 60_000],
  ])('after Retry-After of %s ms makes no call for %i ms', async (retryAfterMs, pauseMs) => {
    const gateway = createGateway();
    await runCall(gateway, rejectWith('rateLimited', retryAfterMs));
    const call = vi.fn(resolveOk);

    expect(await runCall(gateway, call)).toBe('rateLimited');
    await vi.advanceTimersByTimeAsync(pauseMs - 1);
    const delayedResult = runCall(gateway, call);
    expect(call).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);

    expect(await delayedResult).toBe('ok');
  });
});

describe('timeout', () => {
  test('ends a fetch that ignores its signal', async () => {
    const result = createGateway()
      .runFetch('c1', returnPendingPromise)
      .catch((error) => error.kind);

    await vi.advanceTimersByTimeAsync(fetchTimeoutMs);

    expect(await result).toBe('timeout');
  });
});

describe('circuit breaker', () => {
  test.each([
    ['unavailable', 'unavailable'],
    ['timeout', 'unavailable'],
    ['rejected', 'ok'],
    ['invalidReply', 'ok'],
    ['invalidConfig', 'ok'],
  ])('after five courses fail as %s, the next fetch is %s', async (kind, expectedResult) => {
    const gateway = createGateway();

    await failCourses(gateway, kind);

    expect(await runCall(gateway, resolveOk)).toBe(expectedResult);
  });

  test('stays closed however often one course fails', async () => {
    const gateway = createGateway();

    await failCourses(gateway, 'unavailable', Array(20).fill('misconfigured'));

    expect(await runCall(gateway, resolveOk)).toBe('ok');
  });

  test('stays closed when a success separates the failures', async () => {
    const gateway = createGateway();

    await failCourses(gateway, 'unavailable', ['a', 'b', 'c']);
    await runCall(gateway, resolveOk);
    await failCourses(gateway, 'unavailable', ['d', 'e', 'f']);

    expect(await runCall(gateway, resolveOk)).toBe('ok');
  });

  test('closes when the provider recovers', async () => {
    const gateway = createGateway();
    await failCourses(gateway, 'unavailable');

    await vi.advanceTimersByTimeAsync(circuitOpenMs);

    expect([await runCall(gateway, resolveOk), await runCall(gateway, resolveOk)]).toEqual([
      'ok',
      'ok',
    ]);
  });
});
