import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalePreferences } from '@/services/types';
import { searchRetried } from './results';

interface DeviceState {
  /** True once storage and the network state have been read. */
  hasStarted: boolean;
  isOnline: boolean;
  nowMs: number;
  timeZone: string;
  localePreferences: LocalePreferences;
  /** Counts resumes, reconnections and retries, after which a screen refetches its stale data. */
  revalidationCount: number;
}

const initialState: DeviceState = {
  hasStarted: false,
  isOnline: true,
  nowMs: 0,
  timeZone: 'UTC',
  localePreferences: { languageTags: [], usesMiles: false, uses24HourClock: true },
  revalidationCount: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    appStarted: (device) => {
      device.hasStarted = true;
    },
    appResumed: (device) => {
      device.revalidationCount += 1;
    },
    connectionChanged: (device, { payload: isOnline }: PayloadAction<boolean>) => {
      if (isOnline && !device.isOnline) device.revalidationCount += 1;
      device.isOnline = isOnline;
    },
    clockRead: (device, { payload }: PayloadAction<{ nowMs: number; timeZone: string }>) => {
      Object.assign(device, payload);
    },
    localeRead: (device, { payload }: PayloadAction<LocalePreferences>) => {
      device.localePreferences = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(searchRetried, (device) => {
      device.revalidationCount += 1;
    });
  },
});

export const { appStarted, appResumed, connectionChanged, clockRead, localeRead } =
  deviceSlice.actions;
