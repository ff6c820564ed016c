import { DERIVATIVE_METHOD_TEXT } from '../../../locales/calculus/derivative-methods';
import { DERIVATIVE_TEXT } from '../../../locales/calculus/derivatives';
import type { RuleText } from '../../../locales/rule-text';
import {
  createDifference,
  createEquation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression, LimitNode } from '../../../math/expression';
import { MathError } from '../../../math/math-error';
import {
  containsNode,
  containsVariable,
  getNodes,
  getTerms,
  isNumber,
  replaceNodes,
  substituteVariable,
} from '../../../math/tree';
import { getCurrentExpression } from '../../core/answers';
import { assertSupported } from '../../core/assert-supported';
import { Derivation } from '../../core/derivation';
import { applyRules, type Rule } from '../../core/rewrite';
import { createFactorization } from '../../factoring/factorization';
import { readPolynomial } from '../../polynomials/polynomial-tree';
import { createForm } from '../../symbolic/create-form';
import { createFactorForm } from '../../symbolic/form';
import {
  expandForm,
  factorForm,
  isWrittenAlike,
  simplifyExpression,
  simplifyLine,
} from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import {
  ONE,
  ZERO,
  createDerivative,
  hasCalculusOperation,
  transformTerm,
  writeFactoredFraction,
} from '../expressions';
import { multiplyByConjugate } from '../limits/conjugate';
import { deriveLimit } from '../limits/derive-limit';
import { useSineLimit } from '../limits/indeterminate-forms';
import type { LimitRule } from '../limits/limit-rule';
import {
  combineFractions,
  convertDifferenceToProduct,
  expandNumerator,
  extractCommonFactor,
  factorAndCancel,
} from '../limits/rewrites';
import { addLogarithmStep } from './logarithmic';
import type { ExplicitCurve } from './read-curve';
import { getHighestOrder, type DerivativeRequest } from './read-request';
import {
  DERIVATIVE_RULES,
  applyQuotientRule,
  differentiateLinear,
  findDerivativeRewrite,
  type DerivativeRule,
} from './rules';

export const MAX_STEPWISE_ORDER = 6;
/** A derivative of at most `MAX_SHORT_NODE_COUNT` nodes is differentiated up to this order. */
const MAX_SHORT_ORDER = 12;
const MAX_SHORT_NODE_COUNT = 15;

/** Takes the constants out of all the terms of a sum in one step. */
const extractAllConstants: Rule = (node) => {
  if (node.kind !== 'sum') return null;
  const changedNodes: Expression[] = [];
  const result = replaceNodes(node, (part) => {
    if (part.kind !== 'derivative') return null;
    const rewrite = findDerivativeRewrite(
      [differentiateLinear, ...DERIVATIVE_RULES],
      part.operand,
      part.variable,
    );
    if (rewrite.text !== DERIVATIVE_TEXT.constantMultiple) return part;
    changedNodes.push(rewrite.result);
    return rewrite.result;
  });
  return changedNodes.length > 1
    ? [{ result, changedNodes, text: DERIVATIVE_TEXT.constantMultiples }]
    : null;
};

function createLineRules(rules: readonly DerivativeRule[]): Rule[] {
  return [
    extractAllConstants,
    (node, { parent }) => {
      if (node.kind !== 'derivative') return null;
      const nodeRules = parent ? [differentiateLinear, ...rules] : rules;
      return [findDerivativeRewrite(nodeRules, node.operand, node.variable)];
    },
  ];
}

/** Leaves a sum of limits to be found term by term. */
function skipSums(rule: LimitRule): LimitRule {
  return (operand, approach) => (operand.kind === 'sum' ? null : rule(operand, approach));
}

function differentiateByDefinition(
  derivation: Derivation,
  operand: Expression,
  variable: string,
): Expression {
  if (containsVariable(operand, 'h') || hasCalculusOperation(operand)) {
    throw new MathError('unsupported', 'The definition covers functions without h');
  }
  const increment = createVariable('h');
  const shiftedVariable = createSum([createVariable(variable), increment]);
  const writeQuotient = (part: Expression): Expression =>
    createQuotient(
      createDifference(substituteVariable(part, variable, shiftedVariable), part),
      increment,
    );
  const quotient = writeQuotient(operand);
  const limit: LimitNode = { kind: 'limit', operand: quotient, variable: 'h', target: ZERO };
  derivation.addStep({
    line: limit,
    changedNodes: [increment],
    text: DERIVATIVE_METHOD_TEXT.useDefinition,
    topicId: 'limits',
  });
  const rules = [
    expandNumerator,
    factorAndCancel,
    convertDifferenceToProduct,
    useSineLimit,
    combineFractions,
    multiplyByConjugate,
    extractCommonFactor,
  ];
  const needsSplit =
    operand.kind === 'sum' &&
    operand.terms.some((term) =>
      containsNode(term, ({ kind }) => kind === 'root' || kind === 'call'),
    );
  const terms = getTerms(operand).filter((term) => containsVariable(term, variable));
  const line = needsSplit
    ? { ...limit, operand: createSum(terms.map((term) => transformTerm(term, writeQuotient))) }
    : limit;
  if (needsSplit) derivation.addStep({ line, text: DERIVATIVE_METHOD_TEXT.splitQuotient });
  const derivative = deriveLimit(
    derivation,
    line,
    needsSplit && terms.length > 1 ? rules.map(skipSums) : rules,
  );
  if (!derivative) throw new MathError('unsupported', 'The difference quotient has no limit');
  return derivative;
}

