import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 290;

/** Reports whether text is so large for the window that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
