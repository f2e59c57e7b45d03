import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, Line, Path } from 'react-native-svg';
import { useColors } from '@/theme/ThemeContext';

const contours = [
  { rx: 44, ry: 13, opacity: 0.9 },
  { rx: 80, ry: 26, opacity: 0.7 },
  { rx: 118, ry: 39, opacity: 0.5 },
  { rx: 160, ry: 54, opacity: 0.32 },
  { rx: 205, ry: 70, opacity: 0.18 },
];

export function FlagIllustration(): ReactNode {
  const colors = useColors();
  return (
    <Svg viewBox="0 0 390 300" aria-hidden style={styles.picture}>
      {contours.map(({ rx, ry, opacity }, index) => (
        <Ellipse
          key={rx}
          cx={195 + index * 2}
          cy={200 + index * 3}
          rx={rx}
          ry={ry}
          fill="none"
          stroke={colors.accent}
          strokeOpacity={opacity}
        />
      ))}
      <Line
        x1={195}
        y1={20}
        x2={195}
        y2={200}
        stroke={colors.accentFill}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d="M195 19 L268 47 L195 75 Z" fill={colors.accentFill} />
      <Circle cx={150} cy={216} r={8} fill="#ffffff" stroke={colors.textMuted} strokeWidth={0.75} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', width: '100%', height: '100%' },
});
