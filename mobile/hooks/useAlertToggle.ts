import type { Course, TeeTime } from '@/api/generated';
import type { DatedFilters } from '@/lib/filters';
import { addAlert, removeAlert } from '@/store/alertActions';
import { getAlertKey, type AlertQuery } from '@/store/slices/alerts';
import { useAppDispatch, useAppSelector } from './useStore';

interface AlertToggle {
  isOn: boolean;
  toggleAlert: (currentMatches: TeeTime[]) => void;
}

export function buildCourseAlertQuery(course: Course, filters: DatedFilters): AlertQuery {
  const { id: courseId, name, timezone } = course;
  return { target: { kind: 'course', courseId, name, timezone }, filters };
}

export function useAlertToggle(query: AlertQuery): AlertToggle {
  const dispatch = useAppDispatch();
  const key = getAlertKey(query);
  const alert = useAppSelector((state) => state.alerts.find((item) => getAlertKey(item) === key));

  function toggleAlert(currentMatches: TeeTime[]): void {
    if (alert) dispatch(removeAlert(alert));
    else void dispatch(addAlert(query, currentMatches));
  }

  return { isOn: alert !== undefined, toggleAlert };
}
