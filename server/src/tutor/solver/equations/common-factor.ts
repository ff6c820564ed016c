import { QUADRATIC_TEXT } from '../../locales/equations/quadratics';
import { ROOT_TEXT } from '../../locales/equations/roots';
import { createDifference, createEquation, createRational } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { containsVariable, getTerms, isNumber } from '../../math/tree';
import type { Derivation } from '../core/derivation';
import { createJunction } from '../core/statements';
import { runUnlessUnsupported } from '../core/template';
import { getRelation } from '../linear/inverse-operations';
import { tryCreateForm } from '../symbolic/create-form';
import { createFactorForm, getRational, getSingleTerm } from '../symbolic/form';
import { factorForm } from '../symbolic/simplify';
import { writeForm } from '../symbolic/write-form';
import { moveTermsLeft } from './standard-form';
import { solveCases, type EquationContext } from './strategy';

/** A product that is 0 exactly where one of `bases` is, and is defined. */
interface ZeroProduct {
  product: Expression;
  bases: Expression[];
}

/** Takes the common factor out of `expression`. Returns null unless that gives several factors with a variable. */
export function findZeroProduct(expression: Expression): ZeroProduct | null {
  const form = tryCreateForm(expression);
  const factored = form && runUnlessUnsupported(() => factorForm(form));
  const factors = ((factored && getSingleTerm(factored)?.factors) ?? []).filter((factor) =>
    containsVariable(writeForm(createFactorForm(factor))),
  );
  if (!factored || factors.length < 2) return null;
  const bases = factors.flatMap((factor) => {
    const exponent = getRational(factor.exponent);
    if (!exponent) return writeForm(createFactorForm(factor));
    return exponent.gt(0) ? factor.base : [];
  });
  return { product: writeForm(factored), bases };
}

/** Rewrites the current equation as "`product` = 0", and returns one equation for each factor. */
export function addZeroProductSteps(
  derivation: Derivation,
  { product, bases }: ZeroProduct,
): Relation[] {
  const zero = createRational(0);
  moveTermsLeft(derivation);
  if (getRelation(derivation).left.kind === 'sum') {
    derivation.addStep({
      line: createEquation(product, zero),
      relation: 'implies',
      changedNodes: [product],
      text: ROOT_TEXT.takeCommonFactor,
    });
  }
  const cases = bases.map((base) => createEquation(base, zero));
  derivation.addStep({
    line: createJunction('or', cases),
    relation: 'implies',
    text: QUADRATIC_TEXT.applyZeroProduct,
  });
  return cases;
}

/** Solves an equation such as "x·eˣ = 3eˣ" or "u² − √3·u = 0", whose terms share a factor with the variable. */
export function solveByCommonFactor(
  { left, right }: Relation,
  context: EquationContext,
): Expression[] | null {
  const terms = [left, right].flatMap(getTerms).filter((term) => !isNumber(term, 0));
  const getKeys = (term: Expression): string[] =>
    (getSingleTerm(tryCreateForm(term) ?? [])?.factors ?? [])
      .filter((factor) => containsVariable(writeForm(createFactorForm(factor))))
      .map(({ key }) => key);
  const [firstKeys = [], ...otherKeys] = terms.map(getKeys);
  const isShared =
    otherKeys.length > 0 && firstKeys.some((key) => otherKeys.every((keys) => keys.includes(key)));
  const zeroProduct = isShared ? findZeroProduct(createDifference(left, right)) : null;
  return zeroProduct && solveCases(context, addZeroProductSteps(context.derivation, zeroProduct));
}
