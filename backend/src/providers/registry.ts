import { chronogolfAdapter } from './adapters/chronogolf.ts';
import { feedAdapter } from './adapters/feed.ts';
import { createForeupAdapter } from './adapters/foreup.ts';
import { foreupPublicAdapter } from './adapters/foreupPublic.ts';
import { createGolfmanagerAdapter } from './adapters/golfmanager.ts';
import { golfmanagerPublicAdapter } from './adapters/golfmanagerPublic.ts';
import { teeitupAdapter } from './adapters/teeitup.ts';
import type { ProviderEnvironment } from './credentials.ts';
import type { AdapterRegistry } from './types.ts';

/** Every adapter, by name. A missing credential fails only the fetches that need it. */
export function createAdapterRegistry(environment: ProviderEnvironment): AdapterRegistry {
  const adapters = [
    chronogolfAdapter,
    feedAdapter,
    createForeupAdapter(environment),
    foreupPublicAdapter,
    createGolfmanagerAdapter(environment),
    golfmanagerPublicAdapter,
    teeitupAdapter,
  ];
  return new Map(adapters.map((adapter) => [adapter.name, adapter]));
}
