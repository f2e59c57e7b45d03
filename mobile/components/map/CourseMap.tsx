import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch } from '@/hooks/useStore';
import { useServices } from '@/services/ServicesContext';
import type { MapViewProps } from '@/services/types';
import { openWebPage } from '@/store/handOffs';
import { createThemedStyles, useThemeScheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

/** Mapbox's terms require these three links on every map. */
const attributions = [
  { key: 'map.mapbox', url: 'https://www.mapbox.com/about/maps/' },
  { key: 'map.openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'map.improve', url: 'https://apps.mapbox.com/feedback/' },
] as const;

/** At a larger size the links would cover the map. */
const maxAttributionFontScale = 1.1;

function Attribution(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  return (
    <Row wraps gap="xs" style={styles.attribution}>
      {attributions.map(({ key, url }) => (
        <Touchable
          key={key}
          role="link"
          label={t(key)}
          onPress={() => void dispatch(openWebPage(url))}
          style={styles.link}
        >
          <Text
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={maxAttributionFontScale}
            style={styles.linkText}
          >
            {t(key)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

interface CourseMapProps extends Omit<MapViewProps, 'colorScheme'> {
  style: StyleProp<ViewStyle>;
}

export function CourseMap({ style, ...mapProps }: CourseMapProps): ReactNode {
  const styles = useStyles();
  const { MapView } = useServices();
  const { t } = useLocalization();
  const colorScheme = useThemeScheme();

  if (!MapView) {
    return (
      <Column
        style={[
          styles.frame,
          styles.notice,
          { paddingBottom: mapProps.bottomInset + spacing.lg },
          style,
        ]}
      >
        <Icon name="map-outline" size={28} />
        <Text variant="bodyStrong" isCentered>
          {t('map.unavailableTitle')}
        </Text>
        <Text variant="secondary" color="textMuted" isCentered>
          {t('map.unavailableBody')}
        </Text>
      </Column>
    );
  }
  return (
    <View style={[styles.frame, style]}>
      <View style={StyleSheet.absoluteFill}>
        <MapView {...mapProps} colorScheme={colorScheme} />
      </View>
      <Attribution />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.raised },
  notice: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  attribution: { alignSelf: 'flex-start', rowGap: 0, paddingHorizontal: spacing.sm },
  link: { justifyContent: 'flex-start', paddingTop: spacing.sm },
  linkText: {
    fontSize: 10,
    overflow: 'hidden',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.card,
  },
}));
