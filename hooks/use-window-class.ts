import { useWindowDimensions } from 'react-native';

const NARROW_MAX_WIDTH = 359;
const WIDE_MIN_WIDTH = 740;
const SHORT_MAX_HEIGHT = 799;
const TALL_MIN_HEIGHT = 1000;
const LARGE_TEXT_MIN_SCALE = 1.4;

/** True on a small phone, and on any phone whose large text leaves as little room. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= NARROW_MAX_WIDTH;
}

/** True when there is room for two columns, as on a tablet. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_MIN_WIDTH;
}

/** True when a screen should shrink its illustration to keep its controls in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= SHORT_MAX_HEIGHT;
}

/** True when a hero should grow to use the height, as on an upright tablet. */
export function useIsTallWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= TALL_MIN_HEIGHT;
}

/** False when large text on a small phone needs the height that a decorative picture would take. */
export function useHasRoomForIllustration(): boolean {
  const hasLargeText = useHasLargeText();
  return !(useIsShortWindow() && hasLargeText);
}

/** True when a row of text and controls should become a column. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_TEXT_MIN_SCALE;
}
