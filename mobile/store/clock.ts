import type { Services } from '@/services/types';
import { clockRead } from './slices/device';
import type { AppThunk } from './types';

export function readClock(): AppThunk<void> {
  return (dispatch, _getState, { services: { clock } }) => {
    dispatch(clockRead({ nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() }));
  };
}

export function getTimestamp({ clock }: Services): string {
  return new Date(clock.getNowMs()).toISOString();
}
