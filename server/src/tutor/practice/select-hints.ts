import { escapePattern } from '../escape-pattern';
import type { DraftSolution } from '../solution';

const MAX_HINT_COUNT = 3;

/** Returns the results in an answer such as "x = 2 or x = −3 cm", each without its name or sign. */
function getResultTexts({ answer }: DraftSolution): string[] {
  const numbers = answer.text.match(/\d+(?:[./]\d+)?/g) ?? [];
  const isExpression = answer.values.some((value) => /[a-z]/i.test(value));
  return isExpression || numbers.length === 0 ? [answer.text.replace(/^.*= /, '')] : numbers;
}

/** "4" is in "x = 4." but not in "14" or "4.5". */
function containsResult(text: string, result: string): boolean {
  return new RegExp(`(?<!\\d[./]?)${escapePattern(result)}(?![./]?\\d)`).test(text);
}

/** Turns the first steps into hints: what to do and why, leaving out whatever states the answer. */
export function selectHints(problemText: string, solution: DraftSolution): string[] {
  const results = getResultTexts(solution);
  const newResults = results.filter((result) => !containsResult(problemText, result));
  const hints = solution.steps.flatMap(({ title, explanation }) => {
    if (newResults.some((result) => containsResult(title, result))) return [];
    const isExplanationSafe = !results.some((result) => containsResult(explanation, result));
    return [isExplanationSafe ? `${title}\n${explanation}` : title];
  });
  return [...new Set(hints)].slice(0, MAX_HINT_COUNT);
}
