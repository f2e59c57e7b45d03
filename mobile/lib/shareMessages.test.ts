import { courses } from '@/test/stubApi/fixtures';
import { buildLocalization, buildTeeTime, buildTeeTimes } from '@/test/support/builders';
import { buildTeeTimeMessage } from './shareMessages';

const localization = buildLocalization();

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
