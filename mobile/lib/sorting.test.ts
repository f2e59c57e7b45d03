import * as fc from 'fast-check';
import { slotsArbitrary } from '@/test/support/arbitraries';
import { buildItem } from '@/test/support/builders';
import type { ResultItem } from './results';
import { sortOrders, sortResults, type SortOrder } from './sorting';

function sortNames(items: ResultItem[], order: SortOrder): string[] {
  return sortResults(items, order).map((item) => item.course.name);
}

test('distance order breaks a tie by name', () => {
  const items = [
    buildItem('Far', 9000, [['08:00', 50, 4]]),
    buildItem('Beta', 1000, [['08:00', 50, 4]]),
    buildItem('Álamo', 1000, 'contactOnly'),
  ];

  expect(sortNames(items, 'distance')).toEqual(['Álamo', 'Beta', 'Far']);
});

test('tee time order lists matches, no matches, contact-only and failed courses', () => {
  const items = [
    buildItem('Failed', 1000, 'failed'),
    buildItem('Contact', 2000, 'contactOnly'),
    buildItem('Far without match', 4000, []),
    buildItem('Near without match', 3000, []),
    buildItem('Late', 5000, [['11:00', 50, 4]]),
    buildItem('Early', 6000, [['08:00', 50, 4]]),
  ];

  expect(sortNames(items, 'teeTime')).toEqual([
    'Early',
    'Late',
    'Near without match',
    'Far without match',
    'Contact',
    'Failed',
  ]);
});

test('tee time order compares instants across time zones', () => {
  const items = [
    buildItem('Portugal', 1000, [['08:30', 50, 4, { startsAt: '2027-01-14T08:30:00+00:00' }]]),
    buildItem('Spain', 2000, [['09:00', 50, 4]]),
  ];

  expect(sortNames(items, 'teeTime')).toEqual(['Spain', 'Portugal']);
});

describe('price order', () => {
  test('lists unknown prices after known ones and before courses without a match', () => {
    const items = [
      buildItem('No match', 1000, []),
      buildItem('Unknown', 2000, [['08:00', null, 4]]),
      buildItem('Expensive', 3000, [['08:00', 90, 4]]),
      buildItem('Cheap', 4000, [['08:00', 40, 4]]),
    ];

    expect(sortNames(items, 'price')).toEqual(['Cheap', 'Expensive', 'Unknown', 'No match']);
  });

  test('lists 18-hole prices before those of any other round length', () => {
    const items = [
      buildItem('Nine', 1000, [['08:00', 20, 4, { holes: 9 }]]),
      buildItem('Twenty-seven', 2000, [['08:00', 99, 4, { holes: 27 }]]),
      buildItem('Eighteen', 3000, [['08:00', 90, 4]]),
    ];

    expect(sortNames(items, 'price')).toEqual(['Eighteen', 'Twenty-seven', 'Nine']);
  });

  test("keeps each currency together, the nearest course's first", () => {
    const items = [
      buildItem('90 euros', 1000, [['08:00', 90, 4]]),
      buildItem('60 pounds', 2000, [['08:00', 60, 4, { currency: 'GBP' }]]),
      buildItem('40 euros', 3000, [['08:00', 40, 4]]),
    ];

    expect(sortNames(items, 'price')).toEqual(['40 euros', '90 euros', '60 pounds']);
  });
});

describe('for any results', () => {
  const availabilityArbitrary = fc.oneof(
    { weight: 3, arbitrary: slotsArbitrary },
    fc.constantFrom('contactOnly', 'loading', 'failed'),
  );
  const itemsArbitrary = fc
    .array(fc.tuple(fc.integer({ min: 1, max: 5 }), availabilityArbitrary), { maxLength: 8 })
    .map((rows) => rows.map(([km, sheet], index) => buildItem(`C${index}`, km * 1000, sheet)));

  function expectAscending(values: number[]) {
    expect(values).toEqual([...values].sort((first, second) => first - second));
  }

  test.each(sortOrders)('%s order keeps every course, whatever the input order', (order) => {
    fc.assert(
      fc.property(itemsArbitrary, (items) => {
        const names = sortNames(items, order);

        expect([...names].sort()).toEqual(items.map((item) => item.course.name));
        expect(sortNames([...items].reverse(), order)).toEqual(names);
      }),
    );
  });

  test('distance order ascends', () => {
    fc.assert(
      fc.property(itemsArbitrary, (items) => {
        expectAscending(sortResults(items, 'distance').map((item) => item.distance.meters));
      }),
    );
  });

  test('tee time order ascends by status, then by earliest match or by distance', () => {
    const statuses = ['available', 'loading', 'noneMatching', 'contactOnly', 'unavailableError'];
    fc.assert(
      fc.property(itemsArbitrary, (items) => {
        const sortedItems = sortResults(items, 'teeTime');

        expectAscending(sortedItems.map((item) => statuses.indexOf(item.status)));
        for (const status of statuses) {
          const group = sortedItems.filter((item) => item.status === status);
          expectAscending(
            group.map(({ teeTimes: [first], distance }) =>
              first ? Date.parse(first.startsAt) : distance.meters,
            ),
          );
        }
      }),
    );
  });

  test.each([9, 18])('price order ascends among %d-hole prices', (holes) => {
    fc.assert(
      fc.property(itemsArbitrary, (items) => {
        const prices = sortResults(items, 'price').flatMap((item) => item.lowestPrice ?? []);

        expectAscending(
          prices.filter((price) => price.holes === holes).map(({ amount }) => amount),
        );
      }),
    );
  });
});
