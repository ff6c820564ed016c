import type { RuleText } from '../../../locales/rule-text';
import { createProduct, createQuotient } from '../../../math/builders';
import type { Expression, IntegralNode } from '../../../math/expression';
import { tryParseLine } from '../../../math/parse';
import { getNodes, getVariables, isStatement } from '../../../math/tree';
import { createEstimate } from '../../../verifier/estimate';
import { evaluateStatement } from '../../../verifier/evaluate-statement';
import { parseCapture, type Captures } from '../../core/template';
import { extractPiecewiseFunctions } from '../../functions/pieces';
import { createForm } from '../../symbolic/create-form';
import { areFormsEqual } from '../../symbolic/form';
import { simplifyExpression } from '../../symbolic/simplify';
import { isTrigonometricCall } from '../../symbolic/special-angles';
import { parseWithCalls, takeDefinitions, type OpaqueCall } from '../reader/named-functions';
import { parseFunction, takeVariable, type ParsedFunction } from '../reader/read-function';
import { Statements, createRequest } from '../reader/statements';
import { FLOOR_BRACKETS } from '../reader/vocabulary';
import { NAMED_TECHNIQUES, type MethodName } from './find-antiderivative';
import type { GivenIntegral } from './given-integrals';
import {
  DIFFERENTIAL,
  parseBound,
  parseIntegralSum,
  parseIntegralText,
  takeBounds,
  unwrapIntegral,
} from './parse-integral';
import { createPartsTechnique } from './parts';
import { substituteRoot } from './rationalizing';
import { getInnerPosition, getInterval } from './split-interval';
import { createPrescribedSubstitution } from './substitution';
import type { Technique } from './technique';
import { createTrigonometricSubstitution } from './trigonometric-substitution';
import {
  AVERAGE_VALUE,
  EXPANSION_WORD,
  GEOMETRIC_METHOD,
  HAS_INTEGRAL_KEYWORD,
  INTEGRAL_KEYWORD,
  INTEGRAL_REMARK,
  KNOWN_DERIVATIVE,
  METHOD_CLAUSES,
  METHOD_STEP_TEXTS,
} from './vocabulary';

export interface IntegralRequest {
  /** One integral, or a sum of constant multiples of integrals. */
  expression: Expression;
  /** Set when the problem names a method. */
  firstTechniques?: readonly Technique[];
  /** The steps of the methods that the problem names. */
  methodTexts: RuleText[];
  asksForAverage: boolean;
  asksForGeometry: boolean;
  /** The calls of piecewise or unknown functions in the integrand. */
  calls: OpaqueCall[];
  givenIntegrals: GivenIntegral[];
}

const GIVEN_INTEGRAL =
  /^∫_(?<lower>\S+?)\^(?<upper>\S+?) ?(?<name>[a-z])\([a-z]\) ?d[a-z] ?= ?(?<value>.+)$/;
const INTEGRAL_LABEL = /^[A-Z](?:\([a-z]\)|_\w)? ?= ?(?=∫)/;
/** The distance inside a bound at which a restriction is tested, since x > 0 allows the bound 0. */
const BOUND_MARGIN = 1e-6;

/** Returns the technique for "u = x², dv = eˣ dx", or null when the two do not make the integrand. */
function createGivenParts(
  { integrand }: IntegralNode,
  part: string | undefined,
  rest: string,
): Technique | null {
  const restFactor = parseCapture(rest.replace(DIFFERENTIAL, '') || '1');
  const partFactor = part
    ? parseCapture(part)
    : simplifyExpression(createQuotient(integrand, restFactor));
  const product = createForm(createProduct([partFactor, restFactor]));
  return areFormsEqual(product, createForm(integrand)) ? createPartsTechnique(partFactor) : null;
}

/** Returns the technique for "u = x + 1", "x = u⁶" or "x = 2 sin θ". */
function createGivenSubstitution(
  { variable }: IntegralNode,
  { name, value }: Captures,
): Technique | null {
  const expression = parseCapture(value);
  if (name !== variable) return createPrescribedSubstitution(expression);
  if (expression.kind === 'power' && expression.base.kind === 'variable') return substituteRoot;
  const call = getNodes(expression).find(isTrigonometricCall);
  return call ? createTrigonometricSubstitution(call.name) : null;
}

function readGivenIntegral({ name = '', lower, upper, value }: Captures): GivenIntegral {
  return { name, lower: parseBound(lower), upper: parseBound(upper), value: parseCapture(value) };
}

