import { DateTime } from 'luxon';
import { z } from 'zod';
import { memoize } from '../../memoize.ts';
import { numericIdSchema, urlOverrideFields } from '../configFields.ts';
import { countSchema } from '../replyFields.ts';
import { buildUrl } from '../url.ts';

export const foreupSiteUrl = 'https://foreupsoftware.com';

export const foreupConfigSchema = z.strictObject({
  courseId: numericIdSchema,
  bookingClassId: numericIdSchema.optional(),
  ...urlOverrideFields,
});

/** Null when the tee sheet does not restrict group sizes. */
export const groupSizesSchema = z
  .array(countSchema)
  .nullish()
  .transform((sizes) => (sizes?.length ? sizes : null));

export const formatForeupDate = memoize((isoDate: string) =>
  DateTime.fromISO(isoDate, { zone: 'utc', locale: 'en-US' }).toFormat('MM-dd-yyyy'),
);

/** Returns a function that gives the booking page's link for a round length. */
export function createBookingUrlBuilder(
  config: z.infer<typeof foreupConfigSchema>,
  scheduleId: string | number,
  isoDate: string,
): (holes: number) => string {
  const path = `/index.php/booking/${config.courseId}/${scheduleId}#/teetimes`;
  const date = formatForeupDate(isoDate);
  return memoize(
    (holes: number) =>
      buildUrl(config.bookingBaseUrl ?? foreupSiteUrl, path, {
        date,
        holes,
        schedule_id: scheduleId,
        booking_class_id: config.bookingClassId,
      }).href,
  );
}
