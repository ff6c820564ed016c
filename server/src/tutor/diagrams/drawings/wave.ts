import type { Canvas } from '../canvas/canvas';
import { createRange, DOWN, LEFT, type Point, UP } from '../canvas/geometry';
import { drawLabelToward } from '../canvas/labels';
import { drawArrow, drawDimension, GUIDE_STYLE } from '../canvas/marks';
import type { DiagramOfType } from '../diagram-schema';

const AMPLITUDE = 40;
const SAMPLES_PER_CYCLE = 32;

export function drawWave(canvas: Canvas, wave: DiagramOfType<'wave'>): void {
  const width = wave.amplitudeLabel === '' ? 290 : 220;
  const wavelength = width / wave.cycleCount;
  const sampleCount = Math.round(wave.cycleCount * SAMPLES_PER_CYCLE);
  const points = createRange(sampleCount + 1).map((index): Point => {
    const x = (index / sampleCount) * width;
    return [x, -AMPLITUDE * Math.sin((2 * Math.PI * x) / wavelength)];
  });
  canvas.drawLine(
    [
      [-10, 0],
      [width + 4, 0],
    ],
    GUIDE_STYLE,
  );
  canvas.drawLine(points, { stroke: 'primaryText', strokeWidth: 3 });

  const firstCrestX = wavelength / 4;
  if (wave.wavelengthLabel !== '') {
    const y = -AMPLITUDE - 11;
    drawDimension(
      canvas,
      [
        [firstCrestX, y],
        [firstCrestX + wavelength, y],
      ],
      'highlight',
    );
    drawLabelToward(canvas, wave.wavelengthLabel, [firstCrestX + wavelength / 2, y], UP, {
      color: 'highlight',
    });
  }
  if (wave.amplitudeLabel !== '') {
    canvas.drawLine(
      [
        [-10, -AMPLITUDE],
        [firstCrestX, -AMPLITUDE],
      ],
      GUIDE_STYLE,
    );
    drawDimension(
      canvas,
      [
        [-10, 0],
        [-10, -AMPLITUDE],
      ],
      'success',
    );
    drawLabelToward(canvas, wave.amplitudeLabel, [-10, -AMPLITUDE / 2], LEFT, {
      color: 'success',
      fontSize: 14,
    });
  }
  if (wave.speedLabel !== '') {
    const y = AMPLITUDE + 16;
    drawArrow(
      canvas,
      [
        [width / 2 - 32, y],
        [width / 2 + 32, y],
      ],
      'foreground',
    );
    drawLabelToward(canvas, wave.speedLabel, [width / 2, y], DOWN);
  }
}
