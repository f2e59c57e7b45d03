import { courses } from '@/test/stubApi/fixtures';
import { describeAddress } from './addresses';

test.each([
  ['Calle Sol 1', 'Calle Sol 1, Marbella, Málaga'],
  ['Calle Sol 1, 29660 Marbella', 'Calle Sol 1, 29660 Marbella, Málaga'],
  ['', 'Marbella, Málaga'],
])('address "%s" reads "%s"', (address, expected) => {
  expect(describeAddress({ ...courses.golfSur, address })).toBe(expected);
});
