import Fraction from 'fraction.js';
import { FORMULA_TEXT } from '../../locales/equations/formulas';
import { EQUATION_TEXT } from '../../locales/linear/equations';
import {
  createCall,
  createConstant,
  createEquation,
  createLogarithm,
  createOpposite,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression, FunctionName, PowerNode } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { MathError } from '../../math/math-error';
import { isInteger } from '../../math/rational';
import {
  containsNode,
  containsVariable,
  getChildren,
  getFactors,
  getNodes,
  getTerms,
  isNumber,
  mapChildren,
} from '../../math/tree';
import { removeSign } from '../arithmetic/signs';
import { assertSupported } from '../core/assert-supported';
import type { Derivation, StepContent } from '../core/derivation';
import { countOccurrences } from '../core/inspect-line';
import { readNumeral } from '../core/numeral';
import { isSolvedFor } from '../core/statements';
import { createTerm, splitTerm } from '../core/term';
import { getRelation, swapSides } from '../linear/inverse-operations';
import { isEvenRootOrPower } from '../radicals/radicand';
import { createForm } from '../symbolic/create-form';
import { factorBrackets, isWrittenAlike, simplifyExpression } from '../symbolic/simplify';
import { writeForm } from '../symbolic/write-form';
import { expandExpression } from './standard-form';
import { gatherTerms, transposeTerm } from './transpose-terms';

const INVERSE_FUNCTIONS: Partial<Record<FunctionName, FunctionName>> = {
  sin: 'arcsin',
  cos: 'arccos',
  tan: 'arctan',
};

function addEquation(
  derivation: Derivation,
  left: Expression,
  right: Expression,
  content: StepContent,
): void {
  derivation.addStep({ changedNodes: [right], ...content, line: createEquation(left, right) });
}

function multiplySides(
  derivation: Derivation,
  multiplier: Expression,
  left: Expression,
  variable: string,
): void {
  const product = createProduct([multiplier, getRelation(derivation).right]);
  const simplified = simplifyExpression(product);
  const right = countOccurrences(simplified, variable) > 1 ? product : simplified;
  addEquation(derivation, left, right, {
    text: FORMULA_TEXT.clearFraction,
    parameters: { multiplier },
  });
}

/** Keeps a sum over one fraction bar unless every term divides, and avoids a fraction inside a fraction. */
function divideExpression(dividend: Expression, divisor: Expression): Expression {
  const quotient = createQuotient(dividend, divisor);
  const simplified = simplifyExpression(quotient);
  // ln 2 / ln 1.05 keeps its decimal.
  if (divisor.kind === 'logarithm' && dividend.kind === 'logarithm' && !readNumeral(simplified))
    return quotient;
  const hasFraction = (node: Expression): boolean =>
    containsNode(node, ({ kind }) => kind === 'quotient');
  const divisorValue = readNumeral(divisor)?.value;
  const content = getTerms(dividend).reduce(
    (gcd, term) => gcd.gcd(splitTerm(term).coefficient),
    divisorValue ?? new Fraction(1),
  );
  if (divisorValue && isInteger(divisorValue) && content.gt(1)) return expandExpression(simplified);
  if (hasFraction(divisor)) return writeForm(factorBrackets(createForm(quotient)));
  if (
    simplified.kind !== 'sum' ||
    !hasFraction(simplified) ||
    hasFraction(dividend) ||
    dividend.kind !== 'sum'
  )
    return simplified;
  return divisor.kind === 'negation'
    ? createQuotient(createSum(dividend.terms.map(createOpposite).reverse()), divisor.operand)
    : quotient;
}

/** Removes the factors without `variable` from the left side, a fraction's denominator first. */
export function undoFactors(derivation: Derivation, variable: string): void {
  const { left, right } = getRelation(derivation);
  const { coefficient, factors } = splitTerm(left);
  if (
    coefficient.d !== 1n &&
    getNodes(left).some((node) => readNumeral(node)?.form === 'fraction')
  ) {
    const cleared = createTerm({ coefficient: coefficient.mul(coefficient.d), factors });
    return multiplySides(derivation, createRational(coefficient.d), cleared, variable);
  }
  const isolated = createProduct(factors.filter((factor) => containsVariable(factor, variable)));
  const number = createTerm(
    { coefficient, factors: factors.filter((factor) => !containsVariable(factor, variable)) },
    derivation,
  );
  addEquation(derivation, isolated, divideExpression(right, number), {
    text: EQUATION_TEXT.divideBothSides,
    parameters: { isolated, number },
  });
}

function undoPower(derivation: Derivation, { base, exponent }: PowerNode, variable: string): void {
  const { right } = getRelation(derivation);
  if (containsVariable(exponent, variable)) {
    const takeLogarithm = (argument: Expression): Expression =>
      createLogarithm(createConstant('e'), argument);
    const value =
      base.kind === 'constant' || isNumber(base, 10)
        ? createLogarithm(base, right)
        : createQuotient(takeLogarithm(right), takeLogarithm(base));
    return addEquation(derivation, exponent, value, { text: FORMULA_TEXT.takeLogarithm });
  }
  const index = readNumeral(exponent);
  const root =
    index?.form === 'integer' && index.value.gt(1)
      ? createRoot(right, index.value.valueOf())
      : createPower(right, simplifyExpression(createQuotient(createRational(1), exponent)));
  addEquation(derivation, base, root, {
    text: FORMULA_TEXT.takeRoot,
    parameters: { base, exponent },
  });
}

/** Tests for even roots, even powers and numbers, and for their sums, products and quotients. */
function isNeverNegative(node: Expression): boolean {
  if (isEvenRootOrPower(node)) return true;
  return (
    ['number', 'sum', 'product', 'quotient'].includes(node.kind) &&
    getChildren(node).every(isNeverNegative)
  );
}

