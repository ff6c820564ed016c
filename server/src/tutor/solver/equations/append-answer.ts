import type { Answer } from '../core/answers';
import { getAnswer, joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { roundLine } from '../core/round-line';

/** Shows `extraAnswer` after the answer of `result`, whose values and rounding stay as they are. */
export function appendAnswer(
  result: MethodResult,
  extraAnswer: Answer,
  { decimalPlaces }: Problem,
): MethodResult {
  if (!result.answer && decimalPlaces !== null) roundLine(result.derivation, decimalPlaces);
  const answer = result.answer ?? { ...getAnswer(result), isRounded: true };
  return {
    ...result,
    answer: joinAnswers([answer, { ...extraAnswer, values: [], isRounded: false }]),
  };
}
