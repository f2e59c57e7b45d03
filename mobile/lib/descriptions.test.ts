import { courses } from '@/test/stubApi/fixtures';
import { buildLocalization, buildTeeTime, buildTeeTimes } from '@/test/support/builders';
import { buildTeeTimeMessage, describeTeeTimeAloud, describeTown } from './descriptions';

const localization = buildLocalization();

test.each([
  [68, 4, '08:10, 18 holes, 68 euros per player, 4 spots open'],
  [null, 1, '08:10, 18 holes, Price not listed, 1 spot open'],
])('a tee time priced %s with %d open is spoken as "%s"', (price, spotsOpen, expected) => {
  expect(describeTeeTimeAloud(buildTeeTime('08:10', price, spotsOpen), localization)).toBe(
    expected,
  );
});

test.each([
  ['Marbella', 'Málaga', 'Marbella, Málaga'],
  ['Málaga', 'Málaga', 'Málaga'],
  ['', 'Málaga', 'Málaga'],
])('municipality "%s" in province "%s" reads "%s"', (municipality, province, expected) => {
  expect(describeTown({ ...courses.golfSur, municipality, province })).toBe(expected);
});

test("a shared tee time names the course's time zone when it is not the sender's", () => {
  const [teeTime] = buildTeeTimes([['08:10', 68, 4]], courses.scottsdale);

  const message = buildTeeTimeMessage(teeTime, courses.scottsdale, 2, localization);

  expect(message).toContain('08:10 · Phoenix time (UTC-7)');
});

test("a shared tee time without a booking link gives the course's website", () => {
  const teeTime = buildTeeTime('08:10', 68, 4, { bookingUrl: null });

  const message = buildTeeTimeMessage(teeTime, courses.golfSur, 2, localization);

  expect(message).toContain('Book: https://golf-sur.example');
});
