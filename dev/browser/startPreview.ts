import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { previewDirectory } from './exportPreview';
import { launchChromium } from './launchChromium';
import { openApp, type AppOptions, type AppPage } from './openApp';

export interface Preview {
  /** The origin that an API must allow in CORS. */
  url: string;
  /** Each call is a fresh install on its own phone. */
  openApp: (options: AppOptions) => Promise<AppPage>;
  stop: () => Promise<void>;
}

/** Serves the output of `exportPreview` on a free loopback port, and launches Chromium. */
export async function startPreview(): Promise<Preview> {
  const browser = await launchChromium();
  const server = express()
    .use(express.static(previewDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: previewDirectory }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    openApp: (options) => openApp(browser, url, options),
    stop: async () => {
      await browser.close();
      server.close();
      await once(server, 'close');
    },
  };
}
