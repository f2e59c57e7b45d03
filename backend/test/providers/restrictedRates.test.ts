import { expect, test } from 'vitest';
import { isRestrictedRate } from '../../src/providers/restrictedRates.ts';

test.each([
  'Júnior 18 hoyos',
  'GF Infantil',
  'Cadetes',
  'SOCIO',
  'Abonados 9H',
  'Federado',
  'Residente',
  'City Resident Walking',
  'Members',
  'Member guest',
  'PGA Pro',
  'GF18 TTOO',
  'TT.OO. 18',
  'Senior 62+',
  'Junior non-member',
  'Junior visitante',
  'Socio no residente',
  'GF18_junior',
])('"%s" is restricted', (name) => {
  expect(isRestrictedRate(name)).toBe(true);
});

test.each([
  '',
  'Green Fee 18 hoyos',
  'Non-Resident',
  'Nonmember Riding',
  'No socio',
  'GF no federados',
  'Members & Visitors',
  'Socios y visitante',
  "President's Day Special",
  'Twilight 18 + Buggy',
])('"%s" is open to an adult visitor', (name) => {
  expect(isRestrictedRate(name)).toBe(false);
});
