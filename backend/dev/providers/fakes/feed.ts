import type { Request, Router } from 'express';
import { z } from 'zod';
import type { FindSlots } from '../teeSheet.ts';
import { createFakeRouter } from './contract.ts';

const parametersSchema = z.object({ date: z.iso.date(), club: z.string() });

function renderDay(request: Request, findSlots: FindSlots): object[] {
  const { date, club } = parametersSchema.parse(request.params);
  return findSlots(request, date).flatMap(({ start, spotsOpen, rounds }) =>
    rounds.map(({ holes, price }) => ({
      startsAt: start.toFormat("yyyy-MM-dd'T'HH:mm"),
      holes,
      spotsOpen,
      pricePerPlayer: price,
      bookingUrl: `https://${club}.example/book?date=${date}&holes=${holes}`,
    })),
  );
}

/** Serves the feed URL `/<club>/{date}.json`. */
export function createFeedFake(findSlots: FindSlots): Router {
  return createFakeRouter('/:club/:date.json', (request, response) => {
    response.json(renderDay(request, findSlots));
  });
}
