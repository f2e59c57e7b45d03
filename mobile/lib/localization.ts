import { createTranslate, isLanguage, type Language, type Translate } from '@/locales/translate';
import type { LocalePreferences } from '@/services/types';
import type { Units } from './distance';
import { createFormatters, type Formatters } from './format';

export interface Localization extends Formatters {
  t: Translate;
  units: Units;
  uses24HourClock: boolean;
}

/** Picks the first supported language, else English with the formats of the phone's region. */
function chooseLocale(languageTags: string[]): { language: Language; locale: string } {
  for (const locale of languageTags) {
    const [language = ''] = locale.split('-');
    if (isLanguage(language)) return { language, locale };
  }
  const regionSuffix = languageTags[0]?.match(/-[A-Z]{2}\b/)?.[0] ?? '';
  return { language: 'en', locale: `en${regionSuffix}` };
}

export function createLocalization(
  preferences: LocalePreferences,
  chosenUnits: Units | null,
  deviceTimeZone: string,
): Localization {
  const { language, locale } = chooseLocale(preferences.languageTags);
  const { uses24HourClock, usesMiles } = preferences;
  const units = chosenUnits ?? (usesMiles ? 'mi' : 'km');
  const t = createTranslate(language);
  return {
    t,
    units,
    uses24HourClock,
    ...createFormatters({ locale, units, uses24HourClock, deviceTimeZone, t }),
  };
}
