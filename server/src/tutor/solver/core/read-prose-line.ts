import { tryParseLine } from '../../math/parse';
import { isStatement } from '../../math/tree';
import { DESCRIPTIVE_WORDS, FORM_WORDS } from './descriptive-words';
import { CALCULATE, EVALUATE, SIMPLIFY, SOLVE } from './instructions';
import type { Instruction, Problem } from './method';
import { removeAssumptions } from './read-assumptions';
import type { LineReading } from './read-problem';
import {
  COMMON_INSTRUCTIONS,
  createProseReader,
  getOnlyFragment,
  getProseText,
} from './read-prose';

const COMMON_PHRASES = new Set(COMMON_INSTRUCTIONS.flat());

/** Each name before an equals sign, with the requests in which it is only a label. */
const EXPRESSION_NAMES: [name: RegExp, request: RegExp][] = [
  [/^[a-z]\([a-z]\) ?= ?/i, /factor|simplif|expand|exponents|radical (?:form|notation)/i],
  [/^θ ?= ?/, /angle/i],
  [/^z ?= ?/i, /complex number|conjugate|modulus|part\b/i],
];
const DECISION_REQUEST =
  /\b(?:determine|find|check|verify) if\b|\bwhether\b|^(?:is|are) |^what is the (?:[a-z]+ )?(?:method|way|strategy)/i;
/** The letter in "the values of x for which". */
const VARIABLE_MENTION = /(?<=values?) of [a-z](?= (?:is|for which|that|makes?) )/i;
/** "As a fraction", "in exponential form" and "real solutions" limit the answer. */
const FORM_REQUEST = new RegExp(
  String.raw`\b(?:as|in|into|to|using|with|over) (?:an? |the |simple |simplest )*(?:${FORM_WORDS.join('|')})\b|\b(?:real|rational) (?:solution|root|zero|value|answer)|\bonly\b`,
  'i',
);

/**
 * Creates a reader for problems that the line reader refuses: those with descriptive words or
 * assumptions, in any position around one line of math.
 */
export function createProseLineReader(
  instructions: readonly Instruction[],
): (problem: Problem) => LineReading | null {
  const readProse = createProseReader(instructions);
  return (problem) => {
    const fullText = getProseText(problem);
    if (DECISION_REQUEST.test(fullText)) return null;
    const text = removeAssumptions(fullText);
    const prose = readProse(text.replace(VARIABLE_MENTION, ''));
    const { phrases, fragments, hasInstruction } = prose;
    const name = EXPRESSION_NAMES.find(([, request]) => request.test(text))?.[0] ?? '';
    const line = tryParseLine(getOnlyFragment(prose)?.replace(name, '') ?? '');
    if (!line) return null;
    // An assumption or a restriction could rule out a solution.
    if (isStatement(line) && (text !== fullText || fragments.length > 1)) return null;
    const verbs = isStatement(line) ? [SOLVE] : [SOLVE, SIMPLIFY, EVALUATE, CALCULATE];
    if (!verbs.some(hasInstruction) && phrases.every((phrase) => COMMON_PHRASES.has(phrase)))
      return null;
    const ignored = [DESCRIPTIVE_WORDS, FORM_REQUEST.test(text) ? [] : FORM_WORDS];
    return {
      problem: { ...problem, line, targetVariable: null, hasInstruction },
      requiredPhrases: phrases.filter((phrase) => !ignored.some((words) => words.includes(phrase))),
    };
  };
}
