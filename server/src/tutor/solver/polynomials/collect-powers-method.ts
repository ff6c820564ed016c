import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import { containsVariable } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { createTemplateMethod, parseCapture } from '../core/template';
import { writeInPowers } from '../factoring/several-variables';
import { readPolynomial } from './polynomial-tree';

/** "Collect the powers of x: ax² + bx + cx²". */
export const COLLECT_POWERS_METHOD = createTemplateMethod(
  [
    '(?:collect|bracket|group) the (?:coefficients of (?:the )?)?(?:different |like )?powers of (?<variable>[a-z])(?: in)? {expression}',
  ],
  ({ variable = '', expression: text }, { learner }) => {
    const expression = parseCapture(text);
    const polynomial = readPolynomial(expression);
    if (!polynomial || !containsVariable(expression, variable)) return null;
    const derivation = new Derivation(learner, expression);
    derivation.addStep({
      line: writeInPowers(polynomial, variable),
      text: FACTORING_TEXT.collectPowers,
      parameters: { variable },
    });
    return { derivation, topicIds: ['like-terms'] };
  },
);
