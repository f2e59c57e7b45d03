import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js/max';
import { z } from 'zod';
import type { BookingMethod } from '../../contract/course.ts';
import { cleanText } from '../../text.ts';
import type { SourceRow } from './types.ts';

export interface Contacts {
  website: string | null;
  /** Every method except the website. */
  bookingMethods: BookingMethod[];
  /** The stated values that are not usable. */
  rejectedMethods: BookingMethod[];
}

const emailSchema = z.email({ pattern: /^[\w.%+&'-]+@[a-z\d-]+(\.[a-z\d-]+)+$/i });

/** An absolute http(s) URL, or undefined. A missing scheme is added. */
export function normalizeWebsite(text: string): string | undefined {
  const address = text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^https?:\/\/\s*(?=https?:)|(?<=^https?:\/\/)\s+|[;\s]\s*(https?:|www\.).*/gi, '');
  const hasScheme = /^[a-z][a-z\d+-]*:/i.test(address);
  const url = URL.parse(hasScheme ? address : `https://${address}`);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) return undefined;
  return /^([\w-]+\.)+[a-z][a-z\d-]+$/.test(url.hostname) ? url.href : undefined;
}

function normalizePhones(text: string, countryCode: string): BookingMethod[] {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  return findPhoneNumbersInText(text, { defaultCountry }).map(({ number }) => ({
    kind: 'phone',
    value: number.format('INTERNATIONAL', {
      formatExtension: (mainNumber, extension) => `${mainNumber} ext. ${extension}`,
    }),
  }));
}

function normalizeMethod({ kind, value }: BookingMethod, countryCode: string): BookingMethod[] {
  switch (kind) {
    case 'phone':
      return normalizePhones(value, countryCode);
    case 'online': {
      const url = normalizeWebsite(value);
      return url ? [{ kind, value: url }] : [];
    }
    case 'email': {
      const { data: email } = emailSchema.safeParse(value.replace(/^mailto:/i, '').toLowerCase());
      return email ? [{ kind, value: email }] : [];
    }
    case 'walkIn':
      return [{ kind, value: cleanText(value) }];
  }
}

function splitValues(kind: BookingMethod['kind'], text = ''): BookingMethod[] {
  const values = text.split(/[;,\n|](?!\s*(?:ext|x\s*\d))/i).map(cleanText);
  return values.filter(Boolean).map((value) => ({ kind, value }));
}

/** Keeps the first method of each kind and value. */
export function removeRepeatedMethods(methods: BookingMethod[]): BookingMethod[] {
  return methods.filter(
    ({ kind, value }, index) =>
      methods.findIndex((other) => other.kind === kind && other.value === value) === index,
  );
}

export function normalizeContacts(row: SourceRow, countryCode: string): Contacts {
  const website = (row.website && normalizeWebsite(row.website)) || null;
  const rejectedMethods: BookingMethod[] = [];
  if (row.website && !website) rejectedMethods.push({ kind: 'online', value: row.website });

  const statedMethods = [
    ...splitValues('phone', row.phone),
    ...splitValues('email', row.email),
    ...(row.bookingMethods ?? []),
  ];
  const bookingMethods = statedMethods.flatMap((statedMethod) => {
    const methods = normalizeMethod(statedMethod, countryCode);
    if (methods.length === 0) rejectedMethods.push(statedMethod);
    const note = cleanText(statedMethod.note ?? '');
    return note ? methods.map((method) => ({ ...method, note })) : methods;
  });
  return { website, bookingMethods: removeRepeatedMethods(bookingMethods), rejectedMethods };
}
