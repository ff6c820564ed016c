import { drawTickLabels } from '../canvas/axis';
import { type Canvas, measureText } from '../canvas/canvas';
import { clampValue, type Point } from '../canvas/geometry';
import { drawLabelAround, drawTextIfFree, TICK_LABEL_STYLE } from '../canvas/labels';
import { drawArrow, drawDot, getLineColor } from '../canvas/marks';
import { formatValue, type Scale } from '../canvas/scale';
import type { DiagramOfType } from '../diagram-schema';
import {
  clipPolyline,
  createGraphScales,
  type Curve,
  listBranches,
  PLOT_HEIGHT,
  PLOT_WIDTH,
} from './graph-window';

/** The plot's bottom left corner is at (0, 0). */
interface Plot {
  xScale: Scale;
  yScale: Scale;
  toPoint(value: Point): Point;
}

function drawGridAndAxes(canvas: Canvas, { xScale, yScale, toPoint }: Plot): void {
  const gridStyle = { stroke: 'border', strokeWidth: 1 } as const;
  for (const x of xScale.ticks.map(xScale.getOffset)) {
    canvas.drawLine(
      [
        [x, 0],
        [x, -PLOT_HEIGHT],
      ],
      gridStyle,
    );
  }
  for (const offset of yScale.ticks.map(yScale.getOffset)) {
    canvas.drawLine(
      [
        [0, -offset],
        [PLOT_WIDTH, -offset],
      ],
      gridStyle,
    );
  }
  const [originX, originY] = toPoint([0, 0]);
  const nameStyle = { color: 'muted', fontSize: 16, face: 'variable' } as const;
  if (yScale.minimum <= 0 && yScale.maximum >= 0) {
    drawArrow(
      canvas,
      [
        [0, originY],
        [PLOT_WIDTH + 10, originY],
      ],
      'muted',
      1.4,
    );
    canvas.drawText('x', [PLOT_WIDTH + 9, originY - 13], nameStyle);
  }
  if (xScale.minimum <= 0 && xScale.maximum >= 0) {
    drawArrow(
      canvas,
      [
        [originX, 0],
        [originX, -PLOT_HEIGHT - 12],
      ],
      'muted',
      1.4,
    );
    canvas.drawText('y', [originX + 12, -PLOT_HEIGHT - 12], nameStyle);
  }
}

function drawShadedArea(canvas: Canvas, plot: Plot, curve: Curve, bounds: number[]): void {
  const { minimum, maximum } = plot.yScale;
  const parts = listBranches(curve).flatMap((branch) =>
    clipPolyline(branch, 0, Math.min(...bounds), Math.max(...bounds)),
  );
  for (const part of parts) {
    const edge = part.map(([x, y]): Point => [x, clampValue(y, minimum, maximum)]);
    const base = [...part.slice(-1), ...part.slice(0, 1)].map(([x]): Point => [x, 0]);
    canvas.drawPolygon([...edge, ...base].map(plot.toPoint), { fill: 'accent', fillOpacity: 0.4 });
  }
}

function drawCurve(canvas: Canvas, plot: Plot, curve: Curve, index: number): void {
  const style = { stroke: getLineColor(index), strokeWidth: curve.isDashed ? 2 : 2.5 };
  for (const branch of listBranches(curve)) {
    for (const part of clipPolyline(branch, 1, plot.yScale.minimum, plot.yScale.maximum)) {
      canvas.drawLine(part.map(plot.toPoint), { ...style, isDashed: curve.isDashed });
    }
  }
}

function drawLegend(canvas: Canvas, curves: Curve[]): void {
  let [x, y] = [0, 36];
  curves.forEach(({ label, isDashed }, index) => {
    if (label === '') return;
    const color = getLineColor(index);
    const style = { color, fontSize: 13, anchor: 'start' } as const;
    const width = 24 + measureText(label, style);
    if (x > 0 && x + width > PLOT_WIDTH) [x, y] = [0, y + 20];
    canvas.drawLine(
      [
        [x, y],
        [x + 17, y],
      ],
      { stroke: color, strokeWidth: 2.5, isDashed },
    );
    canvas.drawText(label, [x + 24, y], style);
    x += width + 14;
  });
}

export function drawFunctionGraph(canvas: Canvas, graph: DiagramOfType<'functionGraph'>): void {
  const [xScale, yScale] = createGraphScales(graph);
  const toPoint = ([x, y]: Point): Point => [xScale.getOffset(x), -yScale.getOffset(y)];
  const plot = { xScale, yScale, toPoint };

  drawGridAndAxes(canvas, plot);
  const [firstCurve] = graph.curves;
  if (graph.shadedArea && firstCurve) {
    drawShadedArea(canvas, plot, firstCurve, [graph.shadedArea.from, graph.shadedArea.to]);
  }
  graph.curves.forEach((curve, index) => drawCurve(canvas, plot, curve, index));
  for (const { x, y, isOpen } of graph.markers)
    drawDot(canvas, toPoint([x, y]), 'highlight', isOpen);

  drawTickLabels(canvas, xScale, 14);
  for (const tick of yScale.ticks) {
    const style = { ...TICK_LABEL_STYLE, anchor: 'end' } as const;
    drawTextIfFree(canvas, formatValue(tick), [-8, -yScale.getOffset(tick)], style);
  }
  drawLegend(canvas, graph.curves);
  for (const { x, y, label } of graph.markers) {
    const point = toPoint([x, y]);
    drawLabelAround(canvas, label, point, point[0] < PLOT_WIDTH / 2 ? 45 : 135, { fontSize: 13 });
  }
}
