import type { ReactNode } from 'react';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocalization } from '@/hooks/useLocalization';
import { playerCounts } from '@/lib/filters';

interface PlayersControlProps {
  title?: string;
  players: number;
  onChange: (players: number) => void;
  allowedCounts?: readonly number[];
}

export function PlayersControl({
  title,
  players,
  onChange,
  allowedCounts = playerCounts,
}: PlayersControlProps): ReactNode {
  const { t } = useLocalization();
  const label = title ?? t('filters.players');
  const segments = playerCounts.map((count) => ({
    value: count,
    title: String(count),
    label: t('common.players', { count }),
    isDisabled: !allowedCounts.includes(count),
  }));
  return (
    <Section title={label}>
      <SegmentedControl<number>
        label={label}
        segments={segments}
        value={players}
        onChange={onChange}
      />
    </Section>
  );
}
