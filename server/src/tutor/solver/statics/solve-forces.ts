import Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { FORCE_TEXT } from '../../locales/statics/forces';
import {
  createCall,
  createDecimal,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { isNegative, isZero } from '../../math/rational';
import { computeValue, isClose } from '../arithmetic/values';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { stackLines } from '../core/stack-lines';
import { addCalculation } from '../formulas/calculation';
import { getCommonUnit } from '../formulas/choose-units';
import {
  createMeasurement,
  createMeasurementAnswer,
  formatMeasurement,
  formatMeasurementTex,
  type Measurement,
} from '../formulas/measurement';
import { addConversionSteps } from '../units/conversion-steps';
import { formatQuantity } from '../units/quantity';
import type { Unit } from '../units/unit';
import { readForces, type Force } from './read-forces';

type Axis = 'x' | 'y';

const RIGHT_ANGLE = 90;
const RADIANS_PER_DEGREE = Math.PI / 180;
const ANGLE_DECIMAL_PLACES = 1;
/** Intermediate components keep six digits. */
const MAGNITUDE_TOLERANCE = 1e-4;

/** Returns the component of `force`, without a sine or cosine when the force lies along an axis. */
function createComponent({ magnitude, angleDegrees }: Force, axis: Axis): Expression[] {
  const name = axis === 'x' ? 'cos' : 'sin';
  if (angleDegrees % RIGHT_ANGLE !== 0) {
    return [
      createProduct([
        magnitude.node,
        createCall(name, createCall('degrees', createDecimal(angleDegrees))),
      ]),
    ];
  }
  const sign = Math.round(Math[name](angleDegrees * RADIANS_PER_DEGREE));
  if (sign === 0) return [];
  return [sign > 0 ? magnitude.node : createNegation(magnitude.node)];
}

function createVectors(forces: Force[], resultant?: Force): Diagram {
  return {
    type: 'vectors',
    vectors: [...forces, ...(resultant ? [resultant] : [])].map((force) => ({
      magnitude: force.magnitude.value.valueOf(),
      angleDegrees: force.angleDegrees,
      label: formatQuantity(force.magnitude),
      isHighlighted: force === resultant,
    })),
    components:
      forces.length === 1
        ? { xLabel: 'Fx', yLabel: 'Fy', angleLabel: `${forces[0]?.angleDegrees}°` }
        : null,
  };
}

function addComponentSteps(
  derivation: Derivation,
  forces: Force[],
  axis: Axis,
  unit: Unit,
  decimalPlaces: number | null,
): Measurement {
  const isSum = forces.length > 1;
  const text = {
    x: isSum ? FORCE_TEXT.sumHorizontal : FORCE_TEXT.findHorizontal,
    y: isSum ? FORCE_TEXT.sumVertical : FORCE_TEXT.findVertical,
  }[axis];
  return addCalculation(derivation, {
    symbol: `${isSum ? 'R' : 'F'}_${axis}`,
    expression: createSum(forces.flatMap((force) => createComponent(force, axis))),
    unit,
    decimalPlaces,
    isIntermediate: isSum,
    text,
  });
}

/** The law of cosines for any number of forces, which uses no components. */
function computeMagnitude(forces: Force[]): number {
  const products = forces.flatMap((first) =>
    forces.map(
      (second) =>
        first.magnitude.value.mul(second.magnitude.value).valueOf() *
        Math.cos((first.angleDegrees - second.angleDegrees) * RADIANS_PER_DEGREE),
    ),
  );
  return Math.sqrt(products.reduce((sum, product) => sum + product));
}

function addDirectionStep(
  derivation: Derivation,
  x: Measurement,
  y: Measurement,
  angleDegrees: number,
): Expression {
  const angle = createDecimal(new Fraction(angleDegrees.toFixed(ANGLE_DECIMAL_PLACES)));
  const ratio = isZero(x.value)
    ? []
    : [`\\tan\\theta = ${formatTex(createQuotient(y.node, x.node))}`];
  derivation.addStep({
    markup: stackLines([...ratio, `\\highlight{\\theta \\approx ${formatTex(angle)}^\\circ}`]),
    text: FORCE_TEXT.findDirection,
    parameters: { angle },
  });
  return angle;
}

export function solveForces({ text, learner, decimalPlaces }: Problem): MethodResult | null {
  const request = readForces(text);
  if (!request) return null;
  const derivation = new Derivation(learner);
  const unit = getCommonUnit(
    request.forces.map(({ magnitude }) => magnitude.unit),
    'N',
  );
  const forces = request.forces.map((force) => ({
    ...force,
    magnitude: addConversionSteps(derivation, force.magnitude, unit),
  }));
  derivation.addStep({ text: FORCE_TEXT.drawForces, diagram: createVectors(forces) });
  const topicIds: MethodResult['topicIds'] = ['force-components'];

  if (forces.length === 1) {
    const components = request.asked.map((asked) =>
      addComponentSteps(
        derivation,
        forces,
        asked === 'xComponent' ? 'x' : 'y',
        unit,
        decimalPlaces,
      ),
    );
    return { derivation, topicIds, answer: createMeasurementAnswer(components) };
  }
  const x = addComponentSteps(derivation, forces, 'x', unit, null);
  const y = addComponentSteps(derivation, forces, 'y', unit, null);
  const expression = createRoot(
    createSum([x, y].map(({ node }) => createPower(node, createRational(2)))),
  );
  const magnitude = createMeasurement('R', computeValue(expression), unit);
  if (isZero(magnitude.value)) return null;
  const signedAngle = Math.atan2(y.value.valueOf(), x.value.valueOf()) / RADIANS_PER_DEGREE;
  const angleDegrees = signedAngle + (isNegative(y.value) ? 4 * RIGHT_ANGLE : 0);
  const resultant = addCalculation(derivation, {
    symbol: 'R',
    expression,
    unit,
    decimalPlaces,
    text: FORCE_TEXT.findMagnitude,
    diagram: createVectors(forces, { magnitude, angleDegrees }),
    checkValue: (value) => isClose(value, computeMagnitude(forces), MAGNITUDE_TOLERANCE),
  });
  if (!request.asked.includes('direction'))
    return { derivation, topicIds, answer: createMeasurementAnswer([resultant]) };

  const angle = addDirectionStep(derivation, x, y, angleDegrees);
  const answer = {
    values: [resultant.node, angle].map(formatAscii),
    text: `${formatMeasurement(resultant)}, θ ≈ ${formatText(angle)}°`,
    markup: stackLines([
      formatMeasurementTex(resultant),
      `\\theta \\approx ${formatTex(angle)}^\\circ`,
    ]),
  };
  return { derivation, topicIds, answer };
}
