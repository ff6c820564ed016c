import { INTEGRAL_PROPERTY_TEXT } from '../../../locales/calculus/integral-properties';
import { createCall, createDifference, createEquation, createSum } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { containsVariable, getVariables, isNumber } from '../../../math/tree';
import { evaluateNumeric } from '../../../verifier/evaluate';
import { isPeriodic } from '../../../verifier/line-features';
import { verifyStep } from '../../../verifier/verify-step';
import { Derivation } from '../../core/derivation';
import { createFunctionGraph } from '../../core/function-graph';
import type { MethodResult, Problem } from '../../core/method';
import { compileClause } from '../../core/request-text';
import { isWrittenAlike } from '../../symbolic/simplify';
import { ZERO, createIntegral, hasCalculusOperation } from '../expressions';
import { parseFunction } from '../reader/read-function';
import { Statements, createRequest } from '../reader/statements';
import { solveForRoots } from '../solve-for-roots';
import { evaluateCombination } from './combinations';
import { evaluateDefiniteIntegral } from './definite';
import { parseBound, takeBounds } from './parse-integral';
import { getInnerPosition, getInterval, splitAtCorners } from './split-interval';
import { INTEGRAL_REMARK } from './vocabulary';

const HAS_KEYWORD = /^(?=.*(?:area|面积|क्षेत्रफल))(?=.*(?:\by|[fg]\(x\)) ?=)/i;
const AREA = compileClause('(?:total )?area|面积|क्षेत्रफल');
const UNDER = compileClause('under(?:neath)?|beneath|below(?= the| y| f| by)|bajo|下方|के नीचे');
const ABOVE = compileClause('above');
/** In "above y = x² and below y = 4" the lower graph comes first. */
const LOWER_GRAPH_FIRST = /^(?:[^=]|\bx ?=)*\b(?:above (?!by)|below by )(?![^=]*axis)/i;
const BETWEEN = compileClause(
  'between|bounded|enclosed|entre|limitada|acotada|encerrada|所?围成的?|之间|के बीच|घिरे',
);
const REGION = compileClause(
  '(?:finite |plane )?regions?|(?:vertical|straight) lines?|parabolas|curvas|región|rectas?|图形|区域|直线|与|和|क्षेत्र|वक्रों|तथा',
);
const HORIZONTAL_AXIS = compileClause('x ?-? ?axis|eje x|x ?轴|x-अक्ष');
const VERTICAL_AXIS = compileClause('y ?-? ?axis|eje y|y ?轴|y-अक्ष');
const CONJUNCTION = compileClause(String.raw`(?<=[\w)] )[ey](?= [xyfg](?:\(x\))? ?=)`);
const VERTICAL_LINE = /^x ?= ?(?<value>.+)$/;

/** The region between two graphs. A missing edge is where the graphs meet. */
interface Region {
  first: Expression;
  second: Expression;
  edges: Expression[];
  /** True when "under" or "above" says that `first` is the upper graph throughout. */
  isOrdered: boolean;
}

function readRegion(text: string): Region | null {
  const request = createRequest(text);
  request.takeClauses(INTEGRAL_REMARK);
  const bounds = takeBounds(request);
  const isUnderCurve = request.takeClauses(UNDER);
  const isOrdered = request.takeClauses(ABOVE) || isUnderCurve;
  const isBetween = request.takeClauses(BETWEEN);
  if (!request.takeClauses(AREA) || !(isOrdered || isBetween) || bounds.length > 1) return null;
  const [hasHorizontalAxis, hasVerticalAxis] = [HORIZONTAL_AXIS, VERTICAL_AXIS].map((axis) =>
    request.takeClauses(axis),
  );
  request.takeClauses(CONJUNCTION);
  request.takeClauses(REGION);
  const statements = new Statements(request);
  statements.takeMentions();
  const lines = statements.takeAll(VERTICAL_LINE).map(({ value }) => value);
  const edges = [
    ...lines,
    ...bounds.flatMap(({ lower, upper }) => [lower, upper]),
    ...(hasVerticalAxis ? ['0'] : []),
  ].map(parseBound);
  const graphs = statements.takeRest().map((piece) => parseFunction(piece));
  if (LOWER_GRAPH_FIRST.test(text)) graphs.reverse();
  const [first, second, ...others] = [
    ...graphs.map(({ expression }) => expression),
    ...(hasHorizontalAxis || (isUnderCurve && graphs.length === 1) ? [ZERO] : []),
  ];
  if (
    !first ||
    !second ||
    others.length > 0 ||
    edges.length > 2 ||
    edges.some((edge) => containsVariable(edge))
  )
    return null;
  const both = createSum([first, second]);
  const isFunctionOfX =
    graphs.every(({ name }) => name) &&
    getVariables(both).join('') === 'x' &&
    !hasCalculusOperation(both);
  return isFunctionOfX ? { first, second, edges, isOrdered } : null;
}

