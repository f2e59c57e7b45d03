import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { ConnectionBanner } from '@/components/search/ConnectionBanner';
import { FilterSummary } from '@/components/search/FilterSummary';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stacks';
import { StateMessage } from '@/components/ui/StateMessage';
import { TitleRow } from '@/components/ui/TitleRow';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { AlertList } from './AlertList';
import { FavoriteRow } from './FavoriteRow';

export function FavoritesScreen(): ReactNode {
  const router = useRouter();
  const { t } = useLocalization();
  const favorites = useAppSelector((state) => state.favorites);
  const alerts = useAppSelector((state) => state.alerts);

  return (
    <Screen>
      <ScrollBody isAboveBar>
        <TitleRow title={t('tabs.favorites')} />
        {alerts.length > 0 && <AlertList alerts={alerts} />}
        {favorites.length > 0 ? (
          <Column>
            <ConnectionBanner />
            <FilterSummary mode="favorites" />
            {favorites.map((favorite) => (
              <FavoriteRow key={favorite.courseId} favorite={favorite} />
            ))}
          </Column>
        ) : (
          <StateMessage
            icon="star-outline"
            title={t('favorites.emptyTitle')}
            body={t('favorites.emptyBody')}
            actions={[{ title: t('favorites.findCourses'), onPress: () => router.navigate('/') }]}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
