import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { createRational, createRelation, createVariable } from '../../math/builders';
import type { Expression, Line, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { containsVariable, getNodes, getVariables } from '../../math/tree';
import { assertSupported } from '../core/assert-supported';
import { createLineAnswer } from '../core/draft-solution';
import { labelAnswer } from '../core/join-answers';
import type { Area, MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { getOnlyItem } from '../core/only-item';
import { createJunction } from '../core/statements';
import { getRationalRoots } from '../polynomials/divisibility';
import { getDegree } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { appendAnswer } from './append-answer';
import { mapResults } from './map-results';
import { splitLinearFactors } from './rational-function';

const RESTRICTION_REQUEST =
  /\b(?:restrictions?|excluded|(?:restricted|non-permissible|inadmissible|forbidden) values)\b/i;
const ZERO = createRational(0);

/** Lists the excluded values when all zeros of `denominator` are rational, and otherwise "`denominator` ≠ 0". */
function listExclusions(denominator: Expression): Relation[] {
  const variable = getOnlyItem(getVariables(denominator));
  const polynomial = readPolynomial(denominator);
  if (!variable || !polynomial || getDegree(splitLinearFactors(polynomial, variable).remainder) > 0)
    return [createRelation(denominator, '≠', ZERO)];
  return getRationalRoots(polynomial).map((root) =>
    createRelation(createVariable(variable), '≠', createRational(root)),
  );
}

/** Lists the conditions under which the outermost operation of `node` is defined. */
function listNodeRestrictions(node: Line): Relation[] {
  if (node.kind === 'quotient') return listExclusions(node.denominator);
  if (node.kind === 'root' && node.index % 2 === 0)
    return [createRelation(node.radicand, '≥', ZERO)];
  if (node.kind === 'logarithm') {
    assertSupported(!containsVariable(node.base), 'a logarithm with a constant base');
    return [createRelation(node.argument, '>', ZERO)];
  }
  if (node.kind === 'power' && containsVariable(node.base)) {
    const exponent = readNumeral(node.exponent);
    assertSupported(exponent?.form === 'integer', 'an integer exponent');
    return exponent.value.gt(0) ? [] : listExclusions(node.base);
  }
  assertSupported(node.kind !== 'call' || node.name === 'abs', 'a function with a known domain');
  return [];
}

function addRestrictions(result: MethodResult, problem: Problem): MethodResult | null {
  if (!RESTRICTION_REQUEST.test(problem.sourceText)) return result;
  const { derivation } = result;
  if (!derivation.startLine) return null;
  // A rearranged formula can divide by a letter that the given one does not.
  const restrictions = [derivation.startLine, derivation.line]
    .flatMap(getNodes)
    .filter((node) => containsVariable(node))
    .flatMap(listNodeRestrictions)
    .filter((restriction) => containsVariable(restriction));
  const uniqueRestrictions = new Map(restrictions.map((item) => [formatText(item), item]));
  if (uniqueRestrictions.size === 0) return result;
  const { language } = problem.learner;
  const answer = createLineAnswer(
    createJunction('and', [...uniqueRestrictions.values()]),
    language,
  );
  return appendAnswer(result, labelAnswer(ANSWER_WORDS.restrictions[language], answer), problem);
}

/** Makes every method of `area` follow a request such as "state any restrictions". */
export function supportRestrictions(area: Area): Area {
  return mapResults(area, addRestrictions);
}
