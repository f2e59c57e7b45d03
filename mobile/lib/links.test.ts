import { courses } from '@/test/stubApi/fixtures';
import { buildTeeTime } from '@/test/support/builders';
import {
  buildBookingUrl,
  buildEmailUrl,
  buildPhoneUrl,
  getDisplayHost,
  listBookingMethods,
  parseWebUrl,
} from './links';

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
