import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StatusDot } from '@/components/ui/Badges';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { describeOrigin } from '@/lib/descriptions';
import { joinSummary } from '@/lib/joinText';
import {
  selectIsDisconnected,
  selectSearchProgress,
  selectShownSearch,
} from '@/store/selectors/results';
import { selectNowMs } from '@/store/selectors/search';
import type { LoadedSearch } from '@/store/slices/results';
import { createThemedStyles } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

function StatusText({ text }: { text: string }): ReactNode {
  return (
    <Text variant="secondary" color="textMuted">
      {text}
    </Text>
  );
}

function SavedStatus({ search }: { search: LoadedSearch }): ReactNode {
  const localization = useLocalization();
  const { t, formatAge, formatShortDate } = localization;
  const nowMs = useAppSelector(selectNowMs);
  const { oldestFetchMs } = useAppSelector(selectSearchProgress);
  const isDeviceOrigin = search.origin.source === 'device';
  const text = joinSummary([
    t('results.saved', { age: formatAge(nowMs - (oldestFetchMs ?? search.loadedAtMs)) }),
    isDeviceOrigin ? t('results.lastLocation') : describeOrigin(search.origin, localization),
    formatShortDate(search.filters.date),
  ]);
  return <StatusText text={text} />;
}

function LiveStatus(): ReactNode {
  const styles = useStyles();
  const { t, formatAge } = useLocalization();
  const nowMs = useAppSelector(selectNowMs);
  const { courseCount, liveCount, pendingCount, availableCount, oldestFetchMs } =
    useAppSelector(selectSearchProgress);

  if (pendingCount > 0) {
    const text = t('results.checking', { pendingCount, count: liveCount });
    const width = `${(100 * (liveCount - pendingCount)) / liveCount}%` as const;
    return (
      <View accessible role="progressbar" aria-label={text}>
        <StatusText text={text} />
        <View style={styles.track}>
          <View style={[styles.progress, { width }]} />
        </View>
      </View>
    );
  }

  const text = joinSummary([
    liveCount > 0
      ? t('results.withTimes', { availableCount, count: courseCount })
      : t('results.contactOnly', { count: courseCount }),
    oldestFetchMs !== null && t('common.updated', { age: formatAge(nowMs - oldestFetchMs) }),
  ]);
  return (
    <Row>
      <StatusDot isLive={availableCount > 0} />
      <StatusText text={text} />
    </Row>
  );
}

/** One line on the progress and the age of the results. */
export function SearchStatus(): ReactNode {
  const styles = useStyles();
  const search = useAppSelector(selectShownSearch);
  const isDisconnected = useAppSelector(selectIsDisconnected);
  if (!search?.courses.length) return null;
  return (
    <View style={styles.status}>
      {isDisconnected ? <SavedStatus search={search} /> : <LiveStatus />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  status: { paddingBottom: spacing.xs },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -5,
    height: 2,
    backgroundColor: colors.border,
  },
  progress: { height: 2, backgroundColor: colors.accentFill },
}));
