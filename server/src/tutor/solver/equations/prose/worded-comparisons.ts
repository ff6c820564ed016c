import { createRational, createRelation } from '../../../math/builders';
import type { Expression, RelationOperator } from '../../../math/expression';
import { containsVariable } from '../../../math/tree';
import { joinPatterns } from '../../core/join-patterns';
import type { Problem } from '../../core/method';
import { getOnlyItem } from '../../core/only-item';
import { ProseRequest, type ProseToken } from './prose-request';
import type { SolvingKeyword, SolvingRequest } from './solving-request';

type Token = ProseToken<SolvingKeyword>;

const COMPARISONS: Partial<Record<SolvingKeyword, RelationOperator>> = {
  less: '<',
  atMost: '≤',
  greater: '>',
  atLeast: '≥',
  equal: '=',
};
const SIGN_TESTS: Partial<Record<SolvingKeyword, RelationOperator>> = {
  isPositive: '>',
  isNegative: '<',
};

const ASSUMPTION_VERB = /\b(?:simplify|evaluate|assum[a-z]+)\b/;
const COMPARED_LETTER =
  /(?:^|[a-z,.] )[a-z](?: is| be| are)? (?:positive|negative|less|greater|smaller|larger|equal|at)\b/;
/** In "Simplify |2x| if x is negative" the comparison is about the letter, and not about the expression. */
const ASSUMPTION = joinPatterns(ASSUMPTION_VERB, COMPARED_LETTER);
/** Asks for values of the variable without naming it. */
const INPUT_QUESTION = /^(?:when|where) is |\bintervals? (?:on which|where)/i;

function getOperator(token: Token): RelationOperator | undefined {
  return token.kind === 'keyword' ? (COMPARISONS[token.tag] ?? SIGN_TESTS[token.tag]) : undefined;
}

function readSide(token: Token): Expression | null {
  if (token.kind === 'function') return token.body;
  return token.kind === 'expression' ? token.expression : null;
}

/** Reads "A is less than B", "A and B are equal" or "A is positive" as a statement, when there is no other. */
function joinComparison({ tokens, statements }: SolvingRequest): Token[] | null {
  const comparison = getOnlyItem(tokens.filter(getOperator));
  const operator = comparison && getOperator(comparison);
  if (comparison?.kind !== 'keyword' || !operator || statements.length > 0) return null;
  const index = tokens.indexOf(comparison);
  const sideTokens = tokens.filter(readSide);
  const sides = sideTokens.flatMap((token) => readSide(token) ?? []);
  const [left, right, ...others] =
    comparison.tag in SIGN_TESTS ? [...sides, createRational(0)] : sides;
  const isInOrder = operator === '=' || tokens.slice(0, index).filter(readSide).length === 1;
  if (!left || !right || others.length > 0 || !isInOrder || !containsVariable(left)) return null;
  // The inputs of a function are given as intervals, like its domain.
  const notation: Token[] =
    operator !== '=' && sideTokens.some(({ kind }) => kind === 'function')
      ? [{ kind: 'keyword', tag: 'intervalNotation' }]
      : [];
  return [
    ...tokens.filter((token) => token !== comparison && !sideTokens.includes(token)),
    { kind: 'statement', statement: createRelation(left, operator, right) },
    ...notation,
  ];
}

/** Replaces a comparison in words by a statement. Anywhere else, "equal" adds nothing. */
export function readWordedComparison(
  request: SolvingRequest,
  { sourceText }: Problem,
): SolvingRequest {
  const namesUnknown =
    request.getOperands('variable').length > 0 || INPUT_QUESTION.test(sourceText);
  const isComparison = namesUnknown && !ASSUMPTION.test(sourceText);
  const tokens = (isComparison ? joinComparison(request) : null) ?? request.tokens;
  return new ProseRequest(tokens.filter((token) => getOperator(token) !== '='));
}
