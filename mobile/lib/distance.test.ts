import * as fc from 'fast-check';
import { getDistance as getReferenceMeters } from 'geolib';
import { getDistance, getGreatCircleMeters } from './distance';

const pointArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('the great-circle distance of any two points agrees with geolib', () => {
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (from, to) => {
      const expectedMeters = getReferenceMeters(from, to);

      const errorMeters = Math.abs(getGreatCircleMeters(from, to) - expectedMeters);

      // geolib uses the equatorial radius, which is 0.11% larger than the mean radius.
      expect(errorMeters).toBeLessThanOrEqual(1 + expectedMeters * 0.002);
    }),
  );
});

test('without a route, the distance is 1.3 times the great circle and approximate', () => {
  const distance = getDistance({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });

  expect(distance).toEqual({
    meters: expect.closeTo(111_195 * 1.3, -1),
    approximate: true,
    durationSeconds: null,
  });
});

test("with a route, the distance is the route's", () => {
  const route = { meters: 5000, durationSeconds: 400 };

  const distance = getDistance({ lat: 0, lng: 0 }, { lat: 1, lng: 1 }, route);

  expect(distance).toEqual({ ...route, approximate: false });
});
