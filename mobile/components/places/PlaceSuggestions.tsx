import { skipToken } from '@reduxjs/toolkit/query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useSearchPlacesQuery, type Place } from '@/api/generated';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stacks';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { joinText } from '@/lib/joinText';
import { buildCoursePath } from '@/lib/routes';
import type { PlaceDetails } from '@/store/storage/schemas';
import { PlaceRow } from './PlaceRow';

const minQueryLength = 2;
const debounceMs = 200;

const kindIcons: Record<Place['kind'], IconName> = {
  city: 'location-outline',
  municipality: 'location-outline',
  locality: 'location-outline',
  province: 'map-outline',
  region: 'map-outline',
  course: 'golf-outline',
};

interface PlaceSuggestionsProps {
  query: string;
  onChoose: (place: PlaceDetails) => void;
}

function SuggestionRow({
  place,
  onChoose,
}: { place: Place } & Pick<PlaceSuggestionsProps, 'onChoose'>): ReactNode {
  const router = useRouter();
  const { t } = useLocalization();
  const { id, kind, name, lat, lng, timezone } = place;
  const area = joinText([place.region, place.country], ', ');
  const subtitle = joinText([t(`places.kinds.${kind}`), area]);

  if (kind === 'course') {
    const openCourse = (): void => router.navigate(buildCoursePath(id));
    return (
      <ListRow
        icon={kindIcons[kind]}
        title={name}
        subtitle={subtitle}
        trailingIcon="chevron-forward"
        onPress={openCourse}
      />
    );
  }
  const details = { label: name, name, area, lat, lng, timezone };
  return (
    <PlaceRow
      place={details}
      icon={kindIcons[kind]}
      subtitle={subtitle}
      onPress={() => onChoose(details)}
    />
  );
}

export function PlaceSuggestions({ query, onChoose }: PlaceSuggestionsProps): ReactNode {
  const { t } = useLocalization();
  const isOnline = useAppSelector((state) => state.device.isOnline);
  const origin = useAppSelector((state) => state.search.origin);
  const debouncedQuery = useDebouncedValue(query, debounceMs);
  const isSearchable = isOnline && debouncedQuery.length >= minQueryLength;
  // `data` is the reply for the latest query or, while that loads, for the one shown before it.
  const {
    data: places,
    isError,
    isFetching,
    refetch,
  } = useSearchPlacesQuery(
    isSearchable ? { q: debouncedQuery, lat: origin?.lat, lng: origin?.lng } : skipToken,
  );

  if (query.length < minQueryLength) return null;
  if (!isOnline)
    return <Banner icon="cloud-offline-outline" iconColor="danger" text={t('places.offline')} />;
  if (isError) {
    const retry = { title: t('common.retry'), onPress: () => void refetch() };
    return (
      <Banner
        icon="alert-circle-outline"
        iconColor="danger"
        text={t('places.failed')}
        action={retry}
      />
    );
  }
  if (isSearchable && places?.length) {
    return (
      <RowGroup>
        {places.map((place) => (
          <SuggestionRow key={`${place.kind}/${place.id}`} place={place} onChoose={onChoose} />
        ))}
      </RowGroup>
    );
  }
  if (isSearchable && !isFetching) {
    return <Banner icon="search" text={t('places.noMatches', { query: debouncedQuery })} />;
  }
  return (
    <Column accessible role="progressbar" aria-label={t('places.searching')}>
      <Card>
        <Skeleton height={16} width="45%" />
        <Skeleton height={12} width="70%" />
      </Card>
    </Column>
  );
}
