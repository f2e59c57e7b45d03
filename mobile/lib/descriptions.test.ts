import { courses } from '@/test/stubApi/fixtures';
import { buildLocalization, buildTeeTime } from '@/test/support/builders';
import { describeTeeTimeAloud, describeTown } from './descriptions';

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
