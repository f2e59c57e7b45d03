import { expect, test, vi } from 'vitest';
import { fetchFromReply, fetchTeeTimes, startProvider, summarizeTeeTimes } from './support.ts';

function buildSlot(overrides) {
  return {
    starts_at: '2027-07-10T14:15:00Z',
    course: { name: 'Lakes', bookable_holes: [18] },
    hole: 1,
    min_player_size: 1,
    max_player_size: 4,
    default_price: { green_fee: 51, bookable_holes: 18 },
    ...overrides,
  };
}

function fetchSlots(slots, options) {
  return fetchFromReply('chronogolf', { status: 'open', teetimes: slots.map(buildSlot) }, options);
}

/** Page N has `getRowCount(N)` rows, each with its own start. */
function startPagedProvider(getRowCount) {
  return startProvider(({ query }, response) => {
    const page = Number(query.page);
    const teetimes = Array.from({ length: getRowCount(page) }, (_, minute) =>
      buildSlot({ starts_at: new Date(Date.UTC(2027, 6, 10, 11 + page, minute)).toISOString() }),
    );
    response.json({ teetimes });
  });
}

test('reads pages until a short one', async () => {
  const provider = await startPagedProvider((page) => (page < 3 ? 24 : 5));

  const teeTimes = await fetchTeeTimes('chronogolf', provider);

  expect(teeTimes).toHaveLength(53);
  expect(provider.requests.map(({ query }) => query.page)).toEqual(['1', '2', '3']);
});

test('each page counts against the rate limit', async () => {
  const throttle = vi.fn((call) => call());

  await fetchTeeTimes('chronogolf', await startPagedProvider((page) => (page < 2 ? 24 : 0)), {
    throttle,
  });

  expect(throttle).toHaveBeenCalledTimes(2);
});

test('a failed later page fails the fetch rather than shorten the day', async () => {
  const provider = await startProvider(({ query }, response) =>
    query.page === '1'
      ? response.json({ teetimes: Array(24).fill(buildSlot()) })
      : response.sendStatus(429),
  );

  await expect(fetchTeeTimes('chronogolf', provider)).rejects.toMatchObject({
    kind: 'rateLimited',
  });
});

test('pages that never end are a failure', async () => {
  const provider = await startPagedProvider(() => 24);

  await expect(fetchTeeTimes('chronogolf', provider)).rejects.toThrow('more than 15 pages');
});

test('the price applies only to its own round length', async () => {
  const teeTimes = await fetchSlots([{ course: { name: 'Lakes', bookable_holes: [9, 18] } }]);

  expect(summarizeTeeTimes(teeTimes)).toEqual([
    '09:15 18h 51 [1,2,3,4]',
    '09:15 9h null [1,2,3,4]',
  ]);
});

test('a slot without default_price has an unknown price', async () => {
  expect(await fetchSlots([{ default_price: null }])).toMatchObject([{ pricePerPlayer: null }]);
});

test('hole is the starting hole, not the round length', async () => {
  expect(await fetchSlots([{ hole: 10 }])).toMatchObject([
    { holes: 18, sideName: 'Lakes, tee 10' },
  ]);
});

test('the player sizes give the open spots and the party sizes', async () => {
  expect(await fetchSlots([{ min_player_size: 2, max_player_size: 3 }])).toMatchObject([
    { spotsOpen: 3, allowedPlayerCounts: [2, 3] },
  ]);
});

test('one time on two loops is two tee times', async () => {
  const teeTimes = await fetchSlots([{}, { course: { name: 'Pines', bookable_holes: [18] } }]);

  expect(teeTimes.map(({ sideName }) => sideName)).toEqual(['Lakes', 'Pines']);
});

test("links to the club's page for the date", async () => {
  expect(await fetchSlots([{}], { config: { bookingBaseUrl: undefined } })).toMatchObject([
    {
      bookingUrl: 'https://www.chronogolf.com/club/myclub?date=2027-07-10&step=teetimes',
      bookingPlayersParam: 'groupSize',
    },
  ]);
});
