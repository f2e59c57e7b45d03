import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { runSearch } from './runSearch';
import { selectSearchDate } from './selectors/search';
import { appResumed, appStarted } from './slices/device';
import { noticeDismissed, noticeDurationMs, noticeShown } from './slices/notices';
import { resultsPulled, searchFinished, searchRetried } from './slices/results';
import { filtersChanged, originChosen } from './slices/search';
import { settingsChanged } from './slices/settings';
import { storedKeys } from './storage/storedKeys';
import type { AppDispatch, RootState, StoreDependencies } from './types';

/** The default radius changes with each step of its slider. */
const settingsDebounceMs = 300;

const isSearchTrigger = isAnyOf(
  appStarted,
  appResumed,
  originChosen,
  filtersChanged,
  settingsChanged,
  searchRetried,
  resultsPulled,
);

export function createListeners({ services, storageSync }: StoreDependencies): Middleware {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();

  listeners.startListening({
    predicate: (action, state, previousState) =>
      state.device.hasStarted &&
      (isSearchTrigger(action) ||
        state.device.isOnline !== previousState.device.isOnline ||
        selectSearchDate(state) !== selectSearchDate(previousState)),
    effect: async (action, { dispatch, signal, delay, cancelActiveListeners }) => {
      cancelActiveListeners();
      if (settingsChanged.match(action)) await delay(settingsDebounceMs);
      await dispatch(runSearch({ isForced: resultsPulled.match(action), signal }));
      if (!signal.aborted) dispatch(searchFinished());
    },
  });

  listeners.startListening({
    predicate: (_action, state, previousState) =>
      storedKeys.some((key) => key.select(state) !== key.select(previousState)),
    effect: (_action, store) => storageSync.synchronize(store),
  });

  listeners.startListening({
    predicate: (_action, state, previousState) =>
      state.alerts.length > 0 !== previousState.alerts.length > 0,
    effect: async (_action, { getState }) => {
      // Where the phone refuses background work, alerts are still checked on each return to the app.
      await services.setBackgroundChecksEnabled(getState().alerts.length > 0).catch(() => {});
    },
  });

  listeners.startListening({
    actionCreator: noticeShown,
    effect: async ({ payload: notice }, { dispatch, delay }) => {
      await delay(noticeDurationMs);
      dispatch(noticeDismissed(notice.id));
    },
  });

  return listeners.middleware;
}
