import { DEFINITE_TEXT } from '../../../locales/calculus/definite-integrals';
import {
  createDifference,
  createEquation,
  createNegation,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression, LimitNode } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { formatText } from '../../../math/format-text';
import { MathError } from '../../../math/math-error';
import {
  containsNode,
  containsVariable,
  getVariables,
  isAbsoluteValue,
  isNumber,
  substituteVariable,
} from '../../../math/tree';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { isClosed, isPeriodic } from '../../../verifier/line-features';
import { verifyStep } from '../../../verifier/verify-step';
import { Derivation } from '../../core/derivation';
import { createFunctionGraph } from '../../core/function-graph';
import { addRuleSteps } from '../../polynomials/add-steps';
import { createForm, tryCreateForm } from '../../symbolic/create-form';
import { isDivisor, listFactors } from '../../symbolic/form';
import { isWrittenAlike, simplifyExpression, simplifyLine } from '../../symbolic/simplify';
import { ZERO, createIntegral } from '../expressions';
import { getInfinitySign } from '../limits/behavior';
import type { LimitValue } from '../limits/conclusions';
import { deriveLimit } from '../limits/derive-limit';
import { revealAbsoluteValues } from '../square-radicands';
import { findAntiderivative } from './find-antiderivative';
import {
  findPolesAndBreakpoints,
  getInterval,
  isDefinedBetweenBounds,
  splitAtCorners,
  splitAtSingularities,
  type DefiniteIntegral,
} from './split-interval';
import type { Technique } from './technique';

/** The value of a definite integral. */
type IntegralValue = Expression | 'divergent';

interface DefiniteContext {
  derivation: Derivation;
  firstTechniques?: readonly Technique[];
}

function createUnsupportedError(): MathError {
  return new MathError('unsupported', 'No rule evaluates the definite integral');
}

/** Returns the value of the antiderivative at a bound, as a limit where the integral is improper. */
function evaluateAtBound(derivation: Derivation, limit: LimitNode): LimitValue {
  const { operand, variable, target } = limit;
  const substituted = substituteVariable(operand, variable, target);
  if (!getInfinitySign(target) && tryCreateForm(substituted)) return substituted;
  const line = getInfinitySign(target) ? { ...limit, side: undefined } : limit;
  derivation.addStep({
    line,
    relation: 'start',
    text: DEFINITE_TEXT.takeLimitAtBound,
    parameters: { bound: target },
  });
  return deriveLimit(derivation, line);
}

/** Applies the fundamental theorem on an interval with no singularity inside. */
function subtractAtBounds(
  derivation: Derivation,
  integral: DefiniteIntegral,
  antiderivative: Expression,
): IntegralValue {
  const { integrand, variable, bounds } = integral;
  const { lower, upper } = bounds;
  const isReversed = evaluateNumeric(lower) > evaluateNumeric(upper);
  const values: Expression[] = [];
  for (const target of [upper, lower]) {
    const side = (target === upper) === isReversed ? 'right' : 'left';
    const value = evaluateAtBound(derivation, {
      kind: 'limit',
      operand: antiderivative,
      variable,
      target,
      side,
    });
    if (!value || getInfinitySign(value)) return 'divergent';
    values.push(value);
  }
  const line = createDifference(values[0] ?? ZERO, values[1] ?? ZERO);
  // Quadrature may not converge near a singular bound, so a checked antiderivative also suffices.
  const isConfirmed =
    verifyStep(integral, line, 'equivalent') === 'verified' ||
    (isClosed(integral) &&
      verifyStep(createIntegral(integrand, variable), antiderivative, 'equivalent') === 'verified');
  if (!isConfirmed) throw createUnsupportedError();
  const [from, to] = getInterval(integral);
  derivation.addStep({
    line,
    comparedLine: integral,
    changedNodes: [lower, upper],
    text: [lower, upper].some(getInfinitySign)
      ? DEFINITE_TEXT.subtractAtInfiniteBound
      : DEFINITE_TEXT.subtractAtBounds,
    parameters: { lower, upper },
    diagram: createFunctionGraph({
      variable,
      curves: [{ expression: integrand }],
      shadedArea: { from, to },
    }),
  });
  return simplifyLine(derivation);
}

/** Evaluates each of `pieces`, which together make up `integral`, and adds their values. */
function addPieces(
  derivation: Derivation,
  integral: DefiniteIntegral,
  pieces: DefiniteIntegral[],
  evaluate: (piece: DefiniteIntegral) => IntegralValue,
): IntegralValue {
  const values: Expression[] = [];
  for (const [index, piece] of pieces.entries()) {
    derivation.addStep({
      line: piece,
      relation: 'start',
      text: DEFINITE_TEXT.takePiece,
      parameters: { number: index + 1, ...piece.bounds },
    });
    const value = evaluate(piece);
    if (value === 'divergent') return value;
    values.push(value);
  }
  derivation.addStep({
    line: createSum(values),
    comparedLine: integral,
    text: DEFINITE_TEXT.addPieces,
  });
  return simplifyLine(derivation);
}

