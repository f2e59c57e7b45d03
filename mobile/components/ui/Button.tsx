import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useLayout } from '@/theme/LayoutContext';
import { createThemedStyles, useColors } from '@/theme/ThemeContext';
import { radii, spacing, type ColorName } from '@/theme/tokens';
import type { TextVariant } from '@/theme/typography';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { color: 'onAccentFill', textVariant: 'button' },
  secondary: { color: 'text', textVariant: 'button' },
  compact: { color: 'text', textVariant: 'control' },
  compactAccent: { color: 'accent', textVariant: 'control' },
  plain: { color: 'accent', textVariant: 'bodyStrong' },
} satisfies Record<string, { color: ColorName; textVariant: TextVariant }>;

export interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** Replaces `title` for screen readers. */
  label?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button(props: ButtonProps): ReactNode {
  const { title, onPress, variant = 'secondary', icon, label, isBusy, isDisabled } = props;
  const styles = useStyles();
  const colors = useColors();
  const { isLargeText } = useLayout();
  const { color, textVariant } = variants[variant];
  return (
    <Touchable
      label={label ?? title}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[variant]]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && !isLargeText && icon && <Icon name={icon} color={color} size={17} />}
      <Text variant={isLargeText ? 'control' : textVariant} color={color} isCentered>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => {
  const large = { minHeight: 52, borderRadius: radii.card, paddingHorizontal: spacing.sm };
  const outlined = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card };
  const compact = { ...outlined, borderRadius: radii.chip, paddingHorizontal: spacing.md };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingVertical: spacing.sm,
      maxWidth: '100%',
    },
    primary: { ...large, backgroundColor: colors.accentFill },
    secondary: { ...large, ...outlined },
    compact,
    compactAccent: compact,
    plain: {},
  };
});
