import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { maxCourseCount, minRadiusKm, narrowRadius } from '@/lib/filters';
import { filtersChanged } from '@/store/slices/search';
import { spacing } from '@/theme/tokens';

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
  limit: { paddingTop: spacing.lg },
});
