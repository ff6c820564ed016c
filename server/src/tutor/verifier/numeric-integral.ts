import { createEstimate, isEstimate, multiplyEstimates, type Evaluation } from './estimate';
import type { RealFunction } from './evaluate';

const MAX_ABSCISSA = 3.25;
/** Beyond this abscissa a node is within about 1e-8 of a bound and may round onto a singularity. */
const TAIL_ABSCISSA = 2.5;
const STEP_SIZES = [1 / 4, 1 / 8, 1 / 16, 1 / 32, 1 / 64];
const CONVERGENCE_TOLERANCE = 1e-7;
const MIN_RELATIVE_ERROR = 1e-11;

interface Quadrature {
  value: number;
  /** The integral of the absolute value. */
  magnitude: number;
  /** The size of the outermost terms, which is large when the integral diverges at a bound. */
  tail: number;
}

/** Integrates by tanh-sinh quadrature. Bounds may be infinite or integrable singularities. */
export function computeIntegral(integrand: RealFunction, lower: number, upper: number): Evaluation {
  if (lower === upper) return createEstimate(0);
  if (lower > upper)
    return multiplyEstimates(createEstimate(-1), computeIntegral(integrand, upper, lower));

  let previousValue = NaN;
  for (const stepSize of STEP_SIZES) {
    const quadrature = sumNodes(integrand, lower, upper, stepSize);
    if (!quadrature) return 'unknown';
    const { value, magnitude, tail } = quadrature;
    const error = 4 * (Math.abs(value - previousValue) + tail);
    if (error <= CONVERGENCE_TOLERANCE * magnitude) {
      return createEstimate(value, error + MIN_RELATIVE_ERROR * magnitude);
    }
    previousValue = value;
  }
  return 'unknown';
}

function sumNodes(
  integrand: RealFunction,
  lower: number,
  upper: number,
  stepSize: number,
): Quadrature | null {
  const terms: number[] = [];
  for (let abscissa = -MAX_ABSCISSA; abscissa <= MAX_ABSCISSA; abscissa += stepSize) {
    const { position, weight } = getNode(abscissa, lower, upper);
    const height = integrand(createEstimate(position));
    const isOutOfRange = height === 'unknown' && Math.abs(position) > 10;
    if (isEstimate(height)) terms.push(height.value * weight * stepSize);
    else if (Math.abs(abscissa) < TAIL_ABSCISSA && !isOutOfRange) return null;
  }
  const magnitude = terms.reduce((sum, term) => sum + Math.abs(term), 0);
  const tail = Math.abs(terms[0] ?? Infinity) + Math.abs(terms.at(-1) ?? Infinity);
  return { value: terms.reduce((sum, term) => sum + term, 0), magnitude, tail };
}

/** Maps the real line onto the interval so that nodes crowd double-exponentially at its ends. */
function getNode(
  abscissa: number,
  lower: number,
  upper: number,
): { position: number; weight: number } {
  const exponent = Math.PI * Math.sinh(abscissa);
  const slope = Math.PI * Math.cosh(abscissa);
  const growth = Math.exp(exponent);
  if (lower === -Infinity && upper === Infinity) {
    return { position: Math.sinh(exponent), weight: slope * Math.cosh(exponent) };
  }
  if (upper === Infinity) return { position: lower + growth, weight: slope * growth };
  if (lower === -Infinity) return { position: upper - growth, weight: slope * growth };
  const width = upper - lower;
  return {
    position: abscissa < 0 ? lower + (width * growth) / (1 + growth) : upper - width / (1 + growth),
    weight: (width * slope * growth) / (1 + growth) ** 2,
  };
}