/** Takes "u = x²" and "dv = eˣ dx". Returns null when they do not fit, and undefined without them. */
function chooseGivenTechnique(
  integral: IntegralNode,
  [assignment, ...others]: Captures[],
  rests: Captures[],
  methods: MethodName[],
): Technique | null | undefined {
  if (others.length > 0 || rests.length > 1) return null;
  const rest = rests[0]?.value;
  if (rest !== undefined) return createGivenParts(integral, assignment?.value, rest);
  if (!assignment) return undefined;
  return methods.includes('parts')
    ? createPartsTechnique(parseCapture(assignment.value))
    : createGivenSubstitution(integral, assignment);
}

/** Tests whether `restriction`, such as "x > 0", is false somewhere between the bounds of `integral`. */
function contradictsBounds(restriction: string, integral: IntegralNode): boolean {
  const { bounds, variable } = integral;
  const line = tryParseLine(restriction);
  if (!bounds || !line || !isStatement(line) || getVariables(line).join() !== variable)
    return false;
  const [start, end] = getInterval({ ...integral, bounds });
  if (!(start < end)) return false;
  return [start + BOUND_MARGIN, getInnerPosition(start, end), end - BOUND_MARGIN]
    .filter(Number.isFinite)
    .some(
      (position) => evaluateStatement(line, { [variable]: createEstimate(position) }) === false,
    );
}

export function readIntegralRequest(text: string): IntegralRequest | null {
  if (!HAS_INTEGRAL_KEYWORD.test(text) || FLOOR_BRACKETS.test(text)) return null;
  const { remainder, functions } = extractPiecewiseFunctions(text);
  const request = createRequest(remainder.replace(KNOWN_DERIVATIVE, 'antiderivative'));
  const asksForGeometry = request.takeClauses(GEOMETRIC_METHOD);
  request.takeClauses(INTEGRAL_REMARK);
  const methods = METHOD_CLAUSES.filter(([clause]) => request.takeClauses(clause)).map(
    ([, name]) => name,
  );
  const asksForAverage = request.takeClauses(AVERAGE_VALUE);
  const hasKeyword = request.takeClauses(INTEGRAL_KEYWORD);
  request.takeClauses(INTEGRAL_REMARK);
  const variable = takeVariable(request);
  const [bounds, ...otherBounds] = takeBounds(request);

  const statements = new Statements(request);
  statements.takeMentions();
  statements.takeKnownFacts();
  const hasSign = text.includes('∫');
  const restrictions = statements.takeRestrictions();
  // A restriction does not change an antiderivative, but a range may be meant as the bounds.
  if (restrictions.length > 0 && !hasSign && /[<≤].*[<≤]/.test(text)) return null;
  const givenIntegrals = statements.takeAll(GIVEN_INTEGRAL).map(readGivenIntegral);
  if (hasSign) takeDefinitions(statements, functions);
  const rests = statements.takeAll(/^dv ?= ?(?<value>.+)$/);
  const assignments = hasSign ? statements.takeAll(/^(?<name>[t-z]) ?= ?(?<value>[^∫]+)$/) : [];
  const [fragment, ...others] = statements
    .takeRest()
    .map((piece) => unwrapIntegral(piece.replace(INTEGRAL_LABEL, '')));
  if (!fragment || others.length + otherBounds.length > 0) return null;
  if (!hasSign && !hasKeyword && !asksForAverage && methods.length === 0) return null;

  const calls: OpaqueCall[] = [];
  const parse = (body: string): ParsedFunction => {
    if (functions.size + givenIntegrals.length === 0) return parseFunction(body);
    const parsed = parseWithCalls(
      body,
      functions,
      givenIntegrals.map(({ name }) => name),
    );
    calls.push(...parsed.calls);
    return { expression: parsed.expression, startsWithGroup: false };
  };
  // Of two named methods, the substitution comes first.
  const method = methods.at(-1) ?? (EXPANSION_WORD.test(text) ? 'expansion' : undefined);
  const common = {
    asksForAverage,
    asksForGeometry,
    calls,
    givenIntegrals,
    firstTechniques: method && NAMED_TECHNIQUES[method],
    methodTexts: methods.flatMap((name) => METHOD_STEP_TEXTS[name] ?? []),
  };
  if (fragment.lastIndexOf('∫') > 0) {
    const isPlain =
      !bounds &&
      !asksForAverage &&
      functions.size + givenIntegrals.length + rests.length + assignments.length === 0;
    const expression = isPlain && parseIntegralSum(fragment);
    return expression ? { ...common, expression } : null;
  }
  const integral = parseIntegralText(fragment, { variable, bounds, parse });
  if (!integral || (asksForAverage && (!integral.bounds || hasSign))) return null;
  if (restrictions.some((restriction) => contradictsBounds(restriction, integral))) return null;
  const given = chooseGivenTechnique(integral, assignments, rests, methods);
  return given === null
    ? null
    : { ...common, expression: integral, ...(given && { firstTechniques: [given] }) };
}
