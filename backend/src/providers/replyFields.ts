import { DateTime, FixedOffsetZone, type Zone } from 'luxon';
import { z } from 'zod';
import type { TeeTimeRequest } from './types.ts';

const numberSchema = z.union(
  [z.number(), z.string().regex(z.regexes.number).transform(Number)],
  'expected a number',
);

/** A non-negative integer, which providers send as a number or as a string. */
export const countSchema = numberSchema.pipe(z.int().min(0));

export const holesSchema = countSchema.pipe(z.int().min(1).max(36));

/** Null when unknown: absent, blank, or 0 or less. */
export const priceSchema = z
  .union([numberSchema, z.literal(['', false])], 'expected a number')
  .nullish()
  .transform((price) => (typeof price === 'number' && price > 0 ? price : null));

/** Null when absent or blank. PostgreSQL's jsonb rejects NUL and unpaired surrogates. */
export const labelSchema = z
  .string()
  .nullish()
  .transform((text) => text?.replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ').trim() || null);

/** Conversion with a fixed offset is several times faster, and exact unless clocks change that day. */
function getZoneOnDate(date: string, timezone: string): Zone {
  const dayStart = DateTime.fromISO(date, { zone: timezone });
  const hasConstantOffset =
    dayStart.minus({ hours: 1 }).offset === dayStart.plus({ days: 1 }).offset;
  return hasConstantOffset ? FixedOffsetZone.instance(dayStart.offset) : dayStart.zone;
}

/** Parses an ISO or `YYYY-MM-DD HH:mm` time into course-local time. No offset means course-local. */
export function createStartSchema({ date, timezone }: TeeTimeRequest): z.ZodType<DateTime<true>> {
  const zone = getZoneOnDate(date, timezone);
  return z.string().transform((text, context) => {
    const start = DateTime.fromISO(text.replace(' ', 'T'), { zone });
    if (start.isValid && /^\d{4}-\d{2}-\d{2}[T ]\d{2}:\d{2}/.test(text)) return start;
    context.addIssue('expected a date and time, such as 2027-05-01T08:10');
    return z.NEVER;
  });
}
