import type { DateTime } from 'luxon';
import { z } from 'zod';
import { numericIdSchema, slugSchema, urlOverrideFields } from '../configFields.ts';
import { listPlayerCounts, type Offer } from '../offer.ts';
import { countSchema, labelSchema, priceSchema } from '../replyFields.ts';
import { buildUrl } from '../url.ts';

export const golfmanagerConfigSchema = z.strictObject({
  tenant: slugSchema,
  idResource: numericIdSchema.optional(),
  idResourceType: numericIdSchema.optional(),
  /** The round length of a rate that does not state one. */
  defaultHoles: z.literal([9, 18]).default(18),
  ...urlOverrideFields,
});
export type GolfmanagerConfig = z.infer<typeof golfmanagerConfigSchema>;

const flagSchema = z.coerce.boolean().default(false);

export const rateSchema = z.object({
  name: labelSchema,
  price: priceSchema,
  min: countSchema.nullish(),
  max: countSchema.nullish(),
  multiple: countSchema.nullish(),
  tags: z.array(z.string()).nullish(),
  resourceName: labelSchema,
  onlyMembers: flagSchema,
  onlyPackage: flagSchema,
  requiresTag: flagSchema,
});
type Rate = z.infer<typeof rateSchema>;

/** The nested reply shape, without its `date`. `slots` is the number of open spots. */
export const slotSchema = z.object({ slots: countSchema, types: z.array(rateSchema) });
export type Slot = z.infer<typeof slotSchema> & { date: DateTime<true> };

// In order of certainty. A number that is part of a clock time ("09:00", "9.30", "9 am") or of a
// price ("18 €") is not a round length.
const holesPatterns = [
  /(?<![\d:.])(9|18)[ -]?(?:holes?|hoyos?|buracos|trous|forats|buche|loch)/i,
  /(?<![\d:€$£]|\d[.,])(9|18)(?![:.,h]?\d| ?(?:[ap]\.?m\b|[€$£%]))/i,
];

function findHolesInName(name: string | null): number | undefined {
  const match = holesPatterns.map((pattern) => name?.match(pattern)).find(Boolean);
  return match ? Number(match[1]) : undefined;
}

function findHoles({ tags, name, resourceName }: Rate): number | undefined {
  const taggedHoles = [18, 9].find((holes) => tags?.includes(`${holes}holes`));
  return taggedHoles ?? findHolesInName(name) ?? findHolesInName(resourceName);
}

export function getTenantUrl(config: GolfmanagerConfig): string {
  return `https://${config.tenant}.golfmanager.com`;
}

export function convertSlots(slots: Slot[], config: GolfmanagerConfig, date: string): Offer[] {
  const bookingBaseUrl = config.bookingBaseUrl ?? getTenantUrl(config);
  const bookingUrl = buildUrl(bookingBaseUrl, '/consumer/ebookings', { date }).href;
  return slots.flatMap((slot) =>
    slot.types
      .filter((rate) => !rate.onlyMembers && !rate.onlyPackage && !rate.requiresTag)
      .map((rate) => ({
        start: slot.date,
        holes: findHoles(rate) ?? config.defaultHoles,
        sideName: rate.resourceName ?? (rate.tags?.includes('tee10') ? 'Tee 10' : null),
        rateName: rate.name,
        price: rate.price,
        spotsOpen: slot.slots,
        playerCounts: listPlayerCounts(rate),
        bookingUrl,
      })),
  );
}
