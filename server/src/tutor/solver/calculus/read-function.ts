import type { Expression } from '../../math/expression';
import { tryParseExpression } from '../../math/parse';
import { containsVariable } from '../../math/tree';
import { getFreeVariables } from '../../verifier/line-features';
import { compileClause, createFillerTrimmer, RequestText } from '../core/request-text';
import { parseCapture } from '../core/template';

/** A bound or a position without spaces, such as -2, 0.5, 3π/4, sqrt(3)/2 or ∞. */
export const VALUE = String.raw`[-+]?(?:\d*\.?\d+|[π∞e/^]|sqrt|ln|√|\([^(),]+\))+`;

export interface FunctionDefinition {
  expression: Expression;
  /** "f" in "f(x) = ...", or "y" in "y = ...". */
  name?: string;
  parameter?: string;
  /** True for "(x + 1) + x", where the opening bracket closes before the end. */
  startsWithGroup: boolean;
}

const FILLER_TRIMMER = createFillerTrimmer(
  `function, functions, for, where, when, let, to, apply, applying, indicated, graph, curve, line, exact, take, if it exists,
   directly, its, all, at the specified point, at the given point, at the indicated point, of various orders,
   leibniz's notation, leibniz notation, requested, higher-order, higher order, polynomial, trigonometric, exponential, logarithmic, making, provided,
   function defined by, each of, to each of, on the curve, at the indicated values of x, at the given point x,
   función, funciones, para, sea, dada, curva, gráfica, aplica, mediante, por,
   函数, 曲线, 的, 设, 对, 利用, 则, फलन, वक्र, का उपयोग करके, द्वारा`,
);
const REMARK = compileClause(
  String.raw`\[T\]|\(you can use a calculator[^)]*\)|, ?[a-z] ?≠ ?0$`,
  '(?:part [12] of the )?fundamental theorem of calculus(?:,? part [12])?',
  String.raw`\(hint:.*\)\.?$|make sure that the final answer is expressed entirely in terms of the variable [a-z]`,
  'with respect to the (?:given|indicated) variable',
  'use a (?:graphing )?calculator(?: or computer software)? to graph (?:both )?the function and (?:¦|(?:to )?estimate the value of the ¦|the ¦)',
  'express answers in exact form',
  String.raw`\(?express (?:the|your) answers? in exact form\.?\)?`,
  String.raw`(?<=(?:^|of|function|¦) ?)[fgh]\([a-z]\)(?=[,.:]| [a-z]{2}| ?¦| ?$)`,
);
const VARIABLE_CLAUSE = compileClause(
  String.raw`(?:with respect to|w\.?r\.?t\.?|(?:con )?respecto (?:a|de)|关于|对) ?(?<variable>[a-zθ])(?![a-z(]| ?[-+=^*/])`,
  '(?<hindiVariable>[a-z]) के सापेक्ष',
);
const DEFINITION = /^(?<name>[a-z])(?: ?\((?<parameter>[a-zθ])\))?\s*=\s*(?<body>.+)$/i;

/** Takes a clause such as "with respect to t". */
export function takeVariable(request: RequestText): string | undefined {
  const clause = request.takeClause(VARIABLE_CLAUSE);
  return clause?.variable ?? clause?.hindiVariable;
}

/** Returns the only fragment of math that is left in `request`. */
export function getMathFragment(request: RequestText): string | null {
  request.takeClauses(REMARK);
  const [fragment = null, ...others] = request.getFragments(FILLER_TRIMMER);
  return others.length === 0 ? fragment : null;
}

/** Reads "f(x) = x²", "y = x²" or "x²". */
export function parseFunction(text: string): FunctionDefinition {
  const { name, parameter, body = text } = DEFINITION.exec(text)?.groups ?? {};
  return {
    name,
    parameter,
    expression: parseCapture(body),
    startsWithGroup: /^[([{]/.test(text) && !tryParseExpression(text.slice(1, -1)),
  };
}

export function readFunction(request: RequestText): FunctionDefinition | null {
  const fragment = getMathFragment(request);
  return fragment === null ? null : parseFunction(fragment);
}

/** Returns null when the request names two variables, or when a letter may be a second function. */
export function chooseVariable(
  { expression, name, parameter }: FunctionDefinition,
  namedVariables: (string | undefined)[],
): string | null {
  const variables = getFreeVariables(expression);
  const named = new Set(
    [parameter, ...namedVariables].flatMap((variable) => variable?.toLowerCase() ?? []),
  );
  const [variable = variables.length === 1 ? variables[0] : 'x', ...others] = named;
  if (!variable || others.length > 0 || variable === name) return null;
  if (name && containsVariable(expression, name)) return null;
  const hasOtherFunction = variables.some(
    (other) => other !== variable && /^[uvxyz?]$/.test(other),
  );
  return hasOtherFunction || (variables.length > 0 && !variables.includes(variable))
    ? null
    : variable;
}
