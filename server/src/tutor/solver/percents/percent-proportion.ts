import { PERCENT_TEXT } from '../../locales/percents/percents';
import {
  createEquation,
  createQuotient,
  createRational,
  createVariable,
} from '../../math/builders';
import { createDecimalAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createOperation } from '../core/facts';
import { parseNumeral } from '../core/number-list';
import { createTemplateMethod } from '../core/template';
import { createAmountAnswer, parseAmount } from './amounts';
import { addEvaluationSteps } from './percent-steps';

const BY_PROPORTION =
  '(?:using|use|with|write and solve|set up and solve) (?:a |the )?(?:percent )?proportions?(?: to (?:solve|find|answer (?:the|each) question))?';
const WHAT = 'what(?: number)?';

/** Solves part/whole = points/100 for the one capture that is absent. */
export const PERCENT_PROPORTION_METHOD = createTemplateMethod(
  [
    `${WHAT} is {points}% of {whole}`,
    `{points}% of {whole}(?: is ${WHAT})?`,
    `{part} is {points}% of ${WHAT}`,
    `{points}% of ${WHAT} is {part}`,
    'what percent of {whole} is {part}',
    '{part} is what percent of {whole}',
  ].map((question) => `${BY_PROPORTION} ${question}`),
  (captures, problem) => {
    const givens = [
      captures.part ? parseAmount(captures.part) : null,
      captures.whole ? parseAmount(captures.whole) : null,
      captures.points ? parseNumeral(captures.points) : null,
    ];
    if (givens.some((given) => given?.value.lte(0))) return null;
    const [unknown, hundred] = [createVariable('n'), createRational(100)];
    const [part = unknown, whole = unknown, points = unknown] = givens.map((given) => given?.node);

    const derivation = new Derivation(problem.learner);
    derivation.addStep({
      line: createEquation(createQuotient(part, whole), createQuotient(points, hundred)),
      relation: 'start',
      text: PERCENT_TEXT.setUpProportion,
    });
    const expression =
      part === unknown
        ? createQuotient(createOperation('×', [whole, points]), hundred)
        : createQuotient(createOperation('×', [part, hundred]), whole === unknown ? points : whole);
    addEvaluationSteps(derivation, expression, {
      text: PERCENT_TEXT.solveProportion,
      parameters: { expression },
    });
    const answer =
      points === unknown
        ? createDecimalAnswer(derivation, problem, '%')
        : createAmountAnswer(derivation, problem);
    return { derivation, topicIds: ['percents'], answer };
  },
);
