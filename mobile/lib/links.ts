import type { BookingMethod, Course, TeeTime } from '@/api/generated';

/** Returns null for anything but an http(s) URL, since link text comes from third parties. */
export function parseWebUrl(text: string): URL | null {
  if (!URL.canParse(text)) return null;
  const url = new URL(text);
  return ['http:', 'https:'].includes(url.protocol) ? url : null;
}

export function getDisplayHost(text: string): string {
  return parseWebUrl(text)?.hostname.replace(/^www\./, '') ?? text;
}

export function buildBookingUrl(teeTime: TeeTime, players: number): string | null {
  const url = parseWebUrl(teeTime.bookingUrl ?? '');
  if (url && teeTime.bookingPlayersParam) {
    url.searchParams.set(teeTime.bookingPlayersParam, String(players));
  }
  return url?.href ?? null;
}

export function buildPhoneUrl(phoneNumber: string): string {
  const [number = '', extension] = phoneNumber.split(/ext\.?|x/i);
  const keepDialable = (text: string): string => text.replace(/[^\d+]/g, '');
  // A dialer pauses at a comma, then sends the extension.
  return `tel:${keepDialable(number)}${extension ? `,${keepDialable(extension)}` : ''}`;
}

export function buildEmailUrl(address: string): string {
  return `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
}

/** The course's booking methods that the app can open, or a walk-in when there is none. */
export function listBookingMethods(course: Course): BookingMethod[] {
  const methods = course.bookingMethods.filter(
    (method) => method.kind !== 'online' || parseWebUrl(method.value),
  );
  return methods.length > 0 ? methods : [{ kind: 'walkIn', value: course.address }];
}
