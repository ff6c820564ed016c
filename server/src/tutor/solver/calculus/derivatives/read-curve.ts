import { createEquation, createSum, createVariable } from '../../../math/builders';
import type { Expression, Relation, Statement } from '../../../math/expression';
import { MathError } from '../../../math/math-error';
import { tryParseLine } from '../../../math/parse';
import {
  containsVariable,
  getChildren,
  getVariables,
  substituteVariable,
} from '../../../math/tree';
import { hasCalculusOperation } from '../expressions';
import { parseIntegralText, unwrapIntegral } from '../integrals/parse-integral';
import {
  assertShallow,
  chooseVariable,
  parseFunction,
  type ParsedFunction,
} from '../reader/read-function';

export interface ExplicitCurve {
  kind: 'explicit';
  operand: Expression;
  /** The given equations y = f(u) and u = g(x), when `operand` is their composition. */
  composition: Statement | null;
}

export interface ImplicitCurve {
  kind: 'implicit';
  equation: Relation;
  dependent: string;
}

export interface ParametricCurve {
  kind: 'parametric';
  x: Expression;
  y: Expression;
}

export type Curve = ExplicitCurve | ImplicitCurve | ParametricCurve;

/** The parser would read "∫ dt/t" as an integral that is then divided by t. */
const FRACTION_DIFFERENTIAL = /d[a-zθ]\)? ?\//;

/** What the notation of a request, such as dy/dx or f'(t), says about its curve. */
interface CurveHints {
  name: string | undefined;
  variable: string | undefined;
  /** True for d/dx in front of an expression. */
  hasOperator: boolean;
}

export interface CurveReading {
  curve: Curve;
  variable: string;
  name: string;
}

function readExplicit(
  definition: ParsedFunction,
  hints: CurveHints,
  composition: Statement | null = null,
): CurveReading | null {
  // In "d/dx(x²) + 3" the operator may or may not reach the second term.
  if (hints.hasOperator && definition.startsWithGroup && definition.expression.kind === 'sum')
    return null;
  const names = new Set([definition.name, hints.name].filter(Boolean));
  if (names.size > 1 && !(names.has('y') && names.has('f'))) return null;
  const variable = chooseVariable(definition, [hints.variable]);
  const curve = { kind: 'explicit', operand: definition.expression, composition } as const;
  return variable ? { curve, variable, name: hints.name ?? definition.name ?? 'f' } : null;
}

/** Reads y = f(u) with u = g(x), or x = f(t) with y = g(t). */
function readPair(
  first: ParsedFunction,
  second: ParsedFunction,
  hints: CurveHints,
): CurveReading | null {
  const [outer, other] = first.name === 'y' ? [first, second] : [second, first];
  const { name, expression: inner } = other;
  if (outer.name !== 'y' || !name || containsVariable(inner, name) || !containsVariable(inner))
    return null;
  if (containsVariable(outer.expression, name)) {
    // With y = x² and x = 3t, a prime does not say which variable is meant.
    if (name === 'x' && !hints.variable) return null;
    const parts = [
      createEquation(createVariable('y'), outer.expression),
      createEquation(createVariable(name), inner),
    ];
    const expression = substituteVariable(outer.expression, name, inner);
    return readExplicit({ ...outer, parameter: undefined, expression }, hints, {
      kind: 'and',
      parts,
    });
  }
  const coordinates = createSum([inner, outer.expression]);
  assertShallow(coordinates);
  const parameters = getVariables(coordinates);
  const variable =
    parameters.length === 1 ? parameters[0] : parameters.find((letter) => 'tθ'.includes(letter));
  if (
    name !== 'x' ||
    !variable ||
    parameters.includes('y') ||
    (hints.variable ?? 'x') !== 'x' ||
    (hints.name ?? 'y') !== 'y'
  )
    return null;
  return { curve: { kind: 'parametric', x: inner, y: outer.expression }, variable, name: 'y' };
}

function readImplicit(
  text: string,
  { name = 'y', variable = 'x', hasOperator }: CurveHints,
): CurveReading | null {
  const equation = tryParseLine(text);
  if (
    equation?.kind !== 'relation' ||
    equation.operator !== '=' ||
    hasOperator ||
    name === variable
  )
    return null;
  assertShallow(equation);
  const others = getVariables(equation).filter((letter) => letter !== name && letter !== variable);
  const hasBoth = containsVariable(equation, name) && containsVariable(equation, variable);
  if (!hasBoth || others.some((letter) => !/^[a-ckmnprC]$/.test(letter))) return null;
  return getChildren(equation).some(hasCalculusOperation)
    ? null
    : { curve: { kind: 'implicit', equation, dependent: name }, variable, name };
}

function parseDefinition(text: string): ParsedFunction {
  const { head, integral } =
    /^(?<head>[a-z](?:\([a-z]\))? ?= ?|)(?<integral>∫.+)$/i.exec(unwrapIntegral(text))?.groups ??
    {};
  const expression =
    integral?.lastIndexOf('∫') === 0 &&
    FRACTION_DIFFERENTIAL.test(integral) &&
    parseIntegralText(integral);
  if (expression) return { ...parseFunction(`${head}0`), expression };
  if (text.includes('∫') && FRACTION_DIFFERENTIAL.test(text))
    throw new MathError('unsupported', 'A differential is inside a fraction');
  return parseFunction(text);
}

/** Reads the one or two pieces of math that give the curve. */
export function readCurve(
  [text, second, ...others]: string[],
  hints: CurveHints,
): CurveReading | null {
  if (!text || others.length > 0) return null;
  if (second) return readPair(parseFunction(text), parseFunction(second), hints);
  const isDefinition = !text.includes('=') || /^[a-zα-ω] ?(?:\([a-zθ]\))? ?=/i.test(text);
  const isSolvedForVariable = /^x ?=.*y/.test(text) && (hints.variable ?? 'x') === 'x';
  const explicit =
    isDefinition && !isSolvedForVariable ? readExplicit(parseDefinition(text), hints) : null;
  // "x(y) = ..." defines a function, and is not a product in an equation.
  return explicit ?? (/^[a-z] ?\([a-z]\) ?=/i.test(text) ? null : readImplicit(text, hints));
}
