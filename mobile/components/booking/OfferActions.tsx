import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Course, TeeTime } from '@/api/generated';
import { ContactButtons } from '@/components/teeTimes/ContactActions';
import { Button } from '@/components/ui/Button';
import { Grid, useColumnCount } from '@/components/ui/Grid';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { buildBookingUrl } from '@/lib/links';
import { addTeeTimeToCalendar, openWebPage, shareTeeTime } from '@/store/handOffs';

interface OfferActionsProps {
  offer: TeeTime;
  course: Course;
  players: number;
}

export function OfferActions({ offer, course, players }: OfferActionsProps): ReactNode {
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

const styles = StyleSheet.create({ footnote: { paddingTop: 4 } });
