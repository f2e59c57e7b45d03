import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { useColors } from '@/theme/ThemeContext';
import { minTouchSize } from '@/theme/tokens';
import { SplitRow } from './Stacks';
import { Text } from './Text';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ title, subtitle, isOn, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <SplitRow gap="md" style={styles.row}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      </View>
      <Switch
        aria-label={title}
        value={isOn}
        onValueChange={onChange}
        thumbColor="#ffffff"
        trackColor={{ false: colors.neutralFill, true: colors.accentFill }}
      />
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: minTouchSize },
  text: { flexShrink: 1, maxWidth: '100%' },
});
