import { COORDINATE_TEXT } from '../../locales/analytic-geometry/coordinates';
import { createRational } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { containsVariable, getNodes, substituteVariable } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import type { Answer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { isSolvedFor } from '../core/statements';
import { checkRoot, sortRoots } from '../equations/check-roots';
import { simplifyRightSide } from '../equations/common-steps';
import { findCandidateRoots } from '../equations/find-roots';
import { readDifference } from '../equations/standard-form';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { writeSolvedFor } from '../systems/reduce-system';
import {
  createWordAnswer,
  formatPoint,
  roundIfAsked,
  statePoints,
  type PlaneContext,
} from './points';

export const INTERCEPT_AXES = {
  xIntercept: ['x'],
  yIntercept: ['y'],
  intercepts: ['x', 'y'],
} as const;

export type Axis = 'x' | 'y';

/** Returns the values of `axis` at which the graph of `equation` meets that axis. */
function findAxisValues(derivation: Derivation, equation: Relation, axis: Axis): Expression[] {
  const [zeroAxis, zero] = [axis === 'x' ? 'y' : 'x', createRational(0)];
  const line = substituteVariable(equation, zeroAxis, zero);
  const content = {
    changedNodes: [zero],
    text: COORDINATE_TEXT.findIntercept,
    parameters: { axis, zero: zeroAxis },
  };
  const isUndefined = getNodes(line).some(
    (node) => !containsVariable(node) && !Number.isFinite(evaluateNumeric(node)),
  );
  if (isUndefined || !containsVariable(line)) {
    assertSupported(
      evaluateClosedStatement(line) !== true || isUndefined,
      'a line that is not the axis',
    );
    derivation.addStep({
      ...content,
      markup: formatTex(line, [zero]),
      text: COORDINATE_TEXT.ruleOutIntercept,
    });
    return [];
  }
  derivation.addStep({ ...content, line, relation: 'start' });
  const candidates =
    isSolvedFor(line, axis) && !readPolynomial(line.right)
      ? [simplifyRightSide(derivation)]
      : findCandidateRoots(derivation, axis);
  return sortRoots(candidates).filter(
    (value) => readDifference(line) !== null || checkRoot(derivation, line, axis, value) !== null,
  );
}

/** The answer's values are the coordinates along each axis, in the order of `axes`. */
export function findIntercepts(context: PlaneContext, equation: Relation, axes: Axis[]): Answer {
  const { derivation, decimalPlaces } = context;
  const zero = createRational(0);
  const intercepts = axes.flatMap((axis) =>
    findAxisValues(derivation, equation, axis).map((value) => ({
      value,
      point: { x: zero, y: zero, [axis]: value },
    })),
  );
  if (intercepts.length === 0) return createWordAnswer('noIntercept', derivation, []);
  const points = [...new Map(intercepts.map(({ point }) => [formatPoint(point), point])).values()];
  const solved = isSolvedFor(equation, 'y')
    ? equation
    : readDifference(equation) && writeSolvedFor(equation, 'y');
  const answer = statePoints(context, points, [], solved ? [solved.right] : []);
  return {
    ...answer,
    values: intercepts.map(({ value }) => formatAscii(roundIfAsked(value, decimalPlaces))),
  };
}
