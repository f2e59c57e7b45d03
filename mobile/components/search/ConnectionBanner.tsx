import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectConnectionProblem } from '@/store/selectors/results';
import { searchRetried } from '@/store/slices/results';

export function ConnectionBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const problem = useAppSelector(selectConnectionProblem);
  if (!problem) return null;

  const retry = { title: t('common.retry'), onPress: () => dispatch(searchRetried()) };
  return (
    <Banner
      icon="cloud-offline-outline"
      iconColor="danger"
      text={t(`connection.${problem}.banner`)}
      action={problem === 'unreachable' ? retry : undefined}
    />
  );
}
