import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Course } from '@/api/generated';
import { AccentBadge, Tag } from '@/components/ui/Badges';
import { Column, Fill, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import { describeCourseTags } from '@/lib/descriptions';
import type { Distance } from '@/lib/distance';
import { joinText } from '@/lib/joinText';
import { useLayout } from '@/theme/LayoutContext';

interface CourseHeadingProps {
  course: Course;
  distance?: Distance;
  /** The width of a control beside the heading. */
  reservedWidth?: number;
  onPress: () => void;
}

/** The top of a course card: name, town, type and distance. */
export function CourseHeading({
  course,
  distance,
  reservedWidth,
  onPress,
}: CourseHeadingProps): ReactNode {
  const localization = useLocalization();
  const { formatDistance, formatSpokenDistance } = localization;
  const { isLargeText } = useLayout();
  const town = course.municipality || course.province;
  const tags = describeCourseTags(course, localization);
  const badge = distance && <AccentBadge text={formatDistance(distance)} />;
  const label = joinText(
    [course.name, town, ...tags, distance && formatSpokenDistance(distance)],
    ', ',
  );

  return (
    <Touchable label={label} onPress={onPress}>
      <Column gap="xs">
        <Row style={styles.nameRow}>
          <Fill>
            <Text testID="course-name" variant="heading" reservedWidth={reservedWidth}>
              {course.name}
            </Text>
          </Fill>
          {!isLargeText && badge}
        </Row>
        <Row wraps>
          {town ? (
            <Text variant="secondary" color="textMuted" reservedWidth={reservedWidth}>
              {town}
            </Text>
          ) : null}
          {isLargeText && badge}
          {tags.map((tag) => (
            <Tag key={tag} text={tag} />
          ))}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({ nameRow: { alignItems: 'flex-start' } });
