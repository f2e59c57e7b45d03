import * as Location from 'expo-location';
import type { Coordinates, Services } from '../types';

const positionTimeoutMs = 8_000;
const maxPositionAgeMs = 5 * 60_000;

async function readPosition(): Promise<Coordinates | null> {
  if (!(await Location.hasServicesEnabledAsync())) return null;
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: maxPositionAgeMs })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Android would otherwise show its accuracy dialog again each time the app resumes.
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** expo-location has no timeout option, and rejects when permission or a fix is unavailable. */
function getPosition(): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), positionTimeoutMs);
    void readPosition()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const location: Services['location'] = {
  getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
  getPosition,
};
