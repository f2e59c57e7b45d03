import { DateTime } from 'luxon';

export const today = '2027-06-10';

export function getDate(daysFromToday) {
  return DateTime.fromISO(today).plus({ days: daysFromToday }).toISODate();
}

/** Starts at noon UTC on `TODAY` and moves only when told to. */
export function createTestClock() {
  let timeMs = Date.parse(`${today}T12:00:00Z`);
  return {
    getNow: () => new Date(timeMs),
    advanceSeconds: (seconds) => (timeMs += seconds * 1000),
  };
}
