import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Course } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { Fill, Row } from '@/components/ui/Stacks';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { listBookingMethods } from '@/lib/links';
import { loadSheets, priorities } from '@/store/availabilityLoads';
import { openBookingMethod, openDirections } from '@/store/handOffs';
import { selectIsDisconnected } from '@/store/selectors/results';
import { bookingMethodIcons } from './bookingMethodIcons';

export function ContactOnlyHint({ course }: { course: Course }): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const kinds = listBookingMethods(course).map((method) => method.kind);

  if (kinds.every((kind) => kind === 'walkIn')) {
    return (
      <Row wraps style={styles.walkInRow}>
        <IconText icon="walk-outline" variant="body" text={t('contact.askAtCourse')} />
        <Button
          variant="compact"
          icon="navigate-outline"
          title={t('contact.buttons.walkIn')}
          onPress={() => void dispatch(openDirections(course))}
        />
      </Row>
    );
  }
  return (
    <Row>
      <Fill>
        <IconText
          icon={bookingMethodIcons[kinds.includes('phone') ? 'phone' : 'online']}
          variant="body"
          text={t('contact.callOrBook')}
        />
      </Fill>
      <Icon name="chevron-forward" color="textMuted" />
    </Row>
  );
}

/** One button for each kind of booking method that the course has. */
export function ContactButtons({ course }: { course: Course }): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const methods = listBookingMethods(course);
  const firstOfEachKind = methods.filter(
    (method) => method === methods.find(({ kind }) => kind === method.kind),
  );

  return firstOfEachKind.map((method) => (
    <Button
      key={method.kind}
      variant="compact"
      icon={bookingMethodIcons[method.kind]}
      title={t(`contact.buttons.${method.kind}`)}
      onPress={() => void dispatch(openBookingMethod(method, course))}
    />
  ));
}

export function UnavailableActions({ course, date }: { course: Course; date: string }): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const isDisconnected = useAppSelector(selectIsDisconnected);

  function reloadSheet(): void {
    void dispatch(loadSheets({ courseIds: [course.id], date, priority: priorities.openedScreen }));
  }

  return (
    <>
      <IconText icon="alert-circle-outline" text={t('contact.unavailable')} />
      <Row wraps>
        <ContactButtons course={course} />
        {!isDisconnected && (
          <Button
            variant="compact"
            icon="refresh"
            title={t('common.retry')}
            onPress={reloadSheet}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ walkInRow: { justifyContent: 'space-between' } });
