import { z } from 'zod';

export const courseTypeSchema = z
  .enum(['eighteen', 'nine', 'par3', 'executive', 'pitchPutt'])
  .meta({ id: 'CourseType' });

export const holeCounts = [9, 18, 27, 36] as const;

export const bookingMethodSchema = z
  .object({
    kind: z.enum(['online', 'phone', 'email', 'walkIn']),
    value: z.string().describe('A URL, a phone number, an email address or a street address.'),
    note: z.string().optional(),
  })
  .meta({ id: 'BookingMethod' });

export const courseSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    lat: z.number(),
    lng: z.number(),
    address: z.string().describe('Empty when unknown.'),
    municipality: z.string().describe('Empty when unknown.'),
    province: z.string().describe('Empty when unknown.'),
    countryCode: z.string(),
    phone: z.string().nullable(),
    website: z.string().nullable(),
    email: z.string().nullable(),
    holes: z.literal(holeCounts).nullable(),
    par: z.int().nullable(),
    type: courseTypeSchema.nullable(),
    access: z.enum(['public', 'private', 'unknown']),
    facilities: z.array(z.string()),
    availabilityMode: z.enum(['live', 'contactOnly']),
    bookingMethods: z.array(bookingMethodSchema),
    bookingWindowDays: z
      .int()
      .nullable()
      .describe('Booking for a date opens this many days before it. Null when unknown.'),
    timezone: z.string().describe('IANA time zone.'),
  })
  .meta({ id: 'Course' });

export type CourseType = z.infer<typeof courseTypeSchema>;
export type BookingMethod = z.infer<typeof bookingMethodSchema>;
export type Course = z.infer<typeof courseSchema>;
