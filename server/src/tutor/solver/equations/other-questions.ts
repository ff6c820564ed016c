import type { Problem } from '../core/method';

const YES_NO_QUESTION = /^(?:is|are|does|do the) [^.]*\?/i;
const METHOD_QUESTION =
  /^(?:what|which) (?:inverse )?(?:operation|property|step|rule)s?\b(?!.*\bthen solve)/i;
const RESTRICTION_QUESTION =
  /^(?!.*\bsol[uv]).*\b(?:restrictions?|excluded values?|restricted values?)\b/i;

export function isYesNoQuestion({ sourceText }: Problem): boolean {
  return YES_NO_QUESTION.test(sourceText);
}

/** Tests whether the problem asks how to solve a statement, or where it is undefined. */
export function asksAboutSolving({ sourceText }: Problem): boolean {
  return METHOD_QUESTION.test(sourceText) || RESTRICTION_QUESTION.test(sourceText);
}

/** Tests for a question that a list of solutions does not answer. The line reader skips its words, such as "is" and "operation". */
export function asksOtherQuestion(problem: Problem): boolean {
  return isYesNoQuestion(problem) || asksAboutSolving(problem);
}
