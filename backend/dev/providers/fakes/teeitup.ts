import type { Router } from 'express';
import { z } from 'zod';
import { listPlayerCounts } from '../../../src/providers/offer.ts';
import type { FindSlots, SheetSlot } from '../teeSheet.ts';
import { createFakeRouter, digitsSchema } from './contract.ts';

const headersSchema = z.object({ 'x-be-alias': z.string().min(1) });
const querySchema = z.strictObject({ date: z.iso.date(), facilityIds: digitsSchema });

function renderSlot({ start, spotsOpen, rounds }: SheetSlot): object {
  const allowedPlayers = listPlayerCounts({ max: spotsOpen });
  return {
    teetime: start.toUTC().toISO(),
    backNine: false,
    bookedPlayers: 4 - spotsOpen,
    minPlayers: 1,
    maxPlayers: spotsOpen,
    rates: rounds.flatMap(({ holes, price }) => {
      const rate = { holes, allowedPlayers, isSimulator: false };
      const cents = Math.round(price * 100);
      return [
        { ...rate, name: 'Riding', greenFeeCart: Math.round(cents * 1.3) },
        { ...rate, name: 'Walking', greenFeeWalking: cents },
        { ...rate, name: 'Resident Walking', greenFeeWalking: Math.round(cents * 0.7) },
      ];
    }),
  };
}

export function createTeeitupFake(findSlots: FindSlots): Router {
  return createFakeRouter('/v2/tee-times', (request, response) => {
    headersSchema.parse(request.headers);
    const { date } = querySchema.parse(request.query);
    const teetimes = findSlots(request, date).map(renderSlot);
    response.json([{ teetimes, totalAvailableTeetimes: teetimes.length }]);
  });
}
