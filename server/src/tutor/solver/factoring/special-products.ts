import { SPECIAL_PRODUCT_TEXT } from '../../locales/factoring/special-products';
import {
  createDifference,
  createNegation,
  createPower,
  createProduct,
  createRational,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isNegative } from '../../math/rational';
import { dividePolynomials } from '../polynomials/divisibility';
import {
  addPolynomials,
  arePolynomialsEqual,
  createPolynomial,
  getLeadingCoefficient,
  getMonomialRoot,
  multiplyMonomials,
  negateMonomial,
  raisePolynomial,
  subtractPolynomials,
  type Polynomial,
} from '../polynomials/polynomial';
import { writeMonomial, writePolynomial } from '../polynomials/polynomial-tree';
import { listPartitions, writeFactors, type Split } from './technique';

function writeSquare(base: Expression): Expression {
  return createPower(base, createRational(2));
}

/** Returns the binomial or monomial whose square is `polynomial`, or null. */
function getSquareRoot(polynomial: Polynomial): Polynomial | null {
  const [first, middle, last] = polynomial;
  const a = first && getMonomialRoot(first, 2);
  if (!a || !middle) return a ? [a] : null;
  const b = last && getMonomialRoot(last, 2);
  if (!b) return null;
  const root = [a, isNegative(middle.coefficient) ? negateMonomial(b) : b];
  return arePolynomialsEqual(raisePolynomial(root, 2), polynomial) ? root : null;
}

function splitSquares(first: Polynomial, second: Polynomial): Split {
  const [a, b] = [writePolynomial(first), writePolynomial(second)];
  const factors =
    first.length + second.length === 2
      ? [
          [...first, ...second.map(negateMonomial)],
          [...first, ...second],
        ]
      : [subtractPolynomials(first, second), addPolynomials(first, second)];
  const parameters = { a, b };
  return {
    factors,
    steps: [
      {
        result: createDifference(writeSquare(a), writeSquare(b)),
        text: SPECIAL_PRODUCT_TEXT.writeAsSquares,
        parameters,
      },
      { result: writeFactors(factors), text: SPECIAL_PRODUCT_TEXT.differenceOfSquares, parameters },
    ],
  };
}

/** a² - b², where a and b may be binomials whose squares are written out. */
export function factorDifferenceOfSquares(polynomial: Polynomial): Split | null {
  if (![2, 4, 6].includes(polynomial.length)) return null;
  for (const groups of listPartitions(polynomial)) {
    const [added, subtracted] = isNegative(getLeadingCoefficient(groups[0]))
      ? [groups[1], groups[0]]
      : groups;
    const [a, b] = [getSquareRoot(added), getSquareRoot(subtracted.map(negateMonomial))];
    if (a && b) return splitSquares(a, b);
  }
  return null;
}

/** x⁴ + x² + 1 is (x² + 1)² - x². */
export function factorByCompletingSquare(polynomial: Polynomial): Split | null {
  const [first, last] = [polynomial[0], polynomial.at(-1)];
  const [a, b] = [first && getMonomialRoot(first, 2), last && getMonomialRoot(last, 2)];
  if (!a || !b || polynomial.length > 3) return null;
  for (const binomial of [
    [a, b],
    [a, negateMonomial(b)],
  ]) {
    const square = raisePolynomial(binomial, 2);
    const excess = subtractPolynomials(square, polynomial);
    const root = excess.length === 1 ? getSquareRoot(excess) : null;
    if (!root) continue;
    const { steps, factors } = splitSquares(binomial, root);
    const term = writePolynomial(excess);
    const result = createDifference(writePolynomial(square), term);
    return {
      factors,
      steps: [
        { result, text: SPECIAL_PRODUCT_TEXT.completeSquare, parameters: { term } },
        ...steps,
      ],
    };
  }
  return null;
}

/** a³ + b³ and a³ - b³. */
export function factorCubes(polynomial: Polynomial): Split | null {
  const [a, b] = polynomial.length === 2 ? polynomial.map((term) => getMonomialRoot(term, 3)) : [];
  if (!a || !b) return null;
  const isDifference = isNegative(b.coefficient);
  const parameters = {
    a: writeMonomial(a),
    b: writeMonomial(isDifference ? negateMonomial(b) : b),
  };
  const writeCube = (base: Expression): Expression => createPower(base, createRational(3));
  const factors = [
    [a, b],
    [multiplyMonomials(a, a), negateMonomial(multiplyMonomials(a, b)), multiplyMonomials(b, b)],
  ];
  const secondCube = writeCube(parameters.b);
  return {
    factors,
    steps: [
      {
        result: createSum([
          writeCube(parameters.a),
          isDifference ? createNegation(secondCube) : secondCube,
        ]),
        text: SPECIAL_PRODUCT_TEXT.writeAsCubes,
        parameters,
      },
      {
        result: writeFactors(factors),
        text: isDifference
          ? SPECIAL_PRODUCT_TEXT.differenceOfCubes
          : SPECIAL_PRODUCT_TEXT.sumOfCubes,
        parameters,
      },
    ],
  };
}

/** a² + 2ab + b² and a² - 2ab + b². */
export function factorPerfectSquare(polynomial: Polynomial): Split | null {
  const root = polynomial.length === 3 ? getSquareRoot(polynomial) : null;
  const [first, second] = root ?? [];
  if (!root || !first || !second) return null;
  const isDifference = isNegative(second.coefficient);
  const [a, b] = [
    writeMonomial(first),
    writeMonomial(isDifference ? negateMonomial(second) : second),
  ];
  const middle = createProduct([createRational(2), a, b], 'dot');
  return {
    factors: [root, root],
    steps: [
      {
        result: createSum([
          writeSquare(a),
          isDifference ? createNegation(middle) : middle,
          writeSquare(b),
        ]),
        text: SPECIAL_PRODUCT_TEXT.recognizePerfectSquare,
        parameters: { a, b },
      },
      { result: writeSquare(writePolynomial(root)), text: SPECIAL_PRODUCT_TEXT.perfectSquare },
    ],
  };
}

/** a⁵ + b⁵, a⁵ - b⁵ and the same with seventh powers. */
export function factorOddPowers(polynomial: Polynomial): Split | null {
  for (const exponent of polynomial.length === 2 ? [5, 7] : []) {
    const [a, b] = polynomial.map((term) => getMonomialRoot(term, exponent));
    if (!a || !b) continue;
    const factors = [
      [a, b],
      dividePolynomials(createPolynomial(polynomial), createPolynomial([a, b])).quotient,
    ];
    const parameters = { exponent, factor: writePolynomial([a, b]) };
    return {
      factors,
      steps: [{ result: writeFactors(factors), text: SPECIAL_PRODUCT_TEXT.oddPowers, parameters }],
    };
  }
  return null;
}

/** a² + b² + c² + 2ab + 2bc + 2ca. */
export function factorTrinomialSquare(polynomial: Polynomial): Split | null {
  const roots =
    polynomial.length === 6 ? polynomial.flatMap((term) => getMonomialRoot(term, 2) ?? []) : [];
  const [a, b, c] = roots;
  if (!a || !b || !c) return null;
  const root = [b, negateMonomial(b)]
    .flatMap((second) => [c, negateMonomial(c)].map((third) => [a, second, third]))
    .find((candidate) => arePolynomialsEqual(raisePolynomial(candidate, 2), polynomial));
  if (!root) return null;
  const base = writePolynomial(root);
  const text = SPECIAL_PRODUCT_TEXT.squareOfTrinomial;
  return {
    factors: [root, root],
    steps: [{ result: writeSquare(base), text, parameters: { root: base } }],
  };
}
