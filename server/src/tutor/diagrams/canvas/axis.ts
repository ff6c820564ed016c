import { type Canvas, measureText } from './canvas';
import { drawTextIfFree, TICK_LABEL_STYLE } from './labels';
import { formatValue, type Scale } from './scale';

const LABEL_SPACING = 8;

/** Draws the tick marks of a horizontal axis at y = 0. */
export function drawTickMarks(canvas: Canvas, scale: Scale): void {
  for (const tick of scale.ticks) {
    const x = scale.getOffset(tick);
    canvas.drawLine(
      [
        [x, -5],
        [x, 5],
      ],
      { stroke: 'muted', strokeWidth: 1.4 },
    );
  }
}

/** Labels as many evenly spaced ticks as fit. Call it last, since it avoids what is already drawn. */
export function drawTickLabels(canvas: Canvas, scale: Scale, y: number): void {
  const widths = scale.ticks.map((tick) => measureText(formatValue(tick), TICK_LABEL_STYLE));
  const tickSpacing = scale.getOffset(scale.minimum + scale.step);
  const minimumStride = (Math.max(...widths) + LABEL_SPACING) / tickSpacing;
  const stride = [1, 2, 5].find((candidate) => candidate >= minimumStride) ?? 10;
  for (const tick of scale.ticks) {
    if (Math.round(tick / scale.step) % stride !== 0) continue;
    drawTextIfFree(canvas, formatValue(tick), [scale.getOffset(tick), y], TICK_LABEL_STYLE);
  }
}
