import path from 'node:path';
import { act, cleanupAsync, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { AppProviders } from '@/components/shell/AppProviders';
import { createStore } from '@/store/createStore';
import type { PhoneState } from '../../../dev/fakes/phoneState';
import {
  startEnvironment,
  stopStore,
  stopStubApis,
  type EnvironmentOptions,
} from './startEnvironment';

const routeContext = getMockContext(path.join(__dirname, '../../app'));
// Compiling the screens on a cold cache would otherwise count toward the first test's timeout.
routeContext.keys().forEach((key) => routeContext(key));

export interface RenderAppOptions extends EnvironmentOptions {
  /** The route that the app opens at. Null makes the router ask the system for the launch link. */
  path?: string | null;
}

let runningStore: ReturnType<typeof createStore> | undefined;

async function stopApp() {
  await cleanupAsync();
  if (runningStore) stopStore(runningStore);
  runningStore = undefined;
}

async function startApp(services, location) {
  await stopApp();
  const store = createStore(services);
  runningStore = store;
  render(
    <AppProviders services={services} store={store}>
      <ExpoRoot context={routeContext} location={location} />
    </AppProviders>,
  );
  // Flushes the updates that reading storage causes.
  await act(async () => {});
  return store;
}

// Real HTTP replies update the store between a test's steps, where no act() call can wrap them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await stopApp();
  await stopStubApis();
});

/** Renders the whole app, with the real router and store, against its own stub API over HTTP. */
export async function renderApp({ path = '/', ...options }: RenderAppOptions = {}) {
  const { stubApi, services, phone, storedValues } = await startEnvironment(options);
  const app = {
    stubApi,
    services,
    storedValues,
    records: phone.records,
    store: await startApp(services, path),
    updatePhone: (changes: Partial<PhoneState>) => act(async () => phone.update(changes)),
    resume: () => act(async () => phone.resume()),
    tapNotification: (tapPath: string) => act(async () => phone.tapNotification(tapPath)),
    /** Ends the app, as the system does. Storage, the phone and the stub API keep their state. */
    stop: stopApp,
    /** Starts the app again with a new store. */
    restart: async (restartPath = '/') => {
      app.store = await startApp(services, restartPath);
    },
  };
  return app;
}
