import Constants from 'expo-constants';

const defaultApiPort = '4000';

/** `EXPO_PUBLIC_API_URL`, or else the computer that serves the development bundle. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl;

  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('EXPO_PUBLIC_API_URL must be set when a release is built.');
  const { hostname } = new URL(`http://${hostUri}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT || defaultApiPort}`;
}
