import { IMPLICIT_TEXT } from '../../../locales/calculus/implicit';
import {
  createEquation,
  createNegation,
  createOpposite,
  createProduct,
  createQuotient,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression, Relation } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { formatText } from '../../../math/format-text';
import { MathError } from '../../../math/math-error';
import {
  containsVariable,
  getTerms,
  isNumber,
  mapChildren,
  substituteVariable,
} from '../../../math/tree';
import { getResidual } from '../../../verifier/line-features';
import { convertToClaim } from '../../../verifier/verdicts';
import { verifyStep } from '../../../verifier/verify-step';
import { removeSign } from '../../arithmetic/signs';
import { Derivation } from '../../core/derivation';
import { simplifyExpression, simplifyLine } from '../../symbolic/simplify';
import { createDerivative, createMultiple, ONE, ZERO } from '../expressions';
import type { ImplicitCurve } from './read-curve';
import { computeDerivative } from './rules';

function isSameValue(first: Expression, second: Expression): boolean | undefined {
  return convertToClaim(verifyStep(first, second, 'equivalent'));
}

/** Differentiates by the chain rule, with `slope` as the derivative of the dependent variable. */
function differentiateTotally(
  expression: Expression,
  variable: string,
  dependent: string,
  slope: Expression,
): Expression {
  const [direct, indirect] = [
    computeDerivative(expression, variable),
    computeDerivative(expression, dependent),
  ];
  return createSum([
    ...(isNumber(direct, 0) ? [] : getTerms(direct)),
    ...(isNumber(indirect, 0) ? [] : [createMultiple(indirect, slope)]),
  ]);
}

/** Lets the verifier differentiate `expression` along a line of any slope, and compares `result`. */
function checkTotalDerivative(
  expression: Expression,
  result: Expression,
  variable: string,
  dependent: string,
): boolean | undefined {
  const slope = createVariable(`${dependent}'`);
  const line = createSum([
    createVariable(dependent),
    createProduct([slope, createVariable(variable)]),
  ]);
  const followLine = (node: Expression): Expression => substituteVariable(node, dependent, line);
  return isSameValue(createDerivative(followLine(expression), variable), followLine(result));
}

/** Solves the differentiated equation, which is linear in y', and returns y'. */
function solveForSlope(
  derivation: Derivation,
  differentiated: Relation,
  slope: Expression,
  name: string,
): Expression {
  const residual = getResidual(differentiated);
  const [coefficient, constant] = [
    computeDerivative(residual, name),
    simplifyExpression(createNegation(substituteVariable(residual, name, ZERO))),
  ];
  if (isNumber(coefficient, 0))
    throw new MathError('unsupported', 'The equation does not depend on the function');
  const collected = createEquation(createMultiple(coefficient, slope), constant);
  if (formatText(collected) !== formatText(differentiated) && !isNumber(coefficient, 1)) {
    derivation.addStep({
      line: collected,
      relation: 'start',
      text: IMPLICIT_TEXT.collectTerms,
      parameters: { slope },
      claim: isSameValue(residual, getResidual(collected)),
    });
  }
  const result = simplifyExpression(createQuotient(constant, coefficient));
  derivation.addStep({
    line: createEquation(slope, result),
    relation: 'start',
    changedNodes: [result],
    text: isNumber(coefficient, 1) ? IMPLICIT_TEXT.collectTerms : IMPLICIT_TEXT.divideByCoefficient,
    parameters: { slope, coefficient },
    claim: isSameValue(substituteVariable(createSum([residual, ONE]), name, result), ONE),
  });
  return result;
}

function differentiateEquation(
  derivation: Derivation,
  { equation, dependent }: ImplicitCurve,
  variable: string,
): Expression {
  const name = `${dependent}'`;
  const slope = createVariable(name);
  const parameters = { variable, dependent, slope };
  derivation.addStep({
    text: IMPLICIT_TEXT.differentiateSides,
    parameters,
    markup: formatTex(mapChildren(equation, (side) => createDerivative(side, variable))),
  });
  const differentiateTerm = (term: Expression): Expression => {
    const result = differentiateTotally(term, variable, dependent, slope);
    if (containsVariable(term) && term.kind !== 'variable') {
      const hasVariable = containsVariable(term, variable);
      const dependentText = hasVariable
        ? IMPLICIT_TEXT.differentiateMixedTerm
        : IMPLICIT_TEXT.differentiateDependentTerm;
      derivation.addStep({
        text: containsVariable(term, dependent)
          ? dependentText
          : IMPLICIT_TEXT.differentiatePlainTerm,
        parameters: { ...parameters, term, result },
        markup: formatTex(createEquation(createDerivative(term, variable), result), [slope]),
        claim: checkTotalDerivative(term, result, variable, dependent),
      });
    }
    return result;
  };
  const differentiated = mapChildren(equation, (side) =>
    createSum(
      getTerms(side)
        .filter((term) => containsVariable(term, variable) || containsVariable(term, dependent))
        .flatMap((term) => {
          const parts = getTerms(differentiateTerm(removeSign(term)));
          return term.kind === 'negation' ? parts.map(createOpposite) : parts;
        }),
    ),
  );
  derivation.addStep({
    line: differentiated,
    relation: 'start',
    changedNodes: [slope],
    text: IMPLICIT_TEXT.writeEquation,
    parameters,
    claim: checkTotalDerivative(
      getResidual(equation),
      getResidual(differentiated),
      variable,
      dependent,
    ),
  });
  return solveForSlope(derivation, differentiated, slope, name);
}

/** Returns the first derivative, and the second when `order` is 2, by order. */
export function differentiateImplicitly(
  derivation: Derivation,
  curve: ImplicitCurve,
  variable: string,
  order: number,
): Map<number, Expression> {
  const { dependent } = curve;
  const first = differentiateEquation(derivation, curve, variable);
  if (order === 1) return new Map([[1, first]]);
  const slope = createVariable(`${dependent}'`);
  const second = differentiateTotally(first, variable, dependent, slope);
  const parameters = { variable, dependent, slope, first };
  derivation.addStep({
    line: second,
    relation: 'start',
    markup: `${dependent}'' = ${formatTex(second, [slope])}`,
    text: IMPLICIT_TEXT.differentiateAgain,
    parameters,
    claim: checkTotalDerivative(first, second, variable, dependent),
  });
  derivation.addStep({
    line: substituteVariable(second, `${dependent}'`, first),
    relation: 'start',
    changedNodes: [first],
    text: IMPLICIT_TEXT.substituteSlope,
    parameters,
  });
  return new Map([
    [1, first],
    [2, simplifyLine(derivation)],
  ]);
}
