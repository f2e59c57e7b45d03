import type { ReactNode } from 'react';
import type { Course, TeeTime } from '@/api/generated';
import { Button } from '@/components/ui/Button';
import { IconText } from '@/components/ui/IconText';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import type { DatedFilters } from '@/lib/filters';
import type { Localization } from '@/lib/localization';
import { explainNoMatch, type NoMatchExplanation } from '@/lib/noMatch';
import { selectIsDisconnected } from '@/store/selectors/results';
import { selectNowMs } from '@/store/selectors/search';
import { AlertButton } from './AlertButton';

function describeReason(
  explanation: NoMatchExplanation,
  filters: DatedFilters,
  localization: Localization,
): string {
  const { t, formatShortDate } = localization;
  switch (explanation.reason) {
    case 'bookingNotOpen':
      return t('noMatch.reasons.bookingNotOpen', { date: formatShortDate(explanation.opensOn) });
    case 'partySize':
      return t('noMatch.reasons.partySize', { count: filters.players });
    default:
      return t(`noMatch.reasons.${explanation.reason}`);
  }
}

function describeChange(explanation: NoMatchExplanation, localization: Localization): string {
  const { t, formatShortDate } = localization;
  if (!('startCount' in explanation)) {
    return explanation.change
      ? t('noMatch.tryDate', { date: formatShortDate(explanation.change.date) })
      : '';
  }
  const { reason, startCount: count, change } = explanation;
  if (reason === 'later' || reason === 'earlier') return t(`noMatch.${reason}`, { count });
  if (reason === 'partySize') return t('noMatch.otherParty', { count: change.players ?? 0 });
  return t('noMatch.otherTimes', { count });
}

interface NoMatchActionsProps {
  course: Course;
  /** All of the date's tee times. */
  teeTimes: TeeTime[];
  filters: DatedFilters;
  onChangeFilters: (change: Partial<DatedFilters>) => void;
}

/** Says why nothing matches, and offers the change of filters or an alert. */
export function NoMatchActions({
  course,
  teeTimes,
  filters,
  onChangeFilters,
}: NoMatchActionsProps): ReactNode {
  const localization = useLocalization();
  const nowMs = useAppSelector(selectNowMs);
  const isDisconnected = useAppSelector(selectIsDisconnected);
  const explanation = explainNoMatch(teeTimes, course, filters, nowMs);
  const { change } = explanation;

  return (
    <>
      <Column gap="xs">
        <IconText
          icon="time-outline"
          variant="control"
          color="text"
          iconColor="textMuted"
          text={localization.t('noMatch.title')}
        />
        <Text variant="secondary" color="textMuted">
          {describeReason(explanation, filters, localization)}
        </Text>
      </Column>
      {!isDisconnected && (
        <Row wraps>
          {change && (
            <Button
              variant="compactAccent"
              title={describeChange(explanation, localization)}
              onPress={() => onChangeFilters(change)}
            />
          )}
          <AlertButton course={course} filters={filters} />
        </Row>
      )}
    </>
  );
}
