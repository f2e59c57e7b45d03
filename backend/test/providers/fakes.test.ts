import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';
import { fakesByAdapter } from '../../dev/providers/fakes/index.ts';
import { testCredentials } from '../../dev/providers/testCredentials.ts';
import { createAdapterRegistry } from '../../src/providers/registry.ts';
import { fetchTeeTimes, startProvider, summarizeTeeTimes } from './support.ts';

const slot = {
  start: DateTime.fromISO('2027-07-10T19:10', { zone: 'America/Chicago' }),
  spotsOpen: 3,
  rounds: [{ holes: 18, price: 52 }],
};

function startFake(adapterName, slots) {
  return startProvider(fakesByAdapter[adapterName].createRouter(() => slots));
}

/** Repeats the last call that the adapter made, with the given parts replaced. */
async function resendLastCall(adapterName, overrides) {
  const provider = await startFake(adapterName, []);
  await fetchTeeTimes(adapterName, provider);
  const { path, query, headers } = provider.requests.at(-1);
  const parameters = new URLSearchParams({ ...query, ...overrides.query });
  return fetch(`${provider.origin}${overrides.path ?? path}?${parameters}`, {
    headers: { ...headers, ...overrides.headers },
  });
}

test('every adapter has a fake', () => {
  expect(Object.keys(fakesByAdapter)).toEqual([...createAdapterRegistry({}).keys()]);
});

describe.each(Object.keys(fakesByAdapter))('%s', (adapterName) => {
  test("reads its fake's tee sheet", async () => {
    const teeTimes = await fetchTeeTimes(adapterName, await startFake(adapterName, [slot]));

    expect(summarizeTeeTimes(teeTimes)).toEqual(['19:10 18h 52 [1,2,3]']);
  });

  test("reads its fake's empty day", async () => {
    expect(await fetchTeeTimes(adapterName, await startFake(adapterName, []))).toEqual([]);
  });

  test("the fake rejects a browser's user agent", async () => {
    const response = await resendLastCall(adapterName, {
      headers: { 'user-agent': 'Mozilla/5.0' },
    });

    expect(response.status).toBe(400);
  });
});

test.each([
  ['chronogolf', { query: { course_ids: '9602' } }, 400],
  ['feed', { path: '/myclub/today.json' }, 400],
  ['foreup', { query: { startTime: '8:00' } }, 400],
  ['foreup', { headers: { 'x-authorization': 'Bearer expired' } }, 403],
  ['foreup-public', { query: { date: '2027-07-10' } }, 400],
  ['golfmanager', { query: { start: '2027-07-10' } }, 400],
  ['golfmanager', { headers: { authorization: '' } }, 401],
  ['golfmanager-public', { query: { date: '2027-07-10' } }, 400],
  ['teeitup', { headers: { 'x-be-alias': '' } }, 400],
])('the %s fake answers %j with %i', async (adapterName, overrides, expectedStatus) => {
  expect((await resendLastCall(adapterName, overrides)).status).toBe(expectedStatus);
});

test('the foreup fake refuses a wrong password', async () => {
  const adapters = createAdapterRegistry({ ...testCredentials, FOREUP_PASSWORD: 'wrong' });

  await expect(
    fetchTeeTimes('foreup', await startFake('foreup', []), { adapters }),
  ).rejects.toThrow('status 401');
});
