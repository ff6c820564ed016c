import type { Learner } from '../learner';
import { formatTex } from '../math/format-tex';
import { runUnlessMathError } from '../math/math-error';
import type { DraftSolution } from '../solution';
import { AREAS, SCIENCE_AREAS } from './areas';
import { assertDefined } from './core/assert-defined';
import { solveWithFirstAttempt } from './core/attempts';
import { createDraftSolution } from './core/draft-solution';
import type { MethodResult, Problem, TextMethod } from './core/method';
import {
  createLineReader,
  createProblem,
  restrictReading,
  type LineReading,
} from './core/read-problem';
import { createProseLineReader } from './core/read-prose-line';
import { runUnlessUnsupported } from './core/template';
import { removeCommentary } from './wording/commentary';
import { isPartialAnswer } from './wording/partial-requests';
import { meetSecondaryRequests } from './wording/secondary-requests';
import { meetsStatedDemands, solveRestated } from './wording/solve-restated';

const LINE_METHODS = AREAS.flatMap((area) => area.lineMethods);
const TEXT_METHODS = AREAS.flatMap((area) => area.textMethods);
const SCIENCE_METHODS = SCIENCE_AREAS.flatMap((area) => area.textMethods);

/** A wording with more words is a story, which only the science methods read. */
const MAX_MATH_WORD_COUNT = 60;
/** Two Han characters count as one word. A lone letter is a variable. */
const WORD = /\p{Script=Han}{1,2}|[\p{L}\p{M}]{2,}/gu;

const LINE_INSTRUCTIONS = LINE_METHODS.flatMap((method) => method.instructions);

const readLineProblem = createLineReader(LINE_INSTRUCTIONS);
const readProseLine = createProseLineReader(LINE_INSTRUCTIONS);

function runMethod(problem: Problem, solve: () => MethodResult | null): DraftSolution | null {
  return runUnlessUnsupported(() => {
    const result = solve();
    const solution = result && createDraftSolution(result, problem);
    return solution?.steps.length ? solution : null;
  });
}

function solveAsLine(problem: Problem, reading: LineReading | null): DraftSolution | null {
  if (!reading) return null;
  const { line } = reading.problem;
  assertDefined(line);
  for (const method of LINE_METHODS) {
    const lineProblem = restrictReading(reading, method.instructions);
    if (!lineProblem || (lineProblem.targetVariable && !method.acceptsTargetVariable)) continue;
    const solution = runMethod(problem, () => {
      const result = method.solveLine(lineProblem);
      return result && { problemMarkup: formatTex(line, [], problem.learner.language), ...result };
    });
    if (solution) return solution;
  }
  return null;
}

function solveAsText(problem: Problem, methods: TextMethod[]): DraftSolution | null {
  for (const method of methods) {
    const solution = runMethod(problem, () => method(problem));
    if (solution) return solution;
  }
  return null;
}

function isStory({ text }: Problem): boolean {
  return (text.match(WORD)?.length ?? 0) > MAX_MATH_WORD_COUNT;
}

function solveProblem(problem: Problem): DraftSolution | null {
  if (isStory(problem)) return solveAsText(problem, SCIENCE_METHODS);
  // Text that is malformed as a line, such as "H2 + O2 -> H2O", may suit a text method.
  return solveWithFirstAttempt([
    () => solveAsLine(problem, readLineProblem(problem)),
    () => solveAsText(problem, TEXT_METHODS),
    () => solveAsLine(problem, readProseLine(problem)),
  ]);
}

/** Returns `solution`, or null when it ignores a part of the normalized request `sourceText`. */
export function rejectPartialAnswer(
  solution: DraftSolution | null,
  sourceText: string,
  learner: Learner,
): DraftSolution | null {
  if (!solution) return null;
  const isPartial = isPartialAnswer(sourceText, solution.answer.text, (plainText) =>
    tryGetAnswerText(plainText, learner),
  );
  return isPartial ? null : solution;
}

function solveInAnyWording(problem: Problem): DraftSolution | null {
  const solveWording = (text: string): DraftSolution | null => {
    const restatedProblem = createProblem(text, problem.learner);
    return rejectPartialAnswer(
      solveProblem(restatedProblem),
      restatedProblem.sourceText,
      problem.learner,
    );
  };
  return solveWithFirstAttempt([
    () => solveProblem(problem),
    () => solveRestated(problem.sourceText, solveWording),
  ]);
}

/** Returns the answer to the normalized `text`, or null when it is unsupported or invalid. */
function tryGetAnswerText(text: string, learner: Learner): string | null {
  return runUnlessMathError(
    () => solveInAnyWording(createProblem(text, learner))?.answer.text ?? null,
  );
}

/**
 * Solves one question in any wording. Secondary requests are read from `fullText`, in which
 * normalization has replaced no words.
 */
export function solveRequest(
  normalizedText: string,
  fullText: string,
  learner: Learner,
): DraftSolution | null {
  const problem = createProblem(removeCommentary(normalizedText), learner);
  const solution = rejectPartialAnswer(solveInAnyWording(problem), problem.sourceText, learner);
  if (!solution || !meetsStatedDemands(solution, problem.sourceText)) return null;
  return meetSecondaryRequests(solution, fullText, learner.language);
}
