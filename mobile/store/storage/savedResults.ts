import { offlineDurationMs } from '@/lib/availability';
import type { Services } from '@/services/types';
import { selectAvailabilityEntry } from '../slices/availability';
import { savedResultsRestored } from '../slices/results';
import type { AppThunk, RootState } from '../types';
import { savedResultsSchema, type SavedResults } from './savedResultsSchema';
import { getStorageKey, parseStoredText, writeStoredValue } from './storedValues';

const storageName = 'savedResults';

/** About 1.3 MB. Android cannot read back a stored value of more than about 2 MB. */
const maxSavedTeeTimeCount = 6000;

/** Keeps the sheets of the nearest courses when all of them would exceed the size limit. */
function collectSheets(state: RootState, search: SavedResults['search']): SavedResults['sheets'] {
  const sheets: SavedResults['sheets'] = [];
  let teeTimeCount = 0;
  for (const course of search.courses) {
    const sheet = selectAvailabilityEntry(state, course.id, search.filters.date)?.sheet;
    if (!sheet) continue;
    teeTimeCount += sheet.teeTimes.length;
    if (teeTimeCount > maxSavedTeeTimeCount) break;

    const teeTimes = sheet.teeTimes.map(
      ({ courseId, bookingUrl, bookingPlayersParam, fetchedAt, ...savedFields }) => savedFields,
    );
    sheets.push({ courseId: course.id, fetchedAtMs: sheet.fetchedAtMs, teeTimes });
  }
  return sheets;
}

/** A failure is ignored: the results stay on screen, and the next search saves again. */
export function saveResults(): AppThunk {
  return async (_dispatch, getState, { services }) => {
    const { search } = getState().results;
    if (!search) return;
    const savedResults: SavedResults = { search, sheets: collectSheets(getState(), search) };
    await writeStoredValue(services, storageName, savedResults).catch(() => {});
  };
}

export function clearSavedResults(services: Services): Promise<void> {
  return writeStoredValue(services, storageName, null);
}

/** Loads the saved results if this run of the app has none. An unreadable value counts as absent. */
export function restoreSavedResults(): AppThunk {
  return async (dispatch, getState, { services }) => {
    if (getState().results.search) return;
    const text = await services.storage.getItem(getStorageKey(storageName)).catch(() => null);
    const { data } = savedResultsSchema.safeParse(parseStoredText(text ?? ''));
    if (!data || getState().results.search) return;

    const ageMs = services.clock.getNowMs() - data.search.loadedAtMs;
    if (ageMs < offlineDurationMs) dispatch(savedResultsRestored(data));
  };
}
