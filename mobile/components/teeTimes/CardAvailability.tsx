import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Course } from '@/api/generated';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch } from '@/hooks/useStore';
import type { DatedFilters } from '@/lib/filters';
import type { CourseMatches } from '@/lib/results';
import { pickDistinctStarts } from '@/lib/slots';
import { filtersChanged } from '@/store/slices/search';
import { ContactOnlyHint, UnavailableActions } from './ContactActions';
import { NoMatchActions } from './NoMatchActions';
import { TeeTimeGrid, TeeTimeGridSkeleton } from './TeeTimeGrid';
import { TimeZoneNote } from './TimeZoneNote';

const shownTimeCount = 3;

interface CardAvailabilityProps {
  course: Course;
  matches: CourseMatches;
  filters: DatedFilters;
}

/** The lower part of a course card: its next tee times, or why there are none. */
export function CardAvailability({ course, matches, filters }: CardAvailabilityProps): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();

  switch (matches.status) {
    case 'loading':
      return (
        <View accessible aria-label={t('results.loadingTimes')}>
          <TeeTimeGridSkeleton />
        </View>
      );
    case 'available':
      return (
        <>
          <TeeTimeGrid
            teeTimes={pickDistinctStarts(matches.teeTimes).slice(0, shownTimeCount)}
            course={course}
            players={filters.players}
          />
          <TimeZoneNote course={course} date={filters.date} />
        </>
      );
    case 'noneMatching':
      return (
        <NoMatchActions
          course={course}
          teeTimes={matches.sheet?.teeTimes ?? []}
          filters={filters}
          onChangeFilters={(change) => dispatch(filtersChanged(change))}
        />
      );
    case 'contactOnly':
      return <ContactOnlyHint course={course} />;
    case 'unavailableError':
      return <UnavailableActions course={course} date={filters.date} />;
  }
}
