import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { TeeTimeGridSkeleton } from '@/components/teeTimes/TeeTimeGrid';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stacks';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectConnectionProblem, selectShownSearch } from '@/store/selectors/results';
import { selectLocationProblem } from '@/store/selectors/search';
import { searchRetried } from '@/store/slices/results';
import { NoCoursesMessage } from './NoCoursesMessage';

const skeletonNameWidths = ['62%', '48%', '70%', '55%'] as const;

function LoadingCards(): ReactNode {
  const { t } = useLocalization();
  return (
    <Column accessible role="progressbar" aria-label={t('search.findingCourses')}>
      {skeletonNameWidths.map((width) => (
        <Card key={width}>
          <Skeleton height={20} width={width} />
          <Skeleton height={14} width="35%" />
          <TeeTimeGridSkeleton />
        </Card>
      ))}
    </Column>
  );
}

/** Replaces the list of a search that has no courses to show. */
export function SearchPlaceholder(): ReactNode {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { t, formatRadius } = useLocalization();
  const locationProblem = useAppSelector(selectLocationProblem);
  const connectionProblem = useAppSelector(selectConnectionProblem);
  const search = useAppSelector(selectShownSearch);

  if (locationProblem) {
    return (
      <StateMessage
        icon="navigate-outline"
        title={t('location.title')}
        body={t(`location.${locationProblem}`)}
        actions={[{ title: t('common.choosePlace'), onPress: () => router.navigate('/places') }]}
      />
    );
  }
  if (connectionProblem) {
    return (
      <StateMessage
        icon="cloud-offline-outline"
        title={t(`connection.${connectionProblem}.title`)}
        body={t(`connection.${connectionProblem}.body`)}
        actions={[{ title: t('common.retry'), onPress: () => dispatch(searchRetried()) }]}
      />
    );
  }
  if (!search) return <LoadingCards />;

  const title = t('search.noCourses', { radius: formatRadius(search.filters.radiusKm) });
  return <NoCoursesMessage title={title} body={t('search.noCoursesBody')} />;
}