function integrateAbsoluteValue(
  integral: DefiniteIntegral,
  context: DefiniteContext,
): IntegralValue {
  const { derivation } = context;
  const [first, ...others] = splitAtCorners(integral);
  // Quadrature on the original integrand reveals a corner that the scan has missed.
  const isConfirmed =
    first &&
    (verifyStep(integral, createSum([first, ...others]), 'equivalent') === 'verified' ||
      !isPeriodic(integral));
  if (!isConfirmed) throw createUnsupportedError();
  if (others.length === 0) {
    derivation.addStep({ line: first, text: DEFINITE_TEXT.removeBars });
    return evaluateDefiniteIntegral(first, context);
  }
  const positions = others.map(({ bounds }) => formatText(bounds.lower)).join(', ');
  derivation.addStep({
    line: createSum([first, ...others]),
    text: DEFINITE_TEXT.splitAtCorners,
    parameters: { positions },
  });
  return addPieces(derivation, integral, [first, ...others], (piece) =>
    evaluateDefiniteIntegral(piece, context),
  );
}

/** Returns 0 for an odd, continuous integrand between opposite bounds, and otherwise null. */
function useOddSymmetry(derivation: Derivation, integral: DefiniteIntegral): Expression | null {
  const { integrand, variable, bounds } = integral;
  const mirrored = substituteVariable(
    integrand,
    variable,
    createNegation(createVariable(variable)),
  );
  const isZeroSum = (first: Expression, second: Expression): boolean =>
    !getInfinitySign(first) && isNumber(simplifyExpression(createSum([first, second])), 0);
  if (
    getInfinitySign(bounds.upper) ||
    !isZeroSum(bounds.lower, bounds.upper) ||
    !isZeroSum(integrand, mirrored)
  )
    return null;
  const isContinuous =
    splitAtSingularities(integral, integrand).length === 1 &&
    tryCreateForm(substituteVariable(integrand, variable, bounds.upper)) !== null;
  if (!isContinuous) return null;
  derivation.addStep({
    text: DEFINITE_TEXT.showOdd,
    parameters: { variable },
    claim: createEquation(mirrored, createNegation(integrand)),
  });
  derivation.addStep({ line: ZERO, text: DEFINITE_TEXT.cancelHalves });
  return ZERO;
}

/** Tests whether a singularity could lie between the bounds for some values of the letters in `integral`. */
function mayHideSingularity(integral: DefiniteIntegral): boolean {
  const { integrand, variable } = integral;
  const hasMovablePole = listFactors(createForm(integrand)).some(
    (factor) =>
      isDivisor(factor) &&
      containsVariable(factor.base, variable) &&
      getVariables(factor.base).length > 1,
  );
  const hasLetterBound = getInterval(integral).some(Number.isNaN);
  return (
    hasMovablePole || (hasLetterBound && findPolesAndBreakpoints(integrand, variable).length > 0)
  );
}

/** Adds the steps that evaluate `integral`, which is the current line. Throws when there are none. */
export function evaluateDefiniteIntegral(
  integral: DefiniteIntegral,
  context: DefiniteContext,
): IntegralValue {
  const { derivation, firstTechniques } = context;
  const { integrand, variable, bounds } = integral;
  const hasNumericBounds = !getInterval(integral).some(Number.isNaN);
  if (hasNumericBounds && !isDefinedBetweenBounds(integral)) throw createUnsupportedError();
  if (isWrittenAlike(bounds.lower, bounds.upper) && !getInfinitySign(bounds.lower)) {
    derivation.addStep({ line: ZERO, text: DEFINITE_TEXT.equalBounds });
    return ZERO;
  }
  const revealed = revealAbsoluteValues(integrand);
  if (hasNumericBounds && !isWrittenAlike(revealed, integrand)) {
    const line = { ...integral, integrand: revealed };
    derivation.addStep({ line, changedNodes: [revealed], text: DEFINITE_TEXT.rootOfSquare });
    return evaluateDefiniteIntegral(line, context);
  }
  if (hasNumericBounds && containsNode(integrand, isAbsoluteValue))
    return integrateAbsoluteValue(integral, context);

  const indefinite = createIntegral(integrand, variable);
  const working = findAntiderivative(indefinite, firstTechniques);
  if (!working) {
    const value = hasNumericBounds && useOddSymmetry(derivation, integral);
    if (value) return value;
    throw createUnsupportedError();
  }
  derivation.addStep({
    line: indefinite,
    relation: 'start',
    text: DEFINITE_TEXT.startWithAntiderivative,
  });
  addRuleSteps(derivation, working.steps);
  const antiderivative = simplifyLine(derivation);
  if (mayHideSingularity(integral))
    derivation.addStep({ text: DEFINITE_TEXT.assumeContinuity, markup: formatTex(integral) });
  const pieces = hasNumericBounds ? splitAtSingularities(integral, antiderivative) : [integral];
  if (pieces.length === 1) return subtractAtBounds(derivation, integral, antiderivative);
  const positions = pieces.slice(1).map((piece) => formatText(piece.bounds.lower));
  derivation.addStep({
    text: DEFINITE_TEXT.splitAtSingularities,
    parameters: { positions: positions.join(', ') },
    markup: formatTex(createSum(pieces)),
  });
  return addPieces(derivation, integral, pieces, (piece) =>
    subtractAtBounds(derivation, piece, antiderivative),
  );
}
