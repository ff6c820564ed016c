import Fraction from 'fraction.js';
import { getExactValue } from '../../math/exact-value';
import type { Expression, LogarithmNode } from '../../math/expression';
import { isZero } from '../../math/rational';
import { getPrimePowers } from '../radicals/radicand';

/** The exponent of each prime, constant and variable of a positive product, by name. */
type Exponents = Map<string, Fraction>;

function sumExponents(parts: [Exponents | null, Fraction | number][]): Exponents | null {
  const total: Exponents = new Map();
  for (const [exponents, multiplier] of parts) {
    if (!exponents) return null;
    for (const [name, exponent] of exponents) {
      total.set(name, exponent.mul(multiplier).add(total.get(name) ?? 0));
    }
  }
  return new Map([...total].filter(([, exponent]) => !isZero(exponent)));
}

function factorInteger(integer: bigint): Exponents {
  return new Map(
    getPrimePowers(integer).map(({ prime, exponent }) => [String(prime), new Fraction(exponent)]),
  );
}

function readExponents(node: Expression): Exponents | null {
  switch (node.kind) {
    case 'number':
      return isZero(node.value)
        ? null
        : sumExponents([
            [factorInteger(node.value.n), 1],
            [factorInteger(node.value.d), -1],
          ]);
    case 'variable':
    case 'constant':
      return new Map([[node.name, new Fraction(1)]]);
    case 'product':
      return sumExponents(node.factors.map((factor) => [readExponents(factor), 1]));
    case 'quotient':
      return sumExponents([
        [readExponents(node.numerator), 1],
        [readExponents(node.denominator), -1],
      ]);
    case 'root':
      return sumExponents([[readExponents(node.radicand), new Fraction(1, node.index)]]);
    case 'power': {
      const exponent = getExactValue(node.exponent);
      return exponent && sumExponents([[readExponents(node.base), exponent]]);
    }
    default:
      return null;
  }
}

/** Returns the rational exponent that turns the base into the argument, or null. */
export function getExactLogarithm({ base, argument }: LogarithmNode): Fraction | null {
  const [baseExponents, argumentExponents] = [readExponents(base), readExponents(argument)];
  const [firstEntry] = baseExponents ?? [];
  if (!firstEntry || !argumentExponents) return null;
  const [name, exponent] = firstEntry;
  const ratio = (argumentExponents.get(name) ?? new Fraction(0)).div(exponent);
  const remainder = sumExponents([
    [argumentExponents, 1],
    [baseExponents, ratio.neg()],
  ]);
  return remainder?.size === 0 ? ratio : null;
}
