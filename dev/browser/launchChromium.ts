import { existsSync } from 'node:fs';
import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const commands = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath || !existsSync(executablePath)) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: ['--disable-quic'] });
}
