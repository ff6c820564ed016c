import type { Expression, Relation } from '../../math/expression';
import { containsVariable } from '../../math/tree';
import type { Derivation, LineStep } from '../core/derivation';
import { isComplexValue } from '../core/inspect-line';
import { readNumeral } from '../core/numeral';
import { isWrittenAlike } from '../symbolic/simplify';
import { simplifyKeepingRoot, startCase } from './common-steps';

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

/** Adds `step` and solves the equation that it writes. */
export function continueWith(context: EquationContext, step: LineStep): Expression[] {
  context.derivation.addStep(step);
  return context.findRoots(context);
}

/** Solves each of the alternatives that the current line lists. */
export function solveCases(context: EquationContext, cases: Relation[]): Expression[] {
  return cases.flatMap((equation) => {
    const { left, right } = equation;
    if (left.kind === 'variable' && (readNumeral(right) || isComplexValue(right))) return [right];
    if (
      left.kind === 'variable' &&
      !containsVariable(right) &&
      isWrittenAlike(right, simplifyKeepingRoot(right))
    )
      return [right];
    if (cases.length > 1) startCase(context.derivation, equation);
    return context.findRoots(context);
  });
}
