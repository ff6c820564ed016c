import type { Canvas } from '../canvas/canvas';
import { createRange, DOWN, UP } from '../canvas/geometry';
import { drawLabelToward, drawTextIfFree, TICK_LABEL_STYLE } from '../canvas/labels';
import { getFillColor } from '../canvas/marks';
import type { DiagramOfType } from '../diagram-schema';

const BAR_HEIGHT = 30;
const FRACTION_BAR_WIDTH = 252;
const PERCENT_BAR_WIDTH = 270;

/** Every whole has the same width and its own row, so that bars can be compared by length. */
export function drawFractionBars(canvas: Canvas, { bars }: DiagramOfType<'fractionBars'>): void {
  let y = 0;
  bars.forEach(({ numerator, denominator }, barIndex) => {
    canvas.drawText(`${numerator}/${denominator}`, [-8, y + BAR_HEIGHT / 2], { anchor: 'end' });
    const partWidth = FRACTION_BAR_WIDTH / denominator;
    const gap = Math.min(2.5, partWidth / 5);
    const wholeCount = Math.max(Math.ceil(numerator / denominator), 1);
    for (const wholeIndex of createRange(wholeCount)) {
      for (const partIndex of createRange(denominator)) {
        const isFilled = wholeIndex * denominator + partIndex < numerator;
        canvas.drawRectangle(
          { x: partIndex * partWidth, y, width: partWidth - gap, height: BAR_HEIGHT },
          { fill: isFilled ? getFillColor(barIndex) : 'border' },
          Math.min(4, partWidth / 4),
        );
      }
      y += BAR_HEIGHT + 4;
    }
    y += 10;
  });
}

export function drawPercentBar(canvas: Canvas, diagram: DiagramOfType<'percentBar'>): void {
  const maximumPercent = Math.max(diagram.percent, 100);
  const getX = (percent: number): number => (percent / maximumPercent) * PERCENT_BAR_WIDTH;

  for (const index of createRange(Math.ceil(maximumPercent / 10))) {
    const start = index * 10;
    const drawSegment = (end: number, fill: 'border' | 'primary' | 'accent'): void => {
      const width = Math.max(getX(Math.min(end, start + 10) - start) - 2, 1);
      canvas.drawRectangle({ x: getX(start) + 1, y: 0, width, height: BAR_HEIGHT }, { fill }, 3);
    };
    if (start < 100) drawSegment(100, 'border');
    if (start < diagram.percent) drawSegment(diagram.percent, start < 100 ? 'primary' : 'accent');
  }

  const marks = [
    [100, '100%', diagram.wholeLabel, 'foreground'],
    [diagram.percent, diagram.percentLabel, diagram.partLabel, 'highlight'],
  ] as const;
  for (const [percent, percentLabel, amountLabel, color] of marks) {
    const x = getX(percent);
    canvas.drawLine(
      [
        [x, -5],
        [x, BAR_HEIGHT + 5],
      ],
      { stroke: color },
    );
    drawLabelToward(canvas, percentLabel, [x, -2], UP, { color });
    drawLabelToward(canvas, amountLabel, [x, BAR_HEIGHT + 2], DOWN, { color });
  }
  drawTextIfFree(canvas, '0%', [0, -17], TICK_LABEL_STYLE);
  drawTextIfFree(canvas, '0', [0, BAR_HEIGHT + 17], TICK_LABEL_STYLE);
}
