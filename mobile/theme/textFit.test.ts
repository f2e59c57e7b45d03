import * as fc from 'fast-check';
import { getMaxFontScale } from './textFit';
import { maxFontScales, textStyles } from './typography';

const lineWidth = 256;
const largestSystemScale = 3.57;

test('body text of short words reaches the largest system size', () => {
  expect(getMaxFontScale('No times left', 'body', lineWidth)).toBeGreaterThan(largestSystemScale);
});

test('a title of short words reaches the cap of its variant', () => {
  expect(getMaxFontScale('Golf Sur', 'title', lineWidth)).toBe(maxFontScales.title);
});

test('a long word lowers the scale', () => {
  expect(getMaxFontScale('Championship Links', 'title', lineWidth)).toBeCloseTo(1.12);
});

test('words joined by a no-break space count as one', () => {
  expect(getMaxFontScale('2\u00a0jugadores', 'body', lineWidth)).toBeLessThan(
    getMaxFontScale('2 jugadores', 'body', lineWidth),
  );
});

test('text in a script without spaces is not one long word', () => {
  expect(getMaxFontScale('川奈ホテルゴルフコース富士コース', 'title', lineWidth)).toBe(
    maxFontScales.title,
  );
});

test('body text can always reach twice its size', () => {
  expect(getMaxFontScale('x'.repeat(100), 'body', lineWidth)).toBe(2);
});

test('no text is scaled below its default size', () => {
  const variantArbitrary = fc.constantFrom(...Object.keys(textStyles));
  fc.assert(
    fc.property(fc.string(), variantArbitrary, fc.nat(1000), (text, variant, width) => {
      expect(getMaxFontScale(text, variant, width)).toBeGreaterThanOrEqual(1);
    }),
  );
});
