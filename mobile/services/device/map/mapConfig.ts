import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Classic styles, because Mapbox Standard has no raster tiles. */
const mapboxStyles = { dark: 'dark-v11', light: 'light-v11' };

/** Android's map view crashes without a Google Maps key. Expo Go carries its own. */
export function isMapConfigured(): boolean {
  if (!process.env.EXPO_PUBLIC_MAPBOX_TOKEN) return false;
  if (Platform.OS !== 'android' || isRunningInExpoGo()) return true;
  return Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

export function createTileUrlTemplate(colorScheme: 'dark' | 'light'): string {
  const styleUrl = `https://api.mapbox.com/styles/v1/mapbox/${mapboxStyles[colorScheme]}`;
  return `${styleUrl}/tiles/256/{z}/{x}/{y}@2x?access_token=${process.env.EXPO_PUBLIC_MAPBOX_TOKEN}`;
}
