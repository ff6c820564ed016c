import { SPREAD_TEXT } from '../../locales/statistics/spread';
import { createDecimal, createEquation, createPower, createRational } from '../../math/builders';
import { addFactStep } from '../arithmetic/steps';
import { Derivation } from '../core/derivation';
import { parseNumeral } from '../core/number-list';
import { createTemplateMethod } from '../core/template';
import { createResultAnswer } from './describe-data';
import { addRootStep } from './spread';

const NAME = '(?:variance|(?<isDeviation>standard deviation))';
const DATA = '(?:(?:a|the) )?(?:sample|population|distribution|data set|set of (?:data|scores))';
const GIVEN = `(?:(?:the|a|its) )?(?:sample |population )?${NAME} (?:of ${DATA} )?(?:is|of|=) {given}`;
const TARGET = `(?:sample |population )?(?<target>variance|standard deviation)(?: of ${DATA})?`;

/** Finds the standard deviation from the variance, or the other way round. */
export const SPREAD_CONVERSION_METHOD = createTemplateMethod(
  [
    `${TARGET} (?:if|when|given(?: that)?|with|whose) ${GIVEN}`,
    `(?:if )?(?:${DATA} has )?${GIVEN} (?:what is|find|calculate) (?:the|its) ${TARGET}`,
  ],
  ({ given, isDeviation, target }, problem) => {
    const { value, node } = parseNumeral(given);
    const mixesKinds = /sample/i.test(problem.text) && /population/i.test(problem.text);
    if (value.lte(0) || mixesKinds || Boolean(isDeviation) !== /variance/i.test(target ?? ''))
      return null;
    const derivation = new Derivation(problem.learner);
    const result = isDeviation ? createDecimal(value.mul(value)) : addRootStep(derivation, value);
    if (isDeviation) {
      addFactStep(derivation, createEquation(createPower(node, createRational(2)), result), {
        text: SPREAD_TEXT.squareDeviation,
      });
    }
    const answer = createResultAnswer(derivation, result, problem);
    return { derivation, topicIds: ['standard-deviation'], answer };
  },
);
