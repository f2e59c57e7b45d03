import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Course } from '@/api/generated';
import { FavoriteButton } from '@/components/course/FavoriteButton';
import { CourseHeading } from '@/components/search/CourseHeading';
import { CardAvailability } from '@/components/teeTimes/CardAvailability';
import { TeeTimeGridSkeleton } from '@/components/teeTimes/TeeTimeGrid';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Fill, Row } from '@/components/ui/Stacks';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { useCourse } from '@/hooks/useCourse';
import { useCourseDay } from '@/hooks/useCourseDay';
import { useCourseToday } from '@/hooks/useCourseToday';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { clampSearchDate } from '@/lib/dates';
import { buildCoursePath } from '@/lib/routes';
import { removeFavorite } from '@/store/favoriteActions';
import { selectSearchDate } from '@/store/selectors/search';
import type { FavoriteCourse } from '@/store/storage/schemas';
import { minTouchSize } from '@/theme/tokens';

/** "Today" is today at the course, which can be in another time zone than the search. */
function NextTimes({ course }: { course: Course }): ReactNode {
  const searchFilters = useAppSelector((state) => state.search.filters);
  const searchDate = useAppSelector(selectSearchDate);
  const { formatShortDate } = useLocalization();
  const today = useCourseToday(course);
  const filters = { ...searchFilters, date: clampSearchDate(searchFilters.date, today) };
  const matches = useCourseDay(course, filters);
  return (
    <>
      {filters.date !== searchDate && (
        <IconText icon="calendar-outline" text={formatShortDate(filters.date)} />
      )}
      <CardAvailability course={course} matches={matches} filters={filters} />
    </>
  );
}

export function FavoriteRow({ favorite }: { favorite: FavoriteCourse }): ReactNode {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { t } = useLocalization();
  const { courseId, name } = favorite;
  const { course, problem, retry } = useCourse(courseId);
  const openCourse = (): void => router.navigate(buildCoursePath(courseId));
  const deleteFavorite = (): void => dispatch(removeFavorite(favorite));

  return (
    <RowGroup>
      <SwipeToDelete name={name} onDelete={deleteFavorite}>
        <Card style={styles.card} onPress={openCourse}>
          <Row style={styles.heading}>
            <Fill>
              {course ? (
                <CourseHeading course={course} reservedWidth={minTouchSize} onPress={openCourse} />
              ) : (
                <Text variant="heading" reservedWidth={minTouchSize}>
                  {name}
                </Text>
              )}
            </Fill>
            <FavoriteButton name={name} isFavorite onToggle={deleteFavorite} />
          </Row>
          {course && <NextTimes course={course} />}
          {!course && !problem && <TeeTimeGridSkeleton />}
          {problem && (
            <IconText icon="alert-circle-outline" text={t(`favorites.problems.${problem}`)} />
          )}
          {problem === 'unreachable' && (
            <Button variant="compact" icon="refresh" title={t('common.retry')} onPress={retry} />
          )}
        </Card>
      </SwipeToDelete>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  // The group around the swiping card draws the border.
  card: { borderWidth: 0, borderRadius: 0 },
  heading: { alignItems: 'flex-start' },
});
