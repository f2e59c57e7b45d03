import type { ReactNode } from 'react';
import { SliderSection } from '@/components/ui/SliderSection';
import { useLocalization } from '@/hooks/useLocalization';
import { metersPerUnit } from '@/lib/distance';
import { maxRadiusKm, minRadiusKm } from '@/lib/filters';

interface RadiusControlProps {
  title: string;
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

/** Steps in whole kilometres or miles, as the golfer's units are. */
export function RadiusControl({ title, radiusKm, onChange }: RadiusControlProps): ReactNode {
  const { units, formatRadius } = useLocalization();
  const kmPerUnit = metersPerUnit[units] / 1000;
  const toUnits = (km: number): number => Math.round(km / kmPerUnit);
  const toKm = (value: number): number =>
    Math.max(minRadiusKm, Number((value * kmPerUnit).toFixed(1)));
  return (
    <SliderSection
      title={title}
      valueText={formatRadius(radiusKm)}
      value={toUnits(radiusKm)}
      min={toUnits(minRadiusKm)}
      max={toUnits(maxRadiusKm)}
      onChange={(value) => onChange(toKm(value))}
    />
  );
}
