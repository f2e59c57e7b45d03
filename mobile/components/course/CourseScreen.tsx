import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Fill, Row } from '@/components/ui/Stacks';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useCourse } from '@/hooks/useCourse';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { courseParamsSchema } from '@/lib/routes';
import { addFavorite, removeFavorite } from '@/store/favoriteActions';
import { shareCourse } from '@/store/handOffs';
import { selectFavorite } from '@/store/selectors/favorites';
import { spacing } from '@/theme/tokens';
import { CourseDetails } from './CourseDetails';
import { CoursePlaceholder } from './CoursePlaceholder';
import { FavoriteButton } from './FavoriteButton';

export function CourseScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const { t } = useLocalization();
  const { id, date } = courseParamsSchema.parse(useLocalSearchParams());
  const { course, problem, retry } = useCourse(id);
  const favorite = useAppSelector((state) => selectFavorite(state, id));

  return (
    <Screen>
      <Row gap="xs" style={styles.bar}>
        <IconButton icon="chevron-back" size={26} label={t('common.back')} onPress={closeScreen} />
        <Fill />
        {course && (
          <>
            <IconButton
              icon="share-outline"
              size={24}
              label={t('course.share')}
              onPress={() => void dispatch(shareCourse(course))}
            />
            <FavoriteButton
              name={course.name}
              isFavorite={favorite !== undefined}
              onToggle={() => dispatch(favorite ? removeFavorite(favorite) : addFavorite(course))}
            />
          </>
        )}
      </Row>
      <ScrollBody>
        {course ? (
          <CourseDetails key={`${course.id}/${date}`} course={course} initialDate={date} />
        ) : (
          <CoursePlaceholder problem={problem} onRetry={retry} />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: spacing.xs + 2 } });
