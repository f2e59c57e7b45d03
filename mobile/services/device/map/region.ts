import type { Region } from 'react-native-maps';
import type { Coordinates } from '../../types';

/** About 2 km, so that a single pin keeps its surroundings. */
const minimumSpanDegrees = 0.02;
/** Leaves room for the labels of the outermost pins. */
const paddingFactor = 1.35;

function wrapLongitude(degrees: number): number {
  return ((degrees + 540) % 360) - 180;
}

function getRange(values: number[]): { center: number; span: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const span = Math.max((maximum - minimum) * paddingFactor, minimumSpanDegrees);
  return { center: (minimum + maximum) / 2, span };
}

export function getBoundingRegion(points: Coordinates[]): Region | undefined {
  const [firstPoint] = points;
  if (!firstPoint) return undefined;
  const latitudes = getRange(points.map((point) => point.lat));
  // Offsets from one point stay continuous across the antimeridian.
  const longitudeOffsets = getRange(points.map(({ lng }) => wrapLongitude(lng - firstPoint.lng)));
  return {
    latitude: latitudes.center,
    longitude: wrapLongitude(firstPoint.lng + longitudeOffsets.center),
    latitudeDelta: latitudes.span,
    longitudeDelta: longitudeOffsets.span,
  };
}
