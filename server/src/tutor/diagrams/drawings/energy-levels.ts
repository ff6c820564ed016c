import { type Canvas, measureText } from '../canvas/canvas';
import { createRange, type Point } from '../canvas/geometry';
import { drawAtBestCenter, TICK_LABEL_STYLE } from '../canvas/labels';
import { drawArrow } from '../canvas/marks';
import type { DiagramOfType } from '../diagram-schema';

const LEVEL_WIDTH = 170;
const ENERGY_RANGE_HEIGHT = 110;

/** Levels that are closer in energy are spread out to keep their labels apart. */
const MIN_LEVEL_GAP = 24;

/** Returns the y of each level, in the order of `energies`. */
function layOutLevels(energies: number[]): number[] {
  const ascending = [...new Set(energies)].sort((first, second) => first - second);
  const range = Math.max(...energies) - Math.min(...energies);
  const yByEnergy = new Map<number, number>();
  let y = 0;
  ascending.forEach((energy, index) => {
    const previous = ascending[index - 1];
    if (previous !== undefined) {
      y -= Math.max(((energy - previous) / range) * ENERGY_RANGE_HEIGHT, MIN_LEVEL_GAP);
    }
    yByEnergy.set(energy, y);
  });
  return energies.map((energy) => yByEnergy.get(energy) ?? 0);
}

export function drawEnergyLevels(canvas: Canvas, diagram: DiagramOfType<'energyLevels'>): void {
  const levelYs = layOutLevels(diagram.levels.map(({ energy }) => energy));
  const activeIndexes = diagram.transitions.flatMap(({ fromIndex, toIndex }) => [
    fromIndex,
    toIndex,
  ]);
  diagram.levels.forEach(({ label, energyLabel }, index) => {
    const y = levelYs[index] ?? 0;
    const isActive = activeIndexes.length === 0 || activeIndexes.includes(index);
    const color = isActive ? 'primaryText' : 'muted';
    canvas.drawLine(
      [
        [0, y],
        [LEVEL_WIDTH, y],
      ],
      { stroke: color, strokeWidth: isActive ? 2.5 : 1.2 },
    );
    canvas.drawText(label, [-8, y], { color, fontSize: 13, anchor: 'end' });
    canvas.drawText(energyLabel, [LEVEL_WIDTH + 8, y], { ...TICK_LABEL_STYLE, anchor: 'start' });
  });

  diagram.transitions.forEach(({ fromIndex, toIndex, label }, index) => {
    const x = 24 + index * 80;
    const [fromY, toY] = [levelYs[fromIndex] ?? 0, levelYs[toIndex] ?? 0];
    if (fromY === toY) return;
    drawArrow(
      canvas,
      [
        [x, fromY],
        [x, toY + Math.sign(fromY - toY) * 2],
      ],
      'highlight',
      2.5,
    );
    canvas.drawCircle([x, fromY], 4.5, { fill: 'highlight' });
    const style = { color: 'highlight', fontSize: 13 } as const;
    const labelX = x + 10 + measureText(label, style) / 2;
    // From the middle of the arrow outwards, to find a gap between two levels.
    const centers = createRange(120).map((step): Point => [
      labelX,
      (fromY + toY) / 2 + Math.ceil(step / 2) * (step % 2 ? 1 : -1),
    ]);
    drawAtBestCenter(canvas, label, centers, style);
  });
}
