import { useState, type ReactNode } from 'react';
import type { Course, TeeTime } from '@/api/generated';
import { AlertButton } from '@/components/teeTimes/AlertButton';
import { UnavailableActions } from '@/components/teeTimes/ContactActions';
import { NoMatchActions } from '@/components/teeTimes/NoMatchActions';
import { TeeTimeGrid, TeeTimeGridSkeleton } from '@/components/teeTimes/TeeTimeGrid';
import { TimeZoneNote } from '@/components/teeTimes/TimeZoneNote';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { getDaylight } from '@/lib/daylight';
import { groupByDayPart, type DayPartGroup } from '@/lib/dayParts';
import { describeTimeFilters } from '@/lib/descriptions';
import { noTimeLimits, type DatedFilters } from '@/lib/filters';
import { joinSummary } from '@/lib/joinText';
import type { CourseMatches } from '@/lib/results';
import { getFullRoundHoles } from '@/lib/slots';

const collapsedTimeCount = 9;

interface GridProps {
  course: Course;
  filters: DatedFilters;
}

function DayPartSection({
  group,
  course,
  filters,
}: GridProps & { group: DayPartGroup }): ReactNode {
  const { t } = useLocalization();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownTimes = isExpanded ? group.teeTimes : group.teeTimes.slice(0, collapsedTimeCount);
  const hiddenCount = group.teeTimes.length - shownTimes.length;
  return (
    <Section title={t(`course.dayParts.${group.dayPart}`)}>
      <TeeTimeGrid teeTimes={shownTimes} course={course} players={filters.players} />
      {hiddenCount > 0 && (
        <Button
          variant="compactAccent"
          icon="chevron-down"
          title={t('course.showMoreTimes', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}

function AvailableTimes({
  teeTimes,
  course,
  filters,
}: GridProps & { teeTimes: TeeTime[] }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const [chosenHoles, setChosenHoles] = useState(filters.holes ?? getFullRoundHoles(course));
  const lengths = [...new Set(teeTimes.map((teeTime) => teeTime.holes))].sort(
    (first, second) => second - first,
  );
  const holes = lengths.includes(chosenHoles) ? chosenHoles : Math.max(...lengths);
  const timesOfLength = teeTimes.filter((teeTime) => teeTime.holes === holes);
  const groups = groupByDayPart(timesOfLength, course, getDaylight(course, filters.date));

  return (
    <>
      {lengths.length > 1 && (
        <SegmentedControl
          label={t('filters.roundLength')}
          segments={lengths.map((count) => ({ value: count, title: t('common.holes', { count }) }))}
          value={holes}
          onChange={setChosenHoles}
        />
      )}
      <TimeZoneNote course={course} date={filters.date} />
      {groups.map((group) => (
        <DayPartSection key={group.dayPart} group={group} course={course} filters={filters} />
      ))}
      <Card>
        <Text variant="secondary" color="textMuted">
          {t('course.alertOffer', {
            filters: joinSummary(describeTimeFilters(filters, localization)),
          })}
        </Text>
        <AlertButton course={course} filters={filters} currentMatches={teeTimes} />
      </Card>
    </>
  );
}

interface CourseTeeTimesProps extends GridProps {
  /** The whole day's tee times for the party. */
  matches: CourseMatches;
  onChangeFilters: (change: Partial<DatedFilters>) => void;
}

export function CourseTeeTimes({
  course,
  matches,
  filters,
  onChangeFilters,
}: CourseTeeTimesProps): ReactNode {
  const { t } = useLocalization();
  switch (matches.status) {
    case 'available':
      return <AvailableTimes teeTimes={matches.teeTimes} course={course} filters={filters} />;
    case 'noneMatching':
      return (
        <Card>
          <NoMatchActions
            course={course}
            teeTimes={matches.sheet?.teeTimes ?? []}
            filters={{ ...filters, ...noTimeLimits }}
            onChangeFilters={onChangeFilters}
          />
        </Card>
      );
    case 'unavailableError':
      return (
        <Card>
          <UnavailableActions course={course} date={filters.date} />
        </Card>
      );
    default:
      return (
        <Column accessible role="progressbar" aria-label={t('results.loadingTimes')}>
          <TeeTimeGridSkeleton rowCount={3} />
        </Column>
      );
  }
}
