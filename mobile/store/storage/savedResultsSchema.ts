import { z } from 'zod';
import type { Course, Route } from '@/api/generated';
import { courseTypes, datedFiltersSchema } from '@/lib/filters';
import { originSchema } from '@/lib/origin';

const courseSchema: z.ZodType<Course> = z.object({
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

const routeSchema: z.ZodType<Route> = z.object({ meters: z.number(), durationSeconds: z.number() });

/** A saved tee time cannot be booked, so its booking link is not stored. */
const savedTeeTimeSchema = z.object({
  id: z.string(),
  startsAt: z.string(),
  holes: z.number(),
  sideName: z.string().nullable(),
  pricePerPlayer: z.number().nullable(),
  currency: z.string(),
  spotsOpen: z.number(),
  allowedPlayerCounts: z.array(z.number()),
});

export const savedResultsSchema = z.object({
  search: z.object({
    origin: originSchema,
    filters: datedFiltersSchema,
    courses: z.array(courseSchema),
    routes: z.record(z.string(), routeSchema),
    loadedAtMs: z.number(),
  }),
  sheets: z.array(
    z.object({
      courseId: z.string(),
      fetchedAtMs: z.number(),
      teeTimes: z.array(savedTeeTimeSchema),
    }),
  ),
});

export type SavedResults = z.infer<typeof savedResultsSchema>;
