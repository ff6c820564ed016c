import { type Canvas, measureText, type ShapeStyle } from '../canvas/canvas';
import {
  createRange,
  getArcPoints,
  movePoint,
  type Point,
  sumValues,
  UP,
} from '../canvas/geometry';
import { drawArrowHead } from '../canvas/marks';
import type { DiagramOfType } from '../diagram-schema';
import type { CircuitComponent, CircuitNetwork } from '../schemas/science-schemas';

/** A network's wire enters on the left, and its branches hang below that wire. */
interface Size {
  width: number;
  rowCount: number;
}

const WIRE_STYLE: ShapeStyle = { stroke: 'foreground', strokeWidth: 1.8 };
const ROW_HEIGHT = 46;
const JUNCTION_MARGIN = 10;
const LABEL_SIZE = 13;
const SYMBOL_HALF_WIDTHS = { resistor: 18, capacitor: 4, inductor: 18, lamp: 10 };

function measureNetwork(network: CircuitNetwork): Size {
  if (!('parts' in network)) {
    const labelWidth = measureText(network.label, { fontSize: LABEL_SIZE });
    return { width: Math.max(labelWidth + 10, 48), rowCount: 1 };
  }
  const sizes = network.parts.map(measureNetwork);
  const widths = sizes.map(({ width }) => width);
  const rowCounts = sizes.map(({ rowCount }) => rowCount);
  return network.kind === 'series'
    ? { width: sumValues(widths), rowCount: Math.max(...rowCounts) }
    : { width: Math.max(...widths) + 2 * JUNCTION_MARGIN, rowCount: sumValues(rowCounts) };
}

function drawSymbol(
  canvas: Canvas,
  kind: CircuitComponent['kind'],
  center: Point,
  style: ShapeStyle,
): void {
  const [x, y] = center;
  switch (kind) {
    case 'resistor': {
      const peaks = createRange(6).map((index): Point => [
        x - 15 + index * 6,
        y + (index % 2 ? 7 : -7),
      ]);
      return canvas.drawLine([[x - 18, y], ...peaks, [x + 18, y]], style);
    }
    case 'capacitor':
      canvas.drawLine(
        [
          [x - 4, y - 10],
          [x - 4, y + 10],
        ],
        style,
      );
      return canvas.drawLine(
        [
          [x + 4, y - 10],
          [x + 4, y + 10],
        ],
        style,
      );
    case 'inductor': {
      const loops = createRange(4).flatMap((index) =>
        getArcPoints([x - 13.5 + index * 9, y], [4.5, 8], 180, 0),
      );
      return canvas.drawLine(loops, style);
    }
    case 'lamp':
      canvas.drawCircle(center, 10, style);
      for (const angle of [45, 135]) {
        canvas.drawLine([movePoint(center, angle, 10), movePoint(center, angle, -10)], style);
      }
  }
}

function drawComponent(
  canvas: Canvas,
  component: CircuitComponent,
  [left, y]: Point,
  width: number,
): void {
  const x = left + width / 2;
  const halfWidth = SYMBOL_HALF_WIDTHS[component.kind];
  const color = component.isHighlighted ? 'highlight' : 'primaryText';
  canvas.drawLine(
    [
      [left, y],
      [x - halfWidth, y],
    ],
    WIRE_STYLE,
  );
  canvas.drawLine(
    [
      [x + halfWidth, y],
      [left + width, y],
    ],
    WIRE_STYLE,
  );
  drawSymbol(canvas, component.kind, [x, y], { stroke: color, strokeWidth: 2.2 });
  canvas.drawText(component.label, [x, y - 20], { color, fontSize: LABEL_SIZE });
}

/** Draws `network` stretched to `width`, with its left terminal at the given point. */
function drawNetwork(
  canvas: Canvas,
  network: CircuitNetwork,
  [left, y]: Point,
  width: number,
): void {
  if (!('parts' in network)) return drawComponent(canvas, network, [left, y], width);

  if (network.kind === 'series') {
    const stretch = width / measureNetwork(network).width;
    let x = left;
    for (const part of network.parts) {
      const partWidth = measureNetwork(part).width * stretch;
      drawNetwork(canvas, part, [x, y], partWidth);
      x += partWidth;
    }
    return;
  }

  const [railLeft, railRight] = [left + JUNCTION_MARGIN, left + width - JUNCTION_MARGIN];
  const branchYs: number[] = [];
  let branchY = y;
  for (const part of network.parts) {
    drawNetwork(canvas, part, [railLeft, branchY], railRight - railLeft);
    branchYs.push(branchY);
    branchY += measureNetwork(part).rowCount * ROW_HEIGHT;
  }
  const railBottom = branchYs.pop() ?? y;
  for (const [terminalX, railX] of [
    [left, railLeft],
    [left + width, railRight],
  ] as const) {
    canvas.drawLine(
      [
        [terminalX, y],
        [railX, y],
        [railX, railBottom],
      ],
      WIRE_STYLE,
    );
    for (const junctionY of branchYs)
      canvas.drawCircle([railX, junctionY], 3, { fill: 'foreground' });
  }
}

/** The positive plate is on the left, so that conventional current runs clockwise. */
function drawBattery(canvas: Canvas, [x, y]: Point, label: string): void {
  canvas.drawLine(
    [
      [x - 5, y - 15],
      [x - 5, y + 15],
    ],
    { stroke: 'foreground', strokeWidth: 2.2 },
  );
  canvas.drawLine(
    [
      [x + 5, y - 7],
      [x + 5, y + 7],
    ],
    { stroke: 'foreground', strokeWidth: 4 },
  );
  canvas.drawText('+', [x - 15, y - 12], { color: 'muted', fontSize: LABEL_SIZE });
  canvas.drawText('−', [x + 16, y - 12], { color: 'muted', fontSize: LABEL_SIZE });
  canvas.drawText(label, [x, y + 28], { fontSize: 14 });
}

export function drawCircuit(canvas: Canvas, diagram: DiagramOfType<'circuit'>): void {
  const size = measureNetwork(diagram.network);
  const width = Math.max(size.width, 220);
  const [left, right] = [-12, width + 12];
  const bottom = size.rowCount * ROW_HEIGHT + 14;
  drawNetwork(canvas, diagram.network, [0, 0], width);

  const centerX = width / 2;
  const halfGap = diagram.sourceLabel === null ? 26 : 5;
  canvas.drawLine(
    [
      [0, 0],
      [left, 0],
      [left, bottom],
      [centerX - halfGap, bottom],
    ],
    WIRE_STYLE,
  );
  canvas.drawLine(
    [
      [width, 0],
      [right, 0],
      [right, bottom],
      [centerX + halfGap, bottom],
    ],
    WIRE_STYLE,
  );
  if (diagram.sourceLabel === null) {
    for (const x of [centerX - halfGap, centerX + halfGap]) {
      canvas.drawCircle([x, bottom], 4, { ...WIRE_STYLE, fill: 'background' });
    }
  } else {
    drawBattery(canvas, [centerX, bottom], diagram.sourceLabel);
  }

  if (diagram.currentLabel === '') return;
  drawArrowHead(canvas, [left, bottom - 28], UP, 'success', 4);
  canvas.drawText(diagram.currentLabel, [left + 11, bottom - 24], {
    color: 'success',
    fontSize: LABEL_SIZE,
    anchor: 'start',
  });
}
