import { ROOT_TEXT } from '../../locales/equations/roots';
import { SYSTEM_TEXT } from '../../locales/systems/systems';
import { createEquation, createProduct, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { containsVariable, getTerms, replaceNodes, substituteVariable } from '../../math/tree';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import { getResidual } from '../../verifier/line-features';
import { removeSign } from '../arithmetic/signs';
import { requireValue } from '../core/assert-supported';
import { countOccurrences } from '../core/inspect-line';
import { isSolvedFor } from '../core/statements';
import { splitTerm } from '../core/term';
import { formatAssignments, substituteAssignments } from '../equations/assignments';
import { sortRoots } from '../equations/check-roots';
import { simplifyRightSide } from '../equations/common-steps';
import { findCandidateRoots } from '../equations/find-roots';
import { solveForVariable } from '../equations/solve-for-variable';
import { readDifference } from '../equations/standard-form';
import { getRelation } from '../linear/inverse-operations';
import { isLinearIn } from '../linear/isolate-term';
import { getPolynomialVariables } from '../polynomials/polynomial';
import { simplifyExpression } from '../symbolic/simplify';
import {
  addConsequence,
  getLinearCoefficient,
  type Solutions,
  type SystemContext,
} from './reduce-system';
import { writePoint } from './solution-points';

/** Tests that solving `equation` for `variable` divides by nothing that can be 0 at a solution. */
function canIsolate(equation: Relation, variable: string): boolean {
  const { left, right } = equation;
  if (isSolvedFor(equation, variable)) return true;
  if (countOccurrences(equation, variable) !== 1 || !isLinearIn(getResidual(equation), variable))
    return false;
  const term = [left, right].flatMap(getTerms).find((other) => containsVariable(other, variable));
  const hasNumericCoefficient =
    term !== undefined && formatText(createProduct(splitTerm(term).factors)) === variable;
  return hasNumericCoefficient || (term === left && getExactValue(right)?.equals(0) === false);
}

/** Tests whether a system needs `solveByNonlinearSubstitution`: it is not polynomial, or it has "xy = c". */
export function needsNonlinearSubstitution(equations: Relation[]): boolean {
  const rows = equations.map(readDifference);
  if (!rows.every((row) => row !== null)) return true;
  const hasLinearVariable = rows.some((row) =>
    getPolynomialVariables(row).some((name) => getLinearCoefficient(row, name)),
  );
  return (
    !hasLinearVariable &&
    rows.some((row) => row.length === 2 && getPolynomialVariables(row.slice(0, 1)).length === 2)
  );
}

/** Solves two equations in two variables when one variable can be isolated, whatever the other equation is. */
export function solveByNonlinearSubstitution(
  context: SystemContext,
  equations: Relation[],
  variables: string[],
): Solutions {
  const { derivation, system } = context;
  const choices = equations.flatMap((equation) =>
    variables
      .toReversed()
      .filter((name) => canIsolate(equation, name))
      .map((name) => ({ equation, name })),
  );
  const choice = choices.find(({ equation, name }) => isSolvedFor(equation, name)) ?? choices[0];
  const { equation: source, name } = requireValue(choice, 'a variable that can be isolated');
  const otherName = requireValue(
    variables.find((other) => other !== name),
    'a second variable',
  );
  const equation = requireValue(
    equations.find((other) => other !== source),
    'a second equation',
  );
  const variable = createVariable(name);
  if (!isSolvedFor(source, name)) {
    addConsequence(context, {
      line: source,
      text: SYSTEM_TEXT.chooseEquation,
      parameters: { variable, equation: source },
    });
  }
  const value = isSolvedFor(source, name) ? source.right : solveForVariable(derivation, name);
  addConsequence(context, {
    line: substituteVariable(equation, name, value),
    changedNodes: [value],
    text: SYSTEM_TEXT.substituteExpression,
    parameters: { variable, value, equation },
  });
  const line = replaceNodes(getRelation(derivation), (node) =>
    node.kind === 'power' && node.base === value && removeSign(value).kind === 'quotient'
      ? simplifyExpression(node)
      : null,
  );
  if (formatText(line) !== formatText(derivation.line))
    derivation.addStep({ line, text: ROOT_TEXT.simplifyValue, parameters: { result: line } });

  const pivot = createEquation(variable, value);
  return sortRoots(findCandidateRoots(derivation, otherName)).flatMap((root) => {
    const known = new Map([[otherName, root]]);
    const point = new Map([...known, [name, substituteAssignments(value, known)]]);
    if (evaluateClosedStatement(substituteAssignments(system, point)) !== true) {
      derivation.addStep({
        markup: formatTex(writePoint(known)),
        text: ROOT_TEXT.rejectUnequal,
        parameters: { value: root },
      });
      return [];
    }
    derivation.addStep({
      line: substituteAssignments(pivot, known),
      relation: 'start',
      changedNodes: [root],
      text: SYSTEM_TEXT.substituteBack,
      parameters: { variable: name, equation: pivot, values: formatAssignments(known) },
    });
    return [new Map([...known, [name, simplifyRightSide(derivation)]])];
  });
}
