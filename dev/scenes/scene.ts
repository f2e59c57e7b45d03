import type { Locator, Page } from 'playwright-core';
import { createTranslate, type Language, type Translate } from '@/locales/translate';
import { startStubApi, type StubApi } from '../../mobile/test/stubApi/startStubApi';
import { buildOrigin } from '../../mobile/test/support/builders';
import { serializeStorage } from '../../mobile/test/support/storage';
import { screens, type AppOptions, type AppPage } from '../browser/openApp';
import type { Preview } from '../browser/startPreview';
import { defaultNowMs, type PhoneState } from '../fakes/phoneState';

export interface SceneContext extends AppPage {
  stubApi: StubApi;
  t: Translate;
  /** Finds a control by a part of its accessible name. */
  findControl: (name: string, role?: 'button' | 'radio' | 'checkbox' | 'tab') => Locator;
}

/** One screen in one state. Screenshots and the large-text test both walk through all scenes. */
export interface Scene {
  name: string;
  path?: string;
  phone?: Partial<PhoneState>;
  /** Stored values by name. The origin is Marbella unless this replaces it. */
  storage?: Record<string, unknown>;
  configureApi?: (stubApi: StubApi) => void;
  act?: (context: SceneContext) => Promise<unknown>;
  /** True when the scene holds a request or shows a notice, so the page never becomes idle. */
  isTransient?: boolean;
  /** True when the scene slides text out of view on purpose. */
  isMidSwipe?: boolean;
}

export interface Variant extends Pick<AppOptions, 'colorScheme' | 'screen'> {
  language: Language;
  fontScale: number;
}

const largestIosFontScale = 3.57;

export const variants = {
  dark: { colorScheme: 'dark', screen: screens.standard, language: 'en', fontScale: 1 },
  light: { colorScheme: 'light', screen: screens.standard, language: 'en', fontScale: 1 },
  'spanish-small': { colorScheme: 'light', screen: screens.small, language: 'es', fontScale: 1 },
  'double-text': { colorScheme: 'dark', screen: screens.standard, language: 'en', fontScale: 2 },
  large: {
    colorScheme: 'dark',
    screen: screens.small,
    language: 'en',
    fontScale: largestIosFontScale,
  },
  'spanish-large': {
    colorScheme: 'light',
    screen: screens.small,
    language: 'es',
    fontScale: largestIosFontScale,
  },
} satisfies Record<string, Variant>;

const languageTags: Record<Language, string> = { en: 'en-GB', es: 'es-ES' };

export async function waitUntilLoaded(page: Page): Promise<void> {
  await page.getByRole('button').first().waitFor();
  await page.waitForFunction(() => !document.querySelector('[role=progressbar]'));
}

/** Opens the scene in a fresh install against its own stub API, and passes it to `inspect`. */
export async function visitScene<Result>(
  preview: Preview,
  scene: Scene,
  variant: Variant,
  inspect: (app: AppPage) => Promise<Result>,
): Promise<Result> {
  const stubApi = await startStubApi(() => scene.phone?.nowMs ?? defaultNowMs);
  scene.configureApi?.(stubApi);
  const app = await preview.openApp({
    ...variant,
    apiUrl: stubApi.url,
    path: scene.path,
    pixelRatio: 2,
    phone: {
      fontScale: variant.fontScale,
      languageTags: [languageTags[variant.language]],
      ...scene.phone,
    },
    storedValues: serializeStorage({ origin: buildOrigin(), ...scene.storage }),
  });

  const findControl: SceneContext['findControl'] = (name, role = 'button') =>
    app.page.getByRole(role, { name }).last();

  try {
    await app.page.getByRole('button').first().waitFor();
    await scene.act?.({ ...app, stubApi, t: createTranslate(variant.language), findControl });
    if (!scene.isTransient) await waitUntilLoaded(app.page);
    return await inspect(app);
  } finally {
    await app.close();
    await stubApi.stop();
  }
}
