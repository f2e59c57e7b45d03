import { z } from 'zod';
import type { Route } from '@/api/generated';
import { datedFiltersSchema } from '@/lib/filters';
import { originSchema } from '@/lib/origin';
import { courseSchema } from './courseSchema';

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
