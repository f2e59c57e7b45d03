import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { playSelectionHaptic } from './haptics';

jest.mock('expo-haptics');

test("plays the platform's selection feedback", () => {
  const playFeedback = Platform.select({
    ios: Haptics.selectionAsync,
    android: Haptics.performAndroidHapticsAsync,
  });
  playFeedback.mockResolvedValue();

  playSelectionHaptic();

  expect(playFeedback).toHaveBeenCalledTimes(1);
});
