import type Fraction from 'fraction.js';
import { COORDINATE_WORDS } from '../../../locales/analytic-geometry/answer-words';
import { CONIC_TEXT } from '../../../locales/analytic-geometry/conics';
import { PARABOLA_TEXT } from '../../../locales/analytic-geometry/parabolas';
import type { RuleText } from '../../../locales/rule-text';
import {
  createEquation,
  createNegation,
  createProduct,
  createRational,
  createRoot,
  createSum,
  createVariable,
} from '../../../math/builders';
import type { Expression, Relation, Statement } from '../../../math/expression';
import { formatTex } from '../../../math/format-tex';
import { isZero } from '../../../math/rational';
import { assertSupported } from '../../core/assert-supported';
import type { Derivation } from '../../core/derivation';
import { createLineAnswer } from '../../core/draft-solution';
import { createJunction } from '../../core/statements';
import { createTerm, splitTerm } from '../../core/term';
import { createUnivariatePolynomial } from '../../polynomials/polynomial';
import { writePolynomial } from '../../polynomials/polynomial-tree';
import { simplifyExpression } from '../../symbolic/simplify';
import type { Axis } from '../intercepts';
import { createPointAnswer, createWordAnswer, type AnswerPart, type Point } from '../points';
import type { Keyword } from '../read-request';
import { getOtherAxis, type CentralConic, type Conic, type Parabola } from './standard-form';

function getSquareRoot(value: Fraction): Expression {
  return simplifyExpression(createRoot(createRational(value.abs())));
}

/** Returns the center of `conic`, moved by `offset` along `axis`. */
function moveCenter({ center }: Conic, axis: Axis, offset: Expression): Point {
  const point = { x: createRational(center.x), y: createRational(center.y) };
  return { ...point, [axis]: simplifyExpression(createSum([point[axis], offset])) };
}

function statePointPart(
  derivation: Derivation,
  name: AnswerPart[0],
  points: Point[],
  text: RuleText,
  distance?: Expression,
): AnswerPart {
  const answer = createPointAnswer(points);
  derivation.addStep({
    markup: answer.markup,
    text,
    parameters: { points: answer.text, distance: distance ?? '' },
  });
  return [name, answer];
}

function stateLinePart(
  derivation: Derivation,
  name: AnswerPart[0],
  line: Statement,
  text: RuleText,
): AnswerPart {
  derivation.addStep({
    markup: formatTex(line, [], derivation.learner.language),
    text,
    parameters: { result: line },
  });
  return [name, createLineAnswer(line, derivation.learner.language)];
}

export function answerParabolaQuestion(
  derivation: Derivation,
  parabola: Parabola,
  question: Keyword,
): AnswerPart {
  const { squaredAxis, center, focalLength } = parabola;
  const axis = getOtherAxis(squaredAxis);
  const writeLevel = (name: Axis, value: Fraction): Relation =>
    createEquation(createVariable(name), createRational(value));
  if (question === 'vertex')
    return statePointPart(
      derivation,
      question,
      [moveCenter(parabola, axis, createRational(0))],
      CONIC_TEXT.readCenter,
    );
  if (question === 'axis')
    return stateLinePart(
      derivation,
      question,
      writeLevel(squaredAxis, center[squaredAxis]),
      CONIC_TEXT.readAxis,
    );
  if (question === 'directrix')
    return stateLinePart(
      derivation,
      question,
      writeLevel(axis, center[axis].sub(focalLength)),
      CONIC_TEXT.findDirectrix,
    );
  const distance = createRational(focalLength);
  if (question === 'focus')
    return statePointPart(
      derivation,
      question,
      [moveCenter(parabola, axis, distance)],
      CONIC_TEXT.findFocus,
      distance,
    );
  assertSupported(question === 'opening', 'a question about a parabola');
  const [positive, negative] =
    axis === 'y' ? (['up', 'down'] as const) : (['right', 'left'] as const);
  const word = focalLength.gt(0) ? positive : negative;
  derivation.addStep({
    text: PARABOLA_TEXT.readOpening,
    parameters: { a: focalLength.mul(4).inverse(), result: COORDINATE_WORDS[word] },
  });
  return ['direction', createWordAnswer(word, derivation)];
}

function writeAsymptotes({ center, divisors }: CentralConic): Statement {
  const slope = getSquareRoot(divisors.y.div(divisors.x));
  const shift = writePolynomial(createUnivariatePolynomial([center.x.neg(), 1], 'x'));
  const lines = [createNegation(slope), slope].map((coefficient) => {
    const term = createTerm(splitTerm(createProduct([coefficient, shift])));
    return createEquation(
      createVariable('y'),
      createSum(isZero(center.y) ? [term] : [term, createRational(center.y)]),
    );
  });
  return createJunction('or', lines);
}

export function answerCentralQuestion(
  derivation: Derivation,
  conic: CentralConic,
  question: Keyword,
): AnswerPart {
  const { divisors, kind } = conic;
  const majorAxis = divisors.x.gt(divisors.y) ? 'x' : 'y';
  const [major, minor] = [divisors[majorAxis], divisors[getOtherAxis(majorAxis)]];
  const statePair = (
    name: AnswerPart[0],
    axis: Axis,
    square: Fraction,
    text: RuleText,
  ): AnswerPart => {
    const distance = getSquareRoot(square);
    const points = [createNegation(distance), distance].map((offset) =>
      moveCenter(conic, axis, offset),
    );
    return statePointPart(derivation, name, points, text, distance);
  };
  if (question === 'center')
    return statePointPart(
      derivation,
      question,
      [moveCenter(conic, 'x', createRational(0))],
      CONIC_TEXT.readCenter,
    );
  if (kind === 'circle') {
    assertSupported(question === 'radius', 'a question about a circle');
    const radius = getSquareRoot(major);
    derivation.addStep({
      claim: createEquation(createRoot(createRational(major)), radius),
      text: CONIC_TEXT.readRadius,
      parameters: { radius },
    });
    return [
      question,
      createLineAnswer(createEquation(createVariable('r'), radius), derivation.learner.language),
    ];
  }
  if (question === 'vertex')
    return statePair('vertices', majorAxis, major, CONIC_TEXT.findVertices);
  if (question === 'coVertex')
    return statePair('coVertices', getOtherAxis(majorAxis), minor, CONIC_TEXT.findCoVertices);
  if (question === 'axisLines') {
    const lines = ([getOtherAxis(majorAxis), majorAxis] as const).map((axis) =>
      createEquation(createVariable(axis), createRational(conic.center[axis])),
    );
    return stateLinePart(
      derivation,
      question,
      createJunction('or', lines),
      CONIC_TEXT.readAxisLines,
    );
  }
  if (question === 'asymptotes' && kind === 'hyperbola')
    return stateLinePart(derivation, question, writeAsymptotes(conic), CONIC_TEXT.findAsymptotes);
  assertSupported(question === 'focus' || question === 'eccentricity', 'a question about a conic');
  const focalSquare = major.sub(minor);
  derivation.addStep({
    claim: createEquation(
      createSum([createRational(major), createRational(minor.neg())]),
      createRational(focalSquare),
    ),
    text: CONIC_TEXT.findFocalDistance,
    parameters: { square: focalSquare },
  });
  if (question === 'focus') return statePair('foci', majorAxis, focalSquare, CONIC_TEXT.findFoci);
  const eccentricity = createEquation(createVariable('e'), getSquareRoot(focalSquare.div(major)));
  return stateLinePart(derivation, question, eccentricity, CONIC_TEXT.findEccentricity);
}
