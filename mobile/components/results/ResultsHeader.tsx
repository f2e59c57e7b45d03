import type { ReactNode } from 'react';
import { SearchHeader } from '@/components/search/SearchHeader';
import { SearchStatus } from '@/components/search/SearchStatus';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Fill, Row } from '@/components/ui/Stacks';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { sortOrders } from '@/lib/sorting';
import { selectHasNoCoursesToShow } from '@/store/selectors/results';
import { sortOrderChosen } from '@/store/slices/search';
import { useLayout } from '@/theme/LayoutContext';
import { SearchAlertButton } from './SearchAlertButton';

interface ResultsHeaderProps {
  isMapShown: boolean;
  onToggleMap: () => void;
}

export function ResultsHeader({ isMapShown, onToggleMap }: ResultsHeaderProps): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const { isLargeText } = useLayout();
  const origin = useAppSelector((state) => state.search.origin);
  const sortOrder = useAppSelector((state) => state.search.sortOrder);
  const hasListControls = !useAppSelector(selectHasNoCoursesToShow);

  const sortControl = (
    <SegmentedControl
      label={t('results.sortBy')}
      segments={sortOrders.map((value) => ({ value, title: t(`results.sortOrders.${value}`) }))}
      value={sortOrder}
      onChange={(value) => dispatch(sortOrderChosen(value))}
    />
  );
  const mapToggle = (
    <Button
      variant="compact"
      icon={isMapShown ? 'list-outline' : 'map-outline'}
      title={t(isMapShown ? 'results.list' : 'results.map')}
      onPress={onToggleMap}
    />
  );
  const listControls = isLargeText ? (
    <Column>
      {sortControl}
      {mapToggle}
    </Column>
  ) : (
    <Row>
      <Fill>{sortControl}</Fill>
      {mapToggle}
    </Row>
  );

  return (
    <SearchHeader mode="results" accessory={origin && <SearchAlertButton origin={origin} />}>
      {hasListControls && listControls}
      <SearchStatus />
    </SearchHeader>
  );
}
