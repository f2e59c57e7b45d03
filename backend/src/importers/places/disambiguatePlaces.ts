import { groupBy } from '../../collections.ts';
import { createSpatialIndex } from '../../geometry.ts';
import type { DraftPlace } from './towns.ts';

/** Groups of places that a list of suggestions would show identically. */
function groupByLabel(places: DraftPlace[]): DraftPlace[][] {
  const groups = groupBy(places, (place) =>
    [place.name, place.kind, place.region, place.countryCode].join('\t'),
  );
  return [...groups.values()];
}

function listAmbiguousPlaces(places: DraftPlace[]): DraftPlace[] {
  return groupByLabel(places).flatMap((group) => (group.length > 1 ? group : []));
}

function prependRegion(place: DraftPlace, name = ''): void {
  if (name === '' || place.region.split(', ').includes(name)) return;
  place.region = place.region ? `${name}, ${place.region}` : name;
}

/**
 * Narrows the region of places with the same label, first by the subregion and then by the nearest other town.
 * Places that still look the same are one place listed twice, and the most populous is kept.
 */
export function disambiguatePlaces(places: DraftPlace[]): DraftPlace[] {
  const ambiguousPlaces = listAmbiguousPlaces(places);
  for (const place of ambiguousPlaces) prependRegion(place, place.subregion);

  const towns = places.filter((place) => place.courseProvince !== null);
  const findNearbyTowns = createSpatialIndex(towns, (town) => town);
  for (const place of listAmbiguousPlaces(ambiguousPlaces)) {
    const [town] = findNearbyTowns(place, { limit: 1, filter: ({ name }) => name !== place.name });
    prependRegion(place, town?.name);
  }

  const duplicates = new Set(
    groupByLabel(ambiguousPlaces).flatMap((group) =>
      group.toSorted((a, b) => b.population - a.population).slice(1),
    ),
  );
  return places.filter((place) => !duplicates.has(place));
}
