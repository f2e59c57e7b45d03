import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/ThemeContext';

/** Larger text would cover the map. The card below it repeats a pin's time at full size. */
const maxPinFontScale = 1.3;

interface PinMarkerProps {
  /** The first matching tee time. Without one the pin is a grey dot. */
  time?: string;
  isSelected: boolean;
}

export function PinMarker({ time, isSelected }: PinMarkerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      {time ? (
        <View style={[styles.pin, styles.livePin]}>
          <Text
            variant="secondaryStrong"
            color="onAccentFill"
            maxFontSizeMultiplier={maxPinFontScale}
          >
            {time}
          </Text>
        </View>
      ) : (
        <View style={[styles.pin, styles.dot]} />
      )}
    </View>
  );
}

/** Marks the one course on the map of Course Detail. */
export function FlagMarker(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.pin, styles.flagPin]}>
      <Icon name="golf" color="onAccentFill" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: { borderRadius: 99, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
  pin: { borderRadius: 99, borderWidth: 2, borderColor: colors.background },
  livePin: { paddingHorizontal: 8, paddingVertical: 3, backgroundColor: colors.successFill },
  flagPin: { padding: 7, backgroundColor: colors.accentFill },
  dot: { width: 20, height: 20, backgroundColor: colors.neutralFill },
}));
