import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StateMessage } from '@/components/ui/StateMessage';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { maxRadiusKm, widenRadius } from '@/lib/filters';
import { filtersChanged } from '@/store/slices/search';

/** The empty state of a search, with the ways to broaden it. */
export function NoCoursesMessage({ title, body }: { title: string; body: string }): ReactNode {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { t, formatRadius } = useLocalization();
  const { radiusKm, types } = useAppSelector((state) => state.search.filters);
  const widerRadiusKm = widenRadius(radiusKm);

  const widen = {
    title: t('search.widenRadius', { radius: formatRadius(widerRadiusKm) }),
    onPress: () => dispatch(filtersChanged({ radiusKm: widerRadiusKm })),
  };
  const showAllTypes = {
    title: t('search.showAllTypes'),
    onPress: () => dispatch(filtersChanged({ types: [] })),
  };
  const actions = [
    ...(radiusKm < maxRadiusKm ? [widen] : []),
    ...(types.length > 0 ? [showAllTypes] : []),
    { title: t('search.changePlace'), onPress: () => router.navigate('/places') },
  ];
  return <StateMessage icon="golf-outline" title={title} body={body} actions={actions} />;
}
