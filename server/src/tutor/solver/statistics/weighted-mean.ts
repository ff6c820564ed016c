import { STATISTIC_TEXT } from '../../locales/statistics/statistics';
import { createDecimal, createEquation, createSum } from '../../math/builders';
import { addFactStep, createCalculation } from '../arithmetic/steps';
import { sumValues } from '../arithmetic/values';
import { createDecimalAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createFact, createOperation } from '../core/facts';
import { readNumberList } from '../core/number-list';
import { createTemplateMethod } from '../core/template';
import { addEvaluationSteps } from '../percents/percent-steps';
import { MAX_VALUE_COUNT } from './data-set';

export const WEIGHTED_MEAN_METHOD = createTemplateMethod(
  [
    '(?:weighted )?(?:mean|average) of (?:the (?:values|numbers|scores) )?{values} (?:with|using) (?:the )?(?:weights|frequencies)(?: of)? {weights}(?: respectively)?',
    '(?:weighted )?(?:mean|average)(?: of the (?:following )?(?:data|(?:frequency )?distribution))? (?:values?|scores?|x)(?: =)? {values} (?:weights?|frequenc(?:y|ies)|[fw])(?: =)? {weights}',
    'media (?:ponderada )?de {values} con (?:pesos|frecuencias) {weights}',
    '{values}的权(?:重)?分别[为是]{weights}(?: )?求?加权平均数',
    '{values} के भार {weights} हैं(?:।)? भारित माध्य',
  ],
  (captures, problem) => {
    const [values, weights] = [captures.values, captures.weights?.replaceAll('%', '')].map((list) =>
      (readNumberList(list) ?? []).map(({ value }) => value),
    );
    if (!values || !weights || values.length < 2 || values.length > MAX_VALUE_COUNT) return null;
    // Weights in percent and plain weights cannot be mixed.
    const percentCount = captures.weights?.match(/%/g)?.length ?? weights.length;
    if (
      weights.length !== values.length ||
      percentCount !== weights.length ||
      weights.some((weight) => weight.lte(0))
    )
      return null;

    const derivation = new Derivation(problem.learner);
    const pairs = values.map((value, index) => [value, weights[index] ?? value] as const);
    const weightedSum = createDecimal(sumValues(pairs.map(([value, weight]) => value.mul(weight))));
    const products = pairs.map((pair) => createCalculation('×', [...pair]));
    derivation.addStep({
      claim: createEquation(createSum(products), weightedSum),
      changedNodes: [weightedSum],
      text: STATISTIC_TEXT.weighValues,
      parameters: { sum: weightedSum },
    });
    const claim = createFact('+', weights, sumValues(weights));
    addFactStep(derivation, claim, {
      text: STATISTIC_TEXT.addWeights,
      parameters: { sum: claim.right },
    });
    addEvaluationSteps(derivation, createOperation('÷', [weightedSum, claim.right]), {
      text: STATISTIC_TEXT.divideByWeight,
    });
    return {
      derivation,
      topicIds: ['mean-median-mode'],
      answer: createDecimalAnswer(derivation, problem),
    };
  },
);
