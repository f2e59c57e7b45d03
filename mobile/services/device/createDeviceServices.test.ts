import { renderHook } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Dimensions, Platform, Share } from 'react-native';
import { createDeviceServices } from './createDeviceServices';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-notifications', () => ({}));
jest.mock('./map/DeviceMapView', () => ({ DeviceMapView: () => null }));

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.teeward.example';
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  Constants.expoConfig = { extra: { hasGoogleMapsKey: true } };
  isRunningInExpoGo.mockReturnValue(false);
});

test('reads back a stored value', async () => {
  await createDeviceServices().storage.setItem('settings', '{}');

  expect(await createDeviceServices().storage.getItem('settings')).toBe('{}');
});

test("shares text through the system's sheet", async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createDeviceServices().shareText('08:10 at Club de Golf Sur');

  expect(Share.share).toHaveBeenCalledWith({ message: '08:10 at Club de Golf Sur' });
});

test("reads the system's font scale", () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 3.57 } });

  const { result } = renderHook(createDeviceServices().useFontScale);

  expect(result.current).toBe(3.57);
});

test('has a map when the token and key are set', () => {
  expect(createDeviceServices().MapView).not.toBeNull();
});

test('has no map without a Mapbox token', () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = '';

  expect(createDeviceServices().MapView).toBeNull();
});

test('without a Google Maps key, only iOS has a map', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;

  expect(createDeviceServices().MapView !== null).toBe(Platform.OS === 'ios');
});

test('needs no Google Maps key in Expo Go', () => {
  Constants.expoConfig.extra.hasGoogleMapsKey = false;
  isRunningInExpoGo.mockReturnValue(true);

  expect(createDeviceServices().MapView).not.toBeNull();
});
