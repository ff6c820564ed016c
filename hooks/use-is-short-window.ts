import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 800;

/** Returns whether a screen should shrink its illustration to keep its controls in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
