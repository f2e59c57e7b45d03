import { FixedOffsetZone } from 'luxon';
import type { Translate } from '@/locales/translate';
import { getNoonMs, getTimeInZone, getUtcOffsetMinutes, msPerMinute } from './dates';
import { metersPerUnit, type Distance, type Units } from './distance';
import type { Money } from './prices';

export interface FormatOptions {
  locale: string;
  units: Units;
  uses24HourClock: boolean;
  deviceTimeZone: string;
  t: Translate;
}

export interface Formatters {
  /** `time` is a wall-clock time, HH:mm. */
  formatTime: (time: string) => string;
  formatInstant: (instantMs: number, timeZone: string) => string;
  formatWeekday: (date: string) => string;
  formatDayOfMonth: (date: string) => string;
  formatDateRange: (firstDate: string, lastDate: string) => string;
  formatWeekdayAndDay: (date: string) => string;
  formatShortDate: (date: string) => string;
  formatLongDate: (date: string) => string;
  formatMoney: (money: Money) => string;
  formatSpokenMoney: (money: Money) => string;
  formatDistanceValue: (distance: Distance) => string;
  formatDistance: (distance: Distance) => string;
  formatSpokenDistance: (distance: Distance) => string;
  formatRadius: (radiusKm: number) => string;
  formatAge: (ageMs: number) => string;
  /** Null when the zone's clocks show the same time as the phone's on `date`. */
  formatTimeZone: (timeZone: string, date: string) => string | null;
}

export function createFormatters(options: FormatOptions): Formatters {
  const { locale, units, uses24HourClock, deviceTimeZone, t } = options;

  // Constructing an Intl formatter is slow on a phone, so each is constructed once.
  const numberFormats = new Map<string, Intl.NumberFormat>();
  function formatNumber(value: number, formatOptions: Intl.NumberFormatOptions): string {
    const key = JSON.stringify(formatOptions);
    const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat(locale, formatOptions);
    numberFormats.set(key, numberFormat);
    return numberFormat.format(value);
  }

  function createDateFormatter(fields: Intl.DateTimeFormatOptions): (date: string) => string {
    const dateFormat = new Intl.DateTimeFormat(locale, { ...fields, timeZone: 'UTC' });
    return (date) => dateFormat.format(new Date(date));
  }

  const formatWeekday = createDateFormatter({ weekday: 'short' });
  const formatDayOfMonth = createDateFormatter({ day: 'numeric' });
  const format12HourTime = createDateFormatter({
    hour: 'numeric',
    minute: '2-digit',
    hour12: true,
  });
  function formatTime(time: string): string {
    return uses24HourClock ? time : format12HourTime(`2000-01-01T${time}:00Z`);
  }

  const formatDayAndMonth = createDateFormatter({ day: 'numeric', month: 'short' });
  function formatDateRange(firstDate: string, lastDate: string): string {
    const firstText = formatDayAndMonth(firstDate);
    const isWithinMonth = firstDate.slice(0, 7) === lastDate.slice(0, 7);
    return isWithinMonth
      ? firstText.replace(/\d+/, `$&–${formatDayOfMonth(lastDate)}`)
      : `${firstText} – ${formatDayAndMonth(lastDate)}`;
  }

  function formatCurrency({ amount, currency }: Money, currencyDisplay: 'symbol' | 'name'): string {
    const digitCount = Number.isInteger(amount) ? 0 : 2;
    return formatNumber(amount, {
      style: 'currency',
      currency,
      currencyDisplay,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  }

  function formatLength(meters: number): string {
    const length = meters / metersPerUnit[units];
    return formatNumber(length, { maximumFractionDigits: length < 10 ? 1 : 0 });
  }

  function formatDistanceValue({ meters, approximate }: Distance): string {
    return `${approximate ? '≈ ' : ''}${formatLength(meters)}`;
  }

  function formatSpokenDistance({ meters, approximate }: Distance): string {
    const distance = t(`units.spoken.${units}`, { value: formatLength(meters) });
    return approximate ? t('units.spoken.approximate', { distance }) : distance;
  }

  function formatAge(ageMs: number): string {
    const minuteCount = Math.floor(ageMs / msPerMinute);
    if (minuteCount < 1) return t('age.justNow');
    if (minuteCount < 60) return t('age.minutes', { count: minuteCount });
    return t('age.hours', { count: Math.floor(minuteCount / 60) });
  }

  function formatTimeZone(timeZone: string, date: string): string | null {
    if (timeZone === deviceTimeZone) return null;
    const noonMs = getNoonMs(date, timeZone);
    const offsetMinutes = getUtcOffsetMinutes(noonMs, timeZone);
    if (offsetMinutes === getUtcOffsetMinutes(noonMs, deviceTimeZone)) return null;
    const city = timeZone.replace(/.*\//, '').replaceAll('_', ' ');
    return t('common.timeZone', { city, offset: FixedOffsetZone.instance(offsetMinutes).name });
  }

  return {
    formatTime,
    formatInstant: (instantMs, timeZone) => formatTime(getTimeInZone(instantMs, timeZone)),
    formatWeekday,
    formatDayOfMonth,
    formatDateRange,
    formatWeekdayAndDay: (date) => `${formatWeekday(date)} ${formatDayOfMonth(date)}`,
    formatShortDate: createDateFormatter({ weekday: 'short', day: 'numeric', month: 'short' }),
    formatLongDate: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatMoney: (money) => formatCurrency(money, 'symbol'),
    formatSpokenMoney: (money) => formatCurrency(money, 'name'),
    formatDistanceValue,
    formatDistance: (distance) => `${formatDistanceValue(distance)} ${t(`units.${units}`)}`,
    formatSpokenDistance,
    formatRadius: (radiusKm) =>
      `${Math.round((radiusKm * 1000) / metersPerUnit[units])} ${t(`units.${units}`)}`,
    formatAge,
    formatTimeZone,
  };
}
