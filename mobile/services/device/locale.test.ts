import { getCalendars, getLocales } from 'expo-localization';
import { getLocalePreferences, getTimeZone } from './locale';

jest.mock('expo-localization');

beforeEach(() => {
  getCalendars.mockReturnValue([{ timeZone: 'America/Phoenix', uses24hourClock: false }]);
});

test("follows the phone's language order and clock format", () => {
  getLocales.mockReturnValue([{ languageTag: 'ca-ES' }, { languageTag: 'es-ES' }]);

  expect(getLocalePreferences()).toMatchObject({
    languageTags: ['ca-ES', 'es-ES'],
    uses24HourClock: false,
  });
});

test.each([
  ['us', true],
  ['uk', true],
  ['metric', false],
  [null, false],
])('for the measurement system %s, usesMiles is %s', (measurementSystem, expectedUsesMiles) => {
  getLocales.mockReturnValue([{ languageTag: 'en', measurementSystem }]);

  expect(getLocalePreferences().usesMiles).toBe(expectedUsesMiles);
});

test("returns the phone's time zone", () => {
  expect(getTimeZone()).toBe('America/Phoenix');
});
