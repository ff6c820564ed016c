import Fraction from 'fraction.js';
import { COORDINATE_TEXT } from '../../locales/analytic-geometry/coordinates';
import { createRational } from '../../math/builders';
import type { Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import type { Derivation } from '../core/derivation';
import type { MethodResult } from '../core/method';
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
import { createPointGraph } from './points';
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

/** Graphs a line or a parabola from a table of points.  */
export function plotEquation(derivation: Derivation, equation: Relation): MethodResult | null {
  const expression = writeFunctionForm(derivation, equation);
  const polynomial = requirePolynomial(expression);
  if (getDegree(polynomial) > 2) return null;
  const points = choosePositions(polynomial).map((x) => ({
    x: createRational(x),
    y: createRational(evaluatePolynomial(polynomial, x)),
  }));
  const rows = points.map(({ x, y }) => [formatText(x), formatText(y)]);
  const markup = formatTex(derivation.line);
  derivation.addStep({
    markup,
    claim: points.every(
      (point) =>
        evaluateClosedStatement(substituteAssignments(equation, new Map(Object.entries(point)))) ===
        true,
    ),
    diagram: createTableDiagram(['x', 'y'], rows, { columnIndex: 1 }),
    text: COORDINATE_TEXT.makeTable,
  });
  const diagram = createPointGraph(points, [expression]);
  derivation.addStep({ markup, diagram, text: COORDINATE_TEXT.drawGraph });
  return diagram
    ? {
        derivation,
        topicIds: [getDegree(polynomial) === 2 ? 'quadratic-equations' : 'slope-and-lines'],
      }
    : null;
}
