import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/services/ServicesContext';
import { createThemedStyles } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Titles up to this long, such as player counts, fit side by side at any text size. */
const maxShortTitleLength = 1;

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
  const { isLargeText } = useLayout();
  const isStacked = isLargeText && segments.some(({ title }) => title.length > maxShortTitleLength);

  function selectSegment(selectedValue: Value): void {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isStacked && styles.row]}>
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
            style={[styles.segment, !isStacked && styles.rowSegment]}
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
    borderWidth: 1,
    borderRadius: radii.chip,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row' },
  segment: { padding: 3, minWidth: 0 },
  rowSegment: { flexGrow: 1, flexShrink: 1 },
  thumb: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs, borderRadius: 7 },
  selectedThumb: { backgroundColor: colors.accentFill },
}));
