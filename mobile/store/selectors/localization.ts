import { createSelector } from '@reduxjs/toolkit';
import { createLocalization } from '@/lib/localization';
import type { RootState } from '../types';

export const selectLocalization = createSelector(
  (state: RootState) => state.device.localePreferences,
  (state: RootState) => state.settings.units,
  (state: RootState) => state.device.timeZone,
  createLocalization,
);
