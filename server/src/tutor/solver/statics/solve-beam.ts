import type { Diagram } from '../../diagrams/diagram-schema';
import { BEAM_TEXT } from '../../locales/statics/beams';
import {
  createDifference,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createSum,
} from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { isClose } from '../arithmetic/values';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { addCalculation } from '../formulas/calculation';
import { getCommonUnit } from '../formulas/choose-units';
import { createMeasurementAnswer } from '../formulas/measurement';
import { addConversionSteps } from '../units/conversion-steps';
import { formatQuantity, type Quantity } from '../units/quantity';
import { formatUnit, raiseUnit, splitUnit, type Unit } from '../units/unit';
import { readBeam, type Beam, type PointLoad } from './read-beam';

/** A force at a distance from the left support. */
interface Load {
  force: Quantity;
  position: Quantity;
}

function findPosition(
  derivation: Derivation,
  { distance, isFromRight }: Omit<PointLoad, 'force'>,
  span: Quantity,
): Quantity {
  const common = { symbol: 'x', unit: span.unit, isIntermediate: true };
  if (!distance)
    return addCalculation(derivation, {
      ...common,
      expression: createQuotient(span.node, createRational(2)),
      text: BEAM_TEXT.findMiddle,
    });
  const converted = addConversionSteps(derivation, distance, span.unit);
  return isFromRight
    ? addCalculation(derivation, {
        ...common,
        expression: createDifference(span.node, converted.node),
        text: BEAM_TEXT.measureFromLeft,
      })
    : converted;
}

function replaceUniformLoad(
  derivation: Derivation,
  uniformLoad: Quantity,
  span: Quantity,
  unit: Unit,
): Load {
  const intensity = addConversionSteps(derivation, uniformLoad, [
    ...unit,
    ...raiseUnit(span.unit, -1),
  ]);
  const expression = createProduct([intensity.node, span.node], 'cross');
  const force = addCalculation(derivation, {
    symbol: 'W',
    expression,
    unit,
    isIntermediate: true,
    text: BEAM_TEXT.replaceUniformLoad,
  });
  return {
    force,
    position: findPosition(derivation, { distance: null, isFromRight: false }, span),
  };
}

function createBeamDiagram(
  { uniformLoad }: Beam,
  span: Quantity,
  loads: Load[],
  [leftLabel, rightLabel]: [string, string],
): Diagram {
  const length = span.value.valueOf();
  return {
    type: 'beam',
    length,
    lengthUnit: formatUnit(span.unit),
    supports: [
      { kind: 'pin', position: 0, reactionLabel: leftLabel },
      { kind: 'roller', position: length, reactionLabel: rightLabel },
    ],
    pointLoads: loads.map(({ force, position }) => ({
      position: position.value.valueOf(),
      label: formatQuantity(force),
    })),
    distributedLoads: uniformLoad
      ? [{ from: 0, to: length, label: formatQuantity(uniformLoad) }]
      : [],
  };
}

/** Takes moments about the right support, which the solution itself does not use. */
function computeLeftReaction(loads: Load[], span: Quantity): number {
  return loads.reduce(
    (sum, { force, position }) =>
      sum + force.value.mul(span.value.sub(position.value)).div(span.value).valueOf(),
    0,
  );
}

export function solveBeam({ text, learner, decimalPlaces }: Problem): MethodResult | null {
  const beam = readBeam(text);
  if (!beam) return null;
  const derivation = new Derivation(learner);
  const uniformUnits = beam.uniformLoad ? [splitUnit(beam.uniformLoad.unit).numerator] : [];
  const unit = getCommonUnit(
    [...beam.pointLoads.map(({ force }) => force.unit), ...uniformUnits],
    'N',
  );
  const { span } = beam;
  const pointLoads = beam.pointLoads.map((load) => ({
    force: addConversionSteps(derivation, load.force, unit),
    position: findPosition(derivation, load, span),
  }));
  if (pointLoads.some(({ position }) => position.value.lte(0) || position.value.gte(span.value)))
    return null;
  derivation.addStep({
    text: BEAM_TEXT.drawBeam,
    diagram: createBeamDiagram(beam, span, pointLoads, ['A', 'B']),
  });

  const loads = [
    ...pointLoads,
    ...(beam.uniformLoad ? [replaceUniformLoad(derivation, beam.uniformLoad, span, unit)] : []),
  ];
  const moments = createSum(
    loads.map(({ force, position }) => createProduct([force.node, position.node], 'cross')),
  );
  derivation.addStep({
    markup: `R_B \\times ${formatTex(span.node)} = ${formatTex(moments)}`,
    text: BEAM_TEXT.takeMoments,
  });
  const right = addCalculation(derivation, {
    symbol: 'R_B',
    expression: createQuotient(moments, span.node),
    unit,
    decimalPlaces,
    text: BEAM_TEXT.divideBySpan,
  });
  const left = addCalculation(derivation, {
    symbol: 'R_A',
    expression: createSum([
      ...loads.map(({ force }) => force.node),
      createNegation(right.isRounded ? createQuotient(moments, span.node) : right.node),
    ]),
    unit,
    decimalPlaces,
    text: BEAM_TEXT.balanceForces,
    checkValue: (value) => isClose(value, computeLeftReaction(loads, span)),
  });
  derivation.addStep({
    text: BEAM_TEXT.showReactions,
    diagram: createBeamDiagram(beam, span, pointLoads, [
      formatQuantity(left),
      formatQuantity(right),
    ]),
  });
  return {
    derivation,
    topicIds: ['moments-and-beams'],
    answer: createMeasurementAnswer([left, right]),
  };
}
