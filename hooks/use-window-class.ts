import { useWindowDimensions } from 'react-native';

const NARROW_MAX_WIDTH = 359;
const WIDE_MIN_WIDTH = 740;

/** True on a small phone, and on any phone whose large text leaves as little room. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale <= NARROW_MAX_WIDTH;
}

/** True when there is room for two columns, as on a tablet. */
export function useIsWideWindow(): boolean {
  return useWindowDimensions().width >= WIDE_MIN_WIDTH;
}
