import type { Course, TeeTime } from '@/api/generated';

/** One start from one tee for one round length. Its offers differ by party size and price. */
export type Slot = Pick<TeeTime, 'courseId' | 'startsAt' | 'holes' | 'sideName'>;

// `startsAt` is course-local, so its date and time need no zone conversion.
export function getLocalDate(slot: Slot): string {
  return slot.startsAt.slice(0, 10);
}

export function getLocalTime(slot: Slot): string {
  return slot.startsAt.slice(11, 16);
}

export function getStartMs(slot: Slot): number {
  return Date.parse(slot.startsAt);
}

export function getSlotKey(slot: Slot): string {
  return [slot.courseId, slot.startsAt, slot.holes, slot.sideName].join('|');
}

export function getFullRoundHoles(course: Course): number {
  return course.holes === 9 ? 9 : 18;
}

/** Orders by start, then longest round, then lowest known price. */
export function compareTeeTimes(first: TeeTime, second: TeeTime): number {
  return (
    getStartMs(first) - getStartMs(second) ||
    second.holes - first.holes ||
    (first.pricePerPlayer ?? Number.MAX_VALUE) - (second.pricePerPlayer ?? Number.MAX_VALUE)
  );
}

/** Keeps the first tee time of each start in a list ordered by `compareTeeTimes`. */
export function pickDistinctStarts(teeTimes: TeeTime[]): TeeTime[] {
  return teeTimes.filter((teeTime, index) => teeTime.startsAt !== teeTimes[index - 1]?.startsAt);
}

/** Picks the `count` other tee times that start nearest to `slot`, preferring its round length. */
export function pickNearestAlternatives(teeTimes: TeeTime[], slot: Slot, count: number): TeeTime[] {
  const others = teeTimes.filter((teeTime) => getSlotKey(teeTime) !== getSlotKey(slot));
  const sameLength = others.filter((teeTime) => teeTime.holes === slot.holes);
  const getGapMs = (teeTime: TeeTime): number => Math.abs(getStartMs(teeTime) - getStartMs(slot));
  return pickDistinctStarts(sameLength.length > 0 ? sameLength : others)
    .sort((first, second) => getGapMs(first) - getGapMs(second))
    .slice(0, count)
    .sort(compareTeeTimes);
}
