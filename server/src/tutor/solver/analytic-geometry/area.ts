import { Derivation } from '../core/derivation';
import type { Area, MethodResult, Problem } from '../core/method';
import { runUnlessUnsupported } from '../core/template';
import { supportNumberForms } from '../equations/number-forms';
import { createPracticeGenerator, pickLegs } from '../geometry/area';
import { findCircleEquation } from './conics/circle-equations';
import { findConicEquation } from './conics/conic-equations';
import { describeConic } from './conics/describe-conic';
import { describeGraph } from './describe-graph';
import { describeSegment, findQuadrants, testCollinearity } from './describe-points';
import { findDistanceToLine } from './line-distance';
import { describeGivenLine, findAxisParallelLines, findLineEquation } from './line-equations';
import { completePairs, findCoordinateFromMeasure, findOtherEndpoint } from './missing-coordinates';
import { findParabolaEquation } from './parabolas';
import type { PlaneContext } from './points';
import { readCoordinateRequest, type CoordinateRequest } from './read-request';
import { compareGivenLines, findRelatedSlopes, findSlopeFromRise } from './slope-requests';
import { findSpaceDistance } from './space-distance';

type CoordinateMethod = (
  context: PlaneContext,
  request: CoordinateRequest,
  problem: Problem,
) => MethodResult | null;

/** The first result is used. A quadratic function is described as such before it is as a conic. */
const COORDINATE_METHODS: readonly CoordinateMethod[] = [
  describeSegment,
  findRelatedSlopes,
  compareGivenLines,
  findAxisParallelLines,
  findLineEquation,
  describeGivenLine,
  findDistanceToLine,
  describeGraph,
  describeConic,
  findCircleEquation,
  findConicEquation,
  findParabolaEquation,
  findCoordinateFromMeasure,
  completePairs,
  findOtherEndpoint,
  findSlopeFromRise,
  findQuadrants,
  testCollinearity,
];

function solveCoordinates(problem: Problem): MethodResult | null {
  const request = readCoordinateRequest(problem);
  if (!request) return null;
  for (const method of COORDINATE_METHODS) {
    const context = {
      derivation: new Derivation(problem.learner),
      decimalPlaces: problem.decimalPlaces,
    };
    const result = runUnlessUnsupported(() => method(context, request, problem));
    if (result) return result;
  }
  return null;
}

export const ANALYTIC_GEOMETRY_AREA: Area = supportNumberForms({
  lineMethods: [],
  textMethods: [findSpaceDistance, solveCoordinates],
  generators: {
    'slope-and-lines': createPracticeGenerator('slope', (random) => {
      const [x, y, run] = [
        random.pickInteger(0, 5),
        random.pickNonZero(6),
        random.pickInteger(1, 4),
      ];
      return { a: `(${x}, ${y})`, b: `(${x + run}, ${y + run * random.pickNonZero(4)})` };
    }),
    'distance-and-midpoint': createPracticeGenerator('distance', (random) => {
      const [x, y, { a, b }] = [random.pickNonZero(5), random.pickNonZero(5), pickLegs(random)];
      return { a: `(${x}, ${y})`, b: `(${x + a}, ${y + b})` };
    }),
  },
});
