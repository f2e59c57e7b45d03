import { expect, test } from 'vitest';
import {
  fetchFromReply,
  fetchTeeTimes,
  startProviderWithReply,
  summarizeTeeTimes,
} from './support.ts';

function buildRate(overrides) {
  const defaults = { name: 'Walking', holes: 18, allowedPlayers: [1, 2, 3, 4] };
  return { ...defaults, greenFeeWalking: 3500, ...overrides };
}

function buildSlot(overrides) {
  const defaults = { teetime: '2027-07-10T17:50:00.000Z', minPlayers: 1, maxPlayers: 4 };
  return { ...defaults, backNine: false, rates: [buildRate()], ...overrides };
}

function fetchSlots(slots, options) {
  return fetchFromReply('teeitup', [{ teetimes: slots.map(buildSlot) }], options);
}

async function summarizeRates(...rates) {
  return summarizeTeeTimes(await fetchSlots([{ rates: rates.map(buildRate) }]));
}

test('requests the date and facility, with the alias and the Teeward user agent', async () => {
  const provider = await startProviderWithReply([]);

  await fetchTeeTimes('teeitup', provider, { config: { facilityId: '1241' } });

  expect(provider.requests).toMatchObject([
    {
      path: '/v2/tee-times',
      query: { date: '2027-07-10', facilityIds: '1241' },
      headers: { 'x-be-alias': 'myclub', 'user-agent': expect.stringMatching(/^Teeward\//) },
    },
  ]);
});

test('17:50Z at a Chicago course in summer is 12:50', async () => {
  expect(await fetchSlots([{}])).toMatchObject([{ startsAt: '2027-07-10T12:50:00-05:00' }]);
});

test('a slot belongs to its course-local date', async () => {
  const teeTimes = await fetchSlots([
    { teetime: '2027-07-10T00:10:00Z' },
    { teetime: '2027-07-11T00:20:00Z' },
  ]);

  expect(teeTimes).toMatchObject([{ startsAt: '2027-07-10T19:20:00-05:00' }]);
});

test('uses the new offset on the day that clocks change', async () => {
  const teeTimes = await fetchSlots([{ teetime: '2027-03-14T14:00:00Z' }], { date: '2027-03-14' });

  expect(teeTimes).toMatchObject([{ startsAt: '2027-03-14T09:00:00-05:00' }]);
});

test('maxPlayers is already the open spots', async () => {
  expect(await fetchSlots([{ maxPlayers: 1, bookedPlayers: 3 }])).toMatchObject([{ spotsOpen: 1 }]);
});

test('party sizes satisfy both minPlayers and allowedPlayers', async () => {
  const rates = [buildRate({ allowedPlayers: [1, 2, 4] })];

  expect(await fetchSlots([{ minPlayers: 2, rates }])).toMatchObject([
    { allowedPlayerCounts: [2, 4] },
  ]);
});

test.each([
  ['the lower of walking and cart', { greenFeeCart: 5250 }, 35],
  ['the cart fee when there is no other', { greenFeeWalking: undefined, greenFeeCart: 5250 }, 52.5],
  ['the promotion', { promotion: { greenFeeWalking: 3000 } }, 30],
  ['unknown for a fee of 0', { greenFeeWalking: 0 }, null],
])('the price is %s, converted from cents', async (_, rate, expectedPrice) => {
  expect(await summarizeRates(rate)).toEqual([`12:50 18h ${expectedPrice} [1,2,3,4]`]);
});

test('one slot with 9- and 18-hole rates is two tee times', async () => {
  expect(await summarizeRates({ holes: 9, greenFeeWalking: 2000 }, {})).toEqual([
    '12:50 18h 35 [1,2,3,4]',
    '12:50 9h 20 [1,2,3,4]',
  ]);
});

test.each([{ isSimulator: true }, { name: 'Resident Walking' }])(
  'drops a rate with %o',
  async (rate) => {
    expect(await summarizeRates({ ...rate, greenFeeWalking: 100 }, {})).toEqual([
      '12:50 18h 35 [1,2,3,4]',
    ]);
  },
);

test('a back-nine start is a separate tee time', async () => {
  const teeTimes = await fetchSlots([{}, { backNine: true }]);

  expect(teeTimes.map(({ sideName }) => sideName)).toEqual([null, 'Back nine']);
});

test('reads every course entry of the reply', async () => {
  const reply = [{ teetimes: [] }, { teetimes: [buildSlot()] }];

  expect(await fetchFromReply('teeitup', reply)).toHaveLength(1);
});

test('an empty list with a message means no tee times', async () => {
  expect(await fetchFromReply('teeitup', [{ teetimes: [], message: 'Closed' }])).toEqual([]);
});

test.each([
  [undefined, 'https://myclub.book.teeitup.com'],
  ['https://book.club.example/', 'https://book.club.example'],
])('with bookingBaseUrl %s, links to %s', async (bookingBaseUrl, expectedOrigin) => {
  const [teeTime] = await fetchSlots([{}], { config: { bookingBaseUrl } });

  expect(teeTime).toMatchObject({
    bookingUrl: `${expectedOrigin}/?course=1&date=2027-07-10&holes=18`,
    bookingPlayersParam: 'golfers',
  });
});
