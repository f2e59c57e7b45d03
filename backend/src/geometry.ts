import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

export interface Position {
  lat: number;
  lng: number;
}

export interface NearbySearch<Item> {
  radiusKm?: number;
  limit?: number;
  filter?: (item: Item) => boolean;
}

/** Returns items near `position`, nearest first. */
export type FindNearby<Item> = (position: Position, search: NearbySearch<Item>) => Item[];

export function getDistanceKm(a: Position, b: Position): number {
  return distance(a.lng, a.lat, b.lng, b.lat);
}

export function createSpatialIndex<Item>(
  items: Item[],
  getPosition: (item: Item) => Position,
): FindNearby<Item> {
  if (items.length === 0) return () => [];
  const tree = new KDBush(items.length);
  for (const { lat, lng } of items.map(getPosition)) tree.add(lng, lat);
  tree.finish();
  const getItem = (index: number): Item => items[index] as Item;
  return ({ lat, lng }, { radiusKm, limit, filter }) =>
    around(tree, lng, lat, limit, radiusKm, filter && ((index) => filter(getItem(index)))).map(
      getItem,
    );
}
