import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Course } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useCourseDistance } from '@/hooks/useCourseDistance';
import { useLocalization } from '@/hooks/useLocalization';
import { getDaylight } from '@/lib/daylight';
import { spacing } from '@/theme/tokens';

function StatTile({ value, caption }: { value: string; caption: string }): ReactNode {
  return (
    <View accessible style={styles.cell}>
      <Card style={styles.tile}>
        <Text variant="numeral" color="accent" isCentered>
          {value}
        </Text>
        <Text variant="secondary" color="textMuted" isCentered>
          {caption}
        </Text>
      </Card>
    </View>
  );
}

export function CourseStats({ course, date }: { course: Course; date: string }): ReactNode {
  const { t, units, formatDistanceValue, formatInstant } = useLocalization();
  const distance = useCourseDistance(course);
  const daylight = getDaylight(course, date);

  return (
    <Row wraps style={styles.row}>
      {course.holes !== null && (
        <StatTile value={String(course.holes)} caption={t('course.holes')} />
      )}
      {course.par !== null && <StatTile value={String(course.par)} caption={t('course.par')} />}
      {distance && <StatTile value={formatDistanceValue(distance)} caption={t(`units.${units}`)} />}
      {daylight.kind === 'sunset' ? (
        <StatTile
          value={formatInstant(daylight.sunsetMs, course.timezone)}
          caption={t('course.sunset')}
        />
      ) : (
        <StatTile
          value={t(`course.daylightHours.${daylight.kind}`)}
          caption={t('course.daylight')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  cell: { flexGrow: 1, minWidth: 60, maxWidth: '100%' },
  tile: { flexGrow: 1, gap: 0, paddingVertical: spacing.sm, paddingHorizontal: spacing.sm },
});
