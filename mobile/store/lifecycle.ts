import { api } from '@/api/generated';
import { msPerMinute } from '@/lib/dates';
import type { Unsubscribe } from '@/services/types';
import { checkAlerts } from './alertChecks';
import { readClock } from './clock';
import { updateDeviceOrigin } from './locating';
import { appResumed, appStarted, connectionChanged, localeRead } from './slices/device';
import type { AppThunk } from './types';

export function readDeviceSettings(): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    dispatch(readClock());
    dispatch(localeRead(services.getLocalePreferences()));
  };
}

/** Tee times start on a whole minute, so that is when one can pass the booking cut-off. */
function readClockEveryMinute(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) => {
    let timer: ReturnType<typeof setTimeout>;
    function readClockAndReschedule(): void {
      dispatch(readClock());
      timer = setTimeout(
        readClockAndReschedule,
        msPerMinute - (services.clock.getNowMs() % msPerMinute),
      );
    }
    readClockAndReschedule();
    return () => clearTimeout(timer);
  };
}

function setConnection(isOnline: boolean): AppThunk<void> {
  return (dispatch, getState) => {
    if (isOnline === getState().device.isOnline) return;
    dispatch(readClock());
    dispatch(connectionChanged(isOnline));
    dispatch(isOnline ? api.internalActions.onOnline() : api.internalActions.onOffline());
    if (isOnline && getState().search.originStatus === 'stale') void dispatch(updateDeviceOrigin());
  };
}

function readConnection(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(setConnection(await services.network.getIsOnline().catch(() => true)));
  };
}

function enterForeground(action: ReturnType<typeof appStarted | typeof appResumed>): AppThunk {
  return async (dispatch, getState, { storageSync }) => {
    await Promise.all([
      dispatch(readConnection()),
      storageSync.synchronize({ dispatch, getState }),
    ]);
    dispatch(readDeviceSettings());
    dispatch(action);
    await Promise.all([dispatch(updateDeviceOrigin()), dispatch(checkAlerts())]);
  };
}

/** Loads stored data, starts the first search and follows the phone's state until unsubscribed. */
export function startApp(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) => {
    const subscriptions = [
      dispatch(readClockEveryMinute()),
      services.network.subscribe((isOnline) => dispatch(setConnection(isOnline))),
      services.lifecycle.subscribeToResume(() => void dispatch(enterForeground(appResumed()))),
    ];
    void dispatch(enterForeground(appStarted()));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
