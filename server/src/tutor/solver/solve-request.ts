import type { Learner } from '../learner';
import { formatTex } from '../math/format-tex';
import { MathError } from '../math/math-error';
import type { DraftSolution } from '../solution';
import { AREAS } from './areas';
import { assertDefined } from './core/assert-defined';
import { solveWithFirstAttempt } from './core/attempts';
import { createDraftSolution } from './core/draft-solution';
import type { MethodResult, Problem } from './core/method';
import {
  createLineReader,
  createProblem,
  restrictReading,
  type LineReading,
} from './core/read-problem';
import { createProseLineReader } from './core/read-prose-line';
import { splitConditionalRounding } from './core/rounding-request';
import { runUnlessUnsupported } from './core/template';
import { removeCommentary } from './wording/commentary';
import { isPartialAnswer } from './wording/partial-requests';
import { restateRequest } from './wording/restate-request';
import { meetSecondaryRequests } from './wording/secondary-requests';

const LINE_METHODS = AREAS.flatMap((area) => area.lineMethods);
const TEXT_METHODS = AREAS.flatMap((area) => area.textMethods);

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

function solveAsText(problem: Problem): DraftSolution | null {
  for (const method of TEXT_METHODS) {
    const solution = runMethod(problem, () => method(problem));
    if (solution) return solution;
  }
  return null;
}

function solveProblem(problem: Problem): DraftSolution | null {
  // Text that is malformed as a line, such as "H2 + O2 -> H2O", may suit a text method.
  return solveWithFirstAttempt([
    () => solveAsLine(problem, readLineProblem(problem)),
    () => solveAsText(problem),
    () => solveAsLine(problem, readProseLine(problem)),
  ]);
}

function solveRestated({ sourceText, learner }: Problem): DraftSolution | null {
  const solveWording = (text: string): DraftSolution | null =>
    solveProblem(createProblem(text, learner));
  const restatedText = restateRequest(sourceText);
  const cases = splitConditionalRounding(restatedText);
  if (!cases) return restatedText === sourceText ? null : solveWording(restatedText);
  const exactSolution = solveWording(cases.exactText);
  return exactSolution && cases.exactAnswer.test(exactSolution.answer.text)
    ? exactSolution
    : solveWording(cases.roundedText);
}

function solveInAnyWording(problem: Problem): DraftSolution | null {
  return solveWithFirstAttempt([() => solveProblem(problem), () => solveRestated(problem)]);
}

/** Returns the answer to the normalized `text`, or null when it is unsupported or invalid. */
function tryGetAnswerText(text: string, learner: Learner): string | null {
  try {
    return solveInAnyWording(createProblem(text, learner))?.answer.text ?? null;
  } catch (error) {
    if (error instanceof MathError) return null;
    throw error;
  }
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
  const solution = solveInAnyWording(problem);
  if (!solution) return null;
  const isPartial = isPartialAnswer(problem.sourceText, solution.answer.text, (plainText) =>
    tryGetAnswerText(plainText, learner),
  );
  return isPartial ? null : meetSecondaryRequests(solution, fullText, learner.language);
}
