import path from 'node:path';
import { launchChromium } from '../browser/launchChromium';
import { mobileDirectory } from './paths';
import { runScript } from './runScript';

const gold = '#d4a93f';
const ivory = '#ece9e1';
const white = '#ffffff';

/** Artwork is drawn around the origin of a 1000-unit square. */
function drawFlag(color: string, poleWidth: number): string {
  const left = -40 - poleWidth / 2;
  return `
    <rect x="${left}" y="-330" width="${poleWidth}" height="560" rx="${poleWidth / 2}" fill="${color}"/>
    <path d="M-40 -318 L262 -196 L-40 -74Z" fill="${color}" stroke="${color}" stroke-width="16" stroke-linejoin="round"/>`;
}

function drawRing(color: string, radius: number, width: number, opacity = 1): string {
  return `<ellipse cx="${-40 + (radius - 150) / 4}" cy="222" rx="${radius}" ry="${radius * 0.33}"
    fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}"/>`;
}

function drawEmblem(color: string, ballColor: string): string {
  return `${drawRing(color, 150, 14)}${drawRing(color, 310, 10, 0.5)}${drawFlag(color, 28)}
    <circle cx="-232" cy="258" r="40" fill="${ballColor}"/>`;
}

const emblem = drawEmblem(gold, ivory);
const background = '<rect x="-500" y="-500" width="1000" height="1000"/>';

// Android masks an adaptive icon to the central 61% and a splash icon to a circle.
const icons = [
  { name: 'icon', size: 1024, scale: 1, artwork: background + emblem },
  { name: 'adaptive-icon', size: 1024, scale: 0.66, artwork: emblem },
  { name: 'monochrome-icon', size: 1024, scale: 0.66, artwork: drawEmblem(white, white) },
  { name: 'splash-icon', size: 1024, scale: 1, artwork: emblem },
  {
    name: 'notification-icon',
    size: 96,
    scale: 1.35,
    artwork: drawRing(white, 220, 48) + drawFlag(white, 60),
  },
];

runScript(async () => {
  const browser = await launchChromium();
  for (const { name, size, scale, artwork } of icons) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin:0">
      <svg viewBox="-500 -500 1000 1000" display="block"><g transform="scale(${scale})">${artwork}</g></svg>`);
    await page.screenshot({
      path: path.join(mobileDirectory, 'assets', `${name}.png`),
      // The App Store refuses an icon that has an alpha channel.
      omitBackground: name !== 'icon',
    });
  }
  await browser.close();
});
