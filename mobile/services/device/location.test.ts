import * as Location from 'expo-location';
import { location } from './location';

jest.mock('expo-location');

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 3, longitude: 4 } });
});
afterEach(() => jest.useRealTimers());

test('reads the permission without a prompt', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

  expect(await location.getPermission()).toBe('undetermined');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the result of the permission prompt', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await location.requestPermission()).toBe('denied');
});

test('uses a last known position of at most 5 minutes without waiting for a fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 1, longitude: 2 } });

  expect(await location.getPosition()).toEqual({ lat: 1, lng: 2 });
  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 300_000 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('gets a new fix when no recent position is known', async () => {
  expect(await location.getPosition()).toEqual({ lat: 3, lng: 4 });
});

test('returns null when location is off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await location.getPosition()).toBeNull();
});

test('returns null when the fix fails', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable.'));

  expect(await location.getPosition()).toBeNull();
});

test('returns null after 8 s without a fix', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const onResult = jest.fn();
  location.getPosition().then(onResult);

  await jest.advanceTimersByTimeAsync(7_999);
  expect(onResult).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onResult).toHaveBeenCalledWith(null);
});
