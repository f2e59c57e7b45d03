import { joinSummary } from './joinText';

test('a summary can wrap only after a separator or between words', () => {
  expect(joinSummary(['Any time', false, '2 players', '25 km']).split(' ')).toEqual([
    'Any',
    'time\u00a0·',
    '2\u00a0players\u00a0·',
    '25\u00a0km',
  ]);
});
