import { RATIONAL_TEXT } from '../../locales/rational-expressions/fractions';
import { createEquation } from '../../math/builders';
import { containsVariable } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createTemplateMethod } from '../core/template';
import { parseExpressionList } from '../expressions/expression-list';
import { writeFactoredForm } from '../factoring/factorization';
import { getCommonDenominator } from './add-fractions';
import { factorPart } from './factored-forms';

export const COMMON_DENOMINATOR_METHOD = createTemplateMethod(
  [
    '(?:lcd|least common denominator|mínimo común denominador)(?: (?:of|for|de))?(?: the (?:rational )?expressions)? (?<list>.+)',
    '(?<list>.+?)的最简公分母',
  ],
  ({ list = '' }, { learner }) => {
    const fractions = parseExpressionList(list);
    if (fractions.length < 2 || !fractions.every((node) => node.kind === 'quotient')) return null;
    const denominators = fractions.map(({ denominator }) => denominator);
    if (!denominators.some((node) => containsVariable(node))) return null;
    const derivation = new Derivation(learner);
    for (const denominator of denominators) {
      const { result, steps, isComplete } = factorPart(denominator);
      if (!isComplete) return null;
      if (steps.length === 0) continue;
      derivation.addStep({
        claim: createEquation(denominator, result),
        changedNodes: [result],
        text: RATIONAL_TEXT.factorDenominator,
        parameters: { denominator, result },
      });
    }
    const line = writeFactoredForm(getCommonDenominator(fractions));
    derivation.addStep({
      line,
      relation: 'start',
      changedNodes: [line],
      text: RATIONAL_TEXT.listFactors,
    });
    return { derivation, topicIds: ['rational-expressions'] };
  },
);
