import type { RuleText } from '../../locales/rule-text';
import { POLAR_TEXT } from '../../locales/trigonometry/polar';
import {
  createCall,
  createConstant,
  createEquation,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { containsVariable, getFactors, isNumber } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { createPointAnswer } from '../analytic-geometry/points';
import { copySign, removeSign } from '../arithmetic/signs';
import { getCurrentExpression, type Answer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { createInstruction } from '../core/phrases';
import { createProseReader, getOnlyFragment, getProseText } from '../core/read-prose';
import { roundLine } from '../core/round-line';
import { parseCapture } from '../core/template';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import type { Pair } from '../functions/pieces';
import { writePower } from '../polynomials/polynomial-tree';
import { splitComplexNumber } from '../radicals/complex-parts-method';
import { simplifyExpression, simplifyLine } from '../symbolic/simplify';
import { readAngle, writeAngle } from './angle';
import {
  DEFAULT_DECIMAL_PLACES,
  evaluateSpecialAngles,
  hasTrigonometry,
} from './evaluate-trigonometry';
import { readCoordinates } from './read-coordinates';

const POLAR = '(?:polar|trigonometric|polares|极坐标|三角形式|ध्रुवीय)';
const RECTANGULAR =
  '(?:rectangular|cartesian|standard|rectangulares|cartesianas|binomica|直角坐标|代数形式|कार्तीय)';
const TARGET_PREPOSITION =
  '(?:\\b(?:to|into|in|find|a|en) (?:the |a |its |forma |coordenadas )?|化[为成])';
export const TO_POLAR = new RegExp(`${TARGET_PREPOSITION}${POLAR}|${POLAR} (?:रूप|निर्देशांक) में`, 'i');
export const TO_RECTANGULAR = new RegExp(
  `${TARGET_PREPOSITION}${RECTANGULAR}|${RECTANGULAR} (?:रूप|निर्देशांक) में`,
  'i',
);
/** The ranges that the answers have anyway. */
const DEFAULT_RANGES = /r ?[≥>] ?0|0°? ?≤ ?θ ?< ?(?:2π|360°)/g;
const CIS_FORM = /^(.*?) ?\*? ?cis ?(.+)$/;
const TRIGONOMETRIC_FORM = /^(.*?) ?[([] ?cos ?(.+?) ?\+ ?i ?\*? ?(?:sin|sen) ?\2 ?[)\]]$/;

export const POLAR_WORDS = createInstruction(
  `polar, trigonometric, rectangular, cartesian, standard, coordinate, coordinates, point, points,
     representation, complex, put, convert, change, whatever, degrees, radians, polares, rectangulares,
     cartesianas, binómica, coordenadas, punto, número complejo, convierte, 极坐标, 直角坐标, 三角形式,
     代数形式, 化为, 化成, 复数, 点, ध्रुवीय, कार्तीय, रूप, निर्देशांक, में, बदलिए`,
);

const readProse = createProseReader([POLAR_WORDS]);

function addValue(
  derivation: Derivation,
  line: Expression,
  text: RuleText,
  { decimalPlaces }: Problem,
): Expression {
  derivation.addStep({ line, relation: 'start', text });
  evaluateSpecialAngles(derivation);
  if (decimalPlaces !== null || hasTrigonometry(getCurrentExpression(derivation)))
    roundLine(derivation, decimalPlaces ?? DEFAULT_DECIMAL_PLACES);
  return getCurrentExpression(derivation);
}

export function convertToRectangular(
  derivation: Derivation,
  [radius, angle]: Pair,
  problem: Problem,
): Pair {
  return [
    addValue(
      derivation,
      createProduct([radius, createCall('cos', angle)]),
      POLAR_TEXT.findHorizontal,
      problem,
    ),
    addValue(
      derivation,
      createProduct([radius, createCall('sin', angle)]),
      POLAR_TEXT.findVertical,
      problem,
    ),
  ];
}

/** Returns the angle of the point from 0 up to a full turn, with an inverse tangent unless it is special. */
function writeDirection([x, y]: Pair): Expression {
  const [horizontal, vertical] = [evaluateNumeric(x), evaluateNumeric(y)];
  const pi = createConstant('pi');
  if (horizontal === 0)
    return simplifyExpression(createProduct([createRational(vertical > 0 ? 1 / 2 : 3 / 2), pi]));
  const halfTurnCount = horizontal < 0 ? 1 : vertical < 0 ? 2 : 0;
  return simplifyExpression(
    createSum([
      createProduct([createRational(halfTurnCount), pi]),
      createCall('arctan', createQuotient(y, x)),
    ]),
  );
}

export function convertToPolar(
  derivation: Derivation,
  [x, y]: Pair,
  isInDegrees: boolean,
): Pair | null {
  const line = createRoot(createSum([writePower(x, 2), writePower(y, 2)]));
  derivation.addStep({
    line,
    relation: 'start',
    text: POLAR_TEXT.findRadius,
    parameters: { x, y },
  });
  const radius = simplifyLine(derivation);
  if (isNumber(radius, 0)) return null;
  const radians = writeDirection([x, y]);
  const special = readAngle(radians);
  if (isInDegrees && !special) return null;
  const angle = special
    ? writeAngle({ ...special, unit: isInDegrees ? 'degrees' : 'radians' })
    : radians;
  const parts = [
    createEquation(createCall('cos', angle), createQuotient(x, radius)),
    createEquation(createCall('sin', angle), createQuotient(y, radius)),
  ];
  derivation.addStep({
    claim: { kind: 'and', parts },
    changedNodes: [angle],
    text: POLAR_TEXT.findAngle,
    parameters: { angle },
  });
  return [radius, angle];
}

export function writeComplexNumber(real: Expression, imaginary: Expression): Expression {
  const [unit, magnitude] = [createConstant('i'), removeSign(imaginary)];
  const term = copySign(
    imaginary,
    isNumber(magnitude, 1) ? unit : createProduct([...getFactors(magnitude), unit]),
  );
  return createSum([
    ...(isNumber(real, 0) ? [] : [real]),
    ...(isNumber(imaginary, 0) ? [] : [term]),
  ]);
}

export function writePolarNumber([radius, angle]: Pair): Expression {
  const direction = createSum([
    createCall('cos', angle),
    createProduct([createConstant('i'), createCall('sin', angle)]),
  ]);
  return isNumber(radius, 1) ? direction : createProduct([radius, direction]);
}

function answerRectangular(
  derivation: Derivation,
  fragment: string,
  problem: Problem,
): Answer | null {
  const point = readCoordinates(fragment);
  const [, radius, angle] = CIS_FORM.exec(fragment) ?? TRIGONOMETRIC_FORM.exec(fragment) ?? [];
  const polar: Pair | null = angle ? [parseCapture(radius || '1'), parseCapture(angle)] : point;
  if (!polar || polar.some((part) => containsVariable(part))) return null;
  const result = convertToRectangular(derivation, polar, problem);
  const answer = point
    ? createPointAnswer([{ x: result[0], y: result[1] }])
    : createLineAnswer(writeComplexNumber(...result), problem.learner.language);
  return { ...answer, isRounded: true };
}

function answerPolar(derivation: Derivation, fragment: string, problem: Problem): Answer | null {
  const point = readCoordinates(fragment);
  const work = point ? null : new Derivation(problem.learner, parseCapture(fragment));
  if (work) simplifyAlgebraically(work);
  const rectangular = point ?? (work && splitComplexNumber(getCurrentExpression(work)));
  if (!rectangular || rectangular.some((part) => containsVariable(part))) return null;
  const polar = convertToPolar(
    derivation,
    rectangular,
    /degree|360°|grados/i.test(problem.sourceText),
  );
  if (!polar || point) return polar && createPointAnswer([{ x: polar[0], y: polar[1] }]);
  return createLineAnswer(writePolarNumber(polar), problem.learner.language);
}

/** Converts a point or a complex number between its rectangular and its polar form. */
export function convertPolarForm(problem: Problem): MethodResult | null {
  const text = getProseText(problem);
  const isPolarGiven = /cis|cos.*i ?\*? ?s[ie]n/.test(text);
  const isToRectangular = TO_RECTANGULAR.test(text) && (isPolarGiven || !/standard/i.test(text));
  const isToPolar = TO_POLAR.test(text) && !isPolarGiven;
  if (isToRectangular === isToPolar) return null;
  const fragment = getOnlyFragment(readProse(text.replace(DEFAULT_RANGES, ';')))?.replace(
    /^z ?= ?/i,
    '',
  );
  const derivation = new Derivation(problem.learner);
  const answer =
    fragment && (isToPolar ? answerPolar : answerRectangular)(derivation, fragment, problem);
  return answer ? { derivation, topicIds: ['trigonometry'], answer } : null;
}
