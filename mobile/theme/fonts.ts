import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontAssets = {
  Fraunces_600SemiBold,
  Inter_400Regular,
  Inter_600SemiBold,
  ...Ionicons.font,
};
