import { createEquation, createSum, createVariable } from '../../../math/builders';
import type { Expression, Relation, Statement } from '../../../math/expression';
import { MathError } from '../../../math/math-error';
import { tryParseLine } from '../../../math/parse';
import {
  containsNode,
  containsVariable,
  getChildren,
  getVariables,
  substituteVariable,
} from '../../../math/tree';
import { isWrittenAlike } from '../../symbolic/simplify';
import { hasCalculusOperation } from '../expressions';
import { parseIntegralText, unwrapIntegral } from '../integrals/parse-integral';
import { addDefinitions, parseWithCalls, type NamedFunctions } from '../reader/named-functions';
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

const MAX_DEFINITION_COUNT = 4;
/** A call of a named function that is not the head of its definition. */
const NESTED_CALL = /(?<![a-z])[fgh] ?\((?![a-z]\) ?=)/;
/** The parser would read "∫ dt/t" as an integral that is then divided by t. */
const FRACTION_DIFFERENTIAL = /d[a-zα-ορ-ω]\)? ?\//;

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
  // In "L(2) and L'(2)" the first call is no product that gives the function.
  const letters = getVariables(definition.expression).map((letter) => letter.toLowerCase());
  if (!definition.name && letters.includes(hints.name?.toLowerCase() ?? '')) return null;
  const names = new Set([definition.name, hints.name].filter(Boolean));
  if (names.size > 1 && !(names.has('y') && names.has('f'))) return null;
  const variable = chooseVariable(definition, [hints.variable]);
  const curve = { kind: 'explicit', operand: definition.expression, composition } as const;
  return variable ? { curve, variable, name: hints.name ?? definition.name ?? 'f' } : null;
}

/** Reads y = f(u) with u = g(x), and longer chains. A definition may also name a part of another. */
function readComposition(definitions: ParsedFunction[], hints: CurveHints): CurveReading | null {
  const outer = definitions.find(({ name }) => name === (hints.name ?? 'y'));
  if (!outer) return null;
  let { expression } = outer;
  const unused = new Set(definitions.filter((definition) => definition !== outer));
  const findNext = (): ParsedFunction | undefined =>
    [...unused].find(({ name }) => name && containsVariable(expression, name));
  for (let next = findNext(); next?.name; next = findNext()) {
    // With y = x² and x = 3t, a prime does not say which variable is meant.
    const isAmbiguous = next.name === 'x' && !hints.variable;
    if (isAmbiguous || next.name === hints.variable || !containsVariable(next.expression))
      return null;
    expression = substituteVariable(expression, next.name, next.expression);
    unused.delete(next);
  }
  const namesInnerFunction = ({ name, expression: inner }: ParsedFunction): boolean =>
    name === 'u' && containsNode(expression, (node) => isWrittenAlike(node, inner));
  const hasCycle = definitions.some(({ name }) => !name || containsVariable(expression, name));
  if (hasCycle || ![...unused].every(namesInnerFunction)) return null;

  const parts = definitions.map(({ name = '', expression: body }) =>
    createEquation(createVariable(name), body),
  );
  return readExplicit(
    { ...outer, parameter: undefined, expression },
    hints,
    unused.size > 0 ? null : { kind: 'and', parts },
  );
}

/** Reads x = f(t) with y = g(t). */
function readParametric(definitions: ParsedFunction[], hints: CurveHints): CurveReading | null {
  const [x, y] = ['x', 'y'].map(
    (axis) => definitions.find(({ name }) => name === axis)?.expression,
  );
  if (!x || !y || definitions.length > 2) return null;
  const coordinates = createSum([x, y]);
  assertShallow(coordinates);
  const parameters = getVariables(coordinates);
  const variable =
    parameters.length === 1 ? parameters[0] : parameters.find((letter) => 'tθ'.includes(letter));
  if (
    !variable ||
    parameters.some((letter) => 'xy'.includes(letter)) ||
    (hints.variable ?? 'x') !== 'x' ||
    (hints.name ?? 'y') !== 'y'
  )
    return null;
  return { curve: { kind: 'parametric', x, y }, variable, name: 'y' };
}

/** Reads "h(x) = f(x)g(x)" or "f(g(x))" with the definitions of f and g. */
function readWithNamedFunctions(texts: string[], hints: CurveHints): CurveReading | null {
  const [target, ...others] = texts.filter((text) => NESTED_CALL.test(text));
  if (!target || others.length > 0) return null;
  const functions: NamedFunctions = new Map();
  addDefinitions(
    texts.filter((text) => text !== target),
    functions,
  );
  const definition = parseFunction(target, (body) => parseWithCalls(body, functions).expression);
  // A prime on one of the given names asks for that function's own derivative.
  const isOtherName = hints.name !== undefined && functions.has(hints.name);
  return isOtherName || !containsVariable(definition.expression)
    ? null
    : readExplicit(definition, hints);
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

/** Reads the pieces of math that give the curve. */
export function readCurve(texts: string[], hints: CurveHints): CurveReading | null {
  const [text] = texts;
  if (!text || texts.length > MAX_DEFINITION_COUNT) return null;
  if (texts.length > 1) {
    if (texts.some((piece) => NESTED_CALL.test(piece))) return readWithNamedFunctions(texts, hints);
    const definitions = texts.map((piece) => parseFunction(piece));
    return readComposition(definitions, hints) ?? readParametric(definitions, hints);
  }
  const isDefinition = !text.includes('=') || /^[a-zα-ω] ?(?:\([a-zα-ορ-ω]\))? ?=/i.test(text);
  const isSolvedForVariable = /^x ?=.*y/.test(text) && (hints.variable ?? 'x') === 'x';
  const explicit =
    isDefinition && !isSolvedForVariable ? readExplicit(parseDefinition(text), hints) : null;
  // "x(y) = ..." defines a function, and is not a product in an equation.
  return explicit ?? (/^[a-z] ?\([a-z]\) ?=/i.test(text) ? null : readImplicit(text, hints));
}
