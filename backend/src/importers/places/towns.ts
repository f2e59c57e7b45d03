import { groupBy } from '../../collections.ts';
import type { ImportedPlace } from '../../db/placeWrites.ts';
import { foldName } from '../../text.ts';
import type { GeoNamesTown } from './geonames.ts';
import {
  getCountryNames,
  getRegionAbbreviation,
  listAlternateNames,
  listSpellings,
  removeDivisionWords,
} from './names.ts';

/** A place, with the narrower region that distinguishes it from another of the same name. */
export interface DraftPlace extends ImportedPlace {
  subregion: string;
}

/** Countries whose addresses name the second-level division as the province or county. */
const secondLevelProvinceCountries = new Set(['BE', 'ES', 'FR', 'GB', 'IE', 'IT', 'PH']);
/** Countries whose second-level divisions are municipalities. */
const secondLevelMunicipalityCountries = new Set(
  'AU BG BR CO CU DK DO EE GT HN HR IS JP LT MX NI NL NO PT RO SE SV VE'.split(' '),
);
/** Feature codes of a division's seat, the best first. */
const seatFeatureCodes = {
  admin1Code: ['PPLA', 'PPLC'],
  admin2Code: ['PPLA2', 'PPLA', 'PPLC'],
};
const minCityPopulation = 10_000;

/** False for a division, a postal locality and a destination. */
export function isGeoNamesTown(place: DraftPlace): boolean {
  return place.id.startsWith('town-');
}

function getTownKind({ featureCode, population }: GeoNamesTown): ImportedPlace['kind'] {
  if (featureCode === 'PPLX') return 'locality';
  if (population >= minCityPopulation || /^PPL[AC]$/.test(featureCode)) return 'city';
  return featureCode.startsWith('PPLA') ? 'municipality' : 'locality';
}

function findSeat(towns: [GeoNamesTown, ...GeoNamesTown[]], featureCodes: string[]): GeoNamesTown {
  const sortedTowns = towns.toSorted((a, b) => b.population - a.population);
  const seats = featureCodes.map((code) => sortedTowns.find((town) => town.featureCode === code));
  return seats.find(Boolean) ?? sortedTowns[0] ?? towns[0];
}

interface Division {
  name: string;
  seat: GeoNamesTown;
}

function listDivisions(
  towns: GeoNamesTown[],
  names: Map<string, string>,
  level: keyof typeof seatFeatureCodes,
): [string, Division][] {
  return [...groupBy(towns, (town) => town[level])].flatMap(([code, members]) => {
    const fullName = names.get(code);
    if (fullName === undefined) return [];
    const seat = findSeat(members, seatFeatureCodes[level]);
    const name = removeDivisionWords(fullName);
    // The prefix can absorb an article: "Provincia da Coruña" is "A Coruña".
    const hasLostArticle = name !== fullName && seat.name.replace(/^\S{1,2} /, '') === name;
    return [[code, { name: hasLostArticle ? seat.name : name, seat }]];
  });
}

function toTownPlace(town: GeoNamesTown, divisions: Map<string, Division>): DraftPlace {
  const region = divisions.get(town.admin1Code)?.name ?? '';
  const subregion = divisions.get(town.admin2Code)?.name ?? '';
  const province = (secondLevelProvinceCountries.has(town.countryCode) && subregion) || region;
  const regionCode = town.admin1Code.slice(`${town.countryCode}.`.length);
  const abbreviation = getRegionAbbreviation(regionCode, region);
  return {
    id: `town-${town.id}`,
    name: town.name,
    kind: getTownKind(town),
    region,
    subregion,
    countryCode: town.countryCode,
    lat: town.lat,
    lng: town.lng,
    timezone: town.timezone,
    population: town.population,
    courseProvince: town.featureCode === 'PPLX' ? null : province,
    regionCode,
    areaNames: `${subregion} ${region} ${abbreviation} ${getCountryNames(town.countryCode)}`,
    spellings: listSpellings(town.name),
    alternateNames: listAlternateNames(town),
  };
}

function toDivisionPlaces(code: string, name: string, seat: DraftPlace): DraftPlace[] {
  const isFirstLevel = code.split('.').length === 2;
  const isProvince = isFirstLevel || secondLevelProvinceCountries.has(seat.countryCode);
  const isNamedAfterSeat = foldName(name) === foldName(seat.name);
  // A lesser division with its seat's name and position would only repeat the town.
  if (isNamedAfterSeat && !isProvince) return [];
  if (!isFirstLevel && name === seat.region) return [];
  const isMunicipality = !isProvince && secondLevelMunicipalityCountries.has(seat.countryCode);
  return [
    {
      ...seat,
      id: `division-${code}`,
      name,
      kind: isMunicipality ? 'municipality' : 'province',
      region: isFirstLevel ? '' : seat.region,
      subregion: seat.name,
      // GeoNames has no population for a division. A share of the seat's ranks it after the seat.
      population: Math.floor(seat.population / (isProvince ? 2 : 20)),
      courseProvince: null,
      spellings: listSpellings(name),
      alternateNames: isNamedAfterSeat ? seat.alternateNames : [],
    },
  ];
}

/** A place for each town, and for each division at its seat. */
export function buildTownPlaces(
  towns: GeoNamesTown[],
  divisionNames: Map<string, string>,
): DraftPlace[] {
  const divisions = new Map([
    ...listDivisions(towns, divisionNames, 'admin1Code'),
    ...listDivisions(towns, divisionNames, 'admin2Code'),
  ]);
  return [
    ...towns.map((town) => toTownPlace(town, divisions)),
    ...[...divisions].flatMap(([code, { name, seat }]) =>
      toDivisionPlaces(code, name, toTownPlace(seat, divisions)),
    ),
  ];
}
