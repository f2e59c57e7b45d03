import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ListRenderItem, type ViewToken } from 'react-native';
import { shallowEqual } from 'react-redux';
import { NoCoursesMessage } from '@/components/search/NoCoursesMessage';
import { SearchHeader } from '@/components/search/SearchHeader';
import { initialRowCount, SearchList } from '@/components/search/SearchList';
import { SearchPlaceholder } from '@/components/search/SearchPlaceholder';
import { SearchStatus } from '@/components/search/SearchStatus';
import { cardInset } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { IconText } from '@/components/ui/IconText';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useSheetLoading } from '@/hooks/useSheetLoading';
import { useAppSelector } from '@/hooks/useStore';
import type { ResultItem } from '@/lib/results';
import { priorities } from '@/store/availabilityLoads';
import {
  selectIsDisconnected,
  selectLiveItems,
  selectResultItems,
} from '@/store/selectors/results';
import { selectPlanDates } from '@/store/selectors/search';
import { spacing } from '@/theme/tokens';
import { PlanRow } from './PlanRow';
import { planCellGap, usePlanLayout } from './usePlanLayout';

/** Rows that a scroll only passes are not loaded. */
const viewabilityConfig = { minimumViewTime: 150, itemVisiblePercentThreshold: 1 };

const renderRow: ListRenderItem<ResultItem> = ({ item }) => <PlanRow item={item} />;

function DayHeadings({ dates }: { dates: string[] }): ReactNode {
  const { formatWeekdayAndDay } = useLocalization();
  const layout = usePlanLayout(dates.length);
  if (layout.kind !== 'table') return null;
  return (
    <View aria-hidden style={styles.dayHeadings}>
      <Grid columnCount={layout.columnCount} gap={planCellGap}>
        {dates.map((date) => (
          <Text key={date} variant="secondaryStrong" color="textMuted" isCentered>
            {formatWeekdayAndDay(date)}
          </Text>
        ))}
      </Grid>
    </View>
  );
}

function PlanPlaceholder(): ReactNode {
  const { t } = useLocalization();
  const hasCourses = useAppSelector((state) => selectResultItems(state).length > 0);
  if (!hasCourses) return <SearchPlaceholder />;
  return <NoCoursesMessage title={t('plan.noLiveTitle')} body={t('plan.noLiveBody')} />;
}

function PlanLegend(): ReactNode {
  const { t } = useLocalization();
  return (
    <View style={styles.legend}>
      <IconText icon="arrow-down-circle" iconColor="accent" text={t('plan.legend')} />
    </View>
  );
}

export function PlanScreen(): ReactNode {
  const items = useAppSelector(selectLiveItems);
  const dates = useAppSelector(selectPlanDates);
  const isDisconnected = useAppSelector(selectIsDisconnected);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const [visibleCount, setVisibleCount] = useState(initialRowCount);
  const visibleIds = useAppSelector(
    (state) =>
      selectLiveItems(state)
        .slice(firstVisibleIndex, firstVisibleIndex + visibleCount)
        .map((item) => item.course.id),
    shallowEqual,
  );
  useSheetLoading(visibleIds, dates, priorities.openedScreen);

  const trackVisibleRows = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setFirstVisibleIndex(viewableItems[0]?.index ?? 0);
    setVisibleCount(viewableItems.length || initialRowCount);
  }, []);

  const header = (
    <SearchHeader mode="plan">
      {isDisconnected && <SearchStatus />}
      {items.length > 0 && <DayHeadings dates={dates} />}
    </SearchHeader>
  );
  return (
    <Screen>
      <SearchList
        testID="plan-list"
        header={header}
        data={items}
        renderItem={renderRow}
        viewabilityConfig={viewabilityConfig}
        onViewableItemsChanged={trackVisibleRows}
        ListEmptyComponent={PlanPlaceholder}
        ListFooterComponent={items.length > 0 ? PlanLegend : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  dayHeadings: { paddingHorizontal: cardInset / 2, paddingTop: spacing.xs },
  legend: { paddingTop: spacing.md },
});
