import { normalizeText } from '../input/normalize-text';
import type { Learner } from '../learner';
import { formatTex } from '../math/format-tex';
import { MathError } from '../math/math-error';
import type { DraftSolution, SolveResult } from '../solution';
import type { SolveRequest } from '../tutor-engine';
import { AREAS } from './areas';
import { assertDefined } from './core/assert-defined';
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
import { translateRequest } from './translation/translate-request';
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

type Attempt = () => DraftSolution | null;

/** Returns the first solution of `attempts`. With none, throws their last `MathError`, if any. */
function solveWithFirstAttempt(attempts: Attempt[]): DraftSolution | null {
  let inputError: MathError | null = null;
  for (const attempt of attempts) {
    try {
      const solution = runUnlessUnsupported(attempt);
      if (solution) return solution;
    } catch (error) {
      if (!(error instanceof MathError)) throw error;
      inputError = error;
    }
  }
  if (inputError) throw inputError;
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

/** Secondary requests are read from `fullText`, in which normalization has replaced no words. */
function solveRequest(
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

/** Returns the first method's solution, refuted steps included. Throws `MathError` for bad input. */
export function draftSolution({ text, language, grade }: SolveRequest): DraftSolution | null {
  const learner = { language, grade };
  const normalizedText = normalizeText(text, language);
  return solveWithFirstAttempt([
    () => solveRequest(normalizedText, text, learner),
    () => {
      const englishText = translateRequest(normalizedText);
      return englishText ? solveRequest(englishText, englishText, learner) : null;
    },
  ]);
}

/** Solves `request.text` by rules. A solution with a refuted step is never returned. */
export function solveText(request: SolveRequest): SolveResult<DraftSolution> {
  const startTime = performance.now();
  try {
    const solution = draftSolution(request);
    if (!solution || solution.steps.some((step) => step.verification === 'refuted')) {
      return { status: 'unsupported' };
    }
    return { status: 'solved', solution, solveDurationMs: performance.now() - startTime };
  } catch (error) {
    if (!(error instanceof MathError)) throw error;
    return error.reason === 'unsupported'
      ? { status: 'unsupported' }
      : { status: 'invalid', reason: error.reason };
  }
}
