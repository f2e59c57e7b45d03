import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/theme/ThemeContext';
import { minTouchSize, radii, spacing, type ColorName } from '@/theme/tokens';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconText } from './IconText';
import { SplitRow } from './Stacks';

interface BannerProps {
  icon: IconName;
  iconColor?: ColorName;
  text: string;
  /** Sets the banner off from content that it covers. */
  isFloating?: boolean;
  action?: Pick<ButtonProps, 'title' | 'label' | 'onPress'>;
}

export function Banner({
  icon,
  iconColor = 'accent',
  text,
  isFloating,
  action,
}: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <SplitRow style={[styles.banner, isFloating && styles.floating]}>
      <View accessible role="alert" style={styles.message}>
        <IconText icon={icon} iconColor={iconColor} text={text} variant="control" color="text" />
      </View>
      {action && <Button variant="plain" {...action} />}
    </SplitRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    minHeight: minTouchSize,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  floating: { borderColor: colors.accent },
  message: { flexShrink: 1, maxWidth: '100%', paddingVertical: spacing.sm },
}));
