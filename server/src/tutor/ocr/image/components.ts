import { getHeight, getWidth, type Box } from '../box';
import { getQuantile } from '../collections';
import { DisjointSets } from '../disjoint-sets';
import type { GrayImage } from './gray-image';

/** The ink from `left` up to `right` (exclusive) in row `y`. */
export interface Span {
  y: number;
  left: number;
  right: number;
}

/** An 8-connected region of ink. */
export interface Component extends Box {
  spans: Span[];
  area: number;
}

export function createComponent(spans: Span[]): Component {
  const component = { spans, area: 0, left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (const { y, left, right } of spans) {
    component.area += right - left;
    component.left = Math.min(component.left, left);
    component.right = Math.max(component.right, right);
    component.top = Math.min(component.top, y);
    component.bottom = Math.max(component.bottom, y + 1);
  }
  return component;
}

/** Ink is 1 and paper is 0. */
export function findSpans({ width, pixels }: GrayImage): Span[] {
  const spans: Span[] = [];
  for (let index = pixels.indexOf(1); index >= 0; index = pixels.indexOf(1, index)) {
    const y = Math.floor(index / width);
    const left = index - y * width;
    while (index < (y + 1) * width && pixels[index]) index++;
    spans.push({ y, left, right: index - y * width });
  }
  return spans;
}

/** Joins touching spans. `spans` must be ordered by row, then from the left. */
export function findComponents(spans: readonly Span[]): Component[] {
  const sets = new DisjointSets(spans);
  let firstCandidateIndex = 0;
  spans.forEach((span, index) => {
    for (let aboveIndex = firstCandidateIndex; aboveIndex < index; aboveIndex++) {
      const above = spans[aboveIndex];
      if (!above || above.y === span.y) break;
      if (above.y < span.y - 1 || above.right < span.left) firstCandidateIndex = aboveIndex + 1;
      else if (above.left > span.right) break;
      else sets.joinSets(index, aboveIndex);
    }
  });

  return sets.getSets().map(createComponent);
}

const MIN_CHARACTER_HEIGHT = 6;

export function isCharacterShaped(component: Component): boolean {
  const height = getHeight(component);
  const width = getWidth(component);
  const density = component.area / (width * height);
  return (
    height >= MIN_CHARACTER_HEIGHT && width < 4 * height && height < 5 * width && density > 0.15
  );
}

/** Brackets and answer boxes are taller than digits, and would decide the size of a short text. */
function isBracketOrBox(component: Component): boolean {
  const [width, height] = [getWidth(component), getHeight(component)];
  return width < 0.36 * height || (width > 0.85 * height && component.area < 0.22 * width * height);
}

/** Estimates the height of a digit, the unit of every distance in the layout analysis. */
export function estimateTextHeight(components: readonly Component[]): number {
  const heights = components
    .filter((component) => isCharacterShaped(component) && !isBracketOrBox(component))
    .map(getHeight);
  const roughHeight = getQuantile(heights, 0.8);
  const isNearRoughHeight = (height: number): boolean =>
    height > 0.5 * roughHeight && height < 1.3 * roughHeight;
  return getQuantile(heights.filter(isNearRoughHeight), 0.7);
}
