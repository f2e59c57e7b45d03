import { groupBy, listDistinct } from '../../collections.ts';
import { createSpatialIndex, getDistanceKm } from '../../geometry.ts';
import { foldName } from '../../text.ts';
import { findLandTimezone } from '../timezones.ts';
import type { PostalRow } from './geonames.ts';
import { getCountryNames, listSpellings } from './names.ts';
import { isGeoNamesTown, type DraftPlace } from './towns.ts';

/** A postal locality this close to a town of its name is that town. */
const sameTownRadiusKm = 20;

/** Postal files sort an article last and append remarks: "Algar, El (Partida)" is "El Algar". */
function cleanPostalName(name: string): string {
  return name
    .replace(
      /^(.+?)(?:, | \()(El|La|Los|Las|Els|Les|Es|Sa|Ses|A|O|As|Os|Le|L')(?:\)|$| (?=\())/i,
      '$2 $1 ',
    )
    .replace(/^(L') /i, '$1')
    .replace(/ \(.*/, '')
    .replace(/ (De|Del|Do|Da|Y|I)(?= )/g, (word) => word.toLowerCase())
    .trim();
}

function cleanPostalRow(row: PostalRow): PostalRow {
  const divisionNames = row.divisionNames.map(cleanPostalName);
  return { ...row, name: cleanPostalName(row.name), divisionNames };
}

/** Adds the postal codes to the towns in `places`, and a place for every other locality. */
export function addPostalLocalities(places: DraftPlace[], postalRows: PostalRow[]): DraftPlace[] {
  const countryCodes = new Set(postalRows.map((row) => row.countryCode));
  const towns = places.filter(
    (place) => countryCodes.has(place.countryCode) && isGeoNamesTown(place),
  );
  const findNearbyTowns = createSpatialIndex(towns, (town) => town);
  const townsByName = groupBy(
    towns.flatMap((town) => [town.name, ...town.alternateNames].map((name) => ({ name, town }))),
    ({ name }) => foldName(name),
  );
  const rowsByLocality = groupBy(
    postalRows.map(cleanPostalRow),
    ({ countryCode, divisionNames, name }) =>
      foldName([countryCode, ...divisionNames, name].join(' ')),
  );

  const localities: DraftPlace[] = [];
  for (const [localityKey, rows] of rowsByLocality) {
    const [row] = rows;
    const { name } = row;
    const postalCodes = listDistinct(rows.map(({ postalCode }) => postalCode));
    const sameTown = townsByName
      .get(foldName(name))
      ?.find(({ town }) => getDistanceKm(town, row) <= sameTownRadiusKm)?.town;
    if (sameTown) {
      sameTown.alternateNames = [...sameTown.alternateNames, ...postalCodes];
      continue;
    }
    const timezone = findLandTimezone(row) ?? findNearbyTowns(row, { limit: 1 })[0]?.timezone;
    if (timezone === undefined) continue;
    localities.push({
      id: `postal-${localityKey.replaceAll(' ', '-')}`,
      name,
      kind: 'locality',
      region: listDistinct(row.divisionNames.slice(-2).toReversed()).join(', '),
      subregion: row.postalCode,
      countryCode: row.countryCode,
      lat: row.lat,
      lng: row.lng,
      timezone,
      population: 0,
      courseProvince: null,
      regionCode: '',
      areaNames: [...row.divisionNames, getCountryNames(row.countryCode)].join(' '),
      spellings: listSpellings(name),
      alternateNames: postalCodes,
    });
  }
  return [...places, ...localities];
}
