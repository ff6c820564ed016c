import { COORDINATE_TEXT } from '../../locales/analytic-geometry/coordinates';
import {
  createDifference,
  createEquation,
  createPower,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../math/builders';
import { formatText } from '../../math/format-text';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { readNumeral } from '../core/numeral';
import { createProblem } from '../core/read-problem';
import { calculateRightSide, finishMeasure } from '../geometry/calculate';
import { readCoordinateTokens } from './read-request';

/** A line or a plane would be at another distance than the point that describes it. */
const FIGURE_WORD = /\b(?:line(?! segment)|plane)s?\b/i;

const SPACE_NAME = / in [Rℝ]\^\(?3\)?/;

/** Finds the distance between two points with three rational coordinates each. */
export function findSpaceDistance(problem: Problem): MethodResult | null {
  if (FIGURE_WORD.test(problem.sourceText)) return null;
  const request = readCoordinateTokens(
    SPACE_NAME.test(problem.sourceText)
      ? createProblem(problem.sourceText.replace(SPACE_NAME, ''), problem.learner)
      : problem,
  );
  if (!request?.hasKeyword('distance')) return null;
  if (!request.hasOnly(['distance', 'through'], ['tuple', 'variable'])) return null;
  const points = request.getOperands('tuple').map(({ coordinates }) => coordinates);
  const [start, end, ...others] = points;
  if (start?.length !== 3 || end?.length !== 3 || others.length > 0) return null;
  if (!points.flat().every(readNumeral)) return null;

  const squares = start.map((value, index) =>
    createPower(
      createDifference(requireValue(end[index], 'a coordinate'), value),
      createRational(2),
    ),
  );
  const derivation = new Derivation(problem.learner);
  derivation.addStep({
    markup: 'd = \\sqrt{(x_2 - x_1)^2 + (y_2 - y_1)^2 + (z_2 - z_1)^2}',
    text: COORDINATE_TEXT.spaceDistanceFormula,
  });
  derivation.addStep({
    line: createEquation(createVariable('d'), createRoot(createSum(squares))),
    relation: 'start',
    text: COORDINATE_TEXT.fillSpaceCoordinates,
    parameters: {
      first: `(${start.map((value) => formatText(value)).join(', ')})`,
      second: `(${end.map((value) => formatText(value)).join(', ')})`,
    },
  });
  calculateRightSide(derivation);
  finishMeasure(derivation, problem.decimalPlaces);
  return {
    derivation,
    topicIds: ['distance-and-midpoint'],
    answer: { ...createLineAnswer(derivation.line, problem.learner.language), isRounded: true },
  };
}
