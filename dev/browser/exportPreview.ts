import path from 'node:path';
import { runExpo } from '../scripts/expoCli';
import { devDirectory, outputDirectory } from '../scripts/paths';
import { findChromium } from './launchChromium';

export const previewDirectory = path.resolve(
  process.env.PREVIEW_DIRECTORY ?? path.join(outputDirectory, 'preview'),
);

/** Builds the preview into `previewDirectory`. `REUSE_PREVIEW=1` keeps the previous build. */
export async function exportPreview(): Promise<void> {
  // Fails before the slow export when there is no browser to open it in.
  findChromium();
  if (process.env.REUSE_PREVIEW === '1') return;
  await runExpo(devDirectory, ['export', '--platform', 'web', '--output-dir', previewDirectory]);
}
