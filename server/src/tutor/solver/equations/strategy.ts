import { ROOT_TEXT } from '../../locales/equations/roots';
import type { RuleText } from '../../locales/rule-text';
import { createEquation, createVariable } from '../../math/builders';
import type { Expression, Line, Relation, Statement } from '../../math/expression';
import { MathError } from '../../math/math-error';
import {
  containsNode,
  containsVariable,
  getChildren,
  getNodes,
  isStatement,
} from '../../math/tree';
import type { Derivation, LineStep } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import { getRelation } from '../linear/inverse-operations';
import { isWrittenAlike, simplifyExpression } from '../symbolic/simplify';

export type QuadraticMethod = 'factoring' | 'squareRoot' | 'completingSquare' | 'formula';

export interface EquationContext {
  derivation: Derivation;
  variable: string;
  allowsComplexRoots: boolean;
  /** The method that the problem names. */
  quadraticMethod: QuadraticMethod | null;
  /** Solves the current line by the first strategy that applies. */
  findRoots(context: EquationContext): Expression[];
}

/**
 * Solves the current equation and returns its candidate roots, which may include extraneous ones.
 * Returns null, with no step added, when the equation is not of its kind.
 */
export type Strategy = (equation: Relation, context: EquationContext) => Expression[] | null;

export function createJunction(kind: 'and' | 'or', parts: Statement[]): Statement {
  if (parts.length > 1) return { kind, parts };
  return parts[0] ?? { kind: 'truth', value: kind === 'and' };
}

export function createRootLine(variable: string, roots: Expression[]): Statement {
  return createJunction(
    'or',
    roots.map((root) => createEquation(createVariable(variable), root)),
  );
}

export function isSolvedFor({ left, right }: Relation, variable: string): boolean {
  return left.kind === 'variable' && left.name === variable && !containsVariable(right, variable);
}

export function isEquation(line: Line | null | undefined): line is Relation & { operator: '=' } {
  return line?.kind === 'relation' && line.operator === '=';
}

export function countOccurrences(line: Line, variable: string): number {
  return getNodes(line).filter((node) => node.kind === 'variable' && node.name === variable).length;
}

/** Returns the outermost nodes with a variable that are not sums, products, quotients or integer powers. */
export function getIrrationalParts(line: Line): Expression[] {
  if (!containsVariable(line)) return [];
  const isRationalOperation =
    isStatement(line) ||
    ['variable', 'negation', 'sum', 'product', 'quotient'].includes(line.kind) ||
    (line.kind === 'power' && readNumeral(line.exponent)?.form === 'integer');
  return isRationalOperation ? getChildren(line).flatMap(getIrrationalParts) : [line];
}

/** Adds `step` and solves the equation that it writes. */
export function continueWith(context: EquationContext, step: LineStep): Expression[] {
  context.derivation.addStep(step);
  return context.findRoots(context);
}

export function startCase(derivation: Derivation, statement: Statement): void {
  derivation.addStep({
    line: statement,
    relation: 'start',
    text: ROOT_TEXT.solveCase,
    parameters: { statement },
  });
}

/** Solves each of the alternatives that the current line lists. */
export function solveCases(context: EquationContext, cases: Relation[]): Expression[] {
  return cases.flatMap((equation) => {
    const { left, right } = equation;
    if (left.kind === 'variable' && (readNumeral(right) || isComplexValue(right))) return [right];
    if (
      left.kind === 'variable' &&
      !containsVariable(right) &&
      isWrittenAlike(right, simplifyExpression(right))
    )
      return [right];
    if (cases.length > 1) startCase(context.derivation, equation);
    return context.findRoots(context);
  });
}

export function isComplexValue(line: Line): boolean {
  return getNodes(line).some((node) => node.kind === 'constant' && node.name === 'i');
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

/** Simplifies the right side of the current equation in one step, and returns it. */
export function simplifyRightSide(derivation: Derivation): Expression {
  const relation = getRelation(derivation);
  const result = simplifyExpression(relation.right);
  const isLonger =
    containsNode(
      result,
      (node) =>
        node.kind === 'logarithm' ||
        (node.kind === 'power' && readNumeral(node.exponent)?.form === 'decimal'),
    ) && getNodes(result).length >= getNodes(relation.right).length;
  if (isLonger || isWrittenAlike(result, relation.right)) return relation.right;
  derivation.addStep({
    line: { ...relation, right: result },
    changedNodes: [result],
    text: ROOT_TEXT.simplifyValue,
    parameters: { result },
  });
  return result;
}

/** Rejects the problem as `unsupported` unless `condition` holds. */
export function assertSupported(condition: boolean, description: string): asserts condition {
  if (!condition) throw new MathError('unsupported', `Expected ${description}`);
}

/** Returns `value`, or rejects the problem as `unsupported` when it is missing. */
export function requireValue<Value>(value: Value | null | undefined, description: string): Value {
  assertSupported(value !== null && value !== undefined, description);
  return value;
}
