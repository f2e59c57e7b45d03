import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Course, TeeTime } from '@/api/generated';
import { ContactButtons } from '@/components/teeTimes/ContactActions';
import { PlayersControl } from '@/components/teeTimes/PlayersControl';
import { TeeTimeGrid, TeeTimeGridSkeleton } from '@/components/teeTimes/TeeTimeGrid';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stacks';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { findBookableTeeTimes, isPastCutoff } from '@/lib/matching';
import { findOffer, listBookablePlayerCounts } from '@/lib/offers';
import { getPrice } from '@/lib/prices';
import { buildCoursePath } from '@/lib/routes';
import { getLocalDate, pickNearestAlternatives, type Slot } from '@/lib/slots';
import { selectNowMs } from '@/store/selectors/search';
import { OfferActions } from './OfferActions';
import { OfferTotal } from './OfferTotal';
import { SlotSummary } from './SlotSummary';
import { SlotTiming } from './SlotTiming';
import { useSlotCheck } from './useSlotCheck';

const alternativeCount = 3;

function PriceChangeBanner({ before, after }: { before: TeeTime; after: TeeTime }): ReactNode {
  const { t, formatMoney } = useLocalization();
  const [oldPrice, newPrice] = [getPrice(before), getPrice(after)];
  const text =
    oldPrice && newPrice
      ? t('booking.priceChangedFromTo', {
          oldPrice: formatMoney(oldPrice),
          newPrice: formatMoney(newPrice),
        })
      : t('booking.priceChanged');
  return <Banner icon="pricetag-outline" text={text} />;
}

interface SlotBookingProps {
  course: Course;
  initialSlot: Slot;
  initialPlayers: number;
}

export function SlotBooking({ course, initialSlot, initialPlayers }: SlotBookingProps): ReactNode {
  const router = useRouter();
  const { t } = useLocalization();
  const nowMs = useAppSelector(selectNowMs);
  const [slot, setSlot] = useState(initialSlot);
  const [players, setPlayers] = useState(initialPlayers);
  const { status: checkStatus, seenTeeTimes, currentTeeTimes, retry } = useSlotCheck(initialSlot);
  // A start that has passed needs no confirmation, and the server may refuse its date.
  const status = isPastCutoff(slot, nowMs) ? 'checked' : checkStatus;

  const offer = findOffer(currentTeeTimes, slot, players, nowMs);
  const seenOffer = findOffer(seenTeeTimes, slot, players, nowMs);
  const allowedCounts = listBookablePlayerCounts(currentTeeTimes, slot, nowMs);
  const isUnavailable = !offer && status === 'checked';
  const hasNewPrice = offer && seenOffer && offer.pricePerPlayer !== seenOffer.pricePerPlayer;
  const bookableTimes = findBookableTeeTimes(currentTeeTimes, players, nowMs);
  const alternatives =
    isUnavailable || hasNewPrice
      ? pickNearestAlternatives(bookableTimes, slot, alternativeCount)
      : [];
  const unavailableText =
    allowedCounts.length > 0 ? t('booking.noRoom', { count: players }) : t('booking.gone');

  return (
    <>
      <SlotSummary
        slot={slot}
        course={course}
        spotsOpen={offer?.spotsOpen}
        isGone={isUnavailable && allowedCounts.length === 0}
      />
      {offer && <SlotTiming slot={slot} course={course} />}
      {isUnavailable && (
        <Banner icon="close-circle-outline" iconColor="danger" text={unavailableText} />
      )}
      {hasNewPrice && <PriceChangeBanner before={seenOffer} after={offer} />}
      {status === 'failed' && (
        <Banner
          icon="alert-circle-outline"
          text={t('booking.checkFailed')}
          action={{ title: t('common.retry'), onPress: retry }}
        />
      )}
      {!offer && status === 'checking' && <TeeTimeGridSkeleton rowCount={2} />}
      {allowedCounts.length > 0 && (
        <PlayersControl players={players} allowedCounts={allowedCounts} onChange={setPlayers} />
      )}
      {offer && <OfferTotal offer={offer} players={players} />}
      {offer && <OfferActions offer={offer} course={course} players={players} />}
      {alternatives.length > 0 && (
        <Section title={t('booking.alternatives')}>
          <TeeTimeGrid
            teeTimes={alternatives}
            course={course}
            players={players}
            onSelect={setSlot}
          />
        </Section>
      )}
      {!offer && status === 'failed' && (
        <Row wraps>
          <ContactButtons course={course} />
        </Row>
      )}
      {isUnavailable && (
        <Button
          title={t('booking.seeAllTimes')}
          onPress={() => router.dismissTo(buildCoursePath(course.id, getLocalDate(slot)))}
        />
      )}
    </>
  );
}
