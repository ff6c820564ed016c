import { extractRoundingRequest } from '../core/rounding-request';
import { findMathRuns, getLetters, hasMath, splitSentences } from './math-runs';
import { MAX_PART_COUNT, type Part } from './solve-parts';

const VERB =
  'find|determine|calculate|compute|evaluate|simplify|solve|factor|factori[sz]e|expand|differentiate|integrate|convert|identify|state|what|how (?:many|much)|is';
const TRANSITION = '(?:(?:and|then|next|now|also|finally),? )*';
const QUESTION_START = new RegExp(`^${TRANSITION}(?=(?:${VERB})\\b)`, 'i');
/** "Let f(x) = x², find f(2)" has its context and its first question in one sentence. */
const CONTEXT_END = new RegExp(
  `, (?:then )?(?=(?:${VERB})\\b)(?<=^(?:if|let|given|for|suppose)\\b.*)`,
  'i',
);
const JOINED_QUESTION = new RegExp(`(?:[,;]? and|[,;])(?: also| then)? (?=(?:${VERB}) )`, 'i');

/** Words by which a question may refer to an earlier answer. */
const BACK_REFERENCE =
  /\b(?:it|them|these|those|hence|results?|answers?|new|above|previous|part)\b/i;
/** After these requests, "the domain" or "its slope" may be that of the answer. */
const NEW_OBJECT =
  /\b(?:inverse|derivatives?|differentiate|integra\w+|convert|compos\w+|equation|transpose|simplify|expand|reciprocal|opposite|sum|difference|product|quotient|echelon)\b|'|∘/i;
const RELATION = /[=<>≤≥]/;

const GIVEN_VALUES = / (?:at|when|if|for) [a-z] ?=.*/i;
const SELF_CONTAINED_REQUEST = /^(?:solve|factor|expand|differentiate|integrate)/i;
const PROPERTY_NAME = '[a-z-]+(?: (?!and |the |of |for )[a-z-]+){0,3}';
const WORD_LIST = '[a-z-]+(?:(?:,? and|,) (?!and )[a-z-]+){1,5}';
/** "Find the domain and the inverse of ..." names its object once. */
const PROPERTY_LIST = new RegExp(
  `\\b(?<verb>find|determine|calculate|compute|state|what (?:is|are)) the (?<properties>${WORD_LIST}|${PROPERTY_NAME}(?:(?:,? and|,) the ${PROPERTY_NAME}){1,5}) (?=of |for )`,
  'i',
);

function dependsOn(question: string, earlierQuestion: string, context: string): boolean {
  if (BACK_REFERENCE.test(question)) return true;
  if (!hasMath(question.replace(GIVEN_VALUES, ''))) {
    return !hasMath(context) || NEW_OBJECT.test(earlierQuestion) || RELATION.test(earlierQuestion);
  }
  const letters = getLetters(question);
  if (!getLetters(earlierQuestion).some((letter) => letters.includes(letter))) return false;
  // In "Solve 2x = 4. Find x + x" the second question needs the first answer.
  const followsSolving = /^solve/i.test(earlierQuestion) || RELATION.test(earlierQuestion);
  if (SELF_CONTAINED_REQUEST.test(question)) {
    const contextLetters = getLetters(context);
    return (
      followsSolving && letters.filter((letter) => !contextLetters.includes(letter)).length > 1
    );
  }
  return RELATION.test(question) ? !RELATION.test(earlierQuestion) : followsSolving;
}

/** Tests that no question may need the answer to an earlier one. */
export function areIndependentQuestions(questions: string[], context: string): boolean {
  // The test compares every pair, and `solveParts` refuses more parts anyway.
  if (questions.length > MAX_PART_COUNT) return false;
  return questions.every((question, index) =>
    questions.slice(0, index).every((earlier) => !dependsOn(question, earlier, context)),
  );
}

/** Splits `text` into sentences, and ends an opening "Given ...," as one. */
export function splitAfterContext(text: string): string[] {
  return splitSentences(text.replace(CONTEXT_END, '. '));
}

/** Tests for a closing sentence that all questions share: their math, or a rounding request. */
function isSharedEnding(sentence: string): boolean {
  const { remainder } = extractRoundingRequest(sentence);
  const [run] = findMathRuns(remainder);
  return !/\w/.test(run ? run.before + run.after : remainder);
}

/** Repeats the sentences before and after the questions of `text` for each question. */
export function splitQuestions(text: string): Part[] | null {
  const sentences = splitAfterContext(text).flatMap((sentence) => sentence.split(JOINED_QUESTION));
  const start = sentences.findIndex((sentence) => QUESTION_START.test(sentence));
  if (start === -1) return null;
  const end = sentences.findLastIndex((sentence) => !isSharedEnding(sentence)) + 1;
  const [opening, ending] = [sentences.slice(0, start).join(' '), sentences.slice(end).join(' ')];
  const questions = sentences.slice(start, end);
  if (!questions.every((question) => QUESTION_START.test(question))) return null;
  const requests = questions.map((question) =>
    question.replace(QUESTION_START, '').replace(/(?<![.?])$/, '.'),
  );
  const context = `${opening} ${extractRoundingRequest(ending).remainder}`;
  if (!areIndependentQuestions(requests, context)) return null;
  return requests.map((request) => ({ texts: [`${opening} ${request} ${ending}`.trim()] }));
}

/** Splits "Find the derivative and the integral of x²" into one request for each property. */
export function splitProperties(text: string): Part[] | null {
  const { verb, properties } = PROPERTY_LIST.exec(text)?.groups ?? {};
  if (!properties) return null;
  return properties
    .split(/(?:,? and|,) (?:the )?/)
    .map((property) => ({ texts: [text.replace(PROPERTY_LIST, `${verb} the ${property} `)] }));
}
