import { createDifference } from '../math/builders';
import type { Expression, Line, Relation, Statement } from '../math/expression';
import { containsNode, getChildren } from '../math/tree';

/** Returns the variables of `lines` that no limit or definite integral binds, sorted by name. */
export function getFreeVariables(...lines: Line[]): string[] {
  const names: string[] = [];
  const visit = (node: Line, boundNames: string[]): void => {
    const isBinding = node.kind === 'limit' || (node.kind === 'integral' && node.bounds);
    const innerNames = isBinding ? [...boundNames, node.variable] : boundNames;
    const name = node.kind === 'variable' ? node.name : null;
    if (name && !boundNames.includes(name) && !names.includes(name)) names.push(name);
    // The last child is the operand. Bounds and targets come before it, outside the binding.
    getChildren(node).forEach((child, index, children) => {
      visit(child, index === children.length - 1 ? innerNames : boundNames);
    });
  };
  for (const line of lines) visit(line, []);
  return names.sort();
}

export function isClosed(line: Line): boolean {
  return getFreeVariables(line).length === 0;
}

export function introducesVariable(previous: Line, current: Line): boolean {
  return getFreeVariables(previous, current).length > getFreeVariables(previous).length;
}

export function isIndefiniteIntegral(node: Line): boolean {
  return node.kind === 'integral' && !node.bounds;
}

/** True when a variable is under an even root, a logarithm or a power that may be fractional. */
export function assumesPositiveVariables(line: Line): boolean {
  return containsNode(line, (node) => {
    if (node.kind === 'root') return node.index % 2 === 0 && !isClosed(node.radicand);
    if (node.kind === 'logarithm') return !isClosed(node);
    return node.kind === 'power' && !isIntegerLiteral(node.exponent) && !isClosed(node.base);
  });
}

export function isIntegerLiteral(expression: Expression): boolean {
  if (expression.kind === 'negation') return isIntegerLiteral(expression.operand);
  return expression.kind === 'number' && expression.value.d === 1n;
}

const MAX_PRECISE_INTEGER = 10n ** 13n;

/** True when a number has more significant digits than a floating-point comparison can check. */
export function hasOverlongNumber(line: Line): boolean {
  return containsNode(
    line,
    (node) =>
      node.kind === 'number' &&
      node.value.n > MAX_PRECISE_INTEGER &&
      BigInt(String(node.value.n).replace(/0+$/, '')) > MAX_PRECISE_INTEGER,
  );
}

const PERIODIC_FUNCTIONS = ['sin', 'cos', 'tan', 'sec', 'csc', 'cot'];

export function isPeriodic(line: Line): boolean {
  return containsNode(
    line,
    (node) => node.kind === 'call' && PERIODIC_FUNCTIONS.includes(node.name) && !isClosed(node),
  );
}

/** Returns the relations of `statement`, with a chain of inequalities split in two. */
export function getRelations(statement: Statement): Relation[] {
  switch (statement.kind) {
    case 'relation':
      return [statement];
    case 'between': {
      const { lower, lowerOperator, middle, upperOperator, upper } = statement;
      return [
        { kind: 'relation', operator: lowerOperator, left: lower, right: middle },
        { kind: 'relation', operator: upperOperator, left: middle, right: upper },
      ];
    }
    case 'truth':
      return [];
    default:
      return statement.parts.flatMap(getRelations);
  }
}

export function hasOnlyEquations(statement: Statement): boolean {
  return getRelations(statement).every(({ operator }) => operator === '=');
}

export function hasApproximation(statement: Statement): boolean {
  return getRelations(statement).some(({ operator }) => operator === '≈');
}

/** Returns the parts of a junction of the given kind, or `statement` as the only part. */
export function getParts(statement: Statement, kind: 'and' | 'or'): Statement[] {
  if (statement.kind !== kind) return [statement];
  return statement.parts.flatMap((part) => getParts(part, kind));
}

/** Returns the left side minus the right side. */
export function getResidual({ left, right }: Relation): Expression {
  return createDifference(left, right);
}
