import { z } from 'zod';

const numberSchema = z.union(
  [z.number(), z.string().regex(z.regexes.number).transform(Number)],
  'expected a number',
);

/** A non-negative integer, which providers send as a number or as a string. */
export const countSchema = numberSchema.pipe(z.int().min(0));

export const holesSchema = countSchema.pipe(z.int().min(1).max(36));

/** Null when unknown: absent, blank, or 0 or less. */
export const priceSchema = z
  .union([numberSchema, z.literal(['', false])], 'expected a number')
  .nullish()
  .transform((price) => (typeof price === 'number' && price > 0 ? price : null));

/** Null when absent or blank. PostgreSQL's jsonb rejects NUL and unpaired surrogates. */
export const labelSchema = z
  .string()
  .nullish()
  .transform((text) => text?.replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ').trim() || null);
