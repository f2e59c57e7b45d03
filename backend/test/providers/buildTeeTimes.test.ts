import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, test } from 'vitest';
import { teeTimeSchema } from '../../src/contract/teeTime.ts';
import { buildTeeTimes } from '../../src/providers/buildTeeTimes.ts';
import { summarizeTeeTimes } from './support.ts';

const context = { courseId: 'c-1', currency: 'EUR', date: '2027-07-10', bookingPlayersParam: null };
const start = DateTime.fromISO('2027-07-10T08:10', { zone: 'Europe/Madrid' });

function buildOffer(overrides) {
  const defaults = { holes: 18, sideName: null, price: 52, spotsOpen: 4, bookingUrl: null };
  return { ...defaults, start, playerCounts: [1, 2, 3, 4], ...overrides };
}

function buildFromOffers(...overrides) {
  return buildTeeTimes(overrides.map(buildOffer), context);
}

describe('rate choice', () => {
  test('a slot sold at several prices is one tee time at the lowest', () => {
    const teeTimes = buildFromOffers({ price: 74.5 }, { price: 52 }, { price: 246 });

    expect(summarizeTeeTimes(teeTimes)).toEqual(['08:10 18h 52 [1,2,3,4]']);
  });

  test("a cheaper rate for four neither hides the slot from a pair nor sets the pair's price", () => {
    const teeTimes = buildFromOffers({ price: 40, playerCounts: [4] }, { price: 52 });

    expect(summarizeTeeTimes(teeTimes)).toEqual(['08:10 18h 52 [1,2,3]', '08:10 18h 40 [4]']);
  });

  test("a junior or members' rate never sets the price", () => {
    const teeTimes = buildFromOffers(
      { rateName: 'Junior', price: null },
      { rateName: 'Members', price: 10 },
      { rateName: 'Green fee' },
    );

    expect(summarizeTeeTimes(teeTimes)).toEqual(['08:10 18h 52 [1,2,3,4]']);
  });

  test('a slot that only members can book is dropped', () => {
    expect(buildFromOffers({ rateName: 'Socio' })).toEqual([]);
  });

  test('a known price is preferred to an unknown one', () => {
    expect(buildFromOffers({ price: null }, { price: 52 })).toMatchObject([{ pricePerPlayer: 52 }]);
  });

  test('a party larger than the open spots is not offered', () => {
    expect(buildFromOffers({ spotsOpen: 2 })).toMatchObject([
      { spotsOpen: 2, allowedPlayerCounts: [1, 2] },
    ]);
  });

  test('a full slot is dropped', () => {
    expect(buildFromOffers({ spotsOpen: 0 })).toEqual([]);
  });
});

test('a course at offset zero gets a numeric offset', () => {
  const [teeTime] = buildFromOffers({ start: DateTime.utc(2027, 7, 10, 8, 10) });

  expect(teeTime.startsAt).toBe('2027-07-10T08:10:00+00:00');
});

test('an id survives a change of price, open spots and minimum party size', () => {
  const [before] = buildFromOffers({ price: 52, spotsOpen: 4, playerCounts: [2, 3, 4] });
  const [after] = buildFromOffers({ price: 60, spotsOpen: 1, playerCounts: [1] });

  expect(after.id).toBe(before.id);
});

describe('for any offers', () => {
  const offersArbitrary = fc.array(
    fc
      .record({
        start: fc.constantFrom(0, 10, 20, 1440).map((minutes) => start.plus({ minutes })),
        holes: fc.constantFrom(9, 18),
        sideName: fc.constantFrom(null, 'East', 'p2'),
        rateName: fc.constantFrom('Visitor', 'Junior'),
        price: fc.constantFrom(null, 30, 52, 74.5),
        spotsOpen: fc.integer({ min: 0, max: 5 }),
        playerCounts: fc.subarray([1, 2, 3, 4]),
      })
      .map(buildOffer),
    { maxLength: 40, size: 'max' },
  );

  function checkProperty(assert) {
    fc.assert(
      fc.property(offersArbitrary, (offers) => void assert(buildTeeTimes(offers, context), offers)),
    );
  }

  test('ids are unique', () => {
    checkProperty((teeTimes) =>
      expect(new Set(teeTimes.map(({ id }) => id)).size).toBe(teeTimes.length),
    );
  });

  test('tee times satisfy the API contract', () => {
    const schema = teeTimeSchema.omit({ fetchedAt: true }).array();

    checkProperty((teeTimes) => expect(schema.safeParse(teeTimes).error).toBeUndefined());
  });

  test('tee times are in start order', () => {
    checkProperty((teeTimes) => {
      const starts = teeTimes.map(({ startsAt }) => startsAt);
      expect(starts).toEqual(starts.toSorted());
    });
  });

  test("the provider's row order does not change the result", () => {
    checkProperty((teeTimes, offers) =>
      expect(buildTeeTimes(offers.toReversed(), context)).toEqual(teeTimes),
    );
  });

  test('a pair gets one tee time, at no higher price, for each visitor rate of the date', () => {
    checkProperty((teeTimes, offers) => {
      const pairOffers = offers
        .filter((offer) => offer.rateName === 'Visitor' && offer.start.day === 10)
        .filter((offer) => offer.spotsOpen >= 2 && offer.playerCounts.includes(2));
      for (const offer of pairOffers) {
        const matches = teeTimes
          .filter(({ startsAt }) => Date.parse(startsAt) === offer.start.toMillis())
          .filter(({ holes, sideName }) => holes === offer.holes && sideName === offer.sideName)
          .filter(({ allowedPlayerCounts }) => allowedPlayerCounts.includes(2));
        expect(matches).toHaveLength(1);
        expect(matches[0].pricePerPlayer ?? Infinity).toBeLessThanOrEqual(offer.price ?? Infinity);
      }
    });
  });
});
