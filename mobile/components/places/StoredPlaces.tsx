import type { ReactNode } from 'react';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { joinText } from '@/lib/joinText';
import { removeRecentPlace, removeSavedPlace } from '@/store/placeActions';
import type { PlaceDetails } from '@/store/storage/schemas';
import { PlaceRow } from './PlaceRow';

export function StoredPlaces({ onChoose }: { onChoose: (place: PlaceDetails) => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const savedPlaces = useAppSelector((state) => state.savedPlaces);
  const recentPlaces = useAppSelector((state) => state.recentPlaces);

  if (savedPlaces.length + recentPlaces.length === 0) {
    return (
      <Text variant="secondary" color="textMuted" isCentered>
        {t('places.hint')}
      </Text>
    );
  }
  return (
    <>
      {savedPlaces.length > 0 && (
        <Section title={t('places.saved')}>
          <RowGroup>
            {savedPlaces.map((place) => (
              <SwipeToDelete
                key={place.id}
                name={place.label}
                onDelete={() => dispatch(removeSavedPlace(place))}
              >
                <PlaceRow
                  isRenamable
                  place={place}
                  icon="bookmark-outline"
                  subtitle={joinText([place.label !== place.name && place.name, place.area], ', ')}
                  onPress={() => onChoose(place)}
                />
              </SwipeToDelete>
            ))}
          </RowGroup>
        </Section>
      )}
      {recentPlaces.length > 0 && (
        <Section title={t('places.recent')}>
          <RowGroup>
            {recentPlaces.map((place) => {
              const removePlace = (): void => dispatch(removeRecentPlace(place));
              return (
                <SwipeToDelete key={place.id} name={place.label} onDelete={removePlace}>
                  <PlaceRow
                    place={place}
                    icon="time-outline"
                    subtitle={place.area}
                    onPress={() => onChoose(place)}
                    onRemove={removePlace}
                  />
                </SwipeToDelete>
              );
            })}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
