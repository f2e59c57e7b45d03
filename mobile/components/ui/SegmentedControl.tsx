import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  title: string;
  /** Replaces `title` for screen readers. */
  label?: string;
  isDisabled?: boolean;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { playSelectionHaptic } = useServices();

  function selectSegment(selectedValue: Value): void {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.title}
            role="radio"
            label={segment.label ?? segment.title}
            aria-checked={isSelected}
            disabled={segment.isDisabled}
            onPress={() => selectSegment(segment.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text variant="control" color={isSelected ? 'onAccentFill' : 'textMuted'} isCentered>
                {segment.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: { flexGrow: 1, maxWidth: '100%', minWidth: 0, padding: 3 },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: 7 },
  selectedThumb: { backgroundColor: colors.accentFill },
}));
