import { DateTime } from 'luxon';
import { createRandom } from '../random.ts';
import { convertPrice } from './demoPrices.ts';
import { getDemoProfile, type DemoProfile } from './demoProfile.ts';
import type { SheetRound, SheetSlot } from './teeSheet.ts';

export interface DemoCourse {
  courseId: string;
  timezone: string;
  currency: string;
}

const lastFullRoundHour = 17;
const closingHour = 19.5;

/** Demand sets both the price and the chance that a slot is taken. */
function getDemand(hour: number, isWeekend: boolean): number {
  const weekendFactor = isWeekend ? 1.18 : 1;
  if (hour < 8) return 0.85 * weekendFactor;
  if (hour < 12) return weekendFactor;
  if (hour < 15) return 0.88 * weekendFactor;
  return 0.65;
}

function isBookingOpen(day: DateTime, { bookingWindowDays }: DemoProfile): boolean {
  return bookingWindowDays === null || day.minus({ days: bookingWindowDays }) <= DateTime.now();
}

function listRounds(
  profile: DemoProfile,
  hour: number,
  getPrice: (share: number) => number,
): SheetSlot['rounds'] {
  if (profile.holes === 9) return [{ holes: 9, price: getPrice(1) }];
  const fullRound: SheetRound = { holes: 18, price: getPrice(1) };
  const halfRound: SheetRound = { holes: 9, price: getPrice(0.6) };
  if (profile.type === 'pitchPutt') return [fullRound];
  if (hour >= lastFullRoundHour) return [halfRound];
  // Courses keep their busiest hours for full rounds.
  return hour >= 8 && hour < 12 ? [fullRound] : [fullRound, halfRound];
}

/** Generates a day's open slots. The same course and date give the same slots. */
export function generateDemoSlots(course: DemoCourse, date: string): SheetSlot[] {
  const profile = getDemoProfile(course.courseId);
  const day = DateTime.fromISO(date, { zone: course.timezone });
  const courseRandom = createRandom(`sheet ${course.courseId}`);
  const firstMinute = courseRandom.pickItem([390, 420, 420, 450, 480]);
  const intervalMinutes = courseRandom.pickItem([8, 10, 10, 10, 12]);

  const random = createRandom(`day ${course.courseId} ${date}`);
  const isClosed = random.getBoolean(0.04);
  if (isClosed || !isBookingOpen(day, profile)) return [];
  const dayPriceFactor = random.pickItem([0.9, 1, 1, 1, 1.08]);
  const occupancy = random.getNumber(0.45, 0.72);
  const competitionStartHour = random.getBoolean(0.25) ? random.getInteger(8, 13) : Infinity;

  const slots: SheetSlot[] = [];
  for (let minute = firstMinute; minute < closingHour * 60; minute += intervalMinutes) {
    const hour = minute / 60;
    const demand = getDemand(hour, day.weekday >= 6);
    const isCompetition = hour >= competitionStartHour && hour < competitionStartHour + 2;
    if (isCompetition || random.getBoolean(occupancy * demand)) continue;
    const priceUsd = profile.greenFeeUsd * dayPriceFactor * demand;
    slots.push({
      start: day.set({ hour: Math.floor(hour), minute: minute % 60 }),
      spotsOpen: random.pickItem([1, 2, 2, 3, 4, 4, 4]),
      rounds: listRounds(profile, hour, (share) => convertPrice(priceUsd * share, course.currency)),
    });
  }
  return slots;
}
