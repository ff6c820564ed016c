import Fraction from 'fraction.js';
import { COORDINATE_TEXT } from '../../locales/analytic-geometry/coordinates';
import { createRational } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import type { Answer } from '../core/answers';
import { assertSupported, requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { createTableDiagram } from '../core/table-diagram';
import { substituteAssignments } from '../equations/assignments';
import { readQuadratic } from '../equations/quadratic-roots';
import { requirePolynomial } from '../equations/standard-form';
import {
  evaluatePolynomial,
  getCoefficients,
  getDegree,
  type Polynomial,
} from '../polynomials/polynomial';
import { assignPoint, createPointGraph, type Point } from './points';
import { writeFunctionForm } from './slopes';

const MAX_TABLE_SPACING = 10n;

/** Chooses x values around the vertex of a parabola, or those that clear the denominator of a slope. */
function choosePositions(polynomial: Polynomial): Fraction[] {
  const quadratic = readQuadratic(polynomial);
  if (quadratic)
    return [-2, -1, 0, 1, 2].map((offset) => quadratic.b.div(quadratic.a).div(-2).add(offset));
  const denominator = getCoefficients(polynomial)?.[1]?.d ?? 1n;
  return [-1, 0, 1].map((offset) =>
    new Fraction(denominator <= MAX_TABLE_SPACING ? denominator : 1).mul(offset),
  );
}

/** Adds a table of points of a line or a parabola, and returns those points and its function. */
export function addPointTable(
  derivation: Derivation,
  equation: Relation,
): { points: Point[]; expression: Expression } {
  const expression = writeFunctionForm(derivation, equation);
  const polynomial = requirePolynomial(expression);
  assertSupported(getDegree(polynomial) <= 2, 'a line or a parabola');
  const points = choosePositions(polynomial).map((x) => ({
    x: createRational(x),
    y: createRational(evaluatePolynomial(polynomial, x)),
  }));
  derivation.addStep({
    markup: formatTex(derivation.line),
    claim: points.every(
      (point) =>
        evaluateClosedStatement(substituteAssignments(equation, assignPoint(point))) === true,
    ),
    diagram: createTableDiagram(
      ['x', 'y'],
      points.map(({ x, y }) => [formatText(x), formatText(y)]),
      { columnIndex: 1 },
    ),
    text: COORDINATE_TEXT.makeTable,
  });
  return { points, expression };
}

export function plotEquation(derivation: Derivation, equation: Relation): Answer {
  const { points, expression } = addPointTable(derivation, equation);
  const diagram = requireValue(createPointGraph(points, [expression]), 'a graph');
  derivation.addStep({
    markup: formatTex(derivation.line),
    diagram,
    text: COORDINATE_TEXT.drawGraph,
  });
  return createLineAnswer(derivation.line, derivation.learner.language);
}
