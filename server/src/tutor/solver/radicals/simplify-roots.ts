import { RADICAL_TEXT } from '../../locales/radicals/radicals';
import {
  createCall,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isNegative, isZero } from '../../math/rational';
import { containsVariable, getFactors, isNumber } from '../../math/tree';
import { createDecimalToFractionSteps } from '../arithmetic/fractions';
import { readNumeral } from '../core/numeral';
import { embedSteps, type Rewrite, type Rule, type RuleSteps } from '../core/rewrite';
import { createTerm, splitTerm } from '../core/term';
import { createFactorization } from '../factoring/factorization';
import { factorPerfectSquare } from '../factoring/special-products';
import { createPowerOfPowerSteps, isEvenRootOfEvenPower } from '../polynomials/exponent-rules';
import { removeNegativeExponents } from '../polynomials/monomial-fractions';
import { readPolynomial, writePower } from '../polynomials/polynomial-tree';
import { mapExponents, readRadicand, writeRadicand, type IntegerPower } from './radicand';

const topicId = 'radical-expressions';

/** Tests whether the problem guarantees that a base is not negative. */
export type SignTest = (base: Expression) => boolean;

/** Creates the rule by which √72 becomes 6√2, and √(x²) becomes |x| unless `isNonNegative(x)`. */
export function createRootExtractionRule(isNonNegative: SignTest): Rule {
  return (node) => {
    const radicand = node.kind === 'root' ? readRadicand(node.radicand) : null;
    if (
      node.kind !== 'root' ||
      !radicand ||
      isZero(radicand.coefficient) ||
      isNegative(radicand.coefficient)
    )
      return null;
    const { index } = node;
    const outer = mapExponents(radicand, (exponent) => Math.floor(exponent / index));
    if (isNumber(writeRadicand(outer), 1)) return null;
    const perfect = writeRadicand(
      mapExponents(radicand, (exponent) => exponent - (exponent % index)),
    );
    const rest = writeRadicand(mapExponents(radicand, (exponent) => exponent % index));

    const oddBases = radicand.powers
      .filter(({ exponent }) => exponent % 2 === 1)
      .map(({ base }) => base);
    const needsBars = ({ base, exponent }: IntegerPower): boolean =>
      index % 2 === 0 &&
      exponent % 2 === 1 &&
      !isNonNegative(base) &&
      !(oddBases.length === 1 && oddBases[0] === base);
    const barred = outer.powers
      .filter(needsBars)
      .map(({ base, exponent }) => writePower(base, exponent));
    const outerFactors = [
      ...outer.powers
        .filter((power) => power.exponent > 0 && !needsBars(power))
        .map(({ base, exponent }) => writePower(base, exponent)),
      ...(barred.length > 0 ? [createCall('abs', createProduct(barred))] : []),
    ];
    const extracted = createTerm({ coefficient: outer.coefficient, factors: outerFactors });
    const restRoots = isNumber(rest, 1) ? [] : [createRoot(rest, index)];
    const parameters = { perfect, rest, extracted, index, root: createRoot(perfect, index) };
    const extraction: Rewrite = {
      result: createTerm({
        coefficient: outer.coefficient,
        factors: [...outerFactors, ...restRoots],
      }),
      text: barred.length > 0 ? RADICAL_TEXT.takeRootWithBars : RADICAL_TEXT.takeRoot,
      parameters,
      topicId,
    };
    if (restRoots.length === 0) return [extraction];
    return [
      {
        result: createRoot(createProduct([perfect, rest], 'dot'), index),
        changedNodes: [perfect],
        text: index === 2 ? RADICAL_TEXT.findSquareFactor : RADICAL_TEXT.findPowerFactor,
        parameters,
      },
      {
        result: createProduct([parameters.root, ...restRoots], 'dot'),
        text: RADICAL_TEXT.splitProduct,
      },
      extraction,
    ];
  };
}

