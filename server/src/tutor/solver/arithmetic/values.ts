import type Fraction from 'fraction.js';

export function sumValues(values: Fraction[]): Fraction {
  return values.reduce((sum, value) => sum.add(value));
}

/** Returns the least and the greatest of `values`, which must not be empty. */
export function getExtremes(values: Fraction[]): [min: Fraction, max: Fraction] {
  return [
    values.reduce((min, value) => (value.lt(min) ? value : min)),
    values.reduce((max, value) => (value.gt(max) ? value : max)),
  ];
}
