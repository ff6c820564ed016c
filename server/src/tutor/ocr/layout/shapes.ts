/** Identifies signs that are one component, which Tesseract confuses or does not know. */
import { getCenterY, getHeight, getUnion, getWidth } from '../box';
import { createComponent, type Component } from '../image/components';
import type { Item } from './items';

/** A line from (x1, y1) to (x2, y2), in fractions of the component's box. */
type Stroke = readonly [x1: number, y1: number, x2: number, y2: number];

interface SignTemplate {
  text: string;
  strokes: Stroke[];
  /** The range of width divided by height. */
  aspectRange: [number, number];
  /** In text heights. */
  minHeight: number;
  /** Multiplies the tolerance, for a sign whose form varies between fonts. */
  toleranceFactor?: number;
}

// prettier-ignore
const TEMPLATES: SignTemplate[] = [
  { text: '+', aspectRange: [0.78, 1.3], minHeight: 0.3, strokes: [[0, 0.5, 1, 0.5], [0.5, 0, 0.5, 1]] },
  { text: '<', aspectRange: [0.65, 1.7], minHeight: 0.4, strokes: [[1, 0, 0, 0.5], [0, 0.5, 1, 1]] },
  { text: '>', aspectRange: [0.65, 1.7], minHeight: 0.4, strokes: [[0, 0, 1, 0.5], [1, 0.5, 0, 1]] },
  { text: '≤', aspectRange: [0.6, 1.2], minHeight: 0.6, strokes: [[1, 0, 0, 0.37], [0, 0.37, 1, 0.75], [0, 1, 1, 1]] },
  { text: '≥', aspectRange: [0.6, 1.2], minHeight: 0.6, strokes: [[0, 0, 1, 0.37], [1, 0.37, 0, 0.75], [0, 1, 1, 1]] },
  { text: '□', aspectRange: [0.85, 6], minHeight: 0.8, strokes: [[0, 0, 1, 0], [1, 0, 1, 1], [0, 1, 1, 1], [0, 0, 0, 1]] },
  { text: '□', aspectRange: [0.92, 1.08], minHeight: 0.8, strokes: [[0.5, 0, 0.85, 0.15], [0.85, 0.15, 1, 0.5], [1, 0.5, 0.85, 0.85], [0.85, 0.85, 0.5, 1], [0.5, 1, 0.15, 0.85], [0.15, 0.85, 0, 0.5], [0, 0.5, 0.15, 0.15], [0.15, 0.15, 0.5, 0]] },
  { text: '≠', aspectRange: [0.6, 1.2], minHeight: 0.65, toleranceFactor: 1.7, strokes: [[0, 0.35, 1, 0.35], [0, 0.65, 1, 0.65], [0.8, 0, 0.2, 1]] },
  { text: '√', aspectRange: [0.45, 0.9], minHeight: 1.08, toleranceFactor: 2, strokes: [[0, 0.55, 0.18, 0.52], [0.18, 0.52, 0.52, 1], [0.52, 1, 0.95, 0]] },
  { text: 'π', aspectRange: [1, 1.4], minHeight: 0.5, toleranceFactor: 1.4, strokes: [[0.08, 0, 1, 0], [0.33, 0, 0.2, 1], [0.7, 0, 0.73, 1]] },
];

// prettier-ignore
const CROSS_STROKES: Stroke[] = [[0, 0, 1, 1], [1, 0, 0, 1]];

const MIN_INK_ON_STROKES = 0.96;
const SAMPLES_PER_STROKE = 8;

export function hasInkNear(component: Component, x: number, y: number, radius: number): boolean {
  return component.spans.some(
    (span) =>
      Math.hypot(span.y + 0.5 - y, Math.max(0, span.left + 0.5 - x, x - span.right + 0.5)) <=
      radius,
  );
}

function getDistanceToStroke(x: number, y: number, [x1, y1, x2, y2]: Stroke): number {
  const [deltaX, deltaY] = [x2 - x1, y2 - y1];
  const projection = ((x - x1) * deltaX + (y - y1) * deltaY) / (deltaX ** 2 + deltaY ** 2);
  const position = Math.min(1, Math.max(0, projection));
  return Math.hypot(x - x1 - position * deltaX, y - y1 - position * deltaY);
}

/** True when every stroke is inked along its length and almost all ink lies on a stroke. */
function matchesStrokes(
  component: Component,
  unitStrokes: readonly Stroke[],
  toleranceFactor = 1,
): boolean {
  const [width, height] = [getWidth(component), getHeight(component)];
  const totalLength = unitStrokes.reduce(
    (sum, [x1, y1, x2, y2]) => sum + Math.hypot((x2 - x1) * width, (y2 - y1) * height),
    0,
  );
  const thickness = component.area / totalLength;
  if (thickness > 0.3 * Math.min(width, height)) return false;
  const scaleX = (x: number): number => component.left + thickness / 2 + x * (width - thickness);
  const scaleY = (y: number): number => component.top + thickness / 2 + y * (height - thickness);
  const strokes = unitStrokes.map(([x1, y1, x2, y2]): Stroke => [
    scaleX(x1),
    scaleY(y1),
    scaleX(x2),
    scaleY(y2),
  ]);
  const tolerance = toleranceFactor * Math.max(1.2, 0.05 * Math.min(width, height));

  for (const [x1, y1, x2, y2] of strokes) {
    for (let index = 0; index <= SAMPLES_PER_STROKE; index++) {
      const position = index / SAMPLES_PER_STROKE;
      const [x, y] = [x1 + position * (x2 - x1), y1 + position * (y2 - y1)];
      if (!hasInkNear(component, x, y, tolerance)) return false;
    }
  }

  let matchedArea = 0;
  const maxDistance = 0.6 * thickness + tolerance;
  for (const { y, left, right } of component.spans) {
    for (let x = left; x < right; x++) {
      if (strokes.some((stroke) => getDistanceToStroke(x + 0.5, y + 0.5, stroke) <= maxDistance)) {
        matchedArea += 1;
      }
    }
  }
  return matchedArea >= MIN_INK_ON_STROKES * component.area;
}

