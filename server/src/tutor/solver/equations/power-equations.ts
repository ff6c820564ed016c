import type Fraction from 'fraction.js';
import { FORMULA_TEXT } from '../../locales/equations/formulas';
import { QUADRATIC_TEXT } from '../../locales/equations/quadratics';
import { ROOT_TEXT } from '../../locales/equations/roots';
import {
  createEquation,
  createOpposite,
  createPower,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { containsVariable, getTerms } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { requireValue } from '../core/assert-supported';
import type { Derivation, StepContent } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { createJunction, createRootLine } from '../core/statements';
import { createTerm, scaleTerm } from '../core/term';
import { getRelation } from '../linear/inverse-operations';
import { isWrittenAlike } from '../symbolic/simplify';
import { concludeImpossible, simplifyKeepingRoot } from './common-steps';
import { getSquareRootTerm, writeSurd, type Quadratic } from './quadratic-roots';
import { divideEquation, readLinear } from './standard-form';
import { continueWith, solveCases, type EquationContext } from './strategy';
import { transposeTerm } from './transpose-terms';

export function addPlusMinusStep(
  derivation: Derivation,
  base: Expression,
  root: Expression,
  content: StepContent,
): Relation[] {
  const cases = [createOpposite(root), root].map((value) => createEquation(base, value));
  const magnitude = root.kind === 'sum' ? `(${formatTex(root)})` : formatTex(root);
  derivation.addStep({
    ...content,
    line: createJunction('or', cases),
    markup: `${formatTex(base)} = \\highlight{\\pm ${magnitude}}`,
  });
  return cases;
}

/** Solves "`base` = ±√`square`" for both signs at once. Returns null unless `base` is linear. */
function solveBothSigns(
  base: Expression,
  square: Fraction,
  { derivation, variable }: EquationContext,
): Expression[] | null {
  const linear = readLinear(base);
  if (!linear) return null;
  const { slope, constant } = linear;
  const offset = scaleTerm(getSquareRootTerm(square), slope.abs().inverse());
  const roots = [scaleTerm(offset, -1), offset].map((term) =>
    writeSurd(constant.neg().div(slope), term),
  );
  if (base.kind === 'variable') return roots;
  const line = createRootLine(variable, roots);
  derivation.addStep({
    line,
    changedNodes: roots,
    text: QUADRATIC_TEXT.solveBothSigns,
    parameters: { variable: createVariable(variable), result: line },
  });
  return roots;
}

function solveEvenPower(base: Expression, index: number, context: EquationContext): Expression[] {
  const { derivation } = context;
  const { right } = getRelation(derivation);
  const square = index === 2 ? getExactValue(right) : null;
  if (evaluateNumeric(right) < 0) {
    if (!context.allowsComplexRoots) return concludeImpossible(derivation, ROOT_TEXT.neverNegative);
    const negativeSquare = requireValue(square, 'a rational square');
    const result = createTerm(getSquareRootTerm(negativeSquare));
    addPlusMinusStep(derivation, base, result, {
      text: QUADRATIC_TEXT.takeComplexRoots,
      parameters: { result },
    });
    return requireValue(solveBothSigns(base, negativeSquare, context), 'a linear base');
  }
  const root = createRoot(right, index);
  const result = simplifyKeepingRoot(root);
  let cases = addPlusMinusStep(derivation, base, root, {
    text: QUADRATIC_TEXT.takeBothRoots,
    parameters: { base },
  });
  if (!isWrittenAlike(root, result)) {
    cases = addPlusMinusStep(derivation, base, result, {
      text: QUADRATIC_TEXT.simplifyRoot,
      parameters: { root, result },
    });
  }
  return (
    (square && !readNumeral(result) ? solveBothSigns(base, square, context) : null) ??
    solveCases(context, cases)
  );
}

/** Solves "base^n = constant" for an integer n above 1. */
export function solveIsolatedPower(
  { left, right }: Relation,
  context: EquationContext,
): Expression[] | null {
  if (left.kind !== 'power' || containsVariable(right)) return null;
  const { base, exponent } = left;
  const numeral = readNumeral(exponent);
  if (numeral?.form !== 'integer' || numeral.value.lt(2)) return null;
  if (getExactValue(right)?.equals(0)) {
    return continueWith(context, {
      line: createEquation(base, right),
      text: ROOT_TEXT.onlyZero,
      parameters: { expression: base },
    });
  }
  const index = numeral.value.valueOf();
  if (index % 2 === 0) return solveEvenPower(base, index, context);
  return continueWith(context, {
    line: createEquation(base, createRoot(right, index)),
    text: FORMULA_TEXT.takeRoot,
    parameters: { base, exponent },
  });
}

/** Adds the side calculation of (b/2)², and returns that term and the completed square. */
export function addSquareTermStep(
  derivation: Derivation,
  b: Fraction,
  variable: string,
): { term: Expression; square: Expression } {
  const half = b.div(2);
  const term = createRational(half.mul(half));
  derivation.addStep({
    claim: createEquation(createPower(createRational(half), createRational(2)), term),
    changedNodes: [term],
    text: QUADRATIC_TEXT.findSquareTerm,
    parameters: { b, half, square: term },
  });
  return {
    term,
    square: createPower(
      createSum([createVariable(variable), createRational(half)]),
      createRational(2),
    ),
  };
}

/** Solves the current equation, whose left side is the variable terms of `quadratic` and at most a constant. */
export function solveByCompletingSquare(
  { a, b }: Quadratic,
  context: EquationContext,
): Expression[] {
  const { derivation, variable } = context;
  const constant = getTerms(getRelation(derivation).left).find((term) => !containsVariable(term));
  if (constant) transposeTerm(derivation, 'left', constant, variable);
  applyRules(derivation, ARITHMETIC_RULES);
  divideEquation(derivation, a);
  const { left, right } = getRelation(derivation);
  const { term, square } = addSquareTermStep(derivation, b.div(a), variable);
  const total = createSum([right, term]);
  derivation.addStep({
    line: createEquation(createSum([...getTerms(left), term]), total),
    changedNodes: [term],
    text: QUADRATIC_TEXT.addSquareTerm,
    parameters: { square: term },
  });
  derivation.addStep({
    line: createEquation(square, total),
    changedNodes: [square],
    text: QUADRATIC_TEXT.writeSquare,
    parameters: { square },
  });
  applyRules(derivation, ARITHMETIC_RULES);
  return requireValue(solveIsolatedPower(getRelation(derivation), context), 'an isolated square');
}
