import { z } from 'zod';
import type { Course } from '@/api/generated';
import { courseTypes } from '@/lib/filters';

export const courseSchema: z.ZodType<Course> = z.object({
  id: z.string(),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  address: z.string(),
  municipality: z.string(),
  province: z.string(),
  countryCode: z.string(),
  phone: z.string().nullable(),
  website: z.string().nullable(),
  email: z.string().nullable(),
  holes: z.literal([9, 18, 27, 36]).nullable(),
  par: z.number().nullable(),
  type: z.enum(courseTypes).nullable(),
  access: z.enum(['public', 'private', 'unknown']),
  facilities: z.array(z.string()),
  availabilityMode: z.enum(['live', 'contactOnly']),
  bookingMethods: z.array(
    z.object({
      kind: z.enum(['online', 'phone', 'email', 'walkIn']),
      value: z.string(),
      note: z.string().optional(),
    }),
  ),
  bookingWindowDays: z.number().nullable(),
  timezone: z.string(),
});
