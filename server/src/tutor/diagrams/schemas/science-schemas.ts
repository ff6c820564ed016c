import { z } from 'zod';

import { createCountSchema, labelSchema, positiveValueSchema, valueSchema } from './fields';

const MAX_NETWORK_DEPTH = 4;
const MAX_COMPONENT_COUNT = 10;

const vectorSchema = z.object({
  /** Only the ratios between magnitudes affect the drawing. */
  magnitude: positiveValueSchema,
  /** Counterclockwise from the positive x-axis: 0 is right and 270 is down. */
  angleDegrees: z.number().min(-360).max(360),
  label: labelSchema,
  /** For the resultant or the unknown. */
  isHighlighted: z.boolean(),
});

export const freeBodySchema = z.object({
  type: z.literal('freeBody'),
  /** Drawn on the body: "5 kg". */
  bodyLabel: labelSchema,
  /** The slope of the surface under the body, rising to the right. Null draws no surface. */
  surfaceAngleDegrees: z.number().min(0).max(75).nullable(),
  forces: z.array(vectorSchema).min(1).max(6),
});

/** Arrows from the origin of a pair of axes. */
export const vectorsSchema = z.object({
  type: z.literal('vectors'),
  vectors: z.array(vectorSchema).min(1).max(6),
  /** Dashed x and y components of the first vector, and its angle from the x-axis. */
  components: z
    .object({ xLabel: labelSchema, yLabel: labelSchema, angleLabel: labelSchema })
    .nullable(),
});

const circuitComponentSchema = z.object({
  kind: z.enum(['resistor', 'capacitor', 'inductor', 'lamp']),
  label: labelSchema,
  isHighlighted: z.boolean(),
});

export type CircuitComponent = z.infer<typeof circuitComponentSchema>;
export type CircuitNetwork =
  CircuitComponent | { kind: 'series' | 'parallel'; parts: CircuitNetwork[] };

function listCircuitComponents(network: CircuitNetwork): CircuitComponent[] {
  return 'parts' in network ? network.parts.flatMap(listCircuitComponents) : [network];
}

function createNetworkSchema(remainingDepth: number): z.ZodType<CircuitNetwork> {
  if (remainingDepth === 0) return circuitComponentSchema;
  return z.union([
    circuitComponentSchema,
    z.object({
      kind: z.enum(['series', 'parallel']),
      parts: z
        .array(createNetworkSchema(remainingDepth - 1))
        .min(2)
        .max(6),
    }),
  ]);
}

export const circuitSchema = z.object({
  type: z.literal('circuit'),
  /** The battery's label. Null draws two open terminals in place of a battery. */
  sourceLabel: labelSchema.nullable(),
  /** Drawn beside an arrow on the wire: "I = 3 A", or "". */
  currentLabel: labelSchema,
  network: createNetworkSchema(MAX_NETWORK_DEPTH).refine(
    (network) => listCircuitComponents(network).length <= MAX_COMPONENT_COUNT,
    `network must not have more than ${MAX_COMPONENT_COUNT} components.`,
  ),
});

/** Positions are distances from the left end, in `lengthUnit`. Loads act downwards. */
export const beamSchema = z
  .object({
    type: z.literal('beam'),
    length: positiveValueSchema,
    lengthUnit: z.string().max(4),
    supports: z
      .array(
        z.object({
          kind: z.enum(['pin', 'roller', 'fixed']),
          position: valueSchema.min(0),
          reactionLabel: labelSchema,
        }),
      )
      .min(1)
      .max(2),
    pointLoads: z.array(z.object({ position: valueSchema.min(0), label: labelSchema })).max(5),
    distributedLoads: z
      .array(z.object({ from: valueSchema.min(0), to: valueSchema.min(0), label: labelSchema }))
      .max(2),
  })
  .refine(
    (beam) =>
      [...beam.supports, ...beam.pointLoads].every((item) => item.position <= beam.length) &&
      beam.distributedLoads.every((load) => load.from < load.to && load.to <= beam.length),
    'Every position must be within length, and from must be less than to.',
  );

export const waveSchema = z.object({
  type: z.literal('wave'),
  cycleCount: z.number().min(1.5).max(6),
  /** Drawn between two crests: "λ = 2 m", or a period. */
  wavelengthLabel: labelSchema,
  amplitudeLabel: labelSchema,
  /** Drawn beside an arrow in the direction of travel: "v = 340 m/s". */
  speedLabel: labelSchema,
});

export const energyLevelsSchema = z
  .object({
    type: z.literal('energyLevels'),
    /** `energy` sets the height, in any one unit. `label` is "n = 2", `energyLabel` "−3.4 eV". */
    levels: z
      .array(z.object({ energy: valueSchema, label: labelSchema, energyLabel: labelSchema }))
      .min(1)
      .max(8),
    /** Zero-based indexes into `levels`. */
    transitions: z
      .array(
        z.object({
          fromIndex: createCountSchema(7),
          toIndex: createCountSchema(7),
          label: labelSchema,
        }),
      )
      .max(2),
  })
  .refine(
    ({ levels, transitions }) =>
      transitions.every(({ fromIndex, toIndex }) => Math.max(fromIndex, toIndex) < levels.length),
    'fromIndex and toIndex must be indexes of levels.',
  );

const MAX_TABLE_ROW_COUNT = 17;
const MAX_TABLE_COLUMN_COUNT = 10;

/** Atom counts, truth tables, place value, codons. */
export const tableSchema = z.object({
  type: z.literal('table'),
  headers: z.array(labelSchema).min(1).max(MAX_TABLE_COLUMN_COUNT),
  rows: z.array(z.array(labelSchema).max(MAX_TABLE_COLUMN_COUNT)).min(1).max(MAX_TABLE_ROW_COUNT),
  /** Zero-based indexes into `rows` and `headers`. */
  highlightedRow: createCountSchema(MAX_TABLE_ROW_COUNT - 1).nullable(),
  highlightedColumn: createCountSchema(MAX_TABLE_COLUMN_COUNT - 1).nullable(),
});

const genotypeSchema = z.string().max(8);

export const punnettSquareSchema = z.object({
  type: z.literal('punnettSquare'),
  columnGametes: z.array(genotypeSchema).min(1).max(4),
  rowGametes: z.array(genotypeSchema).min(1).max(4),
  /** Indexed as `cells[rowIndex][columnIndex]`, with "" for a cell that is not filled in yet. */
  cells: z.array(z.array(genotypeSchema).max(4)).max(4),
  highlightedGenotypes: z.array(genotypeSchema).max(16),
});
