import { configureStore, type Store } from '@reduxjs/toolkit';
import PQueue from 'p-queue';
import { api } from '@/api/generated';
import type { Services } from '@/services/types';
import { batchSearchActions } from './batchSearchActions';
import { readDeviceSettings } from './lifecycle';
import { createListeners } from './listeners';
import { rootReducer } from './rootReducer';
import { createStorageSync } from './storage/storageSync';
import type { AppDispatch, RootState, StoreDependencies } from './types';

const maxConcurrentTeeTimeRequests = 6;

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  const dependencies: StoreDependencies = {
    services,
    teeTimeQueue: new PQueue({ concurrency: maxConcurrentTeeTimeRequests }),
    alertCheckQueue: new PQueue({ concurrency: 1 }),
    storageSync: createStorageSync(services),
  };
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both development checks traverse every tee time on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListeners(dependencies))
        .concat(api.middleware, batchSearchActions),
  });
  store.dispatch(readDeviceSettings());
  return store;
}
