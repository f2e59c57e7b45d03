import type { ReactNode } from 'react';
import type { Course } from '@/api/generated';
import { IconText } from '@/components/ui/IconText';
import { useLocalization } from '@/hooks/useLocalization';

export function TimeZoneNote({ course, date }: { course: Course; date: string }): ReactNode {
  const timeZoneText = useLocalization().formatTimeZone(course.timezone, date);
  return timeZoneText && <IconText icon="globe-outline" variant="caption" text={timeZoneText} />;
}
