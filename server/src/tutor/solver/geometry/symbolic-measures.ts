import { MEASURE_TEXT } from '../../locales/geometry/measures';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { containsVariable, getVariables } from '../../math/tree';
import { getCurrentExpression } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { createSubstitutionStep } from '../equations/assignments';
import { simplifyAlgebraically } from '../expressions/simplify-expression';
import { isSameUnit, raiseUnit } from '../units/unit';
import { formatLegend } from './describe-shape';
import { formatMeasureUnit, getLengthUnit } from './measure-units';
import { planFormulas } from './plan-formulas';
import { readMeasureRequest, type MeasureRequest } from './read-measures';
import type { Shape } from './shape';
import { getMeasureDimension } from './shapes';
import { findFreeSymbol, MEASURE_TOPIC_IDS, MEASURE_WORD, solveFirstShape } from './solve-measures';

const SHORT_WORD = '(?:[ckm]?m|ft|in|yd|mi|of|is|by|an|to|if|a(?= [a-z]{2}))(?![a-z])';
const VARIABLES = `(?<![a-z])(?!${SHORT_WORD})[a-z]{1,2}(?![a-z]| ?=)`;
const TERM = String.raw`(?:[\d^/]|\.(?=\d)|\([^()]+\)|${VARIABLES})+`;
const MEASURE_NAME = '(?:side|edge|length|width|breadth|height|base|radius|diameter|area)s?';
/** A polynomial after the name of a measure. */
const ALGEBRAIC_SIZE = new RegExp(
  `(?<=(?:${MEASURE_NAME}(?: of| is| measuring| ?=)?| by) )${TERM}(?: ?[-+] ?${TERM})*`,
  'g',
);
const EXPRESSION_REQUEST =
  /(?:write|find|form|give)(?: and simplify)? an? (?:algebraic |simplified )?(?:expression|polynomial|formula) (?:for|that represents|to represent)|in terms of [a-z](?: and [a-z])?\b/gi;

function solveShape(
  shape: Shape,
  request: MeasureRequest,
  { learner }: Problem,
): MethodResult | null {
  const [target, ...otherTargets] = request.targets;
  if (!target || otherTargets.length > 0) return null;
  const values = new Map<string, Expression>();
  for (const { measure, quantity } of request.givens)
    values.set(findFreeSymbol(shape, measure, values), quantity.node);
  const symbol = findFreeSymbol(shape, target, values);
  const [use, laterUse] = planFormulas(shape, [...values.keys()], symbol) ?? [];
  if (!use || laterUse || formatText(use.formula.left) !== symbol) return null;
  const { formula, kind } = use;
  const lengthUnit = getLengthUnit(request);
  const hasOneUnit = request.givens.every(
    ({ measure, quantity: { unit } }) =>
      unit.length === 0 || isSameUnit(unit, raiseUnit(lengthUnit, getMeasureDimension(measure))),
  );
  if (!hasOneUnit || getVariables(formula.right).length !== values.size) return null;

  const derivation = new Derivation(learner);
  derivation.addStep({
    line: formula,
    relation: 'start',
    text: MEASURE_TEXT[kind],
    parameters: { legend: formatLegend(shape, formula, learner.language) },
  });
  derivation.addStep(createSubstitutionStep(formula.right, values));
  simplifyAlgebraically(derivation);
  const result = getCurrentExpression(derivation);
  const unit = formatMeasureUnit(shape, target, lengthUnit);
  const answer = createLineAnswer(result, learner.language, unit);
  const needsBrackets = unit !== undefined && result.kind === 'sum';
  return {
    derivation,
    topicIds: [MEASURE_TOPIC_IDS[kind] ?? 'perimeter'],
    answer: needsBrackets
      ? { ...answer, text: `(${formatText(result)}) ${unit}`, markup: null }
      : answer,
  };
}

/** Finds a perimeter, an area or a volume from lengths with variables, such as a side of x + 3. */
export function solveSymbolicMeasure(problem: Problem): MethodResult | null {
  if (!MEASURE_WORD.test(problem.text)) return null;
  const request = readMeasureRequest(
    problem.sourceText.replace(EXPRESSION_REQUEST, ''),
    ALGEBRAIC_SIZE,
  );
  if (!request?.givens.some(({ quantity }) => containsVariable(quantity.node)) || request.piValue)
    return null;
  return solveFirstShape(request, (shape) => solveShape(shape, request, problem));
}
