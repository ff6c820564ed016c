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
import { assertLogarithmsDefined } from '../logarithms/methods';
import { IN_DEGREES, IN_RADIANS } from '../trigonometry/convert-angle';
import { TRIGONOMETRY_METHOD } from '../trigonometry/evaluate-trigonometry';
import { APPROXIMATE } from './instructions';
import { isAlgebraic } from './simplify-expression';

const PRECISION =
  /\b(?:correct )?to (?:the nearest [a-z-]+(?: thousandth)?|\d decimal (?:places?|digits?)|\d d\.?p\b)/i;

const readProse = createProseReader([
  APPROXIMATE,
  IN_DEGREES,
  IN_RADIANS,
  createInstruction(
    'estimate, round, irrational, logarithm, logarithms, natural, square root, cube root, root, trigonometric',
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
  const line = parseCapture(getOnlyFragment(prose)?.replace(/^y ?= ?/, ''));
  if (containsVariable(line) || getExactValue(line)) return null;
  const { hasInstruction } = prose;
  const isPlain = isAlgebraic(line) && ![IN_DEGREES, IN_RADIANS].some(hasInstruction);
  assertLogarithmsDefined(line);
  const result: MethodResult | null = isPlain
    ? { derivation: new Derivation(problem.learner, line), topicIds: ['roots'] }
    : TRIGONOMETRY_METHOD.solveLine({
        ...problem,
        decimalPlaces,
        line,
        targetVariable: null,
        hasInstruction,
      });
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
