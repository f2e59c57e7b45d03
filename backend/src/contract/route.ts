import { z } from 'zod';

export const routeSchema = z
  .object({ meters: z.number(), durationSeconds: z.number() })
  .meta({ id: 'Route' });

export type Route = z.infer<typeof routeSchema>;
