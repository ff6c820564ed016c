import { diagramSchema, type Diagram } from '../../diagrams/diagram-schema';
import type { CircuitNetwork } from '../../diagrams/schemas/science-schemas';
import { NETWORK_TEXT } from '../../locales/circuits/networks';
import { createQuotient, createRational, createSum } from '../../math/builders';
import type { Expression, Line } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { computeValue, isClose, sumValues } from '../arithmetic/values';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { applyRules } from '../core/rewrite';
import { addCalculation } from '../formulas/calculation';
import { getCommonUnit } from '../formulas/choose-units';
import { createMeasurementAnswer, type Measurement } from '../formulas/measurement';
import { addConversionSteps } from '../units/conversion-steps';
import { formatQuantity, type Quantity } from '../units/quantity';
import type { Unit } from '../units/unit';
import { readNetwork, type Network } from './read-network';

type Group = Exclude<Network, Quantity>;

const MAX_FRACTION_DENOMINATOR = 100;

function listResistors(network: Network): Quantity[] {
  return 'parts' in network ? network.parts.flatMap(listResistors) : [network];
}

function replacePart(network: Network, part: Network, replacement: Network): Network {
  if (network === part) return replacement;
  return 'parts' in network
    ? { ...network, parts: network.parts.map((child) => replacePart(child, part, replacement)) }
    : network;
}

function findInnermostGroup(group: Group): Group {
  const innerGroup = group.parts.find((part) => 'parts' in part);
  return innerGroup ? findInnermostGroup(innerGroup) : group;
}

function createSchematic(network: Network, highlighted: Quantity[]): Diagram | undefined {
  const convertPart = (part: Network): CircuitNetwork =>
    'parts' in part
      ? { kind: part.connection, parts: part.parts.map(convertPart) }
      : {
          kind: 'resistor',
          label: formatQuantity(part),
          isHighlighted: highlighted.includes(part),
        };
  return diagramSchema.safeParse({
    type: 'circuit',
    sourceLabel: null,
    currentLabel: '',
    network: convertPart(network),
  }).data;
}

function formatReciprocalTex(line: Line, changedNodes?: Expression[]): string {
  return `\\frac{1}{R} = ${formatTex(line, changedNodes)}`;
}

/** Adds the reciprocals as fractions when they are small, as school does. Returns their sum. */
function addReciprocals(
  derivation: Derivation,
  resistors: Quantity[],
  diagram: Diagram | undefined,
): Quantity['node'] {
  const sum = createSum(resistors.map(({ node }) => createQuotient(createRational(1), node)));
  derivation.addStep({
    line: sum,
    relation: 'start',
    markup: formatReciprocalTex(sum),
    text: NETWORK_TEXT.combineParallel,
    diagram,
  });
  if (!resistors.every(({ value }) => value.d === 1n && value.lte(MAX_FRACTION_DENOMINATOR)))
    return sum;
  const addition = new Derivation(derivation.learner, sum);
  applyRules(addition, ARITHMETIC_RULES);
  for (const step of addition.steps) {
    derivation.addStep(
      'line' in step
        ? { ...step, markup: formatReciprocalTex(step.line, step.changedNodes) }
        : step,
    );
  }
  return createRational(sumValues(resistors.map(({ value }) => value.inverse())));
}

function combineGroup(
  derivation: Derivation,
  network: Network,
  group: Group,
  unit: Unit,
  decimalPlaces: number | null,
): Measurement {
  const resistors = listResistors(group);
  const diagram = createSchematic(network, resistors);
  const common = { symbol: 'R', unit, decimalPlaces, isIntermediate: group !== network };
  if (group.connection === 'series') {
    return addCalculation(derivation, {
      ...common,
      expression: createSum(resistors.map(({ node }) => node)),
      text: NETWORK_TEXT.combineSeries,
      diagram,
    });
  }
  const conductance = addReciprocals(derivation, resistors, diagram);
  const isFraction = conductance.kind === 'quotient';
  const productOverSum = resistors
    .map(({ value }) => value.valueOf())
    .reduce((first, second) => (first * second) / (first + second));
  return addCalculation(derivation, {
    ...common,
    expression: isFraction
      ? createQuotient(conductance.denominator, conductance.numerator)
      : createQuotient(createRational(1), conductance),
    text: NETWORK_TEXT.takeReciprocal,
    checkValue: (value) => isClose(value, productOverSum),
  });
}

export function solveNetwork({ text, learner, decimalPlaces }: Problem): MethodResult | null {
  let network = readNetwork(text);
  if (!network) return null;
  const derivation = new Derivation(learner);
  const resistors = listResistors(network);
  const unit = getCommonUnit(
    resistors.map((resistor) => resistor.unit),
    'Ω',
  );
  for (const resistor of resistors)
    network = replacePart(network, resistor, addConversionSteps(derivation, resistor, unit));

  while ('parts' in network) {
    const group = findInnermostGroup(network);
    const result = combineGroup(derivation, network, group, unit, decimalPlaces);
    if (group === network)
      return {
        derivation,
        topicIds: ['resistor-networks'],
        answer: createMeasurementAnswer([result]),
      };
    network = replacePart(network, group, { ...result, value: computeValue(result.node) });
  }
  return null;
}
