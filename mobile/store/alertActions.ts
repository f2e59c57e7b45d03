import type { TeeTime } from '@/api/generated';
import { getSlotKey } from '@/lib/slots';
import { getTimestamp } from './clock';
import { removeWithUndo } from './removeWithUndo';
import { selectLocalization } from './selectors/localization';
import { alertRemoved, alertsAdded, type AlertQuery } from './slices/alerts';
import { noticeShown } from './slices/notices';
import type { Alert } from './storage/schemas';
import type { AppThunk } from './types';

/** `currentMatches` are already on screen, so the alert does not announce them. */
export function addAlert(query: AlertQuery, currentMatches: TeeTime[]): AppThunk {
  return async (dispatch, getState, { services }) => {
    const channelName = selectLocalization(getState()).t('alerts.channelName');
    const permission = await services.notifications
      .requestPermission(channelName)
      .catch(() => 'denied');
    if (permission !== 'granted') {
      dispatch(noticeShown({ messageKey: 'notices.notificationsDenied' }));
      return;
    }
    const seenSlotKeys = currentMatches.map(getSlotKey);
    const createdAt = getTimestamp(services);
    dispatch(alertsAdded([{ ...query, id: services.createId(), seenSlotKeys, createdAt }]));
    dispatch(noticeShown({ messageKey: 'notices.alertAdded' }));
  };
}

export function removeAlert(alert: Alert): AppThunk<void> {
  return removeWithUndo(alertRemoved(alert), alertsAdded([alert]), 'notices.alertRemoved');
}
