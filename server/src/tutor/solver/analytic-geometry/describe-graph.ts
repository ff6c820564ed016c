import { COORDINATE_TEXT } from '../../locales/analytic-geometry/coordinates';
import { PART_NAMES } from '../../locales/analytic-geometry/part-names';
import { createEquation, createRational, createVariable } from '../../math/builders';
import type { Relation } from '../../math/expression';
import { getNodes, getVariables, substituteVariable } from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import type { Answer } from '../core/answers';
import { assertSupported, requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { labelAnswer } from '../core/join-answers';
import type { MethodResult } from '../core/method';
import { readDifference, requirePolynomial } from '../equations/standard-form';
import { getRationalRoots } from '../polynomials/divisibility';
import { getDegree } from '../polynomials/polynomial';
import { simplifyExpression } from '../symbolic/simplify';
import { writeSolvedFor } from '../systems/reduce-system';
import { findIntercepts, INTERCEPT_AXES } from './intercepts';
import { PARABOLA_QUESTIONS, ParabolaAnalysis } from './parabolas';
import { addPointTable, plotEquation } from './plot-equation';
import {
  createPointAnswer,
  joinParts,
  statePoints,
  type AnswerPart,
  type PlaneContext,
  type Slope,
} from './points';
import { givesOnly, type CoordinateRequest, type Keyword } from './read-request';
import {
  addEquationSlope,
  createSlopeAnswer,
  describeDirection,
  writeFunctionForm,
} from './slopes';
import { addStandardForm } from './write-line';

/** Beside a given equation, these words name what is given or add nothing to the graph that every answer has. */
const NAMING_KEYWORDS: Keyword[] = [
  'equation',
  'parabola',
  'quadratic',
  'otherCurve',
  'whether',
  'plot',
];

/** Returns the point that a point-slope form shows, and for any other form the point at x = 0. */
function findPointOnLine(derivation: Derivation, equation: Relation): Answer {
  const bracket = getNodes(equation)
    .flatMap((node) => (node.kind === 'product' ? node.factors : []))
    .find((factor) => factor.kind === 'sum' && getVariables(factor).join() === 'x');
  const [root = 0] = bracket ? getRationalRoots(requirePolynomial(bracket)) : [];
  const x = createRational(root);
  const { right } = requireValue(writeSolvedFor(equation, 'y'), 'a line that is not vertical');
  const height = substituteVariable(right, 'x', x);
  const point = { x, y: simplifyExpression(height) };
  derivation.addStep({
    claim: createEquation(height, point.y),
    text: COORDINATE_TEXT.choosePoint,
    parameters: { ...point },
  });
  return createPointAnswer([point]);
}

function answerLineQuestion(
  context: PlaneContext,
  equation: Relation,
  question: Keyword,
  getSlope: () => Slope,
): AnswerPart {
  const { derivation } = context;
  const { language } = derivation.learner;
  if (question === 'slope') return [question, createSlopeAnswer(context, getSlope())];
  if (question === 'anyPoint') return [question, findPointOnLine(derivation, equation)];
  if (question === 'direction') return [question, describeDirection(derivation, getSlope())];
  if (question === 'slopeInterceptForm') {
    return [
      question,
      createLineAnswer(
        createEquation(createVariable('y'), writeFunctionForm(derivation, equation)),
        language,
      ),
    ];
  }
  assertSupported(
    question === 'standardForm' || question === 'generalForm',
    'a question about a line',
  );
  return [question, createLineAnswer(addStandardForm(derivation, equation, question), language)];
}

function listQuestions({ keywords }: CoordinateRequest): Keyword[] {
  const questions = new Set(
    [...keywords].map((keyword) => (keyword === 'zeros' ? 'xIntercept' : keyword)),
  );
  const redundantKeywords: Keyword[] = [
    ...NAMING_KEYWORDS,
    ...(questions.has('intercepts') ? (['xIntercept', 'yIntercept'] as const) : []),
    ...(questions.has('direction') ? (['horizontal', 'vertical'] as const) : []),
    ...(questions.has('extremum') ? (['minimum', 'maximum'] as const) : []),
  ];
  return [...questions].filter((question) => !redundantKeywords.includes(question));
}

/** Answers each question about the graph of one equation: a line, a parabola or, for intercepts, any curve. */
export function describeGraph(
  context: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const { derivation } = context;
  const [equation, ...otherEquations] = request.equations;
  if (!equation || otherEquations.length + request.points.length > 0 || !givesOnly(request))
    return null;
  const degree = getDegree(readDifference(equation) ?? []);
  const topicIds: TopicId[] = [degree === 2 ? 'quadratic-equations' : 'slope-and-lines'];
  const questions = listQuestions(request);
  if (questions.length === 0) {
    return request.keywords.has('plot')
      ? { derivation, topicIds, answer: plotEquation(derivation, equation) }
      : null;
  }
  if (questions.join() === 'someSolutions' && degree === 1) {
    return {
      derivation,
      topicIds,
      answer: statePoints(context, addPointTable(derivation, equation).points, [], []),
    };
  }
  const asksForConic = request.keywords.has('whether') && questions.includes('standardForm');
  // The zeros alone are numbers, which the equation solver finds.
  const asksForZeros = request.keywords.has('zeros') && questions.length === 1;
  if (asksForConic || asksForZeros || questions.join() === 'domain') return null;

  let slope: Slope | undefined;
  let parabola: ParabolaAnalysis | undefined;
  const getSlope = (): Slope =>
    slope === undefined ? (slope = addEquationSlope(derivation, equation)) : slope;
  const parts = questions.map((question): AnswerPart => {
    if (question === 'xIntercept' || question === 'yIntercept' || question === 'intercepts') {
      return [question, findIntercepts(context, equation, [...INTERCEPT_AXES[question]])];
    }
    if (degree === 1) return answerLineQuestion(context, equation, question, getSlope);
    parabola ??= new ParabolaAnalysis(context, equation);
    return parabola.answerQuestion(
      requireValue(
        PARABOLA_QUESTIONS.find((known) => known === question),
        'a question about a parabola',
      ),
    );
  });
  const isExtremumOnly = questions.join() === 'extremum';
  const [name, answer] = requireValue(parts[0], 'an answer');
  const label = PART_NAMES[name][derivation.learner.language];
  return {
    derivation,
    topicIds,
    answer: isExtremumOnly ? labelAnswer(label, answer) : joinParts(parts, derivation),
  };
}
