import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, type ListRenderItem } from 'react-native';
import { SearchList } from '@/components/search/SearchList';
import { SearchPlaceholder } from '@/components/search/SearchPlaceholder';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { maxCourseCount } from '@/lib/filters';
import type { ResultItem } from '@/lib/results';
import { updateDeviceOrigin } from '@/store/locating';
import { selectSortedItems } from '@/store/selectors/results';
import { resultsPulled } from '@/store/slices/results';
import { useColors } from '@/theme/ThemeContext';
import { CourseCard } from './CourseCard';
import { CourseLimitNote } from './CourseLimitNote';
import { TomorrowOffer } from './TomorrowOffer';
import { useStableOrder } from './useStableOrder';

const renderCard: ListRenderItem<ResultItem> = ({ item }) => <CourseCard item={item} />;

export function ResultsList({ header }: { header: ReactElement }): ReactNode {
  const dispatch = useAppDispatch();
  const colors = useColors();
  const items = useAppSelector(selectSortedItems);
  const isPullRefreshing = useAppSelector((state) => state.results.isPullRefreshing);
  const { orderedItems, interactionHandlers } = useStableOrder(items);

  function refreshResults(): void {
    dispatch(resultsPulled());
    void dispatch(updateDeviceOrigin());
  }

  return (
    <SearchList
      testID="results-list"
      header={header}
      introduction={<TomorrowOffer />}
      data={orderedItems}
      renderItem={renderCard}
      ListEmptyComponent={SearchPlaceholder}
      ListFooterComponent={items.length >= maxCourseCount ? CourseLimitNote : null}
      refreshControl={
        <RefreshControl
          refreshing={isPullRefreshing}
          onRefresh={refreshResults}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
      {...interactionHandlers}
    />
  );
}
