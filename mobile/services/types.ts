import type { ComponentType, ReactElement } from 'react';

export interface Coordinates {
  lat: number;
  lng: number;
}

export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocalePreferences {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  usesMiles: boolean;
  uses24HourClock: boolean;
}

export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  timeZone: string;
  location: string;
  notes: string;
}

export interface LocalNotification {
  title: string;
  body: string;
  /** The in-app route that a tap opens. */
  path: string;
}

export interface MapPin extends Coordinates {
  id: string;
  accessibilityLabel: string;
  content: ReactElement;
  /** Changes whenever `content` looks different, because Android draws a pin as a cached bitmap. */
  contentKey: string;
  zIndex: number;
}

export interface MapViewProps {
  /** The map fits these pins, and fits again when the set of ids changes. */
  pins: MapPin[];
  colorScheme: 'dark' | 'light';
  isInteractive: boolean;
  /** Height in points at the bottom of the map that other content covers. */
  bottomInset: number;
  onPinPress?: (pinId: string) => void;
}

/** Everything that the app needs from the phone. An entry point supplies the implementation. */
export interface Services {
  apiUrl: string;
  createId: () => string;
  clock: {
    getNowMs: () => number;
    getTimeZone: () => string;
  };
  storage: {
    getItem: (key: string) => Promise<string | null>;
    setItem: (key: string, value: string) => Promise<void>;
  };
  location: {
    getPermission: () => Promise<PermissionStatus>;
    requestPermission: () => Promise<PermissionStatus>;
    /** A recent last known position, else a new fix. Null if location is off or no fix comes in 8 s. */
    getPosition: () => Promise<Coordinates | null>;
  };
  network: {
    getIsOnline: () => Promise<boolean>;
    subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
  };
  lifecycle: {
    /** The listener runs each time the app returns to the foreground. */
    subscribeToResume: (listener: () => void) => Unsubscribe;
  };
  /** Each function rejects when the phone cannot open the target. */
  links: {
    openInBrowser: (httpUrl: string) => Promise<void>;
    openInSystemApp: (telOrMailtoUrl: string) => Promise<void>;
    openDirections: (destination: Coordinates & { name: string }) => Promise<void>;
    openSystemSettings: () => Promise<void>;
  };
  shareText: (text: string) => Promise<void>;
  /** Opens the system's event dialog. Only iOS before version 17 asks for a permission first. */
  addCalendarEvent: (event: CalendarEvent) => Promise<void>;
  notifications: {
    /** `channelName` is the name that Android shows in its notification settings. */
    requestPermission: (channelName: string) => Promise<PermissionStatus>;
    post: (notification: LocalNotification) => Promise<void>;
    /** Also reports, once, the tap that launched the app. */
    subscribeToTaps: (listener: (path: string) => void) => Unsubscribe;
  };
  /** Registers or unregisters the background task that checks alerts. */
  setBackgroundChecksEnabled: (isEnabled: boolean) => Promise<void>;
  playSelectionHaptic: () => void;
  getLocalePreferences: () => LocalePreferences;
  useFontScale: () => number;
  /** Null when the build has no map token or key. */
  MapView: ComponentType<MapViewProps> | null;
}
