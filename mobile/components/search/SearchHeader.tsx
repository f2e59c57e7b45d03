import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { Column, Fill, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { describeOrigin } from '@/lib/descriptions';
import { selectShownSearch } from '@/store/selectors/results';
import { minTouchSize, spacing } from '@/theme/tokens';
import { ConnectionBanner } from './ConnectionBanner';
import { FilterSummary } from './FilterSummary';

interface SearchHeaderProps {
  mode: 'results' | 'plan';
  /** Shown beside the place name. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function SearchHeader({ mode, accessory, children }: SearchHeaderProps): ReactNode {
  const router = useRouter();
  const localization = useLocalization();
  const { t } = localization;
  // Saved results are headed by their own place, not by one that could not be searched.
  const origin = useAppSelector((state) => selectShownSearch(state)?.origin ?? state.search.origin);
  const hasResults = useAppSelector((state) => selectShownSearch(state) !== null);
  if (!origin) return null;

  const place = describeOrigin(origin, localization);
  return (
    <Column style={styles.header}>
      {hasResults && <ConnectionBanner />}
      <Row>
        <Fill>
          <Touchable
            label={t('search.changePlaceLabel', { place })}
            onPress={() => router.navigate('/places')}
            style={styles.place}
          >
            <IconText
              icon={origin.source === 'device' ? 'navigate' : 'location'}
              text={t(`search.eyebrow.${mode}`)}
            />
            <Row>
              <Text variant="title" reservedWidth={minTouchSize}>
                {place}
              </Text>
              <Icon name="chevron-down" size={20} />
            </Row>
          </Touchable>
        </Fill>
        {accessory}
      </Row>
      <FilterSummary mode={mode} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  place: { alignSelf: 'flex-start', maxWidth: '100%' },
});
