import { DERIVATIVE_METHOD_TEXT } from '../../../locales/calculus/derivative-methods';
import type { RuleText } from '../../../locales/rule-text';
import type { Problem } from '../../core/method';
import { createProblem } from '../../core/read-problem';
import { RequestText, compileClause } from '../../core/request-text';
import type { Captures } from '../../core/template';
import { VALUE, takeVariable } from '../reader/read-function';
import { Statements, createRequest } from '../reader/statements';
import type { LineKind } from './read-request';
import {
  AVOIDED_RULE,
  BRACKETED_NOTATION,
  DERIVATIVE_KEYWORD,
  DERIVATIVE_NOTATION,
  DERIVATIVE_REMARK,
  DIFFERENTIAL_KEYWORD,
  EXPANSION_REQUEST,
  FACTORED_ANSWER,
  FIRST_ORDERS,
  HAS_DERIVATIVE_KEYWORD,
  LINE_CLAUSES,
  NAMED_RULES,
  NUMBERED_ORDER,
  ORDER_WORDS,
  PRIMED_EXPRESSION,
  SLOPE,
  UNSIMPLIFIED_ANSWER,
} from './vocabulary';

/** What the words and the derivative notations of a request ask for. */
export interface DerivativeWording {
  /** The pieces of math between the words. */
  statements: Statements;
  /** Matches of `DERIVATIVE_NOTATION`. */
  notations: Captures[];
  /** The orders that are named in words. */
  wordOrders: number[];
  lines: LineKind[];
  namedVariable: string | undefined;
  requiredRule: RuleText | null;
  hasKeyword: boolean;
  /** False in "use implicit differentiation to find the tangent", where it is only the means. */
  asksForDerivative: boolean;
  asksForSlope: boolean;
  asksForDifferential: boolean;
  /** True for "find f'(x) and evaluate it at x = 1". */
  asksForFormula: boolean;
  usesDefinition: boolean;
  isAtOrigin: boolean;
  expandsFirst: boolean;
  isFactored: boolean;
  isUnsimplified: boolean;
}

