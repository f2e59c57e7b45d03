import { z } from 'zod';
import { datedFiltersSchema, playerCountSchema, radiusKmSchema } from '@/lib/filters';
import { namedPlaceSchema, originSchema } from '@/lib/origin';
import { courseSchema } from './courseSchema';

export const settingsSchema = z.object({
  /** Null follows the phone's region. */
  units: z.enum(['km', 'mi']).nullable(),
  defaultPlayers: playerCountSchema,
  defaultRadiusKm: radiusKmSchema,
  theme: z.enum(['system', 'dark', 'light']),
});

const storedPlaceSchema = namedPlaceSchema.extend({
  id: z.string(),
  /** The place's own name. A saved place's `label` can differ from it. */
  name: z.string(),
  /** Region and country. */
  area: z.string(),
});

export const savedPlaceSchema = storedPlaceSchema.extend({ createdAt: z.iso.datetime() });

export const recentPlaceSchema = storedPlaceSchema.extend({ usedAt: z.iso.datetime() });

export const favoriteCourseSchema = z.object({
  courseId: z.string(),
  name: z.string(),
  addedAt: z.iso.datetime(),
  /** The course as last received, for use without a connection. An invalid copy is dropped. */
  course: courseSchema.optional().catch(undefined),
});

export const alertSchema = z.object({
  id: z.string(),
  target: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('course'),
      courseId: z.string(),
      name: z.string(),
      timezone: z.string(),
    }),
    originSchema.extend({ kind: z.literal('search') }),
  ]),
  filters: datedFiltersSchema,
  /** Slots that matched when the alert was created, or that a notification has announced. */
  seenSlotKeys: z.array(z.string()),
  createdAt: z.iso.datetime(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type PlaceDetails = Omit<z.infer<typeof storedPlaceSchema>, 'id'>;
export type SavedPlace = z.infer<typeof savedPlaceSchema>;
export type RecentPlace = z.infer<typeof recentPlaceSchema>;
export type FavoriteCourse = z.infer<typeof favoriteCourseSchema>;
export type Alert = z.infer<typeof alertSchema>;
