import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '@/theme/ThemeContext';
import { minTouchSize } from '@/theme/tokens';
import { Section } from './Section';

interface SliderSectionProps {
  title: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function SliderSection({
  title,
  valueText,
  value,
  min,
  max,
  onChange,
}: SliderSectionProps): ReactNode {
  const colors = useColors();
  return (
    <Section title={title} value={valueText}>
      <Slider
        accessibilityLabel={title}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={1}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colors.accentFill}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accentFill}
        style={styles.slider}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ slider: { height: minTouchSize, marginTop: -8 } });
