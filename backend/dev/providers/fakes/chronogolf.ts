import type { Router } from 'express';
import { z } from 'zod';
import type { FindSlots, SheetSlot } from '../teeSheet.ts';
import { createFakeRouter, digitsSchema } from './contract.ts';

const pageSize = 24;

const querySchema = z.strictObject({
  start_date: z.iso.date(),
  course_ids: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.guid())),
  holes: z.literal('9,18'),
  page: digitsSchema.transform(Number).pipe(z.int().min(1)),
});

function renderSlot({ start, spotsOpen, rounds }: SheetSlot): object {
  const [{ holes, price }] = rounds;
  return {
    course: { name: 'Main', bookable_holes: rounds.map((round) => round.holes).toReversed() },
    hole: 1,
    min_player_size: 1,
    max_player_size: spotsOpen,
    starts_at: start.toUTC().toISO({ suppressMilliseconds: true }),
    default_price: { green_fee: price, bookable_holes: holes, affiliation_type: 'Public' },
  };
}

export function createChronogolfFake(findSlots: FindSlots): Router {
  return createFakeRouter('/marketplace/v2/teetimes', (request, response) => {
    const { start_date: date, page } = querySchema.parse(request.query);
    const slots = findSlots(request, date).slice((page - 1) * pageSize, page * pageSize);
    response.json({ status: 'open', teetimes: slots.map(renderSlot) });
  });
}
