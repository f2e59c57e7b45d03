import type { Browser, BrowserContext, Page } from 'playwright-core';
import { defaultPhoneState, type PhoneRecords, type PhoneState } from '../fakes/phoneState';
import type { PreviewOptions } from '../preview/previewWindow';

export const screens = {
  standard: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

export interface AppOptions {
  apiUrl: string;
  path?: string;
  phone?: Partial<PhoneState>;
  colorScheme?: 'dark' | 'light';
  screen?: (typeof screens)['standard'];
  pixelRatio?: number;
  /** The initial content of storage, by key. */
  storedValues?: Record<string, string>;
}

export interface AppPage {
  page: Page;
  /** Uncaught exceptions in the page. */
  errors: Error[];
  /** What the app has asked of the phone since it last started. */
  getRecords: () => Promise<PhoneRecords>;
  updatePhone: (changes: Partial<PhoneState>) => Promise<void>;
  resume: () => Promise<void>;
  tapNotification: (path: string) => Promise<void>;
  /** Starts the app again with the same storage and phone. */
  restart: (path?: string) => Promise<void>;
  close: () => Promise<void>;
}

async function createContext(
  browser: Browser,
  origin: string,
  options: AppOptions,
): Promise<BrowserContext> {
  const phone = { ...defaultPhoneState, ...options.phone };
  const localStorage = Object.entries(options.storedValues ?? {}).map(([name, value]) => ({
    name,
    value,
  }));
  const context = await browser.newContext({
    viewport: (options.screen ?? screens.standard).viewport,
    deviceScaleFactor: options.pixelRatio ?? 1,
    colorScheme: options.colorScheme ?? 'dark',
    hasTouch: true,
    locale: phone.languageTags[0],
    timezoneId: phone.timeZone,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  // tsx wraps named functions in __name(), also inside the functions that are sent to the page.
  await context.addInitScript('globalThis.__name = (value) => value;');
  await context.addInitScript(
    (previewOptions: PreviewOptions) => {
      window.previewOptions = previewOptions;
    },
    { apiUrl: options.apiUrl, phone },
  );
  return context;
}

export async function openApp(
  browser: Browser,
  origin: string,
  options: AppOptions,
): Promise<AppPage> {
  const context = await createContext(browser, origin, options);
  const page = await context.newPage();
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  const session = await context.newCDPSession(page);
  const { insets } = options.screen ?? screens.standard;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  /** Blocks the API only, because a phone loads the app's own files without a network. */
  async function setApiReachable(isReachable: boolean): Promise<void> {
    const pattern = `${options.apiUrl}/**`;
    if (isReachable) await page.unroute(pattern);
    else await page.route(pattern, (route) => route.abort('internetdisconnected'));
  }

  async function restartApp(path = '/'): Promise<void> {
    await page.goto(origin + path);
  }

  await setApiReachable(options.phone?.isOnline ?? true);
  await restartApp(options.path);

  return {
    page,
    errors,
    getRecords: () => page.evaluate(() => window.phone.records),
    updatePhone: async (changes) => {
      if (changes.isOnline !== undefined) await setApiReachable(changes.isOnline);
      await page.evaluate((values) => window.phone.update(values), changes);
    },
    resume: () => page.evaluate(() => window.phone.resume()),
    tapNotification: (path) => page.evaluate((value) => window.phone.tapNotification(value), path),
    restart: restartApp,
    close: () => context.close(),
  };
}
