import { gzipSync } from 'node:zlib';
import { describe, expect, test, vi } from 'vitest';
import { fakesByAdapter } from '../../dev/providers/fakes/index.ts';
import { testCredentials } from '../../dev/providers/testCredentials.ts';
import { maxReplyBytes } from '../../src/providers/fetchJson.ts';
import { createAdapterRegistry } from '../../src/providers/registry.ts';
import { fetchFromReply, fetchTeeTimes, startProvider, startProviderWithReply } from './support.ts';

const validRow = { startsAt: '2027-07-10T08:10', holes: 18, spotsOpen: 4 };

async function getFailure(handle, { adapterName = 'feed', ...options } = {}) {
  const result = await fetchTeeTimes(adapterName, await startProvider(handle), options).catch(
    (error) => error,
  );
  expect(result).toBeInstanceOf(Error);
  return result;
}

describe.each(Object.keys(fakesByAdapter))('%s', (adapterName) => {
  test('HTML with status 200 is a failure', async () => {
    const error = await getFailure((_, response) => response.send('<html>Verify</html>'), {
      adapterName,
    });

    expect(error.kind).toBe('invalidReply');
    expect(error.message).toContain('not JSON (text/html');
  });

  test('an error object with status 200 is a failure', async () => {
    const error = await getFailure((_, response) => response.json({ error: 'Unknown course' }), {
      adapterName,
    });

    expect(error.kind).toBe('invalidReply');
  });

  test('a config with an unknown field is refused by name', async () => {
    const error = await getFailure(vi.fn(), { adapterName, config: { password: 'secret' } });

    expect(error.kind).toBe('invalidConfig');
    expect(error.message).toContain('"password"');
  });
});

describe.each(['foreup', 'golfmanager'])('%s credentials', (adapterName) => {
  test.each([200, 401, 500])(
    'are omitted from the error when status %i echoes them',
    async (status) => {
      const error = await getFailure(
        ({ body, headers }, response) =>
          response.status(status).send(`${body?.password ?? headers.authorization} is wrong`),
        { adapterName },
      );

      expect(error.stack).not.toMatch(/test-password|Basic|is wrong/);
    },
  );

  test('are named when the environment lacks them', async () => {
    const error = await getFailure(vi.fn(), { adapterName, adapters: createAdapterRegistry({}) });

    expect(error.kind).toBe('invalidConfig');
    expect(error.message).toContain(`${adapterName.toUpperCase()}_`);
  });

  test('cannot be configured to be sent over plain HTTP', () => {
    const { configSchema } = createAdapterRegistry(testCredentials).get(adapterName);
    const config = fakesByAdapter[adapterName].createConfig('myclub');

    const { error } = configSchema.safeParse({ ...config, baseUrl: 'http://proxy.example' });

    expect(error.issues).toMatchObject([{ path: ['baseUrl'] }]);
  });
});

test.each([
  [401, 'rejected'],
  [403, 'rejected'],
  [404, 'rejected'],
  [429, 'rateLimited'],
  [503, 'unavailable'],
])('status %i is a failure of kind %s', async (status, expectedKind) => {
  const error = await getFailure((_, response) => response.status(status).json([]));

  expect(error).toMatchObject({ kind: expectedKind, retryAfterMs: undefined });
});

test('Retry-After in seconds is reported', async () => {
  const error = await getFailure((_, response) => response.set('retry-after', '7').sendStatus(429));

  expect(error.retryAfterMs).toBe(7000);
});

test('Retry-After as a date is reported', async () => {
  const retryDate = new Date(Date.now() + 3_600_000).toUTCString();

  const error = await getFailure((_, response) =>
    response.set('retry-after', retryDate).sendStatus(429),
  );

  expect(error.retryAfterMs / 3_600_000).toBeCloseTo(1, 1);
});

test('an abort during the body is a timeout', async () => {
  const controller = new AbortController();

  const error = await getFailure((_, response) => response.write('[', () => controller.abort()), {
    signal: controller.signal,
  });

  expect(error.kind).toBe('timeout');
});

test('a dropped connection means that the provider is unavailable', async () => {
  const error = await getFailure((request) => request.socket.destroy());

  expect(error.kind).toBe('unavailable');
});

test('a redirect is not followed', async () => {
  const target = await startProviderWithReply([]);

  const error = await getFailure((_, response) => response.redirect(target.origin));

  expect(error.message).toContain('Redirects are not followed');
  expect(target.requests).toEqual([]);
});

test('the size limit applies after decompression', async () => {
  const body = gzipSync(`[${' '.repeat(maxReplyBytes)}]`);

  const error = await getFailure((_, response) =>
    response.set('content-encoding', 'gzip').end(body),
  );

  expect(error.message).toContain(`more than ${maxReplyBytes} bytes`);
});

test("an error omits the URL's query, which may hold an access token", async () => {
  const error = await getFailure((_, response) => response.sendStatus(404), {
    config: { url: 'https://club.example/times?date={date}&token=secret' },
  });

  expect(error.message).toMatch(/\/times returned status 404\.$/);
});

test('one malformed row is logged and skipped', async () => {
  const logger = { warn: vi.fn() };

  const teeTimes = await fetchFromReply('feed', [{ ...validRow, holes: 'all' }, validRow], {
    logger,
  });

  expect(teeTimes).toHaveLength(1);
  expect(logger.warn.mock.calls).toMatchObject([
    [{ skippedRowCount: 1, firstIssue: 'holes: expected a number' }, expect.any(String)],
  ]);
});

test('a reply with no valid row is a failure', async () => {
  const error = await getFailure((_, response) => response.json([null, { time: '08:10' }]));

  expect(error.kind).toBe('invalidReply');
});
