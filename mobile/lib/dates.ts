import { DateTime, IANAZone, SystemZone, type Zone } from 'luxon';

/** A search covers today and this many following days. */
const maxDaysAhead = 14;

export const msPerMinute = 60_000;

/** An older phone lacks newer names such as Europe/Kyiv. Its own zone is the best estimate. */
function getZone(timeZone: string): Zone {
  const zone = IANAZone.create(timeZone);
  return zone.isValid ? zone : SystemZone.instance;
}

function parseDate(date: string): DateTime {
  return DateTime.fromISO(date, { zone: 'utc' });
}

function toIsoDate(dateTime: DateTime): string {
  const date = dateTime.toISODate();
  if (date === null) throw new RangeError(`Invalid date: ${dateTime.invalidExplanation}`);
  return date;
}

export function getDateInZone(instantMs: number, timeZone: string): string {
  return toIsoDate(DateTime.fromMillis(instantMs, { zone: getZone(timeZone) }));
}

/** Returns the wall-clock time as HH:mm. */
export function getTimeInZone(instantMs: number, timeZone: string): string {
  return DateTime.fromMillis(instantMs, { zone: getZone(timeZone), locale: 'en' }).toFormat(
    'HH:mm',
  );
}

export function getUtcOffsetMinutes(instantMs: number, timeZone: string): number {
  return getZone(timeZone).offset(instantMs);
}

export function getNoonMs(date: string, timeZone: string): number {
  return DateTime.fromISO(`${date}T12:00`, { zone: getZone(timeZone) }).toMillis();
}

export function addDays(date: string, dayCount: number): string {
  return toIsoDate(parseDate(date).plus({ days: dayCount }));
}

export function getLastSearchDate(today: string): string {
  return addDays(today, maxDaysAhead);
}

/** Lists up to `dayCount` consecutive dates, ending no later than the last searchable date. */
export function listDates(firstDate: string, dayCount: number, today: string): string[] {
  const lastDate = getLastSearchDate(today);
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index)).filter(
    (date) => date <= lastDate,
  );
}

export function listSearchDates(today: string): string[] {
  return listDates(today, maxDaysAhead + 1, today);
}

/** Clamps `date` to the searchable range. Null means today. */
export function clampSearchDate(date: string | null, today: string): string {
  if (date === null || date < today) return today;
  const lastDate = getLastSearchDate(today);
  return date > lastDate ? lastDate : date;
}

export function addMinutes(time: string, minuteCount: number): string {
  return DateTime.fromISO(time, { zone: 'utc', locale: 'en' })
    .plus({ minutes: minuteCount })
    .toFormat('HH:mm');
}
