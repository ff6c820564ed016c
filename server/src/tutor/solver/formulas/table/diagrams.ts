import type { Diagram } from '../../../diagrams/diagram-schema';
import type { CircuitComponent } from '../../../diagrams/schemas/science-schemas';
import { ROUNDED_DIGIT_COUNT } from '../measurement';

const MAX_LEVEL_COUNT = 6;
const MIN_LEVEL_COUNT = 3;

export function createFreeBody(
  bodyLabel: string,
  forces: [angleDegrees: number, label: string, magnitude?: number][],
  hasSurface = true,
): Diagram {
  return {
    type: 'freeBody',
    bodyLabel,
    surfaceAngleDegrees: hasSurface ? 0 : null,
    forces: forces.map(([angleDegrees, label, magnitude = 1]) => ({
      angleDegrees,
      label,
      magnitude,
      isHighlighted: label.endsWith('?'),
    })),
  };
}

export function createSeriesCircuit(
  sourceLabel: string,
  currentLabel: string,
  components: [kind: CircuitComponent['kind'], label: string][],
): Diagram {
  const parts = components.map(([kind, label]) => ({
    kind,
    label,
    isHighlighted: label.endsWith('?'),
  }));
  const [onlyPart] = parts;
  return {
    type: 'circuit',
    sourceLabel,
    currentLabel,
    network: onlyPart && parts.length === 1 ? onlyPart : { kind: 'series', parts },
  };
}

export function createWave(wavelengthLabel: string, speedLabel = ''): Diagram {
  return { type: 'wave', cycleCount: 3, wavelengthLabel, amplitudeLabel: '', speedLabel };
}

/** Draws the lowest levels and those of `quantumNumbers`. Two numbers are joined by an arrow. */
export function createEnergyLevels(
  quantumNumbers: number[],
  getEnergy: (quantumNumber: number) => number,
  unit: string,
): Diagram {
  const lowLevelCount = Math.min(MAX_LEVEL_COUNT, Math.max(MIN_LEVEL_COUNT, ...quantumNumbers));
  const lowLevels = Array.from({ length: lowLevelCount }, (_item, index) => index + 1);
  const shownLevels = [...new Set([...lowLevels, ...quantumNumbers.toSorted((a, b) => a - b)])];
  const [fromIndex = 0, toIndex] = quantumNumbers.map((level) => shownLevels.indexOf(level));
  return {
    type: 'energyLevels',
    levels: shownLevels.map((level) => {
      const energy = Number(getEnergy(level).toPrecision(ROUNDED_DIGIT_COUNT));
      return { energy, label: `n = ${level}`, energyLabel: `${energy} ${unit}`.replace('-', '−') };
    }),
    transitions: toIndex === undefined ? [] : [{ fromIndex, toIndex, label: '' }],
  };
}
