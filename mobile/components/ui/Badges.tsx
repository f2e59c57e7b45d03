import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/theme/LayoutContext';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';
import { Text } from './Text';

export function Tag({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tag}>
      <Text variant="captionStrong" color="textMuted">
        {text}
      </Text>
    </View>
  );
}

export function AccentBadge({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.accentBadge}>
      <Text variant="control" color="accent">
        {text}
      </Text>
    </View>
  );
}

/** Accompanies text that says the same, so it is left out at large text. */
export function StatusDot({ isLive }: { isLive: boolean }): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  if (isLargeText) return null;
  return <View style={[styles.dot, isLive && styles.liveDot]} />;
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: radii.badge,
    borderColor: colors.border,
  },
  accentBadge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: spacing.sm,
    backgroundColor: colors.accentTint,
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.neutralFill },
  liveDot: { backgroundColor: colors.success },
}));
