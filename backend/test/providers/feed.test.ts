import { expect, test } from 'vitest';
import { feedAdapter } from '../../src/providers/adapters/feed.ts';
import { buildRequest, fetchFromReply, startProviderWithReply } from './support.ts';

function fetchRow(overrides) {
  const row = { startsAt: '2027-07-10T08:10', holes: 18, spotsOpen: 4, ...overrides };
  return fetchFromReply('feed', [row]);
}

test('replaces every {date} in the URL', async () => {
  const provider = await startProviderWithReply([]);
  const config = { url: `${provider.origin}/{date}.json?day={date}` };

  await feedAdapter.fetchTeeTimes(buildRequest({ config }));

  expect(provider.requests).toMatchObject([
    { path: '/2027-07-10.json', query: { day: '2027-07-10' } },
  ]);
});

test.each([
  '2027-07-10T08:10',
  '2027-07-10T13:10:00Z',
  '2027-07-10T15:10:00+02:00',
  '2027-07-10T15:10+0200',
])('reads %s as 08:10 at a Chicago course', async (startsAt) => {
  expect(await fetchRow({ startsAt })).toMatchObject([{ startsAt: '2027-07-10T08:10:00-05:00' }]);
});

test.each(['2027-07-10', '08:10', '2027-07-32T08:10', '2027-06-31T08:10'])(
  'refuses startsAt %s',
  async (startsAt) => {
    await expect(fetchRow({ startsAt })).rejects.toThrow('startsAt: expected a date and time');
  },
);

test('the optional fields default to unknown and to every party size', async () => {
  expect(await fetchRow()).toMatchObject([
    { pricePerPlayer: null, bookingUrl: null, sideName: null, allowedPlayerCounts: [1, 2, 3, 4] },
  ]);
});

test('keeps the optional fields', async () => {
  const fields = {
    pricePerPlayer: 42.5,
    allowedPlayerCounts: [2, 4],
    sideName: 'Lakes',
    bookingUrl: 'https://club.example/book?slot=7',
  };

  expect(await fetchRow(fields)).toMatchObject([fields]);
});

test('reports at most four open spots', async () => {
  expect(await fetchRow({ spotsOpen: 5 })).toMatchObject([{ spotsOpen: 4 }]);
});

test.each(['javascript:alert(1)', '/book', 7])('drops the booking link %s', async (bookingUrl) => {
  expect(await fetchRow({ bookingUrl })).toMatchObject([{ bookingUrl: null }]);
});

test('removes control characters from a side name', async () => {
  expect(await fetchRow({ sideName: 'East\u0000\nloop' })).toMatchObject([
    { sideName: 'East loop' },
  ]);
});

test.each([
  ['https://club.example/today.json', 'must contain {date}'],
  ['file:///feeds/{date}.json', 'expected an http or https URL'],
  ['club.example/{date}', 'expected an http or https URL'],
  ['https://user:secret@club.example/{date}', 'must not contain a user name or password'],
])('refuses the url %s', (url, message) => {
  expect(feedAdapter.configSchema.safeParse({ url }).error.issues).toMatchObject([{ message }]);
});

test('feeds share a provider key only when they share a host', () => {
  const urls = ['a.example/1/{date}', 'a.example/2/{date}', 'b.example/1/{date}'];

  const keys = urls.map((url) => feedAdapter.getProviderKey({ url: `https://${url}` }));

  expect(keys).toEqual([
    'feed https://a.example',
    'feed https://a.example',
    'feed https://b.example',
  ]);
});
