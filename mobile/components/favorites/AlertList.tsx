import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch } from '@/hooks/useStore';
import { describeTimeFilters } from '@/lib/descriptions';
import { joinSummary } from '@/lib/joinText';
import { createManualOrigin } from '@/lib/origin';
import { buildCoursePath } from '@/lib/routes';
import { removeAlert } from '@/store/alertActions';
import { filtersChanged, originChosen } from '@/store/slices/search';
import type { Alert } from '@/store/storage/schemas';

function AlertRow({ alert }: { alert: Alert }): ReactNode {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const localization = useLocalization();
  const { t, formatShortDate, formatRadius } = localization;
  const { target, filters } = alert;
  const place = (target.kind === 'search' && target.label) || t('alerts.savedPosition');
  const name =
    target.kind === 'course'
      ? target.name
      : t('alerts.searchTitle', { place, radius: formatRadius(filters.radiusKm) });
  const deleteAlert = (): void => dispatch(removeAlert(alert));

  function openTarget(): void {
    if (target.kind === 'course') {
      router.navigate(buildCoursePath(target.courseId, filters.date));
      return;
    }
    dispatch(originChosen(createManualOrigin({ ...target, label: place })));
    dispatch(filtersChanged(filters));
    router.navigate('/');
  }

  return (
    <SwipeToDelete name={name} onDelete={deleteAlert}>
      <ListRow
        icon="notifications"
        title={name}
        subtitle={joinSummary([
          formatShortDate(filters.date),
          ...describeTimeFilters(filters, localization),
        ])}
        accessory={
          <IconButton
            icon="trash-outline"
            size={20}
            color="textMuted"
            label={t('alerts.remove', { name })}
            onPress={deleteAlert}
          />
        }
        onPress={openTarget}
      />
    </SwipeToDelete>
  );
}

export function AlertList({ alerts }: { alerts: Alert[] }): ReactNode {
  const { t } = useLocalization();
  return (
    <Section title={t('alerts.title')}>
      <RowGroup>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </RowGroup>
      <Text variant="secondary" color="textMuted">
        {t('alerts.frequencyNote')}
      </Text>
    </Section>
  );
}
