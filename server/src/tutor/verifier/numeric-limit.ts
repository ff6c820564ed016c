import {
  compareEstimates,
  createEstimate,
  isEstimate,
  type Estimate,
  type Evaluation,
} from './estimate';
import type { RealFunction } from './evaluate';

const FIRST_DISTANCE = 0.37;
const MIN_DISTANCE = 1e-30;
/** The second ratio gives enough samples before an overflow or a cancellation ends them. */
const DISTANCE_RATIOS = [3, 1.6];
const MAX_SAMPLE_ERROR = 1e-9;
const SAMPLE_COUNT = 5;
/** The numbers of last samples to extrapolate from. Two samples are compared directly. */
const EXTRAPOLATED_COUNTS = [SAMPLE_COUNT, 2, SAMPLE_COUNT + 2];
const CONVERGENCE_TOLERANCE = 1e-7;
const MIN_DIVERGENT_MAGNITUDE = 10;
const MIN_DIVERGENT_STEP = 0.01;

/** Returns the limit at `target`, which may be infinite, as may the result. */
export function computeLimit(
  operand: RealFunction,
  target: Estimate,
  side?: 'left' | 'right',
): Evaluation {
  if (!Number.isFinite(target.value)) {
    return extrapolateLimit((distance) =>
      operand(createEstimate(Math.sign(target.value) / distance)),
    );
  }
  const approachFrom = (direction: number): Evaluation =>
    extrapolateLimit((distance) =>
      operand(createEstimate(target.value + direction * distance, target.error)),
    );
  if (side) return approachFrom(side === 'left' ? -1 : 1);

  const left = approachFrom(-1);
  const right = approachFrom(1);
  if (left === 'unknown' || right === 'unknown') return 'unknown';
  // At the edge of the domain, the limit is the one-sided limit.
  if (left === 'undefined') return right;
  if (right === 'undefined') return left;
  return compareEstimates(left, right) === 'different' ? 'undefined' : right;
}

function extrapolateLimit(evaluateAtDistance: (distance: number) => Evaluation): Evaluation {
  for (const ratio of DISTANCE_RATIOS) {
    const limit = extrapolateSamples(evaluateAtDistance, ratio);
    if (limit !== 'unknown') return limit;
  }
  return 'unknown';
}

function extrapolateSamples(
  evaluateAtDistance: (distance: number) => Evaluation,
  ratio: number,
): Evaluation {
  const samples: Estimate[] = [];
  for (let distance = FIRST_DISTANCE; distance > MIN_DISTANCE; distance /= ratio) {
    const sample = evaluateAtDistance(distance);
    if (sample === 'undefined' && samples.length === 0) continue;
    if (!isEstimate(sample) || !isAccurate(sample)) {
      if (samples.length < SAMPLE_COUNT) return 'unknown';
      break;
    }
    samples.push(sample);
  }
  if (samples.length === 0) return 'undefined';
  if (samples.length < SAMPLE_COUNT) return 'unknown';

  const closest = samples.slice(-SAMPLE_COUNT);
  const values = closest.map((sample) => sample.value);
  if (isDivergent(values)) return { value: Math.sign(values[0] ?? 0) * Infinity, error: 0 };
  // Extrapolation suits an error that is a power series, and spoils an exponentially small one.
  const best = EXTRAPOLATED_COUNTS.map((count) => {
    const window = samples.slice(-count).map((sample) => sample.value);
    return measureChange(
      applyRichardson(window.slice(0, -1), ratio),
      applyRichardson(window.slice(1), ratio),
    );
  }).reduce((first, second) => (second.error < first.error ? second : first));
  const { value } = best;
  const error = 10 * (best.error + Math.max(...closest.map((sample) => sample.error)));
  return error <= CONVERGENCE_TOLERANCE * Math.max(1, Math.abs(value))
    ? createEstimate(value, error)
    : 'unknown';
}

function measureChange(earlier: number, later: number): Estimate {
  return { value: later, error: Math.abs(later - earlier) };
}

function isAccurate({ value, error }: Estimate): boolean {
  return error <= MAX_SAMPLE_ERROR * Math.max(1, Math.abs(value));
}

/** True when `values` move away from 0 by steps that do not shrink. */
function isDivergent(values: number[]): boolean {
  const direction = Math.sign(values[0] ?? 0);
  const steps = values.slice(1).map((value, index) => direction * (value - (values[index] ?? 0)));
  const lastMagnitude = Math.abs(values.at(-1) ?? 0);
  return (
    lastMagnitude > MIN_DIVERGENT_MAGNITUDE &&
    lastMagnitude > 1.01 * Math.abs(values[0] ?? 0) &&
    steps.every(
      (step, index) => step > MIN_DIVERGENT_STEP && step >= 0.99 * (steps[index - 1] ?? 0),
    )
  );
}

/** Extrapolates values sampled at distances that shrink by `ratio` to distance 0. */
function applyRichardson(values: number[], ratio: number, order = 1): number {
  if (values.length <= 1) return values[0] ?? NaN;
  const weight = ratio ** order;
  const improved = values
    .slice(1)
    .map((value, index) => (weight * value - (values[index] ?? 0)) / (weight - 1));
  return applyRichardson(improved, ratio, order + 1);
}
