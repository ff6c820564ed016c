import {
  type Attributes,
  type ColorToken,
  createElement,
  createSvg,
  escapeText,
  formatColor,
  formatNumber,
} from '../../svg/markup';
import { estimateTextWidth } from '../../svg/text-width';
import {
  type Box,
  createCenteredBox,
  getDistance,
  hasOverlap,
  interpolatePoint,
  listSegments,
  type Point,
} from './geometry';

export interface ShapeStyle {
  fill?: ColorToken;
  fillOpacity?: number;
  stroke?: ColorToken;
  strokeWidth?: number;
  isDashed?: boolean;
}

export interface TextStyle {
  color?: ColorToken;
  fontSize?: number;
  /** Which part of the text is at the given x. Text is always centred vertically. */
  anchor?: 'start' | 'middle' | 'end';
  /** `variable` is italic serif, like notation. */
  face?: 'regular' | 'bold' | 'variable';
}

const MIN_WIDTH = 320;
const PADDING = 6;
const DEFAULT_FONT_SIZE = 15;
const OBSTACLE_SPACING = 4;

/** Overlapping another label is this many times worse than crossing one sample of a line. */
const TEXT_OVERLAP_COST = 50;

const FACE_ATTRIBUTES: Record<NonNullable<TextStyle['face']>, Attributes> = {
  regular: {},
  bold: { 'font-weight': 'bold' },
  variable: { 'font-family': 'serif', 'font-style': 'italic' },
};

function getShapeAttributes(style: ShapeStyle): Attributes {
  return {
    fill: style.fill ? formatColor(style.fill) : 'none',
    'fill-opacity': style.fillOpacity,
    stroke: style.stroke && formatColor(style.stroke),
    'stroke-width': style.stroke && (style.strokeWidth ?? 2),
    'stroke-dasharray': style.isDashed ? '3 4' : undefined,
  };
}

export function measureText(text: string, style: TextStyle = {}): number {
  const weightFactor = (style.face ?? 'bold') === 'bold' ? 1.04 : 1;
  return estimateTextWidth(text, style.fontSize ?? DEFAULT_FONT_SIZE) * weightFactor;
}

export function getTextBox(text: string, [x, y]: Point, style: TextStyle): Box {
  const width = measureText(text, style);
  const centerOffset = { start: width / 2, middle: 0, end: -width / 2 }[style.anchor ?? 'middle'];
  const height = (style.fontSize ?? DEFAULT_FONT_SIZE) * 1.1;
  return createCenteredBox([x + centerOffset, y], width + 4, height);
}

/**
 * Collects SVG elements at any coordinates. The view box is fitted to the content, so nothing is
 * clipped, and the occupied areas are recorded, so that labels can avoid them.
 */
export class Canvas {
  private readonly elements: string[] = [];
  private readonly textBoxes: Box[] = [];
  private readonly obstacles: Box[] = [];
  private readonly bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };

  drawRectangle(box: Box, style: ShapeStyle, cornerRadius = 0): void {
    this.extendBounds(box);
    const rx = cornerRadius || undefined;
    this.elements.push(createElement('rect', { ...box, rx, ...getShapeAttributes(style) }));
  }

  drawCircle(center: Point, radius: number, style: ShapeStyle): void {
    const box = createCenteredBox(center, 2 * radius, 2 * radius);
    this.extendBounds(box);
    if (radius < 20) this.obstacles.push(box);
    const [cx, cy] = center;
    this.elements.push(
      createElement('circle', { cx, cy, r: radius, ...getShapeAttributes(style) }),
    );
  }

  drawLine(points: Point[], style: ShapeStyle): void {
    this.drawPath(points, style, false);
  }

  drawPolygon(points: Point[], style: ShapeStyle): void {
    this.drawPath(points, style, true);
  }

  drawText(text: string, position: Point, style: TextStyle = {}): void {
    if (text.trim() === '') return;
    const box = getTextBox(text, position, style);
    this.extendBounds(box);
    this.textBoxes.push(box);
    const fontSize = style.fontSize ?? DEFAULT_FONT_SIZE;
    const attributes = {
      x: position[0],
      // The baseline is computed here because `dominant-baseline` has no effect on native.
      y: position[1] + fontSize * (style.face === 'variable' ? 0.25 : 0.35),
      'font-size': fontSize,
      'text-anchor': style.anchor ?? 'middle',
      fill: formatColor(style.color ?? 'foreground'),
      ...FACE_ATTRIBUTES[style.face ?? 'bold'],
    };
    this.elements.push(createElement('text', attributes, escapeText(text)));
  }

  /** Returns 0 when `box` touches no text, line or dot. */
  getOverlapCost(box: Box): number {
    const countOverlaps = (boxes: Box[]): number =>
      boxes.filter((other) => hasOverlap(box, other)).length;
    return countOverlaps(this.textBoxes) * TEXT_OVERLAP_COST + countOverlaps(this.obstacles);
  }

  toSvg(): string {
    const { left, top, right, bottom } = this.bounds;
    const width = Math.max(Math.ceil(right - left) + 2 * PADDING, MIN_WIDTH);
    const height = Math.ceil(bottom - top) + 2 * PADDING;
    const group = createElement(
      'g',
      { 'font-family': 'sans-serif', 'stroke-linecap': 'round', 'stroke-linejoin': 'round' },
      this.elements.join(''),
    );
    return createSvg(
      width,
      height,
      [(left + right - width) / 2, top - PADDING, width, height],
      group,
    );
  }

  private drawPath(points: Point[], style: ShapeStyle, isClosed: boolean): void {
    if (points.length < 2) return;
    for (const point of points) this.extendBounds(createCenteredBox(point, 0, 0));
    // Grid lines are faint enough to write over.
    if (style.stroke && style.stroke !== 'border') {
      this.addLineObstacles(isClosed ? [...points, ...points.slice(0, 1)] : points);
    }
    const coordinates = points.map((point) => point.map(formatNumber).join(' '));
    const d = `M${coordinates.join('L')}${isClosed ? 'Z' : ''}`;
    this.elements.push(createElement('path', { d, ...getShapeAttributes(style) }));
  }

  private addLineObstacles(points: Point[]): void {
    for (const [from, to] of listSegments(points)) {
      const sampleCount = Math.max(Math.ceil(getDistance(from, to) / OBSTACLE_SPACING), 1);
      for (let index = 0; index <= sampleCount; index++) {
        this.obstacles.push(
          createCenteredBox(interpolatePoint(from, to, index / sampleCount), 2, 2),
        );
      }
    }
  }

  private extendBounds({ x, y, width, height }: Box): void {
    const { bounds } = this;
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x + width);
    bounds.bottom = Math.max(bounds.bottom, y + height);
  }
}
