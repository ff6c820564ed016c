import { createEquation, createVariable } from '../../math/builders';
import type { Expression, Line, Relation, Statement } from '../../math/expression';
import { containsVariable } from '../../math/tree';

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
