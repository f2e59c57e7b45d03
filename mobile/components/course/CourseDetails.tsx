import { useState, type ReactNode } from 'react';
import type { Course } from '@/api/generated';
import { ConnectionBanner } from '@/components/search/ConnectionBanner';
import { PlayersControl } from '@/components/teeTimes/PlayersControl';
import { useCourseDay } from '@/hooks/useCourseDay';
import { useCourseToday } from '@/hooks/useCourseToday';
import { useAppSelector } from '@/hooks/useStore';
import { clampSearchDate } from '@/lib/dates';
import { noTimeLimits, type DatedFilters } from '@/lib/filters';
import { isLive } from '@/lib/results';
import { BookingMethods } from './BookingMethods';
import { CourseDayStrip } from './CourseDayStrip';
import { CourseFacilities } from './CourseFacilities';
import { CourseLocation } from './CourseLocation';
import { CourseStats } from './CourseStats';
import { CourseTeeTimes } from './CourseTeeTimes';
import { CourseTitle } from './CourseTitle';

interface CourseDetailsProps {
  course: Course;
  /** Null takes the date of the search. */
  initialDate: string | null;
}

export function CourseDetails({ course, initialDate }: CourseDetailsProps): ReactNode {
  const searchFilters = useAppSelector((state) => state.search.filters);
  const today = useCourseToday(course);
  const [chosenDate, setChosenDate] = useState(initialDate ?? searchFilters.date);
  const [players, setPlayers] = useState(searchFilters.players);
  const date = clampSearchDate(chosenDate, today);

  // The grid shows the whole day for the party. The search's other filters apply to the day strip.
  const filters = { ...searchFilters, date, players };
  const gridFilters = { ...filters, ...noTimeLimits };
  const matches = useCourseDay(course, gridFilters);

  function changeFilters(change: Partial<DatedFilters>): void {
    setChosenDate(change.date ?? date);
    setPlayers(change.players ?? players);
  }

  return (
    <>
      {isLive(course) && <ConnectionBanner />}
      <CourseTitle course={course} fetchedAtMs={matches.sheet?.fetchedAtMs} />
      <CourseStats course={course} date={date} />
      {isLive(course) && (
        <>
          <CourseDayStrip course={course} filters={filters} onSelect={setChosenDate} />
          <PlayersControl players={players} onChange={setPlayers} />
          <CourseTeeTimes
            course={course}
            matches={matches}
            filters={filters}
            onChangeFilters={changeFilters}
          />
        </>
      )}
      <BookingMethods course={course} />
      <CourseLocation course={course} />
      <CourseFacilities course={course} />
    </>
  );
}
