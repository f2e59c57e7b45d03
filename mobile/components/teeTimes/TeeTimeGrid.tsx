import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { Course, TeeTime } from '@/api/generated';
import { cardInset } from '@/components/ui/Card';
import { Grid, useColumnCount } from '@/components/ui/Grid';
import { Skeleton } from '@/components/ui/Skeleton';
import { finishesInDaylight, getDaylight } from '@/lib/daylight';
import { buildTeeTimePath } from '@/lib/routes';
import { getLocalDate } from '@/lib/slots';
import { TeeTimeChip } from './TeeTimeChip';

const minChipWidth = 100;
const maxColumnCount = 3;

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
  const columnCount = useColumnCount(minChipWidth, maxColumnCount, cardInset);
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
  const columnCount = useColumnCount(minChipWidth, maxColumnCount, cardInset);
  return (
    <Grid columnCount={columnCount}>
      {Array.from({ length: rowCount * columnCount }, (_, index) => (
        <Skeleton key={index} height={55} />
      ))}
    </Grid>
  );
}
