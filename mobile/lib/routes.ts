import { z } from 'zod';
import { playerCountSchema } from './filters';
import type { Slot } from './slots';

// A link from outside the app can carry anything, so each screen validates its parameters.

export const courseParamsSchema = z.object({
  id: z.string().catch(''),
  date: z.iso.date().nullable().catch(null),
});

export const teeTimeParamsSchema = z.object({
  courseId: z.string(),
  startsAt: z.iso.datetime({ offset: true }),
  holes: z.coerce.number().int(),
  sideName: z.string().nullable().default(null),
  players: z.coerce.number().pipe(playerCountSchema),
});

export function buildCoursePath(courseId: string, date?: string): `/course/${string}` {
  return `/course/${encodeURIComponent(courseId)}${date ? `?date=${date}` : ''}`;
}

export function buildCourseLink(courseId: string): string {
  return `teeward:/${buildCoursePath(courseId)}`;
}

export function buildTeeTimePath(slot: Slot, players: number): `/tee-time?${string}` {
  const query = new URLSearchParams({
    courseId: slot.courseId,
    startsAt: slot.startsAt,
    holes: String(slot.holes),
    players: String(players),
    ...(slot.sideName ? { sideName: slot.sideName } : {}),
  });
  return `/tee-time?${query.toString()}`;
}
