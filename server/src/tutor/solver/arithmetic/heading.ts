import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';

const readHeadingPhrases = createPhraseReader([
  ...OPERATION_INSTRUCTIONS,
  createInstruction(
    `indicated, operation, operations, as directed, make, conversion, conversions, quantity, numbers,
     number, unknown, missing, quantities, reduce all fractions to lowest terms`,
  ),
]);
/** The line that a workbook leaves for the answer, as in "807: ____". */
export const TRAILING_BLANK = /(?<=[\d\p{L})]):? _$/u;

const FIRST_SENTENCE = /^([a-z, ]+)[.:] (?=\S)/i;

/** Removes opening sentences such as "Perform each subtraction." before a complete request. */
export function removeHeading(text: string): string {
  const [sentence, words] = FIRST_SENTENCE.exec(text) ?? [];
  if (!sentence || !words || readHeadingPhrases(words).remainder !== '') return text;
  const rest = text.slice(sentence.length);
  // In "Add the numbers: 3 and 4" the first sentence is the request.
  if (/^-?[\d./ ]+(?:[,;]| and) /.test(rest)) return text;
  return removeHeading(rest.replace(/^(?:(?:find|determine|what is|the) )+/i, ''));
}
