import { z } from 'zod';

export const placeSchema = z
  .object({
    id: z.string().describe('For kind "course", the course id.'),
    name: z.string(),
    kind: z.enum(['city', 'municipality', 'province', 'region', 'locality', 'course']),
    region: z.string().describe('Distinguishes places of the same name. Empty when unknown.'),
    country: z.string(),
    countryCode: z.string(),
    lat: z.number(),
    lng: z.number(),
    timezone: z.string().describe('IANA time zone.'),
  })
  .meta({ id: 'Place' });

export type Place = z.infer<typeof placeSchema>;
