import { tryParseLine } from '../../math/parse';
import { getVariables } from '../../math/tree';
import { compareExpressions } from '../../verifier/compare-expressions';
import {
  hasRequest,
  isMentionedElsewhere,
  isSentenceEdge,
  TASKS,
  TOPICS,
  type Clause,
} from './clause';
import { hasBase, hasTag, isTagged, joinTokens, type Token } from './tokens';

const EXAMPLE_START =
  /^(?:for (?:example|instance)|as an example|(?:worked )?example|e\.g|sample)\b/i;
const RECALL_START = /^(?:recall|remember|note|notice|we know|we have seen)\b/i;
/** A general truth has an indefinite subject, or says how to do something. */
const GENERAL_START =
  /^(?:an?|to|when(?:ever)? you|when [a-z]+ing|in general|[a-z]+ing|the [a-z ()]+ of (?:an?|2))\b/i;
/** Words that tie a sentence to this exercise, so that it may set a convention. */
const PARTICULAR_WORD =
  /\b(?:here|this|these|following|our|my|i|only|answers?|solutions?|variables?|letters?|base|all (?!of the)|real|whole)\b/i;
/** The count in "the product of two numbers", which normalization has made a digit. */
const COUNT = /^[12]$/;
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

/** A rule of signs names two of them, and "The root is positive" names one. */
function restrictsSign(text: string): boolean {
  return text.match(/\b(?:positive|negative|even|odd|nonzero)\b(?! exponent)/gi)?.length === 1;
}

function isKnownFact({ tokens }: Clause, text: string): boolean {
  if (!RECALL_START.test(text)) return false;
  return hasTag(tokens, 'math') ? text.includes('=') : hasBase(tokens, 'a', 'an', 'any');
}

/** Tests for a general statement about the topic of the request that follows it. */
function isDefinition(clause: Clause, text: string): boolean {
  const { tokens, after } = clause;
  const hasProblemMath = tokens.some((token) => token.tag === 'math' && !COUNT.test(token.text));
  if (hasProblemMath || hasTag(tokens, 'negation') || !hasRequest(after)) return false;
  const isOnTopic = tokens.some(
    (token) =>
      isTagged(token, ...TASKS, ...TOPICS, 'given') && isMentionedElsewhere(token.base, clause),
  );
  return isOnTopic && GENERAL_START.test(text) && hasTag(tokens, 'auxiliary', 'wish', 'comma');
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
  // An example with only one equation, such as "x + 3 = 5", may give the request its data.
  const isWorked = isExample && tokens.filter(({ tag }) => tag === 'math').length > 1;
  if (tokens.some((token) => isFalseEquation(token, isWorked))) return false;
  if (isExample) return hasTag(after, 'math') && !BACK_REFERENCE.test(joinTokens(after));
  return (
    !PARTICULAR_WORD.test(text) &&
    !restrictsSign(text) &&
    (isKnownFact(clause, text) || isDefinition(clause, text))
  );
}
