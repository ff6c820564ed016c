import type { Area } from '../core/method';
import { formatSigned, type Random } from '../core/random';
import { DECOMPOSITION_METHOD } from './decomposition-method';
import { solveApproximationProblem } from './derivatives/approximate-value';
import { solveDerivativeProblem } from './derivatives/differentiate';
import { solveGivenValueProblem, solveInverseSlopeProblem } from './derivatives/given-values';
import { solveStationaryProblem } from './derivatives/stationary-points';
import { solveRegionProblem } from './integrals/regions';
import { solveInitialValueProblem } from './integrals/solve-initial-value';
import { solveIntegralProblem } from './integrals/solve-integral';
import { solvePiecewiseValueProblem } from './limits/piecewise-value';
import { solveLimitProblem } from './limits/solve-limit';

function pickBinomial(random: Random): string {
  return `${random.pickInteger(2, 6)}x ${formatSigned(random.pickNonZero(7))}`;
}

function pickPolynomial(random: Random): string {
  const leadingTerm = `${random.pickInteger(2, 6)}x^${random.pickInteger(2, 4)}`;
  return `${leadingTerm} ${random.pickItem(['+', '-'])} ${pickBinomial(random)}`;
}

function pickFunction(random: Random): string {
  return random.pickItem(['sin x', 'cos x', 'e^x', 'ln x']);
}

function generateLimit(random: Random): string {
  const root = random.pickInteger(1, 9);
  return random.pickItem([
    `lim_(x->${root}) (x^2 - ${root * root})/(x - ${root})`,
    `lim_(x->∞) (${pickBinomial(random)})/(${pickBinomial(random)})`,
    `lim_(x->0) sin(${root + 1}x)/x`,
  ]);
}

export const CALCULUS_AREA: Area = {
  lineMethods: [DECOMPOSITION_METHOD],
  textMethods: [
    solveStationaryProblem,
    solveGivenValueProblem,
    solveInverseSlopeProblem,
    solveApproximationProblem,
    solveDerivativeProblem,
    solveInitialValueProblem,
    solveIntegralProblem,
    solveRegionProblem,
    solveLimitProblem,
    solvePiecewiseValueProblem,
  ],
  generators: {
    limits: generateLimit,
    derivatives: (random) => `d/dx (${pickPolynomial(random)})`,
    'product-and-quotient-rules': (random) =>
      random.pickItem([
        `d/dx (x^${random.pickInteger(2, 5)} ${pickFunction(random)})`,
        `d/dx ((${pickBinomial(random)})/(x^2 + ${random.pickInteger(1, 9)}))`,
      ]),
    'chain-rule': (random) => {
      const inner = pickBinomial(random);
      return `d/dx (${random.pickItem([`(${inner})^${random.pickInteger(3, 7)}`, `sin(${inner})`, `e^(${inner})`])})`;
    },
    integrals: (random) => `∫ (${pickPolynomial(random)}) dx`,
    'definite-integrals': (random) =>
      `∫_(${random.pickInteger(0, 1)})^(${random.pickInteger(2, 4)}) (${3 * random.pickInteger(1, 3)}x^2 ${formatSigned(random.pickNonZero(7))}) dx`,
    'integration-by-substitution': (random) => {
      const inner = `x^2 + ${random.pickInteger(1, 9)}`;
      return `∫ 2x ${random.pickItem([`(${inner})^${random.pickInteger(3, 6)}`, `cos(${inner})`, `e^(${inner})`])} dx`;
    },
    'integration-by-parts': (random) => `∫ ${random.pickInteger(2, 6)}x ${pickFunction(random)} dx`,
  },
};
