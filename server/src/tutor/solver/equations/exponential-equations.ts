import Fraction from 'fraction.js';
import { EXPONENTIAL_TEXT } from '../../locales/equations/exponentials';
import { FORMULA_TEXT } from '../../locales/equations/formulas';
import {
  createConstant,
  createDifference,
  createEquation,
  createLogarithm,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, PowerNode, Relation } from '../../math/expression';
import { getExactRoot } from '../../math/rational';
import {
  containsNode,
  containsVariable,
  getTerms,
  isNumber,
  mapChildren,
  replaceNodes,
} from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { assertSupported } from '../core/assert-supported';
import { countOccurrences, getIrrationalParts } from '../core/inspect-line';
import { applyRules } from '../core/rewrite';
import { runUnlessUnsupported } from '../core/template';
import { createTerm, splitTerm } from '../core/term';
import { getRelation } from '../linear/inverse-operations';
import { LINEAR_RULES } from '../linear/term-rules';
import { writePower } from '../polynomials/polynomial-tree';
import { isWrittenAlike, simplifyExpression } from '../symbolic/simplify';
import { concludeImpossible } from './common-steps';
import { isNegativePower, isolateIrrationalTerm } from './radical-equations';
import { readLinear } from './standard-form';
import { continueWith, type EquationContext } from './strategy';
import { getSubstituteName, solveBySubstituting, solveForIrrationalPart } from './substitution';
import { transposeTerm } from './transpose-terms';

const MAX_BASE_EXPONENT = 12;

function isExponential(node: Expression): node is PowerNode {
  return (
    node.kind === 'power' &&
    !containsVariable(node.base) &&
    evaluateNumeric(node.base) > 0 &&
    evaluateNumeric(node.base) !== 1
  );
}

/** Returns the smallest base above 1 of which `base` is a power: 2 for 8 and for 1/4. */
function getSmallestBase(base: Expression): Expression {
  const value = getExactValue(base);
  if (!value) return base;
  const magnitude = value.lt(1) ? value.inverse() : value;
  for (let index = MAX_BASE_EXPONENT; index > 1; index -= 1) {
    const root = getExactRoot(magnitude, index);
    if (root) return createRational(root);
  }
  return createRational(magnitude);
}

/** Applies the product, quotient and power rules to log(`node`), with `getLogarithm` for constants. */
function expandLogarithm(
  node: Expression,
  getLogarithm: (constant: Expression) => Expression,
): Expression {
  if (!containsVariable(node)) return getLogarithm(node);
  const expand = (part: Expression): Expression => expandLogarithm(part, getLogarithm);
  if (node.kind === 'product') return createSum(node.factors.map(expand).flatMap(getTerms));
  if (node.kind === 'quotient')
    return createDifference(expand(node.numerator), expand(node.denominator));
  assertSupported(node.kind === 'power' && !containsVariable(node.base), 'a product of powers');
  const { base, exponent } = node;
  const logarithm = expand(base);
  if (isNumber(logarithm, 1)) return exponent;
  return createProduct(
    getExactValue(logarithm) ? [logarithm, exponent] : [exponent, logarithm],
    exponent.kind === 'sum' ? 'implicit' : 'dot',
  );
}

export function getRationalLogarithm(base: Expression, constant: Expression): Expression {
  const estimate = Math.log(evaluateNumeric(constant)) / Math.log(evaluateNumeric(base));
  const exponent = createRational(
    Number.isFinite(estimate) ? new Fraction(Math.round(estimate * 60), 60) : 0,
  );
  const isExact = isWrittenAlike(
    simplifyExpression(createPower(base, exponent)),
    simplifyExpression(constant),
  );
  assertSupported(isExact, 'a rational power of the base');
  return exponent;
}

function solveByCommonBase(
  equation: Relation,
  base: Expression,
  context: EquationContext,
): Expression[] | null {
  const exponents = runUnlessUnsupported(() =>
    mapChildren(equation, (side) =>
      expandLogarithm(side, (constant) => getRationalLogarithm(base, constant)),
    ),
  );
  if (!exponents) return null;
  const powers = mapChildren(exponents, (exponent) => createPower(base, exponent));
  if (
    !isWrittenAlike(powers.left, equation.left) ||
    !isWrittenAlike(powers.right, equation.right)
  ) {
    context.derivation.addStep({
      line: powers,
      text: EXPONENTIAL_TEXT.writeCommonBase,
      parameters: { base },
    });
  }
  return continueWith(context, { line: exponents, text: EXPONENTIAL_TEXT.equateExponents });
}

/** Tests for an equation such as "5·2ˣ + 4 = 2ˣ + 36", whose variable occurs only in copies of `power`. */
function repeatsPower(equation: Relation, power: PowerNode, variable: string): boolean {
  const terms = [equation.left, equation.right].flatMap(getTerms);
  const variableTerms = terms.filter((term) => containsVariable(term, variable));
  return (
    terms.length > 2 &&
    variableTerms.length > 1 &&
    variableTerms.every((term) => isWrittenAlike(createProduct(splitTerm(term).factors), power))
  );
}

