import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns whether the window is too narrow for seven 44-point columns inside the usual gutter. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
