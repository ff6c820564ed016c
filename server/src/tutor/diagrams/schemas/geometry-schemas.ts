import { z } from 'zod';

import { labelSchema, positiveValueSchema, valueSchema } from './fields';

/** `value` sets the proportions of the drawing, and `label` is shown: "5 cm", "r = 3", "?". */
const measureSchema = z.object({ value: positiveValueSchema, label: labelSchema });

const figureSchema = z.discriminatedUnion('kind', [
  /** Also a square. */
  z.object({ kind: z.literal('rectangle'), width: measureSchema, height: measureSchema }),
  z.object({ kind: z.literal('triangle'), base: measureSchema, height: measureSchema }),
  z.object({
    kind: z.literal('triangleBySides'),
    base: measureSchema,
    leftSide: measureSchema,
    rightSide: measureSchema,
  }),
  z.object({ kind: z.literal('parallelogram'), base: measureSchema, height: measureSchema }),
  z.object({
    kind: z.literal('trapezoid'),
    bottomBase: measureSchema,
    topBase: measureSchema,
    height: measureSchema,
  }),
  z.object({
    kind: z.literal('regularPolygon'),
    sideCount: z.number().int().min(3).max(12),
    sideLabel: labelSchema,
  }),
  z.object({
    kind: z.enum(['circle', 'sphere']),
    segment: z.enum(['radius', 'diameter']),
    label: labelSchema,
  }),
  /** Also a cube. */
  z.object({
    kind: z.enum(['cuboid', 'pyramid']),
    length: measureSchema,
    width: measureSchema,
    height: measureSchema,
  }),
  z.object({ kind: z.enum(['cylinder', 'cone']), radius: measureSchema, height: measureSchema }),
]);

export const shapeSchema = z.object({ type: z.literal('shape'), figure: figureSchema });

export const rightTriangleSchema = z.object({
  type: z.literal('rightTriangle'),
  /** The horizontal leg. */
  base: measureSchema,
  /** The vertical leg. */
  height: measureSchema,
  hypotenuseLabel: labelSchema,
  /** The angle between the base and the hypotenuse: "30°", "θ" or "". */
  angleLabel: labelSchema,
  highlightedSide: z.enum(['base', 'height', 'hypotenuse']).nullable(),
});

const curveSchema = z.object({
  /** Shown in the legend: "y = x² − 4". */
  label: labelSchema,
  /** Dashed, for a tangent, an asymptote or a construction line. */
  isDashed: z.boolean(),
  /** Joined by straight segments: 2 points for a line, about 60 for a curve. Null `y` is a gap. */
  points: z
    .array(z.object({ x: valueSchema, y: valueSchema.nullable() }))
    .min(2)
    .max(200),
});

/** The window is derived from the samples and markers, ignoring spikes near asymptotes. */
export const functionGraphSchema = z.object({
  type: z.literal('functionGraph'),
  curves: z.array(curveSchema).max(4),
  /** Roots, intersections, vertices, points of tangency, and holes (`isOpen`). */
  markers: z
    .array(z.object({ x: valueSchema, y: valueSchema, label: labelSchema, isOpen: z.boolean() }))
    .max(8),
  /** The area between the first curve and the x-axis, between two x values. */
  shadedArea: z.object({ from: valueSchema, to: valueSchema }).nullable(),
});

export const dotPlotSchema = z.object({
  type: z.literal('dotPlot'),
  values: z.array(valueSchema).min(1).max(60),
  /** Vertical lines for statistics: `{ value: 5, label: 'mean 5' }`. */
  markers: z.array(z.object({ value: valueSchema, label: labelSchema })).max(5),
});