function isNeverPositive(node: Expression): boolean {
  return getTerms(node).every((term) => term.kind === 'negation' && isNeverNegative(term.operand));
}

/** Undoes the outermost operation of the left side, which holds the only occurrence of `variable`. */
function undoOperation(derivation: Derivation, variable: string): void {
  const { left, right } = getRelation(derivation);
  const otherTerm = getTerms(left).find((term) => !containsVariable(term, variable));
  if (otherTerm) return transposeTerm(derivation, 'left', otherTerm, variable);
  if (left.kind === 'negation' || left.kind === 'product') return undoFactors(derivation, variable);
  if (left.kind === 'quotient')
    return multiplySides(derivation, left.denominator, left.numerator, variable);
  if (left.kind === 'power') return undoPower(derivation, left, variable);
  if (left.kind === 'root') {
    assertSupported(
      left.index % 2 === 1 || !isNeverPositive(right),
      'an even root that can be positive',
    );
    const exponent = createRational(left.index);
    return addEquation(
      derivation,
      left.radicand,
      simplifyExpression(createPower(right, exponent)),
      { text: FORMULA_TEXT.raiseSides, parameters: { exponent } },
    );
  }
  if (left.kind === 'logarithm' && containsVariable(left.argument, variable)) {
    const { base, argument } = left;
    return addEquation(derivation, argument, createPower(base, right), {
      text: FORMULA_TEXT.writeAsPower,
      parameters: { base, argument, exponent: right },
    });
  }
  const inverse = left.kind === 'call' && INVERSE_FUNCTIONS[left.name];
  if (!inverse) throw new MathError('unsupported', `A ${left.kind} node has no inverse operation`);
  addEquation(derivation, left.argument, createCall(inverse, right), {
    text: FORMULA_TEXT.applyInverseFunction,
    parameters: { angle: left.argument },
  });
}

/** Takes one step towards isolating `variable`, which occurs once in the current equation. */
export function undoNextOperation(derivation: Derivation, variable: string): void {
  if (containsVariable(getRelation(derivation).right, variable)) swapSides(derivation);
  else undoOperation(derivation, variable);
}

export function clearFractions(derivation: Derivation): void {
  const relation = getRelation(derivation);
  const denominators = getChildren(relation)
    .flatMap(getTerms)
    .flatMap((term) => getFactors(removeSign(term)))
    .flatMap((factor) => (factor.kind === 'quotient' ? getFactors(factor.denominator) : []))
    .filter(
      (factor, index, all) => all.findIndex((other) => isWrittenAlike(other, factor)) === index,
    );
  if (denominators.length === 0) return;
  const multiplier = simplifyExpression(createProduct(denominators));
  const line = mapChildren(relation, (side) =>
    createSum(
      getTerms(side).flatMap((term) =>
        getTerms(simplifyExpression(createProduct([...denominators, term]))),
      ),
    ),
  );
  derivation.addStep({ line, text: FORMULA_TEXT.clearFraction, parameters: { multiplier } });
}

/** Tests that the two differ at most in the order of their terms. */
function hasSameTerms(first: Expression, second: Expression): boolean {
  const formatTerms = (sum: Expression): string =>
    getTerms(sum)
      .map((term) => formatText(term))
      .toSorted()
      .join();
  return isWrittenAlike(first, second) || formatTerms(first) === formatTerms(second);
}

/** Rewrites an equation that is linear in several occurrences of `variable` so that it has one. */
function collectVariable(derivation: Derivation, variable: string): void {
  const unknown = createVariable(variable);
  const parameters = { variable: unknown };
  clearFractions(derivation);
  const relation = getRelation(derivation);
  const expanded = mapChildren(relation, expandExpression);
  if (
    !hasSameTerms(expanded.left, relation.left) ||
    !hasSameTerms(expanded.right, relation.right)
  ) {
    derivation.addStep({ line: expanded, text: FORMULA_TEXT.expandBrackets, parameters });
  }
  gatherTerms(derivation, variable, (term) => containsVariable(term, variable));
  const { left, right } = getRelation(derivation);
  const coefficient = expandExpression(createQuotient(left, unknown));
  if (containsVariable(coefficient, variable) || isNumber(coefficient, 0)) {
    throw new MathError('unsupported', `The equation is not linear in ${variable}`);
  }
  if (left.kind !== 'sum') return;
  const factored = isNumber(coefficient, 1) ? unknown : createProduct([unknown, coefficient]);
  addEquation(derivation, factored, right, {
    text: FORMULA_TEXT.factorVariable,
    parameters,
    changedNodes: [unknown],
  });
}

/** Tests for a formula like 1/f = 1/u + 1/v, whose fractions are all cleared at once. */
function isReciprocalEquation(derivation: Derivation, variable: string): boolean {
  const terms = getChildren(getRelation(derivation)).flatMap(getTerms).map(removeSign);
  const denominatorNames = terms.flatMap((term) =>
    term.kind === 'quotient' && term.denominator.kind === 'variable' ? [term.denominator.name] : [],
  );
  return denominatorNames.length > 2 && denominatorNames.includes(variable);
}

/**
 * Rearranges the current equation into "`variable` = ..." and returns its right side. Even roots
 * and inverse trigonometric functions give their principal value, as physical quantities need.
 * Throws an `unsupported` MathError when `variable` cannot be isolated.
 */
export function solveForVariable(derivation: Derivation, variable: string): Expression {
  if (
    countOccurrences(derivation.line, variable) !== 1 ||
    isReciprocalEquation(derivation, variable)
  )
    collectVariable(derivation, variable);
  while (!isSolvedFor(getRelation(derivation), variable)) undoNextOperation(derivation, variable);
  return getRelation(derivation).right;
}
