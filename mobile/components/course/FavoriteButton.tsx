import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/services/ServicesContext';

interface FavoriteButtonProps {
  name: string;
  isFavorite: boolean;
  onToggle: () => void;
}

export function FavoriteButton({ name, isFavorite, onToggle }: FavoriteButtonProps): ReactNode {
  const { t } = useLocalization();
  const { playSelectionHaptic } = useServices();

  function handlePress(): void {
    playSelectionHaptic();
    onToggle();
  }

  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      size={24}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add', { name })}
      onPress={handlePress}
    />
  );
}
