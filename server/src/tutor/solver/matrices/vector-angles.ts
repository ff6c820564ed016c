import Fraction from 'fraction.js';
import { VECTOR_GEOMETRY_TEXT } from '../../locales/matrices/vector-geometry';
import {
  createDecimal,
  createDifference,
  createEquation,
  createProduct,
  createQuotient,
  createRational,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isNumber } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import type { Answer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import type { Problem } from '../core/method';
import { isWrittenAlike, simplifyLine } from '../symbolic/simplify';
import { writeAngle } from '../trigonometry/angle';
import { simplifyEntry, writeDotProduct, writeProduct, type Vector } from './cells';
import type { TaskContext } from './task-context';
import { findDotProduct, findMagnitude } from './vectors';

const DEGREE_PLACES = 2;
const RADIAN_PLACES = 4;
/** Whole multiples of this are the only rational angles whose cosine has a rational square. */
const SPECIAL_ANGLE_STEP = 15;

function roundNumber(value: number, decimalPlaces: number): Expression {
  return createDecimal(new Fraction(value.toFixed(decimalPlaces)), decimalPlaces);
}

/** Gives both units, and as its value the one that the problem names, degrees by default. */
function createAngleAnswer(radians: number, { decimalPlaces, sourceText }: Problem): Answer {
  assertSupported(Number.isFinite(radians), 'numeric components');
  const degrees = (radians * 180) / Math.PI;
  const specialDegrees = Math.round(degrees / SPECIAL_ANGLE_STEP) * SPECIAL_ANGLE_STEP;
  const isExact = Math.abs(degrees - specialDegrees) < 1e-11;
  const [degreeNode, radianNode] = isExact
    ? [
        createRational(specialDegrees),
        writeAngle({ degrees: new Fraction(specialDegrees), unit: 'radians' }),
      ]
    : [
        roundNumber(
          degrees,
          decimalPlaces ?? (/nearest degree/i.test(sourceText) ? 0 : DEGREE_PLACES),
        ),
        roundNumber(radians, decimalPlaces ?? RADIAN_PLACES),
      ];
  const sign = isExact ? '=' : '≈';
  const usesRadians = /radian|2π|弧度|रेडियन/i.test(sourceText);
  const forms = [
    {
      text: `${formatText(degreeNode)}°`,
      markup: `${formatTex(degreeNode)}^\\circ`,
      node: degreeNode,
    },
    {
      text: `${formatText(radianNode)} rad`,
      markup: `${formatTex(radianNode)}\\text{ rad}`,
      node: radianNode,
    },
  ];
  if (usesRadians) forms.reverse();
  return {
    values: forms.slice(0, 1).map(({ node }) => formatAscii(node)),
    text: ['θ', ...forms.map(({ text }) => text)].join(` ${sign} `),
    markup: ['\\theta', ...forms.map(({ markup }) => markup)].join(isExact ? ' = ' : ' \\approx '),
  };
}

/** Leaves the cosine as the current line. Neither vector is the zero vector. */
export function findCosine(derivation: Derivation, first: Vector, second: Vector): Expression {
  const product = findDotProduct(derivation, first, second);
  const magnitudes = [first, second].map((vector) => findMagnitude(derivation, vector));
  const quotient = createQuotient(product, createProduct(magnitudes, 'dot'));
  derivation.addStep({
    line: quotient,
    relation: 'start',
    markup: `\\cos\\theta = ${formatTex(quotient)}`,
    text: VECTOR_GEOMETRY_TEXT.findCosine,
  });
  return simplifyLine(derivation);
}

export function findAngleBetween(
  { derivation, problem }: TaskContext,
  first: Vector,
  second: Vector,
): Answer {
  const cosine = evaluateNumeric(findCosine(derivation, first, second));
  const product = writeDotProduct(first, second);
  // Lagrange's identity gives the squared sine exactly, so the angle is accurate near 0 and π too.
  const squaredArea = simplifyEntry(
    createDifference(
      writeProduct(writeDotProduct(first, first), writeDotProduct(second, second)),
      writeProduct(product, product),
    ),
  );
  const radians = Math.atan2(
    Math.sqrt(evaluateNumeric(squaredArea)),
    evaluateNumeric(simplifyEntry(product)),
  );
  const answer = createAngleAnswer(radians, problem);
  derivation.addStep({
    markup: `\\highlight{${answer.markup}}`,
    claim: Math.abs(Math.cos(radians) - cosine) < 1e-9,
    text: VECTOR_GEOMETRY_TEXT.invertCosine,
    parameters: { angle: answer.text },
  });
  return answer;
}

/** Returns the angle from the positive x-axis to a non-zero plane vector, below one full turn. */
export function findDirection(
  { derivation, problem }: TaskContext,
  x: Expression,
  y: Expression,
): Answer {
  if (!isNumber(x, 0) && !isNumber(y, 0)) {
    const ratio = createQuotient(y, x);
    const claim = createEquation(ratio, simplifyEntry(ratio));
    derivation.addStep({
      claim,
      markup: `\\tan\\theta = ${formatTex(isWrittenAlike(claim.left, claim.right) ? claim.left : claim)}`,
      text: VECTOR_GEOMETRY_TEXT.writeTangent,
    });
  }
  const signedAngle = Math.atan2(evaluateNumeric(y), evaluateNumeric(x));
  const answer = createAngleAnswer(
    signedAngle < 0 ? signedAngle + 2 * Math.PI : signedAngle,
    problem,
  );
  derivation.addStep({
    markup: `\\highlight{${answer.markup}}`,
    text: VECTOR_GEOMETRY_TEXT.findDirection,
    parameters: { angle: answer.text },
  });
  return answer;
}
