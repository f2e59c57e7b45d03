import { z } from 'zod';
import { httpUrlSchema, urlOverrideFields } from '../configFields.ts';
import { defineAdapter } from '../defineAdapter.ts';
import { fetchJson } from '../fetchJson.ts';
import { listPlayerCounts, type Offer } from '../offer.ts';
import { parseReply, parseRows, rowListSchema } from '../parseReply.ts';
import { countSchema, holesSchema, labelSchema, priceSchema } from '../replyFields.ts';
import { defineRowSchema } from '../rowSchema.ts';
import type { TeeTimeRequest } from '../types.ts';
import { buildUrl } from '../url.ts';

const configSchema = z.strictObject({
  url: httpUrlSchema.refine((url) => url.includes('{date}'), 'must contain {date}'),
  baseUrl: urlOverrideFields.baseUrl,
});
type Config = z.infer<typeof configSchema>;

const slotSchema = z.object({
  holes: holesSchema,
  spotsOpen: countSchema,
  sideName: labelSchema,
  pricePerPlayer: priceSchema,
  allowedPlayerCounts: z.array(countSchema).nullish(),
  // The tee time is still real without its link: the app offers the course's booking methods.
  bookingUrl: httpUrlSchema
    .transform((text) => new URL(text).href)
    .nullable()
    .catch(null),
});

const getRowSchema = defineRowSchema((startSchema) => slotSchema.extend({ startsAt: startSchema }));

function buildFeedUrl(config: Config, date: string): URL {
  const url = new URL(config.url.replaceAll('{date}', date));
  return config.baseUrl ? buildUrl(config.baseUrl, url.pathname + url.search) : url;
}

async function fetchOffers(config: Config, request: TeeTimeRequest): Promise<Offer[]> {
  const body = await fetchJson(request, {
    url: buildFeedUrl(config, request.date),
    isOnlyCall: true,
  });

  return parseRows(request, getRowSchema(request), parseReply(rowListSchema, body)).map((slot) => ({
    start: slot.startsAt,
    holes: slot.holes,
    sideName: slot.sideName,
    price: slot.pricePerPlayer,
    spotsOpen: slot.spotsOpen,
    playerCounts: listPlayerCounts({ allowed: slot.allowedPlayerCounts }),
    bookingUrl: slot.bookingUrl,
  }));
}

export const feedAdapter = defineAdapter({
  name: 'feed',
  configSchema,
  bookingPlayersParam: null,
  getServiceUrl: (config) => config.baseUrl ?? config.url,
  fetchOffers,
});
