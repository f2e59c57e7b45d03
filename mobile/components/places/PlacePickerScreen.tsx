import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stacks';
import { TextField } from '@/components/ui/TextField';
import { TitleRow } from '@/components/ui/TitleRow';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDeviceLocation } from '@/hooks/useDeviceLocation';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch } from '@/hooks/useStore';
import { openSystemSettings } from '@/store/handOffs';
import { choosePlace } from '@/store/placeActions';
import { isLocationProblem } from '@/store/slices/search';
import type { PlaceDetails } from '@/store/storage/schemas';
import { PlaceSuggestions } from './PlaceSuggestions';
import { StoredPlaces } from './StoredPlaces';

const maxQueryLength = 100;

export function PlacePickerScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const { t } = useLocalization();
  const params = useLocalSearchParams();
  const { isLocating, locateDevice } = useDeviceLocation();
  const [problem, setProblem] = useState(isLocationProblem(params.problem) ? params.problem : null);
  const [query, setQuery] = useState('');

  function selectPlace(place: PlaceDetails): void {
    dispatch(choosePlace(place));
    closeScreen();
  }

  function chooseDeviceLocation(): void {
    setProblem(null);
    locateDevice((newProblem) => (newProblem ? setProblem(newProblem) : closeScreen()));
  }

  const clearButton = (
    <IconButton
      icon="close-circle"
      size={18}
      color="textMuted"
      label={t('places.clear')}
      onPress={() => setQuery('')}
    />
  );
  const settingsAction = {
    title: t('tabs.settings'),
    label: t('settings.openSystemSettings'),
    onPress: () => void dispatch(openSystemSettings()),
  };
  return (
    // The scroll view avoids the keyboard on iOS, and this view does on Android.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.container}
    >
      <Screen>
        <ScrollBody automaticallyAdjustKeyboardInsets>
          <Column gap="md">
            <TitleRow title={t('places.title')}>
              <Button variant="plain" title={t('common.cancel')} onPress={closeScreen} />
            </TitleRow>
            <TextField
              autoFocus
              autoCorrect={false}
              icon="search"
              label={t('places.searchLabel')}
              placeholder={t('places.searchPlaceholder')}
              maxLength={maxQueryLength}
              returnKeyType="search"
              value={query}
              onChangeText={setQuery}
              accessory={query ? clearButton : null}
            />
            <PlaceSuggestions query={query.trim()} onChoose={selectPlace} />
            <RowGroup>
              <ListRow
                icon="navigate"
                title={t(isLocating ? 'location.locating' : 'common.useMyLocation')}
                isDisabled={isLocating}
                onPress={chooseDeviceLocation}
              />
            </RowGroup>
            {problem && (
              <Banner
                icon="information-circle-outline"
                text={t(`location.${problem}`)}
                action={problem === 'denied' ? settingsAction : undefined}
              />
            )}
          </Column>
          <StoredPlaces onChoose={selectPlace} />
        </ScrollBody>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
