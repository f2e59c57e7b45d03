import { z } from 'zod';
import type { PhoneState } from '../fakes/phoneState';

const promptResultSchema = z.enum(['granted', 'denied']);
const listSchema = z.string().transform((text): unknown[] => text.split(','));

const parametersSchema = z
  .object({
    position: listSchema
      .pipe(z.tuple([z.coerce.number(), z.coerce.number()]))
      .transform(([lat, lng]) => ({ lat, lng })),
    locationPromptResult: promptResultSchema,
    notificationPromptResult: promptResultSchema,
    isOnline: z.stringbool(),
    fontScale: z.coerce.number().positive(),
    languageTags: listSchema.pipe(z.array(z.string())),
    usesMiles: z.stringbool(),
    uses24HourClock: z.stringbool(),
    timeZone: z.string(),
    nowMs: z.coerce.number(),
    hasMap: z.stringbool(),
  })
  .partial();

/** Reads a query such as `?position=41.88,-87.63&fontScale=2&languageTags=es-ES`. */
export function parsePhoneState(query: string): Partial<PhoneState> {
  return parametersSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}
