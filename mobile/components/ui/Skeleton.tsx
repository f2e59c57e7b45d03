import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useLayout } from '@/theme/LayoutContext';
import { useColors } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

const pulseDurationMs = 900;

interface SkeletonProps {
  /** At the default text size. */
  height: number;
  width?: DimensionValue;
}

/** Reanimated skips the pulse when the phone is set to reduce motion. */
export function Skeleton({ height, width }: SkeletonProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useLayout();
  const opacity = useSharedValue(0.4);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.8, { duration: pulseDurationMs }), -1, true));
  }, [opacity]);

  const shape = { width, height: height * fontScale, borderRadius: radii.chip };
  return <Animated.View style={[shape, { backgroundColor: colors.border }, pulseStyle]} />;
}
