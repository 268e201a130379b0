import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WINDOW_WIDTH = 360;

/** True where three-digit levels do not fit their rows at full size. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
}
