import { getTimes } from 'suncalc';
import type { Course, CourseType } from '@/api/generated';
import { getNoonMs, msPerMinute } from './dates';
import { getStartMs, type Slot } from './slots';

export type Daylight = { kind: 'sunset'; sunsetMs: number } | { kind: 'polarDay' | 'polarNight' };

const minutesPer18Holes: Record<CourseType, number> = {
  eighteen: 255,
  nine: 255,
  executive: 200,
  par3: 150,
  pitchPutt: 120,
};
const checkInMinutes = 30;
const estimateStepMs = 5 * msPerMinute;

export function getDaylight(course: Course, date: string): Daylight {
  // Without a UTC offset this is the solar day, whose sunset can be after midnight.
  const times = getTimes(new Date(getNoonMs(date, course.timezone)), course.lat, course.lng);
  if (times.sunset) return { kind: 'sunset', sunsetMs: times.sunset.getTime() };
  return { kind: times.alwaysDown ? 'polarNight' : 'polarDay' };
}

export function estimateFinishMs(slot: Slot, course: Course): number {
  const roundMinutes = (minutesPer18Holes[course.type ?? 'eighteen'] * slot.holes) / 18;
  const finishMs = getStartMs(slot) + roundMinutes * msPerMinute;
  return Math.round(finishMs / estimateStepMs) * estimateStepMs;
}

export function finishesInDaylight(slot: Slot, course: Course, daylight: Daylight): boolean {
  if (daylight.kind === 'sunset') return estimateFinishMs(slot, course) <= daylight.sunsetMs;
  return daylight.kind === 'polarDay';
}

/** The latest departure that leaves time to check in. */
export function getLeaveByMs(slot: Slot, driveSeconds: number): number {
  const leaveByMs = getStartMs(slot) - checkInMinutes * msPerMinute - driveSeconds * 1000;
  return Math.floor(leaveByMs / estimateStepMs) * estimateStepMs;
}
