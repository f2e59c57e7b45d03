import { z } from 'zod';
import { defineAdapter } from '../defineAdapter.ts';
import { fetchJson } from '../fetchJson.ts';
import type { Offer } from '../offer.ts';
import { parseReply, parseRows, rowListSchema } from '../parseReply.ts';
import { defineRowSchema } from '../rowSchema.ts';
import type { TeeTimeRequest } from '../types.ts';
import { buildUrl } from '../url.ts';
import {
  convertSlots,
  getTenantUrl,
  golfmanagerConfigSchema,
  slotSchema,
  type GolfmanagerConfig,
} from './golfmanagerShared.ts';

/** On a day without tee times, an object that names the next open date replaces the array. */
const noTimesSchema = z
  .union([z.object({ nextDate: z.string().nullable() }), z.strictObject({})])
  .transform(() => []);

const replySchema = z.object({
  availability: z.union([rowListSchema, noTimesSchema], 'expected an array or {nextDate}'),
});

const getRowSchema = defineRowSchema((startSchema) => slotSchema.extend({ date: startSchema }));

async function fetchOffers(config: GolfmanagerConfig, request: TeeTimeRequest): Promise<Offer[]> {
  const body = await fetchJson(request, {
    url: buildUrl(config.baseUrl ?? getTenantUrl(config), '/ebookings/searchAvailability.api', {
      start: request.date,
      idResource: config.idResource,
      idResourceType: config.idResourceType,
    }),
    isOnlyCall: true,
  });
  const slots = parseRows(
    request,
    getRowSchema(request),
    parseReply(replySchema, body).availability,
  );
  return convertSlots(slots, config, request.date);
}

export const golfmanagerPublicAdapter = defineAdapter({
  name: 'golfmanager-public',
  configSchema: golfmanagerConfigSchema,
  bookingPlayersParam: null,
  fetchOffers,
});
