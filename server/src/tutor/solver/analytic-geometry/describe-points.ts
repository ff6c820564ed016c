import { COORDINATE_WORDS } from '../../locales/analytic-geometry/answer-words';
import { COORDINATE_TEXT } from '../../locales/analytic-geometry/coordinates';
import { SLOPE_TEXT } from '../../locales/analytic-geometry/slopes';
import { createRational, createRelation } from '../../math/builders';
import { containsVariable } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { createYesNoAnswer } from '../core/answers';
import { assertSupported, requireValue } from '../core/assert-supported';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers, labelAnswer } from '../core/join-answers';
import type { MethodResult } from '../core/method';
import { createJunction } from '../core/statements';
import { areSameSlopes } from './compare-lines';
import {
  createPointGraph,
  createWordAnswer,
  formatPoint,
  hasVariable,
  joinParts,
  readRationalPoint,
  type AnswerPart,
  type PlaneContext,
} from './points';
import { asksOnly, givesOnly, type CoordinateRequest, type Keyword } from './read-request';
import { findDistance, findMidpoint } from './segments';
import { addSymbolicSlope, addTwoPointSlope, createSlopeAnswer, describeDirection } from './slopes';

const QUADRANT_WORDS = [
  ['thirdQuadrant', 'xAxis', 'secondQuadrant'],
  ['yAxis', 'origin', 'yAxis'],
  ['fourthQuadrant', 'xAxis', 'firstQuadrant'],
] as const;

function hasOnlyPoints(request: CoordinateRequest, count: number): boolean {
  return request.points.length === count && request.equations.length === 0 && givesOnly(request);
}

/** Answers each question about two points: their slope, distance and midpoint. */
export function describeSegment(
  context: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const { derivation } = context;
  const {
    keywords,
    points: [start, end],
  } = request;
  const directionKeywords: Keyword[] = keywords.has('direction')
    ? ['horizontal', 'vertical', 'whether']
    : [];
  const questions = (['slope', 'direction', 'distance', 'midpoint'] as const).filter((question) =>
    keywords.has(question),
  );
  if (!start || !end || !hasOnlyPoints(request, 2) || questions.length === 0) return null;
  if (
    !asksOnly(request, ...questions, ...directionKeywords, 'plot') ||
    [start, end].some(({ x, y }) => [x, y].some((value) => containsVariable(value, '?')))
  )
    return null;

  const [first, second] = [start, end].map(readRationalPoint);
  const slope =
    first && second && (keywords.has('slope') || keywords.has('direction'))
      ? addTwoPointSlope(derivation, first, second)
      : undefined;
  const parts = questions.map((question): AnswerPart => {
    if (question === 'distance') return [question, findDistance(context, start, end)];
    if (question === 'midpoint') return [question, findMidpoint(context, start, end)];
    if (slope !== undefined)
      return [
        question,
        question === 'slope'
          ? createSlopeAnswer(context, slope)
          : describeDirection(derivation, slope),
      ];
    assertSupported(question === 'slope', 'rational points');
    addSymbolicSlope(derivation, start, end);
    return [question, createLineAnswer(derivation.line, derivation.learner.language)];
  });
  return {
    derivation,
    topicIds: [keywords.has('slope') ? 'slope-and-lines' : 'distance-and-midpoint'],
    answer: joinParts(parts, derivation),
  };
}

export function findQuadrants(
  { derivation }: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const { keywords, points } = request;
  if (!keywords.has('quadrant') || !asksOnly(request, 'quadrant', 'plot') || points.length === 0)
    return null;
  if (!hasOnlyPoints(request, points.length) || points.some(hasVariable)) return null;
  const answers = points.map((point) => {
    const signs = [point.x, point.y].map((value) => Math.sign(evaluateNumeric(value)));
    const word = requireValue(
      QUADRANT_WORDS[(signs[0] ?? 0) + 1]?.[(signs[1] ?? 0) + 1],
      'real coordinates',
    );
    const comparisons = [point.x, point.y].map((value, index) =>
      createRelation(
        value,
        (['<', '=', '>'] as const)[(signs[index] ?? 0) + 1] ?? '=',
        createRational(0),
      ),
    );
    derivation.addStep({
      claim: createJunction('and', comparisons),
      diagram: createPointGraph([point]),
      text: COORDINATE_TEXT.readQuadrant,
      parameters: { point: formatPoint(point), result: COORDINATE_WORDS[word] },
    });
    const answer = createWordAnswer(word, derivation);
    return points.length > 1 ? labelAnswer(formatPoint(point), answer) : answer;
  });
  return { derivation, topicIds: ['slope-and-lines'], answer: joinAnswers(answers) };
}

export function testCollinearity(
  { derivation }: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const [first, ...others] = request.points.map(readRationalPoint);
  if (
    !request.keywords.has('collinear') ||
    !asksOnly(request, 'collinear', 'whether', 'slope', 'plot') ||
    !hasOnlyPoints(request, 3)
  )
    return null;
  if (!first || !others.every((point) => point !== null)) return null;
  const [firstSlope = null, secondSlope = null] = others.map((point) =>
    addTwoPointSlope(derivation, first, point),
  );
  derivation.addStep({
    diagram: createPointGraph(request.points),
    text: SLOPE_TEXT.testCollinearity,
    parameters: {
      first: firstSlope ?? COORDINATE_WORDS.undefinedSlope,
      second: secondSlope ?? COORDINATE_WORDS.undefinedSlope,
    },
  });
  return {
    derivation,
    topicIds: ['slope-and-lines'],
    answer: createYesNoAnswer(areSameSlopes(firstSlope, secondSlope), derivation.learner.language),
  };
}
