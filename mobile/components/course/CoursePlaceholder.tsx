import type { ReactNode } from 'react';
import { TeeTimeGridSkeleton } from '@/components/teeTimes/TeeTimeGrid';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stacks';
import { StateMessage } from '@/components/ui/StateMessage';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { CourseProblem } from '@/hooks/useCourse';
import { useLocalization } from '@/hooks/useLocalization';

interface CoursePlaceholderProps {
  /** Null while the course is loading. */
  problem: CourseProblem | null;
  onRetry?: () => void;
}

export function CoursePlaceholder({ problem, onRetry }: CoursePlaceholderProps): ReactNode {
  const closeScreen = useCloseScreen();
  const { t } = useLocalization();

  if (!problem) {
    return (
      <Column gap="md" accessible role="progressbar" aria-label={t('course.loading')}>
        <Skeleton height={32} width="70%" />
        <Skeleton height={16} width="45%" />
        <Skeleton height={64} />
        <TeeTimeGridSkeleton rowCount={3} />
      </Column>
    );
  }

  const goBack = { title: t('common.goBack'), onPress: closeScreen };
  if (problem === 'notFound') {
    return (
      <StateMessage
        icon="golf-outline"
        title={t('course.notFoundTitle')}
        body={t('course.notFoundBody')}
        actions={[goBack]}
      />
    );
  }
  return (
    <StateMessage
      icon="cloud-offline-outline"
      title={t(`connection.${problem}.title`)}
      body={t(`connection.${problem}.body`)}
      actions={
        problem === 'unreachable' && onRetry
          ? [{ title: t('common.retry'), onPress: onRetry }, goBack]
          : [goBack]
      }
    />
  );
}
