import Fraction from 'fraction.js';
import { MEASURE_TEXT } from '../../locales/geometry/measures';
import { MEASURE_CALCULATION_TEXT } from '../../locales/geometry/calculations';
import { createDecimal, createFraction } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { containsNode, getVariables, replaceNodes } from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { evaluateNumeric } from '../../verifier/evaluate';
import { assertSupported, requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import type { MethodResult, Problem } from '../core/method';
import { isFractionForm, readNumeral } from '../core/numeral';
import { runUnlessUnsupported } from '../core/template';
import { createSubstitutionStep } from '../equations/assignments';
import { solveForVariable } from '../equations/solve-for-variable';
import { getRelation } from '../linear/inverse-operations';
import { isLinearIn, isolateTerm } from '../linear/isolate-term';
import { formatUnit, raiseUnit } from '../units/unit';
import { calculateRightSide, createMeasureAnswer, preferDecimal } from './calculate';
import { createShapeDiagram, formatLegend } from './describe-shape';
import {
  convertSize,
  formatMeasureUnit,
  getLengthUnit,
  separateRoundingUnit,
} from './measure-units';
import { isSameFormula, planFormulas, type FormulaUse } from './plan-formulas';
import { readMeasureRequest, type MeasureRequest } from './read-measures';
import type { FormulaKind, GetSegment, Measure, Shape } from './shape';
import { getMeasureDimension, SHAPES } from './shapes';

export const MEASURE_WORD = new RegExp(
  [
    'area|perimet|around|volum|circu[mn]f|hypot|hipot|cateto|leg|diamet|radi|diagonal|slant|arc',
    'pythag|right[- ](?:tri)?angle|90°|rhombus|sector|isosceles|equilateral|square units',
    '弧长|[面体]积|周长|斜边|[半直]径|चाप|क्षेत्रफल|परिमाप|परिधि|आयतन|कर्ण|व्यास',
    'cone|cylinder|cuboid|prism|pyramid|rectangle',
  ].join('|'),
  'i',
);
export const MEASURE_TOPIC_IDS: Partial<Record<FormulaKind, TopicId>> = {
  area: 'area',
  surfaceArea: 'area',
  volume: 'volume',
  halfBase: 'pythagorean-theorem',
  spaceDiagonal: 'pythagorean-theorem',
  halfDiagonals: 'pythagorean-theorem',
  pythagoras: 'pythagorean-theorem',
};

export function findFreeSymbol(
  shape: Shape,
  measure: Measure,
  values: Map<string, Expression>,
): string {
  return requireValue(
    shape.symbols[measure]?.find((symbol) => !values.has(symbol)),
    `a symbol for the ${measure}`,
  );
}

function isPi(node: Expression): boolean {
  return node.kind === 'constant' && node.name === 'pi';
}

/** Adds the steps that find `symbol` from `formula`, after the formula itself has been written. */
function applyFormula(
  derivation: Derivation,
  { formula, symbol }: FormulaUse,
  values: Map<string, Expression>,
  piValue: Expression | null,
): void {
  const isSolvedWithNumbers =
    isLinearIn(formula.left, symbol) &&
    isLinearIn(formula.right, symbol) &&
    (piValue !== null || !containsNode(formula, isPi)) &&
    ![...values.values()].some((value) => containsNode(value, isPi));
  if (!isSolvedWithNumbers) solveForVariable(derivation, symbol);
  const equation = getRelation(derivation);
  const assignments = new Map(
    [...values].filter(([name]) => getVariables(equation).includes(name)),
  );
  const usesPiValue = piValue !== null && containsNode(equation, isPi);
  if (usesPiValue) assignments.set('π', piValue);
  const step = createSubstitutionStep(
    replaceNodes(equation, (node) =>
      usesPiValue && isPi(node) ? { kind: 'variable', name: 'π' } : null,
    ),
    assignments,
  );
  derivation.addStep(step);
  const { left, right } = getRelation(derivation);
  if (left.kind !== 'variable') isolateTerm(derivation, symbol);
  else assertSupported(evaluateNumeric(right) > 0, 'measures that fit together');
  calculateRightSide(derivation);
}

function hasImpossibleSides(shape: Shape, values: Map<string, Expression>): boolean {
  const { side = [] } = shape.symbols;
  const sideSymbols = side.length > 3 ? side : ['a', 'b', 'c'];
  const sides = (shape === SHAPES.isoscelesTriangle ? ['s', 's', 'b'] : sideSymbols)
    .map((symbol) => values.get(symbol))
    .map((length) => (length ? evaluateNumeric(length) : NaN));
  return 2 * Math.max(...sides) >= sides.reduce((sum, length) => sum + length);
}

function hasRoots(values: Map<string, Expression>): boolean {
  return [...values.values()].some((value) => containsNode(value, ({ kind }) => kind === 'root'));
}

function containsFraction(values: Expression[]): boolean {
  return values.map(readNumeral).some((numeral) => numeral && isFractionForm(numeral));
}

/** School approximates π by 22/7 beside fractions, and by 3.14 otherwise. */
function choosePiValue(derivation: Derivation, values: Expression[]): Expression {
  const value = containsFraction(values)
    ? createFraction(22n, 7n)
    : createDecimal(new Fraction('3.14'));
  derivation.addStep({
    markup: `\\pi \\approx ${formatTex(value)}`,
    text: MEASURE_CALCULATION_TEXT.choosePi,
    parameters: { value },
  });
  return value;
}

function solveShape(
  shape: Shape,
  request: MeasureRequest,
  { learner, decimalPlaces }: Problem,
): MethodResult | null {
  const { givens, targets, piValue: givenPi, isApproximate, statedFormula } = request;
  const lengthUnit = getLengthUnit(request);
  const derivation = new Derivation(learner);
  const values = new Map<string, Expression>();
  for (const { measure, quantity } of givens)
    values.set(
      findFreeSymbol(shape, measure, values),
      convertSize(derivation, quantity, raiseUnit(lengthUnit, getMeasureDimension(measure))),
    );
  const givenSymbols = [...values.keys()];
  const goals = targets.map((measure) => ({
    measure,
    symbol: findFreeSymbol(shape, measure, values),
  }));
  const usesPi = shape.formulas.some(([, formula]) => formula.includes('π'));
  const piValue =
    isApproximate && usesPi ? choosePiValue(derivation, [...values.values()]) : givenPi;
  const hasFractions = containsFraction([...values.values()]);

  const hasDecimals = [...values.values()].some((value) => readNumeral(value)?.form === 'decimal');
  const uses: FormulaUse[] = [];
  const answers = goals.map(({ measure, symbol }) => {
    for (const use of requireValue(
      values.has(symbol) ? null : planFormulas(shape, [...values.keys()], symbol),
      `a formula for the ${measure}`,
    )) {
      derivation.addStep({
        line: use.formula,
        relation: 'start',
        text: MEASURE_TEXT[use.kind],
        parameters: { legend: formatLegend(shape, use.formula, learner.language) },
      });
      // A multiple of π reads better as a decimal, whereas a root is simplified in fractions.
      const isMultipleOfPi =
        formatText(use.formula.left) === use.symbol && containsNode(use.formula, isPi);
      derivation.prefersDecimals =
        isMultipleOfPi && hasDecimals && !hasFractions && !hasRoots(values);
      applyFormula(derivation, use, values, piValue);
      if (!hasFractions) preferDecimal(derivation);
      values.set(use.symbol, getRelation(derivation).right);
      uses.push(use);
    }
    return createMeasureAnswer(
      derivation,
      decimalPlaces,
      formatMeasureUnit(shape, measure, lengthUnit),
      request.digitCount,
    );
  });

  const usedSymbols = uses.flatMap(({ formula }) => getVariables(formula));
  const [firstStep] = derivation.steps;
  if (!firstStep || !givenSymbols.every((symbol) => usedSymbols.includes(symbol))) return null;
  if (statedFormula && !uses.some(({ formula }) => isSameFormula(formula, statedFormula)))
    return null;
  if (
    ![...values.values()].every((value) => evaluateNumeric(value) > 0) ||
    hasImpossibleSides(shape, values)
  )
    return null;
  const getSegment: GetSegment = (symbol) => {
    const value = values.get(symbol);
    if (!value) return { value: NaN, label: '' };
    return {
      value: evaluateNumeric(value),
      label: givenSymbols.includes(symbol)
        ? `${formatText(value)} ${formatUnit(lengthUnit)}`.trim()
        : symbol,
    };
  };
  firstStep.diagram = createShapeDiagram(shape, getSegment, goals[0]?.symbol ?? '');
  return {
    derivation,
    topicIds: uses
      .toReversed()
      .map(({ kind }) => MEASURE_TOPIC_IDS[kind] ?? 'perimeter')
      .slice(0, goals.length),
    answer: {
      values: answers.flatMap((answer) => answer.values),
      text: answers.map(({ text }) => text).join(', '),
      markup: answers.map(({ markup }) => markup).join(',\\quad '),
      isRounded: true,
    },
  };
}

/** Returns the result for the first of the request's shapes that `solve` supports. */
export function solveFirstShape(
  { shapeNames }: MeasureRequest,
  solve: (shape: Shape) => MethodResult | null,
): MethodResult | null {
  for (const name of shapeNames) {
    const result = runUnlessUnsupported(() => solve(SHAPES[name]));
    if (result) return result;
  }
  return null;
}

/** Finds a perimeter, area, volume or missing length of a shape from its other measures. */
export function solveMeasures(writtenProblem: Problem): MethodResult | null {
  if (!MEASURE_WORD.test(writtenProblem.text)) return null;
  const problem = separateRoundingUnit(writtenProblem);
  const request = readMeasureRequest(problem.sourceText);
  if (
    !request ||
    request.targets.length === 0 ||
    !request.givens.every(({ quantity }) => evaluateNumeric(quantity.node) > 0)
  )
    return null;
  return solveFirstShape(request, (shape) => solveShape(shape, request, problem));
}
