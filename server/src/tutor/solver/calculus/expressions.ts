import {
  createConstant,
  createLogarithm,
  createNegation,
  createOpposite,
  createPower,
  createProduct,
  createQuotient,
  createRational,
} from '../../math/builders';
import type { DerivativeNode, Expression, IntegralNode, QuotientNode } from '../../math/expression';
import { tryParseExpression } from '../../math/parse';
import {
  containsNode,
  containsVariable,
  getFactors,
  isNumber,
  replaceNodes,
} from '../../math/tree';
import { createForm } from '../symbolic/create-form';
import {
  factorBrackets,
  factorForm,
  isWrittenAlike,
  simplifyExpression,
} from '../symbolic/simplify';
import { writeForm } from '../symbolic/write-form';

export const ZERO = createRational(0);
export const ONE = createRational(1);
export const TWO = createRational(2);

export function createDerivative(operand: Expression, variable: string): DerivativeNode {
  return { kind: 'derivative', operand, variable };
}

export function createHigherDerivative(
  operand: Expression,
  variable: string,
  order: number,
): Expression {
  return order === 0
    ? operand
    : createHigherDerivative(createDerivative(operand, variable), variable, order - 1);
}

export function createIntegral(integrand: Expression, variable: string): IntegralNode {
  return { kind: 'integral', integrand, variable };
}

export function createNaturalLogarithm(argument: Expression): Expression {
  return createLogarithm(createConstant('e'), argument);
}

/** Writes uᵛ as e^(v ln u). Returns null unless both u and v depend on `variable`. */
export function convertToBaseE(node: Expression, variable: string): Expression | null {
  if (node.kind !== 'power') return null;
  const { base, exponent } = node;
  if (!containsVariable(base, variable) || !containsVariable(exponent, variable)) return null;
  return createPower(createConstant('e'), createProduct([exponent, createNaturalLogarithm(base)]));
}

export function isEulerNumber(node: Expression): boolean {
  return node.kind === 'constant' && node.name === 'e';
}

export function isVariable(node: Expression, name: string): boolean {
  return node.kind === 'variable' && node.name === name;
}

export function hasCalculusOperation(expression: Expression): boolean {
  return containsNode(
    expression,
    ({ kind }) => kind === 'derivative' || kind === 'integral' || kind === 'limit',
  );
}

/** Applies `transform` to a term of a sum, keeping a minus sign outside. */
export function transformTerm(
  term: Expression,
  transform: (magnitude: Expression) => Expression,
): Expression {
  return term.kind === 'negation' ? createNegation(transform(term.operand)) : transform(term);
}

/** Writes `constant` in front of `operation`, with a minus sign first and without a factor of 1. */
export function createMultiple(constant: Expression, operation: Expression): Expression {
  return transformTerm(constant, (magnitude) =>
    isNumber(magnitude, 1) ? operation : createProduct([magnitude, operation]),
  );
}

function splitFactors(
  node: Expression,
  variable: string,
): [constant: Expression, rest: Expression] {
  if (node.kind === 'negation') {
    const [constant, rest] = splitFactors(node.operand, variable);
    return [createNegation(constant), rest];
  }
  if (node.kind === 'quotient') {
    const [topConstant, top] = splitFactors(node.numerator, variable);
    const [bottomConstant, bottom] = splitFactors(node.denominator, variable);
    return [
      createQuotient(topConstant, bottomConstant),
      isNumber(bottom, 1) ? top : createQuotient(top, bottom),
    ];
  }
  const factors = getFactors(node);
  return [
    createProduct(factors.filter((factor) => !containsVariable(factor, variable))),
    createProduct(factors.filter((factor) => containsVariable(factor, variable))),
  ];
}

/** Splits 3x²/4 into 3/4 and x². Returns null when `node` has no constant factor or no variable. */
export function splitConstant(
  node: Expression,
  variable: string,
): { constant: Expression; rest: Expression } | null {
  if (!containsVariable(node, variable)) return null;
  const [constant, rest] = splitFactors(node, variable);
  return isWrittenAlike(rest, node) ? null : { constant: simplifyExpression(constant), rest };
}

export type Formula = (x: Expression, a?: Expression) => Expression;

/** Parses a formula of a table, written in the letters x and a, as a function of those two. */
export function compileFormula(text: string): Formula {
  const formula = tryParseExpression(text);
  if (!formula) throw new Error(`The formula "${text}" is not an expression`);
  return (x, a = ONE) =>
    replaceNodes(formula, (node) => {
      if (node.kind !== 'variable') return null;
      return node.name === 'x' ? x : a;
    });
}

export function readQuotient(node: Expression): QuotientNode | null {
  if (node.kind !== 'negation') return node.kind === 'quotient' ? node : null;
  const quotient = readQuotient(node.operand);
  return quotient && { ...quotient, numerator: createOpposite(quotient.numerator) };
}

/** Like `readQuotient`, but any other node has the denominator 1. */
export function convertToQuotient(node: Expression): QuotientNode {
  return (
    readQuotient(node) ?? {
      kind: 'quotient',
      numerator: node,
      denominator: ONE,
      notation: 'fraction',
    }
  );
}

/** Writes `node` over a common denominator, with the common factor out of every bracket. */
export function writeFactoredFraction(node: Expression): Expression {
  return writeForm(factorBrackets(factorForm(createForm(node))));
}
