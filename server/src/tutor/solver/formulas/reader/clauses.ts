import { hasTag, type Token } from './tokenize';

/** The tokens between two punctuation marks or conjunctions such as "if". */
export interface Clause {
  tokens: Token[];
  sentenceIndex: number;
  isQuestion: boolean;
}

/** A question word also begins a clause. Without one, "pH when ...", the first clause asks. */
export function splitClauses(tokens: Token[]): Clause[] {
  const clauses: Clause[] = [];
  let sentenceIndex = 0;
  let clause: Clause | null = null;
  for (const token of tokens) {
    if (token.text === ':' && hasTag(clause?.tokens.at(-1), 'ask')) continue;
    if (hasTag(token, 'comma', 'fullStop', 'condition')) {
      sentenceIndex += Number(hasTag(token, 'fullStop'));
      clause = null;
      continue;
    }
    // Spanish "que" without its accent is a question word only at the start of a clause.
    const isRelative = token.text.toLowerCase() === 'que' && (clause?.tokens.length ?? 0) > 1;
    const beginsQuestion = hasTag(token, 'ask') && !isRelative;
    if (!clause || (beginsQuestion && !clause.isQuestion) || hasTag(token, 'preparation')) {
      clause = { tokens: [], sentenceIndex, isQuestion: false };
      clauses.push(clause);
    }
    clause.tokens.push(token);
    clause.isQuestion ||= beginsQuestion || hasTag(token, 'askClause');
  }
  const [firstClause] = clauses;
  if (firstClause && !clauses.some(({ isQuestion }) => isQuestion)) firstClause.isQuestion = true;
  return clauses;
}
