import { createProduct, createQuotient, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { createLineAnswer } from '../core/draft-solution';
import { DIVIDE } from '../core/instructions';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getProseText } from '../core/read-prose';
import { parseOperands, resolveNames } from '../expressions/parse-operands';
import { dividePolynomials } from './divisibility';
import {
  dividePolynomialExpression,
  DIVISION_WORDS,
  getDivisionRequest,
  LONG_DIVISION,
  REMAINDER,
  SYNTHETIC_DIVISION,
} from './division-method';
import { readPolynomial, writePolynomial } from './polynomial-tree';

const DIVISION_ALGORITHM =
  /\b[pf]\(x\) ?= ?(?:[dg]\(x\) ?\*? ?q\(x\)|q\(x\) ?\*? ?[dg]\(x\)) ?\+ ?r(?:\(x\))?/i;

const RESULT_NAME = /(?<=quotient|remainder),? [qr]\([a-z]\),?/gi;
const FUNCTION_QUOTIENT = /\b([a-z]\([a-z]\))(?<=remainder.*) ?[÷/] ?([a-z]\([a-z]\))/i;
const NAMED_OPERANDS = /the dividend is (.+?),? and the divisor is (.+?)(?=\. |$)/i;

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
  const asksForProduct = DIVISION_ALGORITHM.test(fullText);
  const text = fullText
    .replace(DIVISION_ALGORITHM, ';')
    .replace(RESULT_NAME, '')
    .replace(FUNCTION_QUOTIENT, '$1 divided by $2')
    .replace(NAMED_OPERANDS, 'divide $1 by $2');
  const { fragments: written, hasInstruction } = readDivisionProse(text);
  const fragments = resolveNames(written);
  const request = getDivisionRequest(hasInstruction, text);
  const namesMethod = [LONG_DIVISION, SYNTHETIC_DIVISION, REMAINDER].some(hasInstruction);
  const isJoinedByWord =
    fragments.length === 2 &&
    (text.includes(` by ${fragments[1]}`) || (fragments !== written && / by /.test(text)));
  if (!request || (!isJoinedByWord && (!namesMethod || fragments.length > 1))) return null;
  const operands = parseOperands(fragments.flatMap((fragment) => fragment.split('÷')));
  const quotient = operands && createQuotient(...operands);
  const result = quotient && dividePolynomialExpression(quotient, request, problem);
  if (!result || request === 'remainder') return result;
  const answer = asksForProduct
    ? createLineAnswer(writeDivisionAlgorithm(...operands), problem.learner.language)
    : result.answer;
  return { ...result, problemMarkup: formatTex(quotient), answer };
}
