import { SIGN_TEXT } from '../../locales/arithmetic/signs';
import { createNegation, createOpposite, createQuotient } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isNumber } from '../../math/tree';
import { readNumeral } from '../core/numeral';
import type { RuleContext, RuleSteps } from '../core/rewrite';

function isLaterTerm(node: Expression, { parent }: RuleContext): boolean {
  return parent?.kind === 'sum' && parent.terms[0] !== node;
}

/** 5 - (-3) becomes 5 + 3, and -(-x) becomes x. */
export function removeDoubleNegation(node: Expression, context: RuleContext): RuleSteps | null {
  if (node.kind !== 'negation' || node.operand.kind !== 'negation') return null;
  const result = node.operand.operand;
  return [
    {
      result,
      text: isLaterTerm(node, context) ? SIGN_TEXT.subtractNegative : SIGN_TEXT.negateNegative,
      parameters: { negative: node.operand, positive: result },
      topicId: 'negative-numbers',
    },
  ];
}

/** 5 + (-3) becomes 5 - 3. */
export function addNegative(node: Expression, context: RuleContext): RuleSteps | null {
  if (node.kind !== 'negation' || !node.isParenthesized || !isLaterTerm(node, context)) return null;
  return [
    {
      result: createNegation(node.operand),
      text: SIGN_TEXT.addNegative,
      parameters: { negative: node, positive: node.operand },
      topicId: 'negative-numbers',
    },
  ];
}

/** -0 becomes 0. */
export function removeSignOfZero(node: Expression, context: RuleContext): RuleSteps | null {
  if (node.kind !== 'negation' || !isNumber(node.operand, 0) || context.parent?.kind === 'sum') {
    return null;
  }
  return [{ result: node.operand, text: SIGN_TEXT.signOfZero }];
}

/** (-3)/4 and 3/(-4) become -(3/4), and (-3)/(-4) becomes 3/4. */
export function moveFractionSign(node: Expression): RuleSteps | null {
  if (node.kind !== 'quotient' || node.notation !== 'fraction') return null;
  const parts = [node.numerator, node.denominator];
  const negativeCount = parts.filter(({ kind }) => kind === 'negation').length;
  if (negativeCount === 0 || !parts.every((part) => readNumeral(part)?.form === 'integer'))
    return null;
  const magnitude = createQuotient(removeSign(node.numerator), removeSign(node.denominator));
  return [
    negativeCount === 1
      ? { result: createOpposite(magnitude), text: SIGN_TEXT.oneNegativeInFraction }
      : { result: magnitude, text: SIGN_TEXT.twoNegativesInFraction },
  ];
}

export function removeSign(node: Expression): Expression {
  return node.kind === 'negation' ? node.operand : node;
}

/** Gives `magnitude` the sign of `signedNode`. */
export function copySign(signedNode: Expression, magnitude: Expression): Expression {
  return signedNode.kind === 'negation' ? createNegation(magnitude) : magnitude;
}
