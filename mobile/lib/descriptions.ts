import type { Course, TeeTime } from '@/api/generated';
import { addDays } from './dates';
import { fullDayWindow, type Filters } from './filters';
import { joinText } from './joinText';
import type { Localization } from './localization';
import type { Origin } from './origin';
import { getPrice, type RoundPrice } from './prices';
import { getFullRoundHoles, getLocalDate, getLocalTime } from './slots';

export function describeOrigin(origin: Origin, { t }: Localization): string {
  return origin.source === 'device' ? t('common.currentLocation') : origin.label;
}

export function describeTown(course: Course): string {
  return joinText([...new Set([course.municipality, course.province])], ', ');
}

export function describeDate(date: string, today: string, localization: Localization): string {
  if (date === today) return localization.t('common.today');
  if (date === addDays(today, 1)) return localization.t('common.tomorrow');
  return localization.formatShortDate(date);
}

/** Lists the filters that decide which tee times match, apart from the date. */
export function describeTimeFilters(filters: Filters, localization: Localization): string[] {
  const { t, formatTime, formatMoney } = localization;
  const { timeFrom, timeTo, players, holes, maxPrice, daylightOnly } = filters;
  const isFullDay = timeFrom === fullDayWindow.timeFrom && timeTo === fullDayWindow.timeTo;
  return [
    isFullDay ? t('filters.anyTime') : `${formatTime(timeFrom)}–${formatTime(timeTo)}`,
    t('common.players', { count: players }),
    ...(holes ? [t('common.holes', { count: holes })] : []),
    ...(maxPrice ? [t('filters.upTo', { price: formatMoney(maxPrice) })] : []),
    ...(daylightOnly ? [t('filters.daylightSummary')] : []),
  ];
}

/** Lists the filters that decide which courses are found. */
export function describeCourseFilters(filters: Filters, localization: Localization): string[] {
  const { t, formatRadius } = localization;
  const typeNames = filters.types.map((type) => t(`courseTypes.${type}`));
  return [
    formatRadius(filters.radiusKm),
    ...(typeNames.length > 0 ? [joinText(typeNames, ', ')] : []),
    ...(filters.includePrivate ? [t('filters.privateSummary')] : []),
  ];
}

export function describeTeeTimeAloud(teeTime: TeeTime, localization: Localization): string {
  const { t, formatTime, formatSpokenMoney } = localization;
  const price = getPrice(teeTime);
  return joinText(
    [
      formatTime(getLocalTime(teeTime)),
      t('common.holes', { count: teeTime.holes }),
      price ? t('teeTime.perPlayer', { price: formatSpokenMoney(price) }) : t('teeTime.noPrice'),
      t('teeTime.spotsOpen', { count: teeTime.spotsOpen }),
    ],
    ', ',
  );
}

export function describeOffer(
  teeTime: TeeTime,
  players: number,
  localization: Localization,
): string {
  const { t, formatMoney } = localization;
  const price = getPrice(teeTime);
  return joinText([
    t('common.holes', { count: teeTime.holes }),
    t('common.players', { count: players }),
    price && t('teeTime.perPlayer', { price: formatMoney(price) }),
  ]);
}

export function describeStart(
  teeTime: TeeTime,
  course: Course,
  localization: Localization,
): string {
  const { formatLongDate, formatTime, formatTimeZone } = localization;
  const date = getLocalDate(teeTime);
  return joinText([
    formatLongDate(date),
    formatTime(getLocalTime(teeTime)),
    formatTimeZone(course.timezone, date),
  ]);
}

export function describeCourseTags(course: Course, { t }: Localization): string[] {
  return [
    course.type ? t(`courseTypes.${course.type}`) : t('course.typeNotListed'),
    ...(course.access === 'private' ? [t('course.membersOnly')] : []),
  ];
}

/** A price for less than the course's full round names its length, on a second line. */
export function describeLowestPrice(
  price: RoundPrice,
  course: Course,
  { t, formatMoney }: Localization,
): string {
  const isShortRound = price.holes < getFullRoundHoles(course);
  return joinText(
    [formatMoney(price), isShortRound && t('common.holes', { count: price.holes })],
    '\n',
  );
}
