import { DateTime } from 'luxon';
import { ProblemError } from '../contract/problem.ts';
import { searchRangeDays } from '../contract/requests.ts';
import { memoize } from '../memoize.ts';

/** Across a time zone border, today at the search origin differs from today at the course. */
const dateToleranceDays = 1;
const nearDateCacheSeconds = 120;
const laterDateCacheSeconds = 300;
const msPerMinute = 60_000;

/** Inclusive bounds, as YYYY-MM-DD. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

// A time zone lookup is slow, and a search makes the same ones for each of its courses.
const getLocalDateAtMinute = memoize((epochMinute: number, timezone: string, dayOffset: number) =>
  DateTime.fromMillis(epochMinute * msPerMinute, { zone: timezone })
    .plus({ days: dayOffset })
    .toFormat('yyyy-MM-dd'),
);

function getLocalDate(now: Date, timezone: string, dayOffset: number): string {
  return getLocalDateAtMinute(Math.floor(now.getTime() / msPerMinute), timezone, dayOffset);
}

export function getCourseDateRange(now: Date, timezone: string): DateRange {
  return {
    firstDate: getLocalDate(now, timezone, -dateToleranceDays),
    lastDate: getLocalDate(now, timezone, searchRangeDays + dateToleranceDays),
  };
}

/** The dates that are in range for a course in at least one time zone. */
export function getWorldwideDateRange(now: Date): DateRange {
  return {
    firstDate: getCourseDateRange(now, 'UTC-12').firstDate,
    lastDate: getCourseDateRange(now, 'UTC+14').lastDate,
  };
}

export function isDateInRange(date: string, { firstDate, lastDate }: DateRange): boolean {
  return date >= firstDate && date <= lastDate;
}

export function assertDateInRange(date: string, range: DateRange): void {
  if (isDateInRange(date, range)) return;
  const detail = `date: expected a date from ${range.firstDate} to ${range.lastDate}`;
  throw new ProblemError('invalidParameter', detail, 'date');
}

export function getCacheSeconds(date: string, now: Date, timezone: string): number {
  const tomorrow = getLocalDate(now, timezone, 1);
  return date <= tomorrow ? nearDateCacheSeconds : laterDateCacheSeconds;
}
