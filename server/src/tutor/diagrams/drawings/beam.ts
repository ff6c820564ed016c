import type { Canvas } from '../canvas/canvas';
import { createRange, DOWN, type Point, UP } from '../canvas/geometry';
import { drawAtBestCenter, drawLabelToward, TICK_LABEL_STYLE } from '../canvas/labels';
import { drawArrow } from '../canvas/marks';
import { formatValue } from '../canvas/scale';
import type { DiagramOfType } from '../diagram-schema';

type Beam = DiagramOfType<'beam'>;

const BEAM_WIDTH = 236;
const BEAM_HEIGHT = 10;
const SUPPORT_BOTTOM = 32;
const REACTION_BOTTOM = 62;
const DIMENSION_Y = 104;
const LABEL_SIZE = 14;

function drawSupport(canvas: Canvas, kind: Beam['supports'][number]['kind'], x: number): void {
  if (kind === 'fixed') {
    const wallLeft = x < BEAM_WIDTH / 2 ? x - 10 : x;
    canvas.drawRectangle({ x: wallLeft, y: -22, width: 10, height: 54 }, { fill: 'muted' }, 2);
    return;
  }
  if (kind === 'pin') {
    canvas.drawPolygon(
      [
        [x, BEAM_HEIGHT],
        [x - 12, SUPPORT_BOTTOM],
        [x + 12, SUPPORT_BOTTOM],
      ],
      { fill: 'muted' },
    );
  } else {
    canvas.drawCircle([x, (BEAM_HEIGHT + SUPPORT_BOTTOM) / 2], 10, { fill: 'muted' });
  }
  canvas.drawLine(
    [
      [x - 17, SUPPORT_BOTTOM],
      [x + 17, SUPPORT_BOTTOM],
    ],
    { stroke: 'muted' },
  );
}

function drawDistributedLoad(canvas: Canvas, left: number, right: number, top: number): void {
  const intervalCount = Math.max(Math.round((right - left) / 18), 1);
  canvas.drawLine(
    [
      [left, top],
      [right, top],
    ],
    { stroke: 'success', strokeWidth: 1.6 },
  );
  for (const index of createRange(intervalCount + 1)) {
    const x = left + ((right - left) * index) / intervalCount;
    drawArrow(
      canvas,
      [
        [x, top],
        [x, -2],
      ],
      'success',
      1.4,
    );
  }
}

/** Dimensions the distance between each pair of neighbouring ends, supports and loads. */
function drawDimensions(canvas: Canvas, beam: Beam, getX: (position: number) => number): void {
  const positions = [
    0,
    beam.length,
    ...[...beam.supports, ...beam.pointLoads].map(({ position }) => position),
    ...beam.distributedLoads.flatMap(({ from, to }) => [from, to]),
  ];
  const stops = [...new Set(positions)].sort((first, second) => first - second);
  const style = { stroke: 'muted', strokeWidth: 1.2 } as const;
  canvas.drawLine(
    [
      [0, DIMENSION_Y],
      [BEAM_WIDTH, DIMENSION_Y],
    ],
    style,
  );
  for (const x of stops.map(getX))
    canvas.drawLine(
      [
        [x, DIMENSION_Y - 4],
        [x, DIMENSION_Y + 4],
      ],
      style,
    );
  stops.slice(1).forEach((end, index) => {
    const start = stops[index] ?? 0;
    const label = `${formatValue(Number((end - start).toPrecision(4)))} ${beam.lengthUnit}`.trim();
    drawLabelToward(canvas, label, [getX((start + end) / 2), DIMENSION_Y], DOWN, TICK_LABEL_STYLE);
  });
}

export function drawBeam(canvas: Canvas, beam: Beam): void {
  const getX = (position: number): number => (position / beam.length) * BEAM_WIDTH;
  canvas.drawRectangle(
    { x: 0, y: 0, width: BEAM_WIDTH, height: BEAM_HEIGHT },
    { fill: 'primary' },
    3,
  );

  const loadTop = beam.distributedLoads.length > 0 ? -62 : -42;
  for (const { position } of beam.pointLoads) {
    drawArrow(
      canvas,
      [
        [getX(position), loadTop],
        [getX(position), -2],
      ],
      'primaryText',
      3,
    );
  }
  beam.distributedLoads.forEach(({ from, to, label }, index) => {
    const top = -22 - index * 8;
    drawDistributedLoad(canvas, getX(from), getX(to), top);
    const centers = [0.5, 0.25, 0.75].map((fraction): Point => [
      getX(from + (to - from) * fraction),
      top - 12,
    ]);
    const raisedCenter: Point = [getX((from + to) / 2), loadTop - 14 - index * 18];
    drawAtBestCenter(canvas, label, [...centers, raisedCenter], {
      color: 'success',
      fontSize: LABEL_SIZE,
    });
  });
  for (const { position, label } of beam.pointLoads) {
    drawLabelToward(canvas, label, [getX(position), loadTop + 2], UP, {
      color: 'primaryText',
      fontSize: LABEL_SIZE,
    });
  }

  for (const { kind, position, reactionLabel } of beam.supports) {
    const x = getX(position);
    drawSupport(canvas, kind, x);
    if (reactionLabel === '') continue;
    drawArrow(
      canvas,
      [
        [x, REACTION_BOTTOM],
        [x, SUPPORT_BOTTOM + 4],
      ],
      'highlight',
      3,
    );
    drawLabelToward(canvas, reactionLabel, [x, REACTION_BOTTOM - 3], DOWN, {
      color: 'highlight',
      fontSize: LABEL_SIZE,
    });
  }
  drawDimensions(canvas, beam, getX);
}
