import { tryParseLine } from '../../math/parse';
import { getVariables } from '../../math/tree';
import { compareExpressions } from '../../verifier/compare-expressions';
import { hasRequest, isMentionedElsewhere, isSentenceEdge, TASKS, type Clause } from './clause';
import { TOPICS } from './harmless-predicates';
import { hasBase, hasTag, joinTokens, type Token } from './tokens';

const EXAMPLE_START =
  /^(?:for (?:example|instance)|as an example|(?:worked )?example|e\.g|sample)\b/i;
const RECALL_START = /^(?:recall|remember|note|notice|we know|we have seen)\b/i;
/** A general truth has an indefinite subject, or says how to do something. */
const GENERAL_START =
  /^(?:an?|to|when(?:ever)? you|when [a-z]+ing|in general|[a-z]+ing|the [a-z ()]+ of (?:an?|2))\b/i;
/** Words that tie a sentence to this exercise, so that it may set a convention. */
const PARTICULAR_WORD =
  /\b(?:here|this|these|following|our|my|i|only|answers?|solutions?|variables?|letters?|base|all|real|whole)\b/i;
const BACK_REFERENCE =
  /\b(?:same|similar(?:ly)?|like|that|it|above|example|way|pattern|rule|hence|so)\b/i;

/** Tests for math such as "2 + 3 = 10", by which an example would redefine an operation. */
function isFalseEquation({ tag, text }: Token, allowsUnknown: boolean): boolean {
  const line = tag === 'math' ? tryParseLine(text) : null;
  if (line?.kind !== 'relation') return tag === 'math' && !allowsUnknown && /[=<>≤≥]/.test(text);
  const hasVariable = getVariables(line).length > 0;
  if (hasVariable && allowsUnknown) return false;
  return line.operator !== '=' || compareExpressions(line.left, line.right) !== 'verified';
}

function isDefinition(clause: Clause, text: string): boolean {
  const { tokens } = clause;
  if (PARTICULAR_WORD.test(text) || !hasTag(tokens, 'auxiliary', 'wish', 'comma', 'math'))
    return false;
  if (RECALL_START.test(text))
    return hasTag(tokens, 'math') ? text.includes('=') : hasBase(tokens, 'a', 'an', 'any');
  if (hasTag(tokens, 'math', 'negation') || !hasRequest(clause.after)) return false;
  const isOnTopic = tokens.some(
    (token) =>
      hasTag([token], ...TASKS, ...TOPICS, 'given') && isMentionedElsewhere(token.base, clause),
  );
  return isOnTopic && GENERAL_START.test(text);
}

/** Tests for a definition, a known fact or a worked example that the request does not refer to. */
export function isBackground(clause: Clause): boolean {
  const { tokens, before, after } = clause;
  const isSentence =
    isSentenceEdge(before.at(-1)) && after[0]?.text !== ':' && isSentenceEdge(after[0]);
  if (!isSentence || hasTag(tokens, 'unknown', 'blocked', 'fault', 'question')) return false;
  const hasOwnProblem = hasTag(after, 'math') || hasTag(before, 'math');
  if (!hasOwnProblem || !(hasRequest(after) || hasRequest(before))) return false;
  const text = joinTokens(tokens);
  const isExample = EXAMPLE_START.test(text);
  if (tokens.some((token) => isFalseEquation(token, isExample))) return false;
  if (isExample) return hasTag(after, 'math') && !BACK_REFERENCE.test(joinTokens(after));
  return isDefinition(clause, text);
}
