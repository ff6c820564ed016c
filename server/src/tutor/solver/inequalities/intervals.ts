import { diagramSchema, type Diagram } from '../../diagrams/diagram-schema';
import { createEquation, createRelation, createVariable } from '../../math/builders';
import type { Expression, Statement } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { evaluateNumeric } from '../../verifier/evaluate';
import { createJunction } from '../core/statements';

export interface Bound {
  /** Null for an infinite bound. */
  node: Expression | null;
  value: number;
  isClosed: boolean;
}

export interface Interval {
  lower: Bound;
  upper: Bound;
}

const SCAN_OFFSET = 0.37;

export const REAL_LINE: Interval = {
  lower: { node: null, value: -Infinity, isClosed: false },
  upper: { node: null, value: Infinity, isClosed: false },
};

export function createBound(node: Expression, isClosed: boolean): Bound {
  return { node, value: evaluateNumeric(node), isClosed };
}

export function createPointInterval(point: Expression): Interval {
  return { lower: createBound(point, true), upper: createBound(point, true) };
}

/** Returns the open intervals between the ascending `points`, and beyond them. */
export function splitNumberLine(points: Expression[]): Interval[] {
  const bounds = points.map((point) => createBound(point, false));
  return [REAL_LINE.lower, ...bounds].map((lower, index) => ({
    lower,
    upper: bounds[index] ?? REAL_LINE.upper,
  }));
}

/** Returns the outer of two bounds in `direction`: 1 for upper bounds and -1 for lower bounds. */
function getOuterBound(first: Bound, second: Bound, direction: 1 | -1): Bound {
  if (first.value === second.value) return first.isClosed ? first : second;
  return (first.value - second.value) * direction > 0 ? first : second;
}

function getInnerBound(first: Bound, second: Bound, direction: 1 | -1): Bound {
  return getOuterBound(first, second, direction) === first ? second : first;
}

function isEmpty({ lower, upper }: Interval): boolean {
  return (
    lower.value > upper.value ||
    (lower.value === upper.value && !(lower.isClosed && upper.isClosed))
  );
}

/** Returns the union as disjoint intervals in ascending order. */
export function uniteIntervals(intervals: Interval[]): Interval[] {
  const union: Interval[] = [];
  const sorted = intervals
    .filter((interval) => !isEmpty(interval))
    .sort(
      (first, second) =>
        first.lower.value - second.lower.value ||
        Number(second.lower.isClosed) - Number(first.lower.isClosed),
    );
  for (const { lower, upper } of sorted) {
    const last = union.at(-1);
    const isConnected =
      last &&
      (lower.value < last.upper.value ||
        (lower.value === last.upper.value && (lower.isClosed || last.upper.isClosed)));
    if (isConnected) last.upper = getOuterBound(last.upper, upper, 1);
    else union.push({ lower, upper });
  }
  return union;
}

export function intersectIntervals(first: Interval[], second: Interval[]): Interval[] {
  return uniteIntervals(
    first.flatMap((left) =>
      second.map((right) => ({
        lower: getInnerBound(left.lower, right.lower, -1),
        upper: getInnerBound(left.upper, right.upper, 1),
      })),
    ),
  );
}

export function writeStatement(intervals: Interval[], variable: string): Statement {
  const middle = createVariable(variable);
  const parts = intervals.map(({ lower, upper }): Statement => {
    const upperOperator = upper.isClosed ? '≤' : '<';
    if (!lower.node)
      return upper.node
        ? createRelation(middle, upperOperator, upper.node)
        : { kind: 'truth', value: true };
    if (!upper.node) return createRelation(middle, lower.isClosed ? '≥' : '>', lower.node);
    if (lower.value === upper.value) return createEquation(middle, lower.node);
    return {
      kind: 'between',
      lower: lower.node,
      lowerOperator: lower.isClosed ? '≤' : '<',
      middle,
      upperOperator,
      upper: upper.node,
    };
  });
  return createJunction('or', parts);
}

export function formatIntervals(intervals: Interval[]): { text: string; markup: string } {
  const parts = intervals.map(({ lower, upper }) => {
    if (lower.node && lower.value === upper.value) {
      return {
        text: `{${formatText(lower.node)}}`,
        markup: `\\left\\{${formatTex(lower.node)}\\right\\}`,
      };
    }
    const [opening, closing] = [lower.isClosed ? '[' : '(', upper.isClosed ? ']' : ')'];
    return {
      text: `${opening}${lower.node ? formatText(lower.node) : '−∞'}, ${upper.node ? formatText(upper.node) : '∞'}${closing}`,
      markup: `\\left${opening}${lower.node ? formatTex(lower.node) : '-\\infty'}, ${upper.node ? formatTex(upper.node) : '\\infty'}\\right${closing}`,
    };
  });
  return {
    text: parts.map(({ text }) => text).join(' ∪ '),
    markup: parts.map(({ markup }) => markup).join(' \\cup '),
  };
}

/** Returns undefined when there is no finite bound to mark, or when there are too many. */
export function createNumberLine(intervals: Interval[]): Diagram | undefined {
  const bounds = new Map(
    intervals.flatMap(({ lower, upper }) => [lower, upper]).map((bound) => [bound.value, bound]),
  );
  const points = [...bounds.values()].flatMap(({ node, value, isClosed }) =>
    node ? [{ value, label: formatText(node), isOpen: !isClosed }] : [],
  );
  if (points.length === 0) return undefined;
  return diagramSchema.safeParse({
    type: 'numberLine',
    points,
    jumps: [],
    intervals: intervals.map(({ lower, upper }) => ({
      from: lower.node && lower.value,
      to: upper.node && upper.value,
    })),
  }).data;
}

/** Returns `count` evenly spaced numbers inside the bounded `interval`, offset to miss special values. */
export function createScanGrid({ lower, upper }: Interval, count: number): number[] {
  const spacing = (upper.value - lower.value) / count;
  return Array.from(
    { length: count },
    (_item, index) => lower.value + (index + SCAN_OFFSET) * spacing,
  );
}
