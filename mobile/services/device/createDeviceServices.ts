import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Share, useWindowDimensions } from 'react-native';
import type { Services } from '../types';
import { getApiUrl } from './apiUrl';
import { setBackgroundChecksEnabled } from './backgroundChecks';
import { addCalendarEvent } from './calendar';
import { playSelectionHaptic } from './haptics';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { getLocalePreferences, getTimeZone } from './locale';
import { location } from './location';
import { DeviceMapView } from './map/DeviceMapView';
import { isMapConfigured } from './map/mapConfig';
import { network } from './network';
import { notifications } from './notifications';

export function createDeviceServices(): Services {
  return {
    apiUrl: getApiUrl(),
    createId: randomUUID,
    clock: { getNowMs: Date.now, getTimeZone },
    storage: AsyncStorage,
    location,
    network,
    lifecycle,
    links,
    shareText: async (message) => {
      await Share.share({ message });
    },
    addCalendarEvent,
    notifications,
    setBackgroundChecksEnabled,
    playSelectionHaptic,
    getLocalePreferences,
    useFontScale: () => useWindowDimensions().fontScale,
    MapView: isMapConfigured() ? DeviceMapView : null,
  };
}
