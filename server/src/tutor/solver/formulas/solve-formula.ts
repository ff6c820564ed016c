import { diagramSchema } from '../../diagrams/diagram-schema';
import { CALCULATION_TEXT } from '../../locales/formulas/calculation';
import { FORMULA_NAMES } from '../../locales/formulas/names';
import { FORMULA_STEP_TEXT } from '../../locales/formulas/steps';
import { createVariable } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { parseLine } from '../../math/parse';
import { isNegative } from '../../math/rational';
import { getTerms, replaceNodes } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { computeValue, isClose } from '../arithmetic/values';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { foldAccents } from '../core/phrases';
import { extractRoundingRequest } from '../core/rounding-request';
import { solveForVariable } from '../equations/solve-for-variable';
import { formatQuantity, type Quantity } from '../units/quantity';
import { convertValue } from '../units/temperature';
import type { Unit } from '../units/unit';
import { addCalculation, substituteNumbers } from './calculation';
import { chooseUnits } from './choose-units';
import {
  addGivensStep,
  addInputSteps,
  assertPossibleValue,
  convertSlotValue,
  getSlotName,
  isSlowing,
} from './input-steps';
import { matchFormula, type FormulaMatch, type Slot } from './match-formula';
import {
  convertSymbolsToTex,
  createMeasurement,
  createMeasurementAnswer,
  formatMeasurement,
  formatMeasurementTex,
  formatSymbol,
  ROUNDED_DIGIT_COUNT,
  type Measurement,
} from './measurement';
import { readSituation, type Situation } from './reader/read-situation';
import type { FormulaValues } from './table/formula';

/** Parses the formula's equation, with the symbols of the board in place of its letters. */
function parseEquation({ formula, unknown, inputs }: FormulaMatch): Relation {
  const slots = [unknown, ...inputs.map(({ slot }) => slot)];
  const equation = replaceNodes(parseLine(formula.equation), (node) => {
    const slot = slots.find(({ letter }) => node.kind === 'variable' && node.name === letter);
    return slot ? createVariable(slot.symbol) : null;
  });
  if (equation.kind !== 'relation') throw new Error(`"${formula.equation}" is not an equation`);
  return equation;
}

/** Tests the original equation, so that it confirms both the rearrangement and the arithmetic. */
function satisfiesEquation({ left, right }: Relation, scope: Record<string, number>): boolean {
  const evaluate = (expression: Expression): number => evaluateNumeric(expression, scope);
  // The offset makes the tolerance relative to the terms, since a side may be zero.
  const offset =
    2 * Math.max(...[left, right].flatMap(getTerms).map((term) => Math.abs(evaluate(term))));
  return isClose(Math.abs(evaluate(left) - evaluate(right)) + offset, offset);
}

function createFormulaValues(quantities: Map<Slot, Quantity>, unknown: Slot): FormulaValues {
  const getEntry = (letter: string): [Slot, Quantity] => {
    const entry = [...quantities].find(([slot]) => slot.letter === letter);
    if (!entry) throw new Error(`The formula has no variable "${letter}"`);
    return entry;
  };
  return {
    getValue: (letter) => {
      const [slot, { value, unit }] = getEntry(letter);
      return convertValue(value, unit, slot.unit).valueOf();
    },
    getLabel: (letter) => {
      const [slot, quantity] = getEntry(letter);
      return `${formatSymbol(slot.symbol)} = ${slot === unknown ? '?' : formatQuantity(quantity)}`;
    },
  };
}

function describeSymbols(slots: Slot[], { learner }: Problem): string {
  return slots
    .map((slot) => `${formatSymbol(slot.symbol)}: ${getSlotName(slot)[learner.language]}`)
    .join('; ');
}

/** A deceleration, or the magnitude of an acceleration, is stated without its sign. */
function addMagnitudeStep(
  derivation: Derivation,
  result: Measurement,
  { decimalPlaces }: Problem,
): Measurement {
  const magnitude = createMeasurement(
    `|${result.symbol}|`,
    result.value.abs(),
    result.unit,
    decimalPlaces,
  );
  derivation.addStep({
    markup: formatMeasurementTex(magnitude),
    text: FORMULA_STEP_TEXT.takeMagnitude,
    parameters: { fact: formatMeasurement(magnitude) },
  });
  return magnitude;
}

