/** Decides where a clause may start and end, so that the words left around it still form a request. */
import { isSentenceEdge, LINKS, TASKS, type Clause } from './clause';
import { hasBase, hasTag, isTagged, type Tag, type Token } from './tokens';

/** Words that start a clause inside a sentence. */
const CLAUSE_OPENERS: Tag[] = [
  'comma',
  'conjunction',
  'alternative',
  'condition',
  'instrument',
  'negation',
  'preparation',
];
const ADVERBIAL_START = /^(?:in|on|by|as)\b/;
/** Words that start a remark directly after math. */
const REMARK_OPENERS: Tag[] = ['filler', 'speaker', 'explanation', 'check', 'output', 'auxiliary'];
/** Words that start the request after an opening such as "My teacher wants us to". */
const REQUEST_OPENERS: Tag[] = [...TASKS, 'output', 'question', 'step'];
const OPENING_ENDS: Tag[] = ['conjunction', 'filler', 'label', 'speaker', 'pronoun', 'wish'];
/** Words that take the math after them as their object. */
const GOVERNORS: Tag[] = [
  ...TASKS,
  'instrument',
  'part',
  'output',
  'explanation',
  'step',
  'negation',
];
const CAPITALIZED_WORD = /^[A-Z][a-z]/;

export function canStartClause(tokens: Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token || isSentenceEdge(token)) return false;
  if (isSentenceEdge(previous)) return true;
  if (isTagged(previous, ...CLAUSE_OPENERS)) return false;
  // In "Determine if ...", the condition is the question.
  if (token.tag === 'condition') return !isTagged(previous, 'search');
  // In "the numbers that do not fit", the negation belongs to the request.
  if (token.tag === 'negation' && isTagged(previous, 'auxiliary')) return false;
  // In "Estimate first", the word says that a second step follows.
  if (token.base === 'first') return false;
  const startsRemark = CAPITALIZED_WORD.test(token.text) || isTagged(token, ...REMARK_OPENERS);
  if (isTagged(previous, 'math') && startsRemark) return true;
  if (token.base === 'for') return isTagged(next, 'speaker');
  return isTagged(token, ...CLAUSE_OPENERS) || ADVERBIAL_START.test(token.base);
}

/** Tests whether the request can start at `next`, after the opening words in `tokens`. */
function canEndOpening({ tokens, before, after }: Clause, next: Token): boolean {
  // "Also" and "be sure to" mark a second request, which a method must not take for a repetition.
  const followsRequest =
    hasTag(before, 'step') || (hasTag(before, 'math') && hasTag(before, ...TASKS));
  if (followsRequest && hasTag(tokens, 'reminder', 'conjunction')) return false;
  const last = tokens.at(-1);
  if (isTagged(last, 'comma'))
    return !(hasTag(tokens, 'condition') && hasTag(tokens, 'form', 'part'));
  const endsWithTo = /\bto$/.test(last?.base ?? '');
  // "Name the method to solve" asks for the method.
  if (endsWithTo && hasTag(tokens, 'output') && !hasTag(tokens, 'speaker')) return false;
  // After "I have to", an unknown word is a verb. After "I", it may begin a story.
  if (isTagged(next, 'unknown', 'relation')) {
    // "It helps to estimate" is no command beside another request.
    if (hasTag(after, ...TASKS) && !hasTag(tokens, 'instrument')) return false;
    const isInfinitive = endsWithTo && hasTag(tokens, 'instrument', 'wish', 'speaker', 'chat');
    return (
      (isInfinitive && !hasTag(tokens, ...TASKS)) || /^(?:please|help)$/.test(last?.base ?? '')
    );
  }
  if (!isTagged(next, ...REQUEST_OPENERS)) return false;
  if (CAPITALIZED_WORD.test(next.text)) return true;
  if (next.tag === 'question')
    return isTagged(last, ...OPENING_ENDS, 'chat') && !hasTag(tokens, 'explanation');
  if (next.text.endsWith('ing'))
    return isTagged(last, 'chat', 'preposition', 'auxiliary') && !hasTag(tokens, 'output');
  return endsWithTo || isTagged(last, ...OPENING_ENDS) || last?.base === 'help';
}

/** In "I got x = 3" and "My answer: 5", the words give their math a role beside other math. */
function introducesOtherMath({ tokens, before, after }: Clause): boolean {
  const mathCount = after.filter(({ tag }) => tag === 'math').length;
  const isBeforeProblem =
    mathCount > 1 && hasTag(after, ...TASKS) && hasTag(tokens, 'answer', 'speaker');
  return hasTag(before, 'math') || isBeforeProblem;
}

/** "Slope: 3" and "Values: 6, 9" label their data. */
function isDataLabel(clause: Clause): boolean {
  const { tokens, before } = clause;
  if (!isSentenceEdge(before.at(-1))) return false;
  if (
    isTagged(tokens[0], 'result', 'part', 'answer', 'form') ||
    isTagged(tokens.at(-1), 'result', 'part')
  )
    return true;
  return introducesOtherMath(clause) && !hasTag(tokens, 'explanation', 'work');
}

function canEndBeforeMath(clause: Clause): boolean {
  const { tokens, before, after } = clause;
  const last = tokens.at(-1);
  if (introducesOtherMath(clause)) return false;
  if (!isSentenceEdge(before.at(-1)))
    return isTagged(last, 'filler') || !isTagged(last, ...LINKS, ...GOVERNORS);
  // Only chat such as "Please help me with" may leave the math to stand alone.
  const isChat = hasTag(tokens, 'speaker', 'filler', 'label', 'demonstrative', 'chat');
  const isRequest =
    hasTag(tokens, 'output', 'check', 'part', 'result') ||
    hasBase(tokens.slice(-1), 'is', 'of', 'by', 'use', 'to');
  return isChat && !isRequest && !hasTag(after.slice(1), 'math', 'unknown');
}

export function canEndClause(clause: Clause): boolean {
  const { tokens, before, after } = clause;
  const [next] = after;
  if (next?.text === ':' && isTagged(after[1], 'math')) return !isDataLabel(clause);
  if (!next || isSentenceEdge(next)) return true;
  if (next.tag === 'math') return canEndBeforeMath(clause);
  if (isSentenceEdge(before.at(-1))) return canEndOpening(clause, next);
  return isTagged(next, 'comma', 'conjunction') && !isTagged(tokens.at(-1), ...CLAUSE_OPENERS);
}
