import { createDeviceOrigin } from './origin';

test("the phone's position is rounded to 3 decimals", () => {
  const origin = createDeviceOrigin({ lat: 36.51049, lng: -4.88261 }, 'Europe/Madrid');

  expect(origin).toMatchObject({ lat: 36.51, lng: -4.883 });
});
