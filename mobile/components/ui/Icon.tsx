import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useLayout } from '@/theme/LayoutContext';
import { useColors } from '@/theme/ThemeContext';
import type { ColorName } from '@/theme/tokens';

const maxIconScale = 1.6;

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the adjacent text or the enclosing control carries the label. */
export function Icon({ name, size = 18, color = 'accent' }: IconProps): ReactNode {
  const colors = useColors();
  const scale = Math.min(useLayout().fontScale, maxIconScale);
  return <Ionicons name={name} size={size * scale} color={colors[color]} aria-hidden />;
}
