import { getCountryForTimezone } from 'countries-and-timezones';
import type { Town } from '../../db/towns.ts';
import { createSpatialIndex } from '../../geometry.ts';
import { foldName } from '../../text.ts';
import { findLandTimezone } from '../timezones.ts';
import type { RecordFields, SourceRow } from './types.ts';

export type Location = Pick<
  RecordFields,
  'countryCode' | 'timezone' | 'derivedMunicipality' | 'derivedProvince'
>;

/** Returns the row's location, or the reason why its coordinates cannot be right. */
export type Locate = (row: SourceRow) => Location | { error: string };

const townRadiusKm = 100;
const candidateTownCount = 12;
const swapHint = 'check that lat and lng are not swapped';

export function createLocator(towns: Town[]): Locate {
  const findNearbyTowns = createSpatialIndex(towns, (town) => town);

  return (row) => {
    const timezone = findLandTimezone(row);
    if (!timezone) return { error: `${row.lat}, ${row.lng} is at sea; ${swapHint}` };

    // Near a border the nearest town can be abroad, so the time zone decides the country.
    const nearbyTowns = findNearbyTowns(row, {
      radiusKm: townRadiusKm,
      limit: candidateTownCount,
    });
    const [zoneTown] = findNearbyTowns(row, {
      radiusKm: townRadiusKm,
      limit: 1,
      filter: (town) => town.timezone === timezone,
    });
    const derivedCountryCode = zoneTown?.countryCode ?? getCountryForTimezone(timezone)?.id;
    const countryCode = row.countryCode ?? derivedCountryCode;
    if (!countryCode) return { error: `the time zone ${timezone} is in no country` };

    const domesticTowns = nearbyTowns.filter((town) => town.countryCode === countryCode);
    if (countryCode !== derivedCountryCode && domesticTowns.length === 0) {
      return {
        error: `the coordinates are in ${derivedCountryCode}, not ${countryCode}; ${swapHint}`,
      };
    }
    const statedName = foldName(row.municipality ?? '');
    const statedTown = domesticTowns.find(
      ({ name }) => statedName && foldName(name) === statedName,
    );
    const town =
      statedTown ?? (zoneTown?.countryCode === countryCode ? zoneTown : domesticTowns[0]);
    const regionTown = domesticTowns.find(({ regionCode }) => regionCode === row.regionCode);
    return {
      countryCode,
      timezone: row.timezone || timezone,
      derivedMunicipality: town?.name ?? '',
      derivedProvince: (regionTown ?? town)?.province ?? '',
    };
  };
}
