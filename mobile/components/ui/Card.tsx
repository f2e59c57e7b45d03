import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

/** The width that a card's padding and border take from its content. */
export const cardInset = 2 * (spacing.md + 1);

interface CardProps {
  /** A touch shortcut. The card must also contain a control for it that screen readers can reach. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ onPress, style, children }: CardProps): ReactNode {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ pressed }) => [styles.card, pressed && styles.pressed, style]}
    >
      {children}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: 10,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  pressed: { borderColor: colors.accent },
}));
