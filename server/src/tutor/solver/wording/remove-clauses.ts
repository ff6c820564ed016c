import { canEndClause, canStartClause } from './clause-boundaries';
import { isSentenceEdge, type Clause } from './clause';
import { joinTokens, readTokens, type Token } from './tokens';

type ClauseTest = (clause: Clause) => boolean;

/** A request with more tokens is left as it is, because the search is quadratic in each sentence. */
const MAX_TOKEN_COUNT = 250;
const WORD = /[a-z]{2}/i;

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
    // A removal changes the context of the earlier clauses, so the search restarts.
    start = clause ? 0 : start + 1;
  }
  return tokens === allTokens ? text : joinTokens(tokens);
}
