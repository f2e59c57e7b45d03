import type { Course, TeeTime } from '@/api/generated';
import { isFresh } from '@/lib/availability';
import { describeOffer, describeStart } from '@/lib/descriptions';
import { joinText } from '@/lib/joinText';
import { findMatchingTeeTimes } from '@/lib/matching';
import { listLiveCourseIds } from '@/lib/results';
import { buildTeeTimePath } from '@/lib/routes';
import { getSearchArea } from '@/lib/searchArea';
import { getSlotKey, getStartMs, pickDistinctStarts } from '@/lib/slots';
import { loadSheets, priorities } from './availabilityLoads';
import { readClock } from './clock';
import { requestCourse, requestCourses } from './requests';
import { selectLocalization } from './selectors/localization';
import { slotsAnnounced } from './slices/alerts';
import { selectAvailabilityEntry } from './slices/availability';
import type { Alert } from './storage/schemas';
import type { AppThunk } from './types';

/** When a whole day opens for booking, the last notification counts the remaining times. */
const maxNotificationsPerCheck = 3;

interface NewMatches {
  course: Course;
  teeTimes: TeeTime[];
}

function requestAlertCourses({ target, filters }: Alert): AppThunk<Promise<Course[]>> {
  return async (dispatch) => {
    if (target.kind === 'search') {
      return (await dispatch(requestCourses(getSearchArea(target, filters)))) ?? [];
    }
    const course = await dispatch(requestCourse(target.courseId));
    return course ? [course] : [];
  };
}

function findNewMatches(alert: Alert, course: Course): AppThunk<NewMatches> {
  return (_dispatch, getState, { services }) => {
    const nowMs = services.clock.getNowMs();
    const entry = selectAvailabilityEntry(getState(), course.id, alert.filters.date);
    const sheetTeeTimes = isFresh(entry, nowMs) ? (entry?.sheet?.teeTimes ?? []) : [];
    const seenSlotKeys = new Set(alert.seenSlotKeys);
    const matches = findMatchingTeeTimes(sheetTeeTimes, course, alert.filters, nowMs);
    return { course, teeTimes: matches.filter((match) => !seenSlotKeys.has(getSlotKey(match))) };
  };
}

function announceMatches(newMatches: NewMatches[], players: number): AppThunk {
  return async (_dispatch, getState, { services }) => {
    const localization = selectLocalization(getState());
    const starts = newMatches
      .flatMap(({ course, teeTimes }) =>
        pickDistinctStarts(teeTimes).map((teeTime) => ({ course, teeTime })),
      )
      .sort((first, second) => getStartMs(first.teeTime) - getStartMs(second.teeTime));
    const remainingCount = starts.length - maxNotificationsPerCheck;

    for (const [index, { course, teeTime }] of starts
      .slice(0, maxNotificationsPerCheck)
      .entries()) {
      const countsRemaining = index === maxNotificationsPerCheck - 1 && remainingCount > 0;
      const lines = [
        describeStart(teeTime, course, localization),
        describeOffer(teeTime, players, localization),
        countsRemaining && localization.t('alerts.moreTimes', { count: remainingCount }),
      ];
      await services.notifications.post({
        title: localization.t('alerts.notificationTitle', { course: course.name }),
        body: joinText(lines, '\n'),
        path: buildTeeTimePath(teeTime, players),
      });
    }
  };
}

/** `announcedKeys` holds the slots that other alerts have announced in the same check. */
function checkAlert(alert: Alert, announcedKeys: Set<string>): AppThunk {
  return async (dispatch, getState) => {
    const { date, players } = alert.filters;
    const courses = await dispatch(requestAlertCourses(alert));
    const courseIds = listLiveCourseIds(courses);
    await dispatch(loadSheets({ courseIds, date, priority: priorities.background }));
    if (!getState().alerts.some(({ id }) => id === alert.id)) return;

    const newMatches = courses.map((course) => dispatch(findNewMatches(alert, course)));
    const slotKeys = newMatches.flatMap(({ teeTimes }) => teeTimes.map(getSlotKey));
    const unannouncedMatches = newMatches.map(({ course, teeTimes }) => ({
      course,
      teeTimes: teeTimes.filter((teeTime) => !announcedKeys.has(getSlotKey(teeTime))),
    }));
    slotKeys.forEach((slotKey) => announcedKeys.add(slotKey));
    await dispatch(announceMatches(unannouncedMatches, players));
    dispatch(slotsAnnounced({ alertId: alert.id, slotKeys }));
  };
}

/** Runs on each return to the app, and from the background task, where no screen has been mounted. */
export function checkAlerts(): AppThunk {
  return (dispatch, getState, { alertCheckQueue, storageSync }) =>
    alertCheckQueue.add(async () => {
      await storageSync.synchronize({ dispatch, getState });
      dispatch(readClock());
      const announcedKeys = new Set<string>();
      // An alert whose check fails announces nothing now, and is checked again next time.
      await Promise.allSettled(
        getState().alerts.map((alert) => dispatch(checkAlert(alert, announcedKeys))),
      );
      await storageSync.synchronize({ dispatch, getState });
    });
}
