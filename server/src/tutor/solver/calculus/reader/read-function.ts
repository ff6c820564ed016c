import type { Expression, Line } from '../../../math/expression';
import { MathError } from '../../../math/math-error';
import { tryParseExpression } from '../../../math/parse';
import { containsVariable, getChildren } from '../../../math/tree';
import { getFreeVariables } from '../../../verifier/line-features';
import { assertSupported } from '../../core/assert-supported';
import { RequestText, compileClause } from '../../core/request-text';
import { parseCapture } from '../../core/template';

/** A bound or a position without spaces, such as -2, 0.5, 3π/4, sqrt(3)/2 or ∞. */
export const VALUE = String.raw`[-+]?(?:(?:\d+(?:\.\d+)?|\.\d+)(?!\d)|[π∞e/^]|sqrt|ln ?|√ ?|\((?:[^(),]|\((?:[^(),]|\([^(),]+\))+\))+\))+`;

export interface ParsedFunction {
  expression: Expression;
  /** "f" in "f(x) = ...", or "y" in "y = ...". */
  name?: string;
  parameter?: string;
  /** True for "(x + 1) + x", where the opening bracket closes before the end. */
  startsWithGroup: boolean;
}

/** The time to verify a step doubles with each function that is nested in another. */
const MAX_FUNCTION_DEPTH = 5;

const CONSTANT_LETTER = /^[a-dkmnA-DKω]$/;

const VARIABLE_CLAUSE = compileClause(
  String.raw`(?:with respect to(?: the variable)?|w\.?r\.?t\.?(?: to)?|(?:con )?respecto (?:a|de)|关于|对) ?(?<variable>[a-zα-ορ-ω])(?![a-z(]| ?[-+=^*/])`,
  '(?<hindiVariable>[a-z]) के सापेक्ष',
);
const DEFINITION =
  /^(?:y ?= ?(?=[a-z]\([a-zα-ορ-ω]\) ?=))?(?<name>[a-zα-ω])(?: ?\((?<parameter>[a-zα-ορ-ω])\))?\s*=\s*(?<body>.+)$/i;

function getFunctionDepth(line: Line): number {
  const isFunction = ['call', 'logarithm', 'root'].includes(line.kind);
  return Number(isFunction) + Math.max(0, ...getChildren(line).map(getFunctionDepth));
}

/** Rejects `line` as `unsupported` when it nests more than `MAX_FUNCTION_DEPTH` functions. */
export function assertShallow(line: Line): void {
  assertSupported(
    getFunctionDepth(line) <= MAX_FUNCTION_DEPTH,
    `at most ${MAX_FUNCTION_DEPTH} nested functions`,
  );
}

/** Takes a clause such as "with respect to t". */
export function takeVariable(request: RequestText): string | undefined {
  const clause = request.takeClause(VARIABLE_CLAUSE);
  return clause?.variable ?? clause?.hindiVariable;
}

/** Reads "f(x) = x²", "y = x²" or "x²". */
export function parseFunction(
  text: string,
  parseBody: (body: string) => Expression = parseCapture,
): ParsedFunction {
  const { name, parameter, body = text } = DEFINITION.exec(text)?.groups ?? {};
  return {
    name,
    parameter,
    expression: parseBody(body),
    startsWithGroup: /^[([{]/.test(text) && !tryParseExpression(text.slice(1, -1)),
  };
}

/** Returns the only one of `letters` that is not a constant by convention, and otherwise x. */
function guessVariable(letters: string[]): string {
  const candidates = letters.filter(
    (letter) => letters.length === 1 || !CONSTANT_LETTER.test(letter),
  );
  const [candidate = 'x', other] = candidates;
  return other ? 'x' : candidate;
}

/** Returns null when the request names two variables, or when a letter may be a second function. */
export function chooseVariable(
  { expression, name, parameter }: ParsedFunction,
  namedVariables: (string | undefined)[],
): string | null {
  assertShallow(expression);
  // The call "f(x)" of an unknown function stands in the expression as a variable.
  const variables = [
    ...new Set(getFreeVariables(expression).map((key) => /\((.)\)$/.exec(key)?.[1] ?? key)),
  ];
  // The parser folds the case of a lone capital.
  const foldCase = (letter: string): string =>
    variables.includes(letter) ? letter : letter.toLowerCase();
  const named = new Set(
    [parameter, ...namedVariables].flatMap((letter) => (letter ? foldCase(letter) : [])),
  );
  const [variable = guessVariable(variables), ...others] = named;
  if (!variable || others.length > 0 || variable === name) return null;
  if (name && containsVariable(expression, name)) return null;
  const hasOtherFunction = variables.some(
    (other) => other !== variable && /^[uvxyz?]$/.test(other),
  );
  const hasOtherVariable =
    !variables.includes(variable) && variables.some((other) => !/^[a-ckmn]$/.test(other));
  const isMissing = named.size === 0 && variables.length > 1 && !variables.includes(variable);
  return hasOtherFunction || hasOtherVariable || isMissing ? null : variable;
}

export function countPrimes(primes: string): number {
  return primes === '‴' ? 3 : primes.length;
}

export function isConstantText(text: string): boolean {
  const expression = tryParseExpression(text);
  return expression !== null && !containsVariable(expression);
}

/** Returns the only distinct value of `values`, undefined for none, and throws for several. */
export function getOnlyValue(values: (string | undefined)[]): string | undefined {
  const [value, ...others] = new Set(values.filter(Boolean));
  if (others.length > 0)
    throw new MathError('unsupported', `The request has both ${value} and ${others[0]}`);
  return value;
}

/** Returns the index after the bracket that closes the one at `start`, or -1. */
export function findGroupEnd(text: string, start: number): number {
  let depth = 0;
  for (let index = start; index < text.length; index++) {
    if ('([{'.includes(text.charAt(index))) depth += 1;
    if (')]}'.includes(text.charAt(index)) && --depth === 0) return index + 1;
  }
  return -1;
}
