import type { ReactNode } from 'react';
import { useListCreditsQuery } from '@/api/generated';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppDispatch } from '@/hooks/useStore';
import { openWebPage } from '@/store/handOffs';

/** The server lists the sources that this installation has imported. */
export function DataCredits(): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const { data: credits = [], isLoading, isError, refetch } = useListCreditsQuery();

  return (
    <Section title={t('settings.credits')}>
      <RowGroup>
        {isLoading && <Skeleton height={56} />}
        {isError && (
          <ListRow
            icon="refresh"
            title={t('settings.creditsFailed')}
            subtitle={t('common.retry')}
            onPress={() => void refetch()}
          />
        )}
        {credits.map(({ text, license, url }) => (
          <ListRow
            key={text}
            icon="library-outline"
            title={text}
            subtitle={license ?? undefined}
            trailingIcon={url ? 'open-outline' : undefined}
            onPress={url ? () => void dispatch(openWebPage(url)) : undefined}
          />
        ))}
        <ListRow icon="map-outline" title={t('settings.mapCredit')} subtitle={t('settings.maps')} />
      </RowGroup>
    </Section>
  );
}
