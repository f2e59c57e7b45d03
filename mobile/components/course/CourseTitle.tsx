import type { ReactNode } from 'react';
import type { Course } from '@/api/generated';
import { StatusDot, Tag } from '@/components/ui/Badges';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { describeCourseTags, describeTown } from '@/lib/descriptions';
import { isLive } from '@/lib/results';
import { selectNowMs } from '@/store/selectors/search';

export function CourseTitle({
  course,
  fetchedAtMs,
}: {
  course: Course;
  fetchedAtMs?: number;
}): ReactNode {
  const localization = useLocalization();
  const { t, formatAge } = localization;
  const nowMs = useAppSelector(selectNowMs);
  const town = describeTown(course);

  return (
    <Column gap="xs">
      <Text role="heading" variant="title">
        {course.name}
      </Text>
      <Row wraps>
        {town ? <Text color="textMuted">{town}</Text> : null}
        {describeCourseTags(course, localization).map((tag) => (
          <Tag key={tag} text={tag} />
        ))}
      </Row>
      <Row wraps>
        <Row>
          <StatusDot isLive={isLive(course)} />
          <Text variant="secondaryStrong" color={isLive(course) ? 'success' : 'textMuted'}>
            {t(`course.availabilityModes.${course.availabilityMode}`)}
          </Text>
        </Row>
        {fetchedAtMs !== undefined && (
          <Text variant="secondary" color="textMuted">
            {t('common.updated', { age: formatAge(nowMs - fetchedAtMs) })}
          </Text>
        )}
      </Row>
    </Column>
  );
}
