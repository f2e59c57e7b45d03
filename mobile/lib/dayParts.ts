import type { Course, TeeTime } from '@/api/generated';
import { finishesInDaylight, type Daylight } from './daylight';
import { timePresets } from './filters';
import { getLocalTime } from './slots';

const dayParts = ['morning', 'afternoon', 'twilight'] as const;

export type DayPart = (typeof dayParts)[number];

export interface DayPartGroup {
  dayPart: DayPart;
  teeTimes: TeeTime[];
}

/** Twilight holds every round that may not finish before sunset. Empty groups are omitted. */
export function groupByDayPart(
  teeTimes: TeeTime[],
  course: Course,
  daylight: Daylight,
): DayPartGroup[] {
  function getDayPart(teeTime: TeeTime): DayPart {
    if (!finishesInDaylight(teeTime, course, daylight)) return 'twilight';
    return getLocalTime(teeTime) < timePresets.afternoon.timeFrom ? 'morning' : 'afternoon';
  }

  return dayParts
    .map((dayPart) => ({
      dayPart,
      teeTimes: teeTimes.filter((teeTime) => getDayPart(teeTime) === dayPart),
    }))
    .filter((group) => group.teeTimes.length > 0);
}
