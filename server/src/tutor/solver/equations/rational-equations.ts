import { FORMULA_TEXT } from '../../locales/equations/formulas';
import { RATIONAL_EQUATION_TEXT } from '../../locales/equations/fractions';
import {
  createEquation,
  createProduct,
  createQuotient,
  createRational,
  createRelation,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import {
  containsNode,
  containsVariable,
  getChildren,
  getFactors,
  getTerms,
  isNumber,
  mapChildren,
  replaceNodes,
} from '../../math/tree';
import { getResidual } from '../../verifier/line-features';
import { copySign, removeSign } from '../arithmetic/signs';
import { requireValue } from '../core/assert-supported';
import type { Derivation, LineStep } from '../core/derivation';
import { getIrrationalParts } from '../core/inspect-line';
import { readNumeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { createJunction } from '../core/statements';
import { createTerm } from '../core/term';
import { getRelation } from '../linear/inverse-operations';
import { dividePolynomials, getRationalRoots } from '../polynomials/divisibility';
import { getDegree, type Polynomial } from '../polynomials/polynomial';
import { readPolynomial, writePolynomial, writePower } from '../polynomials/polynomial-tree';
import { multiplyTerms } from '../polynomials/powers';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { hasVariableDenominator } from '../rational-expressions/rules';
import {
  getPolynomialLcm,
  readRationalFunction,
  splitLinearFactors,
  writeFactored,
} from './rational-function';
import { continueWith, type EquationContext } from './strategy';

function noteRestrictions(
  denominator: Polynomial,
  { derivation, variable }: Pick<EquationContext, 'derivation' | 'variable'>,
): void {
  const values = getRationalRoots(denominator).map(createRational);
  if (values.length === 0) return;
  const unknown = createVariable(variable);
  derivation.addStep({
    markup: values.map((value) => formatTex(createRelation(unknown, '≠', value))).join(',\\quad '),
    text: RATIONAL_EQUATION_TEXT.noteRestrictions,
    parameters: { variable: unknown, values: values.map((value) => formatText(value)).join(', ') },
  });
}

function factorDenominators(equation: Relation, { derivation, variable }: EquationContext): void {
  const line = replaceNodes(equation, (node) => {
    const denominator =
      node.kind === 'quotient' && node.denominator.kind === 'sum'
        ? readPolynomial(node.denominator)
        : null;
    return node.kind === 'quotient' && denominator && getDegree(denominator) > 0
      ? { ...node, denominator: writeFactored(denominator, variable) }
      : null;
  });
  if (formatText(line) !== formatText(equation))
    derivation.addStep({ line, text: RATIONAL_EQUATION_TEXT.factorDenominators });
}

/** Writes a product with its numbers collected in front. */
function multiplyFactors(...factors: Expression[]): Expression {
  return createTerm(multiplyTerms(factors.flatMap(getFactors)));
}

function crossMultiply({ left, right }: Relation, context: EquationContext): Expression[] | null {
  const [first, second] = [left, right].map((side) => {
    const magnitude = removeSign(side);
    return magnitude.kind === 'quotient'
      ? { top: copySign(side, magnitude.numerator), bottom: magnitude.denominator }
      : null;
  });
  if (!first || !second) return null;
  const multiply = (...factors: Expression[]): Expression =>
    factors.every((factor) => readNumeral(factor))
      ? createProduct(factors, 'dot')
      : multiplyFactors(...factors);
  const line = createEquation(
    multiply(first.top, second.bottom),
    multiply(second.top, first.bottom),
  );
  return continueWith(context, {
    line,
    relation: 'implies',
    text: RATIONAL_EQUATION_TEXT.crossMultiply,
    topicId: 'proportions',
  });
}

/** Solves "irrational numerator / denominator = 0". */
export function solveZeroFraction(
  { left, right }: Relation,
  context: EquationContext,
): Expression[] | null {
  if (left.kind !== 'quotient' || !isNumber(right, 0) || !containsVariable(left.denominator))
    return null;
  if (getIrrationalParts(left).length === 0) return null;
  const line = createEquation(left.numerator, right);
  return continueWith(context, {
    line,
    relation: 'implies',
    text: RATIONAL_EQUATION_TEXT.setNumeratorToZero,
  });
}

/** Clears the one fraction of "a/b = irrational constant". */
function multiplyByDenominator(
  { left, right }: Relation,
  context: EquationContext,
): Expression[] | null {
  if (left.kind !== 'quotient' || containsVariable(right)) return null;
  return continueWith(context, {
    line: createEquation(left.numerator, createProduct([right, left.denominator])),
    relation: 'implies',
    text: FORMULA_TEXT.clearFraction,
    parameters: { multiplier: left.denominator },
  });
}

function rewriteNegativePower(node: Expression): Expression | null {
  const exponent =
    node.kind === 'power' && containsVariable(node.base) ? readNumeral(node.exponent) : null;
  if (node.kind !== 'power' || exponent?.form !== 'integer' || exponent.value.gte(0)) return null;
  return createQuotient(createRational(1), writePower(node.base, -exponent.value.valueOf()));
}

/** Creates the step that multiplies each term of `equation` by the common denominator. */
function createClearingStep(equation: Relation, common: Polynomial, variable: string): LineStep {
  function clearTerm(term: Expression): Expression {
    if (isNumber(term, 0)) return term;
    const { numerator, denominator } = requireValue(
      readRationalFunction(removeSign(term)),
      'a polynomial fraction',
    );
    const remainingFactors = writeFactored(
      dividePolynomials(common, denominator).quotient,
      variable,
    );
    return multiplyFactors(copySign(term, writePolynomial(numerator)), remainingFactors);
  }
  return {
    line: mapChildren(equation, (side) => createSum(getTerms(side).map(clearTerm))),
    relation: 'implies',
    text: RATIONAL_EQUATION_TEXT.multiplyByDenominator,
    parameters: { multiplier: writeFactored(common, variable) },
  };
}

/**
 * Solves the current equation when its sides are equal wherever its denominators are not 0, and
 * returns whether it did.
 */
export function solveRationalIdentity(derivation: Derivation, variable: string): boolean {
  const equation = getRelation(derivation);
  const difference = readRationalFunction(getResidual(equation));
  const fractions = getChildren(equation).flatMap(getTerms).map(readRationalFunction);
  if (difference?.numerator.length !== 0 || !fractions.every((fraction) => fraction !== null))
    return false;
  const common = fractions.map(({ denominator }) => denominator).reduce(getPolynomialLcm);
  if (getDegree(splitLinearFactors(common, variable).remainder) > 0) return false;
  noteRestrictions(common, { derivation, variable });
  derivation.addStep(createClearingStep(equation, common, variable));
  applyRules(derivation, ALGEBRA_RULES);
  const restrictions = getRationalRoots(common).map((value) =>
    createRelation(createVariable(variable), '≠', createRational(value)),
  );
  const line = createJunction('and', restrictions);
  derivation.addStep({
    line,
    comparedLine: equation,
    text: RATIONAL_EQUATION_TEXT.stateIdentity,
    parameters: { result: line },
  });
  return true;
}

/** Clears the denominators of an equation between sums of polynomial fractions. */
export function solveRationalEquation(
  equation: Relation,
  context: EquationContext,
): Expression[] | null {
  if (containsNode(equation, (node) => rewriteNegativePower(node) !== null)) {
    return continueWith(context, {
      line: replaceNodes(equation, rewriteNegativePower),
      text: RATIONAL_EQUATION_TEXT.writeAsFraction,
    });
  }
  if (!hasVariableDenominator(equation)) return null;
  const terms = getChildren(equation).flatMap(getTerms);
  const fractions = terms.map(readRationalFunction);
  if (!fractions.every((fraction) => fraction !== null))
    return crossMultiply(equation, context) ?? multiplyByDenominator(equation, context);

  const common = fractions.map(({ denominator }) => denominator).reduce(getPolynomialLcm);
  noteRestrictions(common, context);
  const isProportion =
    terms.length === 2 &&
    fractions.reduce((sum, { denominator }) => sum + getDegree(denominator), 0) ===
      getDegree(common);
  const proportionRoots = isProportion ? crossMultiply(equation, context) : null;
  if (proportionRoots) return proportionRoots;

  factorDenominators(equation, context);
  return continueWith(context, createClearingStep(equation, common, context.variable));
}
