import type Fraction from 'fraction.js';
import { VERTEX_TEXT } from '../../locales/geometry/vertices';
import {
  createCall,
  createConstant,
  createDifference,
  createEquation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isZero } from '../../math/rational';
import type { Point } from '../analytic-geometry/points';
import { addDistanceSteps } from '../analytic-geometry/segments';
import { getExtremes } from '../arithmetic/values';
import { formatListTex, type Answer } from '../core/answers';
import { assertSupported, requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { NUMERAL_SOURCE, parseNumeral } from '../core/number-list';
import { stackLines } from '../core/stack-lines';
import { calculateRightSide, createMeasureAnswer } from './calculate';
import { createPhraseScanner } from './vocabulary';

interface Vertex {
  x: Fraction;
  y: Fraction;
}

const POINT = new RegExp(String.raw`\((${NUMERAL_SOURCE}), ?(${NUMERAL_SOURCE})\)`, 'g');
const TWO = createRational(2);

const scanPhrases = createPhraseScanner(
  {
    area: 'area, areas, 面积, क्षेत्रफल',
    perimeter: 'perimeter, perimeters, perímetro, 周长, परिमाप',
    triangle: 'triangle, triangles, triángulo, 三角形, त्रिभुज',
    quadrilateral: 'quadrilateral, cuadrilátero, 四边形, चतुर्भुज',
    shape: 'shape, shapes, figure, polygon',
    circle: 'circle whose diameter is defined by, circle whose diameter has endpoints',
  },
  `vertices, coordinates, points, 2 points, formed, connecting, set, sets, {, }, vértices, 顶点, 以, शीर्ष, शीर्षों`,
);

/** Shows `formula` beside `expression`, which is that formula with numbers, and works it out. */
function addFormulaSteps(derivation: Derivation, expression: Expression, formula: string): void {
  const line = createEquation(createVariable('A'), expression);
  derivation.addStep({
    line,
    relation: 'start',
    markup: stackLines([formula, formatTex(line)]),
    text: VERTEX_TEXT.fillAreaFormula,
    parameters: { fact: line },
  });
  calculateRightSide(derivation);
}

function addSideSteps(derivation: Derivation, start: Vertex, end: Vertex): Expression {
  const createPoint = ({ x, y }: Vertex): Point => ({ x: createRational(x), y: createRational(y) });
  return addDistanceSteps(derivation, createPoint(start), createPoint(end));
}

function getSpread(values: Fraction[]): Fraction {
  const [min, max] = getExtremes(values);
  return max.sub(min);
}

/** Returns the bases and the height of a shape whose vertices lie on two parallel grid lines. */
function readBases(vertices: Vertex[]): { bases: Fraction[]; height: Fraction } | null {
  for (const [along, across] of [
    ['x', 'y'],
    ['y', 'x'],
  ] as const) {
    const keys = vertices.map((vertex) => vertex[across].toFraction());
    const levels = [...new Set(keys)].map((key) =>
      vertices.filter((_, index) => keys[index] === key),
    );
    if (levels.length !== 2 || levels.some(({ length }) => length > 2)) continue;
    const spreads = levels.map((level) => getSpread(level.map((vertex) => vertex[along])));
    const height = getSpread(vertices.map((vertex) => vertex[across]));
    return { bases: spreads.filter((spread) => !isZero(spread)), height };
  }
  return null;
}

/** Returns each vertex with the one after it and the one before it. */
function listNeighbours(vertices: Vertex[]): [vertex: Vertex, next: Vertex, previous: Vertex][] {
  return vertices.map((vertex, index) => [
    vertex,
    vertices[(index + 1) % vertices.length] ?? vertex,
    vertices.at(index - 1) ?? vertex,
  ]);
}

function addShoelaceSteps(derivation: Derivation, vertices: Vertex[]): void {
  assertSupported(vertices.length === 3, 'a triangle');
  const terms = listNeighbours(vertices).map(([{ x }, next, previous]) =>
    createProduct(
      [createRational(x), createDifference(createRational(next.y), createRational(previous.y))],
      'dot',
    ),
  );
  addFormulaSteps(
    derivation,
    createQuotient(createCall('abs', createSum(terms)), TWO),
    String.raw`A = \frac{|x_1(y_2 - y_3) + x_2(y_3 - y_1) + x_3(y_1 - y_2)|}{2}`,
  );
}

function addAreaSteps(derivation: Derivation, vertices: Vertex[]): void {
  const sides = readBases(vertices);
  if (!sides) return addShoelaceSteps(derivation, vertices);
  const base = requireValue(sides.bases[0], 'a side on a grid line');
  const otherBase = sides.bases[1];
  const isParallelogram = otherBase?.equals(base) ?? false;
  const bases = (isParallelogram ? [base] : sides.bases).map((value) => createRational(value));
  const height = createRational(sides.height);
  derivation.addStep({
    markup: `b = ${formatListTex(bases)} \\qquad h = ${formatTex(height)}`,
    text: VERTEX_TEXT.readSides,
    parameters: { bases: bases.map((node) => formatText(node)).join(', '), height },
  });
  const product = createProduct([createSum(bases), height], 'dot');
  if (isParallelogram) addFormulaSteps(derivation, product, 'A = bh');
  else {
    const formula = String.raw`A = \frac{${otherBase ? '(b_1 + b_2)' : 'b'}h}{2}`;
    addFormulaSteps(derivation, createQuotient(product, TWO), formula);
  }
}

function addPerimeterSteps(derivation: Derivation, vertices: Vertex[]): void {
  // Four vertices may be listed in any order, which leaves their sides unknown.
  assertSupported(vertices.length === 3, 'a triangle');
  const sides = listNeighbours(vertices).map(([vertex, next]) =>
    addSideSteps(derivation, vertex, next),
  );
  const line = createEquation(createVariable('P'), createSum(sides));
  derivation.addStep({
    line,
    relation: 'start',
    text: VERTEX_TEXT.addSides,
    parameters: { fact: line },
  });
  calculateRightSide(derivation);
}

function addCircleSteps(derivation: Derivation, vertices: Vertex[]): void {
  const [start, end] = requireValue(listNeighbours(vertices)[0], 'two endpoints');
  const diameter = addSideSteps(derivation, start, end);
  const square = createPower(diameter, TWO);
  addFormulaSteps(
    derivation,
    createProduct([createQuotient(square, createRational(4)), createConstant('pi')]),
    String.raw`A = \pi r^2 = \frac{d^2}{4}\pi`,
  );
}

/** No vertex repeats, and no three lie on one line. */
function isProperShape(vertices: Vertex[]): boolean {
  return listNeighbours(vertices).every(([vertex, next, previous]) => {
    const [dx, dy] = [next.x.sub(vertex.x), next.y.sub(vertex.y)];
    return vertices.length === 2
      ? !isZero(dx) || !isZero(dy)
      : !dx.mul(previous.y.sub(vertex.y)).equals(dy.mul(previous.x.sub(vertex.x)));
  });
}

const VERTEX_COUNTS: Record<string, number[]> = {
  circle: [2],
  triangle: [3],
  quadrilateral: [4],
  shape: [3, 4],
};

/** Finds the area or the perimeter of a shape from the coordinates of its vertices. */
export function measureFromVertices({
  text,
  learner,
  decimalPlaces,
}: Problem): MethodResult | null {
  if (!/area|perimet|面积|周长|क्षेत्रफल|परिमाप/i.test(text)) return null;
  const vertices = [...text.matchAll(POINT)].map(([, x, y]) => ({
    x: parseNumeral(x).value,
    y: parseNumeral(y).value,
  }));
  const tags = [...new Set(vertices.length > 1 ? scanPhrases(text.replace(POINT, ' ')) : null)];
  const [shape = '', ...otherShapes] = tags.filter((tag) => tag in VERTEX_COUNTS);
  if (!VERTEX_COUNTS[shape]?.includes(vertices.length) || otherShapes.length > 0) return null;
  const measures = tags.filter((tag) => tag === 'area' || tag === 'perimeter');
  if (measures.length === 0 || !isProperShape(vertices)) return null;

  const derivation = new Derivation(learner);
  const answers = measures.map((measure): Answer => {
    if (measure === 'perimeter') addPerimeterSteps(derivation, vertices);
    else (shape === 'circle' ? addCircleSteps : addAreaSteps)(derivation, vertices);
    return createMeasureAnswer(derivation, decimalPlaces, undefined);
  });
  return { derivation, topicIds: measures, answer: joinAnswers(answers) };
}
