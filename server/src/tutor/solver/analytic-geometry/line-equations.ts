import Fraction from 'fraction.js';
import { LINE_TEXT } from '../../locales/analytic-geometry/lines';
import { SLOPE_TEXT } from '../../locales/analytic-geometry/slopes';
import {
  createDifference,
  createEquation,
  createProduct,
  createRational,
  createVariable,
} from '../../math/builders';
import type { Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { getTerms } from '../../math/tree';
import type { Derivation } from '../core/derivation';
import type { MethodResult } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { applyRules } from '../core/rewrite';
import { substituteAssignments } from '../equations/assignments';
import { transposeTerm } from '../equations/solve-for-variable';
import { getRelation } from '../linear/inverse-operations';
import { LINEAR_RULES } from '../linear/term-rules';
import { getPrimitivePart } from '../polynomials/divisibility';
import { readEquationRow, writeRow } from '../systems/reduce-system';
import { createPointGraph, formatPoint, toPoint, type RationalPoint, type Slope } from './points';
import type { CoordinateRequest } from './read-request';
import { addEquationSlope, addTwoPointSlope, writeLinearFunction } from './slopes';

const [X, Y] = [createVariable('x'), createVariable('y')];

export function addRelatedSlope(
  derivation: Derivation,
  equation: Relation,
  isPerpendicular: boolean,
): Slope {
  const givenSlope = addEquationSlope(derivation, equation);
  if (!givenSlope || givenSlope.equals(0))
    return (givenSlope === null) === isPerpendicular ? new Fraction(0) : null;
  const slope = isPerpendicular ? givenSlope.inverse().neg() : givenSlope;
  derivation.addStep({
    line: createEquation(createVariable('m'), createRational(slope)),
    relation: 'start',
    claim: isPerpendicular
      ? createEquation(
          createProduct([givenSlope, slope].map(createRational), 'dot'),
          createRational(-1),
        )
      : undefined,
    text: isPerpendicular ? SLOPE_TEXT.perpendicularSlope : SLOPE_TEXT.parallelSlope,
    parameters: { slope },
  });
  return slope;
}

/** Returns undefined unless the request fixes the direction of the line in exactly one way. */
function addDirection(
  derivation: Derivation,
  { keywords, equations, slope }: CoordinateRequest,
  points: RationalPoint[],
): Slope | undefined {
  const [[first, second], [equation]] = [points, equations];
  const relationCount = Number(keywords.has('parallel')) + Number(keywords.has('perpendicular'));
  const sourceCount =
    points.length -
    1 +
    equations.length +
    Number(slope !== null) +
    Number(keywords.has('horizontal')) +
    Number(keywords.has('vertical'));
  if (!first || sourceCount !== 1 || relationCount !== equations.length) return undefined;
  if (equation) return addRelatedSlope(derivation, equation, keywords.has('perpendicular'));
  if (second) return addTwoPointSlope(derivation, first, second);
  return keywords.has('vertical') ? null : (slope?.value ?? new Fraction(0));
}

function writeLine(
  derivation: Derivation,
  slope: Slope,
  point: RationalPoint,
  keepsPointSlopeForm: boolean,
): void {
  const parameters = {
    point: formatPoint(toPoint(point)),
    slope: slope ?? '',
    intercept: point.y.node,
  };
  if (!slope || slope.equals(0)) {
    const line = slope ? createEquation(Y, point.y.node) : createEquation(X, point.x.node);
    return derivation.addStep({
      line,
      relation: 'start',
      text: slope ? LINE_TEXT.horizontalLine : LINE_TEXT.verticalLine,
      parameters,
    });
  }
  if (point.x.value.equals(0) && !keepsPointSlopeForm) {
    return derivation.addStep({
      line: createEquation(Y, writeLinearFunction(slope, point)),
      relation: 'start',
      text: LINE_TEXT.fillSlopeIntercept,
      parameters,
    });
  }
  const line = createEquation(
    createDifference(Y, point.y.node),
    createProduct([createRational(slope), createDifference(X, point.x.node)]),
  );
  derivation.addStep({ line, relation: 'start', text: LINE_TEXT.pointSlopeForm, parameters });
  if (keepsPointSlopeForm) return;
  applyRules(derivation, LINEAR_RULES);
  const [, constant] = getTerms(getRelation(derivation).left);
  if (constant) transposeTerm(derivation, 'left', constant, 'y');
  applyRules(derivation, LINEAR_RULES);
}

/** Finds the equation of a line from a point and a second point, a slope, or a parallel or perpendicular line. */
export function findLineEquation(
  derivation: Derivation,
  request: CoordinateRequest,
): MethodResult | null {
  const { keywords, yIntercept } = request;
  const points = [
    ...(yIntercept ? [{ x: parseNumeral('0'), y: yIntercept }] : []),
    ...request.points,
  ];
  const slope = addDirection(derivation, request, points);
  const point = points.find(({ x }) => x.value.equals(0)) ?? points[0];
  if (slope === undefined || !point) return null;

  const requestsOtherForm = keywords.has('slopeInterceptForm') || keywords.has('standardForm');
  writeLine(derivation, slope, point, keywords.has('pointSlopeForm') && !requestsOtherForm);
  const standardForm = writeRow(getPrimitivePart(readEquationRow(getRelation(derivation))));
  if (keywords.has('standardForm') && formatText(standardForm) !== formatText(derivation.line)) {
    derivation.addStep({ line: standardForm, text: LINE_TEXT.standardForm });
  }
  const { x, y } = toPoint(points.findLast((other) => other !== point) ?? point);
  derivation.addStep({
    claim: substituteAssignments(
      getRelation(derivation),
      new Map([
        ['x', x],
        ['y', y],
      ]),
    ),
    changedNodes: [x, y],
    diagram: createPointGraph(
      points.map(toPoint),
      slope ? [writeLinearFunction(slope, point)] : [],
    ),
    text: LINE_TEXT.checkPoint,
    parameters: { point: formatPoint({ x, y }) },
  });
  return { derivation, topicIds: ['slope-and-lines'] };
}
