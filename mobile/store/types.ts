import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type PQueue from 'p-queue';
import type { Services } from '@/services/types';
import type { rootReducer } from './rootReducer';
import type { StorageSync } from './storage/storageSync';

export type RootState = ReturnType<typeof rootReducer>;

export interface StoreDependencies {
  services: Services;
  /** Runs the per-course tee time requests of every screen. */
  teeTimeQueue: PQueue;
  /** Runs one alert check at a time. */
  alertCheckQueue: PQueue;
  storageSync: StorageSync;
}

export type AppDispatch = ThunkDispatch<RootState, StoreDependencies, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
