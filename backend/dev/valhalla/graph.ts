import { execFile } from 'node:child_process';
import { access, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import type { Actor } from '@valhallajs/valhallajs';
import { getErrorMessage } from '../../src/errors.ts';

const backendDirectory = fileURLToPath(new URL('../..', import.meta.url));

/** Imported on use, because the import throws on a platform that the package has no binary for. */
async function importValhalla(): Promise<typeof import('@valhallajs/valhallajs')> {
  try {
    return await import('@valhallajs/valhallajs');
  } catch (error) {
    throw new Error(
      `Valhalla cannot load on this platform (${getErrorMessage(error)}). ` +
        'Run it as docs/operating.md describes, or leave VALHALLA_URL unset.',
      { cause: error },
    );
  }
}

async function runValhallaTool(...toolArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['--no', '--', 'valhalla', ...toolArguments],
    {
      cwd: backendDirectory,
      maxBuffer: Infinity,
    },
  );
  return stdout;
}

/** Builds a road graph in `outputDirectory`, replacing its tiles, and returns an engine on it. */
export async function buildEngine(pbfPath: string, outputDirectory: string): Promise<Actor> {
  const { Actor } = await importValhalla();
  await access(pbfPath);

  const tileDirectory = path.resolve(outputDirectory, 'tiles');
  await rm(tileDirectory, { recursive: true, force: true });
  await mkdir(tileDirectory, { recursive: true });

  const config = await runValhallaTool(
    'build_config',
    `--mjolnir-tile-dir=${tileDirectory}`,
    '--mjolnir-tile-extract=',
    '--mjolnir-traffic-extract=',
    '--logging-type=',
    `--mjolnir-admin=${path.join(tileDirectory, 'admins.sqlite')}`,
    '--thor-source-to-target-algorithm=timedistancematrix',
  );
  const configPath = path.resolve(outputDirectory, 'valhalla.json');
  await writeFile(configPath, config);

  await runValhallaTool('build_admins', '-c', configPath, path.resolve(pbfPath));
  await runValhallaTool('build_tiles', '-c', configPath, path.resolve(pbfPath));
  return new Actor(config);
}
