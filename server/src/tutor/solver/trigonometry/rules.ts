import Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { ANGLE_TEXT } from '../../locales/trigonometry/angles';
import { RATIO_NAMES, TRIGONOMETRY_TEXT } from '../../locales/trigonometry/values';
import {
  createCall,
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { evaluateNumeric } from '../../verifier/evaluate';
import type { Rule, RuleSteps } from '../core/rewrite';
import { simplifyExpression } from '../symbolic/simplify';
import {
  createRatio,
  getInversePoint,
  getSpecialPoint,
  INVERSE_FUNCTIONS,
  isTrigonometricCall,
  type TrigonometricName,
} from '../symbolic/special-angles';
import {
  createReferenceStep,
  getCoterminalAngle,
  getQuadrant,
  getReferenceAngle,
  readAngle,
  writeAngle,
  type Angle,
} from './angle';
import { COMPOUND_ANGLE_RULES, createHalfAngleRule, useReciprocalInverse } from './formula-rules';

/** The squares of the adjacent side, the opposite side and the hypotenuse. */
const SPECIAL_TRIANGLES: Record<number, [number, number, number]> = {
  30: [3, 1, 4],
  45: [1, 1, 2],
  60: [1, 3, 4],
};

type AngleRule = (name: TrigonometricName, angle: Angle, node: Expression) => RuleSteps | null;

function createAngleRule(rule: AngleRule): Rule {
  return (node) => {
    if (!isTrigonometricCall(node)) return null;
    const angle = readAngle(node.argument);
    return angle && rule(node.name, angle, node);
  };
}

function createCallAt(name: TrigonometricName, degrees: number, { unit }: Angle): Expression {
  return createCall(name, writeAngle({ degrees: new Fraction(degrees), unit }));
}

/** sin(π/6 + π/6) becomes sin(π/3). */
export const combineAngle: Rule = (node) => {
  if (!isTrigonometricCall(node) || node.argument.kind !== 'sum') return null;
  const angle = readAngle(node.argument);
  if (!angle) return null;
  const result = createCall(node.name, writeAngle(angle));
  return [{ result, text: ANGLE_TEXT.combineAngle, parameters: { angle: writeAngle(angle) } }];
};

/** sin 390° becomes sin 30°. */
export const removeFullTurns = createAngleRule((name, angle) => {
  const coterminal = getCoterminalAngle(angle);
  if (coterminal.degrees.equals(angle.degrees)) return null;
  const parameters = { angle: writeAngle(angle), coterminal: writeAngle(coterminal) };
  const result = createCall(name, parameters.coterminal);
  return [{ result, text: ANGLE_TEXT.removeFullTurns, parameters }];
});

/** cos 150° becomes -cos 30°. */
export const useReferenceAngle = createAngleRule((name, angle, node) => {
  if (angle.degrees.lt(90) || angle.degrees.divisible(90)) return null;
  const reference = writeAngle(getReferenceAngle(angle));
  const parameters = { name, reference, angle: writeAngle(angle), quadrant: getQuadrant(angle) };
  const magnitude = createCall(name, reference);
  return [
    createReferenceStep(angle),
    evaluateNumeric(node) < 0
      ? { result: createNegation(magnitude), text: TRIGONOMETRY_TEXT.negativeSign, parameters }
      : { result: magnitude, text: TRIGONOMETRY_TEXT.positiveSign, parameters },
  ];
});

/** sin 90° becomes 1, and tan 180° becomes 0/(-1). */
export const readUnitCircle = createAngleRule((name, angle) => {
  const point = angle.degrees.divisible(90) && getSpecialPoint(angle.degrees.valueOf());
  if (!point) return null;
  const result = createRatio(name, point);
  const parameters = { ...point, name, result, angle: writeAngle(angle) };
  return [{ result, text: TRIGONOMETRY_TEXT.readUnitCircle, parameters }];
});

/** tan 30° becomes 1/√3. */
export const readSpecialTriangle = createAngleRule((name, angle) => {
  const squares = SPECIAL_TRIANGLES[angle.degrees.valueOf()];
  if (!squares) return null;
  const createSide = (square: number): Expression =>
    simplifyExpression(createRoot(createRational(square)));
  const [adjacent, opposite, hypotenuse] = [
    createSide(squares[0]),
    createSide(squares[1]),
    createSide(squares[2]),
  ];
  const result = {
    sin: createQuotient(opposite, hypotenuse),
    cos: createQuotient(adjacent, hypotenuse),
    tan: createQuotient(opposite, adjacent),
    sec: createQuotient(hypotenuse, adjacent),
    csc: createQuotient(hypotenuse, opposite),
    cot: createQuotient(adjacent, opposite),
  }[name];
  const diagram: Diagram = {
    type: 'rightTriangle',
    base: { value: evaluateNumeric(adjacent), label: formatText(adjacent) },
    height: { value: evaluateNumeric(opposite), label: formatText(opposite) },
    hypotenuseLabel: formatText(hypotenuse),
    angleLabel: formatText(writeAngle(angle)),
    highlightedSide: null,
  };
  const parameters = { result, angle: writeAngle(angle), ratio: RATIO_NAMES[name] };
  return [{ result, text: TRIGONOMETRY_TEXT.readSpecialTriangle, parameters, diagram }];
});

/** cos 75° becomes cos 45° cos 30° - sin 45° sin 30°. */
export const splitAngle = createAngleRule((name, angle) => {
  const isSum = angle.degrees.equals(75);
  if ((!isSum && !angle.degrees.equals(15)) || (name !== 'sin' && name !== 'cos')) return null;
  const first = createProduct([createCallAt(name, 45, angle), createCallAt('cos', 30, angle)]);
  const cofunction = name === 'sin' ? 'cos' : 'sin';
  const second = createProduct([
    createCallAt(cofunction, 45, angle),
    createCallAt('sin', 30, angle),
  ]);
  const result =
    isSum === (name === 'sin') ? createSum([first, second]) : createDifference(first, second);
  const parts = createSum(
    [45, isSum ? 30 : -30].map((degrees) =>
      writeAngle({ ...angle, degrees: new Fraction(degrees) }),
    ),
  );
  return [
    { result, text: TRIGONOMETRY_TEXT.splitAngle, parameters: { parts, angle: writeAngle(angle) } },
  ];
});

/** sin 22.5° becomes √((1 - cos 45°)/2). */
export const halveAngle = createAngleRule((name, angle) => {
  const double = angle.degrees.mul(2).valueOf();
  if (![30, 45, 135, 150].includes(double)) return null;
  const [one, cosine] = [createRational(1), createCallAt('cos', double, angle)];
  const [below, above] = [createDifference(one, cosine), createSum([one, cosine])];
  const sine = createCallAt('sin', double, angle);
  const results: Partial<Record<TrigonometricName, Expression>> = {
    sin: createRoot(createQuotient(below, createRational(2))),
    cos: createRoot(createQuotient(above, createRational(2))),
    tan: createQuotient(below, sine),
    cot: createQuotient(above, sine),
  };
  const parameters = {
    angle: writeAngle(angle),
    double: writeAngle({ ...angle, degrees: angle.degrees.mul(2) }),
  };
  const result = results[name];
  if (result) return [{ result, text: TRIGONOMETRY_TEXT.halveAngle, parameters }];
  const reciprocal = createCall(name === 'sec' ? 'cos' : 'sin', parameters.angle);
  return [
    {
      result: createQuotient(one, reciprocal),
      text: TRIGONOMETRY_TEXT.useReciprocal,
      parameters: { name, reciprocal },
    },
  ];
});

/** cos(arcsin(3/5)) becomes √(1 - (3/5)²). */
export const evaluateComposition: Rule = (node) => {
  if (!isTrigonometricCall(node)) return null;
  const point = getInversePoint(node.argument);
  if (!point) return null;
  const parameters = {
    angle: node.argument,
    sine: simplifyExpression(point.sine),
    cosine: simplifyExpression(point.cosine),
  };
  const result = createRatio(node.name, parameters);
  return [{ result, text: TRIGONOMETRY_TEXT.evaluateComposition, parameters }];
};

/** arcsin(1/2) becomes π/6 or 30°. */
export function createInverseRule(unit: Angle['unit']): Rule {
  return (node) => {
    const inverse = node.kind === 'call' && INVERSE_FUNCTIONS[node.name];
    const value = inverse && readAngle(node);
    if (!inverse || !value) return null;
    const [lower, upper] = (inverse.name === 'cos' ? [0, 180] : [-90, 90]).map((degrees) =>
      formatText(writeAngle({ degrees: new Fraction(degrees), unit })),
    );
    const result = writeAngle({ ...value, unit });
    const parameters = {
      result,
      name: inverse.name,
      value: node.argument,
      range: `${lower}, ${upper}`,
    };
    return [{ result, text: TRIGONOMETRY_TEXT.evaluateInverse, parameters }];
  };
}

export const TRIGONOMETRY_RULES: readonly Rule[] = [
  combineAngle,
  removeFullTurns,
  useReferenceAngle,
  readUnitCircle,
  readSpecialTriangle,
  splitAngle,
  halveAngle,
  useReciprocalInverse,
  evaluateComposition,
  ...COMPOUND_ANGLE_RULES,
  createHalfAngleRule({}),
];
