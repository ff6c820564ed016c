import { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';

import { createElement, escapeText } from '../svg/markup';
import { estimateTextWidth } from '../svg/text-width';
import {
  applyTransform,
  createTranslation,
  IDENTITY,
  type Matrix,
  multiplyMatrices,
  parseNumbers,
  transformPoint,
} from './matrix';
import { clipPathData, transformPathData } from './path-data';
import { HIGHLIGHT_COLOR } from './tex-input';
import { NATIVE_TEXT_SIZE } from './typeset';

export const UNITS_PER_EM = 1000;

/** MathJax sets the width of table rules in a style sheet, which the phone does not have. */
const TABLE_RULE_WIDTH = 50;

interface Context {
  matrix: Matrix;
  color: string;
}

interface Drawing {
  /** The outlines of all glyphs of one colour form one path, and so one native view. */
  glyphDataByColor: Map<string, string>;
  elements: string[];
}

function getText(element: LiteElement, name: string): string {
  return String(element.attributes[name] ?? '');
}

function getNumber(element: LiteElement, name: string): number {
  return Number.parseFloat(getText(element, name)) || 0;
}

function getChildElements(element: LiteElement): LiteElement[] {
  return element.children.filter((child) => child instanceof LiteElement);
}

function getScale([a, b]: Matrix): number {
  return Math.hypot(a, b);
}

function addGlyph(drawing: Drawing, pathData: string, { matrix, color }: Context): void {
  if (pathData === '') return;
  const previousData = drawing.glyphDataByColor.get(color) ?? '';
  drawing.glyphDataByColor.set(color, previousData + transformPathData(pathData, matrix));
}

/** MathJax clips the middle of a stretched glyph with a nested `<svg>`; native views misplace it. */
function addStretchedGlyph(drawing: Drawing, viewport: LiteElement, context: Context): void {
  const viewBox = parseNumbers(getText(viewport, 'viewBox'));
  const [left = 0, top = 0] = viewBox;
  const offset = createTranslation(getNumber(viewport, 'x') - left, getNumber(viewport, 'y') - top);
  const matrix = multiplyMatrices(context.matrix, offset);
  for (const glyph of getChildElements(viewport)) {
    const stretch = applyTransform(IDENTITY, getText(glyph, 'transform'));
    addGlyph(drawing, clipPathData(getText(glyph, 'd'), stretch, viewBox), { ...context, matrix });
  }
}

function getShapeData(shape: LiteElement): string {
  const read = (name: string): number => getNumber(shape, name);
  if (shape.kind === 'line') return `M${read('x1')} ${read('y1')}L${read('x2')} ${read('y2')}`;
  if (shape.kind === 'polygon') return `M${getText(shape, 'points')}Z`;
  return `M${read('x')} ${read('y')}h${read('width')}v${read('height')}h${-read('width')}Z`;
}

function createShape(shape: LiteElement, { matrix, color }: Context): string {
  const d = transformPathData(getShapeData(shape), matrix);
  const isTableRule = 'data-line' in shape.attributes || 'data-frame' in shape.attributes;
  const strokeWidth = isTableRule ? TABLE_RULE_WIDTH : getNumber(shape, 'stroke-width');
  if (strokeWidth > 0) {
    return createElement('path', {
      d,
      fill: 'none',
      stroke: color,
      'stroke-width': strokeWidth * getScale(matrix),
      'stroke-dasharray': /dashed|dotted/.test(getText(shape, 'class')) ? '140 140' : undefined,
    });
  }
  // A shape with its own fill is a background or a link target, not notation.
  return 'fill' in shape.attributes ? '' : createElement('path', { d, fill: color });
}

/** The run is centred in its estimated width, so that an estimation error is split over two sides. */
function createTextRun(element: LiteElement, { matrix, color }: Context): string {
  const text = element.children.map((child) => ('value' in child ? child.value : '')).join('');
  if (text.trim() === '') return '';
  const fontSize = NATIVE_TEXT_SIZE * UNITS_PER_EM;
  const indent = estimateTextWidth(text.slice(0, text.search(/\S/)), fontSize);
  const center = indent + estimateTextWidth(text.trim(), fontSize) / 2;
  const [x, y] = transformPoint(matrix, center, 0);
  return createElement(
    'text',
    {
      x,
      y,
      'font-family': 'sans-serif',
      'font-size': fontSize * getScale(matrix),
      'text-anchor': 'middle',
      fill: color,
    },
    escapeText(text.trim()),
  );
}

function addElement(drawing: Drawing, element: LiteElement, parent: Context): void {
  const context = {
    matrix: applyTransform(parent.matrix, getText(element, 'transform')),
    color: getText(element, 'fill') === HIGHLIGHT_COLOR ? HIGHLIGHT_COLOR : parent.color,
  };
  switch (element.kind) {
    case 'path':
      addGlyph(drawing, getText(element, 'd'), context);
      break;
    case 'svg':
      addStretchedGlyph(drawing, element, context);
      break;
    case 'rect':
    case 'line':
    case 'polygon':
      drawing.elements.push(createShape(element, context));
      break;
    case 'text':
      drawing.elements.push(createTextRun(element, context));
      break;
    default:
      for (const child of getChildElements(element)) addElement(drawing, child, context);
  }
}

/**
 * Redraws the content of MathJax's `<svg>` as a flat list of paths and text runs. No attribute is
 * copied, so untrusted TeX cannot place a link, a style or a colour in the result.
 */
export function flattenSvg(root: LiteElement): string {
  const drawing: Drawing = { glyphDataByColor: new Map(), elements: [] };
  for (const child of getChildElements(root)) {
    addElement(drawing, child, { matrix: IDENTITY, color: 'currentColor' });
  }
  const glyphPaths = [...drawing.glyphDataByColor].map(([fill, d]) =>
    createElement('path', { d, fill }),
  );
  return [...glyphPaths, ...drawing.elements].join('');
}
