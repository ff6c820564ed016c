import { COORDINATE_WORDS } from '../../locales/analytic-geometry/answer-words';
import { SLOPE_TEXT } from '../../locales/analytic-geometry/slopes';
import { createEquation, createQuotient, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import { requireValue } from '../core/assert-supported';
import { joinAnswers, labelAnswer } from '../core/join-answers';
import type { MethodResult } from '../core/method';
import { calculateRightSide } from '../geometry/calculate';
import { addLineSlope, compareLines, type GivenLine } from './compare-lines';
import { readRationalPoint, type PlaneContext } from './points';
import { asksOnly, givesOnly, type CoordinateRequest, type Keyword } from './read-request';
import { addRelatedSlope, createSlopeAnswer } from './slopes';

export function findSlopeFromRise(
  context: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const { derivation } = context;
  const [rise, run] = [request.values.get('rise'), request.values.get('run')];
  const hasFigures = request.points.length + request.equations.length > 0;
  if (
    !rise ||
    !run ||
    hasFigures ||
    !asksOnly(request, 'slope') ||
    !givesOnly(request, 'rise', 'run')
  )
    return null;
  if (!getExactValue(rise) || getExactValue(run)?.equals(0) !== false) return null;
  derivation.addStep({
    line: createEquation(createVariable('m'), createQuotient(rise, run)),
    relation: 'start',
    text: SLOPE_TEXT.riseOverRun,
    parameters: { rise, run },
  });
  return {
    derivation,
    topicIds: ['slope-and-lines'],
    answer: createSlopeAnswer(context, getExactValue(calculateRightSide(derivation))),
  };
}

/** Lists the given lines: each equation, and each two successive points. */
function listLines({ equations, points }: CoordinateRequest): GivenLine[] | null {
  const lines: GivenLine[] = [...equations];
  for (let index = 0; index < points.length; index += 2) {
    const [first, second] = points.slice(index, index + 2).map(readRationalPoint);
    if (!first || !second) return null;
    lines.push([first, second]);
  }
  return lines;
}

/** Finds the slope of a line that is parallel or perpendicular to a given one, or both slopes. */
export function findRelatedSlopes(
  context: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const { derivation } = context;
  const relations = (['parallel', 'perpendicular'] as const).filter((relation) =>
    request.keywords.has(relation),
  );
  const value = request.values.get('slope');
  const [line, ...otherLines] = listLines(request) ?? [];
  const asksForSlope = value
    ? !line && request.points.length === 0 && !request.keywords.has('equation')
    : line && request.keywords.has('slope');
  if (!asksForSlope || relations.length === 0 || otherLines.length > 0) return null;
  if (!asksOnly(request, 'slope', 'equation', ...relations) || !givesOnly(request, 'slope'))
    return null;
  const givenSlope = line
    ? addLineSlope(derivation, line)
    : requireValue(value && getExactValue(value), 'a rational slope');
  const answers = relations.map((relation) => {
    const answer = createSlopeAnswer(
      context,
      addRelatedSlope(derivation, givenSlope, relation === 'perpendicular'),
    );
    return relations.length > 1
      ? labelAnswer(COORDINATE_WORDS[relation][derivation.learner.language], answer)
      : answer;
  });
  return { derivation, topicIds: ['slope-and-lines'], answer: joinAnswers(answers) };
}

export function compareGivenLines(
  { derivation }: PlaneContext,
  request: CoordinateRequest,
): MethodResult | null {
  const [first, second, ...others] = listLines(request) ?? [];
  const isComparison = request.keywords.has('parallel') || request.keywords.has('perpendicular');
  const keywords: Keyword[] = [
    'parallel',
    'perpendicular',
    'whether',
    'slope',
    'yIntercept',
    'equation',
    'plot',
  ];
  const asksForLine = request.keywords.has('equation') && request.points.length > 0;
  if (
    !first ||
    !second ||
    others.length > 0 ||
    !isComparison ||
    asksForLine ||
    !asksOnly(request, ...keywords) ||
    !givesOnly(request)
  )
    return null;
  return compareLines(derivation, first, second, request.keywords.has('slope'));
}
