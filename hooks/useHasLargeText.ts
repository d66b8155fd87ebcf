import { useWindowDimensions } from 'react-native';

/** The window width divided by the font scale, below which a row has no room for decoration. */
const MIN_SCALED_WIDTH = 260;

/** True when the phone's text size is large for its window width. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
