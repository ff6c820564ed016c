import {
  createEstimate,
  isEstimate,
  negateEstimate,
  type Estimate,
  type Evaluation,
} from './estimate';
import type { RealFunction } from './evaluate';

const MAX_ABSCISSA = 4;
/** Beyond this abscissa a node is within about 1e-8 of a bound and may round onto a singularity. */
const TAIL_ABSCISSA = 2.5;
const STEP_SIZES = [1 / 4, 1 / 8, 1 / 16, 1 / 32, 1 / 64, 1 / 128];
const CONVERGENCE_TOLERANCE = 1e-7;
const MIN_RELATIVE_ERROR = 1e-11;
/** A term this much smaller than the sum so far lets the next one underflow unnoticed. */
const NEGLIGIBLE_RATIO = 1e-20;
/** These bound the bisection of an interval that has corners or many oscillations. */
const MAX_BISECTED_WIDTH = 1000;
const MAX_PIECE_COUNT = 80;
const PIECE_STEP_SIZES = [1 / 4, 1 / 8, 1 / 16];

interface Quadrature {
  value: number;
  /** The integral of the absolute value. */
  magnitude: number;
  /** The size of the outermost terms, which is large when the integral diverges at a bound. */
  tail: number;
}

type Interval = [lower: number, upper: number];

interface Piece extends Quadrature, Estimate {
  interval: Interval;
}

/** Integrates by tanh-sinh quadrature. Bounds may be infinite or integrable singularities. */
export function computeIntegral(integrand: RealFunction, lower: number, upper: number): Evaluation {
  if (lower === upper) return createEstimate(0);
  if (lower > upper) return negateEstimate(computeIntegral(integrand, upper, lower));

  const whole = refineQuadrature(integrand, [lower, upper], STEP_SIZES);
  if (!whole) return 'unknown';
  const tolerance = CONVERGENCE_TOLERANCE * whole.magnitude;
  const isRoughInside =
    whole.error > tolerance &&
    whole.tail < tolerance / MAX_PIECE_COUNT &&
    upper - lower <= MAX_BISECTED_WIDTH;
  const result = isRoughInside ? bisectInterval(integrand, whole, tolerance) : whole;
  return result && result.error <= tolerance
    ? createEstimate(result.value, result.error + MIN_RELATIVE_ERROR * whole.magnitude)
    : 'unknown';
}

/** Halves the step size until two successive sums agree, and returns the last sum. */
function refineQuadrature(
  integrand: RealFunction,
  interval: Interval,
  stepSizes: number[],
): Piece | null {
  let piece: Piece | null = null;
  for (const stepSize of stepSizes) {
    const quadrature = sumNodes(integrand, interval, stepSize);
    if (!quadrature) return null;
    const change: number = piece ? Math.abs(quadrature.value - piece.value) : Infinity;
    piece = { ...quadrature, interval, error: 4 * (change + quadrature.tail) };
    if (piece.error <= (CONVERGENCE_TOLERANCE * piece.magnitude) / MAX_PIECE_COUNT) break;
  }
  return piece;
}

/** Splits the piece with the largest error until the errors add up to less than `tolerance`. */
function bisectInterval(integrand: RealFunction, whole: Piece, tolerance: number): Estimate | null {
  const pieces = [whole];
  while (pieces.length < MAX_PIECE_COUNT) {
    const [lower, upper] = pieces.pop()?.interval ?? whole.interval;
    const middle = (lower + upper) / 2;
    for (const half of [
      [lower, middle],
      [middle, upper],
    ] satisfies Interval[]) {
      const piece = refineQuadrature(integrand, half, PIECE_STEP_SIZES);
      if (!piece) return null;
      pieces.push(piece);
    }
    pieces.sort((first, second) => first.error - second.error);
    const error = pieces.reduce((sum, piece) => sum + piece.error, 0);
    // Two sums across a corner can agree by chance, so the error is reported at its bound.
    if (error <= tolerance / MAX_PIECE_COUNT)
      return { value: pieces.reduce((sum, piece) => sum + piece.value, 0), error: tolerance };
  }
  return null;
}

function sumNodes(
  integrand: RealFunction,
  [lower, upper]: Interval,
  stepSize: number,
): Quadrature | null {
  const quadrature = { value: 0, magnitude: 0, tail: 0 };
  // Each half runs outwards from the middle, so that an underflow follows a negligible term.
  for (const direction of [1, -1]) {
    let lastTerm = Infinity;
    for (
      let distance = direction > 0 ? 0 : stepSize;
      distance <= MAX_ABSCISSA;
      distance += stepSize
    ) {
      const { position, weight } = getNode(direction * distance, lower, upper);
      const height = integrand(createEstimate(position));
      if (isEstimate(height)) {
        const term = height.value * weight * stepSize;
        lastTerm = Math.abs(term);
        quadrature.value += term;
        quadrature.magnitude += lastTerm;
        continue;
      }
      const isOutOfRange =
        height === 'unknown' &&
        (Math.abs(position) > 10 || lastTerm < NEGLIGIBLE_RATIO * quadrature.magnitude);
      if (distance < TAIL_ABSCISSA && !isOutOfRange) return null;
    }
    quadrature.tail += lastTerm;
  }
  return quadrature;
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
