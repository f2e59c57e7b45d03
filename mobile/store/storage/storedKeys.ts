import type { UnknownAction } from '@reduxjs/toolkit';
import type { z } from 'zod';
import { originSchema } from '@/lib/origin';
import { alertsAdded } from '../slices/alerts';
import { favoritesAdded } from '../slices/favorites';
import { recentPlacesAdded } from '../slices/recentPlaces';
import { savedPlacesAdded } from '../slices/savedPlaces';
import { originRestored } from '../slices/search';
import { defaultSettings, settingsChanged } from '../slices/settings';
import type { RootState } from '../types';
import * as schemas from './schemas';

export interface StoredKey {
  name: string;
  /** The state while nothing is stored. It is not written. */
  initialValue: unknown;
  select: (state: RootState) => unknown;
  /** Returns the action that restores what is valid in `value`, and whether all of it was. */
  restore: (
    value: unknown,
    state: RootState,
  ) => { action: UnknownAction | null; isIntact: boolean };
}

function defineValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  initialValue: Value,
  select: (state: RootState) => Value,
  createAction: (storedValue: Value, currentValue: Value) => UnknownAction,
): StoredKey {
  return {
    name,
    initialValue,
    select,
    restore: (value, state) => {
      const { success, data } = schema.safeParse(value);
      return { action: success ? createAction(data, select(state)) : null, isIntact: success };
    },
  };
}

/** Items are validated one by one, so that an invalid item does not discard the others. */
function defineList<Item>(
  name: 'savedPlaces' | 'recentPlaces' | 'favorites' | 'alerts',
  itemSchema: z.ZodType<Item>,
  createAction: (items: Item[]) => UnknownAction,
): StoredKey {
  return {
    name,
    initialValue: [],
    select: (state) => state[name],
    restore: (value) => {
      if (!Array.isArray(value)) return { action: null, isIntact: false };
      const items = value.flatMap((item) => itemSchema.safeParse(item).data ?? []);
      return { action: createAction(items), isIntact: items.length === value.length };
    },
  };
}

/** A setting that the golfer changed before storage could be read keeps its new value. */
function restoreSettings(stored: schemas.Settings, current: schemas.Settings): UnknownAction {
  const names = schemas.settingsSchema.keyof().options;
  const unchangedNames = names.filter((name) => current[name] === defaultSettings[name]);
  return settingsChanged(Object.fromEntries(unchangedNames.map((name) => [name, stored[name]])));
}

export const storedKeys: StoredKey[] = [
  defineValue(
    'settings',
    schemas.settingsSchema,
    defaultSettings,
    (state) => state.settings,
    restoreSettings,
  ),
  defineValue(
    'origin',
    originSchema.nullable(),
    null,
    (state) => state.search.origin,
    originRestored,
  ),
  defineList('savedPlaces', schemas.savedPlaceSchema, savedPlacesAdded),
  defineList('recentPlaces', schemas.recentPlaceSchema, recentPlacesAdded),
  defineList('favorites', schemas.favoriteCourseSchema, favoritesAdded),
  defineList('alerts', schemas.alertSchema, alertsAdded),
];
