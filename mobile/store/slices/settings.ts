import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../storage/schemas';

export const defaultSettings: Settings = {
  units: null,
  defaultPlayers: 2,
  defaultRadiusKm: 25,
  theme: 'system',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: defaultSettings,
  reducers: {
    settingsChanged: (settings, { payload }: PayloadAction<Partial<Settings>>) => {
      Object.assign(settings, payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
