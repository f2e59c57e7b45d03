import { groupBy } from '../../collections.ts';
import { getCountryName } from '../../countries.ts';
import { destinations, type Destination } from './destinationList.ts';
import { isGeoNamesTown, type DraftPlace } from './towns.ts';

/** Ranks a destination like a large city, above the villages and districts that share its name. */
const rankingPopulation = 500_000;

function findTown(sameNameTowns: DraftPlace[], areaCode: string): DraftPlace | undefined {
  return sameNameTowns
    .filter((town) =>
      [town.countryCode, `${town.countryCode}.${town.regionCode}`].includes(areaCode),
    )
    .toSorted((a, b) => b.population - a.population)[0];
}

function toDestinationPlace([name, , , ...otherNames]: Destination, town: DraftPlace): DraftPlace {
  return {
    ...town,
    id: town.id.replace('town-', 'destination-'),
    name,
    kind: 'region',
    region: name === getCountryName(town.countryCode) ? '' : town.region,
    population: rankingPopulation,
    courseProvince: null,
    spellings: otherNames,
    alternateNames: [],
  };
}

/** A place for each destination whose town is in `places`, at that town's position. */
export function buildDestinationPlaces(places: DraftPlace[]): DraftPlace[] {
  const towns = places.filter(isGeoNamesTown);
  const townsByName = groupBy(towns, (town) => town.name);
  return destinations.flatMap((destination) => {
    const [, townName, areaCode] = destination;
    const town = findTown(townsByName.get(townName) ?? [], areaCode);
    return town ? toDestinationPlace(destination, town) : [];
  });
}
