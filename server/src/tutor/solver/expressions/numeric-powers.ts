import { EXPONENT_TEXT } from '../../locales/polynomials/exponents';
import { createPower, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { containsNode, getChildren, isStatement, replaceNodes } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { OPERATION_INSTRUCTIONS, SIMPLIFY } from '../core/instructions';
import type { LineMethod, LineProblem, MethodResult } from '../core/method';
import { readNumeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { multiplyExponents, multiplyPowers } from '../polynomials/exponent-rules';
import {
  divideFractions,
  dividePowers,
  removeNegativeExponents,
} from '../polynomials/monomial-fractions';
import { areIdentical } from '../polynomials/powers';
import { REWRITE, SIMPLIFICATION_WORDS, TEXTBOOK_WORDS } from './instructions';
import { asksForProperty } from './property-requests';

/** A larger result of a simplification is left as a power. */
const MAX_EVALUATED_POWER = 10_000n;

/** Returns the base of each factor, looking through products, quotients and numeric exponents. */
function getBases(node: Expression): Expression[] {
  if (node.kind === 'power' && readNumeral(node.exponent)) return getBases(node.base);
  return node.kind === 'product' || node.kind === 'quotient'
    ? getChildren(node).flatMap(getBases)
    : [node];
}

/** Writes each bare number with the exponent 1. Returns false unless all factors have one numeric base. */
export function showCommonBase(derivation: Derivation): boolean {
  const start = getCurrentExpression(derivation);
  const [base, ...otherBases] = getBases(start);
  if (
    base?.kind !== 'number' ||
    !base.value.gt(1) ||
    !otherBases.every((other) => areIdentical(other, base))
  )
    return false;
  const firstPowers: Expression[] = [];
  const line = replaceNodes(start, (node) => {
    if (node.kind !== 'number') return node.kind === 'power' ? node : null;
    const power = createPower(node, createRational(1));
    firstPowers.push(power);
    return power;
  });
  if (firstPowers.length > 0) {
    derivation.addStep({
      line,
      changedNodes: firstPowers,
      text: EXPONENT_TEXT.showFirstPower,
      parameters: { base },
    });
  }
  return true;
}

function simplifyNumericPowers(problem: LineProblem): MethodResult | null {
  const { line, learner, hasInstruction } = problem;
  if (isStatement(line) || !containsNode(line, ({ kind }) => kind === 'power')) return null;
  const derivation = new Derivation(learner, line);
  if (asksForProperty(problem) || !showCommonBase(derivation)) return null;
  applyRules(derivation, [multiplyExponents, divideFractions, multiplyPowers, dividePowers]);
  if (!derivation.steps.some(({ topicId }) => topicId === 'exponent-rules')) return null;
  applyRules(derivation, [removeNegativeExponents]);

  const value = getExactValue(getCurrentExpression(derivation));
  const isSmall =
    value !== null && value.n <= MAX_EVALUATED_POWER && value.d <= MAX_EVALUATED_POWER;
  if (isSmall || ![SIMPLIFY, REWRITE].some(hasInstruction))
    applyRules(derivation, ARITHMETIC_RULES);
  return { derivation, topicIds: ['exponent-rules'] };
}

export const NUMERIC_POWERS_METHOD: LineMethod = {
  instructions: [REWRITE, SIMPLIFICATION_WORDS, TEXTBOOK_WORDS, ...OPERATION_INSTRUCTIONS],
  solveLine: simplifyNumericPowers,
};
