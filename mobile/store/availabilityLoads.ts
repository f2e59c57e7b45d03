import type { CourseAvailability } from '@/api/generated';
import { isFresh } from '@/lib/availability';
import { requestCachedSheets, requestSheet } from './requests';
import {
  selectAvailabilityEntry,
  sheetsAborted,
  sheetsFailed,
  sheetsReceived,
  sheetsRequested,
  sheetsUpdated,
} from './slices/availability';
import type { AppThunk } from './types';

/** The lowest `maxAgeSeconds` that the server accepts. */
const recheckMaxAgeSeconds = 15;

/** A request with a higher priority leaves the tee time queue first. */
export const priorities = { background: 0, search: 1, openedScreen: 2 };

export interface SheetsLoad {
  /** Live courses, in the order in which to load them. */
  courseIds: string[];
  date: string;
  priority: number;
  /** Refetches fresh sheets too, and bypasses the server's cache. */
  isForced?: boolean;
  signal?: AbortSignal;
}

function listStaleCourseIds(courseIds: string[], date: string): AppThunk<string[]> {
  return (_dispatch, getState, { services }) => {
    const nowMs = services.clock.getNowMs();
    return courseIds.filter((id) => !isFresh(selectAvailabilityEntry(getState(), id, date), nowMs));
  };
}

/**
 * Reads the server's cache for all courses in one request, which also makes the server fetch the
 * missing ones. Each of those then gets its own queued request. Whenever one is answered, the cache
 * is read again for the courses that are still queued, since most of them have arrived by then.
 */
export function loadSheets(load: SheetsLoad): AppThunk {
  const { date, priority, isForced, signal } = load;

  return async (dispatch, _getState, { services, teeTimeQueue }) => {
    const courseIds = isForced
      ? load.courseIds
      : dispatch(listStaleCourseIds(load.courseIds, date));
    if (courseIds.length === 0) return;
    dispatch(sheetsRequested({ courseIds, date }));

    /** Courses without an answer yet, and those of them without a request of their own. */
    const pendingIds = new Set(courseIds);
    const queuedIds = new Set(courseIds);
    const usesCache = !isForced && courseIds.length > 1;
    let isReadingCache = false;

    /** A course's first answer counts, whether from the cache or from its own request. */
    function storeReplies(allReplies: CourseAvailability[]): void {
      const replies = allReplies.filter((reply) => pendingIds.has(reply.courseId));
      if (replies.length === 0) return;
      for (const { courseId } of replies) {
        pendingIds.delete(courseId);
        queuedIds.delete(courseId);
      }
      dispatch(sheetsReceived({ date, replies, receivedAtMs: services.clock.getNowMs() }));
    }

    async function readCache(): Promise<void> {
      if (!usesCache || isReadingCache || queuedIds.size === 0) return;
      isReadingCache = true;
      const replies = await dispatch(requestCachedSheets([...queuedIds], date, signal));
      isReadingCache = false;
      storeReplies(replies ?? []);
    }

    async function loadQueuedSheet(courseId: string): Promise<void> {
      if (signal?.aborted || !queuedIds.has(courseId)) return;
      queuedIds.delete(courseId);

      const maxAgeSeconds = isForced ? recheckMaxAgeSeconds : undefined;
      const reply = await dispatch(requestSheet({ id: courseId, date, maxAgeSeconds }, signal));
      if (reply) {
        void readCache();
        storeReplies([reply]);
      } else if (pendingIds.delete(courseId)) {
        const endRequest = signal?.aborted ? sheetsAborted : sheetsFailed;
        dispatch(endRequest({ courseIds: [courseId], date }));
      }
    }

    await readCache();
    const tasks = [...queuedIds].map((courseId) => () => loadQueuedSheet(courseId));
    await teeTimeQueue.addAll(tasks, { priority });
    if (pendingIds.size > 0) dispatch(sheetsAborted({ courseIds: [...pendingIds], date }));
  };
}

/** Reads what the server has cached for a date, without waiting for a provider. */
export function loadCachedSheet(courseId: string, date: string, signal: AbortSignal): AppThunk {
  return async (dispatch, _getState, { services }) => {
    if (dispatch(listStaleCourseIds([courseId], date)).length === 0) return;
    const replies = await dispatch(requestCachedSheets([courseId], date, signal));
    if (replies)
      dispatch(sheetsUpdated({ date, replies, receivedAtMs: services.clock.getNowMs() }));
  };
}

/** Refetches a sheet before booking. Resolves to false on a failure, which keeps the old sheet. */
export function recheckSheet(courseId: string, date: string): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services, teeTimeQueue }) => {
    const query = { id: courseId, date, maxAgeSeconds: recheckMaxAgeSeconds };
    const reply = await teeTimeQueue.add(() => dispatch(requestSheet(query)), {
      priority: priorities.openedScreen,
    });
    if (!reply) return false;
    dispatch(sheetsUpdated({ date, replies: [reply], receivedAtMs: services.clock.getNowMs() }));
    return true;
  };
}
