import { STATISTIC_TEXT } from '../../locales/statistics/statistics';
import { createEquation, createQuotient, createRational, createSum } from '../../math/builders';
import { getVariables } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { parseNumeral, splitList } from '../core/number-list';
import { getOnlyItem } from '../core/only-item';
import { createTemplateMethod, parseCapture } from '../core/template';
import { getRelation } from '../linear/inverse-operations';
import { isLinearIn, isolateTerm } from '../linear/isolate-term';
import { addSubstitutionCheck } from '../linear/solve-linear-equation';

/** "The mean of 6, 9, x and 11 is 10. Find x." */
export const MISSING_VALUE_METHOD = createTemplateMethod(
  [
    String.raw`(?:if )?(?:the )?(?:mean|average) of (?:the (?:numbers|data|values) )?(?<list>[-\d.,;\sa-z]+?) is {mean} (?:then )?(?:find|what is|calculate|determine) (?:the value of )?(?<name>[a-z])`,
    String.raw`(?:missing (?:value|number)|(?<name>[a-z])) (?:if|when|so that) the (?:mean|average) is {mean}[:.] (?<list>[-\d.,;\sa-z_?]+)`,
    String.raw`(?<name>[a-z]) (?:if|when|so that|such that) the (?:mean|average) of (?<list>[-\d.,;\sa-z]+?) is {mean}`,
  ],
  ({ list = '', mean, name: requestedName }, { learner }) => {
    const terms = splitList(list).map(parseCapture);
    const sum = createSum(terms);
    const name = getOnlyItem(getVariables(sum));
    if (terms.length < 2 || !name || name !== (requestedName ?? name) || !isLinearIn(sum, name))
      return null;
    const equation = createEquation(
      createQuotient(createOperation('+', terms), createRational(terms.length)),
      parseNumeral(mean).node,
    );
    const derivation = new Derivation(learner, equation);
    derivation.addStep({
      line: equation,
      relation: 'start',
      text: STATISTIC_TEXT.writeMeanEquation,
      parameters: { count: terms.length },
    });
    isolateTerm(derivation, name);
    const checkLine = addSubstitutionCheck(
      derivation,
      equation,
      name,
      getRelation(derivation).right,
    );
    return { derivation, topicIds: ['mean-median-mode'], checkLine };
  },
);
