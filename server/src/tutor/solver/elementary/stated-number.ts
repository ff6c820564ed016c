import type { Problem } from '../core/method';
import { readNumeralText } from '../core/number-list';
import type { Numeral } from '../core/numeral';

/** A sentence that states one number: "The car cost $24,493." */
const STATEMENT = /^(?:1 )?[\p{L}'’,.: ]+ (-?\$?\d+(?:\.\d+)?)(?: [\p{L}'’ ]+)?[.,]?$/u;
const YEAR = /\b(?:in|on \p{L}+ \d\d?,) (?:19|20)\d\d\b,?/giu;
/** These words make a sentence more than a statement of its number. */
const OPERATION_WORD =
  /\b(?:half|twice|double|triple|times|each|every|more|less|than|plus|minus|sum|difference|product|quotient|squared?|cubed?|root|percent|hundreds?|thousands?|\w+illions?|find|what|how|factors?|multiples?|digits?|opposite|reciprocal|negative|below|under|owes|dozens?|pairs?|lakhs?|crores?)\b/i;
const LINKING_VERB = /\b(?:is|are|was|were|has|have|had|costs?|makes|earns|paid|bought|weighs)\b/i;

/** `Problem.text` has lost an opening "What is the", so this is tested on `Problem.sourceText`. */
const QUESTION_WORD =
  /\b(?:what|how|find|calculate|compute|determine|evaluate|solve|whose|if)\b|\b(?:is|are)\W*$/i;

export function removeYears(text: string): string {
  return text.replace(YEAR, '').replace(/ +/g, ' ').replace(' .', '.').trim();
}

/** Returns the only number of a statement, apart from a year, or null for any other text. */
export function readStatedNumeral(text: string, { sourceText }: Problem): Numeral | null {
  if (QUESTION_WORD.test(sourceText)) return null;
  const statement = removeYears(text);
  if (!LINKING_VERB.test(statement) || OPERATION_WORD.test(statement)) return null;
  return readNumeralText(STATEMENT.exec(statement)?.[1]?.replace('$', ''));
}
