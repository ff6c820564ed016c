import { createNegation, createProduct, createSum } from '../../../math/builders';
import type { Expression, IntegralNode } from '../../../math/expression';
import { containsVariable } from '../../../math/tree';
import { RequestText, compileClause } from '../../core/request-text';
import { parseCapture, type Captures } from '../../core/template';
import { hasCalculusOperation } from '../expressions';
import {
  VALUE,
  chooseVariable,
  findGroupEnd,
  parseFunction,
  type ParsedFunction,
} from '../reader/read-function';

const BOUND_VALUE = String.raw`${VALUE}|-?infinity|[a-c](?![a-z])`;

const BOUNDS = [
  String.raw`(?:(?:for [a-zθ] )?from|between(?: the limits)?|with (?:the )?limits|(?:over|in) the range|desde|entre|de|从) ?(?:[a-zθ] ?= ?)?(?<lower>${BOUND_VALUE}) ?(?:to|and|hasta|a|y|到) ?(?:[a-zθ] ?= ?)?(?<upper>${BOUND_VALUE})`,
  String.raw`(?<=(?:[a-z]{2}|[\u0900-\u097f]) |[,;在间] ?)\[ ?(?<lower>${BOUND_VALUE}), ?(?<upper>${BOUND_VALUE}) ?\]`,
  String.raw`(?:(?<=(?:on|over|for|interval) )|/)(?<lower>${VALUE}) ?[<≤] ?[a-zθ] ?[<≤] ?(?<upper>${VALUE})`,
  String.raw`lower (?:limit|bound) (?<lower>${BOUND_VALUE}),? and upper (?:limit|bound) (?<upper>${BOUND_VALUE})`,
  String.raw`(?<lower>${VALUE}) से (?<upper>${VALUE}) तक`,
].map((source) => compileClause(source));

const INTEGRAL_BOUND = String.raw`\((?:[^()]|\((?:[^()]|\([^()]*\))*\))+\)|-?(?:\d+(?:\.\d+)?|[a-zπ∞])`;

const INTEGRAL_SIGN = new RegExp(
  String.raw`^∫(?: ?_(?<lower>${INTEGRAL_BOUND}) ?\^(?<upper>${INTEGRAL_BOUND})| ?\^(?<firstUpper>${INTEGRAL_BOUND}) ?_(?<lastLower>${INTEGRAL_BOUND}))?`,
);

/** The differential ends the integrand, or ends the numerator of its fraction. */
export const DIFFERENTIAL = /\*?\s*d ?(?<variable>[a-zα-ορ-ω])(?=\s*$|\s*\)?\s*\/)/;

/** A LaTeX group around the integrand may include the differential. */
const ENCLOSED_DIFFERENTIAL = /^\((.+) (d[a-zθ])\)$/;

const TERM_START = new RegExp(String.raw`(?=[-+] ?(?:(?![-+])${VALUE})? ?\*? ?∫)`);
const TERM = new RegExp(String.raw`^(?<sign>[-+])? ?(?<factor>${VALUE})? ?\*? ?(?<rest>∫.+)$`);

interface IntegralOptions {
  /** The variable and the bounds that the request gives in words. */
  variable?: string;
  bounds?: Captures;
  parse?: (text: string) => ParsedFunction;
}

export function parseBound(text: string | undefined): Expression {
  return parseCapture(text?.replace(/infinity/i, '∞'));
}

/** Reads "∫_0^1 x dx", "∫ dx/x", "x dx" or "f(x) = x". */
export function parseIntegralText(
  text: string,
  { variable: namedVariable, bounds, parse = parseFunction }: IntegralOptions = {},
): IntegralNode | null {
  const sign = INTEGRAL_SIGN.exec(text);
  const { lower = sign?.groups?.lastLower, upper = sign?.groups?.firstUpper } = sign?.groups ?? {};
  const body = text.slice(sign?.[0].length).trim().replace(ENCLOSED_DIFFERENTIAL, '($1) $2');
  if ((lower && bounds) || body.includes('∫')) return null;
  const differential = DIFFERENTIAL.exec(body);
  const isBare = differential !== null && /(?:^|\()$/.test(body.slice(0, differential.index));
  const integrandText = body.replace(DIFFERENTIAL, isBare ? '1' : '');
  const definition = parse(integrandText);
  const { expression: integrand } = definition;
  // A "d" before a letter is a differential in an unexpected position.
  const hasStrayDifferential =
    containsVariable(integrand, 'd') && (!differential || /d ?[a-zθ(]/.test(integrandText));
  if (hasStrayDifferential || containsVariable(integrand, 'C') || hasCalculusOperation(integrand))
    return null;
  const variable = chooseVariable(definition, [namedVariable, differential?.groups?.variable]);
  const limits = lower ? { lower, upper } : bounds;
  if (!variable) return null;
  return {
    kind: 'integral',
    integrand,
    variable,
    bounds: limits && { lower: parseBound(limits.lower), upper: parseBound(limits.upper) },
  };
}

/** Takes "from 0 to 2" or "on [0, 2]" each time that it occurs. */
export function takeBounds(request: RequestText): Captures[] {
  return BOUNDS.map((clause) => request.takeClause(clause)).filter((clause) => clause !== null);
}

/** Reads constant multiples of integrals joined by plus and minus signs, or returns null. */
export function parseIntegralSum(text: string): Expression | null {
  const terms = text.split(TERM_START).map((term) => {
    const { sign, factor, rest = '' } = TERM.exec(term)?.groups ?? {};
    const integral = rest ? parseIntegralText(rest.trim()) : null;
    const multiple =
      integral && (factor ? createProduct([parseCapture(factor), integral]) : integral);
    return multiple && sign === '-' ? createNegation(multiple) : multiple;
  });
  return terms.every((term) => term !== null) ? createSum(terms) : null;
}

/** Removes the brackets that enclose a whole integral. */
export function unwrapIntegral(text: string): string {
  return /^[([{] ?∫/.test(text) && findGroupEnd(text, 0) === text.length
    ? text.slice(1, -1).trim()
    : text;
}
