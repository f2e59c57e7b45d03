import { describe, expect, test } from 'vitest';
import {
  fetchFromReply,
  fetchTeeTimes,
  startProvider,
  startProviderWithReply,
  summarizeTeeTimes,
} from './support.ts';

const timezone = 'Europe/Madrid';

function buildRate(overrides) {
  return { name: 'Green Fee', price: 52, min: null, max: 4, multiple: null, ...overrides };
}

function buildNestedSlot(rates, slots = 4) {
  return { date: '2027-07-10T08:10:00+02:00', slots, types: rates.map(buildRate) };
}

describe('golfmanager', () => {
  function buildRow(overrides) {
    return buildRate({ idType: 1, start: '2027-07-10T08:10:00', tags: [], ...overrides });
  }

  function fetchRows(...rows) {
    return fetchFromReply('golfmanager', rows.map(buildRow), { timezone });
  }

  test('requests the local day once per party size, with HTTP Basic', async () => {
    const provider = await startProviderWithReply([]);

    await fetchTeeTimes('golfmanager', provider, { config: { idResource: 5 } });

    expect(provider.requests.map(({ query }) => query.slots).toSorted()).toEqual([...'1234']);
    expect(provider.requests[0]).toMatchObject({
      query: {
        tenant: 'myclub',
        start: '2027-07-10T00:00:00',
        end: '2027-07-10T23:59:59',
        idResource: '5',
      },
      headers: { authorization: `Basic ${btoa('teeward-developer:golfmanager-test-password')}` },
    });
  });

  test('infers the open spots from the party sizes that get the slot', async () => {
    const provider = await startProvider(({ query }, response) =>
      response.json(query.slots <= 2 ? [buildRow()] : []),
    );

    expect(await fetchTeeTimes('golfmanager', provider, { timezone })).toMatchObject([
      { spotsOpen: 2, allowedPlayerCounts: [1, 2] },
    ]);
  });

  test('one failed party size fails the fetch', async () => {
    const provider = await startProvider(({ query }, response) =>
      response.status(query.slots === '4' ? 500 : 200).json([buildRow()]),
    );

    await expect(fetchTeeTimes('golfmanager', provider)).rejects.toThrow('status 500');
  });

  test.each(['2027-07-10T08:10:00', '2027-07-10T08:10:00+02:00', '2027-07-10T06:10:00.000Z'])(
    'reads %s as 08:10 in Madrid',
    async (start) => {
      expect(await fetchRows({ start })).toMatchObject([{ startsAt: '2027-07-10T08:10:00+02:00' }]);
    },
  );

  test('a rate sold in multiples prices only those party sizes', async () => {
    const teeTimes = await fetchRows({}, { price: 45, min: 2, multiple: 2 });

    expect(summarizeTeeTimes(teeTimes)).toEqual(['08:10 18h 52 [1,3]', '08:10 18h 45 [2,4]']);
  });

  test('tags give the round length and the tee', async () => {
    expect(await fetchRows({ name: 'Oferta 18', tags: ['9holes', 'tee10'] })).toMatchObject([
      { holes: 9, sideName: 'Tee 10' },
    ]);
  });

  test("a tour operator's rate never sets the price", async () => {
    expect(await fetchRows({ name: 'TTOO', price: 30 }, {})).toMatchObject([
      { pricePerPlayer: 52 },
    ]);
  });

  test('reads the nested shape as a bare array', async () => {
    const teeTimes = await fetchFromReply('golfmanager', [buildNestedSlot([{}], 3)], { timezone });

    expect(summarizeTeeTimes(teeTimes)).toEqual(['08:10 18h 52 [1,2,3]']);
  });

  test('a malformed nested row is not mistaken for a rate without a price', async () => {
    const reply = [{ start: '2027-07-10T08:10:00', types: 'none' }];

    await expect(fetchFromReply('golfmanager', reply)).rejects.toThrow('no valid row');
  });
});

describe('golfmanager-public', () => {
  function fetchRates(rates, config) {
    const reply = { availability: [buildNestedSlot(rates, 3)] };
    return fetchFromReply('golfmanager-public', reply, { timezone, config });
  }

  test('requests the date and the resource', async () => {
    const provider = await startProviderWithReply({ availability: [] });

    await fetchTeeTimes('golfmanager-public', provider, { config: { idResourceType: 2 } });

    expect(provider.requests[0].query).toEqual({ start: '2027-07-10', idResourceType: '2' });
  });

  test('slots is the open spots', async () => {
    expect(await fetchRates([{}])).toMatchObject([
      { spotsOpen: 3, allowedPlayerCounts: [1, 2, 3] },
    ]);
  });

  test('{nextDate} means no tee times', async () => {
    const reply = { availability: { nextDate: '2027-07-11T08:00:00+02:00' } };

    expect(await fetchFromReply('golfmanager-public', reply)).toEqual([]);
  });

  test('another object in place of the array is a failure', async () => {
    await expect(
      fetchFromReply('golfmanager-public', { availability: { error: 'Unknown tenant' } }),
    ).rejects.toMatchObject({ kind: 'invalidReply' });
  });

  test.each([
    { onlyMembers: true },
    { onlyPackage: true },
    { requiresTag: true },
    { name: 'Abonado' },
    { name: 'Junior', price: 0 },
  ])('a rate with %o never sets the price', async (rate) => {
    expect(await fetchRates([{ price: 10, ...rate }, {}])).toMatchObject([{ pricePerPlayer: 52 }]);
  });

  test('a null price is unknown', async () => {
    expect(await fetchRates([{ price: null }])).toMatchObject([{ pricePerPlayer: null }]);
  });

  test.each([
    ['GF9', 9],
    ['Green Fee 9H', 9],
    ['9 hoyos desde las 18:00', 9],
    ['Twilight 18h, 9 holes', 9],
    ['Oferta 18 € 9', 9],
    ['2 GF 18 + Buggy', 18],
    ['Early bird 09:00', 18],
    ['Early bird 9:00-9.30', 18],
    ['Before 9 am', 18],
    ['Oferta 59', 18],
    ['Tarifa 2019', 18],
  ])('the rate "%s" is for %i holes', async (name, holes) => {
    expect(await fetchRates([{ name }])).toMatchObject([{ holes }]);
  });

  test('defaultHoles applies to a rate that states no length', async () => {
    expect(await fetchRates([{}], { defaultHoles: 9 })).toMatchObject([{ holes: 9 }]);
  });

  test("links to the tenant's page, which takes no player count", async () => {
    expect(await fetchRates([{}], { bookingBaseUrl: undefined })).toMatchObject([
      {
        bookingUrl: 'https://myclub.golfmanager.com/consumer/ebookings?date=2027-07-10',
        bookingPlayersParam: null,
      },
    ]);
  });
});
