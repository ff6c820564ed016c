import type Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { PERCENT_TEXT } from '../../locales/percents/percents';
import { createCall, createQuotient } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isZero } from '../../math/rational';
import { formatDiagramLabel } from '../arithmetic/diagrams';
import { ARITHMETIC_RULES } from '../arithmetic/rules';
import { assertDefined } from '../core/assert-defined';
import type { Derivation, StepContent } from '../core/derivation';
import { createOperation } from '../core/facts';
import type { MethodResult, Problem } from '../core/method';
import type { Numeral } from '../core/numeral';
import { applyRules } from '../core/rewrite';
import { addPercentSteps, getCurrentNumeral, removePercentSign } from '../number-forms/form-steps';

const MAX_BAR_PERCENT = 300;

/** The bar shows "?" for the `unknown` quantity. */
export function createPercentBar(
  points: Fraction,
  whole: Fraction,
  unknown: 'part' | 'percent' | 'whole' | null,
): Diagram | undefined {
  if (points.lte(0) || points.gt(MAX_BAR_PERCENT) || whole.lte(0) || whole.gt(1e12))
    return undefined;

  return {
    type: 'percentBar',
    percent: points.valueOf(),
    percentLabel: unknown === 'percent' ? '?' : `${formatDiagramLabel(points)}%`,
    partLabel: unknown === 'part' ? '?' : formatDiagramLabel(points.mul(whole).div(100)),
    wholeLabel: unknown === 'whole' ? '?' : formatDiagramLabel(whole),
  };
}

/** Starts a chain at `line` and evaluates it in decimals. */
export function addEvaluationSteps(
  derivation: Derivation,
  line: Expression,
  content: StepContent,
): Numeral {
  assertDefined(line);
  derivation.addStep({ ...content, line, relation: 'start' });
  derivation.prefersDecimals = true;
  applyRules(derivation, [removePercentSign, ...ARITHMETIC_RULES]);
  return getCurrentNumeral(derivation);
}

export function showOnLastStep(derivation: Derivation, diagram: Diagram | undefined): void {
  const step = derivation.steps.at(-1);
  if (step) step.diagram = diagram;
}

export function addPartSteps(derivation: Derivation, points: Numeral, whole: Numeral): Numeral {
  const percent = createCall('percent', points.node);
  const part = addEvaluationSteps(derivation, createOperation('×', [percent, whole.node]), {
    text: PERCENT_TEXT.setUpPart,
    parameters: { percent, whole: whole.node },
    diagram: createPercentBar(points.value, whole.value, 'part'),
  });
  showOnLastStep(derivation, createPercentBar(points.value, whole.value, null));
  return part;
}

export function findPercent(
  derivation: Derivation,
  part: Numeral,
  whole: Numeral,
  problem: Problem,
): MethodResult | null {
  if (isZero(whole.value)) return null;
  const points = part.value.div(whole.value).mul(100);
  addEvaluationSteps(derivation, createQuotient(part.node, whole.node), {
    text: PERCENT_TEXT.setUpPercent,
    parameters: { part: part.node, whole: whole.node },
    diagram: createPercentBar(points, whole.value, 'percent'),
  });
  const answer = addPercentSteps(derivation, problem);
  showOnLastStep(derivation, createPercentBar(points, whole.value, null));
  return { derivation, topicIds: ['percents'], answer };
}

export function addChangeSteps(
  derivation: Derivation,
  whole: Numeral,
  change: Numeral,
  isDecrease: boolean,
): void {
  addEvaluationSteps(
    derivation,
    createOperation(isDecrease ? '−' : '+', [whole.node, change.node]),
    {
      text: isDecrease ? PERCENT_TEXT.subtractChange : PERCENT_TEXT.addChange,
      parameters: { change: change.node, whole: whole.node },
    },
  );
}
