import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Course } from '@/api/generated';
import { IconText } from '@/components/ui/IconText';
import { Row } from '@/components/ui/Stacks';
import { useCourseDistance } from '@/hooks/useCourseDistance';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { estimateFinishMs, finishesInDaylight, getDaylight, getLeaveByMs } from '@/lib/daylight';
import { getLocalDate, type Slot } from '@/lib/slots';
import { selectNowMs } from '@/store/selectors/search';

interface SlotTimingProps {
  slot: Slot;
  course: Course;
}

function LeaveBy({ slot, course }: SlotTimingProps): ReactNode {
  const { t, formatInstant } = useLocalization();
  const nowMs = useAppSelector(selectNowMs);
  const origin = useAppSelector((state) => state.search.origin);
  const driveSeconds = useCourseDistance(course)?.durationSeconds ?? null;
  if (origin?.source !== 'device' || driveSeconds === null) return null;

  const leaveByMs = getLeaveByMs(slot, driveSeconds);
  const time = formatInstant(leaveByMs, origin.timezone);
  return (
    <IconText
      isCentered
      icon="car-outline"
      text={leaveByMs > nowMs ? t('booking.leaveBy', { time }) : t('booking.leaveNow')}
    />
  );
}

export function SlotTiming({ slot, course }: SlotTimingProps): ReactNode {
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
      <IconText
        isCentered
        icon="flag-outline"
        text={t('booking.finishAbout', { time: finishTime })}
      />
      {!finishesInDaylight(slot, course, daylight) && (
        <IconText isCentered icon="moon" color="accent" text={darknessWarning} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ timing: { justifyContent: 'center' } });