function convertResult(
  derivation: Derivation,
  slot: Slot,
  result: Measurement,
  unit: Unit,
  { decimalPlaces }: Problem,
): Measurement {
  const shown = convertSlotValue(
    derivation,
    slot,
    { ...result, value: computeValue(result.node) },
    unit,
  );
  const isRenamed = shown.node === result.node;
  const converted = createMeasurement(
    result.symbol,
    isRenamed ? result.value : convertValue(result.value, result.unit, unit),
    unit,
    decimalPlaces,
  );
  if (!computeValue(converted.node).equals(computeValue(shown.node))) {
    derivation.addStep({
      markup: formatMeasurementTex(converted),
      text: FORMULA_STEP_TEXT.roundConverted,
      parameters: { fact: formatMeasurement(converted) },
    });
  }
  return converted;
}

function solveMatch(match: FormulaMatch, situation: Situation, problem: Problem): MethodResult {
  const { formula, unknown, inputs } = match;
  const { target } = situation;
  const getWorkingUnit = chooseUnits(match, target.unit);
  const derivation = new Derivation(problem.learner);
  addGivensStep(derivation, match, situation);
  const quantities = new Map(
    inputs.map((input) => [
      input.slot,
      addInputSteps(derivation, input, getWorkingUnit(input.slot), situation),
    ]),
  );

  const equation = parseEquation(match);
  const rearrangement = new Derivation(problem.learner, equation);
  const solved = solveForVariable(rearrangement, unknown.symbol);
  const numbers = new Map([...quantities].map(([slot, { node }]) => [slot.symbol, node]));
  const expression = substituteNumbers(solved, numbers);
  const unit = getWorkingUnit(unknown);
  const estimate = createMeasurement(unknown.symbol, computeValue(expression), unit);
  const values = createFormulaValues(new Map([...quantities, [unknown, estimate]]), unknown);
  assertPossibleValue(unknown, estimate.value, unit);
  if (formula.isValid?.(values) === false) {
    throw new MathError('unsupported', `The values are outside the range of ${formula.equation}`);
  }

  derivation.addStep({
    line: equation,
    relation: 'start',
    markup: convertSymbolsToTex(formatTex(equation)),
    text: FORMULA_STEP_TEXT.chooseFormula,
    parameters: {
      name: FORMULA_NAMES[formula.name],
      formula: equation,
      legend: describeSymbols([unknown, ...quantities.keys()], problem),
    },
    diagram: diagramSchema.safeParse(formula.createDiagram?.(values, situation)).data,
  });
  for (const step of rearrangement.steps) {
    derivation.addStep(
      'line' in step
        ? { ...step, markup: convertSymbolsToTex(formatTex(step.line, step.changedNodes)) }
        : step,
    );
  }
  const scope = Object.fromEntries(
    [...numbers].map(([symbol, node]) => [symbol, evaluateNumeric(node, {})]),
  );
  let result = addCalculation(derivation, {
    symbol: unknown.symbol,
    expression,
    unit,
    decimalPlaces: target.unit ? null : problem.decimalPlaces,
    // A rounded constant cannot support more digits than it has.
    exactDigitCount: inputs.some(({ kind }) => kind === 'constant' || kind === 'substance')
      ? ROUNDED_DIGIT_COUNT
      : undefined,
    text: CALCULATION_TEXT.substitute,
    changedNodes: [...numbers.values()],
    checkValue: (value) => satisfiesEquation(equation, { ...scope, [unknown.symbol]: value }),
  });
  if (target.unit) result = convertResult(derivation, unknown, result, target.unit, problem);
  const asksMagnitude =
    target.concepts.includes('deceleration') ||
    (isSlowing(situation) && situation.tags.has('magnitude'));
  if (asksMagnitude && isNegative(result.value))
    result = addMagnitudeStep(derivation, result, problem);
  return { derivation, topicIds: [formula.topicId], answer: createMeasurementAnswer([result]) };
}

/** Solves a problem that one row of the formula table describes completely. */
export function solveFormula(problem: Problem): MethodResult | null {
  // `problem.text` lacks words such as "find" and "each", which matter here.
  const situation = readSituation(
    extractRoundingRequest(foldAccents(problem.sourceText)).remainder,
  );
  const match = situation && matchFormula(situation);
  return match && solveMatch(match, situation, problem);
}
