import type { Diagram } from '../../diagrams/diagram-schema';
import { createEquation, createVariable } from '../../math/builders';
import type { Relation, Statement } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatText } from '../../math/format-text';
import { evaluateNumeric } from '../../verifier/evaluate';
import { requireValue } from '../core/assert-supported';
import { createFunctionGraph } from '../core/function-graph';
import { createJunction, isSolvedFor } from '../core/statements';
import { substituteAssignments, type Assignments } from '../equations/assignments';
import { readDifference } from '../equations/standard-form';
import { writeSolvedFor } from './reduce-system';

export function writePoint(point: Assignments): Statement {
  const entries = [...point].sort(([first], [second]) => first.localeCompare(second));
  return createJunction(
    'and',
    entries.map(([name, value]) => createEquation(createVariable(name), value)),
  );
}

export function formatSolutionPoint(
  point: Assignments,
  variables: string[],
  format: typeof formatAscii,
): string {
  return `(${variables.map((name) => format(requireValue(point.get(name), `a value of ${name}`))).join(', ')})`;
}

export function createSystemGraph(
  equations: Relation[],
  variables: string[],
  points: Assignments[],
): Diagram | undefined {
  const solved = equations.flatMap((equation) =>
    isSolvedFor(equation, 'y')
      ? equation
      : ((readDifference(equation) && writeSolvedFor(equation, 'y')) ?? []),
  );
  if (variables.join() !== 'x,y' || solved.length < equations.length) return undefined;
  const markers = points.map((point) => {
    const [x = NaN, y = NaN] = variables.map((name) =>
      evaluateNumeric(substituteAssignments(createVariable(name), point)),
    );
    return { x, y, label: formatSolutionPoint(point, variables, formatText), isOpen: false };
  });
  return createFunctionGraph({
    variable: 'x',
    curves: solved.map(({ right }) => ({ expression: right })),
    markers,
  });
}
