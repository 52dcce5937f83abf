import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 290;
const MIN_SCALED_WIDTH_FOR_PICTURES = 220;

/** Returns the window width divided by the system font scale. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Reports whether text is so large for the window that side-by-side content should stack. */
export function useIsLargeText(): boolean {
  return useScaledWindowWidth() < MIN_SCALED_WIDTH;
}

/** Reports whether a row's words still fit beside its decorative icon or avatar. */
export function useHasRoomForPicture(): boolean {
  return useScaledWindowWidth() >= MIN_SCALED_WIDTH_FOR_PICTURES;
}
