import { QUADRATIC_TEXT } from '../../locales/equations/quadratics';
import { ROOT_TEXT } from '../../locales/equations/roots';
import { createEquation, createRational, createRoot } from '../../math/builders';
import type { Expression, PowerNode, Relation } from '../../math/expression';
import { containsVariable, getNodes } from '../../math/tree';
import { assertSupported, requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { countOccurrences } from '../core/inspect-line';
import { readNumeral } from '../core/numeral';
import { createRootLine } from '../core/statements';
import { runUnlessUnsupported } from '../core/template';
import { createTerm, splitTerm } from '../core/term';
import { factorSide } from '../factoring/factorization';
import { getRelation } from '../linear/inverse-operations';
import { isLinearIn } from '../linear/isolate-term';
import { createMonomial, getMonomialRoot } from '../polynomials/polynomial';
import { readPolynomial, writeMonomial, writePolynomial } from '../polynomials/polynomial-tree';
import { isWrittenAlike, simplifyExpression } from '../symbolic/simplify';
import { startCase } from './common-steps';
import { addPlusMinusStep } from './power-equations';
import { clearFractions, solveForVariable, undoNextOperation } from './solve-for-variable';
import {
  addStandardFormStep,
  readSymbolicQuadratic,
  solveBySymbolicFormula,
} from './symbolic-quadratics';

function addSolutionsStep(
  derivation: Derivation,
  equation: Relation,
  variable: string,
  values: Expression[],
): void {
  const line = createRootLine(variable, values);
  derivation.addStep({
    line,
    comparedLine: equation,
    text: ROOT_TEXT.stateSolutions,
    parameters: { result: line },
  });
}

export function isEvenPower(node: Expression): node is PowerNode {
  return node.kind === 'power' && readNumeral(node.exponent)?.value.divisible(2) === true;
}

/** Returns ab for a²b². With both signs in front, it gives the same two values as |ab|. */
function simplifyMonomialRoot(radicand: Expression, index: number): Expression | null {
  const [term, ...otherTerms] = readPolynomial(radicand) ?? [];
  if (!term || otherTerms.length > 0 || term.coefficient.lt(0)) return null;
  const variableRoot = getMonomialRoot(createMonomial(1, term.exponents), index);
  if (!variableRoot) return null;
  const number = splitTerm(simplifyExpression(createRoot(createRational(term.coefficient), index)));
  const powers = splitTerm(writeMonomial(variableRoot)).factors;
  return createTerm({ coefficient: number.coefficient, factors: [...powers, ...number.factors] });
}

/** Solves the current equation, which has `variable` once, inside the even power `power`. */
function solveBySquareRoot(
  derivation: Derivation,
  variable: string,
  power: PowerNode,
  isMeasure: boolean,
): void {
  const equation = getRelation(derivation);
  while (!isWrittenAlike(getRelation(derivation).left, power))
    undoNextOperation(derivation, variable);
  const isolated = getRelation(derivation);
  if (isMeasure && power.base.kind === 'variable') return undoNextOperation(derivation, variable);

  const index = requireValue(readNumeral(power.exponent), 'a numeral').value.valueOf();
  assertSupported(Number.isInteger(index) && index > 0, 'a positive exponent');
  const root = createRoot(isolated.right, index);
  let cases = addPlusMinusStep(derivation, power.base, root, {
    text: QUADRATIC_TEXT.takeBothRoots,
    parameters: { base: power.base },
  });
  const result = simplifyMonomialRoot(isolated.right, index);
  if (result) {
    cases = addPlusMinusStep(derivation, power.base, result, {
      text: QUADRATIC_TEXT.simplifyLiteralRoot,
      parameters: { root, result },
    });
  }
  const values = cases.map((line) => {
    if (power.base.kind === 'variable') return line.right;
    startCase(derivation, line);
    return solveForVariable(derivation, variable);
  });
  addSolutionsStep(derivation, equation, variable, values);
}

/** Solves the current equation, whose right side is 0, when its left side has two factors with `variable`. */
function solveByLiteralFactoring(derivation: Derivation, variable: string): boolean {
  const equation = getRelation(derivation);
  const polynomial = readPolynomial(equation.left);
  if (!polynomial) return false;
  const trial = new Derivation(
    derivation.learner,
    createEquation(writePolynomial(polynomial), equation.right),
  );
  runUnlessUnsupported(() => factorSide(trial, 'left'));
  const { left } = getRelation(trial);
  const factors = splitTerm(left).factors.filter((factor) => containsVariable(factor, variable));
  if (factors.length !== 2 || !factors.every((factor) => isLinearIn(factor, variable)))
    return false;

  derivation.addStep({
    line: trial.line,
    changedNodes: [left],
    text: QUADRATIC_TEXT.writeLiteralFactors,
    parameters: { result: left },
  });
  const values = factors.map((factor) => {
    startCase(derivation, createEquation(factor, equation.right));
    return solveForVariable(derivation, variable);
  });
  addSolutionsStep(derivation, equation, variable, values);
  return true;
}

/** Solves the current equation, a quadratic in `variable` with letters as coefficients. */
function solveGeneralQuadratic(derivation: Derivation, variable: string): void {
  clearFractions(derivation);
  const coefficients = requireValue(
    readSymbolicQuadratic(getRelation(derivation), variable),
    'a quadratic',
  );
  addStandardFormStep(derivation, variable, coefficients);
  if (!solveByLiteralFactoring(derivation, variable))
    solveBySymbolicFormula(derivation, variable, coefficients);
}

/**
 * Solves the current formula for a variable that is raised to an even power. A measure, such as a
 * radius, has only the positive root.
 */
export function solveLiteralQuadratic(
  derivation: Derivation,
  variable: string,
  isMeasure: boolean,
): void {
  if (countOccurrences(derivation.line, variable) > 1)
    return solveGeneralQuadratic(derivation, variable);
  const [power, ...otherPowers] = getNodes(derivation.line)
    .filter(isEvenPower)
    .filter((node) => containsVariable(node, variable));
  assertSupported(power !== undefined && otherPowers.length === 0, 'one even power');
  solveBySquareRoot(derivation, variable, power, isMeasure);
}
