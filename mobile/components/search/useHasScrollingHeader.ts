import { useWindowDimensions } from 'react-native';
import { useLayout } from '@/theme/LayoutContext';

const minHeightForFixedHeader = 640;

/** At large text or on a short screen, a fixed search header would leave little room for results. */
export function useHasScrollingHeader(): boolean {
  const { isLargeText } = useLayout();
  const { height } = useWindowDimensions();
  return isLargeText || height < minHeightForFixedHeader;
}
