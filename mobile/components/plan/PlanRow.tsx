import { useRouter } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { CourseHeading } from '@/components/search/CourseHeading';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { useCourseDays } from '@/hooks/useCourseDays';
import { useAppSelector } from '@/hooks/useStore';
import { findCheapestDate } from '@/lib/plan';
import type { ResultItem } from '@/lib/results';
import { buildCoursePath } from '@/lib/routes';
import { selectPlanDates } from '@/store/selectors/search';
import { PlanCell } from './PlanCell';
import { planCellGap, usePlanLayout } from './usePlanLayout';

export const PlanRow = memo(function PlanRow({ item }: { item: ResultItem }): ReactNode {
  const router = useRouter();
  const { course, distance } = item;
  const dates = useAppSelector(selectPlanDates);
  const filters = useAppSelector((state) => state.search.filters);
  const layout = usePlanLayout(dates.length);
  const days = useCourseDays(course, dates, filters);
  const cheapestDate = findCheapestDate(days);

  return (
    <Card>
      <CourseHeading
        course={course}
        distance={distance}
        onPress={() => router.navigate(buildCoursePath(course.id))}
      />
      <Grid columnCount={layout.columnCount} gap={planCellGap}>
        {days.map((day) => (
          <PlanCell
            key={day.date}
            course={course}
            day={day}
            isCheapest={day.date === cheapestDate}
            layoutKind={layout.kind}
          />
        ))}
      </Grid>
    </Card>
  );
});
