import { waitFor } from '@testing-library/react-native';
import { createStore, type AppStore } from '@/store/createStore';
import { startApp } from '@/store/lifecycle';
import { selectSearchProgress, selectSortedItems } from '@/store/selectors/results';
import { buildOrigin } from './builders';
import {
  startEnvironment,
  stopStore,
  stopStubApis,
  type EnvironmentOptions,
} from './startEnvironment';
import { serializeStorage } from './storage';

const cleanups: (() => void)[] = [];

afterEach(async () => {
  cleanups.splice(0).forEach((cleanUp) => cleanUp());
  await stopStubApis();
});

/** Creates the store as the background task finds it: no screen is mounted and no search runs. */
export async function createIdleStore(options: EnvironmentOptions = {}) {
  const environment = await startEnvironment(options);
  const store = createStore(environment.services);
  cleanups.push(() => stopStore(store));
  return { ...environment, store };
}

/** Starts the app without its screens. By default its last search was in Marbella. */
export async function startStore(options: EnvironmentOptions = {}) {
  const storedValues = { ...serializeStorage({ origin: buildOrigin() }), ...options.storedValues };
  const app = await createIdleStore({ ...options, storedValues });
  cleanups.push(app.store.dispatch(startApp()));
  return app;
}

export async function waitForStart(store: AppStore) {
  await waitFor(() => expect(store.getState().device.hasStarted).toBe(true));
}

export async function waitForSearch(store: AppStore) {
  await waitFor(() => {
    const state = store.getState();
    expect(state.results).toMatchObject({ status: 'loaded', hasRoutes: true });
    expect(selectSearchProgress(state).pendingCount).toBe(0);
  });
}

export function getStatusesById(store: AppStore): Record<string, string> {
  const items = selectSortedItems(store.getState());
  return Object.fromEntries(items.map((item) => [item.course.id, item.status]));
}
