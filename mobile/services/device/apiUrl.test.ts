import Constants from 'expo-constants';
import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = '';
  process.env.EXPO_PUBLIC_API_PORT = '';
  Constants.expoConfig = { hostUri: '192.168.1.20:8081' };
});

test('prefers the configured address', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.teeward.example';

  expect(getApiUrl()).toBe('https://api.teeward.example');
});

test('defaults to port 4000 of the computer that runs Expo', () => {
  expect(getApiUrl()).toBe('http://192.168.1.20:4000');
});

test('follows the port of the development backend', () => {
  process.env.EXPO_PUBLIC_API_PORT = '4100';

  expect(getApiUrl()).toBe('http://192.168.1.20:4100');
});

test('names the missing variable in a release', () => {
  Constants.expoConfig = {};

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
