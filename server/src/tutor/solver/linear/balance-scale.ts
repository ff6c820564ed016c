import type { Diagram } from '../../diagrams/diagram-schema';
import type { Expression, Relation } from '../../math/expression';
import { getTerms } from '../../math/tree';
import { splitTerm } from '../core/term';

const MAX_VARIABLE_COUNT = 8;
const MAX_UNIT_COUNT = 30;

interface Counts {
  variableCount: number;
  unitCount: number;
}

/** Returns null unless `side` is a few whole, positive variables and units. */
function countObjects(side: Expression, variable: string): Counts | null {
  const counts = { variableCount: 0, unitCount: 0 };
  for (const { coefficient, factors } of getTerms(side).map(splitTerm)) {
    const [factor, ...otherFactors] = factors;
    const isVariable =
      factor?.kind === 'variable' && factor.name === variable && otherFactors.length === 0;
    if (coefficient.d !== 1n || coefficient.lt(0) || (factor && !isVariable)) return null;
    counts[isVariable ? 'variableCount' : 'unitCount'] += coefficient.valueOf();
  }
  return counts.variableCount <= MAX_VARIABLE_COUNT && counts.unitCount <= MAX_UNIT_COUNT
    ? counts
    : null;
}

/** Draws `equation` with `removedTerm` taken off both pans, when real objects can show that. */
export function createBalanceScale(
  equation: Relation,
  variable: string,
  removedTerm: Expression,
): Diagram | undefined {
  const left = countObjects(equation.left, variable);
  const right = countObjects(equation.right, variable);
  const removed = countObjects(removedTerm, variable);
  if (equation.operator !== '=' || !left || !right || !removed) return undefined;
  const isRemovable = [left, right].every(
    (pan) => pan.variableCount >= removed.variableCount && pan.unitCount >= removed.unitCount,
  );
  if (!isRemovable) return undefined;
  const removal = {
    removedVariableCount: removed.variableCount,
    removedUnitCount: removed.unitCount,
  };
  return {
    type: 'balanceScale',
    variable,
    left: { ...left, ...removal },
    right: { ...right, ...removal },
  };
}
