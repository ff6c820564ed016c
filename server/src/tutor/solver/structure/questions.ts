import { extractRoundingRequest } from '../core/rounding-request';
import { findMathRuns, getLetters, splitSentences } from './math-runs';
import type { Part } from './solve-parts';

const VERB =
  'find|determine|calculate|compute|evaluate|simplify|solve|factor|factori[sz]e|expand|differentiate|integrate|convert|identify|state|what|how (?:many|much)|is';
const TRANSITION = '(?:(?:and|then|next|now|also|finally),? )*';
const QUESTION_START = new RegExp(`^${TRANSITION}(?=(?:${VERB})\\b)`, 'i');
/** "Let f(x) = x², find f(2)" has its context and its first question in one sentence. */
const CONTEXT_END = new RegExp(
  `(?<=^(?:if|let|given|for|suppose)\\b.*), (?:then )?(?=(?:${VERB})\\b)`,
  'i',
);
const JOINED_QUESTION = new RegExp(`(?:[,;]? and|[,;])(?: also| then)? (?=(?:${VERB}) )`, 'gi');

/** Words by which a question may refer to an earlier answer. */
const BACK_REFERENCE =
  /\b(?:it|them|these|those|hence|results?|answers?|new|above|previous|part)\b/i;
/** After these requests, "the domain" or "its slope" may be that of the answer. */
const NEW_OBJECT =
  /\b(?:inverse|derivatives?|differentiate|integra\w+|convert|compos\w+|equation|transpose|simplify|expand|reciprocal|opposite|sum|difference|product|quotient|echelon)\b|'|∘/i;
const RELATION = /[=<>≤≥]/;

/** Tests for math other than a lone letter, which only names a given. */
export function hasMath(sentence: string): boolean {
  return findMathRuns(sentence).some(({ math }) => math.length > 1 || /\d/.test(math));
}

function dependsOn(question: string, earlierQuestion: string, context: string): boolean {
  if (BACK_REFERENCE.test(question)) return true;
  if (!hasMath(question)) {
    return !hasMath(context) || NEW_OBJECT.test(earlierQuestion) || RELATION.test(earlierQuestion);
  }
  // In "Solve 2x = 4. Find x + x" the second question needs the first answer.
  const earlierLetters = getLetters(earlierQuestion);
  const sharesLetter = getLetters(question).some((letter) => earlierLetters.includes(letter));
  if (!sharesLetter || /^(?:solve|factor|expand|differentiate|integrate)/i.test(question))
    return false;
  if (RELATION.test(question)) return !RELATION.test(earlierQuestion);
  return (
    RELATION.test(earlierQuestion) || (RELATION.test(context) && /^solve/i.test(earlierQuestion))
  );
}

/** Tests that no question may need the answer to an earlier one. */
export function areIndependentQuestions(questions: string[], context: string): boolean {
  return questions.every((question, index) =>
    questions.slice(0, index).every((earlier) => !dependsOn(question, earlier, context)),
  );
}

/** Repeats the opening statements and a closing rounding request for each question of `text`. */
export function splitQuestions(text: string): Part[] | null {
  const sentences = splitSentences(text.replace(CONTEXT_END, '. ').replace(JOINED_QUESTION, '. '));
  const firstIndex = sentences.findIndex((sentence) => QUESTION_START.test(sentence));
  if (firstIndex === -1) return null;
  const context = sentences.slice(0, firstIndex).join(' ');
  const lastSentence = sentences.at(-1) ?? '';
  const endsWithRounding = !/\w/.test(extractRoundingRequest(lastSentence).remainder);
  const questions = sentences.slice(firstIndex, endsWithRounding ? -1 : undefined);

  if (!questions.every((question) => QUESTION_START.test(question))) return null;
  const requests = questions.map((question) => question.replace(QUESTION_START, ''));
  if (!areIndependentQuestions(requests, context)) return null;
  const ending = endsWithRounding ? lastSentence : '';
  return requests.map((request) => ({ texts: [`${context} ${request} ${ending}`.trim()] }));
}
