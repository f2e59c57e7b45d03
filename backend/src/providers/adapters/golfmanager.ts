import { z } from 'zod';
import { secureBaseUrlSchema } from '../configFields.ts';
import { requireCredential, type ProviderEnvironment } from '../credentials.ts';
import { defineAdapter } from '../defineAdapter.ts';
import { fetchJson } from '../fetchJson.ts';
import { allPlayerCounts, type Offer } from '../offer.ts';
import { parseReply, parseRows, rowListSchema } from '../parseReply.ts';
import { defineRowSchema } from '../rowSchema.ts';
import type { Adapter, TeeTimeRequest } from '../types.ts';
import { buildUrl } from '../url.ts';
import {
  convertSlots,
  golfmanagerConfigSchema,
  rateSchema,
  slotSchema,
  type GolfmanagerConfig,
  type Slot,
} from './golfmanagerShared.ts';

function buildAuthorization(environment: ProviderEnvironment): string {
  const user = requireCredential(environment, 'GOLFMANAGER_USER');
  const password = requireCredential(environment, 'GOLFMANAGER_PASSWORD');
  return `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`;
}

const getRowSchema = defineRowSchema((startSchema) => {
  const nestedRowSchema = slotSchema.extend({ date: startSchema });
  const flatRowSchema = rateSchema
    .extend({ start: startSchema, types: z.never().optional() })
    .transform((rate) => ({ date: rate.start, slots: null, types: [rate] }));
  return z.union(
    [flatRowSchema, nestedRowSchema],
    'expected a rate with start and price, or a slot with date, slots and types',
  );
});

async function fetchOffersForParty(
  authorization: string,
  config: GolfmanagerConfig,
  request: TeeTimeRequest,
  playerCount: number,
): Promise<Offer[]> {
  const body = await fetchJson(request, {
    url: buildUrl(config.baseUrl ?? 'https://mt.golfmanager.app', '/api/searchAvailability', {
      tenant: config.tenant,
      start: `${request.date}T00:00:00`,
      end: `${request.date}T23:59:59`,
      slots: playerCount,
      idResource: config.idResource,
      idResourceType: config.idResourceType,
    }),
    headers: { authorization },
  });
  const rows = parseReply(rowListSchema, body);
  // A documented, flat row has no open-spots field: it shows only that `playerCount` players fit.
  const slots = parseRows(request, getRowSchema(request), rows).map((row): Slot => ({
    ...row,
    slots: row.slots ?? playerCount,
  }));
  return convertSlots(slots, config, request.date).map((offer) => ({
    ...offer,
    playerCounts: offer.playerCounts.filter((count) => count === playerCount),
  }));
}

export function createGolfmanagerAdapter(environment: ProviderEnvironment): Adapter {
  return defineAdapter({
    name: 'golfmanager',
    configSchema: golfmanagerConfigSchema.extend({ baseUrl: secureBaseUrlSchema }),
    // A fetch makes four calls at once, one per party size.
    limits: { concurrency: 3, callsPerMinute: 300 },
    bookingPlayersParam: null,
    async fetchOffers(config, request) {
      const authorization = buildAuthorization(environment);
      const offersByParty = await Promise.all(
        allPlayerCounts.map((count) => fetchOffersForParty(authorization, config, request, count)),
      );
      return offersByParty.flat();
    },
  });
}
