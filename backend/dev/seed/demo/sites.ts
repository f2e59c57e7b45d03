import type { Town } from '../../../src/db/towns.ts';
import { createSpatialIndex, type Position } from '../../../src/geometry.ts';
import { createRandom, type Random } from '../../random.ts';

export interface Site extends Position {
  town: Town;
}

/** Small towns that a golfer is likely to try. They get as many courses as a large city. */
// prettier-ignore
const golfTowns = new Set([
  'AU Mornington', 'ES Estepona', 'ES Marbella', 'GB North Berwick', 'GB Saint Andrews',
  'GB Southport', 'IE Killarney', 'MX Cabo San Lucas', 'NZ Queenstown', 'PT Cascais',
  'PT Vilamoura', 'TH Hua Hin', 'TR Belek', 'US Augusta', 'US Cupertino', 'US Hilton Head Island',
  'US Monterey', 'US Mountain View', 'US Myrtle Beach', 'US Palm Springs', 'US Pinehurst',
  'US Scottsdale',
]);

// Their sum is the app's default search radius, 25 km.
const neighborRadiusKm = 22;
const maxOffsetKm = 3;
/** A city has few towns close to its center, so the innermost sites are offsets from the center. */
const innerOffsetsKm = [3, 6, 9];
const kmPerDegree = 111.2;

function getExpectedCourseCount({ countryCode, name, population }: Town): number {
  if (golfTowns.has(`${countryCode} ${name}`) || population >= 500_000) return 10;
  if (population >= 250_000) return 8;
  if (population >= 100_000) return 2;
  return population >= 8000 ? 1 : 0;
}

/** Biases the bearing towards the neighbouring towns, which keeps a coastal town's courses out of the sea. */
function choosePosition(town: Town, neighbors: Town[], offsetKm: number, random: Random): Position {
  const northward = neighbors.reduce((sum, { lat }) => sum + lat - town.lat, 0);
  const eastward = neighbors.reduce((sum, { lng }) => sum + lng - town.lng, 0);
  const spread = neighbors.length > 1 ? Math.PI / 4 : Math.PI;
  const bearing = Math.atan2(eastward, northward) + random.getNumber(-spread, spread);
  const offsetDegrees = (offsetKm * random.getNumber(0.6, 1)) / kmPerDegree;
  const lat = town.lat + offsetDegrees * Math.cos(bearing);
  const lng = town.lng + (offsetDegrees * Math.sin(bearing)) / Math.cos((lat * Math.PI) / 180);
  return {
    lat: Number(lat.toFixed(5)),
    lng: Number(Math.min(180, Math.max(-180, lng)).toFixed(5)),
  };
}

/** Adds sites around each town, the most important first, until it has its expected number. */
export function chooseSites(towns: Town[]): Site[] {
  const findNearbyTowns = createSpatialIndex(towns, (town) => town);
  const findNeighbors = (town: Town): Town[] =>
    findNearbyTowns(town, { radiusKm: neighborRadiusKm });
  const random = createRandom('sites');
  const nearbySiteCounts = new Map<Town, number>();
  const sites: Site[] = [];

  const centers = towns
    .map((town) => ({ town, expectedCount: getExpectedCourseCount(town) }))
    .toSorted((a, b) => b.expectedCount - a.expectedCount || b.town.population - a.town.population);

  for (const { town: center, expectedCount } of centers) {
    const missingCount = expectedCount - (nearbySiteCounts.get(center) ?? 0);
    if (missingCount <= 0) continue;
    const nearbyTowns = findNeighbors(center);
    for (let index = 0; index < missingCount; index++) {
      const innerOffsetKm =
        missingCount > innerOffsetsKm.length ? innerOffsetsKm[index] : undefined;
      // The towns are ordered by distance, so the sites spread from the center outwards.
      const townIndex = innerOffsetKm ? 0 : Math.floor((index / missingCount) * nearbyTowns.length);
      const town = nearbyTowns[townIndex] ?? center;
      const neighbors = town === center ? nearbyTowns : findNeighbors(town);
      sites.push({
        town,
        ...choosePosition(town, neighbors, innerOffsetKm ?? maxOffsetKm, random),
      });
      for (const neighbor of neighbors) {
        nearbySiteCounts.set(neighbor, (nearbySiteCounts.get(neighbor) ?? 0) + 1);
      }
    }
  }
  return sites;
}
