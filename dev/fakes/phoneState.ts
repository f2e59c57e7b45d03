import type {
  CalendarEvent,
  Coordinates,
  LocalePreferences,
  LocalNotification,
  PermissionStatus,
} from '@/services/types';

/** The settings and surroundings of a fake phone. Every value is JSON-serializable. */
export interface PhoneState extends LocalePreferences {
  locationPermission: PermissionStatus;
  /** The user's choice in the location prompt, which appears only while undetermined. */
  locationPromptResult: PermissionStatus;
  notificationPermission: PermissionStatus;
  notificationPromptResult: PermissionStatus;
  /** Null when location is off or no fix arrives. */
  position: Coordinates | null;
  isOnline: boolean;
  fontScale: number;
  timeZone: string;
  /** A fixed time, or null for the real clock. */
  nowMs: number | null;
  /** When false, links, sharing and the calendar reject. */
  canOpenOtherApps: boolean;
  /** Read once, when the services are created. */
  hasMap: boolean;
}

export type OpenedLink =
  | { target: 'browser' | 'systemApp'; url: string }
  | { target: 'directions'; destination: Coordinates & { name: string } }
  | { target: 'systemSettings' };

/** What the app has asked the phone to do. */
export interface PhoneRecords {
  openedLinks: OpenedLink[];
  sharedTexts: string[];
  calendarEvents: CalendarEvent[];
  notifications: LocalNotification[];
  permissionRequests: ('location' | 'notifications')[];
  areBackgroundChecksEnabled: boolean;
  hapticCount: number;
}

/** Thursday 14 January 2027, 07:00 in Madrid. */
export const defaultNowMs = Date.parse('2027-01-14T07:00:00+01:00');

/** A fresh install in Marbella, whose user accepts each prompt. */
export const defaultPhoneState: PhoneState = {
  locationPermission: 'undetermined',
  locationPromptResult: 'granted',
  notificationPermission: 'undetermined',
  notificationPromptResult: 'granted',
  position: { lat: 36.5101, lng: -4.8825 },
  isOnline: true,
  fontScale: 1,
  languageTags: ['en-GB'],
  usesMiles: false,
  uses24HourClock: true,
  timeZone: 'Europe/Madrid',
  nowMs: defaultNowMs,
  canOpenOtherApps: true,
  hasMap: true,
};
