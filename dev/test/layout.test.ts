import { expect, test } from 'vitest';
import { minTouchSize } from '@/theme/tokens';
import { swipeElement } from '../browser/swipe';
import { scenes } from '../scenes';
import { variants, visitScene } from '../scenes/scene';
import { setUpPreview } from './support/setUpPreview';

const getPreview = setUpPreview();

function inspectScene(name, inspect) {
  const scene = scenes.find((candidate) => candidate.name === name);
  return visitScene(getPreview(), scene, variants.dark, inspect);
}

test('Results shows three whole cards on a 390 × 844 screen', async () => {
  const [fourthName, tabBar] = await inspectScene('results', ({ page }) =>
    Promise.all([
      page.getByTestId('course-name').nth(3).boundingBox(),
      page.getByRole('tablist').boundingBox(),
    ]),
  );

  expect(fourthName.y).toBeLessThan(tabBar.y);
});

test.each([
  'results-card-states',
  'filters',
  'course',
  'tee-time',
  'places-suggestions',
  'plan',
  'favorites',
  'settings',
])('every control in %s is at least 44 pt', async (name) => {
  const smallControlLabels = await inspectScene(name, ({ page }) =>
    page.locator('[role=button], [role=radio], [role=checkbox], [role=link]').evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => control.checkVisibility())
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => control.ariaLabel),
      minTouchSize,
    ),
  );

  expect(smallControlLabels).toEqual([]);
});

test('swiping a favourite reveals a button that removes it', async () => {
  const remainingNames = await inspectScene('favorites', async ({ page }) => {
    await swipeElement(page.getByText('Club de Golf Sur'), { x: -110 });
    await page.getByRole('button', { name: 'Delete Club de Golf Sur' }).click();
    return page.getByTestId('course-name').allTextContents();
  });

  expect(remainingNames).not.toContain('Club de Golf Sur');
});

test('the error screen leads back to Results', async () => {
  const path = await inspectScene('crash', async ({ page }) => {
    await page.getByRole('button', { name: 'Back to tee times' }).click();
    await page.getByText('Tee times near').waitFor();
    return new URL(page.url()).pathname;
  });

  expect(path).toBe('/');
});
