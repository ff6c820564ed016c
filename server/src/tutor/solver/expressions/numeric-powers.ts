import { EXPONENT_TEXT } from '../../locales/polynomials/exponents';
import { createPower, createProduct, createQuotient, createRational } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { containsNode, getChildren, getNodes, isStatement, replaceNodes } from '../../math/tree';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { OPERATION_INSTRUCTIONS, SIMPLIFY } from '../core/instructions';
import type { LineMethod, LineProblem, MethodResult } from '../core/method';
import { readNumeral } from '../core/numeral';
import { applyRules, type RuleSteps } from '../core/rewrite';
import { multiplyExponents, multiplyPowers } from '../polynomials/exponent-rules';
import {
  divideFractions,
  dividePowers,
  hasNegativeExponent,
  removeNegativeExponents,
} from '../polynomials/monomial-fractions';
import { areIdentical } from '../polynomials/powers';
import {
  AS_SINGLE_POWER,
  EXPAND,
  REWRITE,
  SIMPLIFICATION_WORDS,
  TEXTBOOK_WORDS,
} from './instructions';
import { hasNamedForms } from './named-forms';
import { asksForProperty } from './property-requests';

/** A larger result of a simplification is left as a power. */
const MAX_EVALUATED_POWER = 10_000n;

const POWER_FORM_REQUEST =
  /\b(?:expand|rewrite)\b|\bwithout (?:parentheses|brackets)|\b(?:positive|no negative|without negative) (?:exponent|ind)/i;
const VALUE_REQUEST = /simpl|evaluat|calculat|comput|work out|value|integer|fraction|decimal/i;
const ANSWER_WITH_EXPONENTS = /\b(?:answer|result)s? (?:using|with) exponents/i;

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
  if (hasInstruction(AS_SINGLE_POWER) || asksForProperty(problem) || !showCommonBase(derivation))
    return null;
  applyRules(derivation, [multiplyExponents, divideFractions, multiplyPowers, dividePowers]);
  if (!derivation.steps.some(({ topicId }) => topicId === 'exponent-rules')) return null;
  applyRules(derivation, [removeNegativeExponents]);

  const value = getExactValue(getCurrentExpression(derivation));
  const isSmall =
    value !== null && value.n <= MAX_EVALUATED_POWER && value.d <= MAX_EVALUATED_POWER;
  const asksForValue = isSmall || ![SIMPLIFY, REWRITE].some(hasInstruction);
  if (asksForValue && !ANSWER_WITH_EXPONENTS.test(problem.sourceText))
    applyRules(derivation, ARITHMETIC_RULES);
  return { derivation, topicIds: ['exponent-rules'] };
}

export const NUMERIC_POWERS_METHOD: LineMethod = {
  instructions: [REWRITE, SIMPLIFICATION_WORDS, TEXTBOOK_WORDS, ...OPERATION_INSTRUCTIONS],
  solveLine: simplifyNumericPowers,
};

/** (6·13)⁷ becomes 6⁷·13⁷, and (4/7)³ becomes 4³/7³. */
function distributeExponent(node: Expression): RuleSteps | null {
  if (node.kind !== 'power') return null;
  const { base, exponent } = node;
  const raise = (part: Expression): Expression => createPower(part, exponent);
  const step = { parameters: { exponent }, topicId: 'exponent-rules' } as const;
  if (base.kind === 'product') {
    const result = createProduct(base.factors.map(raise), 'dot');
    return [{ ...step, result, text: EXPONENT_TEXT.powerOfProduct }];
  }
  if (base.kind !== 'quotient') return null;
  const result = createQuotient(raise(base.numerator), raise(base.denominator));
  return [{ ...step, result, text: EXPONENT_TEXT.powerOfQuotient }];
}

/** "Expand (6·13)⁷" and "Write 5⁻³ with a positive exponent" ask for powers, and not for their value. */
function rewriteNumericPowers(problem: LineProblem): MethodResult | null {
  const { line, learner, sourceText } = problem;
  if (!POWER_FORM_REQUEST.test(sourceText) || VALUE_REQUEST.test(sourceText)) return null;
  if (isStatement(line) || !containsNode(line, ({ kind }) => kind === 'power')) return null;
  const hasIntegerExponents = getNodes(line).every(
    (node) => node.kind !== 'power' || readNumeral(node.exponent)?.form === 'integer',
  );
  const hasPositiveBases = getBases(line).every((base) => readNumeral(base)?.value.gt(0));
  if (!hasIntegerExponents || !hasPositiveBases) return null;
  const derivation = new Derivation(learner, line);
  applyRules(derivation, [distributeExponent, multiplyExponents, multiplyPowers, dividePowers]);
  applyRules(derivation, [removeNegativeExponents]);
  if (!containsNode(derivation.line, ({ kind }) => kind === 'power'))
    applyRules(derivation, ARITHMETIC_RULES);
  const isRewritten =
    derivation.steps.length > 0 &&
    !containsNode(derivation.line, hasNegativeExponent) &&
    hasNamedForms(getCurrentExpression(derivation), sourceText);
  return isRewritten ? { derivation, topicIds: ['exponent-rules'] } : null;
}

export const NUMERIC_POWER_FORM_METHOD: LineMethod = {
  instructions: [EXPAND, ...NUMERIC_POWERS_METHOD.instructions],
  solveLine: rewriteNumericPowers,
};
