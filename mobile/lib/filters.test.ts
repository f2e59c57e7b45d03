import { narrowRadius, toggleTypeFilter, widenRadius } from './filters';

test.each([
  [[], 'eighteen', ['eighteen', 'unknown']],
  [[], 'nine', ['nine', 'unknown']],
  [[], 'par3', ['par3']],
  [['eighteen', 'unknown'], 'unknown', ['eighteen']],
  [['eighteen'], 'nine', ['eighteen', 'nine']],
])('with types %j, toggling %s selects %j', (selectedTypes, type, expectedTypes) => {
  expect(toggleTypeFilter(selectedTypes, type)).toEqual(expectedTypes);
});

test('widening doubles the radius up to 100 km', () => {
  expect([25, 60].map(widenRadius)).toEqual([50, 100]);
});

test('narrowing halves the radius down to 5 km', () => {
  expect([25, 6].map(narrowRadius)).toEqual([13, 5]);
});
