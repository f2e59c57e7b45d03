import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function playSelectionHaptic(): void {
  // Unlike selectionAsync, Android's own haptics follow the system's touch feedback setting.
  const feedback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync();
  // A phone without a haptic engine is not an error.
  feedback.catch(() => {});
}
