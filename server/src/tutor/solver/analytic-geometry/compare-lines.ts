import { COORDINATE_WORDS } from '../../locales/analytic-geometry/answer-words';
import { SLOPE_TEXT } from '../../locales/analytic-geometry/slopes';
import { createEquation, createRational, createVariable } from '../../math/builders';
import type { Relation } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { isZero } from '../../math/rational';
import { requireValue } from '../core/assert-supported';
import type { Derivation } from '../core/derivation';
import type { MethodResult } from '../core/method';
import { writeSolvedFor } from '../systems/reduce-system';
import { createPointGraph, createWordAnswer, type RationalPoint, type Slope } from './points';
import { addEquationSlope, addTwoPointSlope, writeLinearFunction } from './slopes';

export function areSameSlopes(first: Slope, second: Slope): boolean {
  return first && second ? first.equals(second) : first === second;
}

/** A line as an equation or as two of its points. */
export type GivenLine = Relation | [RationalPoint, RationalPoint];

function getLineEquation(line: GivenLine): Relation {
  if (!Array.isArray(line)) return line;
  const [first, second] = line;
  const run = second.x.value.sub(first.x.value);
  return isZero(run)
    ? createEquation(createVariable('x'), first.x.node)
    : createEquation(
        createVariable('y'),
        writeLinearFunction(second.y.value.sub(first.y.value).div(run), first),
      );
}

export function addLineSlope(derivation: Derivation, line: GivenLine): Slope {
  return Array.isArray(line)
    ? addTwoPointSlope(derivation, ...line)
    : addEquationSlope(derivation, line);
}

function getRelationship(
  first: Relation,
  second: Relation,
  slopes: Slope[],
): 'parallel' | 'perpendicular' | 'neither' | 'identical' {
  const [firstSlope = null, secondSlope = null] = slopes;
  if (areSameSlopes(firstSlope, secondSlope)) {
    const [upper, lower] = [first, second].map((equation) =>
      formatText(requireValue(writeSolvedFor(equation, firstSlope ? 'y' : 'x'), 'a line')),
    );
    return upper === lower ? 'identical' : 'parallel';
  }
  const isPerpendicular =
    firstSlope && secondSlope
      ? firstSlope.mul(secondSlope).equals(-1)
      : (firstSlope ?? secondSlope)?.equals(0);
  return isPerpendicular ? 'perpendicular' : 'neither';
}

/** Tells whether two lines are parallel or perpendicular. The answer is a word, so it has no numeric value. */
export function compareLines(
  derivation: Derivation,
  firstLine: GivenLine,
  secondLine: GivenLine,
  includesSlopes: boolean,
): MethodResult {
  const slopes = [firstLine, secondLine].map((line) => addLineSlope(derivation, line));
  const [first, second] = [getLineEquation(firstLine), getLineEquation(secondLine)];
  const relationship = getRelationship(first, second, slopes);
  const result = COORDINATE_WORDS[relationship];
  const [firstSlope = null, secondSlope = null] = slopes;
  derivation.addStep({
    diagram: createPointGraph(
      [],
      [first, second].flatMap((equation) => writeSolvedFor(equation, 'y')?.right ?? []),
    ),
    text: SLOPE_TEXT.compareSlopes,
    parameters: {
      first: firstSlope ?? COORDINATE_WORDS.undefinedSlope,
      second: secondSlope ?? COORDINATE_WORDS.undefinedSlope,
      result,
    },
  });
  const answer = createWordAnswer(relationship, derivation);
  const { language } = derivation.learner;
  const [firstText, secondText] = slopes.map((slope) =>
    slope ? formatText(createRational(slope)) : COORDINATE_WORDS.undefinedSlope[language],
  );
  const text = includesSlopes
    ? `${answer.text} (m₁: ${firstText}; m₂: ${secondText})`
    : answer.text;
  return { derivation, topicIds: ['slope-and-lines'], answer: { ...answer, text } };
}
