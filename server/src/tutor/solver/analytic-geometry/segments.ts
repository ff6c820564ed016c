import { COORDINATE_TEXT } from '../../locales/analytic-geometry/coordinates';
import { ROOT_TEXT } from '../../locales/equations/roots';
import {
  createDifference,
  createEquation,
  createPower,
  createQuotient,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsNode, containsVariable } from '../../math/tree';
import type { Answer } from '../core/answers';
import { requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { simplifyRightSide } from '../equations/common-steps';
import { findCandidateRoots } from '../equations/find-roots';
import { calculateRightSide, finishMeasure } from '../geometry/calculate';
import { createForm } from '../symbolic/create-form';
import { expandForm } from '../symbolic/simplify';
import { writeForm } from '../symbolic/write-form';
import {
  createPointGraph,
  formatPoint,
  readRationalPoint,
  statePoints,
  type PlaneContext,
  type Point,
} from './points';

const TWO = createRational(2);

export function writeDistance(start: Point, end: Point): Expression {
  return createRoot(
    createSum(
      (['x', 'y'] as const).map((axis) =>
        createPower(createDifference(end[axis], start[axis]), TWO),
      ),
    ),
  );
}

/** Works out the right side, step by step for rational `points` and in one step for others. */
function calculateWith(derivation: Derivation, points: Point[]): Expression {
  return points.every(readRationalPoint)
    ? calculateRightSide(derivation)
    : simplifyRightSide(derivation);
}

/** Multiplies out the squares that remain under the root when coordinates are irrational numbers. */
function expandRadicand(derivation: Derivation, distance: Expression): Expression {
  const isSquaredSum = (node: Expression): boolean =>
    node.kind === 'power' && node.base.kind === 'sum';
  if (distance.kind !== 'root' || containsVariable(distance)) return distance;
  if (!containsNode(distance, isSquaredSum)) return distance;
  const radicand = writeForm(expandForm(createForm(distance.radicand)));
  const result = createRoot(radicand);
  derivation.addStep({
    line: createEquation(createVariable('d'), result),
    changedNodes: [result],
    text: ROOT_TEXT.simplifyValue,
    parameters: { result },
  });
  return radicand.kind === 'sum' ? result : simplifyRightSide(derivation);
}

export function addDistanceSteps(derivation: Derivation, start: Point, end: Point): Expression {
  derivation.addStep({
    markup: 'd = \\sqrt{(x_2 - x_1)^2 + (y_2 - y_1)^2}',
    diagram: createPointGraph([start, end]),
    text: COORDINATE_TEXT.distanceFormula,
  });
  derivation.addStep({
    line: createEquation(createVariable('d'), writeDistance(start, end)),
    relation: 'start',
    text: COORDINATE_TEXT.fillCoordinates,
    parameters: { first: formatPoint(start), second: formatPoint(end) },
  });
  return expandRadicand(derivation, calculateWith(derivation, [start, end]));
}

export function findDistance(
  { derivation, decimalPlaces }: PlaneContext,
  start: Point,
  end: Point,
): Answer {
  if (!containsVariable(addDistanceSteps(derivation, start, end)))
    finishMeasure(derivation, decimalPlaces);
  return { ...createLineAnswer(derivation.line, derivation.learner.language), isRounded: true };
}

export function addMidpointSteps(derivation: Derivation, start: Point, end: Point): Point {
  function addAverage(axis: 'x' | 'y'): Expression {
    derivation.addStep({
      line: createEquation(
        createVariable(axis),
        createQuotient(createSum([start[axis], end[axis]]), TWO),
      ),
      relation: 'start',
      text: COORDINATE_TEXT.averageCoordinate,
      parameters: { axis },
    });
    return calculateWith(derivation, [start, end]);
  }
  return { x: addAverage('x'), y: addAverage('y') };
}

export function findMidpoint(context: PlaneContext, start: Point, end: Point): Answer {
  return statePoints(context, [addMidpointSteps(context.derivation, start, end)], [start, end], []);
}

/** Finds the other end of the segment that has `start` and `midpoint`. */
export function findEndpoint(context: PlaneContext, start: Point, midpoint: Point): Answer {
  const { derivation } = context;
  function solveAxis(axis: 'x' | 'y'): Expression {
    derivation.addStep({
      line: createEquation(
        createQuotient(createSum([start[axis], createVariable(axis)]), TWO),
        midpoint[axis],
      ),
      relation: 'start',
      text: COORDINATE_TEXT.averageCoordinate,
      parameters: { axis },
    });
    return requireValue(findCandidateRoots(derivation, axis)[0], 'a coordinate');
  }
  return statePoints(context, [{ x: solveAxis('x'), y: solveAxis('y') }], [start, midpoint], []);
}
