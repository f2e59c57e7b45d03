import type { Request } from 'express';
import type { DateTime } from 'luxon';

export interface SheetRound {
  holes: 9 | 18;
  /** An adult visitor's price, in major units. */
  price: number;
}

/** One start with open spots, which each fake renders in its provider's wire format. */
export interface SheetSlot {
  /** Course-local. */
  start: DateTime;
  spotsOpen: number;
  /** Longest first. */
  rounds: [SheetRound, ...SheetRound[]];
}

/** Gives the slots of a course-local date (YYYY-MM-DD), for the course that `request` asks about. */
export type FindSlots = (request: Request, date: string) => SheetSlot[];
