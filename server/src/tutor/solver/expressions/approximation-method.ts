import { getExactValue } from '../../math/exact-value';
import { containsVariable } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createInstruction } from '../core/phrases';
import {
  createProseReader,
  getOnlyFragment,
  getProseText,
  namesOperation,
} from '../core/read-prose';
import { roundLine } from '../core/round-line';
import { extractRoundingRequest } from '../core/rounding-request';
import { parseCapture } from '../core/template';
import { assertLogarithmsDefined, LOGARITHM_METHOD } from '../logarithms/methods';
import { IN_DEGREES, IN_RADIANS } from '../trigonometry/convert-angle';
import { TRIGONOMETRY_METHOD } from '../trigonometry/evaluate-trigonometry';
import { APPROXIMATE } from './instructions';
import { parseNamedExpression } from './parse-operands';
import { isAlgebraic, simplifyAlgebraically } from './simplify-expression';

const PRECISION =
  /\b(?:correct )?to (?:the nearest [a-z-]+(?: thousandth)?|\d decimal (?:places?|digits?)|\d d\.?p\b)/i;

const readProse = createProseReader([
  APPROXIMATE,
  IN_DEGREES,
  IN_RADIANS,
  createInstruction(
    `estimate, round, irrational, logarithm, logarithms, natural, square root, cube root, root, roots, trigonometric,
     change of base, change-of-base, decimal`,
  ),
]);

/** Rounds an irrational value whose precision is anywhere in the text: "Approximate √17 to two decimal places". */
export function approximateValue(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  const precision = PRECISION.exec(text)?.[0];
  if (!precision || namesOperation(text)) return null;
  const { remainder, decimalPlaces } = extractRoundingRequest(`round ${precision}`);
  if (decimalPlaces === null || remainder.trim()) return null;
  const prose = readProse(text.replace(PRECISION, ';'));
  const line = parseNamedExpression(getOnlyFragment(prose));
  if (containsVariable(line) || getExactValue(line)) return null;
  const { hasInstruction } = prose;
  const isPlain = isAlgebraic(line) && ![IN_DEGREES, IN_RADIANS].some(hasInstruction);
  assertLogarithmsDefined(line);
  const lineProblem = { ...problem, decimalPlaces, line, targetVariable: null, hasInstruction };
  const result: MethodResult | null = isPlain
    ? (LOGARITHM_METHOD.solveLine(lineProblem) ?? {
        derivation: new Derivation(problem.learner, line),
        topicIds: ['roots'],
      })
    : TRIGONOMETRY_METHOD.solveLine(lineProblem);
  if (!result || result.answer) return result;
  const { derivation, unit } = result;
  if (
    !readNumeral(getCurrentExpression(derivation))
      ?.value.mul(10 ** decimalPlaces)
      .divisible(1)
  )
    roundLine(derivation, decimalPlaces);
  return {
    ...result,
    answer: {
      ...createLineAnswer(derivation.line, problem.learner.language, unit),
      isRounded: true,
    },
  };
}

/** Answers with the simplified value and its rounded value: "2∛10 ≈ 4.31". */
export function findExactAndRoundedValue(problem: Problem): MethodResult | null {
  const { decimalPlaces, learner } = problem;
  const text = getProseText(problem);
  if (decimalPlaces === null || !/exact.*approximat/i.test(text) || namesOperation(text))
    return null;
  const line = parseCapture(getOnlyFragment(readProse(text)) ?? undefined);
  if (containsVariable(line) || !isAlgebraic(line)) return null;
  const derivation = new Derivation(learner, line);
  simplifyAlgebraically(derivation);
  const exact = createLineAnswer(derivation.line, learner.language);
  roundLine(derivation, decimalPlaces);
  const rounded = createLineAnswer(derivation.line, learner.language);
  const answer = {
    values: exact.values,
    text: `${exact.text} ≈ ${rounded.text}`,
    markup: `${exact.markup} \\approx ${rounded.markup}`,
    isRounded: true,
  };
  return { derivation, topicIds: ['roots'], answer: exact.text === rounded.text ? exact : answer };
}
