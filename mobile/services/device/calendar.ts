// The package's main API needs calendar access to open the dialog, and is a stub in Expo Go.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEvent } from '../types';

/** From iOS 17 the dialog runs outside the app, as it does on Android. */
function isPermissionRequired(): boolean {
  return Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
}

export async function addCalendarEvent(event: CalendarEvent): Promise<void> {
  if (isPermissionRequired()) {
    const { granted } = await Calendar.requestCalendarPermissionsAsync();
    if (!granted) throw new Error('The calendar permission was denied.');
  }
  const { startsAt, endsAt, ...details } = event;
  await Calendar.createEventInCalendarAsync({ ...details, startDate: startsAt, endDate: endsAt });
}
