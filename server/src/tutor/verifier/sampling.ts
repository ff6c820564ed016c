import type { Line } from '../math/expression';
import { containsNode } from '../math/tree';
import { findBreakpoints, getIntervalSamples } from './critical-points';
import { createEstimate } from './estimate';
import type { Scope } from './evaluate';
import { assumesPositiveVariables } from './line-features';

export interface Sample {
  scope: Scope;
  /** True when every variable is positive. */
  isPositive: boolean;
}

/** A comparison needs this many samples that agree. */
export const MIN_MATCH_COUNT = 3;

/** Unrelated values, so that no school expression has a zero or a coincidence at them. */
const MAGNITUDES = [
  1.3719043, 0.4318257, 2.7390611, 0.8126493, 3.9152877, 1.9046329, 0.2573981, 5.2831147, 0.6689213,
  2.2167539, 7.4409683,
];
/** At these scales a term such as 1e-20 or 1e20·x is not lost in the rounding of its neighbours. */
const TINY_SCALE = 1e-40;
const HUGE_SCALE = 1e40;
const FALLBACK_SCALES = [0.001, 0.1, 1, 10, 1000, -1];

function getMagnitude(sampleIndex: number, variableIndex: number): number {
  const magnitude = MAGNITUDES[(sampleIndex + 3 * variableIndex) % MAGNITUDES.length] ?? 1;
  return magnitude + 0.0137 * variableIndex;
}

function createSample(variables: string[], getValue: (variableIndex: number) => number): Sample {
  const scope: Record<string, Scope[string]> = {};
  let isPositive = true;
  variables.forEach((name, index) => {
    const value = getValue(index);
    scope[name] = createEstimate(value);
    isPositive &&= value > 0;
  });
  return { scope, isPositive };
}

export function createScaledSample(variables: string[], sampleIndex: number, scale = 1): Sample {
  return createSample(variables, (index) => scale * getMagnitude(sampleIndex, index));
}

/** Returns deterministic samples of both signs, on each side of every corner and domain edge. */
export function createSamples(variables: string[], lines: Line[]): Sample[] {
  const samples = [0, 1, 2].map((sampleIndex) => createScaledSample(variables, sampleIndex));
  samples.push(createScaledSample(variables, 3, -1));
  if (variables.length > 1) {
    samples.push(createSample(variables, (index) => (-1) ** index * getMagnitude(4, index)));
  }
  if (!lines.some(isPiecewise)) return samples;

  const { scope } = createScaledSample(variables, 5);
  for (const [variableIndex, variable] of variables.entries()) {
    const breakpoints = lines.flatMap((line) => findBreakpoints(line, variable, scope));
    for (const position of getIntervalSamples(breakpoints)) {
      samples.push(
        createSample(variables, (index) =>
          index === variableIndex ? position : getMagnitude(5, index),
        ),
      );
    }
  }
  return samples;
}

/** Returns samples that can reveal a difference but are too coarse to count as a match. */
export function createExtremeSamples(variables: string[]): Sample[] {
  const hugeSamples = variables.map((_, hugeIndex) =>
    createSample(
      variables,
      (index) => getMagnitude(0, index) * (index === hugeIndex ? HUGE_SCALE : 1),
    ),
  );
  return [createScaledSample(variables, 0, TINY_SCALE), ...hugeSamples];
}

/** Returns more samples for narrow domains, the last of them integers for factorials. */
export function createFallbackSamples(variables: string[]): Sample[] {
  const scaledSamples = FALLBACK_SCALES.flatMap((scale) =>
    [6, 7, 8, 9, 10].map((sampleIndex) => createScaledSample(variables, sampleIndex, scale)),
  );
  const integerSamples = [7, 10, 13, 14].map((first) =>
    createSample(variables, (index) => first - 2 * index),
  );
  return [...scaledSamples, ...integerSamples];
}

function isPiecewise(line: Line): boolean {
  return (
    assumesPositiveVariables(line) ||
    containsNode(line, (node) => node.kind === 'call' && node.name === 'abs')
  );
}
