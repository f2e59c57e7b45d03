import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  useRouter,
  type Href,
  type NativeStackNavigationOptions,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import { useLayout } from '@/theme/LayoutContext';
import { useColors, useThemeScheme } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';
import { NoticeHost } from './NoticeHost';

const maxSheetDetent = 0.94;

/** At the default text size. Taller content scrolls. */
const teeTimeSheetHeight = 580;

export function RootNavigator(): ReactNode {
  const router = useRouter();
  const { notifications } = useServices();
  const colors = useColors();
  const isDark = useThemeScheme() === 'dark';
  const { fontScale } = useLayout();
  const { height } = useWindowDimensions();

  useEffect(
    () => notifications.subscribeToTaps((path) => router.navigate(path as Href)),
    [notifications, router],
  );

  function getSheetOptions(detent: number): NativeStackNavigationOptions {
    return {
      presentation: 'formSheet',
      sheetAllowedDetents: [Math.min(detent, maxSheetDetent)],
      sheetCornerRadius: radii.sheet,
      sheetGrabberVisible: true,
      contentStyle: { backgroundColor: colors.card },
    };
  }

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <ThemeProvider value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="course/[id]" />
        <Stack.Screen name="places" options={{ animation: 'fade_from_bottom' }} />
        <Stack.Screen name="filters" options={getSheetOptions(maxSheetDetent)} />
        <Stack.Screen
          name="tee-time"
          options={getSheetOptions((teeTimeSheetHeight * fontScale) / height)}
        />
      </Stack>
      <NoticeHost />
    </ThemeProvider>
  );
}
