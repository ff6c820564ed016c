import type { Language } from '../../learner';
import type { DraftSolution } from '../../solution';
import { ignoreInputErrors, solveFirstText, type TextSolver } from '../core/attempts';
import { removeCommentary } from '../wording/commentary';
import { listContextFreeWordings } from './context';
import { splitFormAndResult } from './form-and-result';
import { splitGroupedParts, splitListedParts } from './listed-parts';
import { readPrecisionRequest } from './precision-request';
import { splitProperties, splitQuestions } from './questions';
import { solveParts } from './solve-parts';
import { solveWithPrecision } from './solve-with-precision';

/**
 * Solves a normalized `text` with `solveQuestion`, except for requests that a method would answer
 * only in part: a form and a result, several groups, or an exact and a rounded result.
 */
export function solveCompletely(
  text: string,
  solveQuestion: TextSolver,
  language: Language,
): DraftSolution | null {
  const solvePart = ignoreInputErrors(solveQuestion);
  const request = readPrecisionRequest(text);
  return (
    solveParts(splitFormAndResult(text) ?? splitGroupedParts(text), solvePart, language) ??
    (request?.needsExactAnswer ? solveWithPrecision(request, solvePart) : null) ??
    solveQuestion(text)
  );
}

/**
 * Solves a normalized `text` that `solveQuestion` refuses as a whole, by taking it apart: into
 * questions, then the items of a list, then a precision and a context around one request.
 */
export function solveStructured(
  text: string,
  solveQuestion: TextSolver,
  language: Language,
): DraftSolution | null {
  const wholeRequest = removeCommentary(text);
  const solvePlain = ignoreInputErrors((request) =>
    request === wholeRequest ? null : solveCompletely(request, solveQuestion, language),
  );
  const solveInContext: TextSolver = (request) =>
    solveFirstText([request, ...listContextFreeWordings(request)], solvePlain);
  const solveToPrecision: TextSolver = (item) => {
    const request = readPrecisionRequest(item);
    return request && solveWithPrecision(request, solveInContext);
  };
  const solveItem: TextSolver = (item) => solveInContext(item) ?? solveToPrecision(item);
  const solveList: TextSolver = (question) =>
    solveItem(question) ??
    solveParts(splitListedParts(question), solveItem, language) ??
    solveParts(splitProperties(question), solveItem, language);

  return solveList(wholeRequest) ?? solveParts(splitQuestions(wholeRequest), solveList, language);
}
