import { POWER_TEXT } from '../../locales/arithmetic/powers';
import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import { EXPONENT_TEXT } from '../../locales/polynomials/exponents';
import { createOpposite, createPower, createProduct } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsVariable, getFactors } from '../../math/tree';
import { readNumeral } from '../core/numeral';
import type { RuleContext, RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { writeWithDots } from '../polynomials/exponent-rules';
import { groupPowers, mergePowers, splitPower } from '../polynomials/powers';

const MAX_FACTOR_COUNT = 12;

/** 3·3·x·x·x becomes 3²·x³. */
export function countRepeatedFactors(node: Expression, { parent }: RuleContext): RuleSteps | null {
  const groups =
    node.kind === 'product' && parent?.kind !== 'product' ? groupPowers(getFactors(node)) : [];
  if (!groups.some(({ factors }) => factors.length > 1)) return null;
  const result = createProduct(groups.flatMap(mergePowers), 'dot');
  const hasPowers = getFactors(node).some(({ kind }) => kind === 'power');
  const text = hasPowers ? EXPONENT_TEXT.productOfPowers : FACTORING_TEXT.mergeFactors;
  return [{ result, text, topicId: 'exponents' }];
}

/** 3/(2x⁴) becomes (3/2)x⁻⁴. */
export function raiseDenominator(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient' || readNumeral(node.denominator)) return null;
  if (containsVariable(node.numerator) && !containsVariable(node.denominator)) return null;
  const [top, bottom] = [splitTerm(node.numerator), splitTerm(node.denominator)];
  const raised = bottom.factors
    .map(splitPower)
    .map(({ base, exponent }) => createPower(base, createOpposite(exponent)));
  const coefficient = top.coefficient.div(bottom.coefficient);
  const term = createTerm({ coefficient, factors: [...top.factors, ...raised] });
  const result = containsVariable(term) ? term : writeWithDots(term);
  return [
    {
      result,
      changedNodes: raised,
      text: EXPRESSION_TEXT.raiseDenominator,
      topicId: 'exponent-rules',
    },
  ];
}

/** x³ becomes x·x·x. */
export function writeRepeatedFactors(node: Expression): RuleSteps | null {
  const numeral = node.kind === 'power' ? readNumeral(node.exponent) : null;
  if (
    node.kind !== 'power' ||
    numeral?.form !== 'integer' ||
    numeral.value.lt(2) ||
    numeral.value.gt(MAX_FACTOR_COUNT)
  )
    return null;
  const { base, exponent } = node;
  const result = createProduct(Array<Expression>(numeral.value.valueOf()).fill(base), 'dot');
  return [{ result, text: POWER_TEXT.expandPower, parameters: { power: node, base, exponent } }];
}
