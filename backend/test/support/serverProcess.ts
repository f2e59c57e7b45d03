import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { createApiClient } from './testServer.ts';

const backendDirectory = fileURLToPath(new URL('../..', import.meta.url));

function spawnEntry(entryArguments, environment) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...entryArguments], {
    cwd: backendDirectory,
    // Empty values stop a developer's .env file from supplying these.
    env: {
      PATH: process.env.PATH,
      DATABASE_URL: '',
      VALHALLA_URL: '',
      LOG_LEVEL: '',
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return { child, exitCode };
}

/** Runs an entry file, such as `src/cli.ts`, until it exits. */
export async function runEntry(entryArguments, environment) {
  const { child, exitCode } = spawnEntry(entryArguments, environment);
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr)]);
  return { exitCode: await exitCode, stdout, stderr };
}

/** Starts the production entry as a separate process. */
export async function startServerProcess(database) {
  const { child, exitCode } = spawnEntry(['src/index.ts'], { DATABASE_URL: database.url });
  const [firstLine] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    text(child.stderr).then((stderr) => Promise.reject(new Error(`Server exited: ${stderr}`))),
  ]);
  return { ...createApiClient(JSON.parse(firstLine).port), child, exitCode };
}
