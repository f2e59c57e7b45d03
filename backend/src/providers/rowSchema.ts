import { DateTime, FixedOffsetZone, Info, type DateTimeMaybeValid, type Zone } from 'luxon';
import { z } from 'zod';
import { memoize } from '../memoize.ts';
import type { TeeTimeRequest } from './types.ts';

/** Parses an ISO or `YYYY-MM-DD HH:mm` time into course-local time. No offset means course-local. */
type StartSchema = z.ZodType<DateTime<true>>;

/** Conversion with a fixed offset is several times faster, and exact unless clocks change that day. */
const getZoneNameOnDate = memoize((date: string, timezone: string): string => {
  const dayStart = DateTime.fromISO(date, { zone: timezone });
  const hasConstantOffset =
    dayStart.minus({ hours: 1 }).offset === dayStart.plus({ days: 1 }).offset;
  return hasConstantOffset ? FixedOffsetZone.instance(dayStart.offset).name : timezone;
});

const offsetTimePatterns = [null, z.TimePrecision.Minute].map((precision) =>
  z.regexes.datetime({ offset: true, precision }),
);

function isOffsetTime(text: string): boolean {
  return offsetTimePatterns.some((pattern) => pattern.test(text));
}

/** `Date.parse` is ten times faster than `fromISO`, but reliable only for a valid time with offset. */
function parseTime(text: string, zone: Zone): DateTimeMaybeValid {
  const candidates = zone.isUniversal ? [text, text + zone.formatOffset(0, 'short')] : [text];
  const offsetText = candidates.find(isOffsetTime);
  return offsetText
    ? DateTime.fromMillis(Date.parse(offsetText), { zone })
    : DateTime.fromISO(text, { zone });
}

function createStartSchema(zoneName: string): StartSchema {
  const zone = Info.normalizeZone(zoneName);
  return z.string().transform((text, context) => {
    const start = parseTime(text.replace(' ', 'T'), zone);
    if (start.isValid && /^\d{4}-\d{2}-\d{2}[T ]\d{2}:\d{2}/.test(text)) return start;
    context.addIssue('expected a date and time, such as 2027-05-01T08:10');
    return z.NEVER;
  });
}

/**
 * Returns a function that gives the schema of a request's rows. A schema is compiled once per UTC
 * offset, since building it costs more than parsing a tee sheet with it.
 */
export function defineRowSchema<Row>(
  createRowSchema: (startSchema: StartSchema) => z.ZodType<Row>,
): (request: TeeTimeRequest) => z.ZodType<Row> {
  const getSchemaInZone = memoize((zoneName: string) =>
    z.compile(createRowSchema(createStartSchema(zoneName))),
  );
  return ({ date, timezone }) => getSchemaInZone(getZoneNameOnDate(date, timezone));
}
