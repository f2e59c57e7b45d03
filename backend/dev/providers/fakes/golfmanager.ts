import type { Router } from 'express';
import { DateTime } from 'luxon';
import { z } from 'zod';
import type { FindSlots, SheetSlot } from '../teeSheet.ts';
import { testCredentials } from '../testCredentials.ts';
import { createFakeRouter, digitsSchema } from './contract.ts';

const resourceQuerySchema = z.strictObject({
  idResource: digitsSchema.optional(),
  idResourceType: digitsSchema.optional(),
});

const publicQuerySchema = resourceQuerySchema.extend({ start: z.iso.date() });

const officialQuerySchema = resourceQuerySchema.extend({
  tenant: z.string().min(1),
  start: z.iso.datetime({ local: true }),
  end: z.iso.datetime({ local: true }),
  slots: z.enum(['1', '2', '3', '4']).transform(Number),
});

const { GOLFMANAGER_USER: user, GOLFMANAGER_PASSWORD: password } = testCredentials;
const expectedAuthorization = `Basic ${btoa(`${user}:${password}`)}`;

function renderRates({ rounds }: SheetSlot): object[] {
  return rounds.flatMap(({ holes, price }) => {
    const rate = { min: null, max: 4, multiple: null, resourceName: 'Tee 1' };
    return [
      { ...rate, name: `Green Fee ${holes} hoyos`, price },
      { ...rate, name: `Junior ${holes} hoyos`, price: price / 2 },
      { ...rate, name: `2 GF ${holes} + Buggy`, price: price * 1.25, min: 2, multiple: 2 },
    ];
  });
}

function formatLocalTime(time: DateTime): string {
  return time.toFormat("yyyy-MM-dd'T'HH:mm:ss");
}

export function createGolfmanagerFake(findSlots: FindSlots): Router {
  return createFakeRouter('/api/searchAvailability', (request, response) => {
    if (request.get('authorization') !== expectedAuthorization) {
      response.sendStatus(401);
      return;
    }
    const query = officialQuerySchema.parse(request.query);
    const rows = findSlots(request, query.start.slice(0, 10))
      .filter(({ spotsOpen }) => spotsOpen >= query.slots)
      .map((slot) => ({ start: formatLocalTime(slot.start), rates: renderRates(slot) }))
      .filter(({ start }) => start >= query.start && start <= query.end)
      .flatMap(({ start, rates }) =>
        rates.map((rate, index) => ({ ...rate, idType: index + 1, start, tags: [] })),
      );
    response.json(rows);
  });
}

export function createGolfmanagerPublicFake(findSlots: FindSlots): Router {
  return createFakeRouter('/ebookings/searchAvailability.api', (request, response) => {
    const { start: date } = publicQuerySchema.parse(request.query);
    const slots = findSlots(request, date).map((slot) => ({
      date: slot.start.toISO({ suppressMilliseconds: true }),
      slots: slot.spotsOpen,
      types: renderRates(slot),
    }));
    const nextDate = formatLocalTime(DateTime.fromISO(date).plus({ days: 1 }));
    response.json({ availability: slots.length > 0 ? slots : { nextDate } });
  });
}
