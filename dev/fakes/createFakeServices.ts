import { useSyncExternalStore } from 'react';
import type { PermissionStatus, Services, Unsubscribe } from '@/services/types';
import { FakeMapView } from './FakeMapView';
import { defaultPhoneState, type PhoneRecords, type PhoneState } from './phoneState';

/** The controls of the phone behind a set of fake services. */
export interface FakePhone {
  records: PhoneRecords;
  getState: () => PhoneState;
  update: (changes: Partial<PhoneState>) => void;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Returns the app to the foreground. */
  resume: () => void;
  /** A tap while the app is not running is delivered to its first subscriber. */
  tapNotification: (path: string) => void;
}

export interface FakeServicesOptions {
  apiUrl: string;
  storage: Services['storage'];
  createId: () => string;
  state?: Partial<PhoneState>;
  /** Runs for each link, shared text and calendar event. */
  onHandOff?: (entry: unknown) => void;
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createFakeServices(options: FakeServicesOptions): {
  services: Services;
  phone: FakePhone;
} {
  let state = { ...defaultPhoneState, ...options.state };
  const stateListeners = new Set<() => void>();
  const resumeListeners = new Set<() => void>();
  const tapListeners = new Set<(path: string) => void>();
  const undeliveredTapPaths: string[] = [];
  const records: PhoneRecords = {
    openedLinks: [],
    sharedTexts: [],
    calendarEvents: [],
    notifications: [],
    permissionRequests: [],
    areBackgroundChecksEnabled: false,
    hapticCount: 0,
  };

  const phone: FakePhone = {
    records,
    getState: () => state,
    update: (changes) => {
      state = { ...state, ...changes };
      stateListeners.forEach((listener) => listener());
    },
    subscribe: (listener) => addListener(stateListeners, listener),
    resume: () => resumeListeners.forEach((listener) => listener()),
    tapNotification: (path) => {
      if (tapListeners.size === 0) undeliveredTapPaths.push(path);
      tapListeners.forEach((listener) => listener(path));
    },
  };

  async function recordHandOff<Entry>(entries: Entry[], entry: Entry): Promise<void> {
    if (!state.canOpenOtherApps) throw new Error('canOpenOtherApps is false.');
    entries.push(entry);
    options.onHandOff?.(entry);
  }

  const services: Services = {
    apiUrl: options.apiUrl,
    createId: options.createId,
    storage: options.storage,
    clock: { getNowMs: () => state.nowMs ?? Date.now(), getTimeZone: () => state.timeZone },
    location: {
      getPermission: async () => state.locationPermission,
      requestPermission: async (): Promise<PermissionStatus> => {
        records.permissionRequests.push('location');
        if (state.locationPermission === 'undetermined') {
          phone.update({ locationPermission: state.locationPromptResult });
        }
        return state.locationPermission;
      },
      getPosition: async () => (state.locationPermission === 'granted' ? state.position : null),
    },
    network: {
      getIsOnline: async () => state.isOnline,
      subscribe: (listener) => {
        let wasOnline = state.isOnline;
        return phone.subscribe(() => {
          if (state.isOnline === wasOnline) return;
          wasOnline = state.isOnline;
          listener(state.isOnline);
        });
      },
    },
    lifecycle: { subscribeToResume: (listener) => addListener(resumeListeners, listener) },
    links: {
      openInBrowser: (url) => recordHandOff(records.openedLinks, { target: 'browser', url }),
      openInSystemApp: (url) => recordHandOff(records.openedLinks, { target: 'systemApp', url }),
      openDirections: (destination) =>
        recordHandOff(records.openedLinks, { target: 'directions', destination }),
      openSystemSettings: () => recordHandOff(records.openedLinks, { target: 'systemSettings' }),
    },
    shareText: (text) => recordHandOff(records.sharedTexts, text),
    addCalendarEvent: (event) => recordHandOff(records.calendarEvents, event),
    notifications: {
      requestPermission: async (): Promise<PermissionStatus> => {
        records.permissionRequests.push('notifications');
        if (state.notificationPermission === 'undetermined') {
          phone.update({ notificationPermission: state.notificationPromptResult });
        }
        return state.notificationPermission;
      },
      post: async (notification) => {
        if (state.notificationPermission === 'granted') records.notifications.push(notification);
      },
      subscribeToTaps: (listener) => {
        undeliveredTapPaths.splice(0).forEach((path) => listener(path));
        return addListener(tapListeners, listener);
      },
    },
    setBackgroundChecksEnabled: async (isEnabled) => {
      records.areBackgroundChecksEnabled = isEnabled;
    },
    playSelectionHaptic: () => {
      records.hapticCount += 1;
    },
    getLocalePreferences: () => {
      const { languageTags, usesMiles, uses24HourClock } = state;
      return { languageTags, usesMiles, uses24HourClock };
    },
    useFontScale: () => useSyncExternalStore(phone.subscribe, () => state.fontScale),
    MapView: state.hasMap ? FakeMapView : null,
  };

  return { services, phone };
}
