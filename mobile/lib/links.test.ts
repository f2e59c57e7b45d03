import * as fc from 'fast-check';
import { courses } from '@/test/stubApi/fixtures';
import { buildTeeTime } from '@/test/support/builders';
import {
  buildBookingUrl,
  buildCourseLink,
  buildEmailUrl,
  buildPhoneUrl,
  buildTeeTimePath,
  getDisplayHost,
  listBookingMethods,
  parseWebUrl,
} from './links';
import { courseParamsSchema, teeTimeParamsSchema } from './routeParams';

test.each(['javascript:void(0)', 'file:///notes.txt', 'intent://scan', 'golf.example', ''])(
  '"%s" is not a web link',
  (text) => {
    expect(parseWebUrl(text)).toBeNull();
  },
);

test.each([
  ['https://a.example/b?date=1', 'players', 'https://a.example/b?date=1&players=3'],
  ['https://a.example/b?players=1#top', 'players', 'https://a.example/b?players=3#top'],
  ['https://a.example/b?date=1', null, 'https://a.example/b?date=1'],
  ['ftp://a.example/b', 'players', null],
  [null, null, null],
])('booking link %s with parameter %s becomes %s', (bookingUrl, bookingPlayersParam, expected) => {
  const teeTime = buildTeeTime('08:00', 50, 4, { bookingUrl, bookingPlayersParam });

  expect(buildBookingUrl(teeTime, 3)).toBe(expected);
});

test.each([
  ['+34 900 00 00 03', 'tel:+34900000003'],
  ['(480) 555-0100', 'tel:4805550100'],
  ['+1 480 555 0100 ext. 12', 'tel:+14805550100,12'],
])('phone number %s dials %s', (phoneNumber, expectedUrl) => {
  expect(buildPhoneUrl(phoneNumber)).toBe(expectedUrl);
});

test('an email address cannot add fields to its link', () => {
  expect(buildEmailUrl('a@golf.example?bcc=b')).toBe('mailto:a@golf.example%3Fbcc%3Db');
});

test('a website is displayed as its host', () => {
  expect(getDisplayHost('https://www.golf.example/book?x=1')).toBe('golf.example');
});

test('a course whose only link cannot be opened is booked by walking in', () => {
  const course = { ...courses.golfSur, bookingMethods: [{ kind: 'online', value: 'ftp://a' }] };

  expect(listBookingMethods(course)).toEqual([{ kind: 'walkIn', value: course.address }]);
});

test('a course link escapes the id', () => {
  expect(buildCourseLink('osm:way/12')).toBe('teeward://course/osm%3Away%2F12');
});

test('the path of any slot parses back to that slot', () => {
  const slotArbitrary = fc.record({
    courseId: fc.string({ minLength: 1, unit: 'grapheme' }),
    startsAt: fc.constantFrom('2027-01-14T08:10:00+01:00', '2027-01-14T08:10:00-07:00'),
    holes: fc.constantFrom(9, 18),
    sideName: fc.option(fc.string({ minLength: 1 })),
  });
  fc.assert(
    fc.property(slotArbitrary, fc.integer({ min: 1, max: 4 }), (slot, players) => {
      const { searchParams } = new URL(buildTeeTimePath(slot, players), 'https://app.example');

      const params = teeTimeParamsSchema.parse(Object.fromEntries(searchParams));

      expect(params).toEqual({ ...slot, players });
    }),
  );
});

test('an impossible date in a course link is ignored', () => {
  expect(courseParamsSchema.parse({ id: 'a', date: '2027-02-30' })).toEqual({
    id: 'a',
    date: null,
  });
});
