import Complex from 'complex.js';

/** Coefficients from the constant term up, with no leading zero. The zero polynomial is empty. */
export type Polynomial = number[];

const CANCELLATION_TOLERANCE = 1e-13;
const MAX_BISECTION_COUNT = 200;
const MAX_ITERATION_COUNT = 200;

/** Returns 0 when the terms cancel to within rounding error, as in 0.1 + 0.2 - 0.3. */
function addCoefficients(left: number, right: number): number {
  const sum = left + right;
  return Math.abs(sum) <= CANCELLATION_TOLERANCE * Math.abs(left) ? 0 : sum;
}

export function addPolynomials(left: Polynomial, right: Polynomial): Polynomial {
  const [longer, shorter] = left.length >= right.length ? [left, right] : [right, left];
  const sum = longer.map((coefficient, index) => addCoefficients(coefficient, shorter[index] ?? 0));
  while (sum.at(-1) === 0) sum.pop();
  return sum;
}

export function multiplyPolynomials(left: Polynomial, right: Polynomial): Polynomial {
  if (left.length === 0 || right.length === 0) return [];
  const product = new Array<number>(left.length + right.length - 1).fill(0);
  left.forEach((leftCoefficient, leftIndex) => {
    right.forEach((rightCoefficient, rightIndex) => {
      const index = leftIndex + rightIndex;
      product[index] = addCoefficients(product[index] ?? 0, leftCoefficient * rightCoefficient);
    });
  });
  return product;
}

function evaluatePolynomial(polynomial: Polynomial, position: number): number {
  return polynomial.reduceRight(
    (sum, coefficient) => addCoefficients(sum * position, coefficient),
    0,
  );
}

/** Returns a number that exceeds the modulus of every root (Fujiwara's bound). */
function getRootBound(polynomial: Polynomial): number {
  const degree = polynomial.length - 1;
  const leading = polynomial[degree] ?? 1;
  const radii = polynomial
    .slice(0, degree)
    .map((coefficient, index) => Math.abs(coefficient / leading) ** (1 / (degree - index)));
  return 2.5 * Math.max(...radii) || 1;
}

/** Returns the distinct real roots in ascending order, multiple roots included. */
export function findRealRoots(polynomial: Polynomial): number[] {
  const [constant = 0, slope = 0] = polynomial;
  if (polynomial.length <= 1) return [];
  if (polynomial.length === 2) return [-constant / slope];

  // The polynomial is monotonic between consecutive roots of its derivative.
  const derivative = polynomial.slice(1).map((coefficient, index) => coefficient * (index + 1));
  const bound = getRootBound(polynomial);
  const separators = [...new Set([-bound, ...findRealRoots(derivative), 0, bound])];
  return findSignChanges(
    (position) => evaluatePolynomial(polynomial, position),
    separators.sort((left, right) => left - right),
  );
}

/**
 * Returns the points of the ascending `grid` where `compute` is 0, and a bisected point between
 * each pair of neighbours where its sign changes. `compute` returns NaN where it has no value.
 */
export function findSignChanges(compute: (position: number) => number, grid: number[]): number[] {
  const signs = grid.map((position) => Math.sign(compute(position)));
  return grid.flatMap((position, index) => {
    const sign = signs[index] ?? NaN;
    if (sign === 0) return [position];
    const next = grid[index + 1];
    return next !== undefined && signs[index + 1] === -sign
      ? [bisectInterval(compute, position, next, sign)]
      : [];
  });
}

function bisectInterval(
  compute: (position: number) => number,
  start: number,
  end: number,
  startSign: number,
): number {
  let [lower, upper] = [start, end];
  for (let count = 0; count < MAX_BISECTION_COUNT; count++) {
    const middle = (lower + upper) / 2;
    if (middle === lower || middle === upper) break;
    const sign = Math.sign(compute(middle));
    if (sign === startSign) lower = middle;
    else if (sign === -startSign) upper = middle;
    else return middle;
  }
  return lower;
}

/** Returns every root, with multiplicity, by the Durand-Kerner method. */
export function findComplexRoots(polynomial: Polynomial): Complex[] {
  const degree = polynomial.length - 1;
  const [constant = 0, slope = 0, leading = 0] = polynomial;
  if (degree < 1) return [];
  if (constant === 0) return [Complex.ZERO, ...findComplexRoots(polynomial.slice(1))];
  if (degree === 2) {
    const discriminant = addCoefficients(slope * slope, -4 * leading * constant);
    const root = new Complex(discriminant, 0).sqrt().mul(slope < 0 ? -1 : 1);
    const scaledRoot = root.add(slope).div(-2);
    return [scaledRoot.div(leading), new Complex(constant, 0).div(scaledRoot)];
  }

  const radius = getRootBound(polynomial);
  const roots = Array.from(
    { length: degree },
    (_, index) => new Complex({ abs: radius, arg: 0.4 + (2 * Math.PI * index) / degree }),
  );
  for (let count = 0, hasConverged = false; count < MAX_ITERATION_COUNT && !hasConverged; count++) {
    hasConverged = true;
    for (const [index, root] of roots.entries()) {
      const value = polynomial.reduceRight((sum, term) => sum.mul(root).add(term), Complex.ZERO);
      const divisor = roots.reduce(
        (product, other, otherIndex) =>
          otherIndex === index ? product : product.mul(root.sub(other)),
        new Complex(polynomial[degree] ?? 1, 0),
      );
      const correction = value.div(divisor);
      roots[index] = root.sub(correction);
      hasConverged &&= correction.abs() <= 1e-13 * root.abs();
    }
  }
  return roots;
}