function applyDerivativeRules(derivation: Derivation, requiredRule: RuleText | null): Expression {
  const usesQuotientRule = requiredRule === DERIVATIVE_TEXT.quotient;
  applyRules(
    derivation,
    createLineRules(usesQuotientRule ? [applyQuotientRule, ...DERIVATIVE_RULES] : DERIVATIVE_RULES),
  );
  return getCurrentExpression(derivation);
}

/** Differentiates the current line, a derivative, by the rules and simplifies the result. */
export function differentiateLine(
  derivation: Derivation,
  requiredRule: RuleText | null = null,
): Expression {
  applyDerivativeRules(derivation, requiredRule);
  return simplifyLine(derivation);
}

/**
 * Skips to the derivative of order `order` when the last of `derivatives`, which start with the
 * function itself, is 0 or a constant multiple of an earlier one. Otherwise returns null.
 */
function skipToOrder(
  derivation: Derivation,
  derivatives: Expression[],
  variable: string,
  order: number,
): Expression | null {
  const last = derivatives.at(-1) ?? ZERO;
  const lastOrder = derivatives.length - 1;
  if (isNumber(last, 0)) {
    derivation.addStep({
      line: ZERO,
      relation: 'start',
      text: DERIVATIVE_METHOD_TEXT.stayAtZero,
      parameters: { order },
    });
    return ZERO;
  }
  for (let period = 1; period <= lastOrder; period++) {
    const earlier = derivatives[lastOrder - period] ?? ONE;
    const ratio = simplifyExpression(
      createQuotient(
        writeForm(factorForm(createForm(last))),
        writeForm(factorForm(createForm(earlier))),
      ),
    );
    if (containsVariable(ratio, variable)) continue;
    const cycleCount = Math.ceil((order - lastOrder) / period);
    const startOrder = order - cycleCount * period;
    const start = derivatives[startOrder] ?? ZERO;
    const line = createProduct([createPower(ratio, createRational(cycleCount)), start], 'dot');
    derivation.addStep({
      line,
      relation: 'start',
      text: DERIVATIVE_METHOD_TEXT.repeatCycle,
      parameters: { period, ratio, cycleCount, startOrder, order },
      claim: createEquation(last, createProduct([ratio, earlier])),
    });
    return simplifyLine(derivation);
  }
  return null;
}

function addExpansionStep(derivation: Derivation, operand: Expression, variable: string): void {
  const terms = expandForm(createForm(operand));
  const isSumOfSingleFactors = terms.every(
    ({ factors }) =>
      factors.filter((factor) => containsVariable(writeForm(createFactorForm(factor)), variable))
        .length <= 1,
  );
  assertSupported(isSumOfSingleFactors, 'an expansion without products of functions');
  const expanded = writeForm(terms);
  if (!isWrittenAlike(expanded, operand))
    derivation.addStep({
      line: createDerivative(expanded, variable),
      changedNodes: [expanded],
      text: DERIVATIVE_METHOD_TEXT.expandFirst,
    });
}

function factorLine(derivation: Derivation): Expression {
  const current = getCurrentExpression(derivation);
  const line = replaceNodes(writeFactoredFraction(current), (node) =>
    node.kind === 'sum' && readPolynomial(node)
      ? (createFactorization(node)?.result ?? node)
      : null,
  );
  if (!isWrittenAlike(line, current))
    derivation.addStep({ line, text: DERIVATIVE_METHOD_TEXT.factorResult });
  return line;
}

/** Returns the derivatives up to the highest requested order, by order. A skipped order is absent. */
export function differentiateExplicitly(
  derivation: Derivation,
  { operand }: ExplicitCurve,
  request: DerivativeRequest,
): Map<number, Expression> {
  const { variable, requiredRule, expandsFirst, isFactored, isUnsimplified } = request;
  const highestOrder = getHighestOrder(request);
  if (requiredRule === DERIVATIVE_METHOD_TEXT.takeLogarithm)
    addLogarithmStep(derivation, operand, variable);
  if (expandsFirst) addExpansionStep(derivation, operand, variable);
  const derivatives = [operand];
  for (let order = 1; order <= highestOrder; order++) {
    const previous = derivatives.at(-1) ?? operand;
    const skipped =
      order > 1 &&
      highestOrder > MAX_STEPWISE_ORDER &&
      skipToOrder(derivation, derivatives, variable, highestOrder);
    if (skipped) return new Map([...derivatives.entries(), [highestOrder, skipped]]);
    const isShort = getNodes(previous).length <= MAX_SHORT_NODE_COUNT;
    const maxOrder =
      isShort && highestOrder <= MAX_SHORT_ORDER ? MAX_SHORT_ORDER : MAX_STEPWISE_ORDER;
    if (order > maxOrder)
      throw new MathError('unsupported', `The derivatives have no pattern by order ${order}`);
    if (order > 1) {
      derivation.addStep({
        line: createDerivative(previous, variable),
        relation: 'start',
        text: DERIVATIVE_METHOD_TEXT.differentiateAgain,
        parameters: { order },
      });
    }
    const differentiate =
      isUnsimplified && order === highestOrder ? applyDerivativeRules : differentiateLine;
    derivatives.push(
      requiredRule === DERIVATIVE_METHOD_TEXT.useDefinition
        ? differentiateByDefinition(derivation, previous, variable)
        : differentiate(derivation, requiredRule),
    );
  }
  if (isFactored) derivatives[highestOrder] = factorLine(derivation);
  return new Map(derivatives.entries());
}
