import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import { DIVISION_TEXT } from '../../locales/polynomials/division';
import { createEquation, createQuotient } from '../../math/builders';
import type { Expression, QuotientNode } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { containsNode, containsVariable, getVariables, isNumber } from '../../math/tree';
import { createYesNoAnswer, getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText } from '../core/read-prose';
import { createTemplateMethod, parseCapture } from '../core/template';
import { simplifyRightSide } from '../equations/common-steps';
import { solveForVariable } from '../equations/solve-for-variable';
import { parseNamedExpression, parseOperands, resolveNames } from '../expressions/parse-operands';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import { FACTOR } from '../factoring/instructions';
import { completeFactoring } from '../factoring/methods';
import { writeFactors } from '../factoring/technique';
import { hasVariableDenominator } from '../rational-expressions/rules';
import { dividePolynomials } from './divisibility';
import {
  addRemainderSubstitution,
  addTermwiseDivision,
  dividePolynomialExpression,
  LONG_DIVISION,
  REMAINDER,
  SYNTHETIC_DIVISION,
} from './division-method';
import { getDegree } from './polynomial';
import { readPolynomial, writePolynomial } from './polynomial-tree';

const FACTOR_QUESTION =
  /\b(?:whether|if|is)\b.* a factor\b|es (?:un )?factor de|是否是.*的因式|क्या.*गुणनखंड/i;

/** The text states a factor or asks for a factorization, so it is not a yes-or-no question. */
const FACTORING_REQUEST = /\bgiven that|^if\b|\bfactori[sz]e|\bfactor (?!of|theorem)[^.?]/i;

/** A product, a known factor and empty brackets, as in "6x² = 2x(__)". */
const MISSING_FACTOR = /^([^=]+)=([^=?_□]+?)(?: ?\*? ?\([-+?_□.… ]*\)| ?[*×·] ?[?_□]+)$/;

const OTHER_FACTOR = createInstruction(
  'other factor, missing factor, factored form, factorization, otro factor, 另一个因式, दूसरा गुणनखंड',
);

const FACTOR_WORDS = createInstruction(
  `fill in, blank, blanks, missing,
   one factor, dividing, copy,
   factor, a factor, gcf, factor theorem, whether, whether or not, decide, first, second, represents, product, x-c, x - c,
   teorema del factor, es, producto, 是否是, 是, 因式, 一个, 积, क्या, गुणनखंड, गुणनफल, एक`,
);

const GIVEN_FACTOR = /\bis (?:a|one) factor(?: of)?/i;
const readGivenFactorProse = createProseReader([
  FACTOR,
  SYNTHETIC_DIVISION,
  LONG_DIVISION,
  createInstruction('factor theorem, it'),
]);

const readFactorProse = createProseReader([
  OTHER_FACTOR,
  FACTOR_WORDS,
  SYNTHETIC_DIVISION,
  REMAINDER,
]);

function compareDegrees(first: Expression, second: Expression): number {
  return getDegree(readPolynomial(first) ?? []) - getDegree(readPolynomial(second) ?? []);
}

function testFactor(
  operands: Expression[],
  isSynthetic: boolean,
  problem: Problem,
): MethodResult | null {
  const [divisor, dividend] = operands;
  const [bottom, top] = operands.map(readPolynomial);
  if (
    !divisor ||
    !dividend ||
    !top ||
    !bottom ||
    getDegree(bottom) < 1 ||
    getDegree(top) <= getDegree(bottom)
  )
    return null;
  const quotient = createQuotient(dividend, divisor);
  const result =
    (isSynthetic ? dividePolynomialExpression(quotient, 'synthetic', problem) : null) ??
    dividePolynomialExpression(quotient, 'remainder', problem);
  const isFactor = dividePolynomials(top, bottom).remainder.length === 0;
  result?.derivation.addStep({
    text: isFactor ? DIVISION_TEXT.isFactor : DIVISION_TEXT.isNotFactor,
    parameters: { divisor },
  });
  return result && { ...result, answer: createYesNoAnswer(isFactor, problem.learner.language) };
}

function findOtherFactor(product: Expression, divisor: Expression, problem: Problem): MethodResult {
  const line = createQuotient(product, divisor);
  const derivation = new Derivation(problem.learner);
  derivation.addStep({
    line,
    relation: 'start',
    text: DIVISION_TEXT.divideByKnownFactor,
    parameters: { divisor },
  });
  const division =
    product.kind === 'sum' ? dividePolynomialExpression(line, 'long', problem) : null;
  if (division) derivation.addSteps(division.derivation.steps);
  else {
    if (product.kind === 'sum' && !containsNode(divisor, ({ kind }) => kind === 'sum'))
      addTermwiseDivision(derivation, {
        kind: 'quotient',
        numerator: product,
        denominator: divisor,
        notation: 'fraction',
      });
    simplifyAlgebraically(derivation, { keepsBrackets: true });
  }
  if (hasVariableDenominator(derivation.line))
    throw new MathError('unsupported', 'The divisor is not a factor');
  return { derivation, topicIds: ['factoring'] };
}