/** Returns the two edges, ascending, with intersections of the graphs for those that are not given. */
function findEdges(
  derivation: Derivation,
  { first, second, edges }: Region,
  problem: Problem,
): Expression[] {
  let positions = edges;
  if (edges.length < 2) {
    const equation = createEquation(first, second);
    derivation.addStep({
      line: equation,
      relation: 'start',
      text: INTEGRAL_PROPERTY_TEXT.findIntersections,
    });
    const roots = solveForRoots(derivation, equation, problem);
    // With one given edge and several intersections, more than one region fits the words.
    positions = edges.length === 1 && roots.length !== 1 ? [] : [...edges, ...roots];
  }
  const sorted = positions.toSorted(
    (left, right) => evaluateNumeric(left) - evaluateNumeric(right),
  );
  return sorted.filter((_position, index) => index === 0 || index === sorted.length - 1);
}

/** Finds the area under one graph or between two. */
export function solveRegionProblem(problem: Problem): MethodResult | null {
  const region = HAS_KEYWORD.test(problem.text) ? readRegion(problem.text) : null;
  if (!region) return null;
  const derivation = new Derivation(problem.learner);
  const [lower, upper] = findEdges(derivation, region, problem);
  if (!lower || !upper || isWrittenAlike(lower, upper)) return null;

  const subtract = (top: Expression, bottom: Expression): Expression =>
    isNumber(bottom, 0) ? top : createDifference(top, bottom);
  const difference = subtract(region.first, region.second);
  const whole = { ...createIntegral(createCall('abs', difference), 'x'), bounds: { lower, upper } };
  const parts = splitAtCorners(whole).map((part) => {
    const isFirstAbove =
      evaluateNumeric(difference, { x: getInnerPosition(...getInterval(part)) }) > 0;
    return {
      ...part,
      integrand: isFirstAbove ? difference : subtract(region.second, region.first),
    };
  });
  const line = createSum(parts);
  const isAmbiguous = region.isOrdered && parts.some(({ integrand }) => integrand !== difference);
  if (isAmbiguous || (isPeriodic(whole) && verifyStep(whole, line, 'equivalent') !== 'verified'))
    return null;
  const [from, to] = getInterval(whole);
  derivation.addStep({
    line,
    relation: 'start',
    text:
      parts.length > 1
        ? INTEGRAL_PROPERTY_TEXT.writeCrossingArea
        : INTEGRAL_PROPERTY_TEXT.writeArea,
    parameters: { lower, upper },
    diagram: createFunctionGraph({
      variable: 'x',
      curves: [region.first, region.second]
        .filter((graph) => !isNumber(graph, 0))
        .map((expression) => ({ expression })),
      domain: { from: from - (to - from) / 4, to: to + (to - from) / 4 },
    }),
  });
  const [onlyPart, ...otherParts] = parts;
  if (!onlyPart || otherParts.length > 0) evaluateCombination(derivation, line);
  else if (evaluateDefiniteIntegral(onlyPart, { derivation }) === 'divergent') return null;
  return { derivation, topicIds: ['definite-integrals'] };
}
