import { getBoundingRegion } from './region';

test('is centered on the points and larger than their bounding box', () => {
  const region = getBoundingRegion([
    { lat: 36, lng: -5 },
    { lat: 37, lng: -3 },
  ]);

  expect(region).toMatchObject({ latitude: 36.5, longitude: -4 });
  expect(region.latitudeDelta).toBeGreaterThan(1);
  expect(region.longitudeDelta).toBeGreaterThan(2);
});

test('shows the surroundings of a single point', () => {
  expect(getBoundingRegion([{ lat: 36, lng: -5 }]).latitudeDelta).toBe(0.02);
});

test('spans the shorter arc across the antimeridian', () => {
  const region = getBoundingRegion([
    { lat: -17, lng: 179.9 },
    { lat: -17, lng: -179.7 },
  ]);

  expect(region.longitude).toBeCloseTo(-179.9);
  expect(region.longitudeDelta).toBeLessThan(1);
});

test('is undefined without points', () => {
  expect(getBoundingRegion([])).toBeUndefined();
});