/** Answers "Is x - 2 a factor of x³ - 8?" and "One factor of 6x² is 2x. Find the other factor." */
export function answerFactorQuestion(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!/factor|complete|fill in|因式|गुणनखंड/i.test(text)) return null;
  const { fragments, hasInstruction } = readFactorProse(text);
  const blank = fragments.length === 1 ? MISSING_FACTOR.exec(fragments[0] ?? '') : null;
  const operands = parseOperands(blank?.slice(1) ?? resolveNames(fragments));
  if (!operands) return null;
  if (!blank && !hasInstruction(OTHER_FACTOR)) {
    if (FACTORING_REQUEST.test(text)) return null;
    // Without "of" the order of the operands says nothing: "For f(x) = x² - 1, is x + 1 a factor?"
    const ordered = /a factor(?! of)/i.test(text) ? operands.toSorted(compareDegrees) : operands;
    return FACTOR_QUESTION.test(text)
      ? testFactor(ordered, hasInstruction(SYNTHETIC_DIVISION), problem)
      : null;
  }
  // Without a blank, "the factored form" does not ask for a quotient.
  if (!blank && /factored form|factorization/i.test(text)) return null;
  const [first, second] = operands;
  const isFactorFirst = /is a factor of|es (?:un )?factor de/i.test(text);
  return isFactorFirst
    ? findOtherFactor(second, first, problem)
    : findOtherFactor(first, second, problem);
}

const UNKNOWN = '(?:(?:for )?(?:what|which) values? of )?(?<unknown>[a-z])';
const FIND_UNKNOWN =
  '(?:then )?(?:find|determine|calculate|what is)(?: the value of)? (?<unknown>[a-z])';
const DIVIDEND = '(?:the polynomial )?{dividend}';
const DIVISION_FACTS = [
  `{divisor} (?:is )?a factor of ${DIVIDEND}`,
  `${DIVIDEND} (?:is )?(?:exactly )?divisible by {divisor}`,
  `${DIVIDEND} has {divisor} as a factor`,
  `${DIVIDEND} (?:leaves|has|gives) (?:a |the )?remainder (?:of )?{remainder} (?:when divided|on division) by {divisor}`,
  `${DIVIDEND} is divided by {divisor} (?:and )?the remainder is {remainder}`,
  `the remainder when ${DIVIDEND} is divided by {divisor} is {remainder}`,
];

/** "Find k if x - 1 is a factor of x² + x + k", or if the division leaves a given remainder. */
export const FACTOR_CONDITION_METHOD = createTemplateMethod(
  DIVISION_FACTS.flatMap((fact) => [
    `${UNKNOWN} (?:if|is|so that|such that|for which|given that|when) ${fact}`,
    `(?:(?:if|when|given that) )?${fact} ${FIND_UNKNOWN}`,
  ]),
  ({ unknown = '', divisor, dividend, remainder: givenRemainder = '0' }, { learner }) => {
    const value = parseCapture(givenRemainder);
    if (containsVariable(value)) return null;
    const [numerator, denominator] = [
      parseNamedExpression(dividend),
      parseNamedExpression(divisor),
    ];
    const derivation = new Derivation(learner);
    const node: QuotientNode = { kind: 'quotient', numerator, denominator, notation: 'fraction' };
    if (containsVariable(denominator, unknown) || !addRemainderSubstitution(derivation, node))
      return null;
    simplifyAlgebraically(derivation);
    const remainder = getCurrentExpression(derivation);
    if (
      getVariables(remainder).join() !== unknown ||
      getDegree(readPolynomial(remainder) ?? []) !== 1
    )
      return null;
    derivation.addStep({
      line: createEquation(remainder, value),
      relation: 'start',
      text: isNumber(value, 0) ? DIVISION_TEXT.setRemainderToZero : DIVISION_TEXT.matchRemainder,
      parameters: { divisor: denominator, value },
    });
    solveForVariable(derivation, unknown);
    simplifyRightSide(derivation);
    return { derivation, topicIds: ['polynomial-division'] };
  },
);

/** "Given that x - 2 is a factor, factor x³ - 4x² + x + 6 completely." */
export function factorWithGivenFactor(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!GIVEN_FACTOR.test(text)) return null;
  const { fragments, hasInstruction } = readGivenFactorProse(text.replace(GIVEN_FACTOR, ';'));
  const operands = hasInstruction(FACTOR) ? parseOperands(fragments) : null;
  const [divisor, dividend] = (operands ?? []).toSorted(compareDegrees).map(readPolynomial);
  if (!divisor || !dividend || getDegree(divisor) < 1) return null;
  const { quotient, remainder } = dividePolynomials(dividend, divisor);
  if (remainder.length > 0 || getDegree(quotient) < 1) return null;
  const derivation = new Derivation(problem.learner, writePolynomial(dividend));
  const parameters = { factor: writePolynomial(divisor), quotient: writePolynomial(quotient) };
  derivation.addStep({
    line: writeFactors([divisor, quotient]),
    text: FACTORING_TEXT.divideByFactor,
    parameters,
  });
  return completeFactoring(derivation) ? { derivation, topicIds: ['factoring'] } : null;
}
