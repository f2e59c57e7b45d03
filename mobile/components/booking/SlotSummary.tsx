import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Course } from '@/api/generated';
import { DiamondRule } from '@/components/ui/DiamondRule';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { joinSummary } from '@/lib/joinText';
import { getLocalDate, getLocalTime, type Slot } from '@/lib/slots';
import { spacing } from '@/theme/tokens';

interface SlotSummaryProps {
  slot: Slot;
  course: Course;
  spotsOpen: number | undefined;
  isGone: boolean;
}

export function SlotSummary({ slot, course, spotsOpen, isGone }: SlotSummaryProps): ReactNode {
  const { t, formatTime, formatLongDate, formatTimeZone } = useLocalization();
  const date = getLocalDate(slot);
  const facts = joinSummary([
    formatLongDate(date),
    t('common.holes', { count: slot.holes }),
    spotsOpen !== undefined && t('teeTime.open', { count: spotsOpen }),
  ]);
  const note = joinSummary([slot.sideName, formatTimeZone(course.timezone, date)]);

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
});
