import { DERIVATIVE_METHOD_TEXT } from '../../../locales/calculus/derivative-methods';
import { TANGENT_TEXT } from '../../../locales/calculus/tangents';
import {
  createDifference,
  createEquation,
  createQuotient,
  createVariable,
} from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { formatText } from '../../../math/format-text';
import { MathError } from '../../../math/math-error';
import { isNumber } from '../../../math/tree';
import { compareEstimates, isEstimate } from '../../../verifier/estimate';
import { evaluateNode } from '../../../verifier/evaluate';
import { convertToClaim, convertToVerification } from '../../../verifier/verdicts';
import { Derivation } from '../../core/derivation';
import { substituteValues } from '../../expressions/substitution';
import { tryCreateForm } from '../../symbolic/create-form';
import { simplifyExpression, simplifyLine } from '../../symbolic/simplify';
import { convertToSineAndCosine } from '../../trigonometry/sine-and-cosine';
import { ONE, createHigherDerivative, hasCalculusOperation } from '../expressions';
import { MAX_STEPWISE_ORDER } from './explicit';
import type { GivenPoint } from './read-point';
import type { DerivativeRequest } from './read-request';

/** The coordinates of a point of the curve, and the values that its derivatives need. */
interface CurvePoint {
  x: Expression;
  y: Expression;
  values: Map<string, Expression>;
}

function assertOnCurve(first: Expression, second: Expression): void {
  if (!isNumber(simplifyExpression(createDifference(first, second)), 0)) {
    throw new MathError('unsupported', 'The point is not on the curve');
  }
}

/** Returns the requested point with unsimplified coordinates. Throws when it is not on the curve. */
export function locatePoint({ curve, variable }: DerivativeRequest, point: GivenPoint): CurvePoint {
  const values = new Map([[variable, point.x]]);
  if (curve.kind === 'parametric')
    return { x: substituteValues(curve.x, values), y: substituteValues(curve.y, values), values };
  if (curve.kind === 'implicit') {
    if (!point.y) throw new MathError('unsupported', 'The point has only one coordinate');
    values.set(curve.dependent, point.y);
    assertOnCurve(
      substituteValues(curve.equation.left, values),
      substituteValues(curve.equation.right, values),
    );
    return { x: point.x, y: point.y, values };
  }
  const y = substituteValues(curve.operand, values);
  if (!hasCalculusOperation(y)) assertOnCurve(y, point.y ?? y);
  return { x: point.x, y, values };
}

/** Compares `value` with the verifier's own derivative at `point`, where that can be computed. */
function checkValueAtPoint(
  { curve, variable }: DerivativeRequest,
  order: number,
  point: CurvePoint,
  value: Expression,
): boolean | undefined {
  if (curve.kind !== 'explicit' || order > MAX_STEPWISE_ORDER) return undefined;
  const derivative = createHigherDerivative(curve.operand, variable, order);
  const [expected, actual] = [
    evaluateNode(derivative, { [variable]: evaluateNode(point.x, {}) }),
    evaluateNode(value, {}),
  ];
  return isEstimate(expected) && isEstimate(actual)
    ? convertToClaim(convertToVerification(compareEstimates(expected, actual)))
    : undefined;
}

/** Returns the value of `derivative` at `point`, or null where only its denominator is 0. */
export function evaluateAtPoint(
  derivation: Derivation,
  request: DerivativeRequest,
  point: CurvePoint,
  { order, derivative }: { order: number; derivative: Expression },
): Expression | null {
  const line = substituteValues(derivative, point.values);
  const assignments = [...point.values].map(([name, value]) =>
    formatText(createEquation(createVariable(name), value)),
  );
  const step = {
    changedNodes: [...point.values.values()],
    parameters: { assignments: assignments.join(', ') },
  };
  if (tryCreateForm(line)) {
    const claim = checkValueAtPoint(request, order, point, line);
    derivation.addStep({
      ...step,
      line,
      relation: 'start',
      text: DERIVATIVE_METHOD_TEXT.substitutePoint,
      claim,
    });
    return simplifyLine(derivation);
  }
  const reciprocal = substituteValues(
    simplifyExpression(createQuotient(ONE, convertToSineAndCosine(derivative))),
    point.values,
  );
  // Where the formula fails in another way, as for |x| at 0, only the definition can decide.
  if (request.curve.kind === 'explicit' || tryCreateForm(reciprocal)?.length !== 0) {
    throw new MathError('unsupported', 'The derivative has no value at the point');
  }
  derivation.addStep({
    ...step,
    text: TANGENT_TEXT.findVerticalTangent,
    markup: formatTex(line, step.changedNodes),
  });
  return null;
}

/** Simplifies the coordinates of `point`, with a step for those that the problem does not give. */
export function findCoordinates(
  derivation: Derivation,
  { curve }: DerivativeRequest,
  point: CurvePoint,
): [x: Expression, y: Expression] {
  const [position, height] = [simplifyExpression(point.x), simplifyExpression(point.y)];
  if (curve.kind === 'implicit') return [position, height];
  const heightClaim = createEquation(point.y, height);
  derivation.addStep({
    text: TANGENT_TEXT.findPoint,
    parameters: { position, height },
    claim:
      curve.kind === 'explicit'
        ? heightClaim
        : { kind: 'and', parts: [createEquation(point.x, position), heightClaim] },
  });
  return [position, height];
}
