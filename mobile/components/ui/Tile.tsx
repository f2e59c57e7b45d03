import type { ComponentProps, ReactNode } from 'react';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';
import { Touchable } from './Touchable';

interface TileProps extends ComponentProps<typeof Touchable> {
  isHighlighted?: boolean;
  isRaised?: boolean;
}

/** The bordered, tappable box behind chips, days and tee times. */
export function Tile({ isHighlighted, isRaised, style, ...props }: TileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.tile, isRaised && styles.raised, isHighlighted && styles.highlighted, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    maxWidth: '100%',
    paddingVertical: 7,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  raised: { backgroundColor: colors.raised },
  highlighted: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
