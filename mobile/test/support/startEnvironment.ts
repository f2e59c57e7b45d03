import { setTimeout as sleep } from 'node:timers/promises';
import { clearAllListeners } from '@reduxjs/toolkit';
import { api, type Course } from '@/api/generated';
import type { Services } from '@/services/types';
import type { AppStore } from '@/store/createStore';
import { startStubApi, type StubApi } from '../stubApi/startStubApi';
import { createFakeServices, type FakeServicesOptions } from './createFakeServices';

export interface EnvironmentOptions extends Omit<FakeServicesOptions, 'apiUrl'> {
  /** Replaces the stub API's catalogue. */
  courses?: Course[];
  /** Runs before the app's first request. */
  configureApi?: (stubApi: StubApi) => void;
  /** Runs before the app's first use of a service. */
  configureServices?: (services: Services) => void;
}

const lastFrameDelayMs = 20;
const runningStubApis: StubApi[] = [];

/** Cancels the store's search and timers, as the end of the app's process would. */
export function stopStore(store: AppStore) {
  store.dispatch(clearAllListeners());
  store.dispatch(api.util.resetApiState());
}

export async function stopStubApis() {
  await Promise.all(runningStubApis.splice(0).map((stubApi) => stubApi.stop()));
  // A store reports the requests that this ends on the next frame, which must precede teardown.
  await sleep(lastFrameDelayMs);
}

/** Starts a stub API and a fake phone. The API refuses connections while the phone is offline. */
export async function startEnvironment(options: EnvironmentOptions) {
  const stubApi = await startStubApi(() => services.clock.getNowMs());
  runningStubApis.push(stubApi);
  const { services, phone, storedValues } = createFakeServices({ ...options, apiUrl: stubApi.url });

  let removeOfflineFault: (() => void) | undefined;
  function synchronizeConnectivity() {
    removeOfflineFault?.();
    removeOfflineFault = phone.getState().isOnline ? undefined : stubApi.refuse({});
  }
  synchronizeConnectivity();
  phone.subscribe(synchronizeConnectivity);

  stubApi.data.courses = options.courses ?? stubApi.data.courses;
  options.configureApi?.(stubApi);
  options.configureServices?.(services);
  return { stubApi, services, phone, storedValues };
}
