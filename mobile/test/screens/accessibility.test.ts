import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import en from '@/locales/en.json';
import { courses } from '../stubApi/fixtures';
import { buildFavorite } from '../support/builders';
import { openApp } from '../support/steps';

const minTargetSize = 44;
const tabLabels = Object.values(en.tabs);
const teeTimePath =
  '/tee-time?courseId=golf-sur&startsAt=2027-01-14T08:10:00%2B01:00&holes=18&players=2';

function isAccessibleTarget(control): boolean {
  const { minHeight = 0, height = 0 } = StyleSheet.flatten(control.props.style);
  return Boolean(control.props.accessibilityLabel) && Math.max(minHeight, height) >= minTargetSize;
}

describe.each([
  ['/', '08:10'],
  ['/plan', /^€36$/],
  ['/favorites', '08:10'],
  ['/settings', 'GeoNames'],
  ['/filters', 'Apply'],
  ['/places', 'Where to?'],
  ['/course/golf-sur', '08:10'],
  [teeTimePath, 'Book on provider'],
])('%s', (path, loadedText) => {
  async function openScreen(fontScale: number) {
    const stored = { favorites: [buildFavorite(courses.golfSur)] };
    await openApp({ path, stored, phone: { fontScale } });
    await screen.findByText(loadedText);
  }

  test('every control has a label and a 44 pt target', async () => {
    await openScreen(1);

    // The navigator sizes the tabs by the height of their bar.
    const controls = screen
      .getAllByRole(/^(button|radio|checkbox|link)$/)
      .filter((control) => !tabLabels.includes(control.props.accessibilityLabel));

    const failingControls = controls.filter((control) => !isAccessibleTarget(control));
    expect(failingControls.map((control) => control.props.accessibilityLabel)).toEqual([]);
  });

  test('no text is limited to a number of lines at the largest size', async () => {
    await openScreen(3.57);

    const limitedTexts = screen
      .getAllByText(/\w/)
      .filter((text) => text.props.numberOfLines)
      .map((text) => text.props.children);

    expect(limitedTexts.filter((text) => !tabLabels.includes(text))).toEqual([]);
  });
});
