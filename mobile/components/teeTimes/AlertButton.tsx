import type { ReactNode } from 'react';
import type { Course, TeeTime } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { buildCourseAlertQuery, useAlertToggle } from '@/hooks/useAlertToggle';
import { useLocalization } from '@/hooks/useLocalization';
import type { DatedFilters } from '@/lib/filters';

interface AlertButtonProps {
  course: Course;
  filters: DatedFilters;
  currentMatches?: TeeTime[];
}

export function AlertButton({ course, filters, currentMatches = [] }: AlertButtonProps): ReactNode {
  const { t } = useLocalization();
  const { isOn, toggleAlert } = useAlertToggle(buildCourseAlertQuery(course, filters));
  return (
    <Button
      variant={isOn ? 'compactAccent' : 'compact'}
      icon={isOn ? 'notifications' : 'notifications-outline'}
      title={t(isOn ? 'alerts.alertOn' : 'alerts.alertMe')}
      onPress={() => toggleAlert(currentMatches)}
    />
  );
}
