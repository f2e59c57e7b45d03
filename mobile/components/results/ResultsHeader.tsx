import type { ReactNode } from 'react';
import { SearchHeader } from '@/components/search/SearchHeader';
import { SearchStatus } from '@/components/search/SearchStatus';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Fill, Row } from '@/components/ui/Stacks';
import { useAlertToggle } from '@/hooks/useAlertToggle';
import { useLayout } from '@/hooks/useLayout';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { Origin } from '@/lib/origin';
import { sortOrders } from '@/lib/sorting';
import {
  selectIsDisconnected,
  selectResultItems,
  selectSearchProgress,
} from '@/store/selectors/results';
import { selectDatedFilters } from '@/store/selectors/search';
import { sortOrderChosen } from '@/store/slices/search';

function SearchAlertButton({ origin }: { origin: Origin }): ReactNode {
  const { t } = useLocalization();
  const filters = useAppSelector(selectDatedFilters);
  const items = useAppSelector(selectResultItems);
  const { liveCount, pendingCount } = useAppSelector(selectSearchProgress);
  const isDisconnected = useAppSelector(selectIsDisconnected);
  const { isOn, toggle } = useAlertToggle({ target: { kind: 'search', ...origin }, filters });
  if (liveCount === 0 || isDisconnected) return null;

  return (
    <IconButton
      icon={isOn ? 'notifications' : 'notifications-outline'}
      label={t(isOn ? 'alerts.stopSearchAlert' : 'alerts.startSearchAlert')}
      // An alert announces what is new, so it first needs to know every current match.
      isDisabled={!isOn && pendingCount > 0}
      onPress={() => toggle(items.flatMap((item) => item.teeTimes))}
    />
  );
}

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

  return (
    <SearchHeader mode="results" accessory={origin && <SearchAlertButton origin={origin} />}>
      {isLargeText ? (
        <Column>
          {sortControl}
          {mapToggle}
        </Column>
      ) : (
        <Row>
          <Fill>{sortControl}</Fill>
          {mapToggle}
        </Row>
      )}
      <SearchStatus />
    </SearchHeader>
  );
}
