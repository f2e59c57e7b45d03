import { z } from 'zod';
import { numericIdSchema } from '../configFields.ts';
import { defineAdapter } from '../defineAdapter.ts';
import { fetchJson } from '../fetchJson.ts';
import { listPlayerCounts, type Offer } from '../offer.ts';
import { parseReply, parseRows, rowListSchema } from '../parseReply.ts';
import { ProviderError } from '../providerError.ts';
import { countSchema, holesSchema, labelSchema, priceSchema } from '../replyFields.ts';
import { defineRowSchema } from '../rowSchema.ts';
import type { TeeTimeRequest } from '../types.ts';
import { buildUrl } from '../url.ts';
import {
  createBookingUrlBuilder,
  foreupConfigSchema,
  foreupSiteUrl,
  formatForeupDate,
  groupSizesSchema,
} from './foreupShared.ts';

const configSchema = foreupConfigSchema.extend({ scheduleId: numericIdSchema });
type Config = z.infer<typeof configSchema>;

const slotSchema = z.object({
  holes: z.union([z.literal('9/18'), holesSchema], 'expected 9, 18 or "9/18"'),
  available_spots: countSchema,
  available_spots_9: countSchema.nullish(),
  available_spots_18: countSchema.nullish(),
  green_fee: priceSchema,
  green_fee_9: priceSchema,
  green_fee_18: priceSchema,
  teesheet_side_name: labelSchema,
  minimum_players: countSchema.nullish(),
  allowed_group_sizes: groupSizesSchema,
});

const getRowSchema = defineRowSchema((startSchema) => slotSchema.extend({ time: startSchema }));

type Round = Pick<Offer, 'holes' | 'spotsOpen' | 'price'>;

function listRounds(slot: z.infer<typeof slotSchema>): Round[] {
  if (slot.holes !== '9/18') {
    return [{ holes: slot.holes, spotsOpen: slot.available_spots, price: slot.green_fee }];
  }
  // The unsuffixed green_fee of a "9/18" row does not say which length it prices.
  return ([9, 18] as const).map((holes) => ({
    holes,
    spotsOpen: slot[`available_spots_${holes}`] ?? slot.available_spots,
    price: slot[`green_fee_${holes}`],
  }));
}

async function fetchOffers(config: Config, request: TeeTimeRequest): Promise<Offer[]> {
  const body = await fetchJson(request, {
    url: buildUrl(config.baseUrl ?? foreupSiteUrl, '/index.php/api/booking/times', {
      time: 'all',
      date: formatForeupDate(request.date),
      holes: 'all',
      players: 0,
      schedule_id: config.scheduleId,
      booking_class: config.bookingClassId,
    }),
    isOnlyCall: true,
  });
  if (body === false) {
    throw new ProviderError(
      'rejected',
      'foreUP returned false: the tee sheet is closed, or scheduleId or bookingClassId is wrong.',
    );
  }
  const buildBookingUrl = createBookingUrlBuilder(config, config.scheduleId, request.date);

  return parseRows(request, getRowSchema(request), parseReply(rowListSchema, body)).flatMap(
    (slot) =>
      listRounds(slot).map(({ holes, spotsOpen, price }) => ({
        holes,
        spotsOpen,
        price,
        start: slot.time,
        sideName: slot.teesheet_side_name,
        playerCounts: listPlayerCounts({
          min: slot.minimum_players,
          allowed: slot.allowed_group_sizes,
        }),
        bookingUrl: buildBookingUrl(holes),
      })),
  );
}

export const foreupPublicAdapter = defineAdapter({
  name: 'foreup-public',
  configSchema,
  bookingPlayersParam: 'players',
  fetchOffers,
});
