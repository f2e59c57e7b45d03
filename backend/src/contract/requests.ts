import { z } from 'zod';
import { decimalPattern } from '../text.ts';
import { courseTypeSchema } from './course.ts';

export const maxCourseCount = 100;
export const searchRangeDays = 14;

function fromDecimalText<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>> {
  const parseDecimal = (value: unknown): unknown =>
    typeof value === 'string' && decimalPattern.test(value) ? Number(value) : value;
  return z.preprocess(parseDecimal, schema).nonoptional();
}

/** The item count is checked before the items, so an oversized list is refused at once. */
function fromListText<Item>(
  itemSchema: z.ZodType<Item>,
  separator: string,
): z.ZodType<Item[], string> {
  return z
    .string()
    .transform((text): unknown[] => text.split(separator))
    .refine((items) => items.length <= maxCourseCount, `expected at most ${maxCourseCount} items`)
    .pipe(z.array(itemSchema));
}

const booleanSchema = z.preprocess(
  (value) => (value === 'true' || value === 'false' ? value === 'true' : value),
  z.boolean(),
);

// PostgreSQL's text type cannot hold U+0000.
const textSchema = z.string().refine((text) => !text.includes('\0'), 'expected no NUL character');
const courseIdSchema = textSchema.min(1).max(200);
const latitudeSchema = fromDecimalText(z.number().min(-90).max(90));
const longitudeSchema = fromDecimalText(z.number().min(-180).max(180));

const positionSchema = z
  .string()
  .transform((text): unknown[] => text.split(','))
  .pipe(z.tuple([latitudeSchema, longitudeSchema], 'expected "lat,lng"'))
  .transform(([lat, lng]) => ({ lat, lng }));

const dateSchema = z.iso
  .date('expected a date as YYYY-MM-DD')
  .describe(`Course-local date, from today to ${searchRangeDays} days ahead.`);

const courseTypeFilterSchema = z.enum([...courseTypeSchema.options, 'unknown']);

export const coursePathSchema = z.object({ id: courseIdSchema });

export const coursesQuerySchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusKm: fromDecimalText(z.number().min(0.1).max(100))
    .default(25)
    .describe('Great-circle radius. The default is 25.'),
  types: z
    .string()
    .transform((text) => text || undefined)
    .pipe(fromListText(courseTypeFilterSchema, ',').optional())
    .optional()
    .describe(
      `Comma-separated: ${courseTypeFilterSchema.options.join(', ')}. Absent or empty means all.`,
    ),
  includePrivate: booleanSchema
    .default(false)
    .describe('Includes private clubs that have no integration.'),
  prefetchDate: dateSchema
    .optional()
    .describe("Starts refreshing the live courses' tee times for this date, if it is in range."),
});

export const courseTeeTimesQuerySchema = z.object({
  date: dateSchema,
  maxAgeSeconds: fromDecimalText(z.int().min(15))
    .optional()
    .describe('Refetches a cached result that is older than this.'),
});

export const cachedTeeTimesQuerySchema = z.object({
  date: dateSchema,
  courseIds: fromListText(courseIdSchema, ',').describe(
    `Comma-separated, at most ${maxCourseCount}. Refreshes start in this order.`,
  ),
});

export const placesQuerySchema = z
  .object({
    q: textSchema.min(2).max(200).describe('Accents, case and punctuation are ignored.'),
    lat: latitudeSchema.optional().describe('With lng, ranks nearby places higher.'),
    lng: longitudeSchema.optional(),
  })
  .refine(({ lat, lng }) => lat !== undefined || lng === undefined, {
    path: ['lat'],
    error: 'required when lng is set',
  })
  .refine(({ lat, lng }) => lng !== undefined || lat === undefined, {
    path: ['lng'],
    error: 'required when lat is set',
  });

export const routeQuerySchema = z.object({
  from: positionSchema.describe('lat,lng'),
  to: positionSchema.describe('lat,lng'),
});

export const routesQuerySchema = z.object({
  from: positionSchema.describe('lat,lng'),
  to: fromListText(positionSchema, ';').describe(
    `lat,lng;lat,lng… with at most ${maxCourseCount} destinations.`,
  ),
});

export type CoursesQuery = z.infer<typeof coursesQuerySchema>;
