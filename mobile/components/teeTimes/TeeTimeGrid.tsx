import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { Course, TeeTime } from '@/api/generated';
import { cardInset } from '@/components/ui/Card';
import { Grid, useColumnCount } from '@/components/ui/Grid';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLocalization } from '@/hooks/useLocalization';
import { finishesInDaylight, getDaylight } from '@/lib/daylight';
import { buildTeeTimePath } from '@/lib/routes';
import { getLocalDate } from '@/lib/slots';
import { TeeTimeChip } from './TeeTimeChip';

const minChipWidths = { clock24Hour: 82, clock12Hour: 100 };
const maxColumnCount = 3;

function useChipColumnCount(): number {
  const { uses24HourClock } = useLocalization();
  const minChipWidth = uses24HourClock ? minChipWidths.clock24Hour : minChipWidths.clock12Hour;
  return useColumnCount(minChipWidth, maxColumnCount, cardInset);
}

interface TeeTimeGridProps {
  /** All of one date. */
  teeTimes: TeeTime[];
  course: Course;
  players: number;
  /** Replaces opening the Tee Time Sheet. */
  onSelect?: (teeTime: TeeTime) => void;
}

export function TeeTimeGrid({ teeTimes, course, players, onSelect }: TeeTimeGridProps): ReactNode {
  const router = useRouter();
  const columnCount = useChipColumnCount();
  if (!teeTimes[0]) return null;

  const daylight = getDaylight(course, getLocalDate(teeTimes[0]));
  const openSheet = (teeTime: TeeTime): void => router.navigate(buildTeeTimePath(teeTime, players));
  return (
    <Grid columnCount={columnCount}>
      {teeTimes.map((teeTime) => (
        <TeeTimeChip
          key={teeTime.id}
          teeTime={teeTime}
          course={course}
          endsAfterSunset={!finishesInDaylight(teeTime, course, daylight)}
          showsSide={teeTimes.some(
            (other) => other !== teeTime && other.startsAt === teeTime.startsAt,
          )}
          onPress={() => (onSelect ?? openSheet)(teeTime)}
        />
      ))}
    </Grid>
  );
}

export function TeeTimeGridSkeleton({ rowCount = 1 }: { rowCount?: number }): ReactNode {
  const columnCount = useChipColumnCount();
  return (
    <Grid columnCount={columnCount}>
      {Array.from({ length: rowCount * columnCount }, (_, index) => (
        <Skeleton key={index} height={55} />
      ))}
    </Grid>
  );
}
