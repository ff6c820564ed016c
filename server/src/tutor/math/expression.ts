import type Fraction from 'fraction.js';

/** A non-negative integer or terminating decimal. A negative number is a negation of one. */
export interface NumberNode {
  kind: 'number';
  value: Fraction;
  /** Digits to print after the point, when trailing zeros matter: 2 for "3.50". */
  decimalPlaces?: number;
}

export interface MixedNumberNode {
  kind: 'mixedNumber';
  whole: bigint;
  numerator: bigint;
  denominator: bigint;
}

/** `name` is a Latin or Greek letter with an optional subscript ("v_0"), or "?" for a blank. */
export interface VariableNode {
  kind: 'variable';
  name: string;
}

export interface ConstantNode {
  kind: 'constant';
  name: 'pi' | 'e' | 'i' | 'infinity';
}

/** Inside a sum this is a subtraction, unless `isParenthesized` marks it as "+ (-b)". */
export interface NegationNode {
  kind: 'negation';
  operand: Expression;
  isParenthesized?: boolean;
}

/** A sum nested directly in a sum was written in parentheses. */
export interface SumNode {
  kind: 'sum';
  terms: Expression[];
}

export interface ProductNode {
  kind: 'product';
  factors: Expression[];
  notation: 'implicit' | 'cross' | 'dot';
}

export interface QuotientNode {
  kind: 'quotient';
  numerator: Expression;
  denominator: Expression;
  notation: 'fraction' | 'obelus';
}

export interface PowerNode {
  kind: 'power';
  base: Expression;
  exponent: Expression;
}

export interface RootNode {
  kind: 'root';
  radicand: Expression;
  index: number;
}

export interface LogarithmNode {
  kind: 'logarithm';
  /** 10 for "log" and the constant e for "ln". */
  base: Expression;
  argument: Expression;
}

/** Trigonometric functions take radians; `degrees` converts its argument to radians. */
export type FunctionName =
  | 'abs'
  | 'factorial'
  | 'percent'
  | 'degrees'
  | 'sin'
  | 'cos'
  | 'tan'
  | 'sec'
  | 'csc'
  | 'cot'
  | 'arcsin'
  | 'arccos'
  | 'arctan'
  | 'sinh'
  | 'cosh'
  | 'tanh'
  | 'arcsec'
  | 'arccsc'
  | 'arccot'
  | 'sech'
  | 'csch'
  | 'coth'
  | 'arcsinh'
  | 'arccosh'
  | 'arctanh';

export interface CallNode {
  kind: 'call';
  name: FunctionName;
  argument: Expression;
}

export interface DerivativeNode {
  kind: 'derivative';
  operand: Expression;
  variable: string;
}

export interface IntegralNode {
  kind: 'integral';
  integrand: Expression;
  variable: string;
  bounds?: { lower: Expression; upper: Expression };
}

export interface LimitNode {
  kind: 'limit';
  operand: Expression;
  variable: string;
  target: Expression;
  side?: 'left' | 'right';
}

/** An immutable tree that keeps the form in which the expression was written. */
export type Expression =
  | NumberNode
  | MixedNumberNode
  | VariableNode
  | ConstantNode
  | NegationNode
  | SumNode
  | ProductNode
  | QuotientNode
  | PowerNode
  | RootNode
  | LogarithmNode
  | CallNode
  | DerivativeNode
  | IntegralNode
  | LimitNode;

export type RelationOperator = '=' | '≠' | '≈' | '<' | '≤' | '>' | '≥';

export interface Relation {
  kind: 'relation';
  operator: RelationOperator;
  left: Expression;
  right: Expression;
}

/** A chain of inequalities such as "-1 < 2x + 3 ≤ 7". */
export interface Between {
  kind: 'between';
  lower: Expression;
  lowerOperator: '<' | '≤' | '>' | '≥';
  middle: Expression;
  upperOperator: '<' | '≤' | '>' | '≥';
  upper: Expression;
}

/** `and` is a system or an intersection; `or` is a list of cases or roots. */
export interface Junction {
  kind: 'and' | 'or';
  parts: Statement[];
}

/** The empty solution set (false) or the set of all real numbers (true). */
export interface Truth {
  kind: 'truth';
  value: boolean;
}

export type Statement = Relation | Between | Junction | Truth;

/** One line of work on the board. */
export type Line = Expression | Statement;

/**
 * How a step's line relates to the previous line:
 * - `equivalent`: the same value or the same solution set.
 * - `implies`: every previous solution is kept, and extraneous ones may be added.
 * - `approximates`: the previous line with its numbers rounded.
 * - `auxiliary`: a side calculation that is true on its own and does not replace the previous line.
 */
export const STEP_RELATIONS = ['equivalent', 'implies', 'approximates', 'auxiliary'] as const;
export type StepRelation = (typeof STEP_RELATIONS)[number];
