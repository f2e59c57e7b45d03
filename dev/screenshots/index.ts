import path from 'node:path';
import { Command } from 'commander';
import type { Page } from 'playwright-core';
import { exportPreview } from '../browser/exportPreview';
import { startPreview } from '../browser/startPreview';
import { scenes } from '../scenes';
import { variants, visitScene } from '../scenes/scene';
import { outputDirectory } from '../scripts/paths';
import { runScript } from '../scripts/runScript';

const screenshotDirectory = path.join(outputDirectory, 'screenshots');
const animationDurationMs = 600;
const maxScreenCount = 4;

/** Scrolls the frontmost list by most of its height. Returns false when it is at its end. */
function scrollDown(page: Page): Promise<boolean> {
  return page.evaluate(() => {
    const list = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => getComputedStyle(element).overflowY === 'auto');
    if (!list || list.scrollTop + list.clientHeight > list.scrollHeight - 24) return false;
    list.scrollBy(0, list.clientHeight * 0.9);
    return true;
  });
}

/** Writes `<name>.png`, then `<name>.2.png` and so on for content below the first screenful. */
async function captureScreens(page: Page, pathPrefix: string): Promise<void> {
  await page.waitForTimeout(animationDurationMs);
  await page.screenshot({ path: `${pathPrefix}.png` });
  for (let screenNumber = 2; screenNumber <= maxScreenCount; screenNumber++) {
    if (!(await scrollDown(page))) return;
    await page.waitForTimeout(animationDurationMs / 3);
    await page.screenshot({ path: `${pathPrefix}.${screenNumber}.png` });
  }
}

runScript(async () => {
  const options = new Command('screenshots')
    .option('--scene <pattern>', 'a regular expression for scene names', '')
    .option(
      '--variant <pattern>',
      `a regular expression for ${Object.keys(variants).join(', ')}`,
      '',
    )
    .parse()
    .opts<{ scene: string; variant: string }>();
  const chosenScenes = scenes.filter(({ name }) => name.match(options.scene));
  const chosenVariants = Object.entries(variants).filter(([name]) => name.match(options.variant));

  await exportPreview();
  const preview = await startPreview();
  try {
    for (const scene of chosenScenes) {
      console.log(scene.name);
      await Promise.all(
        chosenVariants.map(([variantName, variant]) =>
          visitScene(preview, scene, variant, ({ page }) =>
            captureScreens(page, path.join(screenshotDirectory, variantName, scene.name)),
          ),
        ),
      );
    }
  } finally {
    await preview.stop();
  }
  console.log(`Screenshots are in ${screenshotDirectory}`);
});
