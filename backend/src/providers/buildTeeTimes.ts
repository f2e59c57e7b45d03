import { groupBy } from '../collections.ts';
import { allPlayerCounts, type Offer } from './offer.ts';
import { isRestrictedRate } from './restrictedRates.ts';
import type { FetchedTeeTime, TeeTimeRequest } from './types.ts';

type Context = Pick<TeeTimeRequest, 'courseId' | 'currency' | 'date'> & {
  bookingPlayersParam: string | null;
};

interface PricedParty {
  offer: Offer;
  playerCounts: number[];
}

function getEpochMinute(offer: Offer): number {
  return Math.floor(offer.start.toMillis() / 60_000);
}

function compareOffers(left: Offer, right: Offer): number {
  return (
    getEpochMinute(left) - getEpochMinute(right) ||
    right.holes - left.holes ||
    (left.sideName ?? '').localeCompare(right.sideName ?? '', 'en') ||
    (left.price ?? Number.MAX_VALUE) - (right.price ?? Number.MAX_VALUE)
  );
}

/** A slot is one start, round length and side. Slots are in start order, their offers cheapest first. */
function groupBySlot(offers: Offer[]): Offer[][] {
  const getSlotKey = (offer: Offer): string =>
    `${getEpochMinute(offer)}:${offer.holes}:${offer.sideName ?? ''}`;
  return [...groupBy(offers.toSorted(compareOffers), getSlotKey).values()];
}

/** Gives each party size its cheapest visitor rate, and joins sizes with the same price and link. */
function priceParties(slotOffers: Offer[]): PricedParty[] {
  const visitorOffers = slotOffers.filter(({ rateName }) => !isRestrictedRate(rateName ?? ''));
  const parties: PricedParty[] = [];
  for (const playerCount of allPlayerCounts) {
    const offer = visitorOffers.find(
      ({ playerCounts, spotsOpen }) =>
        playerCounts.includes(playerCount) && playerCount <= spotsOpen,
    );
    if (!offer) continue;
    const party = parties.find(
      (other) => other.offer.price === offer.price && other.offer.bookingUrl === offer.bookingUrl,
    );
    if (party) party.playerCounts.push(playerCount);
    else parties.push({ offer, playerCounts: [playerCount] });
  }
  return parties;
}

/**
 * Holds neither the price nor the open spots, so that it survives a change of either. A slot's
 * first tee time has the plain id; further ones add their smallest party size.
 */
function buildId(courseId: string, { offer, playerCounts }: PricedParty, index: number): string {
  const partySuffix = index === 0 ? '' : `p${playerCounts[0]}`;
  const sideSuffix = offer.sideName ? `:${offer.sideName}` : '';
  return `${courseId}:${getEpochMinute(offer)}:${offer.holes}${partySuffix}${sideSuffix}`;
}

function formatStart({ start }: Offer): string {
  return start.toISO({ precision: 'second' }).replace('Z', '+00:00');
}

/** Turns a provider's offers into the tee times of `context.date`, in start order. */
export function buildTeeTimes(offers: Offer[], context: Context): FetchedTeeTime[] {
  const offersOnDate = offers.filter(({ start }) => start.toISODate() === context.date);
  return groupBySlot(offersOnDate).flatMap((slotOffers) => {
    const spotsOpen = slotOffers.reduce((most, offer) => Math.max(most, offer.spotsOpen), 0);
    return priceParties(slotOffers).map((party, index) => ({
      id: buildId(context.courseId, party, index),
      courseId: context.courseId,
      startsAt: formatStart(party.offer),
      holes: party.offer.holes,
      sideName: party.offer.sideName,
      pricePerPlayer: party.offer.price,
      currency: context.currency,
      spotsOpen: Math.min(spotsOpen, allPlayerCounts.length),
      allowedPlayerCounts: party.playerCounts,
      bookingUrl: party.offer.bookingUrl,
      bookingPlayersParam: context.bookingPlayersParam,
    }));
  });
}
