import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TeeTime } from '@/api/generated';
import { SplitRow } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { getPrice } from '@/lib/prices';

export function OfferTotal({ offer, players }: { offer: TeeTime; players: number }): ReactNode {
  const { t, formatMoney } = useLocalization();
  const price = getPrice(offer);
  return (
    <SplitRow accessible>
      <View style={styles.breakdown}>
        <Text variant="bodyStrong">{t(price ? 'booking.total' : 'teeTime.noPrice')}</Text>
        <Text variant="secondary" color="textMuted">
          {price
            ? t('booking.breakdown', { price: formatMoney(price), count: players })
            : t('booking.noPriceHint')}
        </Text>
      </View>
      {price && (
        <Text variant="title" color="accent">
          {formatMoney({ ...price, amount: price.amount * players })}
        </Text>
      )}
    </SplitRow>
  );
}

const styles = StyleSheet.create({ breakdown: { flexShrink: 1, maxWidth: '100%' } });
