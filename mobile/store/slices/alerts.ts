import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getDateInZone } from '@/lib/dates';
import { getSearchAreaKey } from '@/lib/searchArea';
import type { Alert } from '../storage/schemas';
import { clockRead } from './device';
import { mergeNewestFirst } from './mergeNewestFirst';

export type AlertQuery = Pick<Alert, 'target' | 'filters'>;

/** Equal for two alerts that would announce the same tee times. */
export function getAlertKey({ target, filters }: AlertQuery): string {
  const { date, timeFrom, timeTo, players, holes, maxPrice, daylightOnly } = filters;
  const scope = target.kind === 'course' ? target.courseId : getSearchAreaKey(target, filters);
  return [scope, date, timeFrom, timeTo, players, holes, maxPrice?.amount, daylightOnly].join('|');
}

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: [] as Alert[],
  reducers: {
    alertsAdded: (alerts, { payload }: PayloadAction<Alert[]>) =>
      mergeNewestFirst(alerts, payload, getAlertKey, (alert) => alert.createdAt),
    alertRemoved: (alerts, { payload }: PayloadAction<Alert>) =>
      alerts.filter((alert) => alert.id !== payload.id),
    slotsAnnounced: (
      alerts,
      { payload }: PayloadAction<{ alertId: string; slotKeys: string[] }>,
    ) => {
      alerts.find((alert) => alert.id === payload.alertId)?.seenSlotKeys.push(...payload.slotKeys);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(clockRead, (alerts, { payload: { nowMs } }) => {
      const unexpiredAlerts = alerts.filter(
        ({ target, filters }) => filters.date >= getDateInZone(nowMs, target.timezone),
      );
      return unexpiredAlerts.length < alerts.length ? unexpiredAlerts : alerts;
    });
  },
});

export const { alertsAdded, alertRemoved, slotsAnnounced } = alertsSlice.actions;
