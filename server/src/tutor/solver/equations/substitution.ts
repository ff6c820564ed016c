import { SUBSTITUTION_TEXT } from '../../locales/equations/substitution';
import { createEquation, createVariable } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { containsVariable, replaceNodes, substituteVariable } from '../../math/tree';
import { getResidual } from '../../verifier/line-features';
import { verifyStep } from '../../verifier/verify-step';
import { assertSupported } from '../core/assert-supported';
import type { LineStep } from '../core/derivation';
import { getIrrationalParts, isComplexValue } from '../core/inspect-line';
import { getRelation } from '../linear/inverse-operations';
import { isWrittenAlike } from '../symbolic/simplify';
import { continueWith, type EquationContext } from './strategy';

export function getSubstituteName(variable: string): string {
  return variable === 'u' ? 'w' : 'u';
}

/**
 * Replaces the current equation by `line`, in which a new variable stands for `expression`, and
 * returns the real values of that variable.
 */
export function findSubstituteValues(
  line: Relation,
  expression: Expression,
  context: EquationContext,
): Expression[] {
  const name = getSubstituteName(context.variable);
  const verification = verifyStep(
    getResidual(getRelation(context.derivation)),
    getResidual(substituteVariable(line, name, expression)),
    'equivalent',
  );
  const values = continueWith(
    { ...context, variable: name },
    {
      line,
      relation: 'start',
      claim: verification === 'verified',
      text: SUBSTITUTION_TEXT.substituteVariable,
      parameters: { name, expression, variable: createVariable(context.variable) },
    },
  );
  assertSupported(!values.some(isComplexValue), `real values of ${name}`);
  return values;
}

export function createBackSubstitutionStep(
  expression: Expression,
  value: Expression,
  variable: string,
): LineStep {
  return {
    line: createEquation(expression, value),
    relation: 'start',
    text: SUBSTITUTION_TEXT.substituteBack,
    parameters: {
      name: getSubstituteName(variable),
      expression,
      variable: createVariable(variable),
    },
  };
}

/** Solves the current equation through `line`, in which a new variable stands for `expression`. */
export function solveBySubstituting(
  line: Relation,
  expression: Expression,
  context: EquationContext,
): Expression[] {
  return findSubstituteValues(line, expression, context).flatMap((value) =>
    continueWith(context, createBackSubstitutionStep(expression, value, context.variable)),
  );
}

/** Solves an equation whose variable occurs only in copies of one power or logarithm. */
export function solveForIrrationalPart(
  equation: Relation,
  context: EquationContext,
): Expression[] | null {
  const [part] = getIrrationalParts(equation);
  if (!part) return null;
  const name = getSubstituteName(context.variable);
  const line = replaceNodes(equation, (node) =>
    isWrittenAlike(node, part) ? createVariable(name) : null,
  );
  return containsVariable(line, context.variable) ? null : solveBySubstituting(line, part, context);
}
