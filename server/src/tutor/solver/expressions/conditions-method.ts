import { Derivation } from '../core/derivation';
import { LOWEST_TERMS, SIMPLIFY } from '../core/instructions';
import type { MethodResult, Problem } from '../core/method';
import { createPhraseReader } from '../core/phrase-method';
import { parseCapture } from '../core/template';
import { TEXTBOOK_WORDS } from './instructions';
import { getExpressionTopicIds, simplifyAlgebraically } from './simplify-expression';

const SIGN_CONDITION = '[a-z](?:, ?[a-z])* ?[>≥] ?0';
const CONDITION = `(?:${SIGN_CONDITION}|[-+a-z\\d.]{1,12} ?≠ ?-?(?:[\\d./]+|\\(\\d+/\\d+\\)))`;
const TRAILING_CONDITIONS = new RegExp(
  `(?:[,;.]? (?:where|for|if|assume|assuming|donde|con|si) |[,;] ?(?:其中|जहाँ )?)(${CONDITION}(?:(?:, ?|,? and )${CONDITION})*)$`,
  'i',
);

const readPhrases = createPhraseReader([LOWEST_TERMS, TEXTBOOK_WORDS]);

/** Simplifies an expression that conditions such as "x > 0" or "x ≠ 1" follow. */
export function simplifyUnderConditions({
  text,
  sourceText,
  learner,
}: Problem): MethodResult | null {
  const match = /[>≥≠]/.test(text) ? TRAILING_CONDITIONS.exec(text) : null;
  if (!match?.[1] || !SIMPLIFY.some((phrase) => sourceText.toLowerCase().includes(phrase)))
    return null;
  const expression = parseCapture(readPhrases(text.slice(0, match.index)).remainder);
  const signConditions = match[1].match(new RegExp(SIGN_CONDITION, 'gi')) ?? [];
  const derivation = new Derivation(learner, expression);
  simplifyAlgebraically(derivation, signConditions.join('').match(/[a-z]/gi) ?? []);
  return { derivation, topicIds: getExpressionTopicIds(expression) };
}
