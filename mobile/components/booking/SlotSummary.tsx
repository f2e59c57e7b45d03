import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Course } from '@/api/generated';
import { DiamondRule } from '@/components/ui/DiamondRule';
import { IconText } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useCourseDistance } from '@/hooks/useCourse';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { estimateFinishMs, finishesInDaylight, getDaylight, getLeaveByMs } from '@/lib/daylight';
import { joinText } from '@/lib/descriptions';
import { getLocalDate, getLocalTime, type Slot } from '@/lib/slots';
import { selectNowMs } from '@/store/selectors/search';
import { spacing } from '@/theme/tokens';

interface SlotProps {
  slot: Slot;
  course: Course;
}

function LeaveBy({ slot, course }: SlotProps): ReactNode {
  const { t, formatInstant } = useLocalization();
  const nowMs = useAppSelector(selectNowMs);
  const origin = useAppSelector((state) => state.search.origin);
  const driveSeconds = useCourseDistance(course)?.durationSeconds ?? null;
  if (origin?.source !== 'device' || driveSeconds === null) return null;

  const leaveByMs = getLeaveByMs(slot, driveSeconds);
  const time = formatInstant(leaveByMs, origin.timezone);
  return (
    <IconText
      icon="car-outline"
      text={leaveByMs > nowMs ? t('booking.leaveBy', { time }) : t('booking.leaveNow')}
    />
  );
}

export function SlotTiming({ slot, course }: SlotProps): ReactNode {
  const { t, formatInstant } = useLocalization();
  const daylight = getDaylight(course, getLocalDate(slot));
  const finishTime = formatInstant(estimateFinishMs(slot, course), course.timezone);
  const darknessWarning =
    daylight.kind === 'sunset'
      ? t('booking.afterSunset', { time: formatInstant(daylight.sunsetMs, course.timezone) })
      : t('booking.polarNight');

  return (
    <Row wraps gap="md" style={styles.timing}>
      <LeaveBy slot={slot} course={course} />
      <IconText icon="flag-outline" text={t('booking.finishAbout', { time: finishTime })} />
      {!finishesInDaylight(slot, course, daylight) && (
        <IconText icon="moon" color="accent" text={darknessWarning} />
      )}
    </Row>
  );
}

interface SlotSummaryProps extends SlotProps {
  spotsOpen: number | undefined;
  isGone: boolean;
}

export function SlotSummary({ slot, course, spotsOpen, isGone }: SlotSummaryProps): ReactNode {
  const { t, formatTime, formatLongDate, formatTimeZone } = useLocalization();
  const date = getLocalDate(slot);
  const facts = joinText([
    formatLongDate(date),
    t('common.holes', { count: slot.holes }),
    spotsOpen !== undefined && t('teeTime.open', { count: spotsOpen }),
  ]);
  const note = joinText([slot.sideName, formatTimeZone(course.timezone, date)]);

  return (
    <Column gap="md">
      <Column gap="none">
        <Text color="textMuted" isCentered style={styles.courseName}>
          {course.name}
        </Text>
        <Text
          role="heading"
          variant="hero"
          color={isGone ? 'textMuted' : 'text'}
          isCentered
          style={isGone && styles.goneTime}
        >
          {formatTime(getLocalTime(slot))}
        </Text>
        <Text isCentered>{facts}</Text>
        {note ? (
          <Text variant="secondary" color="textMuted" isCentered>
            {note}
          </Text>
        ) : null}
      </Column>
      <DiamondRule />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Clears the sheet's close button.
  courseName: { paddingTop: spacing.xs, paddingHorizontal: 36 },
  goneTime: { textDecorationLine: 'line-through' },
  timing: { justifyContent: 'center' },
});
