import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { removeSavedPlace, savePlace } from '@/store/placeActions';
import { getPlaceKey, savedPlaceLabelled } from '@/store/slices/savedPlaces';
import type { PlaceDetails, SavedPlace } from '@/store/storage/schemas';
import { spacing } from '@/theme/tokens';

const maxLabelLength = 40;

/** Each keystroke is saved, so leaving the screen loses nothing. */
function LabelEditor({ place, onDone }: { place: SavedPlace; onDone: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const [label, setLabel] = useState(place.label === place.name ? '' : place.label);

  function changeLabel(text: string): void {
    setLabel(text);
    dispatch(savedPlaceLabelled({ id: place.id, label: text }));
  }

  return (
    <Column style={styles.editor}>
      <Text variant="secondary" color="textMuted">
        {t('places.label')}
      </Text>
      <TextField
        autoFocus
        icon="pricetag-outline"
        label={t('places.label')}
        placeholder={t('places.labelPlaceholder')}
        maxLength={maxLabelLength}
        returnKeyType="done"
        value={label}
        onChangeText={changeLabel}
        onSubmitEditing={onDone}
      />
      <Button variant="compactAccent" title={t('common.done')} onPress={onDone} />
    </Column>
  );
}

interface PlaceRowProps {
  place: PlaceDetails;
  icon: IconName;
  subtitle: string;
  onPress: () => void;
  /** Adds a button that edits the label of a saved place. */
  isRenamable?: boolean;
  /** Adds a button that removes a recent place. */
  onRemove?: () => void;
}

/** A place with its star. Starring saves it at once and offers a label. */
export function PlaceRow({
  place,
  icon,
  subtitle,
  onPress,
  isRenamable,
  onRemove,
}: PlaceRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const [isEditing, setIsEditing] = useState(false);
  const savedPlace = useAppSelector((state) =>
    state.savedPlaces.find((saved) => getPlaceKey(saved) === getPlaceKey(place)),
  );
  const values = { name: place.label };

  function toggleSaved(): void {
    dispatch(savedPlace ? removeSavedPlace(savedPlace) : savePlace(place));
    setIsEditing(!savedPlace);
  }

  const buttons = (
    <>
      {isRenamable && (
        <IconButton
          icon="create-outline"
          size={20}
          color="textMuted"
          label={t('places.rename', values)}
          onPress={() => setIsEditing(!isEditing)}
        />
      )}
      {onRemove && (
        <IconButton
          icon="close"
          size={20}
          color="textMuted"
          label={t('places.removeRecent', values)}
          onPress={onRemove}
        />
      )}
      <IconButton
        icon={savedPlace ? 'star' : 'star-outline'}
        color={savedPlace ? 'accent' : 'textMuted'}
        label={t(savedPlace ? 'places.unsave' : 'places.save', values)}
        onPress={toggleSaved}
      />
    </>
  );
  return (
    <View>
      <ListRow
        icon={icon}
        title={place.label}
        subtitle={subtitle}
        accessory={buttons}
        onPress={onPress}
      />
      {isEditing && savedPlace && (
        <LabelEditor place={savedPlace} onDone={() => setIsEditing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ editor: { paddingHorizontal: 14, paddingBottom: spacing.md } });
