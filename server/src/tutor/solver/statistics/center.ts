import type Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import type { RuleText } from '../../locales/rule-text';
import { STATISTIC_TEXT } from '../../locales/statistics/statistics';
import { createDecimal, createEquation, createQuotient, createRational } from '../../math/builders';
import { addFactStep, createCalculation } from '../arithmetic/steps';
import { sumValues } from '../arithmetic/values';
import type { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import { addSortStep, createDotPlot, formatValues, formatValuesTex } from './data-set';

export function addMeanSteps(derivation: Derivation, values: Fraction[]): Fraction {
  const [sum, count] = [sumValues(values), values.length];
  const mean = sum.div(count);
  const addition = createFact('+', values, sum);
  addFactStep(derivation, addition, {
    text: STATISTIC_TEXT.addValues,
    parameters: { sum: addition.right },
    diagram: createDotPlot(values),
  });
  const division = createFact('÷', [sum, count], mean);
  addFactStep(derivation, division, {
    text: STATISTIC_TEXT.divideByCount,
    parameters: { count, mean: division.right },
    diagram: createDotPlot(values, [mean]),
  });
  return mean;
}

/** Adds one step that averages `values`. `text` may name the average as {result}. */
export function addAverageStep(
  derivation: Derivation,
  values: Fraction[],
  text: RuleText,
  diagram?: Diagram,
): Fraction {
  const average = sumValues(values).div(values.length);
  const result = createDecimal(average);
  const quotient = createQuotient(createCalculation('+', values), createRational(values.length));
  addFactStep(derivation, createEquation(quotient, result), {
    text,
    parameters: { result },
    diagram,
  });
  return average;
}

/** Adds the steps for the middle of `sorted`. `text` introduces the list that is searched. */
export function addMiddleSteps(
  derivation: Derivation,
  sorted: Fraction[],
  text: RuleText,
): Fraction {
  const indexes = [
    ...new Set([Math.floor((sorted.length - 1) / 2), Math.floor(sorted.length / 2)]),
  ];
  const middles = sorted.filter((_value, index) => indexes.includes(index));
  const middle = sumValues(middles).div(middles.length);
  const countWhere = (predicate: (value: Fraction) => boolean): number =>
    sorted.filter(predicate).length;
  const outerCounts = [
    countWhere((value) => value.lt(middle)),
    countWhere((value) => value.gt(middle)),
  ];
  derivation.addStep({
    claim: outerCounts.every((count) => 2 * count <= sorted.length),
    markup: formatValuesTex(sorted, indexes),
    text,
    parameters: { middles: formatValues(middles) },
    diagram: middles.length === 1 ? createDotPlot(sorted, [middle]) : undefined,
  });
  if (middles.length === 2) {
    addAverageStep(
      derivation,
      middles,
      STATISTIC_TEXT.averageMiddles,
      createDotPlot(sorted, [middle]),
    );
  }
  return middle;
}

export function addMedianSteps(derivation: Derivation, values: Fraction[]): Fraction {
  return addMiddleSteps(derivation, addSortStep(derivation, values), STATISTIC_TEXT.findMiddle);
}

/** Returns no mode when every value occurs once. */
export function addModeSteps(derivation: Derivation, values: Fraction[]): Fraction[] {
  const sorted = addSortStep(derivation, values);
  const counts = sorted.map((value) => sorted.filter((other) => other.equals(value)).length);
  const count = Math.max(...counts);
  const indexes =
    count === 1 ? [] : counts.flatMap((other, index) => (other === count ? [index] : []));
  const modes = sorted
    .filter((_value, index) => indexes.includes(index))
    .filter((_value, index) => index % count === 0);
  derivation.addStep({
    // In a sorted list, a more frequent value would equal the one `count` positions later.
    claim: sorted.every((value, index) => !sorted[index + count]?.equals(value)),
    markup: formatValuesTex(sorted, indexes),
    text: count === 1 ? STATISTIC_TEXT.findNoMode : STATISTIC_TEXT.findMode,
    parameters: { modes: formatValues(modes), count },
    diagram: createDotPlot(sorted, modes),
  });
  return modes;
}
