import type { Course, TeeTime } from '@/api/generated';
import { msPerMinute } from './dates';
import { finishesInDaylight, getDaylight } from './daylight';
import type { DatedFilters } from './filters';
import { compareTeeTimes, getLocalDate, getLocalTime, getStartMs, type Slot } from './slots';

/** A tee time must start more than this long after now. */
export const bookingCutoffMs = 15 * msPerMinute;

export function isPastCutoff(slot: Slot, nowMs: number): boolean {
  return getStartMs(slot) <= nowMs + bookingCutoffMs;
}

function fitsParty(teeTime: TeeTime, players: number): boolean {
  return teeTime.spotsOpen >= players && teeTime.allowedPlayerCounts.includes(players);
}

function isWithinWindow(teeTime: TeeTime, filters: DatedFilters): boolean {
  const time = getLocalTime(teeTime);
  return (
    getLocalDate(teeTime) === filters.date && filters.timeFrom <= time && time <= filters.timeTo
  );
}

/** An unknown price, or one in another currency, is not known to exceed the maximum. */
function exceedsMaxPrice(teeTime: TeeTime, { maxPrice }: DatedFilters): boolean {
  if (maxPrice?.currency !== teeTime.currency || teeTime.pricePerPlayer === null) return false;
  return teeTime.pricePerPlayer > maxPrice.amount;
}

/** Lists what a party of `players` can still book, ordered by `compareTeeTimes`. */
export function findBookableTeeTimes(
  teeTimes: TeeTime[],
  players: number,
  nowMs: number,
): TeeTime[] {
  return teeTimes
    .filter((teeTime) => fitsParty(teeTime, players) && !isPastCutoff(teeTime, nowMs))
    .sort(compareTeeTimes);
}

export function findMatchingTeeTimes(
  teeTimes: TeeTime[],
  course: Course,
  filters: DatedFilters,
  nowMs: number,
): TeeTime[] {
  const daylight = filters.daylightOnly ? getDaylight(course, filters.date) : null;
  return findBookableTeeTimes(teeTimes, filters.players, nowMs).filter(
    (teeTime) =>
      isWithinWindow(teeTime, filters) &&
      (filters.holes === null || teeTime.holes === filters.holes) &&
      !exceedsMaxPrice(teeTime, filters) &&
      (daylight === null || finishesInDaylight(teeTime, course, daylight)),
  );
}
