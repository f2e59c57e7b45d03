import type { ReactNode } from 'react';
import { useLayout } from '@/theme/LayoutContext';
import type { ColorName } from '@/theme/tokens';
import type { TextVariant } from '@/theme/typography';
import { Icon, type IconName } from './Icon';
import { Row } from './Stacks';
import { Text } from './Text';

interface IconTextProps {
  icon: IconName;
  text: string;
  variant?: TextVariant;
  color?: ColorName;
  iconColor?: ColorName;
  isCentered?: boolean;
}

/** At large text the icon is left out, which gives the words the whole width. */
export function IconText({
  icon,
  text,
  variant = 'secondary',
  color = 'textMuted',
  iconColor = color,
  isCentered,
}: IconTextProps): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <Row>
      {!isLargeText && <Icon name={icon} size={16} color={iconColor} />}
      <Text variant={variant} color={color} isCentered={isCentered}>
        {text}
      </Text>
    </Row>
  );
}
