import { expect, test } from 'vitest';
import { testCredentials } from '../../dev/providers/testCredentials.ts';
import { createAdapterRegistry } from '../../src/providers/registry.ts';
import { fetchTeeTimes, startProvider, summarizeTeeTimes } from './support.ts';

/** Issues token-1, token-2 and so on, and offers one slot of the requested length. */
async function startForeup({ attributes, isAccepted = () => true, canSignIn = () => true } = {}) {
  let tokenCount = 0;
  const provider = await startProvider((request, response) => {
    if (request.path === '/tokens') {
      if (!canSignIn()) return response.sendStatus(503);
      return response.json({ data: { id: `token-${++tokenCount}` } });
    }
    if (!isAccepted(request.get('x-authorization'))) return response.sendStatus(403);
    const holes = Number(request.query.holes);
    const slot = {
      time: '2027-07-10T07:00:00-0500',
      holes,
      availableSpots: 4,
      greenFee: holes * 3,
    };
    response.json({ data: [{ id: '1', attributes: { ...slot, ...attributes } }] });
  });
  return { ...provider, getTokenCount: () => tokenCount };
}

test('signs in, then sends the token as x-authorization', async () => {
  const provider = await startForeup();

  await fetchTeeTimes('foreup', provider);

  expect(provider.requests.slice(0, 2)).toMatchObject([
    {
      method: 'POST',
      body: { email: testCredentials.FOREUP_EMAIL, password: testCredentials.FOREUP_PASSWORD },
    },
    { path: '/courses/1/teesheets/2/teetimes', headers: { 'x-authorization': 'Bearer token-1' } },
  ]);
});

test('requests each round length', async () => {
  const teeTimes = await fetchTeeTimes('foreup', await startForeup());

  expect(summarizeTeeTimes(teeTimes)).toEqual(['07:00 18h 54 [1,2,3,4]', '07:00 9h 27 [1,2,3,4]']);
});

test('requests the whole day on every side, in the booking class', async () => {
  const provider = await startForeup();

  await fetchTeeTimes('foreup', provider, { config: { bookingClassId: 3 } });

  expect(provider.requests[1].query).toMatchObject({
    date: '2027-07-10',
    startTime: '0000',
    endTime: '2359',
    scheduleSideId: 'all',
    bookingClassId: '3',
  });
});

test('concurrent and later fetches share one token', async () => {
  const provider = await startForeup();
  const options = { adapters: createAdapterRegistry(testCredentials) };

  await Promise.all([1, 2, 3].map(() => fetchTeeTimes('foreup', provider, options)));
  await fetchTeeTimes('foreup', provider, options);

  expect(provider.getTokenCount()).toBe(1);
});

test('renews an expired token', async () => {
  const provider = await startForeup({ isAccepted: (header) => header === 'Bearer token-2' });

  expect(await fetchTeeTimes('foreup', provider)).toHaveLength(2);
});

test('an unapproved course fails after one renewal', async () => {
  const provider = await startForeup({ isAccepted: () => false });

  await expect(fetchTeeTimes('foreup', provider)).rejects.toThrow('status 403');
  expect(provider.getTokenCount()).toBe(2);
});

test('a failed sign-in is retried by the next fetch', async () => {
  let attemptCount = 0;
  const provider = await startForeup({ canSignIn: () => ++attemptCount > 1 });
  const options = { adapters: createAdapterRegistry(testCredentials) };
  await expect(fetchTeeTimes('foreup', provider, options)).rejects.toThrow('status 503');

  expect(await fetchTeeTimes('foreup', provider, options)).toHaveLength(2);
});

test.each(['-0700', '-07:00'])('reads the offset %s', async (offset) => {
  const provider = await startForeup({ attributes: { time: `2027-07-10T07:00:00${offset}` } });

  const [teeTime] = await fetchTeeTimes('foreup', provider);

  expect(teeTime.startsAt).toBe('2027-07-10T09:00:00-05:00');
});

test('group sizes keep their gaps and stop at four', async () => {
  const attributes = { availableSpots: 5, allowedGroupSizes: [2, 4, 5], scheduleSideName: 'Back' };

  const [teeTime] = await fetchTeeTimes('foreup', await startForeup({ attributes }));

  expect(teeTime).toMatchObject({ spotsOpen: 4, allowedPlayerCounts: [2, 4], sideName: 'Back' });
});

test("the link uses teesheetId as the booking page's schedule", async () => {
  const config = { bookingBaseUrl: undefined };

  const [teeTime] = await fetchTeeTimes('foreup', await startForeup(), { config });

  expect(teeTime.bookingUrl).toBe(
    'https://foreupsoftware.com/index.php/booking/1/2?date=07-10-2027&holes=18&schedule_id=2#/teetimes',
  );
});
