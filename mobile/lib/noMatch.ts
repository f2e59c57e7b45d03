import type { Course, TeeTime } from '@/api/generated';
import { addDays, getDateInZone, getLastSearchDate, getTimeInZone } from './dates';
import { fullDayWindow, noTimeLimits, playerCounts, type DatedFilters } from './filters';
import { bookingCutoffMs, findMatchingTeeTimes, isPastCutoff } from './matching';
import type { ResultItem } from './results';
import { pickDistinctStarts } from './slots';

export type FilterReason =
  'later' | 'earlier' | 'maxPrice' | 'holes' | 'daylight' | 'partySize' | 'severalFilters';

/** Why a course has no match, with the change of filters that a golfer can make about it. */
export type NoMatchExplanation =
  | { reason: FilterReason; change: Partial<DatedFilters>; startCount: number }
  | { reason: 'bookingNotOpen'; change: { date: string }; opensOn: string }
  | { reason: 'noOpenTimes' | 'noneLeftToday'; change: { date: string } | null };

/** Lists the changes to try, the least disruptive first. */
function listFilterChanges(filters: DatedFilters): [FilterReason, Partial<DatedFilters>][] {
  const smallerParties = playerCounts.filter((players) => players < filters.players).reverse();
  const largerParties = playerCounts.filter((players) => players > filters.players);
  const otherParties = [...smallerParties, ...largerParties];
  type Change = [FilterReason, Partial<DatedFilters>];
  return [
    ['later', { timeTo: fullDayWindow.timeTo }],
    ['earlier', { timeFrom: fullDayWindow.timeFrom }],
    ['maxPrice', { maxPrice: null }],
    ['holes', { holes: null }],
    ['daylight', { daylightOnly: false }],
    ...otherParties.map((players): Change => ['partySize', { players }]),
    ...[filters.players, ...otherParties].map((players): Change => [
      'severalFilters',
      { ...noTimeLimits, players },
    ]),
  ];
}

export function explainNoMatch(
  teeTimes: TeeTime[],
  course: Course,
  filters: DatedFilters,
  nowMs: number,
): NoMatchExplanation {
  for (const [reason, change] of listFilterChanges(filters)) {
    const matches = findMatchingTeeTimes(teeTimes, course, { ...filters, ...change }, nowMs);
    if (matches.length > 0)
      return { reason, change, startCount: pickDistinctStarts(matches).length };
  }

  const today = getDateInZone(nowMs, course.timezone);
  if (course.bookingWindowDays !== null) {
    const opensOn = addDays(filters.date, -course.bookingWindowDays);
    const lastOpenDate = addDays(today, course.bookingWindowDays);
    if (opensOn > today)
      return { reason: 'bookingNotOpen', opensOn, change: { date: lastOpenDate } };
  }

  const hasNextDate = filters.date < getLastSearchDate(today);
  const reason = filters.date === today ? 'noneLeftToday' : 'noOpenTimes';
  return { reason, change: hasNextDate ? { date: addDays(filters.date, 1) } : null };
}

/** True when the search is for today, and its window has passed or no course has a time left. */
export function isTodayOver(
  items: ResultItem[],
  filters: DatedFilters,
  nowMs: number,
  timeZone: string,
): boolean {
  if (filters.date !== getDateInZone(nowMs, timeZone)) return false;
  if (items.some((item) => item.status === 'available')) return false;

  const cutoffMs = nowMs + bookingCutoffMs;
  const cutoff = `${getDateInZone(cutoffMs, timeZone)} ${getTimeInZone(cutoffMs, timeZone)}`;
  if (cutoff >= `${filters.date} ${filters.timeTo}`) return true;

  if (items.some((item) => item.status === 'loading')) return false;
  const sheets = items.flatMap((item) => item.sheet ?? []);
  const teeTimes = sheets.flatMap((sheet) => sheet.teeTimes);
  return sheets.length > 0 && teeTimes.every((teeTime) => isPastCutoff(teeTime, nowMs));
}
