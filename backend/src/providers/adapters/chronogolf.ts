import { z } from 'zod';
import { slugSchema, urlOverrideFields } from '../configFields.ts';
import { defineAdapter } from '../defineAdapter.ts';
import { fetchJson } from '../fetchJson.ts';
import { listPlayerCounts, type Offer } from '../offer.ts';
import { parseReply, parseRows, rowListSchema } from '../parseReply.ts';
import { ProviderError } from '../providerError.ts';
import { countSchema, holesSchema, labelSchema, priceSchema } from '../replyFields.ts';
import { defineRowSchema } from '../rowSchema.ts';
import type { TeeTimeRequest } from '../types.ts';
import { buildUrl } from '../url.ts';

const siteUrl = 'https://www.chronogolf.com';
const pageSize = 24;
const maxPageCount = 15;

const configSchema = z.strictObject({
  clubSlug: slugSchema,
  courseIds: z.array(z.guid('expected a UUID'), 'expected an array of UUIDs').min(1),
  ...urlOverrideFields,
});
type Config = z.infer<typeof configSchema>;

const replySchema = z.object({ teetimes: rowListSchema });

const slotSchema = z.object({
  course: z.object({ name: labelSchema, bookable_holes: z.array(holesSchema) }),
  /** The starting hole, not the round length. */
  hole: countSchema.nullish(),
  min_player_size: countSchema.nullish(),
  max_player_size: countSchema,
  default_price: z
    .object({ green_fee: priceSchema, bookable_holes: countSchema.nullish() })
    .nullish(),
});

const getRowSchema = defineRowSchema((startSchema) =>
  slotSchema.extend({ starts_at: startSchema }),
);

async function fetchAllPages(config: Config, request: TeeTimeRequest): Promise<unknown[]> {
  const rows: unknown[] = [];
  for (let page = 1; page <= maxPageCount; page++) {
    const url = buildUrl(config.baseUrl ?? siteUrl, '/marketplace/v2/teetimes', {
      start_date: request.date,
      course_ids: config.courseIds.join(','),
      holes: '9,18',
      page,
    });
    const { teetimes } = parseReply(replySchema, await fetchJson(request, { url }));
    rows.push(...teetimes);
    if (teetimes.length < pageSize) return rows;
  }
  throw new ProviderError('invalidReply', `The reply has more than ${maxPageCount} pages.`);
}

function getSideName({ course, hole }: z.infer<typeof slotSchema>): string | null {
  if (!hole || hole === 1) return course.name;
  return course.name ? `${course.name}, tee ${hole}` : `Tee ${hole}`;
}

async function fetchOffers(config: Config, request: TeeTimeRequest): Promise<Offer[]> {
  const rows = await fetchAllPages(config, request);
  const bookingUrl = buildUrl(config.bookingBaseUrl ?? siteUrl, `/club/${config.clubSlug}`, {
    date: request.date,
    step: 'teetimes',
  }).href;

  return parseRows(request, getRowSchema(request), rows).flatMap((slot) =>
    slot.course.bookable_holes.map((holes) => ({
      start: slot.starts_at,
      holes,
      sideName: getSideName(slot),
      price: slot.default_price?.bookable_holes === holes ? slot.default_price.green_fee : null,
      spotsOpen: slot.max_player_size,
      playerCounts: listPlayerCounts({ min: slot.min_player_size }),
      bookingUrl,
    })),
  );
}

export const chronogolfAdapter = defineAdapter({
  name: 'chronogolf',
  configSchema,
  // Chronogolf allows about 20 calls a minute per IP address, and one day takes several pages.
  limits: { concurrency: 2, callsPerMinute: 18, minCacheSeconds: 900 },
  bookingPlayersParam: 'groupSize',
  fetchOffers,
});
