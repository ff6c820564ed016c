import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import type { Expression } from '../../math/expression';
import { isInteger, isNegative } from '../../math/rational';
import { getFactors, getTerms } from '../../math/tree';
import { removeSign } from '../arithmetic/signs';
import type { Derivation } from '../core/derivation';
import { readNumeral } from '../core/numeral';
import { embedSteps, type RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { getRelation } from '../linear/inverse-operations';
import { addRuleSteps } from '../polynomials/add-steps';
import { dividePolynomials } from '../polynomials/divisibility';
import {
  arePolynomialsEqual,
  createMonomial,
  getDegree,
  getLeadingCoefficient,
  multiplyMonomials,
  raiseMonomial,
  type Monomial,
  type Polynomial,
} from '../polynomials/polynomial';
import {
  readPolynomial,
  writeMonomial,
  writePolynomial,
  writePower,
} from '../polynomials/polynomial-tree';
import { areIdentical, splitPower } from '../polynomials/powers';
import { factorCommonSum } from './common-sum';
import { factorByGrouping, factorByUnevenGrouping, getSignedGcd } from './grouping';
import { isIrreducible } from './irreducibility';
import { factorByRationalRoot } from './rational-roots';
import { factorInOneVariable, factorThreeCubes } from './several-variables';
import {
  factorByCompletingSquare,
  factorCubes,
  factorDifferenceOfSquares,
  factorOddPowers,
  factorPerfectSquare,
  factorTrinomialSquare,
} from './special-products';
import type { Split, Technique } from './technique';
import { factorTrinomial } from './trinomials';

const TECHNIQUES: readonly Technique[] = [
  factorByGrouping,
  factorDifferenceOfSquares,
  factorCubes,
  factorPerfectSquare,
  factorTrinomial,
  factorByCompletingSquare,
  factorOddPowers,
  factorTrinomialSquare,
  factorThreeCubes,
  factorByUnevenGrouping,
  factorByRationalRoot,
  factorInOneVariable,
];

export interface Factor {
  polynomial: Polynomial;
  multiplicity: number;
}

export interface FactoredForm {
  monomial: Monomial;
  /** Each has at least two terms. */
  factors: Factor[];
}

export interface Factorization extends FactoredForm {
  /** Successive forms of the expression; none when it is already factored. */
  steps: RuleSteps;
  result: Expression;
  /** Whether every factor is proven to have no factors of its own. */
  isComplete: boolean;
}

interface FactoringOptions {
  /**
   * Keeps "9 - x²" and "x² - 1/4" as they are. Otherwise every factor has coprime integer
   * coefficients and a positive leading term, so that equal factors are written alike.
   */
  keepsWrittenForm?: boolean;
}

function writeWithMonomial(monomial: Monomial, nodes: Expression[]): Expression {
  const { coefficient, factors } = splitTerm(writeMonomial(monomial));
  return createTerm({ coefficient, factors: [...factors, ...nodes] });
}

function writeFactor({ polynomial, multiplicity }: Factor): Expression {
  return writePower(writePolynomial(polynomial), multiplicity);
}

export function writeFactoredForm({ monomial, factors }: FactoredForm): Expression {
  return writeWithMonomial(monomial, factors.map(writeFactor));
}

/** Adds the multiplicities of equal factors. */
export function mergeFactors(factors: Factor[]): Factor[] {
  const merged: Factor[] = [];
  for (const factor of factors) {
    const equal = merged.find(({ polynomial }) =>
      arePolynomialsEqual(polynomial, factor.polynomial),
    );
    if (equal) equal.multiplicity += factor.multiplicity;
    else merged.push({ ...factor });
  }
  return merged;
}

/** Reads the factors that are already written, expanding what is inside each. */
function readFactoredForm(node: Expression): FactoredForm | null {
  if (!readPolynomial(node)?.length) return null;
  const term = splitTerm(node);
  const form: FactoredForm = { monomial: createMonomial(term.coefficient), factors: [] };
  for (const factor of term.factors) {
    const { base, exponent } = splitPower(factor);
    const numeral = readNumeral(exponent);
    const [polynomial, multiplicity] =
      numeral?.form === 'integer' && numeral.value.gt(0)
        ? [readPolynomial(base), numeral.value.valueOf()]
        : [readPolynomial(factor), 1];
    if (!polynomial?.[0]) return null;
    if (polynomial.length > 1) form.factors.push({ polynomial, multiplicity });
    else
      form.monomial = multiplyMonomials(form.monomial, raiseMonomial(polynomial[0], multiplicity));
  }
  return form;
}

function findSplit(polynomial: Polynomial): Split | null {
  if (getDegree(polynomial) === 1) return null;
  for (const technique of TECHNIQUES) {
    const split = technique(polynomial);
    if (split) return split;
  }
  return null;
}

function isFractionalPattern(polynomial: Polynomial): boolean {
  return (
    polynomial.some(({ coefficient }) => !isInteger(coefficient)) &&
    [factorDifferenceOfSquares, factorPerfectSquare, factorCubes].some((technique) =>
      technique(polynomial),
    )
  );
}

/** A product's factors join the enclosing product, so they are highlighted one by one. */
function highlightFactors(step: RuleSteps[number]): RuleSteps[number] {
  return 'result' in step && step.result.kind === 'product'
    ? { ...step, changedNodes: step.result.factors }
    : step;
}

/** Takes the first factor that has a common monomial or a split one stage further. */
function advanceFactoring(
  form: FactoredForm,
  keepsFractions: boolean,
): { form: FactoredForm; steps: RuleSteps } | null {
  for (const [index, { polynomial, multiplicity }] of form.factors.entries()) {
    const replaceFactor = (polynomials: Polynomial[]): Factor[] =>
      form.factors.toSpliced(
        index,
        1,
        ...mergeFactors(polynomials.map((part) => ({ polynomial: part, multiplicity }))),
      );
    const gcd = getSignedGcd(polynomial);
    const isTrivial =
      getDegree([gcd]) === 0 &&
      (gcd.coefficient.equals(1) || (keepsFractions && !isInteger(gcd.coefficient)));
    if (!isTrivial) {
      const rest = polynomial.flatMap((term) => dividePolynomials([term], [gcd]).quotient);
      const next = {
        monomial: multiplyMonomials(form.monomial, raiseMonomial(gcd, multiplicity)),
        factors: replaceFactor([rest]),
      };
      const parameters = { factor: writeMonomial(gcd), rest: writePolynomial(rest) };
      const text = isNegative(gcd.coefficient)
        ? FACTORING_TEXT.factorNegative
        : FACTORING_TEXT.factorCommonMonomial;
      return { form: next, steps: [{ result: writeFactoredForm(next), text, parameters }] };
    }
    const split = findSplit(polynomial);
    if (!split) continue;
    const steps = embedSteps(split.steps.map(highlightFactors), (result) =>
      writeWithMonomial(
        form.monomial,
        form.factors
          .map(writeFactor)
          .toSpliced(index, 1, ...getFactors(result).map((part) => writePower(part, multiplicity))),
      ),
    );
    return { form: { ...form, factors: replaceFactor(split.factors) }, steps };
  }
  return null;
}

/** Writes a binomial such as -x² + 9 as 9 - x². */
function putPositiveTermFirst(factor: Factor): Factor {
  const { polynomial } = factor;
  const reversed = polynomial.toReversed();
  const isReversed =
    polynomial.length === 2 &&
    isNegative(getLeadingCoefficient(polynomial)) &&
    !isNegative(getLeadingCoefficient(reversed));
  return isReversed ? { ...factor, polynomial: reversed } : factor;
}

/** Tests that the two differ at most in the order of terms or factors. */
function isRearrangement(first: Expression, second: Expression): boolean {
  const countTerms = (node: Expression): number =>
    getFactors(removeSign(node)).flatMap((factor) => getTerms(splitPower(factor).base)).length;
  return (
    countTerms(first) === countTerms(second) &&
    getTerms(first).every((term) => first.kind !== 'sum' || readPolynomial(term)?.length === 1)
  );
}

/** Factors a polynomial over the integers. Returns null for zero and for any other expression. */
export function createFactorization(
  node: Expression,
  { keepsWrittenForm = false }: FactoringOptions = {},
): Factorization | null {
  const commonSumStep = factorCommonSum(node);
  const start = commonSumStep?.result ?? node;
  let form = readFactoredForm(start);
  if (!form) return null;
  const steps: RuleSteps = commonSumStep ? [commonSumStep] : [];
  const isNegatedBinomial = node.kind === 'sum' && node.terms[0]?.kind === 'negation';
  if (keepsWrittenForm && !isNegatedBinomial)
    form = { ...form, factors: form.factors.map(putPositiveTermFirst) };
  const standard = writeFactoredForm(form);
  if (!areIdentical(standard, start)) {
    const text = isRearrangement(start, standard)
      ? FACTORING_TEXT.arrangeTerms
      : FACTORING_TEXT.collectTerms;
    steps.push({ result: standard, text, isCosmetic: true });
  }

  const keepsFractions =
    keepsWrittenForm && form.factors.every(({ polynomial }) => isFractionalPattern(polynomial));
  for (
    let stage = advanceFactoring(form, keepsFractions);
    stage;
    stage = advanceFactoring(form, keepsFractions)
  ) {
    steps.push(...stage.steps);
    form = stage.form;
  }
  const merged = { ...form, factors: mergeFactors(form.factors) };
  const result = writeFactoredForm(merged);
  if (merged.factors.length < form.factors.length)
    steps.push({ result, text: FACTORING_TEXT.mergeFactors });
  return {
    ...merged,
    result,
    steps: steps.map((step) => ({ ...step, topicId: 'factoring' })),
    isComplete: merged.factors.every(({ polynomial }) => isIrreducible(polynomial)),
  };
}

/** Adds the steps that factor one side of the current relation. */
export function factorSide(derivation: Derivation, side: 'left' | 'right'): Factorization | null {
  const relation = getRelation(derivation);
  const factorization = createFactorization(relation[side]);
  addRuleSteps(derivation, factorization?.steps ?? [], (result) => ({
    ...relation,
    [side]: result,
  }));
  return factorization;
}
