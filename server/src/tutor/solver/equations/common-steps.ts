import { ROOT_TEXT } from '../../locales/equations/roots';
import type { RuleText } from '../../locales/rule-text';
import type { Expression, Statement } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { containsNode, getNodes, getTerms } from '../../math/tree';
import { removeSign } from '../arithmetic/signs';
import type { Derivation } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import { getRelation } from '../linear/inverse-operations';
import { isWrittenAlike, simplifyExpression } from '../symbolic/simplify';

export function startCase(derivation: Derivation, statement: Statement): void {
  derivation.addStep({
    line: statement,
    relation: 'start',
    text: ROOT_TEXT.solveCase,
    parameters: { statement },
  });
}

/** Ends a branch whose left side can never equal its right side. */
export function concludeImpossible(derivation: Derivation, text: RuleText): Expression[] {
  const { left, right } = getRelation(derivation);
  derivation.addStep({
    line: { kind: 'truth', value: false },
    text,
    parameters: { expression: left, value: right },
  });
  return [];
}

function isDecimalPower(node: Expression): boolean {
  return node.kind === 'power' && readNumeral(node.exponent)?.form === 'decimal';
}

/** Simplifies `expression`, but leaves the root of a number whole where ∜20 would become √2·∜5. */
export function simplifyKeepingRoot(expression: Expression): Expression {
  const result = simplifyExpression(expression);
  const countRadicals = (node: Expression): number =>
    getNodes(node).filter(({ kind }) => kind === 'root' || kind === 'power').length;
  const isNumberOrRoot = (term: Expression): boolean =>
    readNumeral(term.kind === 'root' ? term.radicand : term) !== null;
  const terms = getTerms(expression).map(removeSign);
  const isSplit =
    terms.length <= 2 &&
    terms.every(isNumberOrRoot) &&
    countRadicals(result) > countRadicals(expression);
  return isSplit ? expression : result;
}

/** Simplifies the right side of the current equation in one step, unless that makes it harder to read, and returns it. */
export function simplifyRightSide(derivation: Derivation): Expression {
  const relation = getRelation(derivation);
  const result = simplifyKeepingRoot(relation.right);
  const hasLongerLogarithm =
    containsNode(result, ({ kind }) => kind === 'logarithm') &&
    getNodes(result).length >= getNodes(relation.right).length;
  const splitsPower = containsNode(relation.right, isDecimalPower) && !readNumeral(result);
  if (hasLongerLogarithm || splitsPower || isWrittenAlike(result, relation.right))
    return relation.right;
  derivation.addStep({
    line: { ...relation, right: result },
    changedNodes: [result],
    text: ROOT_TEXT.simplifyValue,
    parameters: { result },
  });
  return result;
}

/** Adds a note that lists `points`, which `text` names as `values`, unless there are none. */
export function addPointListStep(
  derivation: Derivation,
  points: Expression[],
  text: RuleText,
): void {
  if (points.length === 0) return;
  derivation.addStep({
    markup: points.map((point) => formatTex(point)).join(',\\quad '),
    text,
    parameters: { values: points.map((point) => formatText(point)).join(', ') },
  });
}
