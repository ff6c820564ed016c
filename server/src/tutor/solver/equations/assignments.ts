import { SUBSTITUTION_TEXT } from '../../locales/equations/substitution';
import { createDecimal, createEquation, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Line, Statement } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { tryParseLine } from '../../math/parse';
import { containsVariable, replaceNodes } from '../../math/tree';
import type { LineStep } from '../core/derivation';
import { isEquation } from '../core/statements';

/** Values by variable name. */
export type Assignments = ReadonlyMap<string, Expression>;

/** Reads "a = 2, b = 3 and c = 4". Returns null for anything else. */
export function readAssignments(text: string | undefined): Assignments | null {
  const lines = (text ?? '').split(/\s*(?:[,;]\s*(?:and )?|\sand\s)\s*/).map(tryParseLine);
  if (!lines.every(isEquation)) return null;
  const assignments = new Map(separateAssignments(lines).assignments);
  return assignments.size === lines.length ? assignments : null;
}

/** Separates statements such as "x = 3", which give a variable a value, from the others. */
export function separateAssignments(statements: Statement[]): {
  assignments: [string, Expression][];
  conditions: Statement[];
} {
  const assignments: [string, Expression][] = [];
  const conditions: Statement[] = [];
  for (const statement of statements) {
    if (
      isEquation(statement) &&
      statement.left.kind === 'variable' &&
      !containsVariable(statement.right)
    ) {
      const { left, right } = statement;
      const percent = right.kind === 'call' && right.name === 'percent' && getExactValue(right);
      assignments.push([left.name, percent ? createDecimal(percent) : right]);
    } else conditions.push(statement);
  }
  return { assignments, conditions };
}

export function substituteAssignments<LineType extends Line>(
  line: LineType,
  assignments: Assignments,
): LineType {
  return replaceNodes(line, (node) =>
    node.kind === 'variable' ? (assignments.get(node.name) ?? null) : null,
  );
}

export function formatAssignments(assignments: Assignments): string {
  return [...assignments]
    .map(([name, value]) => formatText(createEquation(createVariable(name), value)))
    .join(', ');
}

/** Creates the step that writes `line` with the values in place of their variables. */
export function createSubstitutionStep(line: Line, assignments: Assignments): LineStep {
  return {
    line: substituteAssignments(line, assignments),
    relation: 'start',
    changedNodes: [...assignments.values()],
    text: SUBSTITUTION_TEXT.substituteValues,
    parameters: { values: formatAssignments(assignments) },
  };
}
