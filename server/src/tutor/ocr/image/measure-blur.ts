import { getQuantile } from '../collections';
import { isCharacterShaped, type Component } from './components';
import { WHITE, type GrayImage } from './gray-image';

/** Returns the typical distance in pixels over which a stroke's edge goes from paper to ink. */
export function measureEdgeWidth(
  { width, pixels }: GrayImage,
  components: readonly Component[],
): number {
  const edgeWidths = components.filter(isCharacterShaped).map(({ spans }) => {
    let darkness = 0;
    let steepestSlope = 1;
    for (const { y, left, right } of spans) {
      const index = y * width + left;
      darkness = Math.max(darkness, WHITE - (pixels[y * width + ((left + right) >> 1)] ?? WHITE));
      steepestSlope = Math.max(
        steepestSlope,
        ((pixels[index - 2] ?? WHITE) - (pixels[index] ?? WHITE)) / 2,
      );
    }
    return darkness / steepestSlope;
  });
  return getQuantile(edgeWidths, 0.5);
}
