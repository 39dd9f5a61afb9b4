import { useTranslation } from 'react-i18next';
import { CircleButton } from '@/components/common/CircleButton';
import { playSelectionHaptic } from '@/services/haptics/hapticsService';
import { toggleFavorite, useFavoritesStore } from '@/stores/favoritesStore';

export function FavoriteButton({ stationId }: { stationId: string }) {
  const { t } = useTranslation();
  const isFavorite = useFavoritesStore(({ favorites }) =>
    favorites.some((favorite) => favorite.stationId === stationId),
  );

  function handlePress() {
    playSelectionHaptic();
    toggleFavorite(stationId);
  }

  return (
    <CircleButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'favorite' : 'text'}
      label={t(isFavorite ? 'stations.removeFavorite' : 'stations.addFavorite')}
      aria-selected={isFavorite}
      onPress={handlePress}
    />
  );
}
