import type { DraftAnswer, DraftSolution, DraftStep } from '../../solution';
import type { TextSolver } from '../core/attempts';
import { stackLines } from '../core/stack-lines';
import type { PrecisionRequest } from './precision-request';

/** A method may end an exact answer with an approximation of its own precision. */
const APPROXIMATION_TEXT = / \(?≈ [^;=]*$/;
const APPROXIMATION_MARKUP = /(?:\\quad \()?\\approx (?!.*\\end).*$/;

function removeApproximation(answerText: string): string {
  return answerText.replace(APPROXIMATION_TEXT, '');
}

function isSameStep(first: DraftStep, second: DraftStep): boolean {
  return first.title === second.title && first.boardMarkup === second.boardMarkup;
}

function appendApproximation(exact: DraftAnswer, rounded: DraftAnswer): DraftAnswer {
  const isStatement = /[=≈:]/.test(rounded.text);
  const exactMarkup = exact.markup?.replace(APPROXIMATION_MARKUP, '') ?? null;
  const roundedMarkup = isStatement
    ? rounded.markup
    : rounded.markup && `\\approx ${rounded.markup}`;
  return {
    ...exact,
    text: `${removeApproximation(exact.text)}${isStatement ? ';' : ' ≈'} ${rounded.text}`,
    markup: exactMarkup && roundedMarkup && stackLines([exactMarkup, roundedMarkup]),
    verification: rounded.verification === 'verified' ? exact.verification : 'unchecked',
  };
}

function solveRounded(request: PrecisionRequest, solve: TextSolver): DraftSolution | null {
  const solution = solve(request.roundedText);
  // "To the nearest inch" also asks for a conversion when the answer is in another unit.
  const unitAtEnd = new RegExp(`(?<![a-z/])${request.unitSymbol}[²³]?$`);
  return !request.unitSymbol || unitAtEnd.test(solution?.answer.text ?? '') ? solution : null;
}

/** Answers with the rounded result, after the exact one when `request` needs both. */
export function solveWithPrecision(
  request: PrecisionRequest,
  solve: TextSolver,
): DraftSolution | null {
  if (!request.needsExactAnswer) return solveRounded(request, solve);
  const exact = solve(request.exactText);
  if (!exact || exact.answer.values.every((value) => /^-?\d+$/.test(value))) return exact;
  const rounded = solveRounded(request, solve);
  if (!rounded) return null;
  const exactText = removeApproximation(exact.answer.text);
  const showsBoth = [' ≈', ';'].some((sign) => rounded.answer.text.startsWith(exactText + sign));
  if (showsBoth || rounded.answer.text === exactText) return rounded;
  const roundingSteps = rounded.steps.filter(
    (step) => !exact.steps.some((exactStep) => isSameStep(step, exactStep)),
  );
  return {
    ...exact,
    steps: [...exact.steps, ...roundingSteps],
    answer: appendApproximation(exact.answer, rounded.answer),
  };
}
