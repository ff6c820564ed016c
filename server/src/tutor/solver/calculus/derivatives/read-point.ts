import type { Expression } from '../../../math/expression';
import { tryParseLine } from '../../../math/parse';
import {
  containsVariable,
  getVariables,
  isStatement,
  substituteVariable,
} from '../../../math/tree';
import { evaluateClosedStatement } from '../../../verifier/evaluate-statement';
import { assertSupported } from '../../core/assert-supported';
import { parseCapture, type Captures } from '../../core/template';
import { VALUE, getOnlyValue } from '../reader/read-function';
import type { CurveReading } from './read-curve';

export const POINT = new RegExp(
  String.raw`^(?:[A-Z] ?=? ?|\(x, ?y\) ?= ?)?\( ?(?<x>${VALUE})[,;] ?(?<y>${VALUE}) ?\)$`,
);

export const ASSIGNMENT = new RegExp(
  String.raw`^(?<name>d?[a-zθ])(?:_0)? ?= ?(?<value>${VALUE}|a)$`,
);

/** Tests whether the condition `restriction`, such as "x > 0", is false for `variable` = `value`. */
function excludesValue(restriction: string, variable: string, value: Expression): boolean {
  const condition = tryParseLine(restriction);
  if (!condition || !isStatement(condition)) return false;
  const substituted = substituteVariable(condition, variable, value);
  return getVariables(substituted).length === 0 && evaluateClosedStatement(substituted) === false;
}

export interface GivenPoint {
  x: Expression;
  y: Expression | null;
}

/** The pieces of a request that may state its point. */
interface PointTexts {
  /** Matches of `POINT`. */
  pairs: Captures[];
  /** Matches of `ASSIGNMENT`. */
  assignments: Captures[];
  /** "2" in f'(2). */
  argument: string | undefined;
  restrictions: string[];
}

/** Returns null for a request without a point. Throws when the pieces do not state exactly one. */
export function readPoint(
  { curve, variable }: CurveReading,
  { pairs, assignments, argument, restrictions }: PointTexts,
): GivenPoint | null {
  const isUnusedLetter = (name: string): boolean =>
    curve.kind === 'explicit' && !containsVariable(curve.operand, name);
  // The position of the point is conventionally named "a" or "c".
  const positions = assignments.filter(
    ({ name = '' }) => name === variable || (/^[ac]$/.test(name) && isUnusedLetter(name)),
  );
  const heights = assignments.filter(
    ({ name }) => curve.kind === 'implicit' && name === curve.dependent,
  );
  assertSupported(
    positions.length + heights.length === assignments.length,
    'only coordinates as given values',
  );
  assertSupported(curve.kind !== 'parametric' || pairs.length === 0, 'a value of the parameter');

  const candidates = [...positions.map(({ value }) => value), ...pairs.map(({ x }) => x), argument];
  const position =
    getOnlyValue(candidates.filter((value) => value !== 'a')) ??
    candidates.find((value) => value === 'a');
  const height = getOnlyValue([...heights.map(({ value }) => value), ...pairs.map(({ y }) => y)]);
  if (!position && !height) return null;

  const x = parseCapture(position);
  assertSupported(
    !containsVariable(x) || (position === 'a' && isUnusedLetter('a')),
    'a constant position',
  );
  assertSupported(
    !restrictions.some((restriction) => excludesValue(restriction, variable, x)),
    'a position inside the domain',
  );
  return { x, y: height ? parseCapture(height) : null };
}
