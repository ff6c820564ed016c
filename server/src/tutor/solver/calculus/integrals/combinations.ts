import { INTEGRAL_PROPERTY_TEXT } from '../../../locales/calculus/integral-properties';
import { createSum } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { MathError } from '../../../math/math-error';
import { getChildren, getNodes, replaceNodes, substituteVariable } from '../../../math/tree';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { Derivation } from '../../core/derivation';
import { isWrittenAlike, simplifyLine } from '../../symbolic/simplify';
import { findPiece, type OpaqueCall } from '../reader/named-functions';
import { evaluateDefiniteIntegral } from './definite';
import {
  cutIntegral,
  getInnerPosition,
  getInterval,
  type DefiniteIntegral,
} from './split-interval';

/** Evaluates a definite integral that is one part of a larger expression. Throws when it diverges. */
export function evaluatePart(derivation: Derivation, integral: DefiniteIntegral): Expression {
  derivation.addStep({
    line: integral,
    relation: 'start',
    text: INTEGRAL_PROPERTY_TEXT.takeIntegral,
  });
  const value = evaluateDefiniteIntegral(integral, { derivation });
  if (value === 'divergent')
    throw new MathError('unsupported', 'One of several integrals diverges');
  return value;
}

/** Evaluates `expression`, whose integrals all have bounds, one integral at a time. */
export function evaluateCombination(derivation: Derivation, expression: Expression): void {
  const values: Expression[] = [];
  const line = replaceNodes(expression, (node) => {
    if (node.kind !== 'integral') return null;
    if (!node.bounds) throw new MathError('unsupported', 'One of several integrals has no bounds');
    values.push(evaluatePart(derivation, { ...node, bounds: node.bounds }));
    return values.at(-1) ?? null;
  });
  derivation.addStep({
    line,
    comparedLine: expression,
    changedNodes: values,
    text: INTEGRAL_PROPERTY_TEXT.useValues,
  });
  simplifyLine(derivation);
}

/** Writes the integral of a piecewise function as a sum with one integral for each piece. */
export function splitIntoPieces(
  integral: DefiniteIntegral,
  { key, pieces }: OpaqueCall,
): Expression {
  const { variable } = integral;
  const [start, end] = getInterval(integral);
  const edges = pieces
    .flatMap(({ condition }) => (condition ? getChildren(condition) : []))
    .filter((edge) => evaluateNumeric(edge) > start && evaluateNumeric(edge) < end)
    .sort((first, second) => evaluateNumeric(first) - evaluateNumeric(second))
    .filter(
      (edge, index, sorted) => sorted.findIndex((other) => isWrittenAlike(other, edge)) === index,
    );
  const parts = cutIntegral(integral, edges).map((part) => {
    const { body } = findPiece(pieces, variable, getInnerPosition(...getInterval(part)));
    return { ...part, integrand: substituteVariable(part.integrand, key, body) };
  });
  return createSum(parts);
}

/** Returns the variable of the integrals of `expression`, or null unless all are indefinite and share it. */
export function getAntiderivativeVariable(expression: Expression): string | null {
  const integrals = getNodes(expression).filter((node) => node.kind === 'integral');
  const variable = integrals[0]?.variable ?? null;
  return integrals.every((integral) => !integral.bounds && integral.variable === variable)
    ? variable
    : null;
}
