import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { addDays } from '@/lib/dates';
import { selectIsTodayOver } from '@/store/selectors/results';
import { selectToday } from '@/store/selectors/search';
import { filtersChanged } from '@/store/slices/search';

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

const styles = StyleSheet.create({ offer: { paddingBottom: 10 } });
