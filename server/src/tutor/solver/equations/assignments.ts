import { SUBSTITUTION_TEXT } from '../../locales/equations/substitution';
import { createDecimal, createEquation, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Line } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { tryParseLine } from '../../math/parse';
import { containsVariable, replaceNodes } from '../../math/tree';
import type { LineStep } from '../core/derivation';

/** Values by variable name. */
export type Assignments = ReadonlyMap<string, Expression>;

/** Reads "a = 2, b = 3 and c = 4". Returns null for anything else. */
export function readAssignments(text: string | undefined): Assignments | null {
  const assignments = new Map<string, Expression>();
  for (const part of (text ?? '').split(/\s*(?:[,;]\s*(?:and )?|\sand\s)\s*/)) {
    const line = tryParseLine(part);
    if (line?.kind !== 'relation' || line.operator !== '=' || line.left.kind !== 'variable')
      return null;
    if (containsVariable(line.right) || assignments.has(line.left.name)) return null;
    const percent = line.right.kind === 'call' && part.endsWith('%') && getExactValue(line.right);
    assignments.set(line.left.name, percent ? createDecimal(percent) : line.right);
  }
  return assignments;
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
