import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addDays } from '@/lib/dates';
import { maxCourseCount, minRadiusKm, narrowRadius } from '@/lib/filters';
import { selectIsTodayOver } from '@/store/selectors/results';
import { selectToday } from '@/store/selectors/search';
import { filtersChanged } from '@/store/slices/search';
import { spacing } from '@/theme/tokens';

export function TomorrowOffer(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const today = useAppSelector(selectToday);
  if (!useAppSelector(selectIsTodayOver)) return null;

  const showTomorrow = (): void => void dispatch(filtersChanged({ date: addDays(today, 1) }));
  return (
    <View style={styles.offer}>
      <Banner
        icon="moon-outline"
        text={t('results.todayIsOver')}
        action={{ title: t('results.seeTomorrow'), onPress: showTomorrow }}
      />
    </View>
  );
}

export function CourseLimitNote(): ReactNode {
  const dispatch = useAppDispatch();
  const { t, formatRadius } = useLocalization();
  const radiusKm = useAppSelector((state) => state.search.filters.radiusKm);
  const narrowerRadiusKm = narrowRadius(radiusKm);
  return (
    <Column gap="md" style={styles.limit}>
      <Text variant="secondary" color="textMuted" isCentered>
        {t('results.limit', { count: maxCourseCount })}
      </Text>
      {radiusKm > minRadiusKm && (
        <Button
          title={t('results.narrowRadius', { radius: formatRadius(narrowerRadiusKm) })}
          onPress={() => dispatch(filtersChanged({ radiusKm: narrowerRadiusKm }))}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  offer: { paddingBottom: 10 },
  limit: { paddingTop: spacing.lg },
});
