import { z } from 'zod';
import { memoize } from '../../memoize.ts';
import { numericIdSchema, slugSchema, urlOverrideFields } from '../configFields.ts';
import { defineAdapter } from '../defineAdapter.ts';
import { fetchJson } from '../fetchJson.ts';
import { listPlayerCounts, type Offer } from '../offer.ts';
import { parseReply, parseRows, rowListSchema } from '../parseReply.ts';
import { countSchema, holesSchema, labelSchema, priceSchema } from '../replyFields.ts';
import { defineRowSchema } from '../rowSchema.ts';
import type { TeeTimeRequest } from '../types.ts';
import { buildUrl } from '../url.ts';

const configSchema = z.strictObject({
  alias: slugSchema,
  facilityId: numericIdSchema,
  ...urlOverrideFields,
});
type Config = z.infer<typeof configSchema>;

const replySchema = z.array(z.object({ teetimes: rowListSchema }));

const feesInCentsSchema = z.object({ greenFeeWalking: priceSchema, greenFeeCart: priceSchema });

const rateSchema = feesInCentsSchema.extend({
  name: labelSchema,
  holes: holesSchema,
  allowedPlayers: z.array(countSchema).nullish(),
  isSimulator: z.boolean().nullish(),
  promotion: feesInCentsSchema.nullish(),
});

const slotSchema = z.object({
  backNine: z.boolean().nullish(),
  minPlayers: countSchema.nullish(),
  /** Already net of booked players. */
  maxPlayers: countSchema,
  rates: z.array(rateSchema),
});

const getRowSchema = defineRowSchema((startSchema) => slotSchema.extend({ teetime: startSchema }));

function getPrice(rate: z.infer<typeof rateSchema>): number | null {
  const feesInCents = [
    rate.promotion?.greenFeeWalking ?? rate.greenFeeWalking,
    rate.promotion?.greenFeeCart ?? rate.greenFeeCart,
  ].filter((fee) => fee !== null);
  return feesInCents.length > 0 ? Math.min(...feesInCents) / 100 : null;
}

function buildBookingUrl(config: Config, date: string, holes: number): string {
  const baseUrl = config.bookingBaseUrl ?? `https://${config.alias}.book.teeitup.com`;
  return buildUrl(baseUrl, '/', { course: config.facilityId, date, holes }).href;
}

async function fetchOffers(config: Config, request: TeeTimeRequest): Promise<Offer[]> {
  const body = await fetchJson(request, {
    url: buildUrl(config.baseUrl ?? 'https://phx-api-be-east-1b.kenna.io', '/v2/tee-times', {
      date: request.date,
      facilityIds: config.facilityId,
    }),
    headers: { 'x-be-alias': config.alias },
    isOnlyCall: true,
  });
  const rows = parseReply(replySchema, body).flatMap((course) => course.teetimes);
  const getBookingUrl = memoize((holes: number) => buildBookingUrl(config, request.date, holes));

  return parseRows(request, getRowSchema(request), rows).flatMap((slot) =>
    slot.rates
      .filter((rate) => !rate.isSimulator)
      .map((rate) => ({
        start: slot.teetime,
        holes: rate.holes,
        sideName: slot.backNine ? 'Back nine' : null,
        rateName: rate.name,
        price: getPrice(rate),
        spotsOpen: slot.maxPlayers,
        playerCounts: listPlayerCounts({ min: slot.minPlayers, allowed: rate.allowedPlayers }),
        bookingUrl: getBookingUrl(rate.holes),
      })),
  );
}

export const teeitupAdapter = defineAdapter({
  name: 'teeitup',
  configSchema,
  bookingPlayersParam: 'golfers',
  fetchOffers,
});
