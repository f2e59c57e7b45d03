import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Course, TeeTime } from '@/api/generated';
import { ContactButtons } from '@/components/teeTimes/ContactActions';
import { Button } from '@/components/ui/Button';
import { Grid, useColumnCount } from '@/components/ui/Grid';
import { Column, Row, SplitRow } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { buildBookingUrl } from '@/lib/links';
import { getPrice } from '@/lib/prices';
import { addTeeTimeToCalendar, openWebPage, shareTeeTime } from '@/store/handOffs';

interface OfferProps {
  offer: TeeTime;
  players: number;
}

export function OfferTotal({ offer, players }: OfferProps): ReactNode {
  const { t, formatMoney } = useLocalization();
  const price = getPrice(offer);
  return (
    <SplitRow accessible>
      <View style={styles.breakdown}>
        <Text variant="bodyStrong">{t(price ? 'booking.total' : 'teeTime.noPrice')}</Text>
        <Text variant="secondary" color="textMuted">
          {price
            ? t('booking.breakdown', { price: formatMoney(price), count: players })
            : t('booking.noPriceHint')}
        </Text>
      </View>
      {price && (
        <Text variant="title" color="accent">
          {formatMoney({ ...price, amount: price.amount * players })}
        </Text>
      )}
    </SplitRow>
  );
}

export function OfferActions({
  offer,
  course,
  players,
}: OfferProps & { course: Course }): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const columnCount = useColumnCount(140, 2);
  const bookingUrl = buildBookingUrl(offer, players);

  return (
    <Column>
      {bookingUrl ? (
        <Button
          variant="primary"
          icon="open-outline"
          title={t('booking.bookOnProvider')}
          isDisabled={!isOnline}
          onPress={() => void dispatch(openWebPage(bookingUrl))}
        />
      ) : (
        <>
          <Text variant="bodyStrong">{t('booking.contactToBook')}</Text>
          <Row wraps>
            <ContactButtons course={course} />
          </Row>
        </>
      )}
      <Grid columnCount={columnCount}>
        <Button
          icon="share-outline"
          title={t('booking.share')}
          onPress={() => void dispatch(shareTeeTime(offer, course, players))}
        />
        <Button
          icon="calendar-outline"
          title={t('booking.calendar')}
          label={t('booking.addToCalendar')}
          onPress={() => void dispatch(addTeeTimeToCalendar(offer, course, players))}
        />
      </Grid>
      <Text variant="secondary" color="textMuted" isCentered style={styles.footnote}>
        {t('booking.footnote')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  breakdown: { flexShrink: 1, maxWidth: '100%' },
  footnote: { paddingTop: 4 },
});
