import Ionicons from '@expo/vector-icons/Ionicons';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalization } from '@/hooks/useLocalization';
import { useColors } from '@/theme/ThemeContext';
import { fontFamilies } from '@/theme/typography';

export const tabBarHeight = 56;

const tabs = [
  { name: 'index', titleKey: 'tabs.teeTimes', icon: 'golf' },
  { name: 'plan', titleKey: 'tabs.plan', icon: 'calendar' },
  { name: 'favorites', titleKey: 'tabs.favorites', icon: 'star' },
  { name: 'settings', titleKey: 'tabs.settings', icon: 'settings' },
] as const;

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { t } = useLocalization();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fontFamilies.semiBold, fontSize: 11, lineHeight: 15 },
        tabBarStyle: {
          height: tabBarHeight + insets.bottom,
          backgroundColor: colors.card,
          borderTopColor: colors.border,
        },
      }}
    >
      {tabs.map(({ name, titleKey, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(titleKey),
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ color, focused }) => (
              <Ionicons name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