const ORIGIN = compileClause('origin|origen|原点|मूल बिंदु');
const EVALUATION_BAR = /\|_\(([a-zθ] ?=[^()]+(?:\([^()]*\))?)\)/g;
const NAMED_ABSCISSA = /(?:x-coordinate|abscissa)(?: is)? (?=-?\d)/;
const NAMED_POSITION = new RegExp(String.raw`\b(?<letter>[ac]) ?= ?(?<value>${VALUE})(?=$|[.,;])`);
const PRIMED_COMBINATION = /\(([fg]) ?([-+*/∘]?) ?([fg])\)(?=')/;
const DERIVATIVE_MENTION = String.raw`(?:derivative|differentiate|'|\/d[a-z]\b)`;
const NEXT_PART = String.raw`(?:\band|\bthen|\bhence|\.),?`;
const VALUE_REQUEST =
  '(?:(?:evaluate|calculate|compute) (?:it|this|the derivative)|(?:find |give )?its value|use it to find)';
const FORMULA_THEN_VALUE = new RegExp(
  String.raw`${DERIVATIVE_MENTION}.*${NEXT_PART} ${VALUE_REQUEST}\b`,
  'i',
);
const DERIVATIVE_AS_FIRST_PART = /derivative.* (?:and|then) /i;

/** Other tangents than the one at a point may pass through that point. */
const LINE_THROUGH_POINT = /(?:through|from) (?:the )?(?:point|origin|\()/i;

/** Takes "second", "25th" or "first 3". */
function takeOrders(request: RequestText): number[] {
  const count = Number(request.takeClause(FIRST_ORDERS)?.count ?? 0);
  return [
    ...Array.from({ length: count }, (_item, index) => index + 1),
    ...request.takeAllClauses(NUMBERED_ORDER).map(({ order }) => Number(order)),
    ...ORDER_WORDS.flatMap((clause, index) => (request.takeClauses(clause) ? [index + 1] : [])),
  ];
}

/** Takes each clause of `table`, and returns the values of those that `request` had. */
function takeNamedValues<Value>(
  request: RequestText,
  table: readonly (readonly [clause: RegExp, value: Value])[],
): Value[] {
  return table.filter(([clause]) => request.takeClauses(clause)).map(([, value]) => value);
}

/** Rewrites "f'(c), where c = 2" as "f'(2)". */
function inlinePosition(text: string): string {
  const { letter, value } = NAMED_POSITION.exec(text)?.groups ?? {};
  const call = `'(${letter})`;
  return text.includes(call)
    ? text.replace(NAMED_POSITION, ';').replaceAll(call, `'(${value})`)
    : text;
}

/** Gives the name h to the combination in "(fg)'(2)" or "(f∘g)'(2)". */
function nameCombination(text: string): string {
  return text.replace(
    PRIMED_COMBINATION,
    (_match, first: string, operator: string, second: string) => {
      const body =
        operator === '∘' ? `${first}(${second}(x))` : `${first}(x)${operator}${second}(x)`;
      return `; h(x) = ${body}; h`;
    },
  );
}

function normalizeNotation(text: string): string {
  return nameCombination(inlinePosition(text))
    .replace(BRACKETED_NOTATION, '$1/$2 ')
    .replace(EVALUATION_BAR, ', $1,')
    .replace(NAMED_ABSCISSA, 'x = ')
    .replace(PRIMED_EXPRESSION, 'derivative $1');
}

/** With several named rules, the exercise leaves the choice open, unless one is the definition. */
function chooseRequiredRule(namedRules: RuleText[]): RuleText | null {
  if (namedRules.length === 1) return namedRules[0] ?? null;
  return namedRules.find((rule) => rule === DERIVATIVE_METHOD_TEXT.useDefinition) ?? null;
}

/** Returns null when `problem` asks for no derivative, slope, differential or line. */
export function readDerivativeWording(problem: Problem): DerivativeWording | null {
  const { sourceText, learner } = problem;
  const isUnsimplified = UNSIMPLIFIED_ANSWER.test(sourceText);
  // `problem.text` lacks a final "simplify", which is trimmed as a neutral instruction.
  const { text } = isUnsimplified
    ? createProblem(sourceText.replace(UNSIMPLIFIED_ANSWER, ';'), learner)
    : problem;
  if (!HAS_DERIVATIVE_KEYWORD.test(text) || LINE_THROUGH_POINT.test(text)) return null;
  const request = createRequest(normalizeNotation(text.replace(FACTORED_ANSWER, ';')));
  request.takeClauses(AVOIDED_RULE);
  request.takeClauses(DERIVATIVE_REMARK);
  const requiredRule = chooseRequiredRule(takeNamedValues(request, NAMED_RULES));
  const asksForSlope = request.takeClauses(SLOPE);
  const lines = takeNamedValues(request, LINE_CLAUSES);
  const namedVariable = takeVariable(request);
  const wordOrders = takeOrders(request);
  const hasKeyword = request.takeClauses(DERIVATIVE_KEYWORD);
  const asksForDifferential = request.takeClauses(DIFFERENTIAL_KEYWORD);
  const notations = request.takeAllClauses(DERIVATIVE_NOTATION);
  const isAtOrigin = request.takeClauses(ORIGIN);
  const usesDefinition = requiredRule === DERIVATIVE_METHOD_TEXT.useDefinition;
  const namesDerivative = asksForSlope || notations.length > 0;
  if (!(hasKeyword || namesDerivative || asksForDifferential || usesDefinition || lines.length > 0))
    return null;
  return {
    statements: new Statements(request),
    notations,
    wordOrders,
    lines,
    namedVariable,
    requiredRule,
    hasKeyword,
    asksForDerivative: lines.length === 0 || namesDerivative || DERIVATIVE_AS_FIRST_PART.test(text),
    asksForSlope,
    asksForDifferential,
    asksForFormula: FORMULA_THEN_VALUE.test(text),
    usesDefinition,
    isAtOrigin,
    expandsFirst: EXPANSION_REQUEST.test(text),
    isFactored: FACTORED_ANSWER.test(text),
    isUnsimplified,
  };
}
