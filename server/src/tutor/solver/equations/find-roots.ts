import { ROOT_TEXT } from '../../locales/equations/roots';
import { createDecimal } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { containsNode, containsVariable, replaceNodes } from '../../math/tree';
import type { Derivation } from '../core/derivation';
import { countOccurrences, getIrrationalParts } from '../core/inspect-line';
import { getRelation, swapSides } from '../linear/inverse-operations';
import { isLinearIn, isolateTerm } from '../linear/isolate-term';
import { containsRoot } from '../radicals/radicand';
import { hasVariableDenominator } from '../rational-expressions/rules';
import { solveAbsoluteValueEquation } from './absolute-value-equations';
import { solveByCommonFactor } from './common-factor';
import { simplifyRightSide } from './common-steps';
import { solveExponentialEquation } from './exponential-equations';
import { solveLogarithmicEquation } from './logarithmic-equations';
import { solvePolynomialEquation, solveZeroProduct } from './polynomial-equations';
import { solveIsolatedPower } from './power-equations';
import { solveQuadraticForm } from './quadratic-form';
import { isNegativePower, solveNegativePower, solveRadicalEquation } from './radical-equations';
import { solveRationalEquation, solveZeroFraction } from './rational-equations';
import { solveForVariable, undoFactors } from './solve-for-variable';
import { continueWith, type EquationContext, type Strategy } from './strategy';
import { solveForIrrationalPart } from './substitution';
import { solveIrrationalQuadratic } from './symbolic-quadratics';

function solveWithoutPercents(equation: Relation, context: EquationContext): Expression[] | null {
  const rewrite = (node: Expression): Expression | null => {
    const value = node.kind === 'call' && node.name === 'percent' ? getExactValue(node) : null;
    return value && createDecimal(value);
  };
  if (!containsNode(equation, (node) => rewrite(node) !== null)) return null;
  const line = replaceNodes(equation, rewrite);
  return continueWith(context, {
    line,
    text: ROOT_TEXT.simplifyValue,
    parameters: { result: line },
  });
}

function solveIrrationalLinear(
  { left, right }: Relation,
  { derivation, variable }: EquationContext,
): Expression[] | null {
  if (!isLinearIn(left, variable) || !isLinearIn(right, variable)) return null;
  solveForVariable(derivation, variable);
  return [simplifyRightSide(derivation)];
}

/** Solves an equation such as "2x² + 1 = √5". */
function solveIrrationalPower(equation: Relation, context: EquationContext): Expression[] | null {
  if (countOccurrences(equation, context.variable) !== 1) return null;
  isolateTerm(context.derivation, context.variable);
  if (getRelation(context.derivation).left.kind === 'product')
    undoFactors(context.derivation, context.variable);
  return solveIsolatedPower(getRelation(context.derivation), context);
}

/** A sum such as x - 5√x + 6 is solved by isolating the radical, as school teaches first. */
const solveBySubstitution: Strategy = (equation, context) => {
  const parts = getIrrationalParts(equation);
  const isSingleRadical = parts.length === 1 && parts[0]?.kind === 'root';
  const hasSquaredFraction = containsNode(
    equation,
    (node) =>
      node.kind === 'power' &&
      containsVariable(node.base) &&
      (node.base.kind === 'quotient' || hasVariableDenominator(node.base)),
  );
  return (parts.length === 0 && !hasSquaredFraction) || isSingleRadical
    ? null
    : solveQuadraticForm(equation, context);
};

/** Squaring does not remove a radical from a sum in a denominator, but a new variable does. */
const solveRadicalFraction: Strategy = (equation, context) =>
  containsNode(
    equation,
    (node) =>
      node.kind === 'quotient' && node.denominator.kind === 'sum' && containsRoot(node.denominator),
  )
    ? solveForIrrationalPart(equation, context)
    : null;

/** Fractions, radicals and absolute values have methods of their own. */
const solveIrrationalProduct: Strategy = (equation, context) => {
  const parts = getIrrationalParts(equation);
  const hasOwnMethod =
    parts.length === 0
      ? hasVariableDenominator(equation) || containsNode(equation, isNegativePower)
      : parts.every(({ kind }) => kind === 'root' || kind === 'call');
  return hasOwnMethod ? null : solveByCommonFactor(equation, context);
};

const STRATEGIES: readonly Strategy[] = [
  solveWithoutPercents,
  solvePolynomialEquation,
  solveIrrationalLinear,
  solveZeroProduct,
  solveZeroFraction,
  solveBySubstitution,
  solveNegativePower,
  solveIrrationalProduct,
  solveAbsoluteValueEquation,
  solveRadicalFraction,
  solveRadicalEquation,
  solveLogarithmicEquation,
  solveExponentialEquation,
  solveRationalEquation,
  solveIrrationalPower,
  solveIrrationalQuadratic,
];

function findRoots(context: EquationContext): Expression[] {
  const { derivation } = context;
  const { left, right } = getRelation(derivation);
  if (!containsVariable(left) && containsVariable(right)) swapSides(derivation);
  const equation = getRelation(derivation);
  for (const strategy of STRATEGIES) {
    const roots = strategy(equation, context);
    if (roots) return roots;
  }
  throw new MathError('unsupported', 'No strategy applies to the equation');
}

export function createEquationContext(derivation: Derivation, variable: string): EquationContext {
  return { derivation, variable, allowsComplexRoots: false, quadraticMethod: null, findRoots };
}

/** Solves the current equation of `derivation`. The returned candidates may include extraneous roots. */
export function findCandidateRoots(
  derivation: Derivation,
  variable: string,
  options: Partial<Pick<EquationContext, 'allowsComplexRoots' | 'quadraticMethod'>> = {},
): Expression[] {
  return findRoots({ ...createEquationContext(derivation, variable), ...options });
}
