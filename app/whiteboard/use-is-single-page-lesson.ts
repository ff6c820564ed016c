import { useHasLargeText, useIsWideWindow } from '@/hooks/use-window-class';

/** True when large text leaves a phone no room for a board and controls that scroll separately. */
export function useIsSinglePageLesson(): boolean {
  const isWide = useIsWideWindow();
  return useHasLargeText() && !isWide;
}
