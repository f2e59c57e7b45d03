import type { ReactNode } from 'react';
import { SliderSection } from '@/components/ui/SliderSection';
import { useLocalization } from '@/hooks/useLocalization';
import { useAppSelector } from '@/hooks/useStore';
import { listPriceLimits, type Money } from '@/lib/prices';
import { selectHighestPrice } from '@/store/selectors/results';

interface MaxPriceControlProps {
  maxPrice: Money | null;
  onChange: (maxPrice: Money | null) => void;
}

/** The range and the currency come from the results. The slider's last step means no limit. */
export function MaxPriceControl({ maxPrice, onChange }: MaxPriceControlProps): ReactNode {
  const { t, formatMoney } = useLocalization();
  const highestPrice = useAppSelector(
    (state) => selectHighestPrice(state) ?? state.search.filters.maxPrice,
  );
  if (!highestPrice) return null;

  const limits = listPriceLimits(highestPrice.amount).map((amount) => ({
    ...highestPrice,
    amount,
  }));
  const limitIndex = limits.filter((limit) => !maxPrice || limit.amount < maxPrice.amount).length;
  return (
    <SliderSection
      title={t('filters.maxPrice')}
      valueText={maxPrice ? formatMoney(maxPrice) : t('filters.anyPrice')}
      value={limitIndex}
      min={0}
      max={limits.length}
      onChange={(index) => onChange(limits[index] ?? null)}
    />
  );
}
