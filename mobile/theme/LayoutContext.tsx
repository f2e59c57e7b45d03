import { createContext, use, useMemo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import { spacing } from './tokens';

const largeTextScale = 1.3;

interface Layout {
  fontScale: number;
  /** Rows become columns, and fixed headers scroll with the content. */
  isLargeText: boolean;
  /** The window's width without the screen's side padding. */
  contentWidth: number;
}

const LayoutContext = createContext<Layout | null>(null);

export function LayoutProvider({ children }: { children: ReactNode }): ReactNode {
  const { useFontScale } = useServices();
  const fontScale = useFontScale();
  const { width } = useWindowDimensions();
  const layout = useMemo(
    () => ({
      fontScale,
      isLargeText: fontScale >= largeTextScale,
      contentWidth: width - 2 * spacing.lg,
    }),
    [fontScale, width],
  );
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

export function useLayout(): Layout {
  const layout = use(LayoutContext);
  if (!layout) throw new Error('useLayout was called outside LayoutProvider.');
  return layout;
}
