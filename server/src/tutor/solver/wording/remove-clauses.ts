import { isSentenceEdge, LINKS, TASKS, type Clause } from './clause';
import { hasBase, hasTag, joinTokens, readTokens, type Tag, type Token } from './tokens';

type ClauseTest = (clause: Clause) => boolean;

/** A request with more tokens is left as it is, because the search is quadratic in each sentence. */
const MAX_TOKEN_COUNT = 250;

const WORD = /[a-z]{2}/i;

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
/** Words that start a remark directly after math. */
const REMARK_OPENERS: Tag[] = ['filler', 'speaker', 'explanation', 'check', 'output', 'auxiliary'];
/** Words that start the request after an opening such as "My teacher wants us to". */
const REQUEST_OPENERS: Tag[] = [...TASKS, 'output', 'question', 'step', 'unknown'];
const OPENING_ENDS: Tag[] = ['conjunction', 'filler', 'label', 'speaker', 'pronoun', 'wish'];

function canStartClause(tokens: Token[], index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (!token || isSentenceEdge(token)) return false;
  if (!previous || isSentenceEdge(previous)) return true;
  // The object of "Determine if ..." or "Convert to ..." is no clause of its own.
  if (
    hasTag([previous], ...CLAUSE_OPENERS) ||
    (previous.tag === 'search' && token.tag === 'condition')
  )
    return false;
  if (
    previous.tag === 'math' &&
    (/^[A-Z][a-z]/.test(token.text) || hasTag([token], ...REMARK_OPENERS))
  )
    return true;
  return (
    CLAUSE_OPENERS.includes(token.tag) ||
    /^(?:in|on|by|as)\b/.test(token.base) ||
    (token.base === 'for' && tokens[index + 1]?.tag === 'speaker')
  );
}

/** Tests whether the words after the opening clause `tokens` can stand as a request. */
function endsOpening({ tokens, before }: Clause, next: Token): boolean {
  // "Also" and "be sure to" mark a second request, which a method must not take for a repetition.
  if (
    hasTag(tokens, 'reminder', 'conjunction') &&
    hasTag(before, 'math') &&
    hasTag(before, ...TASKS)
  )
    return false;
  const last = tokens.slice(-1);
  if (hasTag(last, 'comma')) return !hasTag(tokens, 'condition') || !hasTag(tokens, 'form', 'part');
  if (hasTag(tokens, 'output') && !hasTag(tokens, 'speaker') && hasBase(last, 'to')) return false;
  if (!REQUEST_OPENERS.includes(next.tag)) return false;
  if (/^[A-Z][a-z]/.test(next.text) && next.tag !== 'unknown') return true;
  if (next.tag === 'question')
    return hasTag(last, ...OPENING_ENDS, 'chat') && !hasTag(tokens, 'explanation');
  // After "I have to", an unknown word is a verb. After "I", it may begin a story.
  const isInfinitive = /\bto$/.test(last[0]?.base ?? '');
  if (next.tag === 'unknown')
    return (
      (isInfinitive &&
        !hasTag(tokens, ...TASKS) &&
        hasTag(tokens, 'instrument', 'wish', 'speaker', 'chat')) ||
      hasBase(last, 'please', 'help')
    );
  if (/ing$/.test(next.text))
    return hasTag(last, 'chat', 'preposition', 'auxiliary') && !hasTag(tokens, 'output');
  return isInfinitive || hasTag(last, ...OPENING_ENDS) || hasBase(last, 'help');
}

/** In "I got x = 3" and "My answer: 5", the words say what role the math has. */
function introducesValue({ tokens, before, after }: Clause): boolean {
  const [next, ...rest] = after[0]?.text === ':' ? after.slice(1) : after;
  if (next?.tag !== 'math') return false;
  const isOnlyMath =
    !hasTag(before, 'math') &&
    !(hasTag(tokens, 'answer', 'speaker') && hasTag(rest, 'math') && hasTag(rest, ...TASKS));
  if (after[0]?.text === ':')
    return (
      isSentenceEdge(before.at(-1)) &&
      (hasTag(tokens.slice(0, 1), 'result', 'part', 'answer', 'form') ||
        hasTag(tokens.slice(-1), 'result', 'part') ||
        (!isOnlyMath && !hasTag(tokens, 'explanation', 'work')))
    );
  if (isSentenceEdge(before.at(-1)))
    return (
      !isOnlyMath ||
      hasTag(rest, 'math', 'unknown') ||
      !hasTag(tokens, 'speaker', 'filler', 'label', 'demonstrative', 'chat') ||
      hasTag(tokens, 'output', 'check', 'part', 'result') ||
      hasBase(tokens.slice(-1), 'is', 'of', 'by', 'use', 'to')
    );
  return (
    !isOnlyMath ||
    hasTag(
      tokens.slice(-1),
      ...LINKS.filter((tag) => tag !== 'filler'),
      'instrument',
      'part',
      'output',
      'explanation',
      'step',
      'negation',
      ...TASKS,
    )
  );
}

function canEndClause(clause: Clause): boolean {
  const { tokens, before, after } = clause;
  const [next] = after;
  if (introducesValue(clause)) return false;
  if (!next || isSentenceEdge(next) || next.tag === 'math') return true;
  if (isSentenceEdge(before.at(-1))) return endsOpening(clause, next);
  return hasTag([next], 'comma', 'conjunction') && !hasTag(tokens.slice(-1), ...CLAUSE_OPENERS);
}

/** Joins the text around a clause, without the punctuation that belonged to the clause. */
function closeGap({ before, after }: Clause): Token[] {
  const previous = before.at(-1);
  const startsSentence = isSentenceEdge(previous) && previous?.tag !== 'close';
  const [next, ...rest] = startsSentence && after[0]?.tag === 'stop' ? after.slice(1) : after;
  if (previous?.tag === 'open' && next?.tag === 'close') return [...before.slice(0, -1), ...rest];
  if (!next) return before;
  return [
    ...before,
    previous?.tag === 'open' ? { ...next, hasLeadingSpace: false } : next,
    ...rest,
  ];
}

/** Returns the longest clause that starts at `start` and passes `isRemovable`. */
function findClause(tokens: Token[], start: number, isRemovable: ClauseTest): Clause | null {
  const edgeIndex = tokens.findIndex((token, index) => index > start && isSentenceEdge(token));
  const before = tokens.slice(0, start);
  for (let end = edgeIndex < 0 ? tokens.length : edgeIndex; end > start; end -= 1) {
    const clause = { tokens: tokens.slice(start, end), before, after: tokens.slice(end) };
    if (canEndClause(clause) && isRemovable(clause)) return clause;
  }
  return null;
}

/** Removes each sentence, parenthesis, opening or closing clause of `text` that passes `isRemovable`. */
export function removeClauses(text: string, isRemovable: ClauseTest): string {
  if (!WORD.test(text)) return text;
  const allTokens = readTokens(text);
  if (allTokens.length > MAX_TOKEN_COUNT) return text;
  let tokens = allTokens;
  for (let start = 0; start < tokens.length;) {
    const clause = canStartClause(tokens, start) ? findClause(tokens, start, isRemovable) : null;
    if (clause) tokens = closeGap(clause);
    // A removal can give the request that an earlier clause needs, so the search restarts.
    start = clause ? 0 : start + 1;
  }
  return tokens === allTokens ? text : joinTokens(tokens);
}
