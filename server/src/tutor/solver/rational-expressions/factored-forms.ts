import type { RuleText } from '../../locales/rule-text';
import { createEquation } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import type { Derivation } from '../core/derivation';
import {
  createFactorization,
  mergeFactors,
  type FactoredForm,
  type Factorization,
} from '../factoring/factorization';
import { getMonomialGcd } from '../polynomials/divisibility';
import {
  arePolynomialsEqual,
  combineExponents,
  createMonomial,
  type Polynomial,
} from '../polynomials/polynomial';

export function factorPart(node: Expression): Factorization {
  const factorization = createFactorization(node);
  if (!factorization) throw new MathError('unsupported', 'A fraction part is not a polynomial');
  return factorization;
}

function getMultiplicity({ factors }: FactoredForm, polynomial: Polynomial): number {
  return (
    factors.find((factor) => arePolynomialsEqual(factor.polynomial, polynomial))?.multiplicity ?? 0
  );
}

/** Applies `combine` to the two multiplicities of each factor and the two exponents of each variable. */
function combineForms(
  first: FactoredForm,
  second: FactoredForm,
  coefficient: FactoredForm['monomial']['coefficient'],
  combine: (first: number, second: number) => number,
): FactoredForm {
  return {
    monomial: createMonomial(
      coefficient,
      combineExponents(first.monomial, second.monomial, combine),
    ),
    factors: mergeFactors([...first.factors, ...second.factors])
      .map(({ polynomial }) => ({
        polynomial,
        multiplicity: combine(
          getMultiplicity(first, polynomial),
          getMultiplicity(second, polynomial),
        ),
      }))
      .filter(({ multiplicity }) => multiplicity > 0),
  };
}

export function getCommonFactor(first: FactoredForm, second: FactoredForm): FactoredForm {
  return combineForms(
    first,
    second,
    getMonomialGcd([first.monomial, second.monomial]).coefficient,
    Math.min,
  );
}

export function getCommonMultiple(first: FactoredForm, second: FactoredForm): FactoredForm {
  return combineForms(
    first,
    second,
    first.monomial.coefficient.lcm(second.monomial.coefficient),
    Math.max,
  );
}

/** `divisor` must divide `dividend`. */
export function divideForms(dividend: FactoredForm, divisor: FactoredForm): FactoredForm {
  const coefficient = dividend.monomial.coefficient.div(divisor.monomial.coefficient);
  return combineForms(dividend, divisor, coefficient, (first, second) => first - second);
}

/** Factors each of `operands` completely, with a step of `text` for each one that changes. */
export function addFactorizations(
  derivation: Derivation,
  operands: Expression[],
  text: RuleText,
): FactoredForm[] {
  return operands.map((operand) => {
    const factorization = factorPart(operand);
    const { result, steps, isComplete } = factorization;
    if (!isComplete) throw new MathError('unsupported', 'An operand is not completely factored');
    if (steps.length > 0) {
      derivation.addStep({
        claim: createEquation(operand, result),
        changedNodes: [result],
        text,
        parameters: { operand, result },
      });
    }
    return factorization;
  });
}
