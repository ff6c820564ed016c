import { getHeight, getWidth } from '../box';
import { findMinimum } from '../collections';
import type { Component, Span } from './components';

const MAX_SKEW_DEGREES = 20;
const COARSE_STEP_DEGREES = 0.5;
const FINE_STEP_DEGREES = 0.1;
/** In text heights. A longer bar is a blank, which a tilt would line up with an equals sign. */
const MAX_BAR_LENGTH = 2;
const MAX_SAMPLE_COUNT = 30_000;
/** With fewer components than this, a slightly sharper profile is chance. */
const MIN_RELIABLE_COUNT = 12;
const MIN_SIGNIFICANT_GAIN = 1.08;

/** A span counts as one point, so a bar shows its direction only in segments. */
function splitSpan({ y, left, right }: Span, maxLength: number): Span[] {
  const segmentCount = Math.ceil((right - left) / maxLength);
  const length = (right - left) / segmentCount;
  return Array.from({ length: segmentCount }, (_, index) => ({
    y,
    left: left + index * length,
    right: left + (index + 1) * length,
  }));
}

/** Returns the clockwise angle of the text lines in degrees: the one with the sharpest row profile. */
export function estimateSkew(components: readonly Component[], textHeight: number): number {
  const spans = components
    .filter(
      (component) =>
        getWidth(component) < MAX_BAR_LENGTH * textHeight ||
        getHeight(component) > 0.5 * textHeight,
    )
    .flatMap((component) => component.spans)
    .flatMap((span) => splitSpan(span, textHeight / 2));
  const stride = Math.ceil(spans.length / MAX_SAMPLE_COUNT);
  const samples = spans.filter((_, index) => index % stride === 0);
  const extent = Math.max(0, ...components.map(({ right, bottom }) => right + bottom));
  const binHeight = Math.max(1, textHeight / 8);

  function measureSharpness(degrees: number): number {
    const radians = (degrees * Math.PI) / 180;
    const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
    const bins = new Float64Array(Math.ceil((2 * extent) / binHeight) + 2);
    for (const { y, left, right } of samples) {
      const position = (extent + y * cosine - ((left + right) / 2) * sine) / binHeight;
      // Sharing each sample between two bins keeps the pixel grid from favouring 0 degrees.
      const index = Math.floor(position);
      bins[index] = (bins[index] ?? 0) + (right - left) * (1 - position + index);
      bins[index + 1] = (bins[index + 1] ?? 0) + (right - left) * (position - index);
    }
    return bins.reduce((sum, inkCount) => sum + inkCount * inkCount, 0);
  }

  function searchAngle(center: number, radius: number, step: number): number {
    const stepCount = Math.round(radius / step);
    const angles = Array.from(
      { length: 2 * stepCount + 1 },
      (_, index) => center + (index - stepCount) * step,
    );
    return findMinimum(angles, (angle) => -measureSharpness(angle)) ?? center;
  }

  const coarseAngle = searchAngle(0, MAX_SKEW_DEGREES, COARSE_STEP_DEGREES);
  const angle = searchAngle(coarseAngle, COARSE_STEP_DEGREES, FINE_STEP_DEGREES);
  const isSignificant = measureSharpness(angle) > MIN_SIGNIFICANT_GAIN * measureSharpness(0);
  return components.length >= MIN_RELIABLE_COUNT || isSignificant ? angle : 0;
}
