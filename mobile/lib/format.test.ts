import { buildLocalization, hourMs, minuteMs, today } from '@/test/support/builders';

const british = buildLocalization();
const spanish = buildLocalization({ languageTags: ['es-ES'] });
const american = buildLocalization({
  languageTags: ['en-US'],
  usesMiles: true,
  uses24HourClock: false,
});

/** Intl separates parts with no-break spaces, which differ between ICU versions. */
function normalizeSpaces(text: string): string {
  return text.replace(/\s/g, ' ');
}

test.each([
  [british, 12_400, true, '≈ 12 km'],
  [british, 3260, false, '3.3 km'],
  [spanish, 3260, false, '3,3 km'],
  [american, 16_200, false, '10 mi'],
])('distance %# is formatted for its region', (localization, meters, approximate, expected) => {
  expect(localization.formatDistance({ meters, approximate })).toBe(expected);
});

test('an approximate distance is spoken as "about"', () => {
  expect(british.formatSpokenDistance({ meters: 12_400, approximate: true })).toBe(
    'about 12 kilometres',
  );
});

test.each([
  [british, 68, 'EUR', '€68'],
  [british, 61.5, 'EUR', '€61.50'],
  [spanish, 61.5, 'EUR', '61,50 €'],
  [american, 1200, 'USD', '$1,200'],
])('price %# is formatted for its region', (localization, amount, currency, expected) => {
  expect(normalizeSpaces(localization.formatMoney({ amount, currency }))).toBe(expected);
});

test.each([
  [british, '15:05', '15:05'],
  [american, '15:05', '3:05 PM'],
  [american, '00:10', '12:10 AM'],
])("time %# follows the phone's clock format", (localization, time, expected) => {
  expect(normalizeSpaces(localization.formatTime(time))).toBe(expected);
});

test.each([
  [british, /^Thursday,? 14 January$/],
  [american, /^Thursday, January 14$/],
  [spanish, /^jueves, 14 de enero$/],
])('date %# is formatted for its region', (localization, expected) => {
  expect(localization.formatLongDate(today)).toMatch(expected);
});

test.each([
  [-5000, 'just now'],
  [minuteMs, '1 min ago'],
  [hourMs - 1, '59 min ago'],
  [23 * hourMs, '23 hours ago'],
])('an age of %d ms reads "%s"', (ageMs, expected) => {
  expect(british.formatAge(ageMs)).toBe(expected);
});

test.each([
  ['Europe/Madrid', today, null],
  ['Europe/Paris', today, null],
  ['America/New_York', today, 'New York time (UTC-5)'],
  ['America/New_York', '2027-07-01', 'New York time (UTC-4)'],
  ['Asia/Kolkata', today, 'Kolkata time (UTC+5:30)'],
])('on a Madrid phone, %s on %s is labelled %s', (timeZone, date, expected) => {
  expect(british.formatTimeZone(timeZone, date)).toBe(expected);
});

test.each([
  [british, '2027-01-16', '2027-01-20', '16–20 Jan'],
  [american, '2027-01-16', '2027-01-20', 'Jan 16–20'],
  [british, '2027-01-30', '2027-02-03', '30 Jan – 3 Feb'],
])('date range %# names each month once', (localization, firstDate, lastDate, expected) => {
  expect(normalizeSpaces(localization.formatDateRange(firstDate, lastDate))).toBe(expected);
});
