import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const expoCliPath = require.resolve('expo/bin/cli');

/** Runs a non-interactive Expo command without network access, and returns its standard output. */
export async function runExpo(projectDirectory: string, args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [expoCliPath, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: Infinity,
  });
  return stdout;
}
