import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinText } from '@/lib/joinText';
import { useLayout } from '@/theme/LayoutContext';
import { createThemedStyles } from '@/theme/ThemeContext';
import { spacing, type ColorName } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Fill } from './Stacks';
import { Text } from './Text';
import { Touchable } from './Touchable';

const accessoryBelowFontScale = 2.2;

interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** Hints at what a tap does. */
  trailingIcon?: IconName;
  /** Controls of their own, beside the tappable part of the row. */
  accessory?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { icon, title, subtitle, titleColor, trailingIcon, accessory, isDisabled, onPress } = props;
  const styles = useStyles();
  const { isLargeText, fontScale } = useLayout();
  const isAccessoryBeside = fontScale < accessoryBelowFontScale;
  const mainStyle = [styles.main, isAccessoryBeside && styles.rowMain];

  const content = (
    <>
      {!isLargeText && <Icon name={icon} size={20} color={titleColor} />}
      <Fill>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Fill>
      {!isLargeText && trailingIcon && <Icon name={trailingIcon} color="textMuted" />}
    </>
  );

  return (
    <View style={[styles.container, isAccessoryBeside && styles.row]}>
      {onPress ? (
        <Touchable
          label={joinText([title, subtitle], ', ')}
          disabled={isDisabled}
          onPress={onPress}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={mainStyle}>
          {content}
        </View>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  rowMain: { flex: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
}));
