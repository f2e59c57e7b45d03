import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/ThemeContext';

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
          <Text variant="secondaryStrong" color="onAccentFill">
            {time}
          </Text>
        </View>
      ) : (
        <View style={[styles.pin, styles.dot]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: { borderRadius: 99, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
  pin: { borderRadius: 99, borderWidth: 2, borderColor: colors.background },
  livePin: { paddingHorizontal: 8, paddingVertical: 3, backgroundColor: colors.successFill },
  dot: { width: 20, height: 20, backgroundColor: colors.neutralFill },
}));
