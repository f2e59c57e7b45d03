import { getDistanceKm, type Position } from '../../../geometry.ts';

export interface Extent extends Position {
  /** The area of the bounding box. Undefined for a point. */
  areaHectares?: number;
}

const hectaresPerSquareKm = 100;

function wrapLongitude(lng: number): number {
  return Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng;
}

function getRange(values: number[]): [min: number, max: number] {
  return [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))];
}

/** The centre and area of the bounding box. Undefined without valid WGS 84 positions. */
export function getExtent(positions: Position[]): Extent | undefined {
  const [first] = positions;
  const isValid = positions.every(({ lat, lng }) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180);
  if (!first || !isValid) return undefined;

  const [south, north] = getRange(positions.map(({ lat }) => lat));
  // Offsets from one position keep a course that spans the 180th meridian in one piece.
  const [west, east] = getRange(positions.map(({ lng }) => wrapLongitude(lng - first.lng)));
  const lat = (south + north) / 2;
  const widthKm = getDistanceKm({ lat, lng: west }, { lat, lng: east });
  const heightKm = getDistanceKm({ lat: south, lng: 0 }, { lat: north, lng: 0 });
  return {
    lat,
    lng: wrapLongitude(first.lng + (west + east) / 2),
    areaHectares: widthKm * heightKm * hectaresPerSquareKm || undefined,
  };
}
