import { useWindowDimensions } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';

const largeTextScale = 1.3;

interface Layout {
  fontScale: number;
  /** Rows become columns, and fixed headers scroll with the content. */
  isLargeText: boolean;
  /** The window's width without the screen's side padding. */
  contentWidth: number;
}

export function useLayout(): Layout {
  const { useFontScale } = useServices();
  const fontScale = useFontScale();
  const { width } = useWindowDimensions();
  return {
    fontScale,
    isLargeText: fontScale >= largeTextScale,
    contentWidth: width - 2 * spacing.lg,
  };
}
