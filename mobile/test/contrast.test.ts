import { colorsByScheme } from '@/theme/tokens';

const minContrastRatio = 4.5;
const textColors = ['text', 'textMuted', 'accent', 'success', 'danger'];
const surfaces = ['background', 'card', 'raised', 'accentTint'];
const colorPairs = [
  ...textColors.flatMap((text) => surfaces.map((surface) => [text, surface])),
  ['onAccentFill', 'accentFill'],
  ['onAccentFill', 'successFill'],
  ['onDangerFill', 'dangerFill'],
];

/** As defined by WCAG 2. */
function getRelativeLuminance(hexColor: string): number {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: string[]): number {
  const luminances = hexColors.map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('the contrast formula agrees with the WCAG reference values', () => {
  expect(getContrastRatio('#000000', '#ffffff')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#ffffff')).toBeCloseTo(4.54);
});

test.each(Object.entries(colorsByScheme))(
  'every text color of the %s theme meets WCAG AA on every surface',
  (_scheme, colors) => {
    const failingPairs = colorPairs.filter(
      ([text, surface]) => !(getContrastRatio(colors[text], colors[surface]) >= minContrastRatio),
    );

    expect(failingPairs).toEqual([]);
  },
);
