import type { Router } from 'express';
import { z } from 'zod';
import type { FindSlots, SheetSlot } from '../teeSheet.ts';
import { createFakeRouter, digitsSchema } from './contract.ts';

const querySchema = z.strictObject({
  time: z.literal('all'),
  date: z
    .string()
    .regex(/^\d{2}-\d{2}-\d{4}$/)
    .transform((date) => `${date.slice(6)}-${date.slice(0, 5)}`)
    .pipe(z.iso.date()),
  holes: z.literal('all'),
  players: z.literal('0'),
  schedule_id: digitsSchema,
  booking_class: digitsSchema.optional(),
});

function renderSlot({ start, spotsOpen, rounds }: SheetSlot): object {
  const [longestRound] = rounds;
  const findPrice = (holes: number): number =>
    rounds.find((round) => round.holes === holes)?.price ?? 0;
  return {
    time: start.toFormat('yyyy-MM-dd HH:mm'),
    holes: rounds.length > 1 ? '9/18' : longestRound.holes,
    available_spots: spotsOpen,
    available_spots_9: findPrice(9) ? spotsOpen : 0,
    available_spots_18: findPrice(18) ? spotsOpen : 0,
    green_fee: longestRound.price.toFixed(2),
    green_fee_9: findPrice(9),
    green_fee_18: findPrice(18),
    teesheet_side_name: 'Front',
    minimum_players: '1',
    allowed_group_sizes: ['1', '2', '3', '4'],
  };
}

export function createForeupPublicFake(findSlots: FindSlots): Router {
  return createFakeRouter('/index.php/api/booking/times', (request, response) => {
    const { date } = querySchema.parse(request.query);
    response.json(findSlots(request, date).map(renderSlot));
  });
}
