import { randomUUID } from 'node:crypto';
import { json, type Router } from 'express';
import { z } from 'zod';
import type { FindSlots, SheetRound, SheetSlot } from '../teeSheet.ts';
import { testCredentials } from '../testCredentials.ts';
import { createFakeRouter, digitsSchema } from './contract.ts';

const credentialsSchema = z.strictObject({
  email: z.literal(testCredentials.FOREUP_EMAIL),
  password: z.literal(testCredentials.FOREUP_PASSWORD),
});

const parametersSchema = z.object({ courseId: digitsSchema, teesheetId: digitsSchema });
const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3])[0-5]\d$/);
const querySchema = z.strictObject({
  date: z.iso.date(),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
  holes: z.enum(['9', '18']),
  scheduleSideId: z.literal('all'),
  bookingClassId: digitsSchema.optional(),
});

function renderRound({ start, spotsOpen }: SheetSlot, { holes, price }: SheetRound): object {
  return {
    type: 'tee_time_slot',
    id: start.toFormat('yyyyMMddHHmm'),
    attributes: {
      time: start.toFormat("yyyy-MM-dd'T'HH:mm:ssZZZ"),
      holes,
      availableSpots: spotsOpen,
      greenFee: price,
      scheduleSideName: 'Front',
      allowedGroupSizes: [1, 2, 3, 4, 5],
    },
  };
}

export function createForeupFake(findSlots: FindSlots): Router {
  const token = randomUUID();
  const path = '/courses/:courseId/teesheets/:teesheetId/teetimes';

  const router = createFakeRouter(path, (request, response) => {
    if (request.get('x-authorization') !== `Bearer ${token}`) {
      response.sendStatus(403);
      return;
    }
    parametersSchema.parse(request.params);
    const query = querySchema.parse(request.query);
    const data = findSlots(request, query.date)
      .filter(({ start }) => start.toFormat('HHmm') >= query.startTime)
      .filter(({ start }) => start.toFormat('HHmm') <= query.endTime)
      .flatMap((slot) =>
        slot.rounds
          .filter(({ holes }) => holes === Number(query.holes))
          .map((round) => renderRound(slot, round)),
      );
    response.json({ data });
  });

  return router.post('/tokens', json(), (request, response) => {
    if (!credentialsSchema.safeParse(request.body).success) response.sendStatus(401);
    else response.json({ data: { type: 'token', id: token, attributes: [] } });
  });
}
