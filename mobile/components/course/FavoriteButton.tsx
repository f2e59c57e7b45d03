import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useServices } from '@/services/ServicesContext';
import { addFavorite, removeFavorite } from '@/store/favoriteActions';

export function FavoriteButton({ courseId, name }: { courseId: string; name: string }): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const { playSelectionHaptic } = useServices();
  const favorite = useAppSelector((state) =>
    state.favorites.find((item) => item.courseId === courseId),
  );

  function toggleFavorite(): void {
    playSelectionHaptic();
    dispatch(favorite ? removeFavorite(favorite) : addFavorite(courseId, name));
  }

  return (
    <IconButton
      icon={favorite ? 'star' : 'star-outline'}
      size={24}
      label={t(favorite ? 'favorites.remove' : 'favorites.add', { name })}
      onPress={toggleFavorite}
    />
  );
}
