import { z } from 'zod';

import { createCountSchema, labelSchema, valueSchema } from './fields';

const MAX_WHOLE_COUNT = 3;

/** The counts include the removed items, which are drawn as dashed outlines. */
const panSchema = z
  .object({
    variableCount: createCountSchema(8),
    unitCount: createCountSchema(30),
    removedVariableCount: createCountSchema(8),
    removedUnitCount: createCountSchema(30),
  })
  .refine(
    (pan) => pan.removedVariableCount <= pan.variableCount && pan.removedUnitCount <= pan.unitCount,
    'A removed count must not exceed its total count.',
  );

export const balanceScaleSchema = z.object({
  type: z.literal('balanceScale'),
  variable: z.string().min(1).max(2),
  left: panSchema,
  right: panSchema,
});

export const fractionBarsSchema = z.object({
  type: z.literal('fractionBars'),
  bars: z
    .array(
      z
        .object({
          numerator: createCountSchema(36 * MAX_WHOLE_COUNT),
          denominator: createCountSchema(36).min(1),
        })
        .refine(
          (bar) => bar.numerator <= bar.denominator * MAX_WHOLE_COUNT,
          `numerator / denominator must not exceed ${MAX_WHOLE_COUNT}.`,
        ),
    )
    .min(1)
    .max(4),
});

/** The range and the ticks are derived from the values. */
export const numberLineSchema = z.object({
  type: z.literal('numberLine'),
  /** `isOpen` draws a hollow point, for an excluded boundary. */
  points: z.array(z.object({ value: valueSchema, label: labelSchema, isOpen: z.boolean() })).max(8),
  jumps: z.array(z.object({ from: valueSchema, to: valueSchema, label: labelSchema })).max(20),
  /** A null bound extends to infinity. A finite bound is marked by an entry of `points`. */
  intervals: z.array(z.object({ from: valueSchema.nullable(), to: valueSchema.nullable() })).max(4),
});

/** The last `removedCount` of a group's `count` counters are drawn as taken away. */
const counterGroupSchema = z
  .object({ count: createCountSchema(40), removedCount: createCountSchema(40) })
  .refine((group) => group.removedCount <= group.count, 'removedCount must not exceed count.');

export const countersSchema = z.object({
  type: z.literal('counters'),
  /**
   * `tenFrames` fills frames of ten with one group after another, in alternating colours.
   * `groups` boxes each group. `array` draws each group as one row.
   */
  layout: z.enum(['tenFrames', 'groups', 'array']),
  groups: z
    .array(counterGroupSchema)
    .min(1)
    .max(12)
    .refine(
      (groups) => groups.reduce((total, group) => total + group.count, 0) <= 144,
      'The total count must not exceed 144.',
    ),
});

const MAX_COLUMN_COUNT = 16;
const columnIndexesSchema = z.array(createCountSchema(MAX_COLUMN_COUNT - 1)).max(MAX_COLUMN_COUNT);

const columnRowSchema = z.object({
  /** `carry` rows are small, for carries and regrouped digits. `result` rows are coloured. */
  role: z.enum(['operand', 'carry', 'result']),
  /** Drawn to the left of the row's first digit: "+", "−", "×" or "". */
  operator: z.string().max(1),
  /**
   * One entry per column from the left, "" for an empty cell. A cell holds a digit, a regrouped
   * value ("13"), or a digit and the decimal separator that follows it ("3.").
   */
  cells: z.array(z.string().max(3)).max(MAX_COLUMN_COUNT),
  /** Zero-based column indexes of the cells that this step writes or uses. */
  highlightedCells: columnIndexesSchema,
  /** Zero-based column indexes of the cells that regrouping has replaced. */
  crossedOutCells: columnIndexesSchema,
  hasRuleBelow: z.boolean(),
});

/** Column addition, subtraction and long multiplication. */
export const columnLayoutSchema = z.object({
  type: z.literal('columnLayout'),
  rows: z.array(columnRowSchema).min(1).max(14),
  /** Zero-based index from the left of the column that is tinted. */
  highlightedColumn: createCountSchema(MAX_COLUMN_COUNT - 1).nullable(),
});

export const longDivisionSchema = z.object({
  type: z.literal('longDivision'),
  divisor: z.string().min(1).max(8),
  /** The quotient so far, the dividend, then the working. Column 0 is the dividend's first digit. */
  rows: z.array(columnRowSchema).min(2).max(24),
  /** Drawn after the quotient: "R 2", or "". */
  remainderLabel: z.string().max(12),
  highlightedColumn: createCountSchema(MAX_COLUMN_COUNT - 1).nullable(),
});

/** A rectangle split into partial products, for numbers ("20", "3") or terms ("x", "+3"). */
export const areaModelSchema = z.object({
  type: z.literal('areaModel'),
  columnLabels: z.array(labelSchema).min(1).max(4),
  rowLabels: z.array(labelSchema).min(1).max(4),
  /** Indexed as `cells[rowIndex][columnIndex]`. */
  cells: z.array(z.array(labelSchema).max(4)).max(4),
});

export const percentBarSchema = z.object({
  type: z.literal('percentBar'),
  /** In percentage points. */
  percent: z.number().min(0).max(300),
  /** "25%", or "?" while the percentage is unknown. */
  percentLabel: labelSchema,
  partLabel: labelSchema,
  wholeLabel: labelSchema,
});
