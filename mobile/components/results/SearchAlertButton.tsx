import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useAlertToggle } from '@/hooks/useAlertToggle';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import type { Origin } from '@/lib/origin';
import {
  selectIsDisconnected,
  selectResultItems,
  selectSearchProgress,
} from '@/store/selectors/results';
import { selectDatedFilters } from '@/store/selectors/search';

export function SearchAlertButton({ origin }: { origin: Origin }): ReactNode {
  const { t } = useLocalization();
  const filters = useAppSelector(selectDatedFilters);
  const items = useAppSelector(selectResultItems);
  const { liveCount, pendingCount } = useAppSelector(selectSearchProgress);
  const isDisconnected = useAppSelector(selectIsDisconnected);
  const { isOn, toggleAlert } = useAlertToggle({ target: { kind: 'search', ...origin }, filters });
  if (liveCount === 0 || isDisconnected) return null;

  return (
    <IconButton
      icon={isOn ? 'notifications' : 'notifications-outline'}
      label={t(isOn ? 'alerts.stopSearchAlert' : 'alerts.startSearchAlert')}
      // An alert announces what is new, so it first needs to know every current match.
      isDisabled={!isOn && pendingCount > 0}
      onPress={() => toggleAlert(items.flatMap((item) => item.teeTimes))}
    />
  );
}
