import { expect, test } from 'vitest';
import {
  fetchFromReply,
  fetchTeeTimes,
  startProviderWithReply,
  summarizeTeeTimes,
} from './support.ts';

function fetchSlots(slots, options) {
  const defaults = { time: '2027-07-10 10:36', holes: 18, available_spots: 4, green_fee: 56 };
  const reply = slots.map((slot) => ({ ...defaults, ...slot }));
  return fetchFromReply('foreup-public', reply, options);
}

const bothLengths = { holes: '9/18', green_fee_9: 30, green_fee_18: '56.50' };

test('requests every slot of the date, month first', async () => {
  const provider = await startProviderWithReply([]);

  await fetchTeeTimes('foreup-public', provider, { config: { bookingClassId: 3 } });

  expect(provider.requests[0].query).toEqual({
    time: 'all',
    date: '07-10-2027',
    holes: 'all',
    players: '0',
    schedule_id: '2',
    booking_class: '3',
  });
});

test('time is course-local', async () => {
  expect(await fetchSlots([{}])).toMatchObject([{ startsAt: '2027-07-10T10:36:00-05:00' }]);
});

test.each([
  ['56.50', 56.5],
  ['0', null],
  [-1, null],
  [false, null],
  [null, null],
])('a fee of %j is the price %j', async (fee, expectedPrice) => {
  expect(await fetchSlots([{ green_fee: fee }])).toMatchObject([{ pricePerPlayer: expectedPrice }]);
});

test('"9/18" is two tee times, each with its own fee and spots', async () => {
  const teeTimes = await fetchSlots([
    { ...bothLengths, available_spots_9: 4, available_spots_18: 2 },
  ]);

  expect(summarizeTeeTimes(teeTimes)).toEqual(['10:36 18h 56.5 [1,2]', '10:36 9h 30 [1,2,3,4]']);
});

test('a length with 0 spots is not offered', async () => {
  expect(await fetchSlots([{ ...bothLengths, available_spots_18: 0 }])).toMatchObject([
    { holes: 9 },
  ]);
});

test('one time on two sides is two tee times', async () => {
  const teeTimes = await fetchSlots([
    { teesheet_side_name: 'East' },
    { teesheet_side_name: 'West' },
  ]);

  expect(teeTimes.map(({ sideName }) => sideName)).toEqual(['East', 'West']);
});

test('party sizes satisfy both minimum_players and allowed_group_sizes', async () => {
  const slot = { minimum_players: '2', allowed_group_sizes: ['1', '2', '4', '5'] };

  expect(await fetchSlots([slot])).toMatchObject([{ allowedPlayerCounts: [2, 4] }]);
});

test('an empty array means no tee times', async () => {
  expect(await fetchSlots([])).toEqual([]);
});

test('the body false is a failure', async () => {
  await expect(fetchFromReply('foreup-public', false)).rejects.toMatchObject({ kind: 'rejected' });
});

test('the link has its query before the fragment', async () => {
  const config = { bookingClassId: 3, bookingBaseUrl: undefined };

  expect(await fetchSlots([{}], { config })).toMatchObject([
    {
      bookingUrl:
        'https://foreupsoftware.com/index.php/booking/1/2?date=07-10-2027&holes=18&schedule_id=2&booking_class_id=3#/teetimes',
      bookingPlayersParam: 'players',
    },
  ]);
});
