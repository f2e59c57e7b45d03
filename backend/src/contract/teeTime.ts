import { z } from 'zod';

export const teeTimeSchema = z
  .object({
    id: z.string().describe('Unchanged by a refetch while the same offer is on sale.'),
    courseId: z.string(),
    startsAt: z.string().describe('Course-local ISO time with offset: 2027-01-16T08:10:00+01:00.'),
    holes: z.int(),
    sideName: z.string().nullable().describe('The starting tee or loop, if the provider names it.'),
    pricePerPlayer: z.number().nullable().describe('In major units. Null when unknown.'),
    currency: z.string().describe('ISO 4217 code.'),
    spotsOpen: z.int().min(0).max(4),
    allowedPlayerCounts: z.array(z.int().min(1).max(4)).describe('Party sizes sold at this price.'),
    bookingUrl: z.string().nullable(),
    bookingPlayersParam: z
      .string()
      .nullable()
      .describe('The query parameter of bookingUrl that takes the player count.'),
    fetchedAt: z.string().describe('ISO time in UTC.'),
  })
  .meta({ id: 'TeeTime' });

export const courseAvailabilitySchema = z
  .object({ courseId: z.string(), fetchedAt: z.string(), teeTimes: z.array(teeTimeSchema) })
  .meta({ id: 'CourseAvailability' });

export type TeeTime = z.infer<typeof teeTimeSchema>;
