import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

/** A full screen whose content stays below the status bar. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const style = { paddingTop: insets.top + spacing.xs, backgroundColor: colors.background };
  return <View style={[styles.screen, style]}>{children}</View>;
}

interface ScrollBodyProps extends ScrollViewProps {
  /** True when a tab bar or a footer, which clears the home indicator itself, is below the body. */
  isAboveBar?: boolean;
}

export function ScrollBody({
  isAboveBar,
  contentContainerStyle,
  ...props
}: ScrollBodyProps): ReactNode {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (isAboveBar ? 0 : insets.bottom);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  body: { flexGrow: 1, gap: 18, paddingHorizontal: spacing.lg },
});
