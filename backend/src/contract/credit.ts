import { z } from 'zod';

export const creditSchema = z
  .object({
    text: z.string().describe('Attribution, such as "© OpenStreetMap contributors".'),
    license: z.string().nullable(),
    url: z.string().nullable(),
  })
  .meta({ id: 'Credit' });

export type Credit = z.infer<typeof creditSchema>;
