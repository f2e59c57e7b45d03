import { z } from 'zod';
import { numericIdSchema, secureBaseUrlSchema } from '../configFields.ts';
import type { ProviderEnvironment } from '../credentials.ts';
import { defineAdapter } from '../defineAdapter.ts';
import { listPlayerCounts, type Offer } from '../offer.ts';
import { parseReply, parseRows, rowListSchema } from '../parseReply.ts';
import { countSchema, holesSchema, labelSchema, priceSchema } from '../replyFields.ts';
import { defineRowSchema } from '../rowSchema.ts';
import type { Adapter, TeeTimeRequest } from '../types.ts';
import { buildUrl } from '../url.ts';
import { ForeupSession } from './foreupSession.ts';
import { createBookingUrlBuilder, foreupConfigSchema, groupSizesSchema } from './foreupShared.ts';

const configSchema = foreupConfigSchema.extend({
  teesheetId: numericIdSchema,
  baseUrl: secureBaseUrlSchema,
});
type Config = z.infer<typeof configSchema>;

const replySchema = z.object({ data: rowListSchema });

const slotSchema = z.object({
  holes: holesSchema,
  availableSpots: countSchema,
  greenFee: priceSchema,
  scheduleSideName: labelSchema,
  allowedGroupSizes: groupSizesSchema,
});

const getRowSchema = defineRowSchema((startSchema) =>
  z.object({
    attributes: slotSchema.extend({ time: startSchema }),
  }),
);

async function fetchOffersOfLength(
  session: ForeupSession,
  config: Config,
  request: TeeTimeRequest,
  holes: number,
): Promise<Offer[]> {
  const baseUrl = config.baseUrl ?? 'https://api.foreupsoftware.com/api_rest/index.php';
  const path = `/courses/${config.courseId}/teesheets/${config.teesheetId}/teetimes`;
  const url = buildUrl(baseUrl, path, {
    date: request.date,
    startTime: '0000',
    endTime: '2359',
    holes,
    scheduleSideId: 'all',
    bookingClassId: config.bookingClassId,
  });
  const { data } = parseReply(replySchema, await session.fetchJson(request, baseUrl, url));
  const buildBookingUrl = createBookingUrlBuilder(config, config.teesheetId, request.date);

  return parseRows(request, getRowSchema(request), data).map(({ attributes: slot }) => ({
    start: slot.time,
    holes: slot.holes,
    sideName: slot.scheduleSideName,
    price: slot.greenFee,
    spotsOpen: slot.availableSpots,
    playerCounts: listPlayerCounts({ allowed: slot.allowedGroupSizes }),
    bookingUrl: buildBookingUrl(slot.holes),
  }));
}

export function createForeupAdapter(environment: ProviderEnvironment): Adapter {
  const session = new ForeupSession(environment);
  return defineAdapter({
    name: 'foreup',
    configSchema,
    // A fetch makes two calls at once, one per round length.
    limits: { concurrency: 4, callsPerMinute: 300 },
    bookingPlayersParam: 'players',
    async fetchOffers(config, request) {
      const offersByLength = await Promise.all(
        [9, 18].map((holes) => fetchOffersOfLength(session, config, request, holes)),
      );
      return offersByLength.flat();
    },
  });
}
