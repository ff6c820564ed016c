import { createRange } from './geometry';

export interface Scale {
  minimum: number;
  maximum: number;
  step: number;
  ticks: number[];
  /** Maps a value to a distance in points from the minimum's position. */
  getOffset(value: number): number;
}

export interface ScaleOptions {
  /** In points. */
  length: number;
  maxIntervalCount: number;
  /** The least distance between the values and the ends, as a fraction of the values' span. */
  margin: number;
}

/** Rounds up to 1, 2 or 5 times a power of ten. */
function roundStep(rawStep: number): number {
  const power = 10 ** Math.floor(Math.log10(rawStep));
  return power * ([1, 2, 5].find((factor) => factor * power >= rawStep * (1 - 1e-9)) ?? 10);
}

/** Returns the values' range, widened when all values are the same at display precision. */
function getExtent(values: number[]): [minimum: number, maximum: number] {
  const minimum = values.length > 0 ? Math.min(...values) : 0;
  const maximum = values.length > 0 ? Math.max(...values) : 0;
  const magnitude = Math.max(Math.abs(minimum), Math.abs(maximum));
  if (maximum - minimum > Math.max(magnitude * 1e-9, 1e-100)) return [minimum, maximum];
  const isSmall = magnitude > 1e-100 && magnitude < 1;
  const radius = isSmall ? magnitude : Math.max(3, magnitude * 1e-6);
  return [minimum - radius, maximum + radius];
}

/** Creates a linear scale that covers `values` and ends on round ticks. */
export function createScale(values: number[], options: ScaleOptions): Scale {
  const [lowest, highest] = getExtent(values);
  const margin = (highest - lowest) * options.margin;
  const roundedStep = roundStep((highest - lowest + 2 * margin) / options.maxIntervalCount);
  const step = values.every(Number.isInteger) ? Math.max(roundedStep, 1) : roundedStep;
  // A margin does not add negative numbers to data that has none.
  const start = lowest >= 0 && values.length > 1 ? Math.max(lowest - margin, 0) : lowest - margin;
  const firstIndex = Math.floor(start / step + 1e-9);
  const lastIndex = Math.ceil((highest + margin) / step - 1e-9);
  const [minimum, maximum] = [firstIndex * step, lastIndex * step];
  return {
    minimum,
    maximum,
    step,
    ticks: createRange(lastIndex - firstIndex + 1).map((index) => (firstIndex + index) * step),
    getOffset: (value) => ((value - minimum) / (maximum - minimum)) * options.length,
  };
}

/** Formats a number without floating-point noise, and with a true minus sign. */
export function formatValue(value: number): string {
  const rounded = Number(value.toPrecision(12));
  const text = Math.abs(rounded) >= 1e9 ? rounded.toExponential() : String(rounded);
  return text.replace('e+', 'e').replaceAll('-', '−');
}