/** True for × and for a sans-serif x. */
export function isCross(component: Component): boolean {
  const aspect = getWidth(component) / getHeight(component);
  return aspect > 0.8 && aspect < 1.2 && matchesStrokes(component, CROSS_STROKES);
}

export function isSlash(component: Component): boolean {
  const aspect = getWidth(component) / getHeight(component);
  return aspect > 0.35 && aspect < 0.9 && matchesStrokes(component, [[1, 0, 0, 1]]);
}

/** Returns the mean x of the ink between two fractions of the component's height. */
function getBandCenterX(component: Component, from: number, to: number): number {
  const height = getHeight(component);
  const spans = component.spans.filter(
    ({ y }) => y + 1 > component.top + from * height && y < component.top + to * height,
  );
  return spans.reduce((sum, { left, right }) => sum + (left + right) / 2, 0) / spans.length;
}

function identifyParenthesis(component: Component, textHeight: number): string | null {
  const [width, height] = [getWidth(component), getHeight(component)];
  const isSingleStroke = component.spans.length <= height + 2;
  if (!isSingleStroke || height < 2.1 * width || height < 0.85 * textHeight) return null;
  const [top = 0, upper = 0, middle = 0, lower = 0, bottom = 0] = [0, 0.2, 0.45, 0.7, 0.9].map(
    (from) => getBandCenterX(component, from, from + 0.1),
  );
  // The bulge is measured from the chord, so that italic parentheses match too.
  const bulge = (top + bottom) / 2 - middle;
  const innerBulge = (upper + lower) / 2 - middle;
  const isCurved = Math.abs(bulge) > 0.075 * height && innerBulge / bulge > 0.08;
  const isSymmetric = Math.abs(top - bottom) < 1.2 * Math.abs(bulge) || height > 1.15 * textHeight;
  const widestSpan = Math.max(...component.spans.map(({ left, right }) => right - left));
  if (!isCurved || !isSymmetric || widestSpan > 0.75 * width) return null;
  return bulge > 0 ? '(' : ')';
}

/** A square bracket is a stem, taller than a digit, with both ends turned to the same side. */
function identifyBracket(component: Component, textHeight: number): string | null {
  const [width, height] = [getWidth(component), getHeight(component)];
  if (height < 1.08 * textHeight || width > 0.42 * height) return null;
  const stem = createComponent(
    component.spans.filter(({ y }) => Math.abs(y - getCenterY(component)) < 0.36 * height),
  );
  const turnsAt = (x: number): boolean =>
    [component.top, component.bottom].every((y) => hasInkNear(component, x, y, 2));
  if (getWidth(stem) > 0.65 * width || !turnsAt(component.left) || !turnsAt(component.right))
    return null;
  if (stem.left <= component.left + 1) return '[';
  return stem.right >= component.right - 1 ? ']' : null;
}

function isBar(component: Component, textHeight: number): boolean {
  const [width, height] = [getWidth(component), getHeight(component)];
  const thickness = component.area / width;
  // A long bar may keep a slight slope after deskewing.
  const isStraight = height <= 1.5 * thickness + 1 + 0.04 * width;
  return (
    isStraight && width >= 1.7 * height && width > 0.22 * textHeight && thickness < 0.3 * textHeight
  );
}

function isDot(component: Component, textHeight: number): boolean {
  const [width, height] = [getWidth(component), getHeight(component)];
  return Math.max(width, height) < 0.36 * textHeight && component.area > 0.5 * width * height;
}

function identifySign(component: Component, textHeight: number): string | null {
  if (isBar(component, textHeight)) return '-';
  if (isDot(component, textHeight)) return '.';
  const height = getHeight(component);
  const aspect = getWidth(component) / height;
  const template = TEMPLATES.find(
    ({ aspectRange: [minAspect, maxAspect], minHeight, strokes, toleranceFactor }) =>
      aspect >= minAspect &&
      aspect <= maxAspect &&
      height >= minHeight * textHeight &&
      matchesStrokes(component, strokes, toleranceFactor),
  );
  return (
    template?.text ??
    identifyBracket(component, textHeight) ??
    identifyParenthesis(component, textHeight)
  );
}

/** Every horizontal bar is "-" and every dot is "." until its surroundings say more. */
export function classifyComponent(component: Component, textHeight: number): Item {
  const ink = { ...getUnion([component]), components: [component] };
  const text = identifySign(component, textHeight);
  return text === null ? { kind: 'glyph', ...ink } : { kind: 'sign', text, ...ink };
}
