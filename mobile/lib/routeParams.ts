import { z } from 'zod';
import { playerCountSchema } from './filters';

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
