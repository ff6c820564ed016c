import { useWindowDimensions } from 'react-native';

const SIDE_BY_SIDE_MIN_WIDTH = 740;

/** Returns whether the window is wide enough for the board and its controls in two columns. */
export function useIsSideBySide(): boolean {
  return useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
}
