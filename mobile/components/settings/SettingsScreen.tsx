import type { ReactNode } from 'react';
import { RadiusControl } from '@/components/filters/RadiusControl';
import { PlayersControl } from '@/components/teeTimes/PlayersControl';
import { DiamondRule } from '@/components/ui/DiamondRule';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TitleRow } from '@/components/ui/TitleRow';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { clearFavorites } from '@/store/favoriteActions';
import { clearRecentPlaces } from '@/store/placeActions';
import { settingsChanged } from '@/store/slices/settings';
import { settingsSchema, type Settings } from '@/store/storage/schemas';
import { DataCredits } from './DataCredits';
import { LocationPermissionRow } from './LocationPermissionRow';

const unitOptions = settingsSchema.shape.units.unwrap().options;
const themeOptions = settingsSchema.shape.theme.options;

export function SettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { t, units } = useLocalization();
  const settings = useAppSelector((state) => state.settings);
  const recentPlaces = useAppSelector((state) => state.recentPlaces);
  const favorites = useAppSelector((state) => state.favorites);
  const changeSettings = (changedSettings: Partial<Settings>): void =>
    void dispatch(settingsChanged(changedSettings));

  return (
    <Screen>
      <ScrollBody isAboveBar>
        <TitleRow title={t('tabs.settings')} />
        <Section title={t('settings.units')}>
          <SegmentedControl
            label={t('settings.units')}
            segments={unitOptions.map((value) => ({
              value,
              title: t(`settings.unitNames.${value}`),
            }))}
            value={units}
            onChange={(value) => changeSettings({ units: value })}
          />
        </Section>
        <PlayersControl
          title={t('settings.defaultPlayers')}
          players={settings.defaultPlayers}
          onChange={(defaultPlayers) => changeSettings({ defaultPlayers })}
        />
        <RadiusControl
          title={t('settings.defaultRadius')}
          radiusKm={settings.defaultRadiusKm}
          onChange={(defaultRadiusKm) => changeSettings({ defaultRadiusKm })}
        />
        <Section title={t('settings.theme')}>
          <SegmentedControl
            label={t('settings.theme')}
            segments={themeOptions.map((value) => ({
              value,
              title: t(`settings.themes.${value}`),
            }))}
            value={settings.theme}
            onChange={(theme) => changeSettings({ theme })}
          />
        </Section>
        <Section title={t('settings.onThisPhone')}>
          <RowGroup>
            <LocationPermissionRow />
            <ListRow
              icon="time-outline"
              title={t('settings.clearRecents')}
              titleColor="danger"
              isDisabled={recentPlaces.length === 0}
              onPress={() => dispatch(clearRecentPlaces(recentPlaces))}
            />
            <ListRow
              icon="star-outline"
              title={t('settings.clearFavorites')}
              titleColor="danger"
              isDisabled={favorites.length === 0}
              onPress={() => dispatch(clearFavorites(favorites))}
            />
          </RowGroup>
        </Section>
        <DataCredits />
        <DiamondRule />
        <Text variant="secondary" color="textMuted" isCentered>
          {t('settings.privacy')}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
