import { EXPONENT_TEXT } from '../../locales/polynomials/exponents';
import { PRIME_BASE_TEXT } from '../../locales/polynomials/prime-bases';
import {
  createFraction,
  createNegation,
  createPower,
  createProduct,
  createRational,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { getChildren, getNodes, isNumber, mapChildren } from '../../math/tree';
import { readNumeral } from '../core/numeral';
import type { Rewrite, RuleContext, RuleSteps } from '../core/rewrite';
import { getPrimePowers } from '../radicals/radicand';
import {
  addPolynomials,
  createConstantPolynomial,
  multiplyPolynomials,
  scalePolynomial,
  type Polynomial,
} from './polynomial';
import { readPolynomial, writePolynomial, writePower } from './polynomial-tree';
import { areIdentical } from './powers';
import { hasVariableExponent } from './variable-change';

interface BasePower {
  /** A prime or a variable. */
  base: Expression;
  exponent: Polynomial;
  isDivisor: boolean;
}

export function writePrimeFactors(integer: bigint): Expression {
  const powers = getPrimePowers(integer).map(({ prime, exponent }) =>
    writePower(createRational(prime), exponent),
  );
  return createProduct(powers, 'dot');
}

/** Replaces each integer outside the exponents with its prime factors. */
function factorBases(node: Expression): Expression {
  if (node.kind === 'power') return createPower(factorBases(node.base), node.exponent);
  return node.kind === 'number' ? writePrimeFactors(node.value.n) : mapChildren(node, factorBases);
}

function listNumericBases(node: Expression): string[] {
  if (node.kind === 'power') return listNumericBases(node.base);
  return node.kind === 'number'
    ? [node.value.toString()]
    : getChildren(node).flatMap(listNumericBases);
}

/** Returns null unless `node` only multiplies, divides and raises positive integers and variables. */
function readPowers(node: Expression): BasePower[] | null {
  const unit = createConstantPolynomial(1);
  switch (node.kind) {
    case 'variable':
      return [{ base: node, exponent: unit, isDivisor: false }];
    case 'number':
      if (node.value.d !== 1n || node.value.n === 0n) return null;
      return getPrimePowers(node.value.n).map(({ prime, exponent }) => ({
        base: createRational(prime),
        exponent: createConstantPolynomial(exponent),
        isDivisor: false,
      }));
    case 'product': {
      const parts = node.factors.map(readPowers);
      return parts.every((part) => part !== null) ? parts.flat() : null;
    }
    case 'quotient': {
      const [top, bottom] = [readPowers(node.numerator), readPowers(node.denominator)];
      const divisors = bottom?.map((power) => ({ ...power, isDivisor: !power.isDivisor }));
      return top && divisors ? [...top, ...divisors] : null;
    }
    case 'root':
      return readPowers(createPower(node.radicand, createFraction(1n, BigInt(node.index))));
    case 'power': {
      const [powers, outer] = [readPowers(node.base), readPolynomial(node.exponent)];
      if (!powers || !outer) return null;
      return powers.map((power) => ({
        ...power,
        exponent: multiplyPolynomials(power.exponent, outer),
      }));
    }
    default:
      return null;
  }
}

function writeBasePower(base: Expression, exponent: Expression): Expression {
  return isNumber(exponent, 1) ? base : createPower(base, exponent);
}

function writePowers(powers: BasePower[]): Expression {
  const writeSide = (isDivisor: boolean): Expression =>
    createProduct(
      powers
        .filter((power) => power.isDivisor === isDivisor)
        .map(({ base, exponent }) => writeBasePower(base, writePolynomial(exponent))),
      'dot',
    );
  const [numerator, denominator] = [writeSide(false), writeSide(true)];
  return isNumber(denominator, 1)
    ? numerator
    : { kind: 'quotient', numerator, denominator, notation: 'fraction' };
}

function groupByBase(powers: BasePower[]): { base: Expression; powers: BasePower[] }[] {
  return powers
    .filter(
      ({ base }, index) => powers.findIndex((other) => areIdentical(other.base, base)) === index,
    )
    .map(({ base }) => ({
      base,
      powers: powers.filter((other) => areIdentical(other.base, base)),
    }));
}

/** 6ˣ·3/2ˣ becomes 3^(x + 1). It applies to a whole line in which different bases share a prime. */
export function joinPrimeBases(node: Expression, { parent }: RuleContext): RuleSteps | null {
  const hasNumericBase = (part: Expression): boolean =>
    part.kind === 'power' && hasVariableExponent(part) && readNumeral(part.base) !== null;
  const powers = !parent && getNodes(node).some(hasNumericBase) ? readPowers(node) : null;
  const sharesPrime = groupByBase(powers ?? []).some(
    (group) => group.base.kind === 'number' && group.powers.length > 1,
  );
  return sharesPrime && new Set(listNumericBases(node)).size > 1
    ? createPrimePowerSteps(node)
    : null;
}

/** Returns the steps that write `node` with one power of each prime and variable, or null. */
export function createPrimePowerSteps(node: Expression): RuleSteps | null {
  const powers = readPowers(node);
  if (!powers) return null;
  const groups = groupByBase(powers);
  const joined = groups.map((group) => {
    const terms = group.powers.map(({ exponent, isDivisor }) =>
      isDivisor ? createNegation(writePolynomial(exponent)) : writePolynomial(exponent),
    );
    return writeBasePower(group.base, createSum(terms));
  });
  const totals = groups.flatMap((group) => {
    const total = addPolynomials(
      ...group.powers.map(({ exponent, isDivisor }) =>
        scalePolynomial(exponent, isDivisor ? -1 : 1),
      ),
    );
    return total.length > 0 ? writeBasePower(group.base, writePolynomial(total)) : [];
  });
  const result = createProduct(totals, 'dot');
  const topicId = 'exponent-rules';
  const steps: Rewrite[] = [
    { result: factorBases(node), text: PRIME_BASE_TEXT.writePrimeBases },
    { result: writePowers(powers), text: PRIME_BASE_TEXT.distributeExponents },
    { result: createProduct(joined, 'dot'), text: PRIME_BASE_TEXT.joinPowers, topicId },
    { result, text: EXPONENT_TEXT.computeExponents, parameters: { result } },
  ];
  return steps.filter(
    (step, index) => !areIdentical(step.result, steps[index - 1]?.result ?? node),
  );
}
