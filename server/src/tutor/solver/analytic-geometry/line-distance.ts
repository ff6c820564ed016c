import { LINE_TEXT } from '../../locales/analytic-geometry/lines';
import { SUBSTITUTION_TEXT } from '../../locales/equations/substitution';
import {
  createCall,
  createEquation,
  createPower,
  createQuotient,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Relation } from '../../math/expression';
import { substituteVariable } from '../../math/tree';
import { assertSupported, requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { formatAssignments, substituteAssignments } from '../equations/assignments';
import { readDifference, requirePolynomial } from '../equations/standard-form';
import { calculateRightSide, finishMeasure } from '../geometry/calculate';
import { getDegree } from '../polynomials/polynomial';
import { getLinearCoefficient, writeSolvedFor } from '../systems/reduce-system';
import { areSameSlopes } from './compare-lines';
import { AXES } from './conics/standard-form';
import { assignPoint, formatPoint, hasVariable, type PlaneContext, type Point } from './points';
import { asksOnly, givesOnly, type CoordinateRequest, type Keyword } from './read-request';
import { addEquationSlope } from './slopes';
import { addStandardForm } from './write-line';

const DISTANCE_FORMULA = 'd = \\frac{|Ax_0 + By_0 + C|}{\\sqrt{A^2 + B^2}}';

/** The length of a line, and the point at the shortest distance. */
const OTHER_QUESTION = /\blength\b|\bpoints? on\b/i;

/** Returns a point of `line`, which must be parallel to `other`: the one on the y-axis, or else on the x-axis. */
function choosePoint(derivation: Derivation, line: Relation, other: Relation): Point {
  const slope = addEquationSlope(derivation, line);
  assertSupported(areSameSlopes(slope, addEquationSlope(derivation, other)), 'parallel lines');
  const [axis, zeroAxis] = slope ? ['y', 'x'] : ['x', 'y'];
  const zero = createRational(0);
  const { right } = requireValue(
    writeSolvedFor(substituteVariable(line, zeroAxis, zero), axis),
    'a line',
  );
  const point = { x: zero, y: zero, [axis]: right };
  derivation.addStep({
    claim: substituteAssignments(line, assignPoint(point)),
    text: LINE_TEXT.choosePointOnLine,
    parameters: { point: formatPoint(point) },
  });
  return point;
}

/** Finds the distance from a line to a point or to a parallel line. */
export function findDistanceToLine(
  { derivation, decimalPlaces }: PlaneContext,
  request: CoordinateRequest,
  { sourceText }: Problem,
): MethodResult | null {
  if (OTHER_QUESTION.test(sourceText)) return null;
  const { keywords, points, equations } = request;
  const [line, otherLine] = equations;
  const allowedKeywords: Keyword[] = otherLine ? ['parallel'] : [];
  if (
    !keywords.has('distance') ||
    !asksOnly(request, 'distance', 'equation', ...allowedKeywords) ||
    !givesOnly(request)
  )
    return null;
  if (
    !line ||
    points.length + equations.length !== 2 ||
    points.some(hasVariable) ||
    getDegree(readDifference(line) ?? []) !== 1
  )
    return null;
  const point = otherLine
    ? choosePoint(derivation, otherLine, line)
    : requireValue(points[0], 'a point');
  const { left } = addStandardForm(derivation, line, 'generalForm');
  const squares = AXES.map((axis) =>
    createPower(
      createRational(getLinearCoefficient(requirePolynomial(left), axis) ?? 0),
      createRational(2),
    ),
  );
  derivation.addStep({ markup: DISTANCE_FORMULA, text: LINE_TEXT.pointDistanceFormula });
  derivation.addStep({
    line: createEquation(
      createVariable('d'),
      createQuotient(
        createCall('abs', substituteAssignments(left, assignPoint(point))),
        createRoot(createSum(squares)),
      ),
    ),
    relation: 'start',
    text: SUBSTITUTION_TEXT.substituteValues,
    parameters: { values: formatAssignments(assignPoint(point)) },
  });
  calculateRightSide(derivation);
  finishMeasure(derivation, decimalPlaces);
  const answer = {
    ...createLineAnswer(derivation.line, derivation.learner.language),
    isRounded: true,
  };
  return { derivation, topicIds: ['distance-and-midpoint'], answer };
}
