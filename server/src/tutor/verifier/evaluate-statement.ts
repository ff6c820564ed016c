import { getExactValue } from '../math/exact-value';
import type { Relation, Statement } from '../math/expression';
import { SATISFYING_SIGNS } from '../math/relation-signs';
import { compareExpressions } from './compare-expressions';
import { compareEstimates, isEstimate } from './estimate';
import { evaluateNode, type Scope } from './evaluate';
import { getRelations } from './line-features';
import { checkRounding } from './rounded-number';

/** `undefined` and `unknown` have the same meaning as in `Evaluation`. */
export type TruthValue = boolean | 'undefined' | 'unknown';

export function evaluateStatement(statement: Statement, scope: Scope): TruthValue {
  return combineRelations(statement, (relation) => evaluateRelation(relation, scope));
}

/** Decides a statement with no variables, exactly where its numbers are rational. */
export function evaluateClosedStatement(statement: Statement): TruthValue {
  return combineRelations(statement, evaluateClosedRelation);
}

function combineRelations(
  statement: Statement,
  decide: (relation: Relation) => TruthValue,
): TruthValue {
  if (statement.kind === 'truth') return statement.value;
  if (statement.kind === 'relation') return decide(statement);
  const parts = statement.kind === 'between' ? getRelations(statement) : statement.parts;
  const values = parts.map((part) => combineRelations(part, decide));
  const decisiveValue = statement.kind === 'or';
  if (values.includes(decisiveValue)) return decisiveValue;
  if (values.includes('unknown')) return 'unknown';
  return values.includes('undefined') ? 'undefined' : !decisiveValue;
}

function evaluateRelation({ left, operator, right }: Relation, scope: Scope): TruthValue {
  const leftValue = evaluateNode(left, scope);
  if (!isEstimate(leftValue)) return leftValue;
  const rightValue = evaluateNode(right, scope);
  if (!isEstimate(rightValue)) return rightValue;
  const isDifferent = compareEstimates(leftValue, rightValue) === 'different';
  const sign = isDifferent ? Math.sign(leftValue.value - rightValue.value) : 0;
  return SATISFYING_SIGNS[operator].includes(sign);
}

function evaluateClosedRelation(relation: Relation): TruthValue {
  const { left, operator, right } = relation;
  if (operator === '=' || operator === '≠' || operator === '≈') {
    const verification =
      operator === '≈' ? checkRounding(left, right) : compareExpressions(left, right);
    if (verification === 'unchecked') return 'unknown';
    return (verification === 'verified') === (operator !== '≠');
  }
  const leftExact = getExactValue(left);
  const rightExact = getExactValue(right);
  if (!leftExact || !rightExact) return evaluateRelation(relation, {});
  return SATISFYING_SIGNS[operator].includes(leftExact.compare(rightExact));
}