/** Combines the terms with a variable into one term on the left side. */
function combinePowers({ derivation, variable }: EquationContext): void {
  for (const term of getTerms(getRelation(derivation).right)) {
    if (containsVariable(term)) transposeTerm(derivation, 'right', term, variable);
  }
  applyRules(derivation, LINEAR_RULES);
  assertSupported(getIrrationalParts(derivation.line).length === 1, 'one power after collecting');
}

/** Writes `power` as constant · `base`^(slope · x), or returns null. */
function splitExponential(
  power: Expression,
  base: Expression,
): { constant: Expression; slope: Fraction } | null {
  if (!isExponential(power)) return null;
  const logarithm = runUnlessUnsupported(() =>
    getExactValue(getRationalLogarithm(base, power.base)),
  );
  const exponent = readLinear(power.exponent);
  if (!logarithm || !exponent) return null;
  return {
    constant: simplifyExpression(createPower(power.base, createRational(exponent.constant))),
    slope: exponent.slope.mul(logarithm),
  };
}

/** Solves a sum of powers of one base, such as "4ˣ − 2ˣ⁺¹ = 8" or "eˣ − 3e⁻ˣ = 2", through a new variable. */
function solveSumOfPowers(
  equation: Relation,
  base: Expression,
  context: EquationContext,
): Expression[] | null {
  const parts = getIrrationalParts(equation);
  const splits = parts.map((part) => splitExponential(part, base));
  const termCount = [equation.left, equation.right]
    .flatMap(getTerms)
    .filter((term) => !isNumber(term, 0)).length;
  const hasSum =
    termCount > 2 ||
    containsNode(
      equation,
      (node) =>
        node.kind === 'quotient' &&
        node.numerator.kind === 'sum' &&
        getIrrationalParts(node).length > 1,
    );
  const isOnlyInPowers = countOccurrences(equation, context.variable) === parts.length;
  if (parts.length < 2 || !hasSum || !isOnlyInPowers || !splits.every((split) => split !== null))
    return null;
  const unitSlope = splits
    .map(({ slope }) => slope.abs())
    .reduce((divisor, slope) => divisor.gcd(slope));
  const unknown = createVariable(getSubstituteName(context.variable));
  const line = replaceNodes(equation, (node) => {
    const split = splits[parts.indexOf(node)];
    if (!split) return null;
    const power = writePower(unknown, split.slope.div(unitSlope).abs().valueOf());
    if (split.slope.lt(0)) return createQuotient(split.constant, power);
    return isNumber(split.constant, 1) ? power : createProduct([split.constant, power]);
  });
  const exponent = createTerm({
    coefficient: unitSlope,
    factors: [createVariable(context.variable)],
  });
  return solveBySubstituting(line, createPower(base, exponent), context);
}

export function solveExponentialEquation(
  equation: Relation,
  context: EquationContext,
): Expression[] | null {
  const parts = getIrrationalParts(equation);
  const power = parts.find(isExponential);
  const hasSumDenominator = [equation.left, equation.right].some(
    (side) =>
      side.kind === 'quotient' &&
      side.denominator.kind === 'sum' &&
      containsVariable(side.denominator),
  );
  if (!power) return null;
  const { derivation } = context;
  if (repeatsPower(equation, power, context.variable)) {
    combinePowers(context);
    return context.findRoots(context);
  }
  const substitutedRoots = solveSumOfPowers(equation, getSmallestBase(power.base), context);
  if (substitutedRoots) return substitutedRoots;
  if (containsNode(equation, isNegativePower)) return solveForIrrationalPart(equation, context);
  // With one power, the rational strategy clears the denominator.
  if (hasSumDenominator) return parts.length > 1 ? solveForIrrationalPart(equation, context) : null;
  if (parts.length === 1 || equation.left.kind === 'sum' || equation.right.kind === 'sum')
    isolateIrrationalTerm(context);
  const isolated = getRelation(derivation);
  if (isExponential(isolated.left) && evaluateNumeric(isolated.right) <= 0)
    return concludeImpossible(derivation, EXPONENTIAL_TEXT.alwaysPositive);
  const roots = solveByCommonBase(isolated, getSmallestBase(power.base), context);
  if (roots) return roots;

  const base = isNumber(power.base, 10) ? power.base : createConstant('e');
  const getLogarithm = (constant: Expression): Expression => {
    assertSupported(evaluateNumeric(constant) > 0, 'a positive factor');
    return isWrittenAlike(constant, base) ? createRational(1) : createLogarithm(base, constant);
  };
  const line = createEquation(
    expandLogarithm(isolated.left, getLogarithm),
    expandLogarithm(isolated.right, getLogarithm),
  );
  derivation.addStep({
    line: mapChildren(isolated, (side) => createLogarithm(base, side)),
    text: FORMULA_TEXT.takeLogarithm,
  });
  return continueWith(context, { line, text: EXPONENTIAL_TEXT.bringDownExponents });
}
