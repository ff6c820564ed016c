import { SYSTEM_TEXT } from '../../locales/systems/systems';
import type { Expression, Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { containsVariable, getVariables } from '../../math/tree';
import { requireValue } from '../core/assert-supported';
import { applyRules } from '../core/rewrite';
import { createJunction } from '../core/statements';
import {
  formatAssignments,
  substituteAssignments,
  type Assignments,
} from '../equations/assignments';
import { sortRoots } from '../equations/check-roots';
import { startCase } from '../equations/common-steps';
import { findCandidateRoots } from '../equations/find-roots';
import { getRelation } from '../linear/inverse-operations';
import { getDegree, getPolynomialVariables } from '../polynomials/polynomial';
import { RADICAL_RULES } from '../radicals/rules';
import {
  addConsequence,
  concludeInconsistent,
  readEquationRow,
  reduceByElimination,
  reduceBySubstitution,
  writeSolvedFor,
  type Solutions,
  type SystemContext,
} from './reduce-system';
import { writePoint } from './solution-points';

/** Solves the current equation for `variable`, in terms of the free variables when it has any. */
function solveCurrentEquation({ derivation }: SystemContext, variable: string): Expression[] {
  const equation = getRelation(derivation);
  if (getVariables(equation).length === 1)
    return sortRoots(findCandidateRoots(derivation, variable));
  const line = requireValue(writeSolvedFor(equation, variable), 'a linear equation');
  if (formatText(line) !== formatText(equation)) {
    derivation.addStep({
      line,
      text: SYSTEM_TEXT.solveForLeadingVariable,
      parameters: { variable, result: line },
    });
  }
  return [line.right];
}

function solveLastEquation(context: SystemContext, equation: Relation): Solutions {
  const variable = requireValue(getPolynomialVariables(readEquationRow(equation))[0], 'a variable');
  if (context.derivation.line !== equation) startCase(context.derivation, equation);
  return solveCurrentEquation(context, variable).map((root) => new Map([[variable, root]]));
}

function substituteBack(
  context: SystemContext,
  pivot: Relation,
  variable: string,
  known: Assignments,
): Solutions {
  if (![...known.keys()].some((name) => containsVariable(pivot, name)))
    startCase(context.derivation, pivot);
  else {
    addConsequence(
      { ...context, system: createJunction('and', [pivot, writePoint(known)]) },
      {
        line: substituteAssignments(pivot, known),
        changedNodes: [...known.values()],
        text: SYSTEM_TEXT.substituteBack,
        parameters: { variable, equation: pivot, values: formatAssignments(known) },
      },
    );
    applyRules(context.derivation, RADICAL_RULES);
  }
  return solveCurrentEquation(context, variable).map(
    (root) => new Map([...known, [variable, root]]),
  );
}

/** Removes one variable at a time, by elimination or by substitution, and then substitutes back. */
export function solveByRemovingVariables(
  context: SystemContext,
  equations: Relation[],
  prefersElimination: boolean,
): Solutions {
  const relation = equations.find((equation) => getDegree(readEquationRow(equation)) === 0);
  if (relation) return concludeInconsistent(context, relation);
  const rows = equations.filter((equation) => readEquationRow(equation).length > 0);
  const identity = equations.find((equation) => !rows.includes(equation));
  if (identity)
    context.derivation.addStep({
      claim: identity,
      text: SYSTEM_TEXT.dropIdentity,
      parameters: { relation: identity },
    });
  const [first, ...others] = rows;
  if (!first) return [new Map()];
  if (others.length === 0) return solveLastEquation(context, first);
  const [preferred, fallback] = prefersElimination
    ? [reduceByElimination, reduceBySubstitution]
    : [reduceBySubstitution, reduceByElimination];
  const {
    variable,
    pivot,
    equations: reduced,
  } = requireValue(
    preferred(context, rows) ?? fallback(context, rows),
    'a variable that can be removed',
  );
  return solveByRemovingVariables(context, reduced, prefersElimination).flatMap((known) =>
    substituteBack(context, pivot, variable, known),
  );
}
