import { getCalendars, getLocales } from 'expo-localization';
import type { LocalePreferences } from '../types';

export function getLocalePreferences(): LocalePreferences {
  const locales = getLocales();
  const { measurementSystem } = locales[0];
  return {
    languageTags: locales.map((locale) => locale.languageTag),
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}

export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}
