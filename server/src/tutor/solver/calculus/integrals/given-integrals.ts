import { INTEGRAL_PROPERTY_TEXT } from '../../../locales/calculus/integral-properties';
import { createEquation, createNegation, createSum, createVariable } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { MathError } from '../../../math/math-error';
import { containsVariable, isNumber, substituteVariable } from '../../../math/tree';
import { Derivation } from '../../core/derivation';
import { stackLines } from '../../core/stack-lines';
import { isWrittenAlike, simplifyExpression, simplifyLine } from '../../symbolic/simplify';
import { computeDerivative } from '../derivatives/rules';
import { createMultiple, isVariable, ZERO } from '../expressions';
import { evaluatePart } from './combinations';
import type { IntegralRequest } from './read-request';
import type { DefiniteIntegral } from './split-interval';

/** The known integral of the unknown function `name` between two bounds. */
export interface GivenIntegral {
  name: string;
  lower: Expression;
  upper: Expression;
  value: Expression;
}

/** Returns signed given integrals that lead from `start` to `end`, or null when none do. */
function findPath(
  givens: GivenIntegral[],
  start: Expression,
  end: Expression,
): { given: GivenIntegral; isReversed: boolean }[] | null {
  if (isWrittenAlike(start, end)) return [];
  const paths = givens.flatMap((given) => {
    const isReversed = isWrittenAlike(given.upper, start);
    const isUsable = isReversed || isWrittenAlike(given.lower, start);
    const rest =
      isUsable &&
      findPath(
        givens.filter((other) => other !== given),
        isReversed ? given.lower : given.upper,
        end,
      );
    return rest ? [[{ given, isReversed }, ...rest]] : [];
  });
  return paths.sort((first, second) => first.length - second.length)[0] ?? null;
}

/** Returns the value of the integral of `call`, with a step when it is not itself a given one. */
function combineGivens(
  derivation: Derivation,
  integral: DefiniteIntegral,
  givens: GivenIntegral[],
): Expression {
  const path = findPath(givens, integral.bounds.lower, integral.bounds.upper);
  if (!path) throw new MathError('unsupported', 'The given integrals do not span the bounds');
  const sumAlongPath = (write: (given: GivenIntegral) => Expression): Expression =>
    createSum(
      path.map(({ given, isReversed }) =>
        isReversed ? createNegation(write(given)) : write(given),
      ),
    );
  const sum = sumAlongPath(({ value }) => value);
  const value = simplifyExpression(sum);
  if (path.length !== 1 || path[0]?.isReversed) {
    const parts = sumAlongPath(({ lower, upper }) => ({ ...integral, bounds: { lower, upper } }));
    derivation.addStep({
      text: INTEGRAL_PROPERTY_TEXT.joinIntervals,
      parameters: { value },
      markup: stackLines([formatTex(integral), `= ${formatTex(parts)}`]),
      claim: createEquation(sum, value),
    });
  }
  return value;
}

/** Evaluates `integral`, whose integrand is linear in unknown functions, from their given integrals. */
export function applyGivenIntegrals(
  derivation: Derivation,
  integral: DefiniteIntegral,
  { calls, givenIntegrals }: IntegralRequest,
): void {
  const { integrand, variable } = integral;
  const terms = calls.map((call) => ({
    call,
    coefficient: computeDerivative(integrand, call.key),
    part: { ...integral, integrand: createVariable(call.key) },
  }));
  if (
    terms.some(
      ({ call, coefficient }) =>
        containsVariable(coefficient) || !isVariable(call.argument, variable),
    )
  ) {
    throw new MathError('unsupported', 'The integrand is not linear in the unknown functions');
  }
  const rest = {
    ...integral,
    integrand: simplifyExpression(
      calls.reduce((sum, { key }) => substituteVariable(sum, key, ZERO), integrand),
    ),
  };
  const hasRest = !isNumber(rest.integrand, 0);
  const writeSum = (values: Expression[], restValue: Expression): Expression =>
    createSum([
      ...terms.map(({ coefficient }, index) => createMultiple(coefficient, values[index] ?? ZERO)),
      ...(hasRest ? [restValue] : []),
    ]);
  if (integrand.kind !== 'variable') {
    derivation.addStep({
      text: INTEGRAL_PROPERTY_TEXT.useLinearity,
      markup: formatTex(
        writeSum(
          terms.map(({ part }) => part),
          rest,
        ),
      ),
    });
  }
  const values = terms.map(({ call, part }) =>
    combineGivens(
      derivation,
      part,
      givenIntegrals.filter(({ name }) => name === call.name),
    ),
  );
  const restValue = hasRest ? evaluatePart(derivation, rest) : ZERO;
  derivation.addStep({
    line: writeSum(values, restValue),
    relation: 'start',
    changedNodes: values,
    text: INTEGRAL_PROPERTY_TEXT.useValues,
  });
  simplifyLine(derivation);
}
