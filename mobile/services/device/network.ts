import * as Network from 'expo-network';
import type { Services } from '../types';

/**
 * An unknown state counts as online. `isInternetReachable` is ignored, because Android reports
 * false on a working network until it has validated it.
 */
function isOnline(state: Network.NetworkState): boolean {
  return state.isConnected !== false;
}

export const network: Services['network'] = {
  getIsOnline: () => Network.getNetworkStateAsync().then(isOnline, () => true),
  subscribe: (listener) => {
    const subscription = Network.addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
