import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from './expoCli';
import { mobileDirectory, outputDirectory } from './paths';
import { runScript } from './runScript';

const platforms = ['ios', 'android'];
const exportDirectory = path.join(outputDirectory, 'phone');
const nonProductionPathPattern = /(^|\/)(dev|test|backend)\/|\.test\.tsx?$/;

async function listProjectSources(platform: string): Promise<string[]> {
  const directory = path.join(exportDirectory, '_expo/static/js', platform);
  const sources: string[] = [];
  for (const fileName of await readdir(directory)) {
    if (!fileName.endsWith('.map')) continue;
    sources.push(...JSON.parse(await readFile(path.join(directory, fileName), 'utf8')).sources);
  }
  return sources.filter((source) => !source.includes('node_modules/'));
}

runScript(async () => {
  await runExpo(mobileDirectory, [
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', exportDirectory],
    // Hermes' compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
  ]);

  for (const platform of platforms) {
    const sources = await listProjectSources(platform);
    if (!sources.some((source) => source.endsWith('mobile/index.tsx'))) {
      throw new Error(`The ${platform} source map does not list mobile/index.tsx.`);
    }
    const forbiddenSources = sources.filter((source) => nonProductionPathPattern.test(source));
    if (forbiddenSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
    }
    console.log(`${platform}: ${sources.length} project files, none from dev/ or test/.`);
  }
});
