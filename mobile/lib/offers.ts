import type { TeeTime } from '@/api/generated';
import { playerCounts } from './filters';
import { findBookableTeeTimes } from './matching';
import { getSlotKey, type Slot } from './slots';

/** Finds the cheapest offer of `slot` that a party of `players` can still book. */
export function findOffer(
  teeTimes: TeeTime[],
  slot: Slot,
  players: number,
  nowMs: number,
): TeeTime | undefined {
  const offers = teeTimes.filter((teeTime) => getSlotKey(teeTime) === getSlotKey(slot));
  return findBookableTeeTimes(offers, players, nowMs)[0];
}

export function listBookablePlayerCounts(teeTimes: TeeTime[], slot: Slot, nowMs: number): number[] {
  return playerCounts.filter((players) => findOffer(teeTimes, slot, players, nowMs));
}
