import { DIVISION_TEXT } from '../../locales/polynomials/division';
import { createProduct, createQuotient, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { containsVariable } from '../../math/tree';
import { createYesNoAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { DIVIDE } from '../core/instructions';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText } from '../core/read-prose';
import { parseNamedExpression } from '../expressions/parse-operands';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import { hasVariableDenominator } from '../rational-expressions/rules';
import { dividePolynomials } from './divisibility';
import {
  dividePolynomialExpression,
  DIVISION_WORDS,
  getDivisionRequest,
  LONG_DIVISION,
  REMAINDER,
  SYNTHETIC_DIVISION,
} from './division-method';
import { getDegree } from './polynomial';
import { readPolynomial, writePolynomial } from './polynomial-tree';

const DIVISION_ALGORITHM =
  /\b[pf]\(x\) ?= ?(?:[dg]\(x\) ?\*? ?q\(x\)|q\(x\) ?\*? ?[dg]\(x\)) ?\+ ?r(?:\(x\))?/i;
const FACTOR_QUESTION =
  /\b(?:whether|if|is)\b.* a factor of|es (?:un )?factor de|是否是.*的因式|क्या.*गुणनखंड/i;
const MISSING_FACTOR = /^([^=]+)=([^=?_]+?) ?\*? ?\( ?[?_]* ?\)$/;

const OTHER_FACTOR = createInstruction(
  'other factor, missing factor, factored form, factorization, otro factor, 另一个因式, दूसरा गुणनखंड',
);
const FACTOR_WORDS = createInstruction(
  `factor, a factor, gcf, factor theorem, whether, whether or not, decide, first, second, represents, product, x-c, x - c,
   teorema del factor, es, producto, 是否是, 是, 因式, 一个, 积, क्या, गुणनखंड, गुणनफल, एक`,
);

const DIVISION_INSTRUCTIONS = [
  DIVIDE,
  LONG_DIVISION,
  SYNTHETIC_DIVISION,
  REMAINDER,
  DIVISION_WORDS,
];
const readDivisionProse = createProseReader([
  ...DIVISION_INSTRUCTIONS,
  createInstruction('divided by'),
]);
const readFactorProse = createProseReader([
  OTHER_FACTOR,
  FACTOR_WORDS,
  SYNTHETIC_DIVISION,
  REMAINDER,
]);

function parseOperands(texts: string[]): [Expression, Expression] | null {
  const [first, second, ...others] = texts.map(parseNamedExpression);
  const hasVariable = first && second && (containsVariable(first) || containsVariable(second));
  return hasVariable && others.length === 0 ? [first, second] : null;
}

/** Writes the result as divisor · quotient + remainder. */
function writeDivisionAlgorithm(dividend: Expression, divisor: Expression): Expression {
  const { quotient, remainder } = dividePolynomials(
    readPolynomial(dividend) ?? [],
    readPolynomial(divisor) ?? [],
  );
  const product = createProduct([divisor, writePolynomial(quotient)]);
  return remainder.length === 0 ? product : createSum([product, writePolynomial(remainder)]);
}

/** Divides two polynomials that "by" joins, or a division sign when the request names a method. */
export function divideInProse(problem: Problem): MethodResult | null {
  const fullText = getProseText(problem);
  if (!/divi|remainder/i.test(fullText)) return null;
  const text = fullText.replace(DIVISION_ALGORITHM, ';');
  const { fragments, hasInstruction } = readDivisionProse(text);
  const request = getDivisionRequest(hasInstruction);
  const namesMethod = [LONG_DIVISION, SYNTHETIC_DIVISION, REMAINDER].some(hasInstruction);
  const isJoinedByWord = fragments.length === 2 && text.includes(` by ${fragments[1]}`);
  if (!request || (!isJoinedByWord && (!namesMethod || fragments.length > 1))) return null;
  const operands = parseOperands(fragments.flatMap((fragment) => fragment.split('÷')));
  const quotient = operands && createQuotient(...operands);
  const result = quotient && dividePolynomialExpression(quotient, request, problem);
  if (!result || request === 'remainder') return result;
  const answer =
    text === fullText
      ? undefined
      : createLineAnswer(writeDivisionAlgorithm(...operands), problem.learner.language);
  return { ...result, problemMarkup: formatTex(quotient), answer };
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
    dividePolynomialExpression(quotient, isSynthetic ? 'synthetic' : 'remainder', problem) ??
    dividePolynomialExpression(quotient, 'long', problem);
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
  if (division) for (const step of division.derivation.steps) derivation.addStep(step);
  else simplifyAlgebraically(derivation, { keepsBrackets: true });
  if (hasVariableDenominator(derivation.line))
    throw new MathError('unsupported', 'The divisor is not a factor');
  return { derivation, topicIds: ['factoring'] };
}

/** Answers "Is x - 2 a factor of x³ - 8?" and "One factor of 6x² is 2x. Find the other factor." */
export function answerFactorQuestion(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  if (!/factor|因式|गुणनखंड/i.test(text)) return null;
  const { fragments, hasInstruction } = readFactorProse(text);
  const blank = fragments.length === 1 ? MISSING_FACTOR.exec(fragments[0] ?? '') : null;
  const operands = parseOperands(blank?.slice(1) ?? fragments);
  if (!operands) return null;
  if (!hasInstruction(OTHER_FACTOR)) {
    return FACTOR_QUESTION.test(text)
      ? testFactor(operands, hasInstruction(SYNTHETIC_DIVISION), problem)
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
