import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollBody } from '@/components/ui/Screen';
import { createThemedStyles } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';
import { NoticeHost } from './NoticeHost';

interface SheetProps {
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The content of a route that is presented as a native form sheet. */
export function Sheet({ footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // iOS resizes a scroll view that is a direct child of a sheet to cover the sheet, and the footer.
    <View collapsable={false} style={styles.sheet}>
      <ScrollBody
        nestedScrollEnabled
        isAboveBar={Boolean(footer)}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollBody>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          {footer}
        </View>
      )}
      <NoticeHost />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { flex: 1, backgroundColor: colors.card },
  body: { paddingTop: spacing.lg },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
