import { describe, expect, test } from 'vitest';
import { scenes } from '../scenes';
import { variants, visitScene } from '../scenes/scene';
import { findClippedText } from './support/findClippedText';
import { setUpPreview } from './support/setUpPreview';

const getPreview = setUpPreview();

describe.each(['spanish-small', 'large', 'spanish-large'])('a 320 pt screen (%s)', (variant) => {
  test.each(scenes.filter((scene) => !scene.isMidSwipe))(
    'clips no text in $name',
    async (scene) => {
      const clippedText = await visitScene(getPreview(), scene, variants[variant], ({ page }) =>
        findClippedText(page),
      );

      expect(clippedText).toEqual([]);
    },
  );
});