/** Creates the rule by which (x²)^(1/2) becomes |x|, or x when `isNonNegative(x)`. */
export function createEvenRootPowerRule(isNonNegative: SignTest): Rule {
  return (node) => {
    if (node.kind !== 'power' || node.base.kind !== 'power') return null;
    const { base, exponent } = node.base;
    if (!isEvenRootOfEvenPower(exponent, node.exponent)) return null;
    const product = splitTerm(createProduct([exponent, node.exponent])).coefficient;
    if (isNonNegative(base) || product.n % 2n === 0n)
      return createPowerOfPowerSteps(base, exponent, node.exponent);
    const magnitude = createCall('abs', base);
    const result = createPower(createPower(magnitude, exponent), node.exponent);
    return [
      { result, changedNodes: [magnitude], text: RADICAL_TEXT.useMagnitude, parameters: { base } },
      ...createPowerOfPowerSteps(magnitude, exponent, node.exponent),
    ];
  };
}

/** ∛(-16) becomes -∛16. */
export function moveSignOutOfOddRoot(node: Expression): RuleSteps | null {
  if (node.kind !== 'root' || node.index % 2 === 0 || node.radicand.kind !== 'negation')
    return null;
  return [
    {
      result: createNegation(createRoot(node.radicand.operand, node.index)),
      text: RADICAL_TEXT.moveSign,
      topicId,
    },
  ];
}

/** √(3/4) becomes √3/√4. A decimal radicand is first written as a fraction. */
export function splitRootOfFraction(node: Expression): RuleSteps | null {
  if (node.kind !== 'root') return null;
  const { radicand, index } = node;
  const numeral = readNumeral(radicand);
  if (numeral?.form === 'decimal' && numeral.value.gt(0)) {
    const steps = createDecimalToFractionSteps(numeral);
    return embedSteps(steps, (result) => createRoot(result, index));
  }
  const { coefficient, factors } = splitTerm(radicand);
  if (isNegative(coefficient) || (radicand.kind !== 'quotient' && coefficient.d === 1n))
    return null;
  const [top, bottom] =
    radicand.kind === 'quotient'
      ? [radicand.numerator, radicand.denominator]
      : [
          createTerm({ coefficient: coefficient.mul(coefficient.d), factors }),
          createRational(coefficient.d),
        ];
  return [
    {
      result: createQuotient(createRoot(top, index), createRoot(bottom, index)),
      text: RADICAL_TEXT.splitQuotient,
      topicId,
    },
  ];
}

/** (√x)² becomes x, and (√2)³ becomes √(2³). */
export function raiseRoot(node: Expression): RuleSteps | null {
  if (node.kind !== 'power' || node.base.kind !== 'root') return null;
  const exponent = readNumeral(node.exponent);
  if (exponent?.form !== 'integer' || exponent.value.lt(2)) return null;
  const { radicand, index } = node.base;
  if (exponent.value.equals(index)) {
    return [
      {
        result: radicand,
        text: RADICAL_TEXT.undoRoot,
        parameters: { power: node, radicand },
        topicId,
      },
    ];
  }
  const result = createRoot(createPower(radicand, node.exponent), index);
  return [{ result, text: RADICAL_TEXT.movePowerInside, topicId }];
}

/** √(x² + 2x + 1) becomes √((x + 1)²). */
export function factorSquareRadicand(node: Expression): RuleSteps | null {
  if (node.kind !== 'root' || node.index !== 2 || node.radicand.kind !== 'sum') return null;
  const split = factorPerfectSquare(readPolynomial(node.radicand) ?? []);
  return split && embedSteps(split.steps, (result) => createRoot(result));
}

/** Creates the rule by which √(4x + 4) becomes √(4(x + 1)), and then 2√(x + 1). */
export function createRadicandFactoringRule(isNonNegative: SignTest): Rule {
  const extractRoot = createRootExtractionRule(isNonNegative);
  return (node, context) => {
    if (node.kind !== 'root' || !containsVariable(node)) return null;
    if (!getFactors(node.radicand).some(({ kind }) => kind === 'sum')) return null;
    const { index, radicand } = node;
    const factorization = createFactorization(radicand, { keepsWrittenForm: true });
    const extraction =
      factorization && extractRoot(createRoot(factorization.result, index), context);
    if (!extraction) return null;
    return [
      ...embedSteps(factorization.steps, (result) => createRoot(result, index)),
      ...extraction,
    ];
  };
}

/** A root cannot be simplified while its radicand has a negative exponent. */
export function removeNegativeExponentsInRoot(node: Expression): RuleSteps | null {
  if (node.kind !== 'root') return null;
  const steps = removeNegativeExponents(node.radicand, { parent: node });
  return steps && embedSteps(steps, (result) => createRoot(result, node.index));
}
