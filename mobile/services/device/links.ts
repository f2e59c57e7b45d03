import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import type { Coordinates, Services } from '../types';

function createDirectionsUrl({ lat, lng, name }: Coordinates & { name: string }): string {
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}`;
  // Parentheses delimit the label, and encodeURIComponent leaves them as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:${lat},${lng}?q=${lat},${lng}(${label})`;
}

export const links: Services['links'] = {
  openInBrowser: async (httpUrl) => {
    await WebBrowser.openBrowserAsync(httpUrl);
  },
  openInSystemApp: async (telOrMailtoUrl) => {
    await Linking.openURL(telOrMailtoUrl);
  },
  openDirections: async (destination) => {
    await Linking.openURL(createDirectionsUrl(destination));
  },
  openSystemSettings: () => Linking.openSettings(),
};
